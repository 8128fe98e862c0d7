import { highestLevel } from "./danger.js";

/** "current", "upcoming" or "expired" at the time `now`, in milliseconds. */
export const validityAt = ({ validFrom, validUntil }, now) => {
  if (now >= Date.parse(validUntil)) return "expired";
  return now < Date.parse(validFrom) ? "upcoming" : "current";
};

export const VALIDITY_ORDER = { current: 0, upcoming: 1, expired: 2 };

const publication = ({ publishedAt, validFrom }) => Date.parse(publishedAt ?? validFrom);

const distanceFrom = (bulletin, now) =>
  Math.max(0, Date.parse(bulletin.validFrom) - now, now - Date.parse(bulletin.validUntil));

/** Of a region's bulletins, the newest valid one; else the next to come; else the last to have expired. */
export const pickBulletin = (bulletins, now) =>
  [...bulletins].sort(
    (a, b) =>
      VALIDITY_ORDER[validityAt(a, now)] - VALIDITY_ORDER[validityAt(b, now)] ||
      distanceFrom(a, now) - distanceFrom(b, now) ||
      publication(b) - publication(a) ||
      highestLevel(b.ratings) - highestLevel(a.ratings)
  )[0];

/** The first time after `now` at which one of the bulletins begins or ends; Infinity if none does. */
export const nextChange = (bulletins, now) =>
  bulletins
    .flatMap(({ validFrom, validUntil }) => [Date.parse(validFrom), Date.parse(validUntil)])
    .reduce((first, time) => (time > now && time < first ? time : first), Infinity);

/** The regions of a `GET /api/avalanche` reply as they stand at `now`, each with `bulletin`, `validity` and `level`. */
export const regionsAt = ({ items, bulletins }, now) =>
  items.map(({ regionId, regionName, country, isSample, bulletins: indices }) => {
    const bulletin = pickBulletin(
      indices.map(index => bulletins[index]),
      now
    );
    const validity = validityAt(bulletin, now);
    return { regionId, regionName, country, isSample, bulletin, validity, level: highestLevel(bulletin.ratings) };
  });

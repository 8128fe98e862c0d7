import { validityAt } from "#core/avalanche/validity.js";
import { parseCaaml } from "./parseCaaml.js";

/**
 * A feed's bulletins after a new reading; `document` is undefined where it has none (404). The new ones replace the
 * `earlier`, whatever their ids, except that today's stay while the feed already holds tomorrow's.
 */
export const readFeed = (document, earlier = [], now = Date.now()) => {
  const fetchedAt = new Date(now).toISOString();
  const fresh = document === undefined ? [] : parseCaaml(document).map(bulletin => ({ ...bulletin, fetchedAt }));
  if (fresh.length === 0) return earlier;
  const begun = fresh.filter(bulletin => validityAt(bulletin, now) !== "upcoming");
  const replacedIds = new Set(begun.flatMap(({ regions }) => regions.map(({ id }) => id)));
  const stillValid = earlier
    .filter(bulletin => validityAt(bulletin, now) === "current")
    .map(bulletin => ({ ...bulletin, regions: bulletin.regions.filter(({ id }) => !replacedIds.has(id)) }));
  return [...fresh, ...stillValid.filter(({ regions }) => regions.length > 0)];
};

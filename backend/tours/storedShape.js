import { thinProfile } from "#core/tours/profile.js";

const round = (value, decimals) => Math.round(value * 10 ** decimals) / 10 ** decimals;

/** A position to a tenth of a metre, and without a height. */
export const roundPosition = ([lon, lat]) => [round(lon, 6), round(lat, 6)];

/** A profile as `[distanceM, lon, lat, altM, segment]` lists, in half the bytes. */
export const packProfile = profile =>
  thinProfile(profile).map(({ distanceM, lon, lat, altM, segment }) => [
    Math.round(distanceM),
    round(lon, 6),
    round(lat, 6),
    altM === null ? null : round(altM, 1),
    segment,
  ]);

/** The samples of a packed profile. */
export const unpackProfile = packed =>
  packed.map(([distanceM, lon, lat, altM, segment]) => ({ distanceM, lon, lat, altM, segment }));

/** The `geometry`, `startLon`, `startLat` and packed `profile` of a tour to be stored. */
export const storedShape = (unroundedLines, profile) => {
  const lines = unroundedLines.map(line => line.map(roundPosition));
  return {
    startLon: lines[0][0][0],
    startLat: lines[0][0][1],
    geometry:
      lines.length === 1
        ? { type: "LineString", coordinates: lines[0] }
        : { type: "MultiLineString", coordinates: lines },
    profile: packProfile(profile),
  };
};

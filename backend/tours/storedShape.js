import { thinProfile } from "#core/tours/profile.js";

const round = (value, steps) => Math.round(value * steps) / steps;

/** A position to a tenth of a metre, and without a height. */
export const roundPosition = position => [round(position[0], 1e6), round(position[1], 1e6)];

/** A profile as `[distanceM, lon, lat, altM, segment]` lists, in half the bytes. */
export const packProfile = profile =>
  thinProfile(profile).map(({ distanceM, lon, lat, altM, segment }) => [
    Math.round(distanceM),
    round(lon, 1e6),
    round(lat, 1e6),
    altM === null ? null : round(altM, 10),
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

const SIGHT_KINDS = ["peak", "hut", "pass", "lake"];
const MIN_HEIGHT_CHANGE_M = 400;
const MAX_ROAD_SHARE = 1 / 3;

/**
 * A catalogue tour's stars, computed and not voted: one, and one more for each of five merits.
 * `placeKinds` are those of the places on the way; `isWellKnown` means a regional or wider route, or one written about.
 */
export const rateQuality = ({ isPartial, placeKinds, ascentM, descentM, roadShare, isWellKnown }) =>
  1 +
  [
    !isPartial,
    placeKinds.some(kind => SIGHT_KINDS.includes(kind)),
    Math.max(ascentM ?? 0, descentM ?? 0) >= MIN_HEIGHT_CHANGE_M,
    roadShare <= MAX_ROAD_SHARE,
    isWellKnown,
  ].filter(Boolean).length;

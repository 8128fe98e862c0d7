const COUNTED_CHANGE_M = 3;
const MAX_UNKNOWN_SHARE = 0.05;

/** The 5-point moving average. Its window narrows towards the ends, which so keep their heights. */
const smooth = heights =>
  heights.map((_, index) => {
    const reach = Math.min(2, index, heights.length - 1 - index);
    let sum = 0;
    for (let at = index - reach; at <= index + reach; at++) sum += heights[at];
    return sum / (2 * reach + 1);
  });

/**
 * Ascent, descent and highest point in whole metres, from one list of heights per unbroken line.
 * A change counts once it is more than 3 m from the last counted height, and nothing counts between lines.
 * All three are null when more than 5 % of the heights are.
 */
export const measureHeights = heightsByLine => {
  let [ascentM, descentM, maxAltM, knownCount, count] = [0, 0, -Infinity, 0, 0];
  for (const heights of heightsByLine) {
    const known = heights.filter(Number.isFinite);
    count += heights.length;
    knownCount += known.length;
    for (const height of known) maxAltM = Math.max(maxAltM, height);
    let counted = known[0];
    for (const height of smooth(known)) {
      const change = height - counted;
      if (Math.abs(change) <= COUNTED_CHANGE_M) continue;
      if (change > 0) ascentM += change;
      else descentM -= change;
      counted = height;
    }
  }
  if (knownCount === 0 || count - knownCount > count * MAX_UNKNOWN_SHARE) {
    return { ascentM: null, descentM: null, maxAltM: null };
  }
  return { ascentM: Math.round(ascentM), descentM: Math.round(descentM), maxAltM: Math.round(maxAltM) };
};

/** Walking time in hours, at 4 km, 300 m up and 500 m down an hour. */
export const walkingHours = (lengthM, ascentM, descentM) => {
  const levelH = lengthM / 4000;
  const upH = ascentM / 300;
  return Math.max(levelH, upH) + Math.min(levelH, upH) / 2 + descentM / 500;
};

/** Walking time in whole minutes; null without the heights. */
export const estimateDurationMin = ({ lengthM, ascentM, descentM }) => {
  if (ascentM === null || descentM === null) return null;
  const hours = walkingHours(lengthM, ascentM, descentM);
  return hours > 0 ? Math.max(1, Math.round(hours * 60)) : 0;
};

/** A stage tour's figures: the sums of its stages', and unknown where one of theirs is. */
export const sumStages = stages => {
  const fold = (field, combine) =>
    stages.some(stage => stage[field] === null) ? null : stages.map(stage => stage[field]).reduce(combine);
  const sum = field => fold(field, (a, b) => a + b);
  return {
    lengthM: sum("lengthM"),
    ascentM: sum("ascentM"),
    descentM: sum("descentM"),
    durationMin: sum("durationMin"),
    maxAltM: fold("maxAltM", (a, b) => Math.max(a, b)),
  };
};

const COUNTED_CHANGE_M = 3;
const MAX_UNKNOWN_SHARE = 0.05;
const REACH = 2;

/** The 5-point moving average. Its window narrows towards the ends, which so keep their heights. */
const smoothedAt = (heights, index) => {
  const reach = Math.min(REACH, index, heights.length - 1 - index);
  let sum = 0;
  for (let at = index - reach; at <= index + reach; at++) sum += heights[at];
  return sum / (2 * reach + 1);
};

const countChange = (climb, height) => {
  const change = height - climb.countedM;
  if (Math.abs(change) <= COUNTED_CHANGE_M) return;
  if (change > 0) climb.ascentM += change;
  else climb.descentM -= change;
  climb.countedM = height;
};

/** `measureHeights` for heights that arrive one by one: `add(height)`, `breakLine()`, and `totals()` at any time. */
export const createHeightMeter = () => {
  let climb = { ascentM: 0, descentM: 0, countedM: 0 };
  let known = [];
  let [maxAltM, knownCount, count] = [-Infinity, 0, 0];

  // The averages of a line's last heights still change while it grows.
  const climbToEnd = () => {
    const ended = { ...climb };
    for (let index = Math.max(0, known.length - REACH); index < known.length; index++) {
      countChange(ended, smoothedAt(known, index));
    }
    return ended;
  };

  return {
    add(height) {
      count++;
      if (!Number.isFinite(height)) return;
      knownCount++;
      maxAltM = Math.max(maxAltM, height);
      if (known.push(height) === 1) climb.countedM = height;
      if (known.length > REACH) countChange(climb, smoothedAt(known, known.length - 1 - REACH));
    },
    breakLine() {
      climb = climbToEnd();
      known = [];
    },
    totals() {
      if (knownCount === 0 || count - knownCount > count * MAX_UNKNOWN_SHARE) {
        return { ascentM: null, descentM: null, maxAltM: null };
      }
      const { ascentM, descentM } = climbToEnd();
      return { ascentM: Math.round(ascentM), descentM: Math.round(descentM), maxAltM: Math.round(maxAltM) };
    },
  };
};

/**
 * Ascent, descent and highest point in whole metres, from one list of heights per unbroken line.
 * A change counts once it is more than 3 m from the last counted height, and nothing counts between lines.
 * All three are null when more than 5 % of the heights are.
 */
export const measureHeights = heightsByLine => {
  const meter = createHeightMeter();
  for (const heights of heightsByLine) {
    for (const height of heights) meter.add(height);
    meter.breakLine();
  }
  return meter.totals();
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

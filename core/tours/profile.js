import { sampleLine } from "../elevation/sampleLine.js";
import { lineLengthM } from "../geo/distance.js";
import { estimateDurationMin, measureHeights } from "./measure.js";

export const MAX_PROFILE_SAMPLES = 1000;

/**
 * Figures and profile of a tour's unbroken lines, from a height every 25 m. Gaps add no length and no ascent.
 * `heightsAt(samples, line)` gives a height or null for each `{ distanceM, lon, lat }` sample of one line.
 */
export const measureLines = (lines, heightsAt) => {
  const profile = [];
  let passedM = 0;
  const heightsByLine = lines.map((line, segment) => {
    const samples = sampleLine(line);
    const heights = heightsAt(samples, line);
    samples.forEach(({ distanceM, lon, lat }, index) =>
      profile.push({ distanceM: passedM + distanceM, lon, lat, altM: heights[index], segment })
    );
    passedM += lineLengthM(line);
    return heights;
  });
  const figures = { lengthM: Math.round(passedM), ...measureHeights(heightsByLine) };
  return { ...figures, durationMin: estimateDurationMin(figures), profile };
};

/** About `MAX_PROFILE_SAMPLES` samples that keep each stretch's top and bottom, each line's ends and each void. */
export const thinProfile = profile => {
  if (profile.length <= MAX_PROFILE_SAMPLES) return profile;
  const stretchSize = Math.ceil((2 * profile.length) / MAX_PROFILE_SAMPLES);
  const kept = new Set();
  for (let from = 0; from < profile.length; from += stretchSize) {
    const stretch = profile.slice(from, from + stretchSize);
    kept.add(stretch.reduce((low, sample) => ((sample.altM ?? -Infinity) < (low.altM ?? -Infinity) ? sample : low)));
    kept.add(stretch.reduce((top, sample) => ((sample.altM ?? -Infinity) > (top.altM ?? -Infinity) ? sample : top)));
  }
  return profile.filter(
    (sample, index) =>
      kept.has(sample) ||
      sample.segment !== profile[index - 1]?.segment ||
      sample.segment !== profile[index + 1]?.segment
  );
};

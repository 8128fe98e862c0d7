import { sampleLine } from "../elevation/sampleLine.js";
import { distanceM } from "../geo/distance.js";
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
    samples.forEach(({ distanceM: alongM, lon, lat }, index) =>
      profile.push({ distanceM: passedM + alongM, lon, lat, altM: heights[index], segment })
    );
    passedM += samples[samples.length - 1]?.distanceM ?? 0;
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

/** The `heightsAt` of `measureLines` for a line of `[lon, lat, altM]` points. Beside a null height, it gives null. */
export const heightsFromPoints = (samples, line) => {
  let [index, passedM, legM] = [0, 0, distanceM(line[0], line[1])];
  return samples.map(sample => {
    while (index < line.length - 2 && passedM + legM < sample.distanceM) {
      passedM += legM;
      index++;
      legM = distanceM(line[index], line[index + 1]);
    }
    const [fromM, toM] = [line[index][2], line[index + 1][2]];
    if (fromM === null || toM === null) return null;
    return legM > 0 ? fromM + ((toM - fromM) * (sample.distanceM - passedM)) / legM : toM;
  });
};

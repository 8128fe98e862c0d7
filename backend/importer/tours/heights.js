import { distanceM } from "#core/geo/distance.js";
import { spotOf } from "./sections.js";

const MIN_SPAN_M = 50;

const isOffTheGround = ({ tags }) => (tags.tunnel ?? tags.bridge ?? "no") !== "no";

/** `[fromM, toM]` of each run of a line's legs between the given spots. */
const spansOn = (line, spots) => {
  const spans = [];
  let passedM = 0;
  for (let index = 1; index < line.length; index++) {
    const toM = passedM + distanceM(line[index - 1], line[index]);
    if (spots.has(spotOf(line[index - 1])) && spots.has(spotOf(line[index]))) {
      if (spans.at(-1)?.[1] === passedM) spans.at(-1)[1] = toM;
      else spans.push([passedM, toM]);
    }
    passedM = toM;
  }
  return spans;
};

/** The `heightsAt` of `measureLines`: the terrain, but an even slope along the `{ coordinates, lengthM }` of `crossings`. */
export const heightsAcross = (crossings, altitudeAt) => {
  const long = crossings.filter(({ lengthM }) => lengthM >= MIN_SPAN_M);
  const spots = new Set(long.flatMap(({ coordinates }) => coordinates.map(spotOf)));
  return (samples, line) => {
    const heights = samples.map(({ lon, lat }) => altitudeAt(lon, lat));
    for (const [fromM, toM] of spots.size > 0 ? spansOn(line, spots) : []) {
      const first = samples.findLastIndex(sample => sample.distanceM <= fromM);
      const last = Math.min(samples.findLastIndex(sample => sample.distanceM < toM) + 1, samples.length - 1);
      if (heights[first] === null || heights[last] === null) continue;
      const slope = (heights[last] - heights[first]) / (samples[last].distanceM - samples[first].distanceM);
      for (let index = first + 1; index < last; index++) {
        heights[index] = heights[first] + slope * (samples[index].distanceM - samples[first].distanceM);
      }
    }
    return heights;
  };
};

/** The `heightsAt` of `measureLines` for a route's sections, which knows its tunnels and bridges. */
export const heightsOnRoute = (sections, altitudeAt) => heightsAcross(sections.filter(isOffTheGround), altitudeAt);

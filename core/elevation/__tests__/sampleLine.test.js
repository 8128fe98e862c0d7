import fc from "fast-check";
import { distanceM, lineLengthM } from "../../geo/distance.js";
import { sampleLine } from "../sampleLine.js";

const offset = fc.integer({ min: 0, max: 50 }).map(steps => steps / 10_000);
const anyLine = fc.array(
  fc.tuple(offset, offset).map(([east, north]) => [11 + east, 47 + north]),
  { minLength: 1 }
);

test("samples lie every 25 m from the start, and at the end", () => {
  fc.assert(
    fc.property(anyLine, line => {
      const samples = sampleLine(line);
      const [lon, lat] = line.at(-1);
      expect(samples).toHaveLength(Math.ceil(lineLengthM(line) / 25) + 1);
      expect(samples.pop()).toEqual({ distanceM: lineLengthM(line), lon, lat });
      expect(samples.map(sample => sample.distanceM)).toEqual(samples.map((_, index) => index * 25));
    }),
    { seed: 7 }
  );
});

test("a sample lies as far along the line as it says, past a repeated point and a corner", () => {
  const [start, corner] = [
    [11, 47],
    [11, 47.001],
  ];
  const samples = sampleLine([start, start, corner, [11.002, 47.001]]);
  expect(distanceM(start, [samples[3].lon, samples[3].lat])).toBeCloseTo(75, 2);
  expect(distanceM(start, corner) + distanceM(corner, [samples[8].lon, samples[8].lat])).toBeCloseTo(200, 2);
});

test("an empty line has no samples", () => {
  expect(sampleLine([])).toEqual([]);
});

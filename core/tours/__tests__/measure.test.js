import fc from "fast-check";
import { estimateDurationMin, measureHeights, sumStages } from "../measure.js";
import { heightsFromPoints, MAX_PROFILE_SAMPLES, measureLines, thinProfile } from "../profile.js";

const DEGREES_PER_METRE = 1 / 111_195.08;
const climb = steps => Array.from({ length: steps + 1 }, (_, step) => 1000 + (1000 * step) / steps);
const north = (metres, altM) => [11, 47 + metres * DEGREES_PER_METRE, altM];

describe.each([
  ["of height", 200],
  ["of a steep path", 600],
  ["of a gentle path", 2000],
])("a 1,000 m climb sampled every 5 m %s", (_, steps) => {
  test("is right within 2 %", () => {
    const { ascentM, descentM } = measureHeights([climb(steps)]);
    expect(Math.abs(ascentM - 1000)).toBeLessThanOrEqual(20);
    expect(descentM).toBe(0);
  });

  test("is right within 5 % under 3 m of noise", () => {
    const noise = fc.sample(fc.noBias(fc.integer({ min: -300, max: 300 })), { seed: steps, numRuns: 20 * (steps + 1) });
    for (let run = 0; run < 20; run++) {
      const { ascentM } = measureHeights([climb(steps).map(height => height + noise.pop() / 100)]);
      expect(Math.abs(ascentM - 1000)).toBeLessThanOrEqual(50);
    }
  });
});

test("ascent less descent is the difference between the ends", () => {
  const check = heights => {
    const { ascentM, descentM } = measureHeights([heights]);
    expect(Math.abs(ascentM - descentM - (heights.at(-1) - heights[0]))).toBeLessThanOrEqual(4);
  };
  fc.assert(fc.property(fc.array(fc.integer({ min: 0, max: 4000 }), { minLength: 1 }), check), { seed: 1 });
});

test("unknown heights are not level ground", () => {
  const unknown = { ascentM: null, descentM: null, maxAltM: null };
  expect(measureHeights([[null, null]])).toEqual(unknown);
  expect(measureHeights([climb(100).map((height, at) => (at > 80 ? null : height))])).toEqual(unknown);
  expect(measureHeights([climb(100).with(50, null)]).ascentM).toBe(1000);
  expect(estimateDurationMin({ lengthM: 5000, ...unknown })).toBeNull();
});

test("12 km with 600 m up and down take 5:12", () => {
  expect(estimateDurationMin({ lengthM: 12_000, ascentM: 600, descentM: 600 })).toBe(312);
});

test("a cable car between two lines adds no length and no ascent", () => {
  const lines = [
    [north(0, 1000), north(1000, 1100)],
    [north(3000, 2000), north(3500, 2050)],
  ];
  const { profile, ...figures } = measureLines(lines, heightsFromPoints);
  expect(figures).toMatchObject({ lengthM: 1500, descentM: 0, maxAltM: 2050 });
  expect(figures.ascentM).toBeCloseTo(150, -1);
  expect(profile[1]).toMatchObject({ distanceM: 25, segment: 0 });
  expect(profile.find(sample => sample.segment === 1).distanceM).toBeCloseTo(1000, 1);
});

test("a stage without heights leaves the whole tour's unknown", () => {
  const stage = { lengthM: 10, ascentM: 5, descentM: 2, durationMin: 3, maxAltM: 900 };
  expect(sumStages([stage, stage])).toEqual({ lengthM: 20, ascentM: 10, descentM: 4, durationMin: 6, maxAltM: 900 });
  expect(sumStages([stage, { ...stage, ascentM: null }])).toMatchObject({ lengthM: 20, ascentM: null });
});

test("a thinned profile keeps its summit, its void and the ends of its lines", () => {
  const profile = Array.from({ length: 20_000 }, (_, at) => ({ altM: 1000 + (at % 7), segment: at < 9001 ? 0 : 1 }));
  profile[1234].altM = 3000;
  profile[4321].altM = null;
  const thinned = thinProfile(profile);
  expect(thinned.length).toBeLessThanOrEqual(MAX_PROFILE_SAMPLES + 4);
  for (const at of [0, 1234, 4321, 9000, 9001, 19_999]) expect(thinned).toContain(profile[at]);
});

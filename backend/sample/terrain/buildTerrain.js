import { blur, makeField, pointOf, ramp, refine, slopesOf, WIDTH, widthOf } from "../grid.js";
import { GLACIER, LAKES, RIDGES, SKI_SLOPES, VALLEYS } from "../plan/landscape.js";
import { createNoise, createRandom } from "../random.js";
import { drain } from "./drainage.js";
import { nearestOf, segmentsOf } from "./skeleton.js";

const COARSE = 4;

// Coarse to fine: side valleys, then gullies, then crags and runnels.
const STAGES = [
  { bumpM: 62, crestM: 10, sizeM: 1700, rounds: 14, strength: 0.017 },
  { bumpM: 10, crestM: 26, sizeM: 520, rounds: 7, strength: 0.035 },
  { bumpM: 3, crestM: 7, sizeM: 150, rounds: 3, strength: 0.05 },
];

const coarseField = valueAt =>
  makeField((x, y, cell) => valueAt((x + 0.5) * COARSE - 0.5, (y + 0.5) * COARSE - 0.5, cell), WIDTH / COARSE);

const toFullSize = field => refine(refine(field));

const distanceField = segments => toFullSize(coarseField((x, y) => nearestOf(segments, x, y).distanceM));

// `flank` runs from 0 on a valley floor to 1 on a crest.
const shapeMountains = random => {
  const valleys = segmentsOf(VALLEYS, random);
  const ridges = segmentsOf(
    RIDGES.map(line => ({ line })),
    random
  );
  const flank = coarseField(() => 0);
  const heights = coarseField((x, y, cell) => {
    const [valley, ridge] = [nearestOf(valleys, x, y), nearestOf(ridges, x, y)];
    const fromFloorM = Math.max(0, valley.distanceM);
    const share = (flank[cell] = fromFloorM / (fromFloorM + ridge.distanceM));
    const profile = 0.88 * share ** 1.05 + 0.12 * share ** 6;
    return valley.altM + (ridge.altM - valley.altM) * profile + 0.04 * Math.min(0, valley.distanceM);
  });
  return { heights, flank };
};

// Stream power: water cuts deeper the more of it gathers.
const erode = (heights, flank, strength, random) => {
  const width = widthOf(heights);
  const { downstream, catchment, order } = drain(heights, random);
  for (const cell of order) {
    const next = downstream[cell];
    if (next < 0) continue;
    const isStraight = Math.abs(next - cell) === 1 || Math.abs(next - cell) === width;
    const cut = strength * Math.min(14, Math.sqrt(catchment[cell] - 0.9)) * ramp(flank[cell], 0.02, 0.3);
    heights[cell] += (heights[next] - heights[cell]) * (1 - 1 / (1 + cut * (isStraight ? 1 : Math.SQRT1_2)));
  }
};

const weather = ({ heights, flank }, random) => {
  for (const [stage, { bumpM, crestM, sizeM, rounds, strength }] of STAGES.entries()) {
    if (stage > 0) [heights, flank] = [refine(heights), refine(flank)];
    const scale = WIDTH / widthOf(heights);
    const noise = createNoise(10 + stage, sizeM, 2);
    heights = makeField((x, y, cell) => {
      const ruggedness = stage === 0 ? 1 : 0.4 + ramp(heights[cell], 1900, 2900);
      const reachM = bumpM + (crestM - bumpM) * ramp(flank[cell], 0.6, 1);
      const bump = 1 - 2 * Math.abs(noise(x * scale, y * scale));
      return heights[cell] + bump * reachM * ruggedness * ramp(flank[cell], 0, 0.35);
    }, widthOf(heights));
    for (let round = 0; round < rounds; round++) erode(heights, flank, strength, random);
  }
  const soil = blur(heights, 2);
  return soil.map((altM, cell) => altM + (heights[cell] - altM) * 0.7 * ramp(altM, 1700, 2600));
};

// Ice and water are fields that are positive where they cover the ground.
const addGlacier = (heights, mountains, random) => {
  const distanceM = distanceField(segmentsOf(GLACIER.flows, random));
  const [surface, flank] = [blur(mountains.heights, 4), mountains.flank].map(toFullSize);
  const noise = createNoise(20, 600, 3);
  return makeField((x, y, cell) => {
    if (distanceM[cell] > 300) return -100;
    const swell = noise(x, y);
    const belowCrest = 900 * (0.72 - flank[cell]) + 4 * (surface[cell] - heights[cell]);
    const depth = Math.min(45 * swell - distanceM[cell], belowCrest);
    heights[cell] += (surface[cell] + 5 * swell - heights[cell]) * 0.92 * ramp(depth, -60, 120);
    return depth;
  });
};

const addLakes = (heights, random) => {
  const water = makeField(() => -100);
  const noise = createNoise(22, 520, 3);
  for (const lake of LAKES) {
    const depths = distanceField(segmentsOf([lake], random)).map((distanceM, cell) =>
      distanceM > 300 ? -300 : 0.25 * lake.floorM * noise(...pointOf(cell)) - distanceM
    );
    const levelM = heights.reduce((lowest, altM, cell) => (depths[cell] > 0 ? Math.min(lowest, altM) : lowest), 9000);
    depths.forEach((depth, cell) => {
      water[cell] = Math.max(water[cell], depth);
      if (heights[cell] > levelM) heights[cell] += (levelM - heights[cell]) * ramp(depth, -200, 0);
    });
  }
  return water;
};

const smoothSkiSlopes = (heights, mountains, random) => {
  const distanceM = distanceField(segmentsOf(SKI_SLOPES, random));
  const smooth = toFullSize(blur(mountains.heights, 10));
  heights.forEach((altM, cell) => (heights[cell] += (smooth[cell] - altM) * 0.7 * ramp(distanceM[cell], 500, 0)));
};

// On even valley floors streams would run straight and side by side. Swells bend them, and beds draw them together.
const carveBeds = (heights, random) => {
  const noise = createNoise(23, 330, 2);
  heights.forEach((altM, cell) => (heights[cell] += 2.5 * noise(...pointOf(cell))));
  const beds = drain(heights, random).catchment.map(cells => 22 * ramp(Math.sqrt(cells), 25, 170));
  blur(beds, 12).forEach((depthM, cell) => (heights[cell] -= depthM));
};

/** The sample's ground: fields of `heights`, `slopes`, `ice` and `water`, and how it drains (see `drain`). */
export const buildTerrain = () => {
  const random = createRandom(1);
  const mountains = shapeMountains(random);
  const heights = weather(mountains, random);
  smoothSkiSlopes(heights, mountains, random);
  carveBeds(heights, random);
  const ice = addGlacier(heights, mountains, random);
  const water = addLakes(heights, random);
  const drainage = drain(heights, random);
  return { heights, slopes: slopesOf(heights), ice, water, ...drainage };
};

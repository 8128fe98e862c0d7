import { createNoise2D } from "simplex-noise";
import { CELL_M } from "./grid.js";

/** Numbers from 0 to 1, the same for the same seed (Park and Miller's generator). */
export const createRandom = seed => {
  let state = seed * 7_654_321;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
};

/** `noise(x, y)` from about -1 to 1, with patches of `sizeM` and ever finer ones in each further octave. */
export const createNoise = (seed, sizeM, octaves = 1) => {
  const simplex = createNoise2D(createRandom(seed));
  return (x, y) => {
    let sum = 0;
    for (let octave = 0, weight = 1, scale = CELL_M / sizeM; octave < octaves; octave++, weight *= 0.55, scale *= 2.1) {
      sum += weight * simplex(x * scale + 17 * octave, y * scale);
    }
    return sum;
  };
};

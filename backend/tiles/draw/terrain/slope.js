// Slope is measured in true metres between the terrain's own samples, unsmoothed, and only then interpolated.
import { METRES_PER_DEGREE } from "../../../region/terrainFormat.js";
import { alpinePixelM, KERNELS, meshLayout, resample, scratch } from "./mesh.js";

const { max, min, sqrt } = Math;

// The scale at which a slope can slide. Finer terrain would colour every boulder.
const SLOPE_STEP_M = 10;
const RADIANS = Math.PI / 180;
const FINE_MESH_TO_ZOOM = 13;

const gridSlopes = ({ heights, width, height, north, stepLon, stepLat }) => {
  const slopes = scratch("gridSlopes", width * height);
  const perSouth = 1 / (2 * stepLat * METRES_PER_DEGREE);
  for (let row = 1; row < height - 1; row++) {
    const perEast = 1 / (2 * stepLon * METRES_PER_DEGREE * Math.cos((north - row * stepLat) * RADIANS));
    for (let at = row * width + 1, end = at + width - 2; at < end; at++) {
      const east = (heights[at + 1] - heights[at - 1]) * perEast;
      const south = (heights[at + width] - heights[at - width]) * perSouth;
      // A wall is capped, since the interpolation would dip beside it and hide steep ground at its foot.
      slopes[at] = min(sqrt(east * east + south * south), 1.6);
    }
  }
  return slopes;
};

/** The slope under a tile as rise over run, NaN where the terrain is unknown. */
export const slopeMesh = (atlas, frame) => {
  const layout = meshLayout(frame.zoom <= FINE_MESH_TO_ZOOM ? 2 : 4, 0);
  const grid = atlas.terrainGrid(frame.bbox(), max(SLOPE_STEP_M, alpinePixelM(frame.zoom) * 1.5));
  const slopes = resample(gridSlopes(grid), grid, frame, layout, KERNELS.exact, scratch("slopes", layout.side ** 2));
  return { step: layout.step, margin: layout.margin, side: layout.side, slopes };
};

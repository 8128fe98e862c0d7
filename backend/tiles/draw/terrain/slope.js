// Slope is measured in true metres between the terrain's own samples, unsmoothed, and only then interpolated.
import { METRES_PER_DEGREE } from "../../../region/terrainFormat.js";
import * as surface from "../raster/surface.js";
import { alpinePixelM, KERNELS, meshLayout, resample, scratch } from "./mesh.js";

const { blend, inkOf, pixels, SIZE } = surface;

// The scale at which a slope can slide. Finer terrain would colour every boulder.
const SLOPE_STEP_M = 10;
const RADIANS = Math.PI / 180;
const FINE_MESH_TO_ZOOM = 13;
// The table of tints has this many entries for each unit of rise over run.
const LEVELS = 512;
const STEEPEST = 4;

const gridSlopes = ({ heights, width, height, north, stepLon, stepLat }) => {
  const slopes = scratch("gridSlopes", width * height);
  const perSouth = 1 / (2 * stepLat * METRES_PER_DEGREE);
  for (let row = 1; row < height - 1; row++) {
    const perEast = 1 / (2 * stepLon * METRES_PER_DEGREE * Math.cos((north - row * stepLat) * RADIANS));
    for (let at = row * width + 1, end = at + width - 2; at < end; at++) {
      const east = (heights[at + 1] - heights[at - 1]) * perEast;
      const south = (heights[at + width] - heights[at - width]) * perSouth;
      // A wall is capped, since the interpolation would dip beside it and hide steep ground at its foot.
      slopes[at] = Math.min(Math.sqrt(east * east + south * south), 1.6);
    }
  }
  return slopes;
};

/** The slope under a tile as rise over run, NaN where the terrain is unknown. */
export const slopeMesh = (atlas, frame) => {
  const layout = meshLayout(frame.zoom <= FINE_MESH_TO_ZOOM ? 2 : 4, 0);
  const grid = atlas.terrainGrid(frame.bbox(), Math.max(SLOPE_STEP_M, alpinePixelM(frame.zoom) * 1.5));
  const slopes = resample(gridSlopes(grid), grid, frame, layout, KERNELS.exact, scratch("slopes", layout.side ** 2));
  return { ...layout, slopes };
};

const colors = new Int32Array(STEEPEST * LEVELS);
let preparedFor = null;

const prepareColors = classes => {
  if (preparedFor === classes) return;
  colors.fill(-1);
  for (const { fromDegrees, color } of classes) {
    colors.fill(inkOf(color).rgb, Math.floor(Math.tan(fromDegrees * RADIANS) * LEVELS));
  }
  preparedFor = classes;
};

const tintRow = (slopes, start, side, step, down, y, gentlest, alpha) => {
  const perPixel = 1 / step;
  let before = (slopes[start] + (slopes[start + side] - slopes[start]) * down) * LEVELS;
  for (let at = start + 1, index = y * SIZE, end = index + SIZE; index < end; at++, index += step) {
    const after = (slopes[at] + (slopes[at + side] - slopes[at]) * down) * LEVELS;
    if (before >= gentlest || after >= gentlest) {
      const change = (after - before) * perPixel;
      for (let x = 0, level = before + change / 2; x < step; x++, level += change) {
        if (level >= gentlest) pixels[index + x] = blend(pixels[index + x], colors[level | 0], alpha);
      }
    }
    before = after;
  }
};

/** Tints the picture by slope class. */
export const paintSlopeClasses = ({ slopes, side, step }, { classes, opacity }) => {
  prepareColors(classes);
  const gentlest = colors.findIndex(color => color >= 0);
  for (let y = 0; y < SIZE; y++) {
    const row = Math.floor(y / step);
    tintRow(slopes, row * side, side, step, (y + 0.5) / step - row, y, gentlest, Math.round(opacity * 256));
  }
};

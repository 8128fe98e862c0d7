// Contours are never traced: a pixel's distance from one is its difference in height over the gradient.
import * as surface from "../raster/surface.js";

const { blend, GROUND, ground, inkOf, pixels, PX_PER_POINT, SIZE } = surface;

// Whole-metre terrain has level patches exactly at a contour's height; the line goes round them.
export const CONTOUR_OFFSET_M = 0.25;
// Between these spacings in pixels the minor contours fade, before they would run together.
const CROWDED_PX = 2.2;
const ROOMY_PX = 4.6;
// Keeps heights below sea level positive, so that truncating rounds down.
const LIFT_INDEXES = 10;

const MATERIALS = Object.keys(GROUND).length;
const colorByGround = new Int32Array(MATERIALS);
const minorAlphas = new Int32Array(MATERIALS);
const indexAlphas = new Int32Array(MATERIALS);

const paintCellRow = ({ heights, side, step, margin }, row, pen) => {
  const { perStepM, lift, indexEvery, minorReach, indexReach } = pen;
  const perPixel = 1 / step;
  for (let x = 0, at = (row + margin) * side + margin; x < SIZE; x += step, at++) {
    const a = heights[at] * perStepM + lift;
    const b = heights[at + 1] * perStepM + lift;
    const c = heights[at + side] * perStepM + lift;
    const d = heights[at + side + 1] * perStepM + lift;
    const east = (b - a + d - c) * 0.5 * perPixel;
    const south = (c - a + d - b) * 0.5 * perPixel;
    const gradient = Math.sqrt(east * east + south * south);
    const middle = (a + b + c + d) * 0.25;
    const spread = (Math.abs(east) + Math.abs(south)) * (step - 1) * 0.5;
    const nearest = (middle + 0.5) | 0;
    if (!(Math.abs(middle - nearest) < spread + gradient * indexReach)) continue;
    const spacing = 1 / gradient;
    const room = spacing >= ROOMY_PX ? 1 : spacing <= CROWDED_PX ? 0 : (spacing - CROWDED_PX) / (ROOMY_PX - CROWDED_PX);
    const nearestIndex = ((middle / indexEvery + 0.5) | 0) * indexEvery;
    for (let dy = 0; dy < step; dy++) {
      const down = (dy + 0.5) * perPixel;
      const west = a + (c - a) * down;
      const change = (b + (d - b) * down - west) * perPixel;
      let height = west + change * 0.5;
      for (let index = (row * step + dy) * SIZE + x, end = index + step; index < end; index++, height += change) {
        const level = (height + 0.5) | 0;
        const isIndex = level === nearestIndex;
        const amount = (isIndex ? indexReach : minorReach) - Math.abs(height - level) * spacing;
        if (amount <= 0) continue;
        const material = ground[index];
        const alpha = isIndex ? indexAlphas[material] : minorAlphas[material] * room;
        pixels[index] = blend(pixels[index], colorByGround[material], ((amount < 1 ? amount : 1) * alpha) | 0);
      }
    }
  }
};

/** Draws contours in the colour of the ground beneath them. */
export const paintContours = (mesh, { colors, minor, index }, { stepM, indexM, opacity }) => {
  for (const [name, material] of Object.entries(GROUND)) {
    const alphaOf = line =>
      name === "clear" ? 0 : (name === "rock" ? line.rockOpacity : line.opacity) * opacity * 256;
    colorByGround[material] = inkOf(colors[name] ?? colors.rock).rgb;
    minorAlphas[material] = alphaOf(minor);
    indexAlphas[material] = alphaOf(index);
  }
  const pen = {
    perStepM: 1 / stepM,
    lift: (LIFT_INDEXES * indexM - CONTOUR_OFFSET_M) / stepM,
    indexEvery: indexM / stepM,
    minorReach: (minor.width * PX_PER_POINT) / 2 + 0.5,
    indexReach: (index.width * PX_PER_POINT) / 2 + 0.5,
  };
  for (let row = 0; row < SIZE / mesh.step; row++) paintCellRow(mesh, row, pen);
};

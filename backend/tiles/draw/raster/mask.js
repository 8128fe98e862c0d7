// Marks and glyphs gather here before they get their colour. A pixel keeps its highest coverage, so overlaps
// within one layer do not darken, and only the pixels touched are visited.
import * as surface from "./surface.js";

const { blend, ground, inkOf, pixels, SIZE } = surface;

const coverage = new Uint8Array(SIZE * SIZE);
const touched = new Int32Array(SIZE * SIZE);
const count = new Int32Array(1);

/** Raises a pixel's coverage, from 0 to 255. */
export const cover = (index, amount) => {
  const before = coverage[index];
  if (amount <= before) return;
  if (before === 0) touched[count[0]++] = index;
  coverage[index] = amount;
};

/** Colours the mask's pixels and empties it; with `onlyGround`, just those on that ground. */
export const paintMask = (color, opacity = 1, onlyGround = -1) => {
  const { rgb, alpha } = inkOf(color);
  const strength = Math.round((alpha * opacity * 257) / 256);
  for (let at = 0, end = count[0]; at < end; at++) {
    const index = touched[at];
    if (onlyGround < 0 || ground[index] === onlyGround) {
      pixels[index] = blend(pixels[index], rgb, (coverage[index] * strength + 128) >> 8);
    }
    coverage[index] = 0;
  }
  count[0] = 0;
};

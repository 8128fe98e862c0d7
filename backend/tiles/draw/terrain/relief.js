// Swiss-style shading: light from the north-west, warm on lit slopes and cool in shade, a crisp change at ridges,
// and contrast that grows with height.
import * as surface from "../raster/surface.js";
import { scratch } from "./mesh.js";

const { blend, inkOf, pixels, SIZE } = surface;

/** A tone runs from 0, deepest shade, to 255, fullest light. */
export const FLAT_TONE = 190;
// Shading starts above the tone of level ground, so that lit slopes are modelled too.
const UNSHADED_TONE = 238;

// Coarser terrain has gentler slopes, which these make up for.
const EXAGGERATION = { 6: 4.2, 7: 3.2, 8: 2.4, 9: 1.85, 10: 1.5, 11: 1.25, 12: 1.1 };
const LOWLAND_M = 400;
const HIGHLAND_M = 2400;

const toneRow = (heights, side, row, perRise, tones) => {
  for (let at = row * side + 1, end = at + side - 2; at < end; at++) {
    const east = (heights[at + 1] - heights[at - 1]) * perRise;
    const south = (heights[at + side] - heights[at - side]) * perRise;
    const squared = east * east + south * south;
    const cosine = 1 / Math.sqrt(1 + squared);
    const facing = (east * 0.7071 + south * 0.7071) * cosine;
    // A second light from further west tells apart the flanks of ridges that run towards the first.
    const side2 = (east * 0.9 + south * 0.436) * cosine;
    const crisp = side2 / (0.16 + Math.abs(side2));
    // Level ground stays calm, although its heights are noisy.
    const presence = squared / (squared + 0.012);
    const share = (heights[at] - LOWLAND_M) / (HIGHLAND_M - LOWLAND_M);
    const height = share < 0 ? 0 : share > 1 ? 1 : share;
    const light = (facing * 0.85 + crisp * 0.2 - (1 - cosine) * 0.7) * presence * (0.66 + 0.34 * height);
    const tone = FLAT_TONE + (light < 0 ? light * 175 : (light * 125) / (1 + light));
    tones[at] = tone < 0 ? 0 : tone > 255 ? 255 : tone;
  }
};

/** The tone at each node of a height mesh but its outermost, NaN where the terrain is unknown. */
export const reliefTones = ({ heights, side, step, margin }, frame) => {
  const tones = scratch("tones", side * side);
  const exaggeration = EXAGGERATION[frame.zoom] ?? 1;
  for (let row = 1; row < side - 1; row++) {
    toneRow(heights, side, row, exaggeration / (2 * step * frame.metresPerPxAt((row - margin) * step)), tones);
  }
  return tones;
};

// For each tone, how much of a pixel's colour stays, and the tint that is added.
const keeps = new Int32Array(256);
const tints = new Int32Array(256);

const prepareTones = ({ shade, light, lightOpacity }, shadeOpacity) => {
  for (let tone = 0; tone < 256; tone++) {
    const shading = Math.round(Math.max(0, 1 - tone / UNSHADED_TONE) ** 1.2 * shadeOpacity * 256);
    const lighting = Math.round((Math.max(0, tone - FLAT_TONE) / (255 - FLAT_TONE)) * lightOpacity * 256);
    keeps[tone] = ((256 - shading) * (256 - lighting)) >> 8;
    tints[tone] = blend(blend(0, inkOf(shade).rgb, shading), inkOf(light).rgb, lighting);
  }
};

const shadeRow = (tones, start, side, step, down, y) => {
  const shift = step >> 1;
  const fixedTone = at => {
    const tone = tones[at] + (tones[at + side] - tones[at]) * down;
    return tone >= 0 ? (tone * 256) | 0 : FLAT_TONE << 8;
  };
  let before = fixedTone(start);
  for (let at = start + 1, index = y * SIZE, end = index + SIZE; index < end; at++) {
    const after = fixedTone(at);
    const change = (after - before) >> shift;
    for (let tone = before + (change >> 1), stop = index + step; index < stop; index++, tone += change) {
      const level = (tone >> 8) & 255;
      const keep = keeps[level];
      const pixel = pixels[index];
      const kept =
        ((Math.imul(pixel & 0xff00ff, keep) >>> 8) & 0xff00ff) | ((Math.imul(pixel & 0xff00, keep) >>> 8) & 0xff00);
      pixels[index] = kept + tints[level];
    }
    before = after;
  }
};

/** Shades the picture. */
export const paintRelief = ({ side, step, margin }, tones, relief, shadeOpacity) => {
  prepareTones(relief, shadeOpacity);
  for (let y = 0; y < SIZE; y++) {
    const row = Math.floor(y / step);
    shadeRow(tones, (row + margin) * side + margin, side, step, (y + 0.5) / step - row, y);
  }
};

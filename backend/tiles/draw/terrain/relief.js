// Swiss-style shading: light from the north-west, warm on lit slopes and cool in shade, a crisp change at ridges,
// and contrast that grows with height.
import { scratch } from "./mesh.js";

const { abs, sqrt } = Math;

/** A tone runs from 0, deepest shade, to 255, fullest light. */
export const FLAT_TONE = 196;

// Coarser terrain has gentler slopes, which these make up for.
const EXAGGERATION = { 6: 4.2, 7: 3.2, 8: 2.4, 9: 1.85, 10: 1.5, 11: 1.25, 12: 1.1 };
const LOWLAND_M = 400;
const HIGHLAND_M = 2400;

const toneRow = (heights, side, row, perRise, tones) => {
  const flat = FLAT_TONE;
  for (let at = row * side + 1, end = at + side - 2; at < end; at++) {
    const east = (heights[at + 1] - heights[at - 1]) * perRise;
    const south = (heights[at + side] - heights[at - side]) * perRise;
    const squared = east * east + south * south;
    const cosine = 1 / sqrt(1 + squared);
    const facing = (east * 0.7071 + south * 0.7071) * cosine;
    // A second light from further west tells apart the flanks of ridges that run towards the first.
    const westward = (east * 0.9 + south * 0.436) * cosine;
    const crisp = westward / (0.16 + abs(westward));
    // Level ground stays calm, although its heights are noisy.
    const presence = squared / (squared + 0.012);
    const share = (heights[at] - LOWLAND_M) * (1 / (HIGHLAND_M - LOWLAND_M));
    const height = share < 0 ? 0 : share > 1 ? 1 : share;
    const light = (facing + crisp * 0.14 - (1 - cosine) * 1.35 - 0.08) * presence * (0.66 + 0.34 * height);
    const tone = flat + light * (165 + 22 * light);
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

import { latAtY, lonAtX, mercatorX, mercatorY, tileSpanM } from "#core/geo/mercator.js";
import { WORLD } from "../../region/world.js";
import { overlaps } from "./labels/boxes.js";
import { SIZE } from "./raster/surface.js";

const { imul } = Math;

/**
 * A tile-sized window on a zoom's map. `left` and `top` are in pixels from the world's corner; a feature's
 * coordinate times `scale`, less those, is its pixel in the window.
 */
export const frameAt = (zoom, left, top) => {
  const worldPx = SIZE * 2 ** zoom;
  const lonAt = x => lonAtX((left + x) / worldPx);
  const latAt = y => latAtY((top + y) / worldPx);
  const bboxOf = box => [lonAt(box[0]), latAt(box[3]), lonAt(box[2]), latAt(box[1])];
  return {
    zoom,
    left,
    top,
    worldPx,
    scale: worldPx / WORLD,
    lonAt,
    latAt,
    metresPerPxAt: y => tileSpanM(zoom, latAt(y)) / SIZE,
    bboxOf,
    bbox: (marginPx = 0) => bboxOf([-marginPx, -marginPx, SIZE + marginPx, SIZE + marginPx]),
  };
};

/** The regions as boxes in a frame's pixels, each with `sample`; those that miss the tile are left out. */
export const regionBoxes = (regions, { worldPx, left, top }) =>
  regions
    .map(({ bbox: [west, south, east, north], sample }) => ({
      sample,
      box: [
        mercatorX(west) * worldPx - left,
        mercatorY(north) * worldPx - top,
        mercatorX(east) * worldPx - left,
        mercatorY(south) * worldPx - top,
      ],
    }))
    .filter(({ box }) => overlaps(box, [0, 0, SIZE, SIZE]));

/** Features by their kind. */
export const groupByKind = features => {
  const groups = new Map();
  for (const feature of features) {
    const group = groups.get(feature.kind);
    if (group) group.push(feature);
    else groups.set(feature.kind, [feature]);
  }
  return groups;
};

/** A number from 0 to 1 that looks random, and is the same for the same whole numbers. */
export const noiseAt = (a, b, c = 0) => {
  let hash = imul(a, 0x27d4eb2d) ^ imul(b, 0x165667b1) ^ imul(c + 1, 0x9e3779b1);
  hash = imul(hash ^ (hash >>> 15), 0x85ebca6b);
  hash = imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 8) / 2 ** 24;
};

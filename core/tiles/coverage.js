import { tileRange } from "./grid.js";

/** Whether a tile is on the map: its box overlaps the box of one of the regions. */
export const isCovered = (regions, { z, x, y }) =>
  regions.some(({ bbox }) => {
    const { minX, minY, maxX, maxY } = tileRange(bbox, z);
    return x >= minX && x <= maxX && y >= minY && y <= maxY;
  });

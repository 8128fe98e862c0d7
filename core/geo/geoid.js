import { bboxContains } from "./bbox.js";
import { GEOID_GRIDS } from "./geoidGrids.js";

const parsedRows = new Map();

const heightsOf = row => {
  if (!parsedRows.has(row)) parsedRows.set(row, row.split(" ").map(Number));
  return parsedRows.get(row);
};

const interpolate = (items, at, valueOf = Number) => {
  const index = Math.min(Math.floor(at), items.length - 2);
  const from = valueOf(items[index]);
  return from + (valueOf(items[index + 1]) - from) * (at - index);
};

/** How far sea level lies above the WGS 84 ellipsoid, in metres. */
export const geoidHeightM = (lon, lat) => {
  const { bbox, stepDeg, rows } = GEOID_GRIDS.find(grid => bboxContains(grid.bbox, lon, lat));
  const column = (lon - bbox[0]) / stepDeg;
  return interpolate(rows, (lat - bbox[1]) / stepDeg, row => interpolate(heightsOf(row), column));
};

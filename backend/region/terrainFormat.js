// Terrain is a pyramid of square tiles on a lattice `{ west, north, stepLon, stepLat }` that spans the globe.
// Level 0 has the lattice's step, each level above doubles it, and a sample lies in the middle of its square.

export const TILE_SAMPLES = 256;
export const METRES_PER_DEGREE = 111_195;

const UNKNOWN = 0xffff;
const HEADER_BYTES = 8;
const FINEST_UNIT_M = 1 / 64;

/** The key of a tile in the `terrain` table. */
export const terrainKey = (level, column, row) => (level * 2 ** 20 + column) * 2 ** 20 + row;

/** The north-south distance between a level's samples, in metres. */
export const levelStepM = (lattice, level) => lattice.stepLat * 2 ** level * METRES_PER_DEGREE;

/** A longitude as a fractional column of samples. */
export const columnAt = (lattice, level, lon) => (lon - lattice.west) / (lattice.stepLon * 2 ** level) - 0.5;
/** A latitude as a fractional row of samples. */
export const rowAt = (lattice, level, lat) => (lattice.north - lat) / (lattice.stepLat * 2 ** level) - 0.5;

/** The place of a block of a level's samples: where its first one lies, and how far apart they are. */
export const gridAt = (lattice, level, column, row, width, height) => {
  const stepLon = lattice.stepLon * 2 ** level;
  const stepLat = lattice.stepLat * 2 ** level;
  const west = lattice.west + (column + 0.5) * stepLon;
  return { width, height, west, north: lattice.north - (row + 0.5) * stepLat, stepLon, stepLat };
};

/** The columns and rows, ends included, of a grid's samples that lie in a box. */
export const samplesIn = ({ width, height, west, north, stepLon, stepLat }, bbox) => ({
  firstColumn: Math.max(0, Math.ceil((bbox[0] - west) / stepLon)),
  lastColumn: Math.min(width - 1, Math.floor((bbox[2] - west) / stepLon)),
  firstRow: Math.max(0, Math.ceil((north - bbox[3]) / stepLat)),
  lastRow: Math.min(height - 1, Math.floor((north - bbox[1]) / stepLat)),
});

/** A tile's heights as 16-bit steps above its lowest point, or null when all are unknown. */
export const encodeTerrainTile = heights => {
  let lowest = Infinity;
  let highest = -Infinity;
  for (let at = 0; at < heights.length; at++) {
    if (heights[at] < lowest) lowest = heights[at];
    if (heights[at] > highest) highest = heights[at];
  }
  if (lowest === Infinity) return null;
  const baseM = Math.floor(lowest);
  // A power of two keeps whole metres exact.
  let unitM = FINEST_UNIT_M;
  while ((highest - baseM) / unitM >= UNKNOWN - 1) unitM *= 2;
  const bytes = new Uint8Array(HEADER_BYTES + 2 * heights.length);
  new Float32Array(bytes.buffer, 0, 2).set([baseM, unitM]);
  const steps = new Uint16Array(bytes.buffer, HEADER_BYTES);
  const stepsPerM = 1 / unitM;
  for (let at = 0; at < heights.length; at++) {
    steps[at] = Number.isNaN(heights[at]) ? UNKNOWN : (heights[at] - baseM) * stepsPerM + 0.5;
  }
  return bytes;
};

/** A stored tile's heights in metres, NaN where unknown. */
export const decodeTerrainTile = bytes => {
  const [baseM, unitM] = new Float32Array(bytes.buffer, bytes.byteOffset, 2);
  const steps = new Uint16Array(bytes.buffer, bytes.byteOffset + HEADER_BYTES, TILE_SAMPLES ** 2);
  const heights = new Float32Array(steps.length);
  for (let at = 0; at < steps.length; at++) heights[at] = steps[at] === UNKNOWN ? NaN : baseM + steps[at] * unitM;
  return heights;
};

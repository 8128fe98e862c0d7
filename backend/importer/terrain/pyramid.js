import { TILE_SAMPLES, encodeTerrainTile, terrainKey } from "../../region/terrainFormat.js";

const HALF = TILE_SAMPLES / 2;

/** The four tiles one level finer, row by row. */
export const childrenOf = ({ level, column, row }) =>
  [0, 1, 2, 3].map(index => ({ level: level - 1, column: 2 * column + (index & 1), row: 2 * row + (index >> 1) }));

const meanOfKnown = values => {
  const known = values.filter(value => !Number.isNaN(value));
  return known.length < 2 ? NaN : known.reduce((a, b) => a + b) / known.length;
};

/** A tile's heights from its four children's, which may be null. */
export const mergeChildren = children => {
  if (children.every(child => !child)) return null;
  const heights = new Float32Array(TILE_SAMPLES ** 2).fill(NaN);
  children.forEach((child, index) => {
    for (let row = 0; child && row < HALF; row++) {
      let to = ((index >> 1) * HALF + row) * TILE_SAMPLES + (index & 1) * HALF;
      for (let at = 2 * row * TILE_SAMPLES, end = at + TILE_SAMPLES; at < end; at += 2, to++) {
        const a = child[at];
        const b = child[at + 1];
        const c = child[at + TILE_SAMPLES];
        const d = child[at + TILE_SAMPLES + 1];
        if (!Number.isNaN(a + b + c + d)) heights[to] = (a + b + c + d) / 4;
        else if (!(Number.isNaN(a) && Number.isNaN(b) && Number.isNaN(c))) heights[to] = meanOfKnown([a, b, c, d]);
      }
    }
  });
  return heights;
};

/** The tile's row for the `terrain` table, or none when it has no heights. */
export const rowsOf = ({ level, column, row }, heights) => {
  const data = heights && encodeTerrainTile(heights);
  return data ? [{ key: terrainKey(level, column, row), data }] : [];
};

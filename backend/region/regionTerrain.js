import { TILE_SAMPLES, columnAt, decodeTerrainTile, levelStepM, rowAt, terrainKey } from "./terrainFormat.js";

const SHIFT = Math.log2(TILE_SAMPLES);
const MASK = TILE_SAMPLES - 1;

/** One region's terrain. `cache` keeps decoded tiles, and may be shared between regions. */
export const createRegionTerrain = ({ info, lattice, terrainTile }, cache) => {
  const recent = Array.from({ length: lattice.topLevel + 1 }, () => ({ column: -1, row: -1, heights: null }));

  const tileAt = (level, column, row) => {
    const last = recent[level];
    if (last.column === column && last.row === row) return last.heights;
    const key = terrainKey(level, column, row);
    let entry = cache.get(`${info.id} ${key}`);
    if (!entry) {
      const bytes = terrainTile(key);
      entry = { heights: bytes ? decodeTerrainTile(bytes) : null };
      cache.set(`${info.id} ${key}`, entry);
    }
    last.column = column;
    last.row = row;
    return (last.heights = entry.heights);
  };

  const sampleAt = (level, column, row) => {
    const heights = tileAt(level, column >> SHIFT, row >> SHIFT);
    return heights ? heights[((row & MASK) << SHIFT) | (column & MASK)] : NaN;
  };

  const interpolate = (level, lon, lat) => {
    const x = columnAt(lattice, level, lon);
    const y = rowAt(lattice, level, lat);
    const column = Math.floor(x);
    const row = Math.floor(y);
    let sum = 0;
    let known = 0;
    for (let corner = 0; corner < 4; corner++) {
      const height = sampleAt(level, column + (corner & 1), row + (corner >> 1));
      if (Number.isNaN(height)) continue;
      const weight = (corner & 1 ? x - column : 1 - x + column) * (corner >> 1 ? y - row : 1 - y + row);
      sum += weight * height;
      known += weight;
    }
    return known >= 0.25 ? sum / known : NaN;
  };

  /** The height from the first level at or above `fromLevel` that has a tile there; NaN when unknown. */
  const heightAt = (lon, lat, fromLevel = 0) => {
    for (let level = fromLevel; level < lattice.fullLevel; level++) {
      const column = Math.round(columnAt(lattice, level, lon)) >> SHIFT;
      if (tileAt(level, column, Math.round(rowAt(lattice, level, lat)) >> SHIFT)) return interpolate(level, lon, lat);
    }
    return interpolate(Math.max(fromLevel, lattice.fullLevel), lon, lat);
  };

  const hasTilesIn = (level, [west, south, east, north]) => {
    const lastColumn = columnAt(lattice, level, east) >> SHIFT;
    const lastRow = rowAt(lattice, level, south) >> SHIFT;
    for (let column = columnAt(lattice, level, west) >> SHIFT; column <= lastColumn; column++) {
      for (let row = rowAt(lattice, level, north) >> SHIFT; row <= lastRow; row++) {
        if (tileAt(level, column, row)) return true;
      }
    }
    return false;
  };

  /** The coarsest level no coarser than `stepM`, or the finest that exists in the box. */
  const levelFor = (bbox, stepM) => {
    let level = 0;
    while (level < lattice.topLevel && levelStepM(lattice, level + 1) <= stepM) level++;
    // Levels below `fullLevel` exist only where a fine source lies.
    while (level < lattice.fullLevel && !hasTilesIn(level, bbox)) level++;
    return level;
  };

  /** Copies a level's samples into `heights`, whose first sample is at `firstColumn`, `firstRow`. */
  const copySamples = (level, firstColumn, firstRow, { heights, width, height }) => {
    for (let tileRow = firstRow >> SHIFT; tileRow <= (firstRow + height - 1) >> SHIFT; tileRow++) {
      for (let tileColumn = firstColumn >> SHIFT; tileColumn <= (firstColumn + width - 1) >> SHIFT; tileColumn++) {
        const tile = tileAt(level, tileColumn, tileRow);
        if (!tile) continue;
        const fromColumn = Math.max(firstColumn, tileColumn << SHIFT);
        const count = Math.min(firstColumn + width, (tileColumn + 1) << SHIFT) - fromColumn;
        const toRow = Math.min(firstRow + height, (tileRow + 1) << SHIFT);
        for (let row = Math.max(firstRow, tileRow << SHIFT); row < toRow; row++) {
          const from = ((row & MASK) << SHIFT) | (fromColumn & MASK);
          heights.set(tile.subarray(from, from + count), (row - firstRow) * width + fromColumn - firstColumn);
        }
      }
    }
  };

  return { bbox: info.bbox, lattice, heightAt, levelFor, copySamples };
};

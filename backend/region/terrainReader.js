import { LRUCache } from "lru-cache";
import { bboxContains } from "#core/geo/bbox.js";
import { createRegionTerrain } from "./regionTerrain.js";
import { columnAt, gridAt, levelStepM, rowAt } from "./terrainFormat.js";

const CACHE_BYTES = 32 * 2 ** 20;
const MARGIN_SAMPLES = 3;
const ARC_SECOND = 1 / 3600;
const NO_TERRAIN = { west: -180, north: 90, stepLon: ARC_SECOND, stepLat: ARC_SECOND };

const boxesTouch = (a, b) => a[0] <= b[2] && a[2] >= b[0] && a[1] <= b[3] && a[3] >= b[1];

const blankGrid = (lattice, level, [west, south, east, north]) => {
  const column = Math.floor(columnAt(lattice, level, west)) - MARGIN_SAMPLES;
  const row = Math.floor(rowAt(lattice, level, north)) - MARGIN_SAMPLES;
  const width = Math.ceil(columnAt(lattice, level, east)) + MARGIN_SAMPLES - column + 1;
  const height = Math.ceil(rowAt(lattice, level, south)) + MARGIN_SAMPLES - row + 1;
  const heights = new Float32Array(width * height).fill(NaN);
  return { column, row, grid: { heights, ...gridAt(lattice, level, column, row, width, height) } };
};

/** Fills the grid's unknown samples inside `bbox` from one region's terrain. */
const fillFrom = (terrain, level, bbox, { heights, width, height, west, north, stepLon, stepLat }) => {
  const firstColumn = Math.max(0, Math.ceil((bbox[0] - west) / stepLon));
  const lastColumn = Math.min(width - 1, Math.floor((bbox[2] - west) / stepLon));
  const lastRow = Math.min(height - 1, Math.floor((north - bbox[1]) / stepLat));
  for (let row = Math.max(0, Math.ceil((north - bbox[3]) / stepLat)); row <= lastRow; row++) {
    for (let column = firstColumn, at = row * width + column; column <= lastColumn; column++, at++) {
      if (Number.isNaN(heights[at]))
        heights[at] = terrain.heightAt(west + column * stepLon, north - row * stepLat, level);
    }
  }
};

/** Reads the terrain of several regions as one surface. The finest terrain wins where regions overlap. */
export const createTerrainReader = regions => {
  const cache = new LRUCache({ maxSize: CACHE_BYTES, sizeCalculation: ({ heights }) => heights?.byteLength ?? 200 });
  const terrains = regions
    .toSorted((a, b) => a.lattice.stepLat - b.lattice.stepLat)
    .map(region => createRegionTerrain(region, cache));

  const altitudeAt = (lon, lat) => {
    for (const terrain of terrains) {
      if (!bboxContains(terrain.lattice.extent, lon, lat)) continue;
      const height = terrain.heightAt(lon, lat);
      if (!Number.isNaN(height)) return height;
    }
    return null;
  };

  const terrainGrid = (bbox, stepM = 0) => {
    const sources = terrains
      .filter(terrain => boxesTouch(terrain.lattice.extent, bbox))
      .map(terrain => ({ terrain, level: terrain.levelFor(bbox, stepM) }));
    if (sources.length === 0) {
      const level = Math.max(0, Math.floor(Math.log2(stepM / levelStepM(NO_TERRAIN, 0))));
      return blankGrid(NO_TERRAIN, level, bbox).grid;
    }
    const stepOf = ({ terrain, level }) => levelStepM(terrain.lattice, level);
    const finest = sources.reduce((best, source) => (stepOf(source) < stepOf(best) ? source : best));
    const { column, row, grid } = blankGrid(finest.terrain.lattice, finest.level, bbox);
    finest.terrain.copySamples(finest.level, column, row, grid);
    for (const source of sources) {
      const { terrain, level } = source;
      if (source !== finest || level < terrain.lattice.fullLevel)
        fillFrom(terrain, level, terrain.lattice.extent, grid);
    }
    return grid;
  };

  return { altitudeAt, terrainGrid };
};

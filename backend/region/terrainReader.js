import { LRUCache } from "lru-cache";
import { bboxContains } from "#core/geo/bbox.js";
import { createRegionTerrain } from "./regionTerrain.js";
import { columnAt, gridAt, levelStepM, rowAt, samplesIn } from "./terrainFormat.js";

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

/**
 * Fills the grid's unknown samples from one region's terrain. Beyond `ownBox`, the box of the region that the grid
 * was copied from, this region's own ground also replaces known ones: coarse samples are off at a region's rim.
 */
const fillFrom = ({ terrain, level }, grid, ownBox) => {
  const { heights, width, west, north, stepLon, stepLat } = grid;
  const { firstColumn, lastColumn, firstRow, lastRow } = samplesIn(grid, terrain.lattice.extent);
  for (let row = firstRow; row <= lastRow; row++) {
    const lat = north - row * stepLat;
    for (let column = firstColumn, at = row * width + column; column <= lastColumn; column++, at++) {
      const lon = west + column * stepLon;
      const isTakenOver = !bboxContains(ownBox, lon, lat) && bboxContains(terrain.bbox, lon, lat);
      if (!isTakenOver && !Number.isNaN(heights[at])) continue;
      const height = terrain.heightAt(lon, lat, level);
      if (!Number.isNaN(height)) heights[at] = height;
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
      if (source !== finest || source.level < source.terrain.lattice.fullLevel)
        fillFrom(source, grid, finest.terrain.bbox);
    }
    return grid;
  };

  return { altitudeAt, terrainGrid };
};

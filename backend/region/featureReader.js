import { LRUCache } from "lru-cache";
import { CELL_HEADER_WORDS, ENTRY, ENTRY_WORDS, FEATURES_PER_OBJECT, cellKeysIn, shapeKey } from "./format.js";
import { indexRings, trimArea } from "./trimArea.js";
import { boundsTouch } from "./world.js";

const CELL_CACHE_BYTES = 32 * 2 ** 20;
const SHAPE_CACHE_BYTES = 16 * 2 ** 20;
const FEATURE_OBJECT_BYTES = 300;
const EMPTY_CELL = { count: 0, size: 100 };

const wordsOf = blob => new Int32Array(blob.buffer, blob.byteOffset, blob.length >> 2);

const geometryAt = (words, at) => {
  const ends = [];
  for (let part = 1; part <= words[at]; part++) ends.push(words[at + part]);
  const start = at + 1 + ends.length;
  return { coords: words.subarray(start, start + 2 * ends[ends.length - 1]), ends };
};

const decodeCell = blob => {
  if (!blob) return EMPTY_CELL;
  const words = wordsOf(blob);
  const [count, stylesAt] = words;
  const styles = JSON.parse(blob.toString("utf8", 4 * stylesAt));
  return { count, words, styles, features: new Array(count), size: blob.length + count * FEATURE_OBJECT_BYTES };
};

const makeFeature = (key, kind, type, props, minZoom, { coords, ends }, minX, minY, maxX, maxY) => {
  const id = Math.floor(key / FEATURES_PER_OBJECT);
  return { id, key, kind, type, props, minZoom, coords, ends, minX, minY, maxX, maxY };
};

const STORED_APART = { coords: null, ends: null };

const decodeFeature = ({ words, styles }, at) => {
  const [kind, type, props] = styles[words[at + ENTRY.STYLE]];
  const geometry = words[at + ENTRY.GEOMETRY];
  return makeFeature(
    words[at + ENTRY.KEY_HIGH] * 2 ** 32 + (words[at + ENTRY.KEY_LOW] >>> 0),
    kind,
    type,
    props,
    words[at + ENTRY.MIN_ZOOM],
    geometry ? geometryAt(words, geometry) : STORED_APART,
    words[at + ENTRY.MIN_X],
    words[at + ENTRY.MIN_Y],
    words[at + ENTRY.MAX_X],
    words[at + ENTRY.MAX_Y]
  );
};

const extentOf = feature => feature.maxX - feature.minX + (feature.maxY - feature.minY);

// Of one object in two regions the larger comes first, which is the one that its extract did not cut.
const largestFirst = (a, b) => extentOf(b) - extentOf(a) || a.key - b.key;

/** Reads the features of several regions as one map. */
export const createFeatureReader = regions => {
  const sizeCalculation = entry => entry.size;
  const cells = new LRUCache({ maxSize: CELL_CACHE_BYTES, sizeCalculation });
  const shapes = new LRUCache({ maxSize: SHAPE_CACHE_BYTES, sizeCalculation });

  const cellOf = (regionIndex, key) => {
    const cacheKey = key * regions.length + regionIndex;
    let cell = cells.get(cacheKey);
    if (!cell) cells.set(cacheKey, (cell = decodeCell(regions[regionIndex].cell(key))));
    return cell;
  };

  const withShape = (feature, regionIndex, layer, view) => {
    const { key, kind, type, props, minZoom, minX, minY, maxX, maxY } = feature;
    const cacheKey = `${regionIndex} ${shapeKey(key, layer)}`;
    let shape = shapes.get(cacheKey);
    if (!shape) {
      const blob = regions[regionIndex].shape(shapeKey(key, layer));
      const geometry = geometryAt(wordsOf(blob), 0);
      shape = { geometry, rings: type === "area" ? indexRings(geometry) : null, size: 2 * blob.length };
      shapes.set(cacheKey, shape);
    }
    const geometry = shape.rings ? trimArea(shape.geometry.coords, shape.rings, view) : shape.geometry;
    return makeFeature(key, kind, type, props, minZoom, geometry, minX, minY, maxX, maxY);
  };

  const collect = (regionIndex, layer, zoom, bounds, view, kinds) => {
    const { minX, minY, maxX, maxY } = bounds;
    const found = [];
    const shapesSeen = new Set();
    for (const key of cellKeysIn(layer, bounds, regions[regionIndex].bounds)) {
      const cell = cellOf(regionIndex, key);
      const { words } = cell;
      for (let index = 0, at = CELL_HEADER_WORDS; index < cell.count; index++, at += ENTRY_WORDS) {
        if (words[at + ENTRY.MIN_X] > maxX || words[at + ENTRY.MAX_X] < minX) continue;
        if (words[at + ENTRY.MIN_Y] > maxY || words[at + ENTRY.MAX_Y] < minY) continue;
        if (words[at + ENTRY.MIN_ZOOM] > zoom) continue;
        if (kinds && !kinds.has(cell.styles[words[at + ENTRY.STYLE]][0])) continue;
        const feature = (cell.features[index] ??= decodeFeature(cell, at));

        if (feature.coords) found.push(feature);
        else if (!shapesSeen.has(feature.key)) {
          shapesSeen.add(feature.key);
          const whole = withShape(feature, regionIndex, layer, view);
          if (whole.ends.length > 0) found.push(whole);
        }
      }
    }
    return found;
  };

  /** A layer's features that touch `bounds`, largest first. Large areas are exact up to `margin` beyond them. */
  return (layer, zoom, bounds, margin, kinds) => {
    const view = {
      minX: bounds.minX - margin,
      minY: bounds.minY - margin,
      maxX: bounds.maxX + margin,
      maxY: bounds.maxY + margin,
    };
    const lists = [];
    regions.forEach((region, index) => {
      if (boundsTouch(region.bounds, bounds)) lists.push(collect(index, layer, zoom, bounds, view, kinds));
    });
    if (lists.length === 1) {
      return lists[0].sort(largestFirst).filter((feature, at, all) => at === 0 || all[at - 1].key !== feature.key);
    }
    const seen = new Set();
    return []
      .concat(...lists)
      .sort(largestFirst)
      .filter(({ key }) => !seen.has(key) && seen.add(key));
  };
};

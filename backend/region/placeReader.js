import { LRUCache } from "lru-cache";
import { bboxContains } from "#core/geo/bbox.js";
import { PLACE_LAYER, cellKeysIn } from "./format.js";
import { worldBounds } from "./world.js";

const CACHED_CELLS = 512;

/** Reads the named places of several regions: all of them, or those in a box, each once. */
export const createPlaceReader = regions => {
  const cells = new LRUCache({ max: CACHED_CELLS });

  const placesInCell = (region, key) => {
    const cacheKey = `${region.info.id} ${key}`;
    let places = cells.get(cacheKey);
    if (!places) cells.set(cacheKey, (places = JSON.parse(region.cell(key) ?? "[]")));
    return places;
  };

  return function* places(bbox) {
    const seen = new Set();
    for (const region of regions) {
      for (const key of cellKeysIn(PLACE_LAYER, bbox ? worldBounds(bbox) : region.bounds, region.bounds)) {
        for (const place of placesInCell(region, key)) {
          if (seen.has(place.id) || (bbox && !bboxContains(bbox, place.lon, place.lat))) continue;
          seen.add(place.id);
          yield place;
        }
      }
    }
  };
};

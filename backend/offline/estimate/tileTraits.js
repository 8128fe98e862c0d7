// What a tile holds, as numbers that are cheap to measure without drawing it. Nothing here knows the style or a
// size: the weights only say how far apart two tiles are, and kinds are whatever the regions call them.
import { LRUCache } from "lru-cache";
import { bboxOverlap } from "#core/geo/bbox.js";
import { tileBbox } from "#core/tiles/grid.js";
import { measureFeatures } from "./measureFeatures.js";
import { measureTerrain } from "./measureTerrain.js";

const REMEMBERED_TILES = 10_000;
// Overview tiles are few, and their features are slow to read.
const FEATURES_FROM_ZOOM = 12;
const ALIKE_BELOW_ZOOM = 9;

const WEIGHTS = {
  mapped: 1.2,
  zoom: 0.3,
  known: 0.3,
  gradient: 0.5,
  steep: 0.4,
  roughness: 0.4,
  altM: 0.0002,
  points: 0.02,
  allLengths: 0.12,
  length: 0.03,
  share: 0.3,
};

const areaOf = bbox => (bbox ? (bbox[2] - bbox[0]) * (bbox[3] - bbox[1]) : 0);
const sum = numbers => numbers.reduce((total, number) => total + number, 0);

/** Returns `traitsOf(tile)` -> Float32Array. A list that is shorter than another counts as ending in zeros. */
export const createTraitReader = atlas => {
  const remembered = new LRUCache({ max: REMEMBERED_TILES });
  const kindsSeen = new Set();

  const measure = tile => {
    const bbox = tileBbox(tile);
    const mappedArea = sum(atlas.regions.map(region => areaOf(bboxOverlap(region.bbox, bbox))));
    const terrain = measureTerrain(atlas, tile);
    const features = tile.z >= FEATURES_FROM_ZOOM ? atlas.features(tile.z, bbox) : [];
    const byKind = measureFeatures(features, tile);
    for (const kind of byKind.keys()) kindsSeen.add(kind);

    // Square roots, because a picture's size grows ever more slowly as more is drawn on it.
    return Float32Array.from([
      WEIGHTS.mapped * Math.min(1, mappedArea / areaOf(bbox)),
      WEIGHTS.zoom * Math.max(0, tile.z - ALIKE_BELOW_ZOOM),
      WEIGHTS.known * terrain.known,
      WEIGHTS.gradient * Math.sqrt(terrain.gradient),
      WEIGHTS.steep * terrain.steep,
      WEIGHTS.roughness * Math.sqrt(terrain.roughness),
      WEIGHTS.altM * terrain.altM,
      WEIGHTS.points * Math.sqrt(features.filter(({ type }) => type === "point").length),
      WEIGHTS.allLengths * Math.sqrt(sum(Array.from(byKind.values(), ({ length }) => length))),
      ...[...kindsSeen].flatMap(kind => {
        const { length = 0, share = 0 } = byKind.get(kind) ?? {};
        return [WEIGHTS.length * Math.sqrt(length), WEIGHTS.share * share];
      }),
    ]);
  };

  return tile => {
    const key = `${tile.z}/${tile.x}/${tile.y}`;
    if (!remembered.has(key)) remembered.set(key, measure(tile));
    return remembered.get(key);
  };
};

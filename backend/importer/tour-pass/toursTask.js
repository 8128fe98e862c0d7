import { constants, deflateRawSync } from "node:zlib";
import { LRUCache } from "lru-cache";
import { bboxContains } from "#core/geo/bbox.js";

import { createFeatureReader } from "../../region/featureReader.js";
import { GLACIER_LAYER, UNITS_PER_DEGREE, cellKeyAt } from "../../region/format.js";
import { createPlaceReader } from "../../region/placeReader.js";
import { openRegionFile } from "../../region/regionFile.js";
import { METRES_PER_DEGREE } from "../../region/terrainFormat.js";
import { createTerrainReader } from "../../region/terrainReader.js";
import { areaContains, worldX, worldY } from "../../region/world.js";
import { memo } from "../memo.js";
import { MISSING, readKeptWay, readRelation } from "../osm/tables.js";
import { asTags } from "../osm/tags.js";
import { IdTable } from "../scratch/idTable.js";
import { readSpill, writeSpill } from "../scratch/spill.js";
import { buildTours } from "../tours/buildTours.js";

const RADIANS = Math.PI / 180;
// A tour is mostly digits, in which searching for repeats costs much and finds little.
const FAST_DEFLATE = { strategy: constants.Z_HUFFMAN_ONLY };
const WAYS_KEPT = 5000;
// Places are looked up for squares of this size, and then picked by distance.
const SQUARE_DEGREES = 0.02;

const coordinatesOf = positions => {
  const coordinates = [];
  for (let at = 0; at < positions.length; at += 2) {
    coordinates.push(
      positions[at] === MISSING ? null : [positions[at] / UNITS_PER_DEGREE, positions[at + 1] / UNITS_PER_DEGREE]
    );
  }
  return coordinates;
};

const wayReader = (spill, table) => {
  const tagsOf = memo(json => asTags(JSON.parse(json)));
  const cache = new LRUCache({ max: WAYS_KEPT });
  return id => {
    const kept = cache.has(id) ? null : readKeptWay(spill, table, id);
    if (kept)
      cache.set(id, {
        id,
        tags: tagsOf(kept.tagsJson),
        nodeIds: kept.nodeIds,
        coordinates: coordinatesOf(kept.positions),
      });
    return cache.get(id);
  };
};

const placeFinder = region => {
  const places = createPlaceReader([region]);
  const around = memo(radiusM =>
    memo(square => {
      const [lon, lat] = square.split(" ").map(index => index * SQUARE_DEGREES);
      const reachLat = SQUARE_DEGREES + radiusM / METRES_PER_DEGREE;
      const reachLon = reachLat / Math.cos(lat * RADIANS);
      return [...places([lon - reachLon, lat - reachLat, lon + reachLon, lat + reachLat])];
    })
  );
  return (lon, lat, radiusM) => {
    const [reach, narrowing] = [radiusM / METRES_PER_DEGREE, Math.cos(lat * RADIANS)];
    const candidates = around(radiusM)(`${Math.round(lon / SQUARE_DEGREES)} ${Math.round(lat / SQUARE_DEGREES)}`);
    // Over a few kilometres the earth is flat enough.
    return candidates.filter(place => ((place.lon - lon) * narrowing) ** 2 + (place.lat - lat) ** 2 <= reach ** 2);
  };
};

const glacierFinder = region => {
  const readFeatures = createFeatureReader([region]);
  const hasGlaciers = memo(key => region.cell(key) !== undefined);
  return (lon, lat) => {
    const x = worldX(lon);
    const y = worldY(lat);
    if (!hasGlaciers(cellKeyAt(GLACIER_LAYER, x, y))) return false;
    const glaciers = readFeatures(GLACIER_LAYER, 0, { minX: x, minY: y, maxX: x, maxY: y }, 1);
    return glaciers.some(glacier => areaContains(glacier, x, y));
  };
};

const groundOf = region => ({
  covers: (lon, lat) => bboxContains(region.info.bbox, lon, lat),
  altitudeAt: createTerrainReader([region]).altitudeAt,
  placesNear: placeFinder(region),
  isOnGlacier: glacierFinder(region),
});

/** Builds the tours of some relations or named ways, on the terrain and places already in the unfinished file. */
export default ({ file, spill, ways, nodesSlice, relationSlices = [], tourWayIds = [], routedWays = new Set() }) => {
  const region = openRegionFile(file);
  try {
    const get = wayReader(spill, new IdTable(ways));
    const relations = relationSlices.map(slice => readRelation(spill, slice));
    const tours = [];

    for (const tour of buildTours({
      relations: new Map(relations.map(relation => [relation.id, relation])),
      ways: { get, tourWayIds },
      nodes: JSON.parse(readSpill(spill, nodesSlice)),
      routedWays,
      ...groundOf(region),
    })) {
      const slice = writeSpill(spill, deflateRawSync(JSON.stringify(tour), FAST_DEFLATE));
      tours.push({ id: tour.id, isPartial: tour.isPartial, lengthM: tour.lengthM, slice });
    }
    return { routedWays, tours };
  } finally {
    region.db.close();
  }
};

import { deflateRawSync } from "node:zlib";
import { bboxContains } from "#core/geo/bbox.js";
import { distanceM } from "#core/geo/distance.js";
import { createFeatureReader } from "../../region/featureReader.js";
import { GLACIER_LAYER, UNITS_PER_DEGREE } from "../../region/format.js";
import { createPlaceReader } from "../../region/placeReader.js";
import { openRegionFile } from "../../region/regionFile.js";
import { METRES_PER_DEGREE } from "../../region/terrainFormat.js";
import { createTerrainReader } from "../../region/terrainReader.js";
import { areaContains, worldX, worldY } from "../../region/world.js";
import { MISSING, readKeptWay } from "../osm/tables.js";
import { IdTable } from "../scratch/idTable.js";
import { readSpill, writeSpillAll } from "../scratch/spill.js";
import { buildTours } from "../tours/buildTours.js";

const coordinatesOf = positions =>
  Array.from({ length: positions.length / 2 }, (_, index) =>
    positions[2 * index] === MISSING
      ? null
      : [positions[2 * index] / UNITS_PER_DEGREE, positions[2 * index + 1] / UNITS_PER_DEGREE]
  );

const groundOf = region => {
  const readFeatures = createFeatureReader([region]);
  const places = createPlaceReader([region]);
  return {
    covers: (lon, lat) => bboxContains(region.info.bbox, lon, lat),
    altitudeAt: createTerrainReader([region]).altitudeAt,
    placesNear: (lon, lat, radiusM) => {
      const reachLat = radiusM / METRES_PER_DEGREE;
      const reachLon = reachLat / Math.cos((lat * Math.PI) / 180);
      const inBox = places([lon - reachLon, lat - reachLat, lon + reachLon, lat + reachLat]);
      return [...inBox].filter(place => distanceM([lon, lat], [place.lon, place.lat]) <= radiusM);
    },
    isOnGlacier: (lon, lat) => {
      const [x, y] = [worldX(lon), worldY(lat)];
      const glaciers = readFeatures(GLACIER_LAYER, 0, { minX: x, minY: y, maxX: x, maxY: y }, 1);
      return glaciers.some(glacier => areaContains(glacier, x, y));
    },
  };
};

/** Builds the tours of some relations or named ways, on the terrain and places already in the unfinished file. */
export default ({ file, spill, tables, nodesSlice, relationSlices = [], tourWayIds = [], routedWays = new Set() }) => {
  const region = openRegionFile(file);
  try {
    const wayTable = new IdTable(tables.ways);
    const get = id => {
      const way = readKeptWay(spill, wayTable, id);
      return way && { id, tags: way.tags, nodeIds: way.nodeIds, coordinates: coordinatesOf(way.positions) };
    };
    const relations = relationSlices.map(slice => JSON.parse(readSpill(spill, slice)));
    const rows = [];
    const packed = [];
    for (const tour of buildTours({
      relations: new Map(relations.map(relation => [relation.id, relation])),
      ways: { get, tourWayIds },
      nodes: JSON.parse(readSpill(spill, nodesSlice)),
      routedWays,
      ...groundOf(region),
    })) {
      rows.push({ id: tour.id, isPartial: tour.isPartial, lengthM: tour.lengthM });
      packed.push(deflateRawSync(JSON.stringify(tour), { level: 1 }));
    }
    return { routedWays, tours: writeSpillAll(spill, packed).map((slice, index) => ({ ...rows[index], slice })) };
  } finally {
    region.db.close();
  }
};

import { deserialize } from "node:v8";
import { constants, deflateRawSync } from "node:zlib";
import { LRUCache } from "lru-cache";
import { UNITS_PER_DEGREE } from "../../region/format.js";
import { openRegionFile } from "../../region/regionFile.js";
import { memo } from "../memo.js";
import { MISSING, readKeptWay, readRelation } from "../osm/tables.js";
import { asTags } from "../osm/tags.js";
import { IdTable } from "../scratch/idTable.js";
import { readSpill, writeSpill } from "../scratch/spill.js";
import { buildTours } from "../tours/buildTours.js";
import { groundOf } from "./ground.js";

// A tour is mostly digits, in which searching for repeats costs much and finds little.
const FAST_DEFLATE = { strategy: constants.Z_HUFFMAN_ONLY };
const WAYS_KEPT = 5000;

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

// The same for every task of an import, and a thread serves only one import.
let landmarksRead;

/** Builds the tours of some relations or named ways, on the terrain and places already in the unfinished file. */
export default ({ file, spill, ways, landmarks, relationSlices = [], tourWayIds = [], routedWays = new Set() }) => {
  const { nodes, glaciers } = (landmarksRead ??= deserialize(readSpill(spill, landmarks)));
  const region = openRegionFile(file);
  try {
    const get = wayReader(spill, new IdTable(ways));
    const relations = relationSlices.map(slice => readRelation(spill, slice));
    const tours = [];

    for (const tour of buildTours({
      relations: new Map(relations.map(relation => [relation.id, relation])),
      ways: { get, tourWayIds },
      nodes,
      routedWays,
      ...groundOf(region, glaciers),
    })) {
      const slice = writeSpill(spill, deflateRawSync(JSON.stringify(tour), FAST_DEFLATE));
      tours.push({ id: tour.id, isPartial: tour.isPartial, lengthM: tour.lengthM, slice });
    }
    return { routedWays, tours };
  } finally {
    region.db.close();
  }
};

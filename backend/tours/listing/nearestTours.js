import { catalogueState } from "../catalogueChanges.js";
import { catalogueTours, ROW_COLUMNS } from "../tourRows.js";
import { matchingTours } from "./filters.js";
import { compareByDistance, createStartIndex, distanceKeys } from "./startIndex.js";

const START_COLUMNS = ["id", "sortKey", "startLon", "startLat"];
// When so many neighbours don't fill a page, the filter is narrow, and reading all that it passes is quicker.
const MAX_NEIGHBOURS = 2000;
const WIDENING = 6;

const indexes = new WeakMap();

const startIndexOf = async db => {
  const { revision } = await catalogueState(db);
  if (indexes.get(db)?.revision !== revision) {
    const records = await catalogueTours(db).select(START_COLUMNS).execute();
    indexes.set(db, { revision, ...createStartIndex(records) });
  }
  return indexes.get(db);
};

const readMatching = async (matching, keysList, columns) => {
  if (keysList.length === 0) return [];
  const ids = keysList.map(keys => keys.id);
  const records = await matching.select(columns).where("id", "in", ids).execute();
  const byId = new Map(records.map(record => [record.id, record]));
  return keysList.flatMap(keys => (byId.has(keys.id) ? Object.assign(byId.get(keys.id), keys) : []));
};

/** The `count` matching tours nearest to `lon`, `lat` that come after the keys `after`, each with its own keys. */
export const nearestTours = async (db, query, after, count) => {
  const position = [query.lon, query.lat];
  const matching = matchingTours(db, query);
  const { nearest } = await startIndexOf(db);

  const next = nearest(position, after, count);
  const records = await readMatching(matching, next, ROW_COLUMNS);
  if (records.length === count || next.length < count) return records;

  for (let wider = count * WIDENING; wider <= MAX_NEIGHBOURS; wider *= WIDENING) {
    const neighbours = nearest(position, after, wider);
    const passing = await readMatching(matching, neighbours, ["id"]);
    if (passing.length >= count || neighbours.length < wider) {
      return readMatching(matching, passing.slice(0, count), ROW_COLUMNS);
    }
  }
  const all = (await matching.select(START_COLUMNS).execute()).map(record => distanceKeys(record, position));
  const later = after ? all.filter(keys => compareByDistance(keys, after) > 0) : all;
  return readMatching(matching, later.sort(compareByDistance).slice(0, count), ROW_COLUMNS);
};

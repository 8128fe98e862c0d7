import { readSnapshot } from "../../db/portable.js";
import { catalogueState } from "../catalogueChanges.js";
import { privateTours } from "../tourRows.js";
import { KEYS_BY_SORT } from "./sorts.js";

const RADIANS = Math.PI / 180;
const SORT_COLUMNS = [...new Set(Object.values(KEYS_BY_SORT).flat())].filter(key => key !== "metres");
const FILTER_COLUMNS = ["sport", "quality", "startLon", "startLat", "searchText"];

const summariesByDatabase = new WeakMap();

/** A position on the unit sphere. */
export const unitVector = (lon, lat) => {
  const across = Math.cos(lat * RADIANS);
  return [across * Math.cos(lon * RADIANS), across * Math.sin(lon * RADIANS), Math.sin(lat * RADIANS)];
};

// In random order, a scan for the nearest narrows early, wherever it is from and however the tours were stored.
const shuffledStarts = tours => {
  const indices = new Uint32Array(tours.length);
  for (let index = 0; index < tours.length; index++) {
    const at = Math.floor(Math.random() * (index + 1));
    indices[index] = indices[at];
    indices[at] = index;
  }
  const vectors = new Float64Array(tours.length * 3);
  indices.forEach((index, at) => vectors.set(unitVector(tours[index].startLon, tours[index].startLat), at * 3));
  return { indices, vectors };
};

const catchUp = async (snapshot, { revision, tours }) => {
  const changedIn = table => snapshot.selectFrom(table).where("revision", ">", revision);
  const changed = await changedIn("tours")
    .select([...SORT_COLUMNS, ...FILTER_COLUMNS])
    .execute();
  const removed = await changedIn("removedTours").select("id").execute();
  const outdated = new Set([...changed, ...removed].map(({ id }) => id));
  const current = [...tours.filter(({ id }) => !outdated.has(id)), ...changed];
  return { tours: current, starts: shuffledStarts(current) };
};

/** What the catalogue's `tours` are sorted and filtered by, and their `starts` as unit vectors. Kept in memory. */
export const tourSummaries = db =>
  readSnapshot(db, async snapshot => {
    const { epoch, revision } = await catalogueState(snapshot);
    const kept = summariesByDatabase.get(db);
    const known = kept?.epoch === epoch ? kept : { revision: -1, tours: [] };
    if (known.revision === revision) return known;
    const summaries = { epoch, revision, ...(await catchUp(snapshot, known)) };
    summariesByDatabase.set(db, summaries);
    return summaries;
  });

/** As `tourSummaries`, of a member's private tours. */
export const privateSummaries = async (db, userId) => {
  const tours = await privateTours(db, userId)
    .select([...SORT_COLUMNS, ...FILTER_COLUMNS])
    .execute();
  return { tours, starts: shuffledStarts(tours) };
};

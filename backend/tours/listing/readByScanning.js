import { bboxContains } from "#core/geo/bbox.js";
import { distanceM } from "#core/geo/distance.js";
import { matchesQuery, parseQuery } from "#core/search/match.js";
import { recordsById } from "../tourRows.js";
import { compareKeys, KEYS_BY_SORT } from "./sorts.js";
import { privateSummaries, tourSummaries, unitVector } from "./tourSummaries.js";

// The Earth's radius as distanceM has it.
const RADIUS_M = distanceM([0, 0], [90, 0]) / (Math.PI / 2);

const squaredChord = metres => (metres >= Math.PI * RADIUS_M ? Infinity : 4 * Math.sin(metres / RADIUS_M / 2) ** 2);

const filterFor = ({ sport, minQuality, bbox, q }) => {
  const words = parseQuery(q);
  return tour =>
    (!sport || sport.includes(tour.sport)) &&
    (!minQuality || tour.quality >= minQuality) &&
    (!bbox || bboxContains(bbox, tour.startLon, tour.startLat)) &&
    matchesQuery(tour.searchText, words);
};

/** Keeps the first `count` lists of keys after `after`. Once `bound` is set, nothing beyond it can be among them. */
const createShortlist = (after, count) => {
  let kept = [];
  const shortlist = {
    bound: null,
    first: () => kept.sort(compareKeys).slice(0, count),
    offer: keys => {
      if ((after && compareKeys(keys, after) <= 0) || (shortlist.bound && compareKeys(keys, shortlist.bound) > 0))
        return;
      if (kept.push(keys) < 2 * count) return;
      kept = shortlist.first();
      shortlist.bound = kept.at(-1);
    },
  };
  return shortlist;
};

const distanceKeys = ({ startLon, startLat, sortKey, id }, lon, lat) => [
  Math.round(distanceM([lon, lat], [startLon, startLat])),
  sortKey,
  id,
];

// Only starts in the ring between the cursor and the shortlist's bound are measured; the rest cost three products each.
const scanByDistance = ({ tours, starts: { indices, vectors } }, { lon, lat }, passes, after, shortlist) => {
  const [x, y, z] = unitVector(lon, lat);
  const inner = after ? squaredChord(Math.max(0, after[0] - 1)) : 0;
  let outer = Infinity;
  for (let at = 0; at < vectors.length; at += 3) {
    const dx = vectors[at] - x;
    const dy = vectors[at + 1] - y;
    const dz = vectors[at + 2] - z;
    const chord = dx * dx + dy * dy + dz * dz;
    // One test that is nearly always true is quicker than two that the processor cannot predict.
    if ((chord > outer) | (chord < inner)) continue;
    const tour = tours[indices[at / 3]];
    if (!passes(tour)) continue;
    shortlist.offer(distanceKeys(tour, lon, lat));
    if (shortlist.bound) outer = squaredChord(shortlist.bound[0] + 1);
  }
};

// A box or a word may pass too few tours for the ring to narrow, and reading tours in stored order is quicker.
const scanMatchesByDistance = ({ tours }, { lon, lat }, passes, after, shortlist) => {
  for (const tour of tours) if (passes(tour)) shortlist.offer(distanceKeys(tour, lon, lat));
};

const scanByColumns = ({ tours }, { sort }, passes, after, shortlist) => {
  const columns = KEYS_BY_SORT[sort];
  const [leading] = columns;
  for (const tour of tours) {
    if ((after && tour[leading] < after[0]) || (shortlist.bound && tour[leading] > shortlist.bound[0])) continue;
    if (passes(tour)) shortlist.offer(columns.map(column => tour[column]));
  }
};

/** As `readInIndexOrder`, for what no database index serves: distance from any position, and text inside words. */
export const readByScanning = async (db, query, after, count) => {
  const shortlist = createShortlist(after, count);
  const distanceScan = query.q || query.bbox ? scanMatchesByDistance : scanByDistance;
  const scan = query.sort === "distance" ? distanceScan : scanByColumns;
  const passes = filterFor(query);
  scan(await tourSummaries(db), query, passes, after, shortlist);
  if (query.userId) scan(await privateSummaries(db, query.userId), query, passes, after, shortlist);
  const found = shortlist.first();
  const ids = found.map(keys => keys.at(-1));
  const records = await recordsById(db, ids, query.userId);
  return found.map((keys, index) => ({ record: records.get(ids[index]), keys }));
};

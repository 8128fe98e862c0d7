import { sortKey } from "../search/sortKey.js";
import { packFile } from "./file.js";
import { encodeRows } from "./rows.js";
import { createWordIndexWriter } from "./wordIndex.js";

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/** The A to Z order of `{ key, id }`, where `key` is the title's sort key. */
export const compareByName = (a, b) => compare(a.key, b.key) || compare(a.id, b.id);

/**
 * The changes between two revisions as a catalogue file. The changes since revision 0 are a whole copy.
 * Each of `upserts` is a tour's row with its `searchNames`.
 */
export const encodeChanges = ({ epoch, since, revision, upserts, deletedIds }) => {
  const entries = upserts.map(tour => ({ tour, id: tour.id, key: sortKey(tour.title) })).sort(compareByName);
  const words = createWordIndexWriter();
  entries.forEach(({ tour }, row) => words.add(row, [tour.title, tour.placeName ?? "", ...tour.searchNames]));
  const header = { epoch, since, revision, deletedIds: since === 0 ? [] : deletedIds };
  return packFile(header, { ...encodeRows(entries), ...words.columns() });
};

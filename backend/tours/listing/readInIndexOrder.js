import { catalogueTours, privateTours, ROW_COLUMNS } from "../tourRows.js";
import { compareKeys, KEYS_BY_SORT } from "./sorts.js";

const readFrom = async (tours, { sort, sport, minQuality, bbox }, after, count) => {
  const columns = KEYS_BY_SORT[sort];
  let select = tours.select([...new Set([...ROW_COLUMNS, ...columns])]);
  if (sport) select = select.where("sport", "in", sport);
  if (minQuality) select = select.where("quality", ">=", minQuality);
  if (bbox) {
    const [west, south, east, north] = bbox;
    select = select.where(({ and, between }) =>
      and([between("startLon", west, east), between("startLat", south, north)])
    );
  }
  if (after) select = select.where(({ eb, refTuple, tuple }) => eb(refTuple(...columns), ">", tuple(...after)));
  for (const column of columns) select = select.orderBy(column);
  const records = await select.limit(count).execute();
  return records.map(record => ({ record, keys: columns.map(column => record[column]) }));
};

/** The next `count` `{ record, keys }` after the keys `after`, from the database's index for the query's sort. */
export const readInIndexOrder = async (db, query, after, count) => {
  const found = await readFrom(catalogueTours(db), query, after, count);
  if (!query.userId) return found;
  // Read apart, since one query for both could not filter within the index.
  const own = await readFrom(privateTours(db, query.userId), query, after, count);
  return [...found, ...own].sort((a, b) => compareKeys(a.keys, b.keys)).slice(0, count);
};

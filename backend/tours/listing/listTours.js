import { z } from "zod";
import { decodeCursor, toPage } from "../cursor.js";
import { ROW_COLUMNS, toRow } from "../tourRows.js";
import { matchingTours } from "./filters.js";
import { nearestTours } from "./nearestTours.js";

const TIE_BREAKERS = ["sortKey", "id"];
const KEYS_BY_SORT = {
  name: TIE_BREAKERS,
  distance: ["metres", ...TIE_BREAKERS],
  length: ["lengthM", ...TIE_BREAKERS],
  difficulty: ["difficultyOrder", ...TIE_BREAKERS],
  duration: ["durationOrder", ...TIE_BREAKERS],
};
const TEXT_KEY = z.string();
const NUMBER_KEY = z.int32().min(0);

const toursInIndexOrder = (db, query, keys, after, count) => {
  let select = matchingTours(db, query).select([...new Set([...ROW_COLUMNS, ...keys])]);
  if (after) select = select.where(({ eb, refTuple, tuple }) => eb(refTuple(...keys), ">", tuple(...after)));
  return keys
    .reduce((ordered, key) => ordered.orderBy(key), select)
    .limit(count)
    .execute();
};

/**
 * One page of tours for a query of `tourQuerySchema`.
 * The cursor holds the last row's keys and no offset, so tours that come or go shift no page.
 */
export const listTours = async (db, query) => {
  const { sort, cursor, limit } = query;
  const keys = KEYS_BY_SORT[sort];
  const keySchemas = keys.map(key => (TIE_BREAKERS.includes(key) ? TEXT_KEY : NUMBER_KEY));
  const after = decodeCursor(cursor, sort, keySchemas);
  const records = await (sort === "distance"
    ? nearestTours(db, query, after && Object.fromEntries(keys.map((key, index) => [key, after[index]])), limit + 1)
    : toursInIndexOrder(db, query, keys, after, limit + 1));
  const { items, nextCursor } = toPage(records, limit, sort, record => keys.map(key => record[key]));
  return { items: items.map(toRow), nextCursor };
};

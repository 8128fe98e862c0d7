import { z } from "zod";
import { decodeCursor, toPage } from "../cursor.js";
import { toRow } from "../tourRows.js";
import { readByScanning } from "./readByScanning.js";
import { readInIndexOrder } from "./readInIndexOrder.js";
import { KEYS_BY_SORT, TIE_BREAKERS } from "./sorts.js";

const TEXT_KEY = z.string();
const NUMBER_KEY = z.int32().min(0);

/**
 * One page of tours for a query of `tourQuerySchema`: the catalogue's, and those of `userId` if given.
 * The cursor holds the last row's keys and no offset, so tours that come or go shift no page.
 */
export const listTours = async (db, query, userId) => {
  const { sort, q, cursor, limit } = query;
  const keySchemas = KEYS_BY_SORT[sort].map(key => (TIE_BREAKERS.includes(key) ? TEXT_KEY : NUMBER_KEY));
  const read = sort === "distance" || q ? readByScanning : readInIndexOrder;
  const found = await read(db, { ...query, userId }, decodeCursor(cursor, sort, keySchemas), limit + 1);
  const { items, nextCursor } = toPage(found, limit, sort, ({ keys }) => keys);
  // An import may remove a tour between the scan and the reading of its record.
  return { items: items.flatMap(({ record }) => (record ? toRow(record) : [])), nextCursor };
};

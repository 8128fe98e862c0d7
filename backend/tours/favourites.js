import { z } from "zod";
import { decodeCursor, toPage } from "./cursor.js";
import { visibleTours } from "./tourRows.js";

const LIST = "favourites";

/** One page of a member's favourites, newest first. */
export const listFavourites = async (db, userId, { cursor, limit }) => {
  const after = decodeCursor(cursor, LIST, [z.string(), z.string()]);
  let select = db.selectFrom("favourites").select(["tourId", "createdAt"]).where("userId", "=", userId);
  if (after)
    select = select.where(({ eb, refTuple, tuple }) => eb(refTuple("createdAt", "tourId"), "<", tuple(...after)));
  const records = await select
    .orderBy("createdAt", "desc")
    .orderBy("tourId", "desc")
    .limit(limit + 1)
    .execute();
  return toPage(records, limit, LIST, ({ createdAt, tourId }) => [createdAt, tourId]);
};

// A phone may send a favourite long after it was chosen, when an import has dropped the tour.
const wasEverVisible = async (db, userId, tourId) =>
  (await visibleTours(db, userId).select("id").where("id", "=", tourId).executeTakeFirst()) ??
  (await db.selectFrom("removedTours").select("id").where("id", "=", tourId).executeTakeFirst());

/** Makes a tour a member's favourite, if it is none yet. False when there is no such tour. */
export const addFavourite = async (db, userId, tourId) => {
  if (!(await wasEverVisible(db, userId, tourId))) return false;
  await db
    .insertInto("favourites")
    .values({ userId, tourId, createdAt: new Date().toISOString() })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return true;
};

/** Takes a tour out of a member's favourites, if it is in them. */
export const removeFavourite = (db, userId, tourId) =>
  db.deleteFrom("favourites").where("userId", "=", userId).where("tourId", "=", tourId).execute();

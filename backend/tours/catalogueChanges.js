import { readSnapshot } from "../db/portable.js";
import { ROW_COLUMNS, toRow } from "./tourRows.js";

/** `revision` grows with every change of the catalogue. It means something only within one database's `epoch`. */
export const catalogueState = db =>
  db.selectFrom("catalogueState").select(["epoch", "revision"]).executeTakeFirstOrThrow();

/** What changed after a revision: rows with their `searchNames`, and removed ids. From 0, the whole catalogue. */
export const catalogueChanges = (db, sinceRevision = 0) =>
  readSnapshot(db, async snapshot => {
    const state = await catalogueState(snapshot);
    const changedIn = table => snapshot.selectFrom(table).where("revision", ">", sinceRevision);
    const records = await changedIn("tours")
      .select([...ROW_COLUMNS, "searchNames"])
      .execute();
    const removed = sinceRevision > 0 ? await changedIn("removedTours").select("id").execute() : [];
    return {
      ...state,
      upserts: records.map(record => toRow({ ...record, searchNames: JSON.parse(record.searchNames) })),
      deletedIds: removed.map(({ id }) => id),
    };
  });

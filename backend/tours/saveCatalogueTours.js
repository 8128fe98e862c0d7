import { inBatches } from "../db/batches.js";
import { toRecords } from "./tourRows.js";

/** Starts a change of the catalogue within a transaction. It locks the revision's row, so changes commit in its order. */
export const nextRevision = async transaction => {
  const { revision } = await transaction
    .updateTable("catalogueState")
    .set(column => ({ revision: column("revision", "+", 1) }))
    .returning("revision")
    .executeTakeFirstOrThrow();
  return revision;
};

/** Adds records to a table, replacing those with the same `key`. */
export const upsert = (db, table, key, records) =>
  db
    .insertInto(table)
    .values(records)
    .onConflict(conflict =>
      conflict
        .column(key)
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(Object.keys(records[0]).map(name => [name, ref(`excluded.${name}`)]))
        )
    )
    .execute();

/** Stores the results of `toRecords` as catalogue tours, in one revision. */
export const saveCatalogueRecords = async (db, records) => {
  if (records.length === 0) return;
  await db.transaction().execute(async transaction => {
    const revision = await nextRevision(transaction);
    const stamp = { revision, source: "catalog", visibility: "public", updatedAt: new Date().toISOString() };
    for (const batch of inBatches(records)) {
      const ids = batch.map(({ record }) => record.id);
      const rows = batch.map(({ record }) => ({ ...record, ...stamp }));
      const contents = batch.map(({ content }) => content);
      await upsert(transaction, "tours", "id", rows);
      await upsert(transaction, "tourContents", "tourId", contents);
      await transaction.deleteFrom("removedTours").where("id", "in", ids).execute();
    }
  });
};

/** Adds or replaces catalogue tours: those of `buildTours`, each with its `origin`, `isSample` and `credit`. */
export const saveCatalogueTours = (db, tours) => saveCatalogueRecords(db, tours.map(toRecords));

/** Removes public tours within a transaction, and notes their ids for the phones' copies. */
export const withdrawTours = async (transaction, ids) => {
  if (ids.length === 0) return;
  const revision = await nextRevision(transaction);
  for (const batch of inBatches(ids)) {
    const tombstones = batch.map(id => ({ id, revision }));
    await transaction.deleteFrom("tours").where("id", "in", batch).execute();
    await upsert(transaction, "removedTours", "id", tombstones);
  }
};

/** Removes catalogue tours in one revision. */
export const removeCatalogueTours = (db, ids) =>
  db.transaction().execute(transaction => withdrawTours(transaction, ids));

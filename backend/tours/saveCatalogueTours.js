import { inBatches } from "../db/batches.js";
import { toRecords } from "./tourRows.js";

// Taking the revision first locks its row, so changes are committed in the order of their revisions.
const changeCatalogue = (db, change) =>
  db.transaction().execute(async transaction => {
    const { revision } = await transaction
      .updateTable("catalogueState")
      .set(column => ({ revision: column("revision", "+", 1) }))
      .returning("revision")
      .executeTakeFirstOrThrow();
    await change(transaction, revision);
  });

const upsert = (db, table, key, records) =>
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
  await changeCatalogue(db, async (transaction, revision) => {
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

/** Removes catalogue tours, and notes their ids for the phones' copies. */
export const removeCatalogueTours = async (db, ids) => {
  if (ids.length === 0) return;
  await changeCatalogue(db, async (transaction, revision) => {
    for (const batch of inBatches(ids)) {
      const tombstones = batch.map(id => ({ id, revision }));
      await transaction.deleteFrom("tours").where("id", "in", batch).execute();
      await upsert(transaction, "removedTours", "id", tombstones);
    }
  });
};

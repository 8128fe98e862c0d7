import { orderedText } from "../portable.js";

const required = column => column.notNull();

export const up = async db => {
  // What only a tour's owner sees. The row outlives the tour, so that a deleted one is known as such on every device.
  await db.schema
    .createTable("ownTours")
    .addColumn("id", orderedText(db), column => required(column).primaryKey())
    .addColumn("ownerId", orderedText(db), column => required(column).references("users.id").onDelete("cascade"))
    .addColumn("updatedAt", "text", required)
    // A hash of what the member sent; null once the tour is deleted, as are the columns after it.
    .addColumn("fingerprint", "text")
    .addColumn("editIds", "text")
    .addColumn("ownerFields", "text")
    .execute();
  await db.schema.createIndex("ownToursByOwner").on("ownTours").columns(["ownerId", "id"]).execute();

  // In the database, a photo is deleted, backed up and restored together with its tour.
  await db.schema
    .createTable("photos")
    .addColumn("tourId", orderedText(db), column => required(column).references("tours.id").onDelete("cascade"))
    .addColumn("id", orderedText(db), required)
    .addColumn("position", "integer", required)
    .addColumn("image", "bytea", required)
    .addPrimaryKeyConstraint("photosKey", ["tourId", "id"])
    .execute();
};

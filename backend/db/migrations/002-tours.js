import { randomUUID } from "node:crypto";
import { orderedText } from "../portable.js";

const required = column => column.notNull();
const key = column => column.notNull().primaryKey();

// Each order has an index that also holds what lists filter by, so a filter reads no row that it leaves out.
const FILTER_COLUMNS = ["visibility", "sport", "quality", "startLon", "startLat"];
const ORDERS = {
  toursByName: [],
  toursByLength: ["lengthM"],
  toursByDifficulty: ["difficultyOrder"],
  toursByDuration: ["durationOrder"],
};

const createTours = async db => {
  await db.schema
    .createTable("tours")
    .addColumn("id", orderedText(db), key)
    // Where the tour comes from: "osm", "gpx", or "member" with an owner.
    .addColumn("origin", "text", required)
    .addColumn("originId", "text")
    .addColumn("contentHash", "text", required)
    // The catalogue's revision at the tour's last change; null for a tour that is not in the catalogue.
    .addColumn("revision", "integer")
    .addColumn("ownerId", orderedText(db), column => column.references("users.id"))
    .addColumn("source", "text", required)
    .addColumn("visibility", "text", required)
    .addColumn("updatedAt", "text", required)
    .addColumn("title", "text", required)
    .addColumn("sport", "text", required)
    .addColumn("difficulty", "integer")
    .addColumn("grade", "text")
    .addColumn("hasUngradedSections", "integer", required)
    .addColumn("quality", "integer")
    .addColumn("lengthM", "integer", required)
    .addColumn("ascentM", "integer")
    .addColumn("descentM", "integer")
    .addColumn("durationMin", "integer")
    .addColumn("maxAltM", "integer")
    .addColumn("startLon", "double precision", required)
    .addColumn("startLat", "double precision", required)
    .addColumn("placeName", "text")
    .addColumn("isPartial", "integer", required)
    .addColumn("isSample", "integer", required)
    .addColumn("stageCount", "integer", required)
    .addColumn("parentTourId", "text")
    .addColumn("stageIndex", "integer")
    .addColumn("sortKey", orderedText(db), required)
    .addColumn("difficultyOrder", "integer", required)
    .addColumn("durationOrder", "integer", required)
    .addColumn("searchText", "text", required)
    .addColumn("searchNames", "text", required)
    .execute();
  for (const [name, leading] of Object.entries(ORDERS)) {
    const columns = [...leading, "sortKey", "id", ...FILTER_COLUMNS];
    await db.schema.createIndex(name).on("tours").columns(columns).execute();
  }
  await db.schema.createIndex("toursByRevision").on("tours").column("revision").execute();
  await db.schema.createIndex("toursByOwner").on("tours").column("ownerId").execute();
};

export const up = async db => {
  await createTours(db);
  await db.schema
    .createTable("tourContents")
    .addColumn("tourId", orderedText(db), column => key(column).references("tours.id").onDelete("cascade"))
    .addColumn("description", "text")
    .addColumn("credit", "text")
    .addColumn("hasBranches", "integer", required)
    .addColumn("stageIds", "text", required)
    .addColumn("geometry", "text", required)
    .addColumn("profile", "text", required)
    .execute();

  await db.schema
    .createTable("removedTours")
    .addColumn("id", orderedText(db), key)
    .addColumn("revision", "integer", required)
    .execute();
  await db.schema.createIndex("removedToursByRevision").on("removedTours").column("revision").execute();

  await db.schema
    .createTable("catalogueState")
    .addColumn("epoch", "text", key)
    .addColumn("revision", "integer", required)
    .addColumn("regionsVersion", "text")
    .execute();
  await db.insertInto("catalogueState").values({ epoch: randomUUID(), revision: 0 }).execute();

  // No reference to tours: a favourite outlives an import that drops its tour, and is back when the tour is.
  await db.schema
    .createTable("favourites")
    .addColumn("userId", orderedText(db), column => required(column).references("users.id").onDelete("cascade"))
    .addColumn("tourId", orderedText(db), required)
    .addColumn("createdAt", orderedText(db), required)
    .addPrimaryKeyConstraint("favouritesKey", ["userId", "tourId"])
    .execute();
};

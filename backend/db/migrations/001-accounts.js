import { orderedText } from "../portable.js";

const required = column => column.notNull();

export const up = async db => {
  await db.schema
    .createTable("users")
    .addColumn("id", orderedText(db), column => column.primaryKey())
    .addColumn("email", "text", column => column.notNull().unique())
    .addColumn("passwordHash", "text", required)
    .addColumn("displayName", "text", required)
    .addColumn("createdAt", orderedText(db), required)
    .execute();
  await db.schema
    .createTable("sessions")
    .addColumn("id", orderedText(db), column => column.primaryKey())
    .addColumn("userId", orderedText(db), column => column.notNull().references("users.id").onDelete("cascade"))
    .addColumn("generation", "integer", required)
    .addColumn("retryKey", "text")
    .addColumn("expiresAt", orderedText(db), required)
    .execute();
  await db.schema.createIndex("sessionsByUser").on("sessions").column("userId").execute();
};

// Where SQLite and PostgreSQL differ by default.
import { PostgresAdapter, sql } from "kysely";

/** The type of a text column that sorts byte by byte, as the app does, whatever the database's language. */
export const orderedText = db => (db.getExecutor().adapter instanceof PostgresAdapter ? sql`text collate "C"` : "text");

/** Runs `read(snapshot)` on one unchanging state of the database. */
export const readSnapshot = (db, read) => db.transaction().setIsolationLevel("repeatable read").execute(read);

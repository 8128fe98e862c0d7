import Database from "better-sqlite3";
import { SqliteAdapter, SqliteDialect } from "kysely";

const BUSY_TIMEOUT_MS = 30_000;

// SQLite can roll back a change of schema, so a start that is killed leaves no half-made tables.
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }

  // Writing first makes a second process wait here, before it reads which migrations are due.
  async acquireMigrationLock(db, { lockTable }) {
    await db.updateTable(lockTable).set({ is_locked: 0 }).execute();
  }
}

class TransactionalDialect extends SqliteDialect {
  createAdapter() {
    return new TransactionalAdapter();
  }
}

/** Kysely's dialect for an SQLite file, in which every commit is on the disk before it is acknowledged. */
export const sqliteDialect = file => {
  const database = new Database(file, { timeout: BUSY_TIMEOUT_MS });
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  return new TransactionalDialect({ database });
};

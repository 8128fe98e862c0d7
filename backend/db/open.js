import { mkdirSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { CamelCasePlugin, Kysely, Migrator, SqliteDialect } from "kysely";
import { importFolder } from "../importFolder.js";

const BUSY_TIMEOUT_MS = 30_000;

const migrate = async db => {
  const migrations = Object.fromEntries(await importFolder(new URL("migrations/", import.meta.url)));
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (!error) return;
  await db.destroy();
  if (/previously executed migration .* is missing/.test(error.message)) {
    throw new Error("The database was written by a newer alpine-tours. Upgrade to open it.", { cause: error });
  }
  throw error;
};

/** Opens the data folder's database and brings it to the present format. Close it with `destroy()`. */
export const openDatabase = async ({ dataDir }) => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(path.join(dataDir, "alpine.sqlite"), { timeout: BUSY_TIMEOUT_MS });
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  const db = new Kysely({ dialect: new SqliteDialect({ database }), plugins: [new CamelCasePlugin()] });
  // SQLite can roll back a change of schema, so a start that is killed leaves no half-made tables.
  Object.defineProperty(db.getExecutor().adapter, "supportsTransactionalDdl", { value: true });
  await migrate(db);
  return db;
};

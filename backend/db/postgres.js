import { PostgresDialect } from "kysely";
import pg from "pg";
import Cursor from "pg-cursor";

const CONNECT_TIMEOUT_MS = 10_000;

/** Kysely's dialect for the PostgreSQL at an address. It fails at once, and says so, if that does not answer. */
export const postgresDialect = async connectionString => {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  // A lost connection fails its own query and is replaced; unheard, its event would also end the process.
  pool.on("error", () => {}).on("connect", client => client.on("error", () => {}));
  try {
    await pool.query("select 1");
  } catch (error) {
    await pool.end();
    throw new Error(`The database in DATABASE_URL cannot be opened: ${error.message || error.code}`, { cause: error });
  }
  return new PostgresDialect({ pool, cursor: Cursor });
};

import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { camelCaseColumns, connectionsFor } from "./connections.js";
import { startEmbeddedEngine } from "./embedded/engine.js";
import { migrate } from "./migrate.js";

const TRANSACTION_ATTEMPTS = 5;
// A lost race on a unique or foreign key, or a deadlock: the next attempt sees what the winner wrote.
const RACE_CODES = new Set(["23505", "23503", "40P01"]);

// Our queries are short walks along indexes; the defaults suit long scans of spinning disks.
const SESSION_SETTINGS = "set timezone = 'UTC'; set jit = off; set random_page_cost = 1.1";

// Connections stay open, as a new one has to plan every statement again.
const SERVER_POOL = { max: 10, min: 10, keepAlive: true };

/** PostgreSQL at `databaseUrl`, or else the embedded engine. */
export const openDatabase = async ({ databaseUrl, dataDir }, { log, inMemory = false }) => {
  const directory = inMemory ? undefined : path.join(dataDir, "database");
  const engine = databaseUrl ? null : await startEmbeddedEngine({ directory, log });
  const pool = new pg.Pool({
    connectionTimeoutMillis: 20_000,
    onConnect: (client) => client.query(SESSION_SETTINGS),
    ...(engine?.poolOptions ?? { connectionString: databaseUrl, ...SERVER_POOL }),
  });
  // Without both listeners, a dropped connection ends the process.
  pool.on("error", () => {});
  pool.on("connect", (client) =>
    client.on("error", (err) => log.warn({ err }, "database link lost")),
  );

  const db = new Kysely({
    dialect: new PostgresDialect({ pool: connectionsFor(pool) }),
    plugins: [camelCaseColumns],
  });
  const close = async () => {
    await engine?.stopMaintenance();
    await pool.end();
    await engine?.close();
  };
  try {
    await migrate(db);
  } catch (error) {
    await close();
    throw error;
  }
  engine?.startMaintenance(pool);
  return { db, pool, embedded: engine !== null, close };
};

/** `work` may run more than once, so it touches nothing but its transaction. */
export const inTransaction = async (db, work) => {
  for (let attempt = 1; ; attempt++) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (attempt === TRANSACTION_ATTEMPTS || !RACE_CODES.has(error.code)) throw error;
      await delay(Math.random() * 10 * attempt);
    }
  }
};

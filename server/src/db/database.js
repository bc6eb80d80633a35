import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { startEmbeddedEngine } from "./embedded/engine.js";
import { migrate } from "./migrate.js";

const MOST_PREPARED_STATEMENTS = 400;
const TRANSACTION_ATTEMPTS = 5;
// A lost race on a unique key, or a deadlock: the next attempt sees what the winner wrote.
const RACE_CODES = new Set(["23505", "40P01"]);

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);
// Rows hold what JSON holds, so the rules in core see the same values here and in the app.
const JSON_PARSERS = {
  [builtins.TIMESTAMPTZ]: (text) => parseTimestamp(text).toISOString(),
  [builtins.DATE]: (text) => text,
  [builtins.INT8]: Number,
};
const types = { getTypeParser: (oid, format) => JSON_PARSERS[oid] ?? getTypeParser(oid, format) };

/** The pool as Kysely sees it: statements get names, so each connection plans them once. */
const withPreparedStatements = (pool) => {
  const names = new Map();
  const nameOf = (text) => {
    if (!names.has(text) && names.size < MOST_PREPARED_STATEMENTS) {
      names.set(text, `inbox_${names.size}`);
    }
    return names.get(text);
  };
  const connections = new WeakMap();
  const wrap = (client) => ({
    query: (text, values) =>
      client.query({ text, values, types, name: values.length > 0 ? nameOf(text) : undefined }),
    release: () => client.release(),
  });
  return {
    connect: async () => {
      const client = await pool.connect();
      if (!connections.has(client)) connections.set(client, wrap(client));
      return connections.get(client);
    },
    end: () => pool.end(),
  };
};

/** PostgreSQL at `databaseUrl`, or else the embedded engine. */
export const openDatabase = async ({ databaseUrl, dataDir }, { log, inMemory = false }) => {
  const directory = inMemory ? undefined : path.join(dataDir, "database");
  const engine = databaseUrl ? null : await startEmbeddedEngine({ directory, log });
  const pool = new pg.Pool({
    connectionTimeoutMillis: 20_000,
    ...(engine?.poolOptions ?? { connectionString: databaseUrl, max: 10 }),
  });
  // Without both listeners, a dropped connection ends the process.
  pool.on("error", () => {});
  pool.on("connect", (client) =>
    client.on("error", (err) => log.warn({ err }, "database link lost")),
  );

  const db = new Kysely({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const close = async () => {
    engine?.stopMaintenance();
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

import { CamelCasePlugin } from "kysely";
import pg from "pg";

const MOST_PREPARED_STATEMENTS = 600;

const { builtins, getTypeParser } = pg.types;
const parseTimestamp = getTypeParser(builtins.TIMESTAMPTZ);
const IN_UTC = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\+00$/;

// A page holds hundreds of times, and one in UTC only needs respelling.
const toIsoTime = (text) => {
  const parts = IN_UTC.exec(text);
  if (!parts) return parseTimestamp(text).toISOString();
  return `${parts[1]}T${parts[2]}.${parts[3].padEnd(3, "0")}Z`;
};

// Rows hold what JSON holds, so the rules in core see the same values here and in the app.
const JSON_PARSERS = {
  [builtins.TIMESTAMPTZ]: toIsoTime,
  [builtins.DATE]: (text) => text,
  [builtins.INT8]: Number,
};
const types = { getTypeParser: (oid, format) => JSON_PARSERS[oid] ?? getTypeParser(oid, format) };

/** Renames each column once, where the stock plugin renames it again in every row. */
class CamelCaseColumns extends CamelCasePlugin {
  toObjects({ fields = [], rows = [] }) {
    const names = fields.map(({ name }) => this.camelCase(name));
    return rows.map((values) => {
      const row = {};
      for (let at = 0; at < names.length; at++) row[names[at]] = values[at];
      return row;
    });
  }

  async transformResult({ result }) {
    return result;
  }
}

export const camelCaseColumns = new CamelCaseColumns();

/** The pool as Kysely sees it: statements get names, so each connection plans them once. */
export const connectionsFor = (pool) => {
  const names = new Map();
  const nameOf = (text) => {
    if (!names.has(text) && names.size < MOST_PREPARED_STATEMENTS) {
      names.set(text, `inbox_${names.size}`);
    }
    return names.get(text);
  };
  const connections = new WeakMap();
  const wrap = (client) => ({
    query: async (text, values) => {
      const name = values.length > 0 ? nameOf(text) : undefined;
      const result = await client.query({ text, values, types, name, rowMode: "array" });
      const { command, rowCount } = result;
      return { command, rowCount, rows: camelCaseColumns.toObjects(result) };
    },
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

import { sql } from "kysely";

const snakeCase = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** SQL for writing the given fields of many rows through one JSON parameter. */
export const columnSet = (table, fields) => {
  const columns = fields.map(snakeCase);
  const toRecord = (row) => {
    const record = {};
    for (let at = 0; at < fields.length; at++) record[columns[at]] = row[fields[at]];
    return record;
  };
  return {
    list: sql.raw(columns.join(", ")),
    assignFrom: (alias) => sql.raw(columns.map((name) => `${name} = ${alias}.${name}`).join(", ")),
    records: (rows) =>
      sql`jsonb_populate_recordset(null::${sql.raw(table)}, ${JSON.stringify(rows.map(toRecord))})`,
  };
};

/** Escapes LIKE's wildcards, so that what a person typed stays text. */
export const containing = (text) => `%${text.replace(/[\\%_]/g, "\\$&")}%`;

/**
 * A parameter that the planner cannot look into. It then keeps one plan for the statement, where
 * it would otherwise plan anew at each call, which takes as long as these short queries run.
 */
export const opaque = (value, type) => sql`(select ${value}::${sql.raw(type)})::${sql.raw(type)}`;

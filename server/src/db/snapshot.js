// Whole tables as JSON, which any version of either engine reads.
import { sql } from "kysely";
import { getMigrations } from "./migrate.js";

const ROWS_A_PAGE = 1000;
const BOOKKEEPING = ["kysely_migration", "kysely_migration_lock", "socket_io_attachments"];
const STAGING = "team_inbox_restoring";

const rowsOf = async (db, query) => (await query.execute(db)).rows;

const currentSchema = async (db) =>
  (await rowsOf(db, sql`select current_schema() as name`))[0].name;

const listTables = async (db, schema) => {
  const tables = await rowsOf(
    db,
    sql`select tablename as name from pg_tables where schemaname = ${schema} order by 1`,
  );
  return tables.map(({ name }) => name);
};

/** Calls `onPage(table, json)` for every row of the database as it stood at one moment. */
export const readSnapshot = (db, onPage) =>
  db
    .transaction()
    .setIsolationLevel("repeatable read")
    .execute(async (tx) => {
      const pagesOf = async (name, source) => {
        await sql`declare pages cursor for select row_to_json(t)::text as line from ${source} t`.execute(
          tx,
        );
        for (;;) {
          const page = await rowsOf(tx, sql`fetch ${sql.lit(ROWS_A_PAGE)} from pages`);
          if (page.length === 0) return sql`close pages`.execute(tx);
          await onPage(name, `[${page.map(({ line }) => line).join(",\n")}]`);
        }
      };
      for (const table of await listTables(tx, await currentSchema(tx))) {
        if (!BOOKKEEPING.includes(table)) await pagesOf(table, sql.table(table));
      }
      await pagesOf("jobs", sql`(select name, data from pgboss.job where state < 'completed')`);
    });

/** Drops what slows loading and depends on its order. Gives the statements that put it back. */
const loosen = async (tx) => {
  const parts = await rowsOf(
    tx,
    sql`
      select format('alter table %s drop constraint %I', conrelid::regclass, conname) as undo,
        format('alter table %s add constraint %I %s',
          conrelid::regclass, conname, pg_get_constraintdef(oid)) as redo
      from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
      union all
      select format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
      from pg_index join pg_class on oid = indexrelid
      where not indisunique and relnamespace = current_schema()::regnamespace`,
  );
  for (const { undo } of parts) await sql.raw(undo).execute(tx);
  return parts.map(({ redo }) => redo);
};

const advanceSequences = async (tx) => {
  const counted = await rowsOf(
    tx,
    sql`select table_name, column_name from information_schema.columns
      where table_schema = current_schema()
        and (is_identity = 'YES' or column_default like 'nextval%')`,
  );
  for (const { tableName, columnName } of counted) {
    await sql`select setval(pg_get_serial_sequence(${tableName}, ${columnName}), max(${sql.ref(columnName)}))
      from ${sql.table(tableName)}`.execute(tx);
  }
};

/**
 * Replaces our tables in one transaction. They are built aside as the `applied` migrations made
 * them, filled by `load(addPage, tx)`, brought up to date, and swapped in.
 */
export const writeSnapshot = (db, applied, { load, beforeCommit }) =>
  db.transaction().execute(async (tx) => {
    const migrations = Object.entries(await getMigrations());
    const home = await currentSchema(tx);
    await sql`create schema ${sql.id(STAGING)}`.execute(tx);
    await sql`select set_config('search_path', ${STAGING} || ',' || current_setting('search_path'), true)`.execute(
      tx,
    );

    for (const [name, { up }] of migrations) if (applied.includes(name)) await up(tx);
    const tables = await listTables(tx, STAGING);
    const tighten = await loosen(tx);
    const addPage = async (table, json) => {
      // A database shared with another program has its tables in the backup too.
      if (!tables.includes(table)) return;
      await sql`insert into ${sql.table(table)} overriding system value
        select * from json_populate_recordset(null::${sql.table(table)}, ${json})`.execute(tx);
    };
    await load(addPage, tx);
    for (const statement of tighten) await sql.raw(statement).execute(tx);
    await advanceSequences(tx);
    for (const [name, { up }] of migrations) if (!applied.includes(name)) await up(tx);

    for (const table of await listTables(tx, STAGING)) {
      await sql`analyze ${sql.table(table)}`.execute(tx);
      await sql`drop table if exists ${sql.id(home, table)} cascade`.execute(tx);
      await sql`alter table ${sql.id(STAGING, table)} set schema ${sql.id(home)}`.execute(tx);
    }
    await sql`drop schema ${sql.id(STAGING)}`.execute(tx);
    await beforeCommit(tx);
  });

import { sql } from "kysely";

/** Whether the database belongs to the key that gave `keyCheck`. The first to ask owns it. */
export const claimKey = async (db, keyCheck) => {
  const { rows } = await sql`
    insert into installation as old (key_check) values (${keyCheck})
    on conflict (only_row) do update set key_check = old.key_check
    returning key_check`.execute(db);
  return rows[0].keyCheck === keyCheck;
};

export const belongsToKey = async (db, keyCheck) =>
  (await sql`select from installation where key_check = ${keyCheck}`.execute(db)).rows.length > 0;

/** Whether a server or command is connected to this database. */
export const isInUse = async (db) => {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and application_name like 'team-inbox %'`.execute(db);
  return rows.length > 0;
};

export const holdsData = async (db) => {
  const { rows } = await sql`select from businesses union all select from users limit 1`.execute(
    db,
  );
  return rows.length > 0;
};

import { sql } from "kysely";

/** Counts one attempt under `key`, and returns how many its current period holds. */
export const countAttempt = async (db, key, { now, resetsAt }) => {
  const { rows } = await sql`
    insert into attempt_counts as old values (${key}, 1, ${resetsAt})
    on conflict (key) do update set
      count = case when old.resets_at > ${now} then old.count + 1 else 1 end,
      resets_at = case when old.resets_at > ${now} then old.resets_at else excluded.resets_at end
    returning count`.execute(db);
  return rows[0].count;
};

export const uncountAttempt = (db, key) =>
  sql`update attempt_counts set count = count - 1 where key = ${key} and count > 0`.execute(db);

export const deleteOldAttempts = (db, now) =>
  db.deleteFrom("attemptCounts").where("resetsAt", "<=", now).execute();

import { sql } from "kysely";

const MOST_SWEPT = 200;

export const saveTab = (db, tab) =>
  db
    .insertInto("visitorTabs")
    .values(tab)
    .onConflict((existing) => existing.column("id").doUpdateSet(tab))
    .execute();

/** Sets `{ seenAt, expiresAt }`, and gives the ids that still had a row. */
export const renewTabs = async (db, ids, lease) => {
  const rows = await db
    .updateTable("visitorTabs")
    .set(lease)
    .where(sql`id = any(${ids})`)
    .returning("id")
    .execute();
  return rows.map(({ id }) => id);
};

export const listChatsWithExpiredTabs = (db, now) =>
  db
    .selectFrom("visitorTabs")
    .select(["businessId", "conversationId"])
    .distinct()
    .where("expiresAt", "<=", now)
    .limit(MOST_SWEPT)
    .execute();

/** Deletes the chat's expired tabs. Gives when the visitor was last seen, if no tab remains. */
export const dropExpiredTabs = async (tx, conversationId, now) => {
  const { rows } = await sql`
    with dropped as (
      delete from visitor_tabs where conversation_id = ${conversationId} and expires_at <= ${now}
      returning id, seen_at
    )
    select max(seen_at) as seen_at from dropped where not exists (
      select from visitor_tabs
      where conversation_id = ${conversationId} and id not in (select id from dropped)
    )`.execute(tx);
  return rows[0].seenAt;
};

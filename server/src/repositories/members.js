import { sql } from "kysely";

const current = (db, businessId) =>
  db
    .selectFrom("members")
    .innerJoin("users", "users.id", "members.userId")
    .select(["members.id", "businessId", "userId", "displayName", "role", "away", "email"])
    .where("businessId", "=", businessId)
    .where("removedAt", "is", null);

export const listMembers = (db, businessId) =>
  current(db, businessId).orderBy("displayName").execute();

/** Holds off the member's removal until the transaction ends. */
export const holdMember = (tx, businessId, id) =>
  current(tx, businessId).where("members.id", "=", id).forShare("members").executeTakeFirst();

/** No row for an ended session; a row without an `id` for someone outside the business. */
export const findSessionMember = async (db, sessionId, businessId) => {
  const { rows } = await sql`
    select m.id, m.business_id, m.user_id, m.display_name, m.role, m.away
    from sessions s
    left join members m
      on m.user_id = s.user_id and m.business_id = ${businessId} and m.removed_at is null
    where s.id = ${sessionId}`.execute(db);
  return rows[0];
};

/** Undefined for someone with several businesses, or none. */
export const findOnlyBusinessId = async (db, userId) => {
  const { rows } = await sql`
    select business_id from members where user_id = ${userId} and removed_at is null limit 2`.execute(
    db,
  );
  return rows.length === 1 ? rows[0].businessId : undefined;
};

export const upsertMember = (db, { businessId, userId, displayName, role }) =>
  db
    .insertInto("members")
    .values({ businessId, userId, displayName, role })
    .onConflict((existing) =>
      existing
        .columns(["userId", "businessId"])
        .doUpdateSet({ displayName, role, away: false, removedAt: null }),
    )
    .returning(["id", "businessId", "userId", "displayName", "role"])
    .executeTakeFirstOrThrow();

export const updateMember = (db, id, changes) =>
  db.updateTable("members").set(changes).where("id", "=", id).execute();

import { sql } from "kysely";

/** Gives nothing if a reset replaced the user's password while it was being checked. */
export const insertSession = async (db, user, { refreshHash, expiresAt }) => {
  const { rows } = await sql`
    insert into sessions (user_id, refresh_hash, expires_at)
    select id, ${refreshHash}, ${expiresAt} from users
    where id = ${user.id} and password_hash = ${user.passwordHash} for share
    returning id, user_id`.execute(db);
  return rows[0];
};

export const findSession = (db, id) =>
  db.selectFrom("sessions").select(["id", "userId"]).where("id", "=", id).executeTakeFirst();

const withToken = (hash) => sql`(refresh_hash = ${hash} or previous_hash = ${hash})`;

/** The token that was just replaced keeps working until its successor has been used. */
export const rotateSession = (db, { hash, nextHash, now, expiresAt }) =>
  db
    .updateTable("sessions")
    .set({ refreshHash: nextHash, previousHash: hash, expiresAt })
    .where(withToken(hash))
    .where("expiresAt", ">", now)
    .returning(["id", "userId"])
    .executeTakeFirst();

const deleteWhere = async (db, condition) =>
  (await db.deleteFrom("sessions").where(condition).returning("id").execute()).map(({ id }) => id);

export const deleteSessionWithToken = (db, hash) => deleteWhere(db, withToken(hash));

export const deleteSessionsOf = (db, userId) => deleteWhere(db, sql`user_id = ${userId}`);

export const deleteExpiredSessions = (db, now) => deleteWhere(db, sql`expires_at <= ${now}`);

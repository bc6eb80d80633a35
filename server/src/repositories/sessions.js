import { sql } from "kysely";

export const insertSession = (db, session) =>
  db.insertInto("sessions").values(session).returning(["id", "userId"]).executeTakeFirstOrThrow();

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

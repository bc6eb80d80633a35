import { sql } from "kysely";

export const insertFile = (db, file) => db.insertInto("files").values(file).execute();

export const findFile = (db, businessId, id) =>
  db
    .selectFrom("files")
    .selectAll()
    .where("businessId", "=", businessId)
    .where("id", "=", id)
    .executeTakeFirst();

/** Ties files to a conversation, and returns those that belong to no other. */
export const claimFiles = (tx, { businessId, id: conversationId }, ids) =>
  tx
    .updateTable("files")
    .set({ conversationId })
    .where("businessId", "=", businessId)
    .where(
      sql`id = any(${ids}) and coalesce(conversation_id, ${conversationId}) = ${conversationId}`,
    )
    .returningAll()
    .execute();

export const listUnclaimedFiles = (db, olderThan) =>
  db
    .selectFrom("files")
    .select("id")
    .where("conversationId", "is", null)
    .where("createdAt", "<", olderThan)
    .limit(1000)
    .execute();

export const deleteFile = (db, id) => db.deleteFrom("files").where("id", "=", id).execute();

export const listFileIds = async (db) =>
  (await db.selectFrom("files").select("id").execute()).map(({ id }) => id);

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

/** Forgets those of the files that no message in their chat holds any more, and gives them. */
export const deleteUnusedFiles = async (tx, ids) => {
  const { rows } = await sql`
    delete from files f where id = any(${ids}) and not exists (
      select from messages where conversation_id = f.conversation_id
        and attachments @> jsonb_build_array(jsonb_build_object('id', f.id))
    ) returning id`.execute(tx);
  return rows;
};

export const listFileIds = async (db) =>
  (await db.selectFrom("files").select("id").execute()).map(({ id }) => id);

import { sql } from "kysely";

export const findMailbox = (db, businessId) =>
  db.selectFrom("mailboxes").selectAll().where("businessId", "=", businessId).executeTakeFirst();

export const startMailbox = (db, businessId, position, { resume }) => {
  const start = { ...position, connectedAt: sql`now()`, checkedAt: sql`now()` };
  return db
    .insertInto("mailboxes")
    .values({ businessId, ...start })
    .onConflict((existing) =>
      resume ? existing.doNothing() : existing.column("businessId").doUpdateSet(start),
    )
    .execute();
};

export const advanceMailbox = (db, businessId, position) =>
  db.updateTable("mailboxes").set(position).where("businessId", "=", businessId).execute();

/** Renews this reader's leases and takes those that have run out. Gives the businesses held. */
export const leaseMailboxes = async (db, readerId, leaseMs) => {
  const { rows } = await sql`
    update mailboxes set reader_id = ${readerId},
      lease_until = now() + ${leaseMs} * interval '1 millisecond'
    where reader_id = ${readerId} or lease_until < now() returning business_id`.execute(db);
  return rows.map(({ businessId }) => businessId);
};

export const releaseMailboxes = (db, readerId) =>
  sql`update mailboxes set reader_id = null, lease_until = 'epoch'
    where reader_id = ${readerId}`.execute(db);

/** The emails of a chat that others have seen, newest first. */
export const listThreadEmails = (db, conversationId, limit) =>
  db
    .selectFrom("messages")
    .select(["id", "direction", sql`delivery - 'fullText'`.as("delivery")])
    .where("conversationId", "=", conversationId)
    .where(sql`direction in ('in', 'out') and not passive and status <> 'failed'`)
    .orderBy("seq", "desc")
    .limit(limit)
    .execute();

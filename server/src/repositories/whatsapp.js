import { sql } from "kysely";

/** Keys that already lead to a contact stay as they are. */
export const linkFreeKeys = (db, businessId, contactId, keys) =>
  sql`
    insert into contact_identities (business_id, key, contact_id)
    select ${businessId}, unnest(${keys}::text[]), ${contactId} on conflict do nothing`.execute(db);

export const unlinkKeys = (db, contactId, keys) =>
  sql`delete from contact_identities where contact_id = ${contactId} and key = any(${keys})`.execute(
    db,
  );

/** Does nothing if this choice, or a later one, is already stored. */
export const saveMarketingChoice = (db, contactId, { stopped, at }) =>
  sql`
    update contacts
    set opted_out = ${stopped}, marketing_stopped = ${stopped}, marketing_chosen_at = ${at}
    where id = ${contactId} and (
      marketing_chosen_at is null or marketing_chosen_at < ${at}
      or marketing_chosen_at = ${at} and marketing_stopped <> ${stopped}
    )`.execute(db);

/** The customer's newest message up to `lastSeq`, passing over the `unreadCount` newest. */
export const findLastReadMessage = (db, { conversationId, lastSeq, unreadCount }) =>
  db
    .selectFrom("messages")
    .select("externalId")
    .where("conversationId", "=", conversationId)
    .where("seq", "<=", lastSeq)
    .where(sql`direction = 'in' and not passive`)
    .orderBy("seq", "desc")
    .offset(unreadCount)
    .limit(1)
    .executeTakeFirst();

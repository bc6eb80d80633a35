// Queued replies are the send queue: the messages table is its only state.
import { sql } from "kysely";
import { MESSAGE_FIELDS } from "./messages.js";

const QUEUED_REPLY = sql`status = 'queued' and campaign_id is null`;

/** Conversations whose next reply may be sent now. */
export const listDueConversations = async (db, now) => {
  const { rows } = await sql`
    select conversation_id from (
      select distinct on (conversation_id) conversation_id, send_after
      from messages where ${QUEUED_REPLY} order by conversation_id, seq
    ) next where send_after is null or send_after <= ${now} limit 500`.execute(db);
  return rows.map(({ conversationId }) => conversationId);
};

/**
 * Leases the conversation's oldest queued reply, unless it is leased or backing off.
 * `abandoned` says that an earlier lease ran out in the middle of a send.
 */
export const leaseNextReply = async (db, conversationId, { now, until }) => {
  const { rows } = await sql`
    with next as (
      select id as next_id, delivery ? 'inFlight' as abandoned from messages
      where conversation_id = ${conversationId} and ${QUEUED_REPLY}
      order by delivery ? 'inFlight' desc, seq limit 1
    )
    update messages set send_after = ${until}, delivery = delivery || '{"inFlight": true}'
    from next
    where id = next_id and status = 'queued' and (send_after is null or send_after <= ${now})
    returning abandoned, ${sql.join(MESSAGE_FIELDS.map(sql.ref))}`.execute(db);
  return rows[0];
};

export const extendLease = (db, id, until) =>
  sql`update messages set send_after = ${until}
    where id = ${id} and status = 'queued' and delivery ? 'inFlight'`.execute(db);

export const holdStatuses = (db, businessId, reports, now) =>
  db
    .insertInto("heldStatuses")
    .values(
      reports.map((report) => ({
        businessId,
        externalId: report.externalId,
        report,
        createdAt: now,
      })),
    )
    .execute();

/** Held statuses whose message has since learnt its platform id. */
export const listMatchedStatuses = (db) =>
  db
    .selectFrom("heldStatuses as held")
    .select(["id", "businessId", "report"])
    .where(
      sql`(select true from messages
        where business_id = held.business_id and external_id = held.external_id)`,
    )
    .orderBy("id")
    .limit(1000)
    .execute();

export const deleteHeldStatuses = (db, { ids, olderThan }) =>
  sql`delete from held_statuses where id = any(${ids}) or created_at < ${olderThan}`.execute(db);

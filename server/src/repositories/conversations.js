import { sql } from "kysely";
import { columnSet, opaque } from "./columns.js";

/** A conversation as the API gives it, from `conversations c` joined to `contacts p`. */
export const CONVERSATION = sql`
  c.id, c.business_id, c.contact_id, c.channel, c.subject, c.listed, c.status, c.assignee_id,
  c.snooze_until, c.last_inbound_at, c.waiting_since, c.current_page_url, c.details,
  c.last_message_at, c.last_message, c.unread_count, c.last_seq, c.version,
  json_build_object(
    'id', p.id, 'name', p.name, 'phone', p.phone, 'email', p.email,
    'tags', p.tags, 'optedOut', p.opted_out
  ) as contact`;

export const findConversation = async (db, businessId, id) => {
  const { rows } = await sql`
    select ${CONVERSATION} from conversations c join contacts p on p.id = c.contact_id
    where c.id = ${id} and c.business_id = ${businessId}`.execute(db);
  return rows[0];
};

// Locked in id order, so that two batches cannot deadlock. The assignee is read in the outer
// query, so it is the one on the row that the lock returned.
const lockWhere = async (tx, condition) => {
  const { rows } = await sql`
    with c as materialized (
      select * from conversations where ${condition} order by id for no key update
    )
    select ${CONVERSATION}, c.thread_key,
      (select timezone from businesses where id = c.business_id) as timezone,
      coalesce(
        (select away or removed_at is not null from members where id = c.assignee_id), false
      ) as assignee_away
    from c cross join lateral (select * from contacts where id = c.contact_id limit 1) p`.execute(
    tx,
  );
  return rows;
};

// `is not distinct from` checks the business without tempting the planner to its broad indexes.
const inBusiness = (businessId) => sql`business_id is not distinct from ${businessId}`;

export const lockConversations = (tx, businessId, ids) =>
  lockWhere(tx, sql`id = any(${opaque(ids, "uuid[]")}) and ${inBusiness(businessId)}`);

export const lockConversationsOfContacts = (tx, businessId, contactIds, threadKeys) =>
  lockWhere(
    tx,
    sql`contact_id = any(${opaque(contactIds, "uuid[]")}) and ${inBusiness(businessId)}
      ${threadKeys ? sql`and thread_key = any(${opaque(threadKeys, "text[]")})` : sql``}`,
  );

export const lockUnfinishedOf = (tx, memberId) =>
  lockWhere(tx, sql`assignee_id = ${memberId} and status <> 'closed'`);

export const lockDueSnoozes = (tx, now, limit) =>
  lockWhere(
    tx,
    sql`status = 'snoozed' and snooze_until <= ${now} and id = any(array(
      select id from conversations where status = 'snoozed' and snooze_until <= ${now} limit ${limit}
    ))`,
  );

export const anySnoozeDue = async (db, now) => {
  const { rows } = await sql`
    select from conversations where status = 'snoozed' and snooze_until <= ${now} limit 1`.execute(
    db,
  );
  return rows.length > 0;
};

const STARTED = columnSet("conversations", [
  ...["id", "businessId", "contactId", "channel", "threadKey", "subject", "lastMessageAt"],
]);

export const insertConversations = (tx, conversations) =>
  sql`
    insert into conversations (${STARTED.list})
    select ${STARTED.list} from ${STARTED.records(conversations)}
    on conflict (contact_id, channel, thread_key) do nothing`.execute(tx);

import { sql } from "kysely";
import { CONVERSATION } from "./conversations.js";

/** Those of the chats that belong to one of the businesses. */
export const listChatsIn = async (db, businessIds, ids) => {
  const { rows } = await sql`
    select ${CONVERSATION} from conversations c join contacts p on p.id = c.contact_id
    where c.id = any(${ids}) and array_position(${businessIds}::uuid[], c.business_id) > 0`.execute(
    db,
  );
  return rows;
};

/** Claims, once for each window, the waiting chats whose customer last wrote in (`after`, `upTo`]. */
export const claimWindowWarnings = async (tx, { after, upTo, limit }) => {
  const { rows } = await sql`
    with claimed as (
      insert into window_warnings as w (conversation_id, last_inbound_at)
      select id, last_inbound_at from conversations c
      where (listed and status = 'open' and waiting_since is not null or status = 'snoozed')
        and channel = 'whatsapp' and waiting_since is not null
        and last_inbound_at > ${after} and last_inbound_at <= ${upTo}
        and not exists (select from window_warnings
          where conversation_id = c.id and last_inbound_at = c.last_inbound_at)
      order by id limit ${limit}
      on conflict (conversation_id) do update set last_inbound_at = excluded.last_inbound_at
        where w.last_inbound_at < excluded.last_inbound_at
      returning conversation_id
    )
    select ${CONVERSATION} from claimed
    join conversations c on c.id = claimed.conversation_id
    join contacts p on p.id = c.contact_id`.execute(tx);
  return rows;
};

export const deleteWindowWarnings = (db, before) =>
  db.deleteFrom("windowWarnings").where("lastInboundAt", "<", before).execute();

/** How many chats are waiting, as `{ assigneeId, channel, count }`. */
export const countWaiting = async (db, businessId) => {
  const { rows } = await sql`
    select assignee_id, channel, count(*) from conversations
    where business_id = ${businessId} and listed and status = 'open' and waiting_since is not null
    group by assignee_id, channel`.execute(db);
  return rows;
};

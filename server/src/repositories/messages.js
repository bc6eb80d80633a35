import { sql } from "kysely";
import { opaque } from "./columns.js";

export const PUBLIC_MESSAGE_FIELDS = [
  ...["id", "businessId", "conversationId", "seq", "direction", "kind", "passive", "body"],
  ...["attachments", "buttons", "details", "templateId", "campaignId", "status", "error"],
  ...["errorCode", "authorId", "authorName", "clientId", "revision", "createdAt"],
];

// `delivery` is the server's own notes on a message: channel headers, attempts, the wait it ended.
export const MESSAGE_FIELDS = [...PUBLIC_MESSAGE_FIELDS, "externalId", "delivery", "sendAfter"];

/** A message as the API gives it. */
export const publicMessage = (message) => {
  const shown = {};
  for (const field of PUBLIC_MESSAGE_FIELDS) shown[field] = message[field];
  return shown;
};

const messages = (db) => db.selectFrom("messages").select(MESSAGE_FIELDS);

export const findMessage = (db, conversationId, id) =>
  messages(db).where("id", "=", id).where("conversationId", "=", conversationId).executeTakeFirst();

export const findMessageAt = (db, conversationId, seq) =>
  messages(db)
    .where("conversationId", "=", conversationId)
    .where("seq", "=", seq)
    .executeTakeFirst();

export const findMessageByClientId = (db, businessId, clientId) =>
  messages(db)
    .where("businessId", "=", businessId)
    .where("clientId", "=", clientId)
    .executeTakeFirst();

// One index probe for each value, whatever the planner believes about the table's size.
const probing = (businessId, column, values, select) => sql`
  select found.* from unnest(${opaque(values, column === "id" ? "uuid[]" : "text[]")}) wanted (value)
  cross join lateral (
    select ${sql.join(select.map(sql.ref))} from messages
    where ${sql.ref(column)} = wanted.value
      and business_id ${sql.raw(column === "id" ? "is not distinct from" : "=")} ${businessId}
    limit 1
  ) found`;

/** The business's messages that have one of our `ids` or one of the platform's `externalIds`. */
export const findMessagesByIds = async (
  db,
  businessId,
  { ids = [], externalIds = [] },
  select = MESSAGE_FIELDS,
) => {
  const { rows } = await sql`
    ${probing(businessId, "id", ids, select)} union all
    ${probing(businessId, "externalId", externalIds, select)}`.execute(db);
  return [...new Map(rows.map((row) => [row.id, row])).values()];
};

/** What reached a chat after position `seq`: unseen customer messages, and a teammate's reply. */
export const summariseSince = async (db, conversationId, seq, memberId) => {
  const { rows } = await sql`
    select
      count(*) filter (where direction = 'in') as count,
      min(created_at) filter (where direction = 'in') as since,
      (array_agg(json_build_object('id', id, 'authorName', author_name) order by seq desc) filter (
        where direction = 'out' and status <> 'failed' and author_id is distinct from ${memberId}
      ))[1] as teammate_reply
    from messages
    where conversation_id = ${conversationId} and seq > ${seq} and not passive`.execute(db);
  return rows[0];
};

/** Replies after position `seq` that have not failed, oldest first. */
export const listLaterReplies = (db, conversationId, seq) =>
  messages(db)
    .where("conversationId", "=", conversationId)
    .where("seq", ">", seq)
    .where(sql`direction = 'out' and not passive and status <> 'failed'`)
    .orderBy("seq")
    .limit(50)
    .execute();

import { MESSAGE_FIELDS } from "./messages.js";

const MOST_ROWS = 200;

/** A web chat's thread key is its visitor's id. */
export const findVisitorChatId = async (db, { businessId, visitorId }, key) => {
  const chat = await db
    .selectFrom("contactIdentities as identity")
    .innerJoin("conversations as chat", "chat.contactId", "identity.contactId")
    .select("chat.id")
    .where("identity.businessId", "=", businessId)
    .where("identity.key", "=", key)
    .where("chat.channel", "=", "web")
    .where("chat.threadKey", "=", visitorId)
    .executeTakeFirst();
  return chat?.id;
};

const newestIn = (db, conversationId) =>
  db
    .selectFrom("messages")
    .where("conversationId", "=", conversationId)
    .orderBy("seq", "desc")
    .limit(MOST_ROWS);

export const listNewestMessages = (db, conversationId, directions) =>
  newestIn(db, conversationId)
    .select(MESSAGE_FIELDS)
    .where("direction", "in", directions)
    .execute();

export const listRepliesUpTo = (db, conversationId, seq, statuses) =>
  newestIn(db, conversationId)
    .select("id")
    .where("direction", "=", "out")
    .where("seq", "<=", seq)
    .where("status", "in", statuses)
    .execute();

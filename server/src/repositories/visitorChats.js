import { MESSAGE_FIELDS } from "./messages.js";

/** A web chat's thread key is its visitor's id. */
export const findVisitorChat = (db, { businessId, visitorId }, key) =>
  db
    .selectFrom("contactIdentities as identity")
    .innerJoin("conversations as chat", "chat.contactId", "identity.contactId")
    .select(["chat.id", "chat.contactId"])
    .where("identity.businessId", "=", businessId)
    .where("identity.key", "=", key)
    .where("chat.channel", "=", "web")
    .where("chat.threadKey", "=", visitorId)
    .executeTakeFirst();

const messagesIn = (db, conversationId) =>
  db.selectFrom("messages").where("conversationId", "=", conversationId).orderBy("seq", "desc");

/** Newest first, from just before position `before` or else from the end. */
export const listMessagesBefore = (db, conversationId, { directions, before, limit }) =>
  messagesIn(db, conversationId)
    .select(MESSAGE_FIELDS)
    .where("direction", "in", directions)
    .$if(before !== undefined, (query) => query.where("seq", "<", before))
    .limit(limit)
    .execute();

export const listRepliesUpTo = (db, conversationId, seq, statuses) =>
  messagesIn(db, conversationId)
    .select("id")
    .where("direction", "=", "out")
    .where("seq", "<=", seq)
    .where("status", "in", statuses)
    .execute();

/** Locks the contact, and tells whether any email has gone to or come from them. */
export const lockTypingContact = (tx, id) =>
  tx
    .selectFrom("contacts")
    .select(["id", "name", "namedByTeam", "phone", "email", "typedEmail"])
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom("conversations")
          .select("id")
          .where("contactId", "=", id)
          .where("channel", "=", "email"),
      ).as("hasEmailChat"),
    )
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

import { asksToOptOut, isFromCustomer, isReply, placeInThread } from "#core/messages";
import { earliest, toIso } from "#core/time";
import { receive, reply } from "#core/transitions";
import { updateContact } from "../../repositories/contacts.js";
import { claimFiles } from "../../repositories/files.js";
import { findMessagesByIds } from "../../repositories/messages.js";
import { resolveSenders } from "./senders.js";

const withoutRepeats = async (tx, businessId, arrivals) => {
  const externalIds = arrivals.map(({ message }) => message.externalId);
  const stored = await findMessagesByIds(tx, businessId, { externalIds }, ["id", "externalId"]);
  const seen = new Set(stored.map(({ externalId }) => externalId));
  return arrivals.filter(
    ({ message }) => !seen.has(message.externalId) && seen.add(message.externalId),
  );
};

const applyOptOuts = async (tx, arrivals, contacts) => {
  for (const [index, { message }] of arrivals.entries()) {
    if (isFromCustomer(message) && asksToOptOut(message.body ?? "")) {
      await updateContact(tx, contacts[index], { optedOut: true });
    }
  }
};

const addToChat = (chat, arrival, now) => {
  const sentAt = earliest(arrival.sentAt, toIso(now));
  const placedAt = placeInThread(sentAt, now);
  const message = chat.append({ status: "delivered", ...arrival.message, createdAt: placedAt });
  if (isFromCustomer(message)) {
    chat.apply(receive, { placedAt, sentAt });
    chat.notice("message", { message });
  } else if (isReply(message) && !(chat.conversation.lastInboundAt > sentAt)) {
    chat.apply(reply, { actorId: null });
  }
  return message;
};

const keepFiles = async (tx, chat, { attachments }) => {
  const fileIds = attachments.flatMap(({ id }) => id ?? []);
  if (fileIds.length > 0) await claimFiles(tx, chat.conversation, fileIds);
};

/** Stores an arrival in a chat that its channel has already found and locked, unless a repeat. */
export const storeInChat = async ({ tx, now }, chat, given) => {
  const { businessId, contact } = chat.conversation;
  const [arrival] = await withoutRepeats(tx, businessId, [given]);
  if (!arrival) return null;
  await applyOptOuts(tx, [arrival], [contact]);
  await keepFiles(tx, chat, arrival.message);
  return addToChat(chat, arrival, now);
};

/**
 * Gives `{ arrival, chat, message }` for each arrival that is new. Every channel produces:
 *
 *     { channel, sender, threadKey?, subject?, sentAt?, message: { externalId, body, … } }
 *
 * `sender` is described in senders.js. A contact has one chat for each `threadKey` on a channel.
 * `message` holds message fields; an `externalId` that is already stored is skipped.
 */
export const storeArrivals = async (work, businessId, given) => {
  const { tx, now } = work;
  const filled = given.map((item) => ({ ...item, message: { direction: "in", ...item.message } }));
  const arrivals = await withoutRepeats(tx, businessId, filled);
  if (arrivals.length === 0) return [];
  const contacts = await resolveSenders(
    work,
    businessId,
    arrivals.map(({ sender }) => sender),
  );
  await applyOptOuts(tx, arrivals, contacts);
  const chats = await work.lockThreads(
    businessId,
    arrivals.map(({ channel, threadKey = "", subject }, index) => ({
      contactId: contacts[index].id,
      channel,
      threadKey,
      subject,
    })),
  );
  const stored = arrivals.map((arrival, index) => ({
    arrival,
    chat: chats[index],
    message: addToChat(chats[index], arrival, now),
  }));
  for (const { chat, message } of stored) await keepFiles(tx, chat, message);
  return stored;
};

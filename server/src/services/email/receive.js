import { LIMITS } from "#core/limits";
import { notFound } from "#core/refusal";
import { storableDeep } from "#core/text";
import { externalIdOf, ownMessageId } from "../../channels/email/ids.js";
import { readEmail } from "../../channels/email/inbound.js";
import { UnreadableEmail } from "../../channels/email/parts.js";
import { findConversation } from "../../repositories/conversations.js";
import { findContactsByKeys } from "../../repositories/identities.js";
import { findMessage, findMessagesByIds } from "../../repositories/messages.js";
import { storeArrivals, storeInChat } from "../chats/ingest.js";
import { applyReport } from "../chats/statuses.js";
import { changeChats } from "../chats/work.js";
import { discardFiles, storeFile } from "../files.js";

const senderOf = ({ address, name }) => ({
  keys: [`email:${address ?? "unknown"}`],
  email: address,
  name: address && name,
  fallbackName: address ?? "Unknown sender",
});

const messageOf = ({ mailId, digest, subject, body, fullText, attachments, automatic }) => {
  const hasFullText = body !== fullText;
  return {
    direction: "in",
    kind: automatic ? "autoReply" : "text",
    passive: Boolean(automatic),
    externalId: externalIdOf(mailId ?? digest),
    body,
    attachments,
    details: { subject, hasFullText, ...(automatic === "bounce" && { bounce: true }) },
    delivery: { mailId, ...(hasFullText && { fullText }) },
  };
};

/** The stored message for each of these Message-IDs that the business knows, in their order. */
const findByMailIds = async (tx, businessId, mailIds) => {
  const found = await findMessagesByIds(
    tx,
    businessId,
    {
      ids: mailIds.flatMap((id) => ownMessageId(id) ?? []),
      externalIds: mailIds.map(externalIdOf),
    },
    ["id", "externalId", "conversationId"],
  );
  return mailIds.flatMap(
    (mailId) =>
      found.find(
        ({ id, externalId }) => id === ownMessageId(mailId) || externalId === externalIdOf(mailId),
      ) ?? [],
  );
};

// From can be forged and mail gets forwarded, so headers alone do not let a stranger in.
const findThread = async (tx, businessId, { parentIds, from }) => {
  const parents = from.address ? await findByMailIds(tx, businessId, parentIds) : [];
  if (parents.length === 0) return null;
  const [known] = await findContactsByKeys(tx, businessId, senderOf(from).keys);
  for (const id of new Set(parents.map(({ conversationId }) => conversationId))) {
    const { channel, contact, details } = await findConversation(tx, businessId, id);
    const isItsContact =
      contact.id === known?.id || [contact.email, details.replyAddress].includes(from.address);
    if (channel === "email" && isItsContact) return id;
  }
  return null;
};

const storeBounce = async (work, businessId, email) => {
  const { failed, mailId = email.parentIds.find(ownMessageId) } = email.bounce;
  const [ours] = mailId ? await findByMailIds(work.tx, businessId, [mailId]) : [];
  if (!ours) return null;
  const chat = await work.lock(businessId, ours.conversationId);
  const message = await storeInChat(work, chat, messageOf(email));
  if (message && failed) {
    await applyReport(work.tx, chat, await findMessage(work.tx, ours.conversationId, ours.id), {
      status: "failed",
      externalId: externalIdOf(mailId),
      error: "This email came back undelivered.",
      errorCode: "bounced",
    });
  }
  return { chat, message };
};

const storeInThread = async (work, businessId, email) => {
  const conversationId = await findThread(work.tx, businessId, email);
  if (!conversationId) return null;
  const chat = await work.lock(businessId, conversationId);
  return { chat, message: await storeInChat(work, chat, messageOf(email)) };
};

const startThread = async (work, businessId, { from, subject }, message) => {
  const [stored] = await storeArrivals(work, businessId, [
    { channel: "email", sender: senderOf(from), subject, threadKey: message.externalId, message },
  ]);
  // A robot's answer to mail that was not ours asks for nobody, but can still be found.
  if (stored?.message.passive) stored.chat.set({ listed: true, status: "closed" });
  return stored ?? {};
};

const store = async (work, businessId, email) => {
  const isOurs =
    ownMessageId(email.mailId) && (await findByMailIds(work.tx, businessId, [email.mailId]))[0];
  if (isOurs) return null;
  const { chat, message } =
    (email.bounce && (await storeBounce(work, businessId, email))) ??
    (await storeInThread(work, businessId, email)) ??
    (await startThread(work, businessId, email, messageOf(email)));
  if (message && !message.passive) {
    chat.set({ details: { ...chat.conversation.details, replyAddress: email.replyAddress } });
  }
  return message;
};

const recordUnreadable = (app, businessId, origin, reason) =>
  changeChats(app, (work) =>
    startThread(
      work,
      businessId,
      { from: {}, subject: "An email could not be read" },
      storableDeep({
        kind: "unsupported",
        externalId: externalIdOf(origin),
        body: `An email could not be read here, because ${reason}. It is ${origin}.`,
      }),
    ),
  );

const keepAttachment = (app, businessId) => (file) =>
  storeFile(app, { ...file, businessId, maxBytes: LIMITS.inboundFileBytes }).catch((error) => {
    if (error.status !== 413) throw error;
    return { name: file.name, mime: file.mime, error: "Too large to keep (over 100 MB)" };
  });

/**
 * Takes in one email, and says "stored", "repeated" or "unreadable". `origin` tells a person where
 * to find one that cannot be read. It throws only for what a later try may get past.
 */
export const receiveEmail = async (app, businessId, source, origin) => {
  let email;
  try {
    email = storableDeep(await readEmail(source, keepAttachment(app, businessId)));
  } catch (error) {
    if (!(error instanceof UnreadableEmail)) throw error;
    await recordUnreadable(app, businessId, origin, error.message);
    return "unreadable";
  }
  if (await changeChats(app, (work) => store(work, businessId, email))) return "stored";
  await discardFiles(
    app,
    email.attachments.filter(({ id }) => id),
  );
  return "repeated";
};

export const fullTextOf = async (app, businessId, conversationId, messageId) => {
  const message = await findMessage(app.db, conversationId, messageId);
  if (message?.businessId !== businessId) throw notFound("message");
  return { text: message.delivery.fullText ?? message.body };
};

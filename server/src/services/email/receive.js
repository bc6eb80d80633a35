import { LIMITS } from "#core/limits";
import { notFound } from "#core/refusal";
import { storableDeep } from "#core/text";
import { externalIdOf, ownMessageId } from "../../channels/email/ids.js";
import { readEmail } from "../../channels/email/inbound.js";
import { UnreadableEmail } from "../../channels/email/parts.js";
import { findConversation } from "../../repositories/conversations.js";
import { listIdentityKeys } from "../../repositories/identities.js";
import { findMessage, findMessagesByIds } from "../../repositories/messages.js";
import { storeArrivals, storeInChat } from "../chats/ingest.js";
import { applyReport } from "../chats/statuses.js";
import { changeChats } from "../chats/work.js";
import { discardFiles, storeFile } from "../files.js";

const directSender = ({ address, name }) => ({
  keys: [`email:${address ?? "unknown"}`],
  email: address,
  name: address && name,
  fallbackName: address ?? "Unknown sender",
});

/** A form mailer writes for many people from one address. Its Reply-To is what each one typed. */
const senderOf = ({ from, replyTo = from, automatic }) => {
  const direct = directSender(from);
  if (automatic || replyTo.address === from.address) return direct;
  return {
    keys: [`${direct.keys[0]} ${replyTo.address}`],
    typedEmail: replyTo.address,
    name: replyTo.name || from.name,
    fallbackName: replyTo.address,
  };
};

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

const arrivalOf = (email) => ({ sentAt: email.receivedAt, message: messageOf(email) });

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
const findThread = async (tx, businessId, email) => {
  const { parentIds, from } = email;
  const parents = from.address ? await findByMailIds(tx, businessId, parentIds) : [];
  // Someone who gave a Reply-To at first may go on without one.
  const isSendersKey = (key) => `${key} `.startsWith(`${senderOf(email).keys[0]} `);
  for (const id of new Set(parents.map(({ conversationId }) => conversationId))) {
    const { channel, contact, details } = await findConversation(tx, businessId, id);
    const isItsContact =
      [contact.email, details.replyAddress].includes(from.address) ||
      (await listIdentityKeys(tx, contact.id)).some(isSendersKey);
    if (channel === "email" && isItsContact) return id;
  }
  return null;
};

const storeBounce = async (work, businessId, email) => {
  const { failed, mailId = email.parentIds.find(ownMessageId) } = email.bounce;
  const [ours] = mailId ? await findByMailIds(work.tx, businessId, [mailId]) : [];
  if (!ours) return null;
  const chat = await work.lock(businessId, ours.conversationId);
  const message = await storeInChat(work, chat, arrivalOf(email));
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
  return { chat, message: await storeInChat(work, chat, arrivalOf(email)) };
};

const startThread = async (work, businessId, email, arrival = arrivalOf(email)) => {
  const threadKey = arrival.message.externalId;
  const [stored] = await storeArrivals(work, businessId, [
    { ...arrival, channel: "email", sender: senderOf(email), subject: email.subject, threadKey },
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
    (await startThread(work, businessId, email));
  if (message && !message.passive) {
    chat.set({ details: { ...chat.conversation.details, replyAddress: email.replyTo.address } });
  }
  return message;
};

const recordUnreadable = (app, businessId, { origin, receivedAt, reason }) =>
  changeChats(app, (work) =>
    startThread(
      work,
      businessId,
      { from: {}, subject: "An email could not be read" },
      storableDeep({
        sentAt: receivedAt,
        message: {
          kind: "unsupported",
          externalId: externalIdOf(origin),
          body: `An email could not be read here, because ${reason}. It is ${origin}.`,
        },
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
 * to find one that cannot be read, and `receivedAt` when the mailbox got it. It throws only for
 * what a later try may get past.
 */
export const receiveEmail = async (app, businessId, source, origin, receivedAt) => {
  let email;
  try {
    email = storableDeep(await readEmail(source, keepAttachment(app, businessId)));
  } catch (error) {
    if (!(error instanceof UnreadableEmail)) throw error;
    await recordUnreadable(app, businessId, { origin, receivedAt, reason: error.message });
    return "unreadable";
  }
  if (await changeChats(app, (work) => store(work, businessId, { ...email, receivedAt })))
    return "stored";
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

import { LIMITS } from "#core/limits";
import { cloudApiOf } from "../channels/whatsapp/connection.js";
import { findMessage } from "../repositories/messages.js";
import { changeChats } from "./chats/work.js";
import { claimAttachments, storeFile } from "./files.js";

export const COPY_MEDIA = "whatsapp-media";

const GONE = "WhatsApp no longer has this file. Ask them to send it again.";
// By error code. Anything else, a dead token included, may be mended before the next try.
const LOST_FOR_GOOD = new Map([
  ["100", GONE],
  ["131052", GONE],
  ["foreign_host", "This file is not on WhatsApp's servers, so it was not fetched."],
  ["too_large", "This file is over 100 MB."],
]);

export const awaitsMedia = (message) =>
  Boolean(message?.delivery.mediaId && message.attachments[0]?.pending);

const settle = (app, { businessId, conversationId, id }, attachment) =>
  changeChats(app, async (work) => {
    // Meanwhile the message may have been deleted, or its contact erased.
    const [chat] = await work.lockAll(businessId, [conversationId]);
    const message = await findMessage(work.tx, conversationId, id);
    if (!awaitsMedia(message)) return;
    if (attachment.id) await claimAttachments(work.tx, chat.conversation, [attachment]);
    chat.amend(message, { attachments: [attachment] });
  });

/** Streams a message's file from the platform to our storage. Throws if it should be tried again. */
export const copyMedia = async (app, { conversationId, messageId }, { isLastTry }) => {
  const message = await findMessage(app.db, conversationId, messageId);
  if (!awaitsMedia(message)) return;
  const { businessId, delivery } = message;
  const { name, mime } = message.attachments[0];
  const download = async () => {
    const source = await (await cloudApiOf(app, businessId)).downloadMedia(delivery.mediaId);
    return storeFile(app, { businessId, source, name, mime, maxBytes: LIMITS.inboundFileBytes });
  };
  const attachment = await download().catch((error) => {
    if (!LOST_FOR_GOOD.has(error.code) && !isLastTry) throw error;
    return {
      name,
      mime,
      error: LOST_FOR_GOOD.get(error.code) ?? "This file could not be fetched.",
    };
  });
  await settle(app, message, attachment);
};

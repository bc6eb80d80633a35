import { LIMITS } from "#core/limits";
import { withCloudApi } from "../channels/whatsapp/connection.js";
import { findMessagesByIds } from "../repositories/messages.js";
import { lockMessages } from "./chats/lockMessages.js";
import { changeChats } from "./chats/work.js";
import { claimAttachments, discardFiles, storeFile } from "./files.js";

export const COPY_MEDIA = "whatsapp-media";
export const REMOVE_MEDIA = "whatsapp-deleted-media";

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

/** False if the message was deleted meanwhile, or its contact erased. */
const settle = (app, { businessId, id }, attachment) =>
  changeChats(app, async (work) => {
    const message = (await lockMessages(work, businessId, { ids: [id] })).get(id);
    if (!awaitsMedia(message)) return false;
    const chat = await work.lock(businessId, message.conversationId);
    if (attachment.id) await claimAttachments(work.tx, chat.conversation, [attachment]);
    chat.amend(message, { attachments: [attachment] });
    return true;
  });

/** Streams a message's file from the platform to our storage. Throws if it should be tried again. */
export const copyMedia = async (app, { businessId, messageId }, { isLastTry }) => {
  const [message] = await findMessagesByIds(app.db, businessId, { ids: [messageId] });
  if (!awaitsMedia(message)) return;
  const { name, mime } = message.attachments[0];
  const download = async () => {
    const source = await withCloudApi(app, businessId, (api) =>
      api.downloadMedia(message.delivery.mediaId),
    );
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
  const isWanted = await settle(app, message, attachment);
  if (attachment.id && !isWanted) await discardFiles(app, [attachment]);
};

import { STOPPED_MARKETING } from "../channels/whatsapp/failures.js";
import { updateContact } from "../repositories/contacts.js";
import { deleteUnusedFiles } from "../repositories/files.js";
import { awaitsMedia, COPY_MEDIA, REMOVE_MEDIA } from "../services/whatsappMedia.js";
import { SEND_READ_RECEIPT } from "../services/whatsappReceipts.js";

const mediaToCopy = ({ messages }) =>
  [...messages.values()]
    .filter(({ before, after }) => !before && awaitsMedia(after))
    .map(({ after }) => ({ businessId: after.businessId, messageId: after.id }));

const readings = ({ before, conversation }) => {
  const { id: conversationId, businessId, lastSeq, unreadCount } = conversation;
  return unreadCount < before.unreadCount
    ? { businessId, conversationId, lastSeq, unreadCount }
    : [];
};

const onWhatsapp = (chats) =>
  chats.filter(({ conversation }) => conversation.channel === "whatsapp");

/** `[queue, items]` for each queue that these changes give work to. */
const jobsFor = (chats) =>
  [
    [COPY_MEDIA, onWhatsapp(chats).flatMap(mediaToCopy)],
    [SEND_READ_RECEIPT, onWhatsapp(chats).flatMap(readings)],
  ].filter(([, items]) => items.length > 0);

const showsStop = ({ before, after }) =>
  after.errorCode === STOPPED_MARKETING && before?.errorCode !== STOPPED_MARKETING;

const withdrawnFileIds = ({ messages }) =>
  [...messages.values()]
    .filter(({ after }) => after.details.deleted)
    .flatMap(({ before }) => before?.attachments ?? [])
    .flatMap(({ id }) => id ?? []);

/** A deleted message's file can be downloaded no more from this commit on. A job removes its bytes. */
const forgetWithdrawnFiles = async (app, chats, tx) => {
  const ids = onWhatsapp(chats).flatMap(withdrawnFileIds);
  if (ids.length > 0) await app.jobs.enqueue(tx, REMOVE_MEDIA, await deleteUnusedFiles(tx, ids));
};

export const beforeCommit = async (app, { chats }, tx) => {
  await forgetWithdrawnFiles(app, chats, tx);
  for (const [queue, items] of jobsFor(chats)) await app.jobs.enqueue(tx, queue, items);
  for (const { conversation, messages } of onWhatsapp(chats)) {
    if (![...messages.values()].some(showsStop)) continue;
    await updateContact(tx, conversation.contact, { optedOut: true });
  }
};

export const afterCommit = (app, { chats }) => {
  for (const [queue] of jobsFor(chats)) app.jobs.wake(queue);
};

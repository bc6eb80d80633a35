import { mergedChat, mergedContact } from "#core/merging";
import { lockContactsKnownBy } from "../../repositories/contactFiles.js";
import { updateContact } from "../../repositories/contacts.js";
import { lockConversationsOfContacts } from "../../repositories/conversations.js";
import { emptyChatInto, emptyContactInto, firstSeqOf } from "../../repositories/merging.js";
import { recordRemoval } from "./removals.js";

/**
 * `lastMessage` has to stay the last to arrive. So the other chat's messages follow the kept one's
 * if they are newer, and otherwise take the places before its first.
 */
const absorbChat = async ({ tx, chats }, chat, { conversation: other }) => {
  const kept = chat.conversation;
  const isNewer =
    other.lastMessage && (!kept.lastMessage || other.lastMessageAt > kept.lastMessageAt);
  const shift = isNewer
    ? kept.lastSeq + 1 - (await firstSeqOf(tx, other.id))
    : (await firstSeqOf(tx, kept.id)) - 1 - other.lastSeq;
  await emptyChatInto(tx, other.id, kept.id, shift);
  chats.delete(other.id);
  chat.set(mergedChat(kept, other));
  if (!isNewer) return;
  chat.set({
    lastSeq: other.lastSeq + shift,
    lastMessage: { ...other.lastMessage, seq: other.lastMessage.seq + shift },
    lastMessageAt: other.lastMessageAt,
  });
};

const showContact = (chats, { id, name, phone, email, tags, optedOut }) => {
  for (const chat of chats) {
    chat.set({ contactId: id, contact: { id, name, phone, email, tags, optedOut } });
  }
};

/** Makes the contact `otherId` part of a locked WhatsApp chat's contact. The number stays as it is. */
export const mergeContact = async (app, work, chat, otherId) => {
  const { tx } = work;
  const { businessId, contactId, id: conversationId } = chat.conversation;
  const ids = [contactId, otherId];
  const contacts = await lockContactsKnownBy(tx, businessId, { ids });
  const [kept, other] = ids.map((id) => contacts.find((contact) => contact.id === id));
  if (!other) return;
  const chats = work.adopt(await lockConversationsOfContacts(tx, businessId, ids));
  const twin = chats.find((one) => one !== chat && one.conversation.channel === "whatsapp");
  // Its unsaved messages could not be moved. The customer's next message tries again.
  if (twin?.messages.size > 0) return;

  if (twin) await absorbChat(work, chat, twin);
  await emptyContactInto(tx, businessId, otherId, contactId);
  showContact(chats, await updateContact(tx, kept, mergedContact(kept, other)));
  // The line alone does not bring a chat in which nobody has written into the views.
  const { listed } = chat.conversation;
  chat.log("contactMerged", { name: other.name });
  chat.set({ listed });
  await recordRemoval(app, work, businessId, {
    from: { contactId: otherId, conversationId: twin?.conversation.id ?? null },
    into: { contactId, conversationId },
  });
};

// Who a WhatsApp customer is, and what they have chosen.
import { storableDeep } from "#core/text";
import { toIso } from "#core/time";
import { isSomeoneElse, keysAfterMove } from "../channels/whatsapp/identity.js";
import { updateContact } from "../repositories/contacts.js";
import { lockConversationsOfContacts } from "../repositories/conversations.js";
import * as identities from "../repositories/identities.js";
import { linkFreeKeys, saveMarketingChoice, unlinkKeys } from "../repositories/whatsapp.js";
import { storeArrivals } from "./chats/ingest.js";
import { resolveSenders } from "./chats/senders.js";
import { sharingCommits } from "./chats/sharingCommits.js";
import { changeChats } from "./chats/work.js";
import { mergeContact } from "./contacts/merge.js";
import { announceResource } from "./resources.js";

/** The chat's contact is `sender`: they take in any other contact who is too, and get the number. */
export const recognise = async (app, work, chat, sender) => {
  const { tx } = work;
  const { businessId, contactId } = chat.conversation;
  const { keys, phones } = sender;
  const numberHolders = () =>
    identities.findContactsByAddress(tx, businessId, { phones, emails: [] });
  const found = [
    ...(await identities.findContactsByKeys(tx, businessId, keys)),
    ...(await numberHolders()),
  ];
  for (const id of new Set(found.map((contact) => contact.id))) {
    if (id === contactId || isSomeoneElse(await identities.listIdentityKeys(tx, id), sender))
      continue;
    await mergeContact(app, work, chat, id);
  }
  if (phones.length === 0 || (await numberHolders()).length > 0) return;
  const [phone] = phones;
  await updateContact(tx, chat.conversation.contact, { phone });
  for (const one of work.adopt(await lockConversationsOfContacts(tx, businessId, [contactId]))) {
    one.set({ contact: { ...one.conversation.contact, phone } });
  }
  work.onCommit(() => announceResource(app, businessId, "contacts"));
};

/** A changed number or user id: `arrival` is its notice in the chat, and `to` the new sender. */
export const moveCustomer = (app, businessId, move) =>
  changeChats(app, async (work) => {
    const { arrival, to } = storableDeep(move);
    const [noticed] = await storeArrivals(work, businessId, [arrival]);
    if (!noticed) return;
    const { contactId } = noticed.chat.conversation;
    await recognise(app, work, noticed.chat, to);
    const keys = await identities.listIdentityKeys(work.tx, contactId);
    const { added, removed } = keysAfterMove(contactId, keys, to);
    await unlinkKeys(work.tx, contactId, removed);
    await linkFreeKeys(work.tx, businessId, contactId, added);
  });

/** The platform's own stop and resume for marketing, each `{ sender, stopped, at }`. */
export const applyPreferences = sharingCommits(async (work, businessId, preferences) => {
  const senders = preferences.map(({ sender }) => sender);
  const contactIds = (await resolveSenders(work, businessId, senders)).map(({ id }) => id);
  for (const [index, { stopped, at = toIso(work.now) }] of preferences.entries()) {
    await saveMarketingChoice(work.tx, contactIds[index], { stopped, at });
  }
  const chats = work.adopt(await lockConversationsOfContacts(work.tx, businessId, contactIds));
  for (const chat of chats) chat.touch();
});

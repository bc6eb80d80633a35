// What WhatsApp tells about a customer, apart from their messages.
import { toIso } from "#core/time";
import { keysAfterMove } from "../channels/whatsapp/identity.js";
import { updateContact } from "../repositories/contacts.js";
import { lockConversationsOfContacts } from "../repositories/conversations.js";
import * as identities from "../repositories/identities.js";
import { linkFreeKeys, saveMarketingChoice, unlinkKeys } from "../repositories/whatsapp.js";
import { storeArrivals } from "./chats/ingest.js";
import { resolveSenders } from "./chats/senders.js";
import { sharingCommits } from "./chats/sharingCommits.js";

const move = async ({ tx }, chat, to) => {
  const { businessId, contact } = chat.conversation;
  const keys = await identities.listIdentityKeys(tx, contact.id);
  const { added, removed } = keysAfterMove(contact.id, keys, to);
  await unlinkKeys(tx, contact.id, removed);
  await linkFreeKeys(tx, businessId, contact.id, added);

  const { phones } = to;
  const holders = await identities.findContactsByAddress(tx, businessId, { phones, emails: [] });
  if (phones.length === 0 || holders.length > 0) return;
  await updateContact(tx, contact, { phone: phones[0] });
  chat.set({ contact: { ...contact, phone: phones[0] } });
};

/** A changed number or user id: `arrival` is its notice in the chat, and `to` the new sender. */
export const moveCustomers = sharingCommits(async (work, businessId, moves) => {
  for (const { arrival, to } of moves) {
    const [noticed] = await storeArrivals(work, businessId, [arrival]);
    if (noticed) await move(work, noticed.chat, to);
  }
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

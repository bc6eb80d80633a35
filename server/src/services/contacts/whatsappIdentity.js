import { recipientOf, senderOf } from "../../channels/whatsapp/identity.js";
import { deleteIdentities } from "../../repositories/contacts.js";
import { listIdentityKeys } from "../../repositories/identities.js";

/** The stored numbers, and the channel keys, under which WhatsApp may know this number. */
export const spellingsOf = (phone) => {
  const { phones } = senderOf({ digits: phone.slice(1) });
  return {
    phones,
    keys: phones.flatMap((spelling) => senderOf({ digits: spelling.slice(1) }).keys),
  };
};

export const isOnWhatsApp = async (db, { id, phone }) =>
  Boolean(recipientOf(await listIdentityKeys(db, id), phone));

/** Sends prefer the ids that a customer wrote from, so they go when the number does. */
export const forgetOtherNumbers = async (tx, contactId, phone) => {
  const keys = await listIdentityKeys(tx, contactId);
  const { to: wroteFrom } = recipientOf(keys) ?? {};
  if (!wroteFrom || (phone && spellingsOf(phone).phones.includes(wroteFrom))) return;
  const whatsappKeys = keys.filter((key) => recipientOf([key]));
  await deleteIdentities(tx, contactId, whatsappKeys);
};

import { randomUUID } from "node:crypto";
import { shorten } from "#core/text";
import { toIso } from "#core/time";
import { insertContacts, updateContact } from "../../repositories/contacts.js";
import * as identities from "../../repositories/identities.js";

const LONGEST_NAME = 200;

const addressesOf = ({ phones = [], email }) => [...phones, email].filter(Boolean);

/** A name that a teammate set stays; any other follows what the customer calls themselves. */
const newsAbout = (contact, { name, phones = [] }, isFree) => ({
  ...(name && !contact.namedByTeam && name !== contact.name && { name }),
  ...(!contact.phone && phones.length > 0 && phones.every(isFree) && { phone: phones[0] }),
});

/**
 * The contact for each sender, made if need be. A sender is `{ keys, phones, email,
 * typedEmail, name, fallbackName }`: its ids on the channel, best first; the spellings of its
 * number, the one to store first; and an `email` only if the channel received from it.
 */
export const resolveSenders = async ({ tx, now }, businessId, given) => {
  const senders = given.map(({ name, ...sender }) => ({
    ...sender,
    name: name && shorten(name.trim(), LONGEST_NAME),
  }));
  const contacts = new Map();
  const remember = (contact) =>
    contacts.get(contact.id) ?? contacts.set(contact.id, contact).get(contact.id);

  const allKeys = [...new Set(senders.flatMap(({ keys }) => keys))];
  const keyed = await identities.findContactsByKeys(tx, businessId, allKeys);
  const byKey = new Map(keyed.map(({ key, ...contact }) => [key, remember(contact)]));
  const knownAs = ({ keys }) => keys.map((key) => byKey.get(key)).find(Boolean);

  const byAddress = new Map();
  const unsure = senders.filter(
    (sender) => !knownAs(sender) || (sender.phones?.[0] && !knownAs(sender).phone),
  );
  if (unsure.some((sender) => addressesOf(sender).length > 0)) {
    const found = await identities.findContactsByAddress(tx, businessId, {
      phones: unsure.flatMap(({ phones = [] }) => phones),
      emails: unsure.flatMap(({ email }) => email ?? []),
    });
    for (const contact of found.reverse().map(remember)) {
      for (const address of [contact.phone, contact.email]) byAddress.set(address, contact);
    }
  }

  const created = new Set();
  const create = (sender) => {
    const [phone = null] = sender.phones ?? [];
    const name = sender.name || sender.fallbackName || phone || sender.email;
    const contact = {
      id: randomUUID(),
      businessId,
      name,
      phone,
      email: sender.email ?? sender.typedEmail,
      typedEmail: sender.typedEmail,
      createdAt: toIso(now),
    };
    for (const address of addressesOf(sender)) byAddress.set(address, contact);
    created.add(contact);
    return contact;
  };

  const links = [];
  const resolved = [];
  for (const sender of senders) {
    const byItsAddress = addressesOf(sender)
      .map((address) => byAddress.get(address))
      .find(Boolean);
    const contact = knownAs(sender) ?? byItsAddress ?? create(sender);
    const news = newsAbout(contact, sender, (phone) => !byAddress.has(phone));
    if (Object.keys(news).length > 0 && !created.has(contact))
      await updateContact(tx, contact, news);
    Object.assign(contact, news);
    if (news.phone) byAddress.set(news.phone, contact);
    for (const key of sender.keys) {
      if (!byKey.has(key)) links.push({ key, contactId: byKey.set(key, contact).get(key).id });
    }
    resolved.push(contact);
  }
  if (created.size > 0) await insertContacts(tx, [...created]);
  if (links.length > 0) await identities.insertIdentities(tx, businessId, links);
  return resolved;
};

import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { countryOf } from "#core/phones";
import { badInput, conflict, notFound } from "#core/refusal";
import { contactIn } from "#core/schemas/contacts";
import { toIso } from "#core/time";
import { lockBusiness } from "../../repositories/businesses.js";
import * as lists from "../../repositories/contactLists.js";
import * as stored from "../../repositories/contacts.js";
import { lockConversationsOfContacts } from "../../repositories/conversations.js";
import { findContactsByAddress, findContactsByKeys } from "../../repositories/identities.js";
import { changeChats } from "../chats/work.js";
import { announceResource } from "../resources.js";
import { forgetOtherNumbers, spellingsOf } from "./whatsappIdentity.js";

const readPhone = (business, typed) => {
  const { data, error } = contactIn(countryOf(business.channelNumber)).shape.phone.safeParse(typed);
  if (!error) return data;
  const [{ message }] = error.issues;
  throw badInput(`phone: ${message}`, { field: "phone", message });
};

const refuseDuplicate = async (tx, { id, businessId }, { phone, email }) => {
  const { phones, keys } = phone ? spellingsOf(phone) : { phones: [], keys: [] };
  const holders = [
    ...(await findContactsByAddress(tx, businessId, { phones, emails: email ? [email] : [] })),
    ...(await findContactsByKeys(tx, businessId, keys)),
  ];
  const other = holders.find((holder) => holder.id !== id);
  if (!other) return;
  const field = email && other.email === email && !phones.includes(other.phone) ? "email" : "phone";
  const address = field === "email" ? "email address" : "phone number";
  throw conflict("duplicate_contact", `${other.name} already has that ${address}.`, {
    contactId: other.id,
    name: other.name,
    field,
  });
};

/** The business's lock keeps two teammates from adding one address at once. */
const changeContacts = (app, businessId, change) =>
  changeChats(app, async (work) => {
    work.onCommit(() => announceResource(app, businessId, "contacts"));
    return change(work, await lockBusiness(work.tx, businessId));
  });

export const listContacts = (app, businessId, query) =>
  lists.listContacts(app.db, businessId, query);

export const requireContact = async (db, businessId, id) => {
  const contact = await stored.findContact(db, businessId, id);
  if (!contact) throw notFound("contact");
  return contact;
};

export const listContactChats = async (app, businessId, id, page) => {
  await requireContact(app.db, businessId, id);
  return lists.listContactChats(app.db, id, page);
};

export const addContact = (app, businessId, fields) =>
  changeContacts(app, businessId, async ({ tx, now }, business) => {
    const contact = {
      ...fields,
      id: randomUUID(),
      businessId,
      phone: readPhone(business, fields.phone),
      namedByTeam: true,
      createdAt: toIso(now),
    };
    await refuseDuplicate(tx, contact, contact);
    await stored.insertContacts(tx, [contact]);
    return stored.findContact(tx, businessId, contact.id);
  });

/** Changes only the fields given, and tells the inbox about each of the contact's chats. */
export const changeContact = (app, businessId, id, fields) =>
  changeContacts(app, businessId, async (work, business) => {
    const { tx } = work;
    const contact = await stored.lockContact(tx, businessId, id);
    if (!contact) throw notFound("contact");
    // A number that came from WhatsApp stands, whatever the phone rules make of it.
    const phone = fields.phone === contact.phone ? undefined : readPhone(business, fields.phone);
    const changes = Object.fromEntries(
      Object.entries({ ...fields, phone }).filter(
        ([field, value]) => value !== undefined && !isDeepStrictEqual(value, contact[field]),
      ),
    );
    await refuseDuplicate(tx, contact, changes);
    if ("phone" in changes) await forgetOtherNumbers(tx, id, changes.phone);
    const changed = await stored.updateContact(tx, contact, {
      ...changes,
      ...(changes.name && { namedByTeam: true }),
    });
    const chats = work.adopt(await lockConversationsOfContacts(tx, businessId, [id]));
    for (const chat of chats) {
      chat.touch();
      const { details } = chat.conversation;
      if (changes.email && details.replyAddress === contact.email)
        chat.set({ details: { ...details, replyAddress: changes.email } });
    }
    return changed;
  });

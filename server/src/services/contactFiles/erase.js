import { countryOf, storedPhone } from "#core/phones";
import { badInput, notFound } from "#core/refusal";
import { email, id } from "#core/schemas/common";
import { visitorRoom, VISITORS_ERASED } from "../../channels/web/visitors.js";
import * as stored from "../../repositories/contactFiles.js";
import { lockConversationsOfContacts } from "../../repositories/conversations.js";
import { findContactsByKeys } from "../../repositories/identities.js";
import { changeChats } from "../chats/work.js";
import { recordRemoval } from "../contacts/removals.js";
import { spellingsOf } from "../contacts/whatsappIdentity.js";
import { discardFiles } from "../files.js";
import { announceResource } from "../resources.js";
import { requireBusiness } from "../team.js";

/** Every way in which the business may know the person whose id, address or number this is. */
const tracesOf = async (db, business, person, country) => {
  const contactId = id.safeParse(person).data;
  if (contactId) return { ids: [contactId] };
  const address = email.safeParse(person).data;
  const idsKeyedBy = async (keys) =>
    (await findContactsByKeys(db, business.id, keys)).map(({ id }) => id);
  if (address) {
    const enquirers = await stored.listEnquirerIds(db, business.id, address);
    return { emails: [address], ids: [...enquirers, ...(await idsKeyedBy([`email:${address}`]))] };
  }
  const phone = storedPhone(person, country ?? countryOf(business.channelNumber));
  if (!phone) throw badInput("Give a contact's id, email address or full phone number.");
  const { phones, keys } = spellingsOf(phone);
  return { phones, ids: await idsKeyedBy(keys) };
};

const announce = (app, businessId, chats) => {
  for (const resource of ["contacts", "tickets", "campaigns"])
    announceResource(app, businessId, resource);
  const webChats = chats.filter(({ channel }) => channel === "web");
  app.bus.publish(
    VISITORS_ERASED,
    webChats.map(({ threadKey }) => visitorRoom({ businessId, visitorId: threadKey })),
  );
};

/** Removes the person's contacts, with their chats, messages, files, tickets and campaign places. */
export const erasePerson = async (app, { businessId, person, country }) => {
  const traces = await tracesOf(app.db, await requireBusiness(app.db, businessId), person, country);
  const { contacts, chats, files } = await changeChats(app, async (work) => {
    const contacts = await stored.lockContactsKnownBy(work.tx, businessId, traces);
    if (contacts.length === 0) throw notFound("contact");
    const contactIds = contacts.map(({ id }) => id);
    await stored.removeFromCampaigns(work.tx, businessId, contactIds);
    const chats = await lockConversationsOfContacts(work.tx, businessId, contactIds);
    const files = await stored.deleteContacts(
      work.tx,
      contactIds,
      chats.map(({ id }) => id),
    );
    await recordRemoval(app, work, businessId, {
      ids: [...contacts, ...chats].map(({ id }) => id),
      fileIds: files.map(({ id }) => id),
    });
    work.onCommit(() => announce(app, businessId, chats));
    return { contacts, chats, files };
  });
  await discardFiles(app, files);
  return { contacts: contacts.length, conversations: chats.length, files: files.length };
};

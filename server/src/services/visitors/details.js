import { conflict } from "#core/refusal";
import { MINUTE } from "#core/time";
import { updateContact } from "../../repositories/contacts.js";
import { lockConversationsOfContacts } from "../../repositories/conversations.js";
import { lockTypingContact } from "../../repositories/visitorChats.js";
import { spendAttempt } from "../attempts.js";
import { changeChats } from "../chats/work.js";
import { announceResource } from "../resources.js";
import { chatOf } from "./sessions.js";

const DETAILS_LIMIT = { max: 5, periodMs: 10 * MINUTE };

// Once mail has flowed, a new address would send the rest of that exchange to someone else.
const mayChangeAddress = ({ email, typedEmail, hasEmailChat }) =>
  !email || (email === typedEmail && !hasEmailChat);

/** Puts what a visitor typed on their own contact, never over what a teammate entered. */
export const saveTypedDetails = async (app, work, { businessId, contactId }, { name, email }) => {
  const contact = await lockTypingContact(work.tx, contactId);
  const saved = await updateContact(work.tx, contact, {
    ...(name && !contact.namedByTeam && { name }),
    ...(mayChangeAddress(contact) && { email, typedEmail: email }),
  });
  for (const chat of work.adopt(
    await lockConversationsOfContacts(work.tx, businessId, [contactId]),
  )) {
    chat.set({ contact: { ...chat.conversation.contact, name: saved.name, email: saved.email } });
  }
  work.onCommit(() => announceResource(app, businessId, "contacts"));
};

export const leaveDetails = async (app, visitor, { name, email }) => {
  const { businessId, visitorId } = visitor;
  const found = await chatOf(app, visitor);
  if (!found) throw conflict("no_chat", "Write a message first.");
  await spendAttempt(app, `visitor details ${visitorId}`, DETAILS_LIMIT);
  await changeChats(app, async (work) => {
    await saveTypedDetails(app, work, { businessId, contactId: found.contactId }, { name, email });
    (await work.lock(businessId, found.id)).log("addressLeft", { email });
  });
};

import { randomUUID } from "node:crypto";
import { conflict } from "#core/refusal";
import { listContactChats } from "../../repositories/contactLists.js";
import { act } from "../chats/actions.js";
import { changeChats } from "../chats/work.js";
import { requireBusiness } from "../team.js";
import { requireContact } from "./contacts.js";
import { isOnWhatsApp } from "./whatsappIdentity.js";

const threadWith = (app, { id: contactId, businessId }, thread) =>
  changeChats(app, async (work) => {
    const [chat] = await work.lockThreads(businessId, [{ contactId, ...thread }]);
    return chat;
  });

const CHAT_ON = {
  whatsapp: async (app, contact) => {
    if (!(await isOnWhatsApp(app.db, contact))) {
      throw conflict("no_number", "Add a phone number to write on WhatsApp.");
    }
    return threadWith(app, contact, { channel: "whatsapp", threadKey: "" });
  },

  email: async (app, contact, subject) => {
    if (!contact.email) throw conflict("no_email", "Add an email address to write an email.");
    subject ??= `Message from ${(await requireBusiness(app.db, contact.businessId)).name}`;
    return threadWith(app, contact, { channel: "email", threadKey: randomUUID(), subject });
  },

  web: async (app, contact) => {
    const { items } = await listContactChats(app.db, contact.id, { channel: "web", limit: 1 });
    if (!items[0]) throw conflict("no_web_chat", "Only a visitor can start a website chat.");
    return items[0];
  },
};

/** The chat in which to write to a contact. A new one is in no view until someone writes. */
export const startChat = async (app, member, contactId, { channel, subject }) => {
  const contact = await requireContact(app.db, member.businessId, contactId);
  const chat = await CHAT_ON[channel](app, contact, subject);
  return chat.status === "closed" ? act(app, member, chat.id, "reopen", {}) : chat;
};

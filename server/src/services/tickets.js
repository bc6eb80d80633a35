import { notFound } from "#core/refusal";
import { toIso } from "#core/time";
import * as stored from "../repositories/tickets.js";
import { changeChats } from "./chats/work.js";
import { announceResource } from "./resources.js";

export const listTickets = (app, businessId, query) =>
  stored.listTickets(app.db, businessId, query);

export const requireTicket = async (app, businessId, id) => {
  const ticket = await stored.findTicket(app.db, businessId, id);
  if (!ticket) throw notFound("ticket");
  return ticket;
};

/** Files a ticket about a locked chat, inside the caller's transaction. */
export const addTicket = (app, work, chat, fields) => {
  const { id: conversationId, businessId, contactId } = chat.conversation;
  work.onCommit(() => announceResource(app, businessId, "tickets"));
  return stored.insertTicket(work.tx, {
    ...fields,
    businessId,
    contactId,
    conversationId,
    createdAt: toIso(work.now),
  });
};

/** Sending a `clientId` again returns the stored ticket. */
export const openTicket = (app, actor, { conversationId, clientId, subject, body }) =>
  changeChats(app, async (work) => {
    const { businessId } = actor;
    const chat = await work.lock(businessId, conversationId);
    const earlier = clientId && (await stored.findTicketByClientId(work.tx, businessId, clientId));
    if (earlier) return earlier;
    const { id } = await addTicket(app, work, chat, { source: "support", clientId, subject, body });
    chat.log("ticketOpened", { actor, subject, ticketId: id });
    return stored.findTicket(work.tx, businessId, id);
  });

export const setTicketStatus = async (app, businessId, id, status) => {
  await stored.updateTicketStatus(app.db, businessId, id, status);
  const ticket = await requireTicket(app, businessId, id);
  announceResource(app, businessId, "tickets");
  return ticket;
};

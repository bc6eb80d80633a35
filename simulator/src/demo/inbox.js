import { randomUUID } from "node:crypto";
import { MINUTE, toIso } from "#core/time";
import { reply } from "#core/transitions";
import { updateContact } from "../../../server/src/repositories/contacts.js";
import { act } from "../../../server/src/services/chats/actions.js";
import { storeArrivals } from "../../../server/src/services/chats/ingest.js";
import { changeChats } from "../../../server/src/services/chats/work.js";
import { openTicket } from "../../../server/src/services/tickets.js";
import { STORIES } from "./stories.js";

const arrivalOf = ({ name, phone, email, subject }) => {
  if (phone)
    return {
      channel: "whatsapp",
      sender: { name, keys: [`wa:${phone.slice(1)}`], phones: [phone] },
    };
  if (!email) return { channel: "web", sender: { name, keys: [`web:${randomUUID()}`] } };
  return {
    channel: "email",
    subject,
    threadKey: subject,
    sender: { name, email, keys: [`email:${email}`] },
  };
};

const playStory = async (app, team, { tags = [], page, ticket, steps, ...customer }) => {
  const businessId = team.business.id;
  const arrival = arrivalOf(customer);
  let conversation;

  for (const [minutesAgo, who, what] of steps) {
    const then = { ...app, clock: { now: () => Date.now() - minutesAgo * MINUTE } };
    if (Array.isArray(what)) {
      const [action, { to, minutes = 0, note } = {}] = what;
      const snoozeUntil = toIso(then.clock.now() + minutes * MINUTE);
      await act(then, team[who], conversation.id, action, {
        assigneeId: team[to]?.id,
        snoozeUntil,
        note,
      });
      continue;
    }
    conversation = await changeChats(then, async (work) => {
      // Stored as already read, so that no channel is asked to send the past.
      const authored = who !== "customer" && {
        direction: "out",
        author: team[who],
        status: "read",
      };
      const message = { externalId: `demo-${randomUUID()}`, body: what, ...authored };
      const [{ chat }] = await storeArrivals(work, businessId, [{ ...arrival, message }]);
      if (authored) chat.apply(reply, { actorId: team[who].id });
      if (page) {
        const details = { pageTitle: page.title, visitorLeftAt: toIso(work.now) };
        chat.set({ currentPageUrl: `https://shop.example${page.path}`, details });
      }
      return chat;
    });
  }
  await updateContact(app.db, conversation.contact, { tags });
  if (ticket) {
    await openTicket(app, team.ana, { conversationId: conversation.id, subject: ticket, body: "" });
  }
};

/** Plays each story through the real services, at the times at which it happened. */
export const seedInbox = async (app, teams) => {
  for (const [name, stories] of Object.entries(STORIES)) {
    for (const story of stories) await playStory(app, teams[name], story);
  }
};

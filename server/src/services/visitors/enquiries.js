import { randomUUID } from "node:crypto";
import { toIso } from "#core/time";
import { visitorSender } from "../../channels/web/visitors.js";
import { hashToken } from "../../platform/secrets.js";
import { storeArrivals } from "../chats/ingest.js";
import { changeChats } from "../chats/work.js";
import { addTicket } from "../tickets.js";
import { saveTypedDetails } from "./details.js";

// A form has no client id, so the same words on the same day count as one double click.
const fingerprintOf = (now, { name, email, subject, message }) =>
  hashToken(JSON.stringify([toIso(now).slice(0, 10), name, email, subject, message]));

/**
 * Stores an enquiry as a ticket and a waiting email chat. It joins the contact of the widget's
 * `visitorId`, or else a new one: the typed address proves nothing, so it never picks the contact.
 */
export const receiveEnquiry = (app, { businessId, visitorId }, enquiry) =>
  changeChats(app, async (work) => {
    const { name, email, subject, message: body } = enquiry;
    const [arrived] = await storeArrivals(work, businessId, [
      {
        channel: "email",
        sender: visitorId ? visitorSender(visitorId) : { keys: [], fallbackName: email },
        threadKey: randomUUID(),
        subject,
        message: { externalId: `enquiry:${fingerprintOf(work.now, enquiry)}`, body },
      },
    ]);
    if (!arrived) return;
    const { chat } = arrived;
    chat.set({ details: { ...chat.conversation.details, replyAddress: email } });
    await saveTypedDetails(app, work, chat.conversation, { name, email });
    await addTicket(app, work, chat, { source: "web_form", subject, body });
  });

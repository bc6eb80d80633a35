import * as z from "zod";
import { LIMITS } from "../limits.js";
import { id, paging, words } from "./common.js";

export const TICKET_STATUSES = ["open", "resolved"];

/** For text that may end up in a mail header, where a line break would start another header. */
export const oneLine = (schema) =>
  z
    .string()
    .transform((text) => text.replace(/[\s\p{Cc}]+/gu, " ").trim())
    .pipe(schema);

export const ticketSubject = oneLine(words(LIMITS.ticketSubject, "Give the ticket a subject."));

export const ticketFields = z.object({
  subject: ticketSubject,
  body: z
    .string()
    .trim()
    .max(LIMITS.messageText, `Use at most ${LIMITS.messageText} characters.`)
    .default(""),
});

export const openTicketBody = ticketFields.extend({ conversationId: id, clientId: id.optional() });

export const ticketsQuery = z.object({ status: z.enum(TICKET_STATUSES).optional(), ...paging });

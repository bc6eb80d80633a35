import * as z from "zod";
import { LIMITS } from "#core/limits";
import { email, id, webLink, words } from "#core/schemas/common";
import { oneLine, ticketSubject } from "#core/schemas/tickets";
import { shorten } from "#core/text";

const LONGEST_TITLE = 200;
const SUBJECT_WHEN_EMPTY = "Website enquiry";

const token = z.string().max(200);

const clientId = z.string().regex(/^[\w-]{8,64}$/, "Not a valid client id.");

const name = oneLine(
  z.string().max(LIMITS.visitorName, `Use at most ${LIMITS.visitorName} characters.`),
).optional();

export const siteOrigin = webLink.transform((link) => new URL(link).origin);

// Query strings and fragments often hold personal details and one-use tokens.
const pageAddress = webLink.transform((link) => {
  const { origin, pathname } = new URL(link);
  return origin + pathname;
});

export const page = z.object({
  url: pageAddress,
  title: z.string().transform((title) => shorten(title.trim(), LONGEST_TITLE)),
});

export const sessionRequest = z.object({ token: token.optional() });

export const handshake = z.object({ businessId: id, token });

export const visitorMessage = z.object({
  token,
  clientId,
  body: words(LIMITS.messageText, "Write a message."),
  // An address that we cannot show must not cost the visitor their message.
  page: page.optional().catch(undefined),
});

export const receipt = z.object({ seq: z.int32().min(0), status: z.enum(["delivered", "read"]) });

export const historyRequest = z.object({ before: z.int32().min(1).optional() });

export const uploadQuery = z.object({ clientId });

export const downloadQuery = z.object({ until: z.string().max(20), key: z.string().max(100) });

export const visitorDetails = z.object({ token, name, email });

export const enquiry = z.object({
  name,
  email: z.string("Enter your email address.").pipe(email),
  subject: z
    .string()
    .optional()
    .transform((subject) => subject?.trim() || SUBJECT_WHEN_EMPTY)
    .pipe(ticketSubject),
  // A form post sends each line break as two characters.
  message: z
    .string("Write a message.")
    .transform((text) => text.replaceAll("\r\n", "\n"))
    .pipe(words(LIMITS.messageText, "Write a message.")),
});

export const visitorEnquiry = enquiry.extend({ token });

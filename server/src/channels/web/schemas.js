import * as z from "zod";
import { LIMITS } from "#core/limits";
import { id, webLink, words } from "#core/schemas/common";
import { shorten } from "#core/text";

const LONGEST_TITLE = 200;

const token = z.string().max(200);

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
  clientId: z.string().regex(/^[\w-]{8,64}$/, "Not a valid client id."),
  body: words(LIMITS.messageText, "Write a message."),
  // An address that we cannot show must not cost the visitor their message.
  page: page.optional().catch(undefined),
});

export const receipt = z.object({ seq: z.int32().min(0), status: z.enum(["delivered", "read"]) });

import * as z from "zod";
import { LIMITS } from "../limits.js";
import { toIso } from "../time.js";

export const id = z.guid("Not a valid id.").toLowerCase();

// PostgreSQL has no year 0, and an ISO string changes its form after the year 9999.
const isInOurEra = (year) => year >= 1000 && year < 3000;

export const instant = z.iso
  .datetime({ offset: true, error: "Not an ISO date and time." })
  .refine((text) => isInOurEra(new Date(text).getUTCFullYear()), "That date is too far away.")
  .transform(toIso);

// Any script, but none of the marks with which a mail header would read it as another address.
const ADDRESS = /^(?!.*[<>(),;:[\]\\\p{Cc}])[^\s@"]{1,64}@[^\s@"]+$/u;

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: ADDRESS, error: "Enter a valid email address." }));

export const words = (max, whenEmpty) =>
  z.string(whenEmpty).trim().min(1, whenEmpty).max(max, `Use at most ${max} characters.`);

export const webLink = z
  .url({ protocol: /^https?$/, error: "Links start with http:// or https://." })
  .max(2000);

export const paging = {
  cursor: z.string().max(300).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageSize).default(40),
};

/** Path parameters that are all ids. */
export const idParams = (...names) => z.object(Object.fromEntries(names.map((name) => [name, id])));

/** A route under a business whose path has an `:id`. */
export const itemParams = idParams("businessId", "id");

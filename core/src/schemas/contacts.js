import * as z from "zod";
import { storedPhone } from "../phones.js";
import { CHANNELS } from "../views.js";
import { email, instant, paging, words } from "./common.js";

export const CONTACT_LIMITS = { name: 200, tag: 40, tags: 30, notes: 10_000, subject: 200 };

const blankAsNull = (schema) =>
  z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(schema.nullable())
    .nullable();

/** Lower case, so that a campaign to "vip" cannot miss those tagged "VIP". */
export const tag = words(CONTACT_LIMITS.tag, "Name the tag.")
  .toLowerCase()
  .overwrite((text) => text.replace(/\s+/g, " "));

const typedPhone = z.string().max(60, "That is too long for a phone number.");

const phoneFrom = (country) =>
  typedPhone
    .transform((text) => storedPhone(text, country))
    .pipe(z.string("Enter a full phone number, such as +44 7400 123456."));

const fieldsWith = (phone) => ({
  name: words(CONTACT_LIMITS.name, "Enter a name."),
  phone: blankAsNull(phone),
  email: blankAsNull(email),
  tags: z
    .array(tag)
    .max(CONTACT_LIMITS.tags, `Use at most ${CONTACT_LIMITS.tags} tags.`)
    .transform((tags) => [...new Set(tags)]),
  notes: z.string().max(CONTACT_LIMITS.notes, `Use at most ${CONTACT_LIMITS.notes} characters.`),
  optedOut: z.boolean(),
});

const needingOnlyName = (fields) => z.object(fields).partial().required({ name: true });

/** A contact, with its phone in the stored form. National numbers are read as `country`'s. */
export const contactIn = (country) => needingOnlyName(fieldsWith(phoneFrom(country)));

// A request's phone stays as typed until the business, and so its country, is known.
export const newContactBody = needingOnlyName(fieldsWith(typedPhone));

export const contactChangesBody = newContactBody.partial();

/** The app's form, in which the tags are one line with commas between them. */
export const contactForm = newContactBody.omit({ optedOut: true }).extend({
  tags: z.string().transform((line, context) => {
    const typed = line.split(",").filter((text) => text.trim());
    const { data, error } = newContactBody.shape.tags.safeParse(typed);
    if (error) context.addIssue(error.issues[0].message);
    return data;
  }),
});

export const contactsQuery = z.object({
  q: z.string().trim().max(200).optional(),
  tag: z.string().trim().toLowerCase().max(100).optional(),
  ...paging,
});

export const pageQuery = z.object(paging);

export const removalsQuery = pageQuery.extend({ since: instant.optional() });

const emailSubject = words(CONTACT_LIMITS.subject, "Write a subject.").overwrite((text) =>
  text.replace(/\s+/g, " "),
);

export const startChatBody = z.object({
  channel: z.enum(CHANNELS),
  subject: emailSubject.optional(),
});

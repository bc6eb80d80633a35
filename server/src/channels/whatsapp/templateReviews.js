// What the platform says about templates: the rows of its list, and its webhooks.
import * as z from "zod";
import { TEMPLATE_CATEGORIES } from "#core/templates";
import { ifValid, platformId, text, validOnes } from "./lenient.js";

export const DELETED = {
  status: "disabled",
  rejectedReason: "It was deleted from the WhatsApp account.",
};

// FLAGGED and LOCKED leave a template as usable as it was. Only the list can tell what
// UNARCHIVED returns it to.
const STATES = new Map(
  Object.entries({
    APPROVED: { status: "approved" },
    REINSTATED: { status: "approved" },
    PENDING: { status: "pending" },
    IN_APPEAL: { status: "pending" },
    REJECTED: { status: "rejected", rejectedReason: "WhatsApp gave no reason." },
    PAUSED: { status: "paused", rejectedReason: "WhatsApp paused it after poor feedback." },
    DISABLED: { status: "disabled", rejectedReason: "WhatsApp disabled it after poor feedback." },
    ARCHIVED: { status: "disabled", rejectedReason: "WhatsApp archived it as unused." },
    LIMIT_EXCEEDED: { status: "rejected", rejectedReason: "The account has too many templates." },
    PENDING_DELETION: DELETED,
    DELETED,
  }),
);

const WRONG_CATEGORY = "Its content does not fit its category";
const REASONS = new Map(
  Object.entries({
    ABUSIVE_CONTENT: "Its content breaks WhatsApp's policies",
    PROMOTIONAL: "Its promotional content breaks WhatsApp's policies",
    SCAM: "WhatsApp took it for a scam",
    INCORRECT_CATEGORY: WRONG_CATEGORY,
    TAG_CONTENT_MISMATCH: WRONG_CATEGORY,
    INVALID_FORMAT: "Its format is not valid",
  }),
);

/** `{ status, rejectedReason }` for one of the platform's states, or undefined if it means neither. */
export const reviewOf = (state, reason, ...prose) => {
  const known = STATES.get(state);
  if (!known?.rejectedReason) return known && { ...known, rejectedReason: null };
  const named = REASONS.has(reason) ? `${REASONS.get(reason)} (${reason}).` : reason;
  const given = [reason !== "NONE" && named, ...prose].filter(Boolean).join(" ");
  return { ...known, rejectedReason: given || known.rejectedReason };
};

export const category = z.string().toLowerCase().pipe(z.enum(TEMPLATE_CATEGORIES));

const language = z.string().transform((code) => code.replace("-", "_"));

const named = z.object({
  message_template_id: platformId,
  message_template_name: z.string().catch(""),
  message_template_language: language.catch(""),
});

const eventFrom = (fields, changesOf) =>
  named.extend(fields).transform((value) => ({
    externalId: value.message_template_id,
    name: value.message_template_name,
    language: value.message_template_language,
    changes: changesOf(value),
  }));

/** By webhook field. An event without `changes` says only that the list should be read again. */
export const TEMPLATE_EVENTS = {
  message_template_status_update: eventFrom(
    {
      event: z.string().refine((event) => STATES.has(event) || event === "UNARCHIVED"),
      reason: text,
      message_template_category: ifValid(category),
      rejection_info: ifValid(z.object({ reason: text, recommendation: text })),
      other_info: ifValid(z.object({ description: text })),
    },
    ({ event, reason, rejection_info: why, other_info: info, message_template_category: now }) => {
      const review = reviewOf(event, reason, why?.reason, why?.recommendation, info?.description);
      return review && { ...review, ...(now && { category: now }) };
    },
  ),
  // `new_category` is the current one, also in a warning of a change to come.
  template_category_update: eventFrom({ new_category: category }, (value) => ({
    category: value.new_category,
  })),
  message_template_components_update: eventFrom({}, () => undefined),
};

const component = z.object({
  type: z.string().toUpperCase(),
  format: text,
  text,
  add_security_recommendation: ifValid(z.boolean()),
  code_expiration_minutes: ifValid(z.number()),
  buttons: validOnes(z.object({ type: z.string().toUpperCase(), text, url: text })),
});

const PLAIN_PARTS = ["HEADER", "BODY", "FOOTER", "BUTTONS"];
const PLAIN_BUTTONS = ["URL", "QUICK_REPLY", "PHONE_NUMBER", "OTP"];

const limitationOf = (components) => {
  const [needed] = components.flatMap(({ type, format = "TEXT", buttons }) => [
    ...(PLAIN_PARTS.includes(type) ? [] : [type]),
    ...(format === "TEXT" ? [] : [`${format} header`]),
    ...buttons.filter((b) => !PLAIN_BUTTONS.includes(b.type)).map((b) => `${b.type} button`),
  ]);
  const part = needed?.toLowerCase().replaceAll("_", " ");
  return part ? `This inbox cannot fill in its ${part}.` : null;
};

const listed = z
  .object({
    id: platformId,
    name: z.string(),
    language,
    category,
    status: z.string(),
    rejected_reason: text,
    components: validOnes(component),
  })
  .transform(({ id, status, rejected_reason: reason, components, ...identity }) => {
    const part = (type) => components.find((candidate) => candidate.type === type);
    const isCode = identity.category === "authentication";
    return {
      ...identity,
      ...(reviewOf(status, reason) ?? {
        status: "disabled",
        rejectedReason: `WhatsApp lists it as ${status}.`,
      }),
      externalId: id,
      header: part("HEADER")?.text ?? null,
      body: part("BODY")?.text ?? "",
      footer: part("FOOTER")?.text ?? null,
      // The platform lists a code's button as a link, whose variable repeats the body's.
      buttons: (part("BUTTONS")?.buttons ?? []).map(({ text: label = "", url }) =>
        url && !isCode ? { label, url } : { label },
      ),
      options: isCode
        ? {
            securityAdvice: part("BODY")?.add_security_recommendation ?? false,
            expiryMinutes: part("FOOTER")?.code_expiration_minutes ?? null,
          }
        : {},
      limitation: limitationOf(components),
    };
  });

/** Rows of the platform's list as template fields. */
export const readListedTemplates = (rows) => validOnes(listed).parse(rows);

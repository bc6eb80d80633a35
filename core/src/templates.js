export const TEMPLATE_CATEGORIES = ["marketing", "utility", "authentication"];

export const TEMPLATE_LIMITS = {
  name: 512,
  header: 60,
  body: 1024,
  footer: 60,
  buttons: 2,
  buttonLabel: 25,
  link: 2000,
  code: 15,
  expiryMinutes: 90,
};

// Templates written in Meta's own tools may name their variables instead of numbering them.
const VARIABLE = /\{\{(\w+)\}\}/g;

const isNumber = (name) => /^\d+$/.test(name);

/** The text's distinct variables: numbered ones in their order, named ones as they appear. */
export const variablesIn = (text) => {
  const names = [...new Set((text ?? "").match(VARIABLE))].map((found) => found.slice(2, -2));
  return names.every(isNumber) ? names.sort((a, b) => a - b) : names;
};

/**
 * Everything that a sender fills in, each `{ part, index, name }`. Its value is
 * `variables[part][index]`. A link's slot also has `button`, that button's position.
 */
export const slotsOf = ({ header, body, buttons = [] }) => {
  const inPart = (part, slots) => slots.map((slot, index) => ({ part, index, ...slot }));
  const inText = (text, more) => variablesIn(text).map((name) => ({ name, ...more }));
  return [
    ...inPart("header", inText(header)),
    ...inPart("body", inText(body)),
    ...inPart(
      "links",
      buttons.flatMap(({ url }, button) => inText(url, { button })),
    ),
  ];
};

export const valueIn = (variables, { part, index }) => variables?.[part]?.[index] ?? "";

/** `variables` with `valueFor(slot)` in each of the template's slots. */
export const variablesFrom = (template, valueFor) => {
  const variables = { header: [], body: [], links: [] };
  for (const slot of slotsOf(template)) variables[slot.part].push(valueFor(slot));
  return variables;
};

export const blankVariables = (template) => variablesFrom(template, () => "");

/** Escapes what a link cannot hold, and leaves alone what is already escaped. */
export const escapeForLink = (value) =>
  value.replace(/[^\w\-.~:/?#[\]@!$&'()*+,;=%]+/gu, (text) =>
    /\p{Surrogate}/u.test(text) ? "" : encodeURIComponent(text),
  );

/** `{ header, body, footer, buttons }` as the customer reads them. A blank stays as `{{1}}`. */
export const renderTemplate = (template, variables) => {
  const slots = slotsOf(template);
  const fill = (text, part, button) =>
    text?.replace(VARIABLE, (placeholder, name) => {
      const slot = slots.find((s) => s.part === part && s.name === name && s.button === button);
      const value = valueIn(variables, slot).trim();
      return (part === "links" ? escapeForLink(value) : value) || placeholder;
    });
  return {
    header: fill(template.header, "header") || null,
    body: fill(template.body, "body"),
    footer: template.footer || null,
    buttons: (template.buttons ?? []).map(({ label, url }, button) => ({
      label,
      ...(url && { url: fill(url, "links", button) }),
    })),
  };
};

/** WhatsApp words an authentication template itself. This is its English wording. */
export const authenticationContent = ({ securityAdvice, expiryMinutes }) => ({
  header: null,
  body: `{{1}} is your verification code.${securityAdvice ? " For your security, do not share this code." : ""}`,
  footer: expiryMinutes ? `This code expires in ${expiryMinutes} minutes.` : null,
  buttons: [{ label: "Copy code" }],
});

export const isEditable = ({ status }) => status === "draft" || status === "rejected";

export const isDeletable = ({ status, externalId }) => status === "draft" && !externalId;

/** `{ code, message }`, or null if the template may go to this contact (or to anyone). */
export const whyNotSendable = (template, contact) => {
  if (template.status !== "approved") {
    const message = `Only an approved template can be sent. ${template.rejectedReason ?? ""}`;
    return { code: "template_not_approved", message: message.trim() };
  }
  if (template.limitation) return { code: "template_unsupported", message: template.limitation };
  return whyOptedOut(template.category, contact);
};

export const whyOptedOut = (category, contact) =>
  category === "marketing" && contact?.optedOut
    ? { code: "opted_out", message: "This contact has opted out of marketing messages." }
    : null;

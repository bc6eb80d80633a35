import { randomUUID } from "node:crypto";
import { toIso } from "#core/time";
import { insertContacts } from "../../src/repositories/contacts.js";

/** Stores `count` contacts with numbers. `fieldsOf(index)` gives each one's other fields. */
export const addContacts = async (app, business, count, fieldsOf = () => {}) => {
  const contacts = Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    businessId: business.id,
    name: `Guest ${index}`,
    phone: `+${447400500000 + index}`,
    createdAt: toIso(app.clock.now()),
    ...fieldsOf(index),
  }));
  await insertContacts(app.db, contacts);
  return contacts;
};

/** The body of a Confirm for everyone, with their name in the template's one variable. */
export const campaignOf = (template, fields) => ({
  clientId: randomUUID(),
  audienceType: "all",
  templateId: template.id,
  variables: { body: ["{{name}}"] },
  ...fields,
});

/** How many messages the platform accepted for each of the contacts. */
export const timesSent = (line, contacts) => contacts.map((one) => line.sentTo(one).length);

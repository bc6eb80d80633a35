// What the platform, or an import, does for the admin's screens.
import { addContacts } from "../../../server/test/support/campaigns.js";
import { approvedTemplate } from "../../../server/test/support/templates.js";

export const approve = (_, teams, business, fields) =>
  approvedTemplate(teams.get(business.id), fields);

export const reject = async (_, teams, business, name, reason) => {
  const { ana, whatsapp } = teams.get(business.id);
  const { items } = await ana.api.get("/templates");
  const { externalId } = items.find((template) => template.name === name);
  await whatsapp.templates.review(externalId, "REJECTED", { rejection_info: { reason } });
};

export const sentTo = (_, teams, business, customer) =>
  teams.get(business.id).whatsapp.sentTo(customer);

export const addTagged = ({ app }, _, business, { tag, count, optedOut }) =>
  addContacts(app, business, count, (index) => ({ tags: [tag], optedOut: index < optedOut }));

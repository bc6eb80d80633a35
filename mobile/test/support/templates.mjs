import { approvedTemplate } from "../../../server/test/support/templates.js";

export const approve = (_, teams, business, fields) =>
  approvedTemplate(teams.get(business.id), fields);

export const sentTo = (_, teams, business, customer) =>
  teams.get(business.id).whatsapp.sentTo(customer);

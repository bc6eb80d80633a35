import { approvedTemplate } from "../../../server/test/support/templates.js";

export const addTemplate = (world, teams, business, fields) =>
  approvedTemplate(teams.get(business.id), fields);

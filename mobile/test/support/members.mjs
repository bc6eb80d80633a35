import { removeMember } from "../../../server/src/services/team.js";

export const remove = ({ app }, _, business, { email }) =>
  removeMember(app, { businessId: business.id, email });

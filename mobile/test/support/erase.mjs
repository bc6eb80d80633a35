import { erasePerson } from "../../../server/src/services/contactFiles/erase.js";

export const erase = ({ app }, _, { businessId, contactId }) =>
  erasePerson(app, { businessId, person: contactId });

import { itemParams as params } from "#core/schemas/common";
import * as schemas from "#core/schemas/contacts";
import * as contacts from "../../services/contacts/contacts.js";
import { listRemovals } from "../../services/contacts/removals.js";
import { startChat } from "../../services/contacts/startChat.js";

export default (http, app) => {
  http.get(
    "/contacts",
    { schema: { summary: "List or search the contacts", querystring: schemas.contactsQuery } },
    ({ member, query }) => contacts.listContacts(app, member.businessId, query),
  );

  http.post(
    "/contacts",
    { schema: { summary: "Add a contact", body: schemas.newContactBody } },
    ({ member, body }) => contacts.addContact(app, member.businessId, body),
  );

  http.get(
    "/contacts/removals",
    {
      schema: {
        summary: "The ids of erased and merged contacts, oldest first",
        querystring: schemas.removalsQuery,
      },
    },
    ({ member, query }) => listRemovals(app, member.businessId, query),
  );

  http.get("/contacts/:id", { schema: { summary: "One contact", params } }, ({ member, params }) =>
    contacts.requireContact(app.db, member.businessId, params.id),
  );

  http.patch(
    "/contacts/:id",
    { schema: { summary: "Change a contact", params, body: schemas.contactChangesBody } },
    ({ member, params, body }) => contacts.changeContact(app, member.businessId, params.id, body),
  );

  http.get(
    "/contacts/:id/conversations",
    { schema: { summary: "A contact's chats", params, querystring: schemas.pageQuery } },
    ({ member, params, query }) =>
      contacts.listContactChats(app, member.businessId, params.id, query),
  );

  http.post(
    "/contacts/:id/conversations",
    { schema: { summary: "Start a chat with a contact", params, body: schemas.startChatBody } },
    ({ member, params, body }) => startChat(app, member, params.id, body),
  );
};

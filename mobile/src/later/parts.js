// Metro puts whatever two lazy chunks share, such as zod, into the first download. So all the
// parts are one chunk, in which each runs when it is first asked for.
export const PARTS = {
  authForms: () => require("../screens/auth/forms"),
  chatForms: () => require("../screens/conversation/forms"),
  contacts: () => require("../screens/contacts"),
  manage: () => require("../navigation/manageScreens"),
  notifications: () => require("../screens/notifications"),
  settings: () => require("../screens/settings"),
  templateForm: () => require("../screens/conversation/templates/TemplateForm"),
  ticketForm: () => require("../components/OpenTicketForm"),
  tickets: () => require("../screens/tickets"),
};

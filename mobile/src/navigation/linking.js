import { getStateFromPath } from "@react-navigation/native";
import { createURL } from "expo-linking";
import { Linking } from "react-native";
import { routesTo } from "../hooks/places";
import { contactsLinks } from "./ContactsStack";
import { manageLinks } from "./ManageStack";
import { settingsLinks } from "./SettingsStack";
import { ticketsLinks } from "./TicketsStack";

const config = {
  screens: {
    Tabs: {
      path: "b/:businessId",
      screens: {
        Inbox: "inbox",
        Contacts: contactsLinks,
        Tickets: ticketsLinks,
        Manage: manageLinks,
        Settings: settingsLinks,
      },
    },
    Conversation: "b/:businessId/chat/:conversationId",
    NotificationSettings: "b/:businessId/notifications",
    NotificationDecisions: "b/:businessId/notifications/decisions",
    ContactDetail: "b/:businessId/contact/:contactId",
  },
};

/** From a linked chat or contact, Back leads to that business's Inbox. */
const withInboxBeneath = (path, options) => {
  const state = getStateFromPath(path, options);
  const [route] = state?.routes ?? [];
  if (!route || route.name === "Tabs") return state;
  return { routes: [...routesTo({ businessId: route.params.businessId }), route] };
};

const LINKING = {
  prefixes: [createURL("/")],
  config,
  getStateFromPath: withInboxBeneath,
  // A reset, so that a link into another business replaces the whole stack.
  getActionFromState: () => undefined,
};

// Undefined leaves it to the link that launched the app.
let keptUrl;

/**
 * Keeps a link that arrives while nobody is signed in, until the returned function is called. After
 * a sign-out, the link that launched the app has had its turn.
 */
export const keepLinks = ({ afterSignOut }) => {
  keptUrl = afterSignOut ? null : undefined;
  const listening = Linking.addEventListener("url", ({ url }) => (keptUrl = url));
  return () => listening.remove();
};

/** The `linking` options, starting at the kept link if there is one. */
export const takeLinking = () => {
  const url = keptUrl;
  keptUrl = undefined;
  return url === undefined ? LINKING : { ...LINKING, getInitialURL: () => url };
};

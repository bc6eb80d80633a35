import { getStateFromPath } from "@react-navigation/native";
import * as Linking from "expo-linking";
import { routesTo } from "../hooks/places";
import { settingsLinks } from "./SettingsStack";
import { ticketsLinks } from "./TicketsStack";

const config = {
  screens: {
    Tabs: {
      path: "b/:businessId",
      screens: { Inbox: "inbox", Tickets: ticketsLinks, Settings: settingsLinks },
    },
    Conversation: "b/:businessId/chat/:conversationId",
  },
};

/** From a linked chat, Back leads to that business's Inbox. */
const withInboxBeneath = (path, options) => {
  const state = getStateFromPath(path, options);
  const [route] = state?.routes ?? [];
  return route?.name === "Conversation" ? { routes: routesTo(route.params) } : state;
};

export const linking = {
  prefixes: [Linking.createURL("/")],
  config,
  getStateFromPath: withInboxBeneath,
  // A reset, so that a link into another business replaces the whole stack.
  getActionFromState: () => undefined,
};

import { createNavigationContainerRef } from "@react-navigation/native";

export const navigationRef = createNavigationContainerRef();

let pendingPlace = null;

/** The routes of a business's Inbox, with a chat on top of it if one is named. */
export const routesTo = ({ businessId, conversationId }) => [
  { name: "Tabs", params: { businessId }, state: { routes: [{ name: "Inbox" }] } },
  ...(conversationId ? [{ name: "Conversation", params: { businessId, conversationId } }] : []),
];

/** Opens `{ businessId, conversationId? }` from anywhere. Before sign-in, it opens afterwards. */
export const openPlace = (place) => {
  pendingPlace = navigationRef.isReady() ? null : place;
  if (pendingPlace) return;
  const routes = routesTo(place);
  navigationRef.resetRoot({ index: routes.length - 1, routes });
};

export const openPendingPlace = () => pendingPlace && openPlace(pendingPlace);

/**
 * From one business's Inbox to another's. The two routes keep their keys, so the navigators and
 * the tab bar stay mounted and nothing animates. The other tabs start afresh.
 */
export const switchBusiness = (businessId) => {
  const [{ key, state }] = navigationRef.getRootState().routes;
  // A route remembers the link that opened it, which would keep the old business in the address.
  const { path: _, ...inbox } = state.routes.find(({ name }) => name === "Inbox");
  const tabs = { key, name: "Tabs", params: { businessId }, state: { routes: [inbox] } };
  navigationRef.resetRoot({ routes: [tabs] });
};

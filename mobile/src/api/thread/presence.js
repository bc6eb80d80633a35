import { replaceEqualDeep } from "@tanstack/react-query";
import { EVENTS } from "#core/events";
import { LIVE } from "../live";

const byAccount = new WeakMap();

const groupByChat = (viewers) => {
  const chats = {};
  for (const { conversationId, ...viewer } of viewers) (chats[conversationId] ??= []).push(viewer);
  return chats;
};

/** Who has which chat open in the joined business. It is never stored, as it is true only now. */
export const presenceOf = (live) => byAccount.get(live);

export const syncPresence = ({ live }) => {
  const listeners = new Set();
  let chats = {};
  const replace = ({ viewers = [] } = {}) => {
    // A chat whose viewers are the same keeps its array, so its row is not drawn again.
    chats = replaceEqualDeep(chats, groupByChat(viewers));
    listeners.forEach((listener) => listener());
  };
  byAccount.set(live, {
    viewersOf: (conversationId) => chats[conversationId],
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  });
  return [LIVE.joined, EVENTS.presenceChanged, LIVE.disconnected].map((event) =>
    live.on(event, replace),
  );
};

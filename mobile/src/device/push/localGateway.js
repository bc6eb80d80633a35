import { createTaps } from "./taps";

/**
 * The PushGateway in memory, for tests. `gateway.js` (Notifee) and `gateway.web.js` (Web Push)
 * have the same functions, and this one adds `fire` and the fields at its top.
 */
export const createLocalGateway = () => {
  const { tap, onOpen } = createTaps();
  const tray = new Map();
  const gateway = {
    token: null,
    badge: 0,
    granted: "granted",
    /** A tap on a notification that carries `{ businessId, conversationId }`. */
    fire: tap,

    /** From now on this device shows the notifications of the person whom `token` names. */
    register: async (token) => void (gateway.token = token),
    /** Shows no more, and removes what is on show. */
    unregister: async () => {
      Object.assign(gateway, { token: null, badge: 0 });
      tray.clear();
    },
    /** Calls `handler({ businessId, conversationId })` for each tap, also one that opened the app. */
    onOpen,
    /** "granted", "denied", "unasked" or "unsupported". */
    permission: async () => gateway.granted,
    askPermission: async () => gateway.granted,
    /** Replaces any notification with the same `tag`. */
    show: async (notification) => void (gateway.token && tray.set(notification.tag, notification)),
    /** Each with its `tag`, `kind`, `businessId`, `conversationId` and `at`. */
    shown: async () => [...tray.values()],
    clear: async (tags) => tags.forEach((tag) => tray.delete(tag)),
    setBadge: async (count) => void (gateway.badge = count),
  };
  return gateway;
};

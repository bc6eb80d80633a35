// Shared by the page and the service worker.
import { createStore, del, get, set } from "idb-keyval";

const store = createStore("notifications", "device");

/** The person whose notifications this browser shows. */
export const trayOwner = {
  get: () => get("owner", store),
  set: (token) => set("owner", token, store),
  remove: () => del("owner", store),
};

export const showIn = async (registration, { title, body, badge: _, ...data }) => {
  const { tag, at } = data;
  const same = await registration.getNotifications({ tag });
  // An open page hears of it by socket and by push, and should ring once.
  const renotify = !same.some((shown) => shown.data.at >= at);
  // Safari does not replace by tag.
  if (renotify) same.forEach((shown) => shown.close());
  await registration.showNotification(title, { body, tag, data, renotify, timestamp: at });
};

/** Only an installed app has an icon to badge, and the browser may still refuse. */
export const setIconBadge = async (count) => navigator.setAppBadge?.(count).catch(() => {});

// Shared by the page and the service worker.
import { createStore, del, get, set } from "idb-keyval";

const store = createStore("notifications", "device");

/** The person whose notifications this browser shows. */
export const trayOwner = {
  get: () => get("owner", store),
  set: (token) => set("owner", token, store),
  remove: () => del("owner", store),
};

// Pushes are handled side by side, and Chromium loses track of a notification that it is still
// putting up when the tray is read.
const inTurn =
  (work) =>
  (...args) =>
    navigator.locks.request("tray", () => work(...args));

export const listIn = inTurn((registration) => registration.getNotifications());

export const showIn = inTurn(async (registration, notification) => {
  const { tag } = notification;
  const same = await registration.getNotifications({ tag });
  // An open page hears of it by socket and by push, and pushes can overtake each other. Each push
  // has to show something, so a late one shows the newest again, without a sound.
  const newest = same.find(({ data }) => data.at >= notification.at)?.data ?? notification;
  const { title, body, at: timestamp } = newest;
  const renotify = newest === notification;
  await registration.showNotification(title, { body, tag, timestamp, renotify, data: newest });
  // Not every browser replaces by tag. They are listed oldest first.
  for (const old of (await registration.getNotifications({ tag })).slice(0, -1)) old.close();
});

/** Only an installed app has an icon to badge, and the browser may still refuse. */
export const setIconBadge = async (count) => navigator.setAppBadge?.(count).catch(() => {});

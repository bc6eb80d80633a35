import { setIconBadge, showIn, trayOwner } from "../src/device/push/browserTray.js";

const receive = async (notification) => {
  // The server may not have heard yet of a sign-out that happened offline.
  if (notification.userId !== (await trayOwner.get())) return;
  await showIn(self.registration, notification);
  if (notification.badge !== undefined) await setIconBadge(notification.badge);
};

const isApp = ({ url }) => /^\/(b\/|$)/.test(new URL(url).pathname);

const open = async ({ businessId, conversationId }) => {
  const windows = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  const app = windows.find(isApp);
  if (!app) {
    const screen = conversationId ? `chat/${conversationId}` : "inbox";
    return self.clients.openWindow(`/b/${businessId}/${screen}`);
  }
  // A message rather than a navigation, which would reload the page.
  app.postMessage({ open: { businessId, conversationId } });
  return app.focus();
};

self.addEventListener("push", (event) => event.waitUntil(receive(event.data.json())));

self.addEventListener("notificationclick", (event) => {
  event.notification.close();
  event.waitUntil(open(event.notification.data));
});

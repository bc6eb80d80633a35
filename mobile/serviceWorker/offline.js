import { createHandlerBoundToURL, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

// The server has pages of its own beside the app, so only these addresses get the app's shell.
const APP_ADDRESSES = [/^\/(\?|$)/, /^\/b\//];

// The build puts in every file of the web app, each with a hash of its contents.
precacheAndRoute(self.APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL("/index.html"), { allowlist: APP_ADDRESSES }),
);

// A waiting worker outlives reloads, so a tab that is never closed would never get a new build.
self.addEventListener("install", () => self.skipWaiting());
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

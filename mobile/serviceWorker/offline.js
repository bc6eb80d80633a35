import { createHandlerBoundToURL, getCacheKeyForURL, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

// The server has pages of its own beside the app, so only these addresses get the app's shell.
const APP_ADDRESSES = [/^\/(\?|$)/, /^\/b\//];

const BUNDLES = "/_expo/static/";
const PREVIOUS_BUILD = "previous-build";

// The build puts in every file of the web app, each with a hash of its contents.
precacheAndRoute(self.APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL("/index.html"), { allowlist: APP_ADDRESSES }),
);

// An open tab still runs the build before, and may yet ask for one of that build's lazy screens.
const keepPreviousBundles = async () => {
  await caches.delete(PREVIOUS_BUILD);
  const name = (await caches.keys()).find((key) => key.startsWith("workbox-precache"));
  if (!name) return;
  const [current, previous] = await Promise.all([caches.open(name), caches.open(PREVIOUS_BUILD)]);
  for (const request of await current.keys()) {
    const { pathname } = new URL(request.url);
    if (pathname.startsWith(BUNDLES) && !getCacheKeyForURL(pathname))
      await previous.put(request, await current.match(request));
  }
};
registerRoute(
  ({ url }) => url.pathname.startsWith(BUNDLES),
  async ({ request }) => (await caches.match(request)) ?? fetch(request),
);

// A waiting worker outlives reloads, so a tab that is never closed would never get a new build.
self.addEventListener("install", (event) =>
  event.waitUntil(keepPreviousBundles().then(() => self.skipWaiting())),
);
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

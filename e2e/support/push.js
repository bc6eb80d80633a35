import { until } from "../../server/test/support/until.js";
import { fillSignIn, newPage } from "./browser.js";

// The one part that is faked: a browser would ask its maker's push service for this.
const subscribeAs = (subscription) => {
  const held = (key) =>
    key && {
      toJSON: () => subscription,
      options: { applicationServerKey: Uint8Array.fromBase64(key, { alphabet: "base64url" }) },
      unsubscribe: async () => localStorage.removeItem("subscribed"),
    };
  PushManager.prototype.getSubscription = async () => held(localStorage.getItem("subscribed"));
  PushManager.prototype.subscribe = async ({ applicationServerKey }) => {
    localStorage.setItem("subscribed", applicationServerKey);
    return held(applicationServerKey);
  };
};

// Under the app's own lock, as a reading can make Chromium forget a notification on its way up.
const readTray = () =>
  navigator.locks.request("tray", async () =>
    (await self.registration.getNotifications()).map(({ title, body }) => `${title}: ${body}`),
  );

// A made-up click may neither extend the worker's life nor open or focus a window.
const clickInWorker = async (tag) => {
  const [notification] = await self.registration.getNotifications({ tag });
  let opened = null;
  let done;
  self.clients.openWindow = async (url) => void (opened = url);
  self.WindowClient.prototype.focus = async () => {};
  const event = new self.NotificationEvent("notificationclick", { notification });
  event.waitUntil = (promise) => (done = promise);
  self.dispatchEvent(event);
  await done;
  return opened;
};

/** A browser that allows notifications and subscribes as `device`, with `person` signed in. */
export const openPushBrowser = async (browser, { url }, person, device, options) => {
  const page = await newPage(browser, options);
  const context = page.context();
  await context.grantPermissions(["notifications"], { origin: url });
  await context.addInitScript(
    `if (self.PushManager) (${subscribeAs})(${JSON.stringify(device.subscription)})`,
  );
  const control = await context.newCDPSession(await context.newPage());
  let registrationId;
  control.on("ServiceWorker.workerRegistrationUpdated", ({ registrations }) => {
    registrationId ??= registrations[0]?.registrationId;
  });
  await control.send("ServiceWorker.enable");
  await page.bringToFront();
  await page.goto(url);
  await fillSignIn(page, person);
  await until(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller)));

  const inWorker = (...args) =>
    context
      .serviceWorkers()
      .at(-1)
      .evaluate(...args);
  const shown = () => inWorker(readTray);
  return {
    page,
    context,
    shown,
    inWorker,
    untilShown: (...texts) =>
      until(async () => String((await shown()).sort()) === String(texts.sort())),
    kill: async () => {
      await page.close();
      await control.send("ServiceWorker.stopAllWorkers");
    },
    /** Hands the worker a payload, as the browser does once it has decrypted it. */
    deliver: (payload) =>
      control.send("ServiceWorker.deliverPushMessage", {
        origin: url,
        registrationId,
        data: JSON.stringify(payload),
      }),
    /** Gives the address that the tap opened in a new window, or null if it used an open one. */
    tap: (tag) => inWorker(clickInWorker, tag),
    reopen: async (path = "/") => {
      const opened = await context.newPage();
      await opened.goto(url + path);
      return opened;
    },
  };
};

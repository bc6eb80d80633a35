import { badInput, conflict } from "#core/refusal";
import { toIso } from "#core/time";
import { inTransaction } from "../../db/database.js";
import { TOPICS } from "../../platform/bus.js";
import { perApp } from "../../platform/modules.js";
import { createWebPush, isSubscriberKey } from "../../platform/webPush.js";
import * as devices from "../../repositories/devices.js";
import { listOwnSettings } from "../../repositories/notificationSettings.js";

const MOST_DEVICES = 10;

export const webPushOf = perApp(createWebPush);

/** The key that a browser subscribes with, or null where the operator has switched Web Push off. */
export const pushKey = (app) => (app.config.webPush ? webPushOf(app).publicKey : null);

export const pushDevicesOf = (app, member) => (app.config.webPush ? member.devices : []);

const announceDevices = async (app, userId) =>
  app.bus.publish(
    TOPICS.devicesChanged,
    (await listOwnSettings(app.db, userId)).map(({ businessId }) => businessId),
  );

export const registerDevice = async (app, { userId, sessionId }, { endpoint, keys }) => {
  if (!app.config.webPush) throw conflict("web_push_off", "Web Push is off on this server.");
  if (!isSubscriberKey(keys.p256dh)) throw badInput("Not a key of a push subscription.");
  const registeredAt = toIso(app.clock.now());
  await inTransaction(app.db, async (tx) => {
    await devices.replaceDevice(tx, { sessionId, endpoint, keys, registeredAt });
    await devices.keepNewestDevices(tx, userId, MOST_DEVICES);
  });
  await announceDevices(app, userId);
};

export const unregisterDevice = async (app, { userId, sessionId }) => {
  await devices.deleteDeviceOfSession(app.db, sessionId);
  await announceDevices(app, userId);
};

/** Sends one push to one of the member's devices, and forgets a device that is no more. */
export const pushTo = async (app, { userId }, device, payload, lifeMs) => {
  const verdict = await webPushOf(app).send(device, { ...payload, userId }, lifeMs);
  const { outcome, status } = verdict;
  if (outcome !== "accepted") {
    app.log.warn({ outcome, status, service: new URL(device.endpoint).host }, "push not taken");
  }
  if (outcome === "gone" || outcome === "blocked") {
    await devices.deleteDeviceAt(app.db, device.endpoint);
    await announceDevices(app, userId);
  }
  return verdict;
};

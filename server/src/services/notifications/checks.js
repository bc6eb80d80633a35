// What an app asks about its own notifications.
import { condense } from "#core/notifications/bursts";
import { composeNotification } from "#core/notifications/content";
import { LIMITS } from "#core/limits";
import { notFound } from "#core/refusal";
import { MINUTE } from "#core/time";
import { listNotifiedSince } from "../../repositories/notificationDecisions.js";
import { listOwnSettings } from "../../repositories/notificationSettings.js";
import { listChatsIn } from "../../repositories/notifiedChats.js";
import { spendAttempt } from "../attempts.js";
import { decideAgain, emitAlerts } from "./alerts.js";
import { decisionLogOf } from "./decisionLog.js";
import { pushDevicesOf, pushTo } from "./devices.js";

const TESTS = { max: 10, periodMs: MINUTE };
const TEST_LIFE_MS = 5 * MINUTE;

/** Goes out whatever the settings say, and gives how each Web Push device's service answered. */
export const sendTest = async (app, { id, userId, businessId }) => {
  await spendAttempt(app, `test notification ${userId}`, TESTS);
  const member = (await listOwnSettings(app.db, userId)).find((own) => own.id === id);
  if (!member) throw notFound("business");
  const alert = { member, notice: { kind: "test", businessId, at: app.clock.now() } };
  emitAlerts(app, [alert]);
  const verdicts = await Promise.all(
    pushDevicesOf(app, member).map((device) =>
      pushTo(app, member, device, composeNotification(alert), TEST_LIFE_MS),
    ),
  );
  const accepted = verdicts.filter(({ outcome }) => outcome === "accepted").length;
  return { pushDevices: verdicts.length, accepted };
};

/** How chats stand, in any of the person's businesses, so that the app can clear notifications. */
export const standingOfChats = async (app, userId, ids) => {
  const businessIds = (await listOwnSettings(app.db, userId)).map(({ businessId }) => businessId);
  return (await listChatsIn(app.db, businessIds, ids)).map(
    ({ id, channel, status, assigneeId, unreadCount, waitingSince }) => ({
      ...{ id, channel, status, assigneeId, unreadCount, waitingSince },
    }),
  );
};

/** What a phone whose socket was down since `since` should still be shown. */
export const missedNotifications = async (app, userId, since) => {
  await decisionLogOf(app).flush();
  const members = new Map((await listOwnSettings(app.db, userId)).map((own) => [own.id, own]));
  const notified = await listNotifiedSince(app.db, [...members.keys()], since, LIMITS.pageSize);
  const decisions = await decideAgain(
    app,
    notified.map(({ memberId, notice }) => ({ member: members.get(memberId), notice })),
  );
  return condense(decisions.filter(({ notify }) => notify)).map(composeNotification);
};

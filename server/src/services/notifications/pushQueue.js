import { groupBy } from "#core/groupBy";
import { condense } from "#core/notifications/bursts";
import { composeNotification } from "#core/notifications/content";
import { badgeCount } from "#core/notifications/standing";
import { WINDOW_WARNING_MS } from "#core/replyWindow";
import { DAY, HOUR, SECOND } from "#core/time";
import { perApp } from "../../platform/modules.js";
import { hashToken } from "../../platform/secrets.js";
import { listAudience } from "../../repositories/notificationSettings.js";
import { membershipsOf } from "../memberships.js";
import { decideAgain } from "./alerts.js";
import { decisionLogOf } from "./decisionLog.js";
import { pushDevicesOf, pushTo } from "./devices.js";

/** A job is `{ pushes: [{ notice, memberIds }] }`. A retry also names its `device` and `attempt`. */
export const PUSH_QUEUE = "web-push";

// What Recent decisions says when a person's devices fared differently.
const BEST_FIRST = ["accepted", "retrying", "refused", "blocked", "gone"];

const jobFor = (alerts) => ({
  pushes: groupBy(alerts, ({ notice }) => notice).map((same) => ({
    notice: same[0].notice,
    memberIds: same.map(({ member }) => member.id),
  })),
});

/** One job for the whole transaction, which commits with it. */
export const enqueuePushes = (app, tx, alerts) =>
  app.jobs.enqueue(tx, PUSH_QUEUE, [jobFor(alerts)]);

const lastHurry = perApp(() => ({ at: -Infinity }));

/** Skips the wait for the next poll, but not so often that pushes could crowd out ingest. */
export const hurryPushes = (app) => {
  const last = lastHurry(app);
  if (performance.now() - last.at < SECOND) return;
  last.at = performance.now();
  app.jobs.wake(PUSH_QUEUE);
};

const lifeLeft = ({ kind, at }, now) =>
  at + (kind === "windowClosing" ? WINDOW_WARNING_MS : DAY) - now;

const unpack = async (app, jobs) => {
  const pushes = jobs.flatMap(({ pushes, device, attempt = 0 }) =>
    pushes.map((push) => ({ ...push, onlyDevice: device, attempt })),
  );
  const members = new Map();
  for (const businessId of new Set(pushes.map(({ notice }) => notice.businessId))) {
    for (const member of await listAudience(app.db, businessId)) members.set(member.id, member);
  }
  return pushes.flatMap(({ memberIds, ...push }) =>
    memberIds.filter((id) => members.has(id)).map((id) => ({ ...push, member: members.get(id) })),
  );
};

const partsOf = (alert) => alert.covers ?? [alert];

const retryLater = (app, device, alerts, waitMs) => {
  const attempt = alerts.reduce((most, alert) => Math.max(most, alert.attempt), 0) + 1;
  const delayMs = Math.min(DAY, Math.max(waitMs, Math.min(HOUR, 2 ** (attempt - 1) * SECOND)));
  const job = { ...jobFor(alerts), device: hashToken(device.endpoint), attempt };
  return app.jobs.enqueue(app.db, PUSH_QUEUE, [job], { startAfter: Math.ceil(delayMs / SECOND) });
};

/** In order, and no further once the service has asked for a pause or disowned the device. */
const pushToDevice = async (app, device, alerts, badge) => {
  const results = [];
  let setback;
  for (const alert of condense(alerts)) {
    const payload = { ...composeNotification(alert), badge };
    const lifeMs = Math.max(0, lifeLeft(alert.notice, app.clock.now()));
    const verdict = setback ?? (await pushTo(app, alert.member, device, payload, lifeMs));
    if (!["accepted", "refused"].includes(verdict.outcome)) setback = verdict;
    for (const part of partsOf(alert)) results.push({ alert: part, outcome: verdict.outcome });
  }
  const unsent = results.filter(({ outcome }) => outcome === "retrying").map(({ alert }) => alert);
  if (unsent.length > 0) await retryLater(app, device, unsent, setback.waitMs);
  return results;
};

const pushToPerson = async (app, alerts) => {
  const [{ member }] = alerts;
  const badge = badgeCount(await membershipsOf(app, member.userId));
  const results = await Promise.all(
    pushDevicesOf(app, member).map((device) => {
      const name = hashToken(device.endpoint);
      const its = alerts.filter(({ onlyDevice = name }) => onlyDevice === name);
      return pushToDevice(app, device, its, badge);
    }),
  );
  for (const tries of groupBy(results.flat(), ({ alert }) => alert)) {
    const pushOutcome = BEST_FIRST.find((best) => tries.some(({ outcome }) => outcome === best));
    decisionLogOf(app).record({ ...tries[0].alert, pushOutcome });
  }
};

/** Sends what still matters of a batch of jobs: time has passed, and chats and people moved on. */
export const sendPushes = async (app, jobs) => {
  const due = [];
  for (const decision of await decideAgain(app, await unpack(app, jobs))) {
    const expired = lifeLeft(decision.notice, app.clock.now()) <= 0;
    if (decision.notify && !expired) due.push(decision);
    else
      decisionLogOf(app).record({ ...decision, pushOutcome: decision.notify ? "expired" : null });
  }
  await Promise.all(
    groupBy(due, ({ member }) => member.userId).map((alerts) => pushToPerson(app, alerts)),
  );
};

// Works from the rows as they stand, so a restart misses nothing and two instances warn once.
import { byScope } from "#core/notifications/decide";
import { WINDOW_MS, WINDOW_WARNING_MS } from "#core/replyWindow";
import { toIso } from "#core/time";
import { lockDueSummaries } from "../../repositories/notificationSettings.js";
import * as chats from "../../repositories/notifiedChats.js";
import { changeChats } from "../chats/work.js";
import { scheduleSummary } from "./settings.js";

const BATCH = 200;

const warnOfClosingWindows = async ({ tx, now, notices }) => {
  const closing = await chats.claimWindowWarnings(tx, {
    after: toIso(now - WINDOW_MS),
    upTo: toIso(now - WINDOW_MS + WINDOW_WARNING_MS),
    limit: BATCH,
  });
  for (const conversation of closing) {
    const { id: conversationId, businessId } = conversation;
    notices.push({ kind: "windowClosing", businessId, conversationId, conversation });
  }
  return closing.length;
};

const summariseAfterSilence = async ({ tx, now, notices }) => {
  const members = await lockDueSummaries(tx, toIso(now), BATCH);
  for (const member of members) {
    const { id: memberId, businessId, notifications } = member;
    await scheduleSummary(tx, memberId, notifications, now);
    const count = (await chats.countWaiting(tx, businessId))
      .filter((waiting) => byScope(waiting, member).notify)
      .reduce((sum, waiting) => sum + waiting.count, 0);
    notices.push({ kind: "summary", businessId, memberId, count });
  }
  return members.length;
};

export const notifyWhatIsDue = async (app) => {
  for (const step of [warnOfClosingWindows, summariseAfterSilence]) {
    while ((await changeChats(app, step)) === BATCH);
  }
};

export const forgetClosedWindows = (app) =>
  chats.deleteWindowWarnings(app.db, toIso(app.clock.now() - WINDOW_MS));

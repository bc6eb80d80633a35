import { followsUnassigned } from "#core/notifications/settings";
import { nextSilenceEnd } from "#core/notifications/silence";
import { toIso } from "#core/time";
import { updateMember } from "../../repositories/members.js";
import { listAudience, mergeSettings } from "../../repositories/notificationSettings.js";

export const scheduleSummary = (tx, memberId, settings, now) => {
  const due = nextSilenceEnd(settings, now);
  return updateMember(tx, memberId, { summaryDueAt: due && toIso(due) });
};

/** Gives the member's whole settings as they stand afterwards. */
export const saveNotificationSettings = async (tx, memberId, changes, now) => {
  const settings = await mergeSettings(tx, memberId, changes);
  if ("pausedUntil" in changes || "quietHours" in changes) {
    await scheduleSummary(tx, memberId, settings, now);
  }
  return settings;
};

export const isAnyoneElseNotified = async (db, { id, businessId }) =>
  (await listAudience(db, businessId)).some(
    (member) => member.id !== id && followsUnassigned(member),
  );

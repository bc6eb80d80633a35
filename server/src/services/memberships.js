import { notFound } from "#core/refusal";
import { inTransaction } from "../db/database.js";
import { updateMember } from "../repositories/members.js";
import { listMemberships, listSummaries } from "../repositories/memberships.js";
import { isAnyoneElseNotified, saveNotificationSettings } from "./notifications/settings.js";
import { announceMember } from "./team.js";

export const membershipsOf = (app, userId) => listMemberships(app.db, { userId }, app.clock.now());

export const summariesOf = (app, whose) => listSummaries(app.db, whose, app.clock.now());

/** The answer to muting also says, as `nobodyElseNotified`, whether that leaves the team deaf. */
export const changeMembership = async (app, userId, id, { notifications, ...changes }) => {
  const [membership] = await listMemberships(app.db, { userId, id }, app.clock.now());
  if (!membership) throw notFound("membership");
  const changed = { ...membership, ...changes };
  await inTransaction(app.db, async (tx) => {
    if (Object.keys(changes).length > 0) await updateMember(tx, id, changes);
    if (!notifications) return;
    changed.notifications = await saveNotificationSettings(tx, id, notifications, app.clock.now());
  });
  announceMember(app, { ...membership, userId });
  if (changes.notifyEnabled !== false) return changed;
  return { ...changed, nobodyElseNotified: !(await isAnyoneElseNotified(app.db, membership)) };
};

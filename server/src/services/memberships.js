import { notFound } from "#core/refusal";
import { inTransaction } from "../db/database.js";
import { updateMember } from "../repositories/members.js";
import { listMemberships } from "../repositories/memberships.js";
import { isAnyoneElseNotified, saveNotificationSettings } from "./notifications/settings.js";
import { announceMember } from "./team.js";

export const membershipsOf = (app, userId) => listMemberships(app.db, userId);

/** The answer to muting also says, as `nobodyElseNotified`, whether that leaves the team deaf. */
export const changeMembership = async (app, userId, id, { notifications, ...changes }) => {
  const membership = (await membershipsOf(app, userId)).find((candidate) => candidate.id === id);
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

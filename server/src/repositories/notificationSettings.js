import { sql } from "kysely";
import { withDefaults } from "#core/notifications/settings";

const withSettings = (member) => ({ ...member, notifications: withDefaults(member.notifications) });

/** Merges, so that two devices changing different settings both succeed. Gives the result. */
export const mergeSettings = async (tx, memberId, changes) => {
  const { notifications } = await tx
    .updateTable("members")
    .set({ notifications: sql`notifications || ${JSON.stringify(changes)}::jsonb` })
    .where("id", "=", memberId)
    .returning("notifications")
    .executeTakeFirstOrThrow();
  return withDefaults(notifications);
};

const listMembersWhere = async (db, condition) => {
  const { rows } = await sql`
    select m.id, m.business_id, b.name as business_name, m.user_id, m.role, m.notify_enabled,
      m.notifications,
      (select coalesce(jsonb_agg(jsonb_build_object('endpoint', d.endpoint, 'keys', d.keys)), '[]')
        from sessions s join devices d on d.session_id = s.id
        where s.user_id = m.user_id) as devices
    from members m join businesses b on b.id = m.business_id
    where ${condition} and m.removed_at is null`.execute(db);
  return rows.map(withSettings);
};

/** A business's members with their settings, and the devices that Web Push can reach. */
export const listAudience = (db, businessId) =>
  listMembersWhere(db, sql`m.business_id = ${businessId}`);

/** The same for each of one person's memberships. */
export const listOwnSettings = (db, userId) => listMembersWhere(db, sql`m.user_id = ${userId}`);

/** Another instance's sweep skips these, and finds them rescheduled afterwards. */
export const lockDueSummaries = async (tx, now, limit) => {
  const { rows } = await sql`
    select id, business_id, notifications from members where summary_due_at <= ${now}
    limit ${limit} for no key update skip locked`.execute(tx);
  return rows.map(withSettings);
};

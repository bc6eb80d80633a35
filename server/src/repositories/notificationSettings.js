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

/** The team with their settings, and the sign-ins of each that Web Push can reach. */
export const listAudience = async (db, businessId) => {
  const { rows } = await sql`
    select m.id, m.business_id, b.name as business_name, m.user_id, m.display_name, m.role,
      m.notify_enabled, m.notifications,
      (select coalesce(jsonb_agg(d.session_id), '[]')
        from sessions s join devices d on d.session_id = s.id
        where s.user_id = m.user_id and d.web_push_keys is not null) as push_session_ids
    from members m join businesses b on b.id = m.business_id
    where m.business_id = ${businessId} and m.removed_at is null`.execute(db);
  return rows.map(withSettings);
};

import { sql } from "kysely";
import { withDefaults } from "#core/notifications/settings";

/** A person's businesses, each with what the switcher shows. */
export const listMemberships = async (db, userId) => {
  const { rows } = await sql`
    select m.id, m.business_id, b.name as business_name, m.display_name, m.role, m.away,
      m.notify_enabled, m.notifications,
      b.timezone, b.currency, b.price_per_template_msg, b.wait_target_minutes,
      (select count(*) from conversations
        where business_id = b.id and listed and status = 'open' and unread_count > 0
          and (assignee_id is null or assignee_id = m.id)) as unread_count,
      waiting.count as waiting_count, waiting.oldest as oldest_waiting_since,
      (select coalesce(jsonb_agg(jsonb_build_object('channel', channel, 'problem', problem)), '[]')
        from channel_connections where business_id = b.id) as channels
    from members m
    join businesses b on b.id = m.business_id
    cross join lateral (
      select count(*), min(waiting_since) as oldest from conversations
      where business_id = b.id and listed and status = 'open' and waiting_since is not null
    ) waiting
    where m.user_id = ${userId} and m.removed_at is null
    order by b.name, b.id`.execute(db);
  return rows.map((row) => ({ ...row, notifications: withDefaults(row.notifications) }));
};

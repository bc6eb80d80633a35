import { sql } from "kysely";
import { LIMITS } from "#core/limits";
import { withDefaults } from "#core/notifications/settings";
import { WINDOW_MS } from "#core/replyWindow";
import { toIso } from "#core/time";

const CAP = sql.lit(LIMITS.viewCount);

const OPEN = sql`conversations where business_id = b.id and listed and status = 'open'`;

const WAITING = sql`${OPEN} and waiting_since is not null`;

const unread = (whose) => sql`(select count(*) from (
  select from ${OPEN} and unread_count > 0 and assignee_id ${whose} limit ${CAP}
) capped)`;

/** The current members that pass `condition`, with their figures. Shared ones are counted once. */
const withFigures = async (db, condition, columns, now) => {
  const { rows } = await sql`
    with m as (select * from members where ${condition} and removed_at is null),
    b as materialized (
      select b.*, ${unread(sql`is null`)} as unassigned_unread,
        (select count(*) from (select from ${WAITING} order by waiting_since limit ${CAP}) capped)
          as waiting_count,
        longest.id as oldest_waiting_id, longest.waiting_since as oldest_waiting_since,
        closing.id as next_window_id, closing.last_inbound_at as next_window_opened_at
      from businesses b
      left join lateral (
        select id, waiting_since from ${WAITING} order by waiting_since, id limit 1
      ) longest on true
      left join lateral (
        select id, last_inbound_at from ${WAITING} and channel = 'whatsapp'
          and last_inbound_at > ${toIso(now - WINDOW_MS)} order by last_inbound_at, id limit 1
      ) closing on true
      where b.id = any(array(select business_id from m))
    )
    select m.id, m.business_id, ${columns},
      least(${CAP}, b.unassigned_unread + ${unread(sql`= m.id`)}) as unread_count,
      b.waiting_count, b.oldest_waiting_id, b.oldest_waiting_since,
      b.next_window_id, b.next_window_opened_at
    from m join b on b.id = m.business_id
    order by lower(b.name), b.id`.execute(db);
  return rows.map(({ nextWindowOpenedAt: openedAt, ...row }) => ({
    ...row,
    nextWindowClosesAt: openedAt && toIso(Date.parse(openedAt) + WINDOW_MS),
  }));
};

const SETTINGS = sql`
  b.name as business_name, m.display_name, m.role, m.away, m.notify_enabled, m.notifications,
  b.timezone, b.currency, b.price_per_template_msg, b.wait_target_minutes,
  (select coalesce(jsonb_object_agg(channel, problem), '{}')
    from channel_connections where business_id = b.id) as problems`;

const toMembership = ({ problems, notifications, ...row }) => ({
  ...row,
  notifications: withDefaults(notifications),
  channels: Object.keys(problems),
  channelProblems: Object.entries(problems)
    .filter(([, problem]) => problem)
    .map(([channel, problem]) => ({ channel, problem })),
});

/** A person's businesses, or the one whose member `id` is given, with what the switcher shows. */
export const listMemberships = async (db, { userId, id }, now) => {
  const condition = sql`user_id = ${userId} ${id ? sql`and id = ${id}` : sql``}`;
  return (await withFigures(db, condition, SETTINGS, now)).map(toMembership);
};

/** Only the figures, for these people in these businesses. Each has its `userId`. */
export const listSummaries = (db, { userIds, businessIds }, now) =>
  withFigures(
    db,
    sql`business_id = any(${businessIds}) and user_id = any(${userIds})`,
    sql`m.user_id`,
    now,
  );

// The five views in SQL. A property test holds them to the rules in core's views.js.
import { sql } from "kysely";
import { LIMITS } from "#core/limits";
import { ownerShown, VIEW_ORDER, VIEWS } from "#core/views";
import { opaque } from "./columns.js";
import { CONVERSATION } from "./conversations.js";
import { decodeCursor, toPage } from "./paging.js";

const MEMBERSHIP = {
  mine: (owner) =>
    sql`c.status = 'open' and c.assignee_id ${owner === null ? sql`is not null` : sql`= ${opaque(owner, "uuid")}`}`,
  unassigned: () => sql`c.status = 'open' and c.assignee_id is null`,
  waiting: () => sql`c.status = 'open' and c.waiting_since is not null`,
  snoozed: () => sql`c.status = 'snoozed'`,
  closed: () => sql`c.status = 'closed'`,
};

/** The business's listed conversations, as `c`, that pass the scope's filters. */
export const matchingFilters = ({ businessId, channel, tag, unread }) =>
  sql.join(
    [
      sql`c.business_id = ${opaque(businessId, "uuid")} and c.listed`,
      channel && sql`c.channel = ${channel}`,
      unread && sql`c.unread_count > 0`,
      tag &&
        sql`c.contact_id in (
          select id from contacts where business_id = ${businessId} and tags @> array[${tag}]
        )`,
    ].filter(Boolean),
    sql` and `,
  );

const inView = (view, scope) =>
  sql`${matchingFilters(scope)} and ${MEMBERSHIP[view](ownerShown(scope))}`;

const orderOf = (view) => {
  const { field, direction } = VIEW_ORDER[view];
  return sql`order by ${sql.ref(`c.${field}`)} ${sql.raw(direction)}, c.id ${sql.raw(direction)}`;
};

export const listView = async (db, view, scope, { cursor, limit }) => {
  const { field, direction } = VIEW_ORDER[view];
  const position = decodeCursor(cursor);
  const beyond = sql.raw(direction === "asc" ? ">" : "<");
  const { rows } = await sql`
    select ${CONVERSATION} from (
      select * from conversations c where ${inView(view, scope)}
      ${position ? sql`and (${sql.ref(`c.${field}`)}, c.id) ${beyond} (${opaque(position[0], "timestamptz")}, ${position[1]})` : sql``}
      ${orderOf(view)} limit ${sql.lit(limit + 1)}
    ) c cross join lateral (select * from contacts where id = c.contact_id limit 1) p
    ${orderOf(view)}`.execute(db);
  return toPage(rows, limit, (row) => [row[field], row.id]);
};

export const countViews = async (db, scope) => {
  const counts = VIEWS.map(
    (view) => sql`(
      select count(*) from (
        select from conversations c where ${inView(view, scope)}
        ${orderOf(view)} limit ${sql.lit(LIMITS.viewCount)}
      ) capped
    ) as ${sql.ref(view)}`,
  );
  const { rows } = await sql`select ${sql.join(counts)}`.execute(db);
  return rows[0];
};

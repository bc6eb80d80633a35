import { sql } from "kysely";
import { contactSearchTerms, searchTokens } from "#core/searchText";
import { containing } from "./columns.js";
import { CONVERSATION } from "./conversations.js";
import { matchingFilters } from "./views.js";

// A tsvector holds 1 MB at most.
const MOST_INDEXED_WORDS = 4000;
const RECENT_MESSAGES = 3000;
const FEW_CONTACTS = 1000;

// Each word carries a mark of its business, so a search reads little of other businesses' index.
const marked = (businessId, text) =>
  searchTokens(text).map((token) => businessId.slice(0, 3) + token);

/** A message's entry in the search index. */
export const indexedWords = ({ businessId, direction, campaignId, body, attachments, details }) => {
  if (direction === "event" || campaignId) return null;
  const text = [body, details.subject, ...attachments.map(({ name }) => name)].join(" ");
  return marked(businessId, text).slice(0, MOST_INDEXED_WORDS).join(" ");
};

/** Whether the contact `p` matches what was typed. A lone accent leaves nothing to match. */
export const contactMatches = (query) => {
  const terms = contactSearchTerms(query).map(
    (term) => sql`p.search_text like ${containing(term)}`,
  );
  return terms.length > 0 ? sql.join(terms, sql` and `) : sql`false`;
};

const ofAssignee = ({ assignee, memberId }) => {
  if (!assignee || assignee === "everyone") return sql`true`;
  return sql`c.assignee_id = ${assignee === "me" ? memberId : assignee}`;
};

const before = (columns, position) =>
  position ? sql`(${columns}) < (${sql.join(position)})` : sql`true`;

const NEWEST_FIRST = sql`order by c.last_message_at desc, c.id desc`;

// Every listed chat is in one of these, and all but the last have an index in this order.
const INDEXED_PARTS = [
  sql`c.status = 'closed'`,
  sql`c.status = 'open' and c.assignee_id is null`,
  sql`c.status = 'open' and c.assignee_id is not null`,
  sql`c.status = 'snoozed'`,
];

/** Newest first. A few contacts lead to their chats; when many match, recent chats soon fill a page. */
export const searchByContact = async (db, scope, query, { position, limit }) => {
  const { rows: matching } = await sql`
    select id from contacts p where business_id = ${scope.businessId} and ${contactMatches(query)}
    limit ${sql.lit(FEW_CONTACTS + 1)}`.execute(db);
  if (matching.length === 0) return [];
  const wanted = sql`${matchingFilters(scope)} and ${ofAssignee(scope)}
    and ${before(sql`c.last_message_at, c.id`, position)}`;
  const ofTheFew = sql`
    select c.* from unnest(${matching.map(({ id }) => id)}::uuid[]) few (id)
    cross join lateral (select * from conversations where contact_id = few.id offset 0) c
    where ${wanted}`;
  const ofAll = sql.join(
    INDEXED_PARTS.map(
      (part) => sql`(select * from conversations c where ${part} and ${wanted} ${NEWEST_FIRST})`,
    ),
    sql` union all `,
  );
  const { rows } = await sql`
    select ${CONVERSATION} from (
      select * from (${matching.length > FEW_CONTACTS ? ofAll : ofTheFew}) c ${NEWEST_FIRST} offset 0
    ) c cross join lateral (select * from contacts where id = c.contact_id limit 1) p
    where ${contactMatches(query)} ${NEWEST_FIRST} limit ${sql.lit(limit)}`.execute(db);
  return rows;
};

/**
 * Conversations by their newest matching message, without those that `searchByContact` finds.
 * A common word fills its page from recent messages; only a rarer one needs the index.
 */
export const searchByMessage = async (db, scope, query, { position, limit }) => {
  const { businessId } = scope;
  const tokens = marked(businessId, query);
  if (tokens.length === 0) return [];
  const wanted = sql`${tokens.map((token) => `${token}:*`).join(" & ")}::tsquery`;
  const earlier = before(sql`created_at, id`, position);

  const fromHits = async (hits) => {
    const { rows } = await sql`
      with hits as materialized (${hits})
      select found.*, m.id as match_id, m.body as match_body, m.created_at as match_at
      from (
        select * from (
          select distinct on (conversation_id) * from hits
          order by conversation_id, created_at desc, id desc
        ) newest order by created_at desc, id desc offset 0
      ) hit
      cross join lateral (
        select ${CONVERSATION} from conversations c join contacts p on p.id = c.contact_id
        where c.id = hit.conversation_id and ${matchingFilters(scope)} and ${ofAssignee(scope)}
          and not (${contactMatches(query)})
          ${
            position
              ? sql`and not exists (
                  select from (select * from messages where conversation_id = c.id offset 0) shown
                  where words @@ ${wanted} and not ${earlier})`
              : sql``
          }
        limit 1
      ) found
      cross join lateral (select * from messages where id = hit.id limit 1) m
      order by hit.created_at desc, hit.id desc limit ${sql.lit(limit)}`.execute(db);
    return rows;
  };

  const recent = await fromHits(sql`
    select id, conversation_id, created_at from (
      select id, conversation_id, created_at, words from messages
      where business_id = ${businessId} and ${earlier}
      order by created_at desc, id desc limit ${sql.lit(RECENT_MESSAGES)}
    ) recent where words @@ ${wanted}`);
  if (recent.length === limit) return recent;
  return fromHits(sql`
    select id, conversation_id, created_at from (
      select id, conversation_id, created_at from messages where words @@ ${wanted} offset 0
    ) indexed where ${earlier}`);
};

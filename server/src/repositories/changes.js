import { sql } from "kysely";
import { columnSet, opaque } from "./columns.js";
import { MESSAGE_FIELDS } from "./messages.js";
import { indexedWords } from "./search.js";

const STAT_SHARDS = 8;

const CONVERSATION = columnSet("conversations", [
  ...["id", "subject", "listed", "status", "assigneeId", "snoozeUntil", "lastInboundAt"],
  ...["waitingSince", "currentPageUrl", "details", "lastMessageAt", "lastMessage"],
  ...["unreadCount", "lastSeq", "version"],
]);
const ADDED = columnSet("messages", [...MESSAGE_FIELDS, "words"]);
const AMENDED = columnSet("messages", [
  ...["id", "kind", "body", "attachments", "buttons", "details", "status", "error", "errorCode"],
  ...["externalId", "delivery", "sendAfter", "revision", "words"],
]);
const STATS = columnSet("daily_stats", ["businessId", "day", "shard", "sent", "read", "received"]);

const withWords = (message) => ({ ...message, words: indexedWords(message) });

// The list of ids keeps the planner on the primary key.
const updateEach = (table, columns, rows) => sql`
  update ${sql.table(table)} old set ${columns.assignFrom("new")} from ${columns.records(rows)} new
  where old.id = new.id and old.id = any(${opaque(
    rows.map(({ id }) => id),
    "uuid[]",
  )})`;

const addToStats = (tallies) => {
  const shard = Math.floor(Math.random() * STAT_SHARDS);
  return sql`
    insert into daily_stats as old (${STATS.list})
    select business_id, day, shard, sum(sent), sum(read), sum(received)
    from ${STATS.records(tallies.map((tally) => ({ ...tally, shard })))}
    group by business_id, day, shard order by business_id, day
    on conflict (business_id, day, shard) do update set
      sent = old.sent + excluded.sent,
      read = old.read + excluded.read,
      received = old.received + excluded.received`;
};

/** Writes everything that a transaction did to its conversations in one round trip. */
export const saveChanges = async (tx, { conversations, added, amended, tallies }) => {
  const steps = [
    conversations.length > 0 && updateEach("conversations", CONVERSATION, conversations),
    added.length > 0 &&
      sql`insert into messages (${ADDED.list})
        select ${ADDED.list} from ${ADDED.records(added.map(withWords))}`,
    amended.length > 0 && updateEach("messages", AMENDED, amended.map(withWords)),
    tallies.length > 0 && addToStats(tallies),
  ].filter(Boolean);
  if (steps.length === 0) return;
  const named = steps.map((step, index) => sql`${sql.raw(`step${index}`)} as (${step})`);
  await sql`with ${sql.join(named)} select`.execute(tx);
};

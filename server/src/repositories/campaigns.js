import { sql } from "kysely";
import { CAMPAIGN_COUNTS } from "#core/campaigns";
import { columnSet } from "./columns.js";
import { decodeCursor, toPage } from "./paging.js";

const COUNT_SHARDS = 8;

const COUNTS = columnSet("campaign_counts", ["campaignId", "shard", ...CAMPAIGN_COUNTS]);

const PUBLIC_FIELDS = [
  ...["id", "businessId", "templateId", "templateName", "audienceType", "audienceTag"],
  ...["contactIds", "variables", "nameFallback", "recipientCount", "excludedCount", "unitPrice"],
  ...["currency", "scheduledAt", "status", "problem", "createdAt"],
];

const sumOf = (count) =>
  sql`(select coalesce(sum(${sql.ref(count)}), 0) from campaign_counts
    where campaign_id = campaigns.id)`.as(count);

const withCounts = (db, businessId) =>
  db
    .selectFrom("campaigns")
    .select([...PUBLIC_FIELDS, ...CAMPAIGN_COUNTS.map(sumOf)])
    .where("businessId", "=", businessId);

export const findCampaign = (db, businessId, id) =>
  withCounts(db, businessId).where("id", "=", id).executeTakeFirst();

/** Newest first. */
export const listCampaigns = async (db, businessId, { cursor, limit }) => {
  const position = decodeCursor(cursor);
  const rows = await withCounts(db, businessId)
    .$if(Boolean(position), (query) => query.where(sql`(created_at, id) < (${sql.join(position)})`))
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
};

/** The campaign with this `clientId`, or without one, a live one like it made after `since`. */
export const findEarlierConfirm = (db, businessId, { clientId, fingerprint, since }) =>
  db
    .selectFrom("campaigns")
    .select(["id", "fingerprint"])
    .where("businessId", "=", businessId)
    .where(
      clientId
        ? sql`client_id = ${clientId}`
        : sql`fingerprint = ${fingerprint} and created_at > ${since} and status <> 'cancelled'`,
    )
    .executeTakeFirst();

export const insertCampaign = (db, campaign) =>
  db.insertInto("campaigns").values(campaign).execute();

export const lockCampaign = (tx, businessId, id) =>
  tx
    .selectFrom("campaigns")
    .selectAll()
    .where("businessId", "=", businessId)
    .where("id", "=", id)
    .forNoKeyUpdate()
    .executeTakeFirst();

export const updateCampaign = (db, id, changes) =>
  db.updateTable("campaigns").set(changes).where("id", "=", id).execute();

/** A business's campaigns share its number's rate, so only the first in its line can be due. */
export const listDueCampaigns = async (db, now) => {
  const { rows } = await sql`
    select id, business_id from (
      select distinct on (business_id) id, business_id, next_round_at from campaigns
      where next_round_at is not null order by business_id, coalesce(scheduled_at, created_at), id
    ) first where next_round_at <= ${now}`.execute(db);
  return rows;
};

/** `changes` are `{ campaignId, sent, read, failed, unconfirmed }`, each a difference. */
export const addToCounts = (tx, changes) => {
  const shard = Math.floor(Math.random() * COUNT_SHARDS);
  return sql`
    insert into campaign_counts as old (${COUNTS.list})
    select campaign_id, shard, sum(sent), sum(read), sum(failed), sum(unconfirmed)
    from ${COUNTS.records(changes.map((change) => ({ ...change, shard })))}
    group by campaign_id, shard order by campaign_id
    on conflict (campaign_id, shard) do update set
      sent = old.sent + excluded.sent,
      read = old.read + excluded.read,
      failed = old.failed + excluded.failed,
      unconfirmed = old.unconfirmed + excluded.unconfirmed`.execute(tx);
};

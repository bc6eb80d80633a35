// A recipient is "waiting", then "sending", then "tried"; or waits again; or is "skipped".
import { sql } from "kysely";
import { columnSet } from "./columns.js";

// Core's `isReachable`.
const REACHABLE = sql`(phone is not null and not opted_out)`;

const AUDIENCES = {
  all: () => sql`true`,
  tag: ({ audienceTag }) => sql`tags @> array[${audienceTag}]`,
  picked: ({ contactIds }) => sql`id = any(${contactIds ?? []})`,
};

const PROGRESS = columnSet("campaign_recipients", ["contactId", "state", "attempts", "messageId"]);

const inAudience = (businessId, audience) =>
  sql`contacts where business_id = ${businessId} and ${AUDIENCES[audience.audienceType](audience)}`;

const COUNTED = sql`
  count(*) filter (where ${REACHABLE}) as recipient_count,
  count(*) filter (where not ${REACHABLE}) as excluded_count`;

export const countAudience = async (db, businessId, audience) => {
  const { rows } = await sql`select ${COUNTED} from ${inAudience(businessId, audience)}`.execute(
    db,
  );
  return rows[0];
};

/** Gives the same counts as `countAudience`, for exactly the rows that it wrote. */
export const insertRecipients = async (tx, campaign) => {
  const { rows } = await sql`
    with audience as materialized (
      select id, phone, opted_out from ${inAudience(campaign.businessId, campaign)}
    ), added as (
      insert into campaign_recipients (campaign_id, contact_id)
      select ${campaign.id}, id from audience where ${REACHABLE} order by id
    )
    select ${COUNTED} from audience`.execute(tx);
  return rows[0];
};

/**
 * Those whom a crash left "sending" come first, and those who were refused before come last. Each
 * has its `contact`, or null if that was erased. `begun` leaves out those who have no message yet.
 */
export const listUnfinished = async (tx, campaignId, { limit, begun }) => {
  const { rows } = await sql`
    select contact_id, state, attempts, message_id, (
      select json_build_object('id', id, 'name', name, 'phone', phone, 'optedOut', opted_out)
      from contacts where id = contact_id
    ) as contact
    from (
      select * from campaign_recipients
      where campaign_id = ${campaignId} and state in ('sending', 'waiting')
        ${begun ? sql`and attempts > 0` : sql``}
      order by state, attempts limit ${sql.lit(limit)}
    ) next`.execute(tx);
  return rows;
};

export const saveRecipients = (tx, campaignId, recipients) =>
  sql`
    update campaign_recipients old set ${PROGRESS.assignFrom("new")}
    from ${PROGRESS.records(recipients)} new
    where old.campaign_id = ${campaignId} and old.contact_id = new.contact_id
      and old.contact_id = any(${recipients.map(({ contactId }) => contactId)})`.execute(tx);

/** How many were handed to the platform, or are being handed to it now. */
export const countTried = async (db, campaignId) => {
  const { rows } = await sql`
    select count(*) from campaign_recipients
    where campaign_id = ${campaignId} and state in ('sending', 'tried')`.execute(db);
  return rows[0].count;
};

import { sql } from "kysely";

export const firstSeqOf = async (tx, conversationId) => {
  const { rows } = await sql`
    select coalesce(min(seq), 1) as seq from messages
    where conversation_id = ${conversationId}`.execute(tx);
  return rows[0].seq;
};

/** Moves a chat's contents to another, `shift` places along its order of arrival, and removes it. */
export const emptyChatInto = async (tx, fromId, intoId, shift) => {
  await sql`
    update messages set conversation_id = ${intoId}, seq = seq + ${shift},
      delivery = case when delivery ? 'seenSeq'
        then delivery || jsonb_build_object('seenSeq', (delivery ->> 'seenSeq')::int + ${shift})
        else delivery end
    where conversation_id = ${fromId}`.execute(tx);
  for (const table of ["files", "tickets"]) {
    await sql`update ${sql.table(table)} set conversation_id = ${intoId}
      where conversation_id = ${fromId}`.execute(tx);
  }
  await sql`delete from notification_decisions where conversation_id = ${fromId}`.execute(tx);
  await sql`delete from conversations where id = ${fromId}`.execute(tx);
};

// In a campaign that holds both, the one person keeps the place that is further along. A place
// that points at nobody is skipped.
const moveCampaignPlaces = async (tx, businessId, fromId, intoId) => {
  const ours = sql`campaign_id = any(array(select id from campaigns where business_id = ${businessId}))`;
  await sql`
    update campaign_recipients set contact_id = gen_random_uuid()
    where (campaign_id, contact_id) in (
      select campaign_id, (array_agg(contact_id order by message_id is not null))[1]
      from campaign_recipients where ${ours} and contact_id in (${fromId}, ${intoId})
      group by campaign_id having count(*) > 1
    )`.execute(tx);
  await sql`
    update campaign_recipients set contact_id = ${intoId}
    where ${ours} and contact_id = ${fromId}`.execute(tx);
  await sql`
    update campaigns set contact_ids = array_replace(contact_ids, ${fromId}::uuid, ${intoId}::uuid)
    where business_id = ${businessId} and ${fromId} = any(contact_ids)`.execute(tx);
};

/** Gives one contact everything that is another's, and removes that one. */
export const emptyContactInto = async (tx, businessId, fromId, intoId) => {
  for (const table of ["conversations", "contact_identities", "tickets"]) {
    await sql`update ${sql.table(table)} set contact_id = ${intoId}
      where contact_id = ${fromId}`.execute(tx);
  }
  await moveCampaignPlaces(tx, businessId, fromId, intoId);
  await sql`delete from contacts where id = ${fromId}`.execute(tx);
};

import { sql } from "kysely";
import { contactSearchText } from "#core/searchText";
import { columnSet } from "./columns.js";
import { CONTACT_FIELDS } from "./contacts.js";

const FIELDS = [...CONTACT_FIELDS, "namedByTeam", "typedEmail"];
const READ = columnSet("contacts", FIELDS);
const WRITTEN = columnSet("contacts", [...FIELDS, "searchText"]);

// One index probe for each value, whatever the planner believes while the table grows.
const probing = (businessId, column, values) => sql`
  select found.id from unnest(${values}::text[]) wanted (value) cross join lateral (
    select id from contacts
    where business_id = ${businessId} and ${sql.ref(column)} = wanted.value offset 0
  ) found`;

/** Oldest first. */
export const lockContactsKnownBy = async (
  tx,
  businessId,
  { ids = [], phones = [], emails = [] },
) => {
  const { rows } = await sql`
    select c.* from (
      select unnest(${ids}::uuid[]) as id
      union ${probing(businessId, "phone", phones)}
      union ${probing(businessId, "email", emails)}
      order by id
    ) wanted cross join lateral (
      select ${READ.list} from contacts
      where id = wanted.id and business_id is not distinct from ${businessId} for no key update
    ) c order by c.created_at, c.id`.execute(tx);
  return rows;
};

const recordsOf = (contacts) =>
  WRITTEN.records(contacts.map((row) => ({ ...row, searchText: contactSearchText(row) })));

export const saveContacts = async (tx, { added, changed }) => {
  if (added.length > 0) {
    await sql`
      insert into contacts (${WRITTEN.list})
      select ${WRITTEN.list} from ${recordsOf(added)}`.execute(tx);
  }
  if (changed.length > 0) {
    await sql`
      update contacts old set ${WRITTEN.assignFrom("new")} from ${recordsOf(changed)} new
      where old.id = new.id and old.id = any(${changed.map(({ id }) => id)})`.execute(tx);
  }
};

/** In id order, which no edit during an export can change. */
export const listContactsAfter = (db, businessId, lastId, limit) =>
  db
    .selectFrom("contacts")
    .select(FIELDS)
    .where("businessId", "=", businessId)
    .$if(Boolean(lastId), (query) => query.where("id", ">", lastId))
    .orderBy("id")
    .limit(limit)
    .execute();

/** Contacts who asked to be answered at this address, whichever one they have now. */
export const listEnquirerIds = async (db, businessId, address) => {
  const { rows } = await sql`
    select t.contact_id from tickets t join conversations c on c.id = t.conversation_id
    where t.business_id = ${businessId} and c.details ->> 'replyAddress' = ${address}`.execute(db);
  return rows.map(({ contactId }) => contactId);
};

/**
 * Gives their files, whose contents are still to be removed. Those are dated as long abandoned,
 * so that after a crash the sweep of unclaimed files finishes the job.
 */
export const deleteContacts = async (tx, contactIds, conversationIds) => {
  const { rows } = await sql`
    update files set conversation_id = null, created_at = 'epoch'
    where conversation_id = any(${conversationIds}) returning id`.execute(tx);
  await sql`
    delete from notification_decisions where conversation_id = any(${conversationIds})`.execute(tx);
  await sql`delete from contacts where id = any(${contactIds})`.execute(tx);
  return rows;
};

/** A campaign counts by its rows, so theirs stay, pointing at nobody. Its sender skips those. */
export const removeFromCampaigns = async (tx, businessId, contactIds) => {
  await sql`
    update campaigns
    set contact_ids = array(select id from unnest(contact_ids) id where id <> all(${contactIds}))
    where business_id = ${businessId} and contact_ids && ${contactIds}`.execute(tx);
  await sql`
    update campaign_recipients set contact_id = gen_random_uuid(), message_id = null
    where campaign_id = any(array(select id from campaigns where business_id = ${businessId}))
      and contact_id = any(${contactIds})`.execute(tx);
};

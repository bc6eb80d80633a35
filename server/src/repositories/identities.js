import { sql } from "kysely";
import { opaque } from "./columns.js";

/** Contacts known by any of the channel keys, each with the `key` that found it. */
export const findContactsByKeys = async (db, businessId, keys) => {
  const { rows } = await sql`
    select i.key, c.id, c.name, c.named_by_team, c.phone, c.email, c.opted_out
    from unnest(${opaque(keys, "text[]")}) as wanted (key)
    cross join lateral (
      select key, contact_id from contact_identities
      where business_id = ${businessId} and key = wanted.key limit 1
    ) i
    cross join lateral (select * from contacts where id = i.contact_id limit 1) c`.execute(db);
  return rows;
};

/** Anyone can type any address into a website, so such an address finds nobody. */
export const findContactsByAddress = async (db, businessId, { phones, emails }) => {
  const columns = sql`id, name, named_by_team, phone, email, opted_out, created_at`;
  const { rows } = await sql`
    select ${columns} from contacts where business_id = ${businessId} and phone = any(${phones})
    union all
    select ${columns} from contacts where business_id = ${businessId} and email = any(${emails})
      and email is distinct from typed_email
    order by created_at`.execute(db);
  return rows;
};

/** `links` are `{ key, contactId }`. A key that is taken fails, so that a racing ingest retries. */
export const insertIdentities = (db, businessId, links) =>
  sql`
    insert into contact_identities (business_id, key, contact_id)
    select ${businessId}, * from unnest(
      ${links.map(({ key }) => key)}::text[], ${links.map(({ contactId }) => contactId)}::uuid[]
    )`.execute(db);

/** Newest first. */
export const listIdentityKeys = async (db, contactId) => {
  const rows = await db
    .selectFrom("contactIdentities")
    .select("key")
    .where("contactId", "=", contactId)
    .orderBy("createdAt", "desc")
    .execute();
  return rows.map(({ key }) => key);
};

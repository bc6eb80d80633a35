import { sql } from "kysely";
import { contactSearchText } from "#core/searchText";
import { columnSet } from "./columns.js";

export const CONTACT_FIELDS = [
  ...["id", "businessId", "name", "phone", "email"],
  ...["tags", "notes", "optedOut", "createdAt"],
];

const INSERTED = columnSet("contacts", [
  ...CONTACT_FIELDS,
  ...["namedByTeam", "typedEmail", "searchText"],
]);

const DEFAULTS = { tags: [], notes: "", optedOut: false, namedByTeam: false };

/** Each needs `id`, `businessId`, `name` and `createdAt`. */
export const insertContacts = (db, contacts) => {
  const rows = contacts.map((contact) => ({
    ...DEFAULTS,
    ...contact,
    searchText: contactSearchText(contact),
  }));
  return sql`
    insert into contacts (${INSERTED.list})
    select ${INSERTED.list} from ${INSERTED.records(rows)}`.execute(db);
};

const oneContact = (db, businessId, id) =>
  db
    .selectFrom("contacts")
    .select(CONTACT_FIELDS)
    .where("businessId", "=", businessId)
    .where("id", "=", id);

export const findContact = (db, businessId, id) =>
  oneContact(db, businessId, id).executeTakeFirst();

export const lockContact = (tx, businessId, id) =>
  oneContact(tx, businessId, id).forNoKeyUpdate().executeTakeFirst();

/** `contact` is the row as it stands, from which the search text is completed. */
export const updateContact = (db, contact, changes) =>
  db
    .updateTable("contacts")
    .set({ ...changes, searchText: contactSearchText({ ...contact, ...changes }) })
    .where("id", "=", contact.id)
    .returning(CONTACT_FIELDS)
    .executeTakeFirstOrThrow();

export const listTags = async (db, businessId) => {
  const { rows } = await sql`
    select tag as name, count(*) as count from contacts, unnest(tags) as tag
    where business_id = ${businessId} and tags <> '{}' group by tag order by tag`.execute(db);
  return rows;
};

export const deleteIdentities = (db, contactId, keys) =>
  db
    .deleteFrom("contactIdentities")
    .where("contactId", "=", contactId)
    .where("key", "in", keys)
    .execute();

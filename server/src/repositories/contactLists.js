import { sql } from "kysely";
import * as z from "zod";
import { id } from "#core/schemas/common";
import { storable } from "#core/text";
import { CONTACT_FIELDS } from "./contacts.js";
import { CONVERSATION } from "./conversations.js";
import { decodeCursor, toPage } from "./paging.js";
import { contactMatches } from "./search.js";

const SORT_NAME = sql`left(p.search_text, 30)`;
const nameAndId = z.tuple([z.string().transform(storable), id]);

/** By name, without regard to case or accents. */
export const listContacts = async (db, businessId, { q, tag, cursor, limit }) => {
  const position = decodeCursor(cursor, nameAndId);
  const rows = await db
    .selectFrom("contacts as p")
    .select([...CONTACT_FIELDS, SORT_NAME.as("sortName")])
    .where("businessId", "=", businessId)
    .$if(Boolean(q), (query) => query.where(contactMatches(q)))
    .$if(Boolean(tag), (query) => query.where(sql`tags @> array[${tag}]`))
    .$if(Boolean(position), (query) =>
      query.where(sql`(${SORT_NAME}, id) > (${sql.join(position)})`),
    )
    .orderBy(SORT_NAME)
    .orderBy("id")
    .limit(sql.lit(limit + 1))
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.sortName, row.id]);
  return { items: items.map(({ sortName: _, ...contact }) => contact), nextCursor };
};

/** Newest first, those that hold only a campaign's message included. */
export const listContactChats = async (db, contactId, { channel, cursor, limit }) => {
  const position = decodeCursor(cursor);
  const { rows } = await sql`
    select ${CONVERSATION} from conversations c join contacts p on p.id = c.contact_id
    where c.contact_id = ${contactId} and c.last_seq > 0
      ${channel ? sql`and c.channel = ${channel}` : sql``}
      ${position ? sql`and (c.last_message_at, c.id) < (${sql.join(position)})` : sql``}
    order by c.last_message_at desc, c.id desc limit ${sql.lit(limit + 1)}`.execute(db);
  return toPage(rows, limit, (row) => [row.lastMessageAt, row.id]);
};

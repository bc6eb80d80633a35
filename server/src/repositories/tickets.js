import { sql } from "kysely";
import { decodeCursor, toPage } from "./paging.js";

const FIELDS = [
  ...["id", "businessId", "contactId", "conversationId", "source"],
  ...["subject", "body", "status", "createdAt"],
];

const ticketsOf = (db, businessId) =>
  db
    .selectFrom("tickets as t")
    .innerJoin("contacts as p", "p.id", "t.contactId")
    .leftJoin("conversations as c", "c.id", "t.conversationId")
    .select(FIELDS.map((field) => `t.${field}`))
    .select([
      "c.channel",
      sql`c.details ->> 'replyAddress'`.as("replyAddress"),
      sql`json_build_object('id', p.id, 'name', p.name, 'phone', p.phone, 'email', p.email)`.as(
        "contact",
      ),
    ])
    .where("t.businessId", "=", businessId);

export const findTicket = (db, businessId, id) =>
  ticketsOf(db, businessId).where("t.id", "=", id).executeTakeFirst();

export const findTicketByClientId = (db, businessId, clientId) =>
  ticketsOf(db, businessId).where("t.clientId", "=", clientId).executeTakeFirst();

/** Newest first. */
export const listTickets = async (db, businessId, { status, cursor, limit }) => {
  const after = decodeCursor(cursor);
  const rows = await ticketsOf(db, businessId)
    .$if(Boolean(status), (query) => query.where("t.status", "=", status))
    .$if(Boolean(after), (query) =>
      query.where(sql`(t.created_at, t.id) < (${after[0]}, ${after[1]})`),
    )
    .orderBy("t.createdAt", "desc")
    .orderBy("t.id", "desc")
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
};

export const insertTicket = (db, ticket) =>
  db.insertInto("tickets").values(ticket).returning("id").executeTakeFirstOrThrow();

export const updateTicketStatus = (db, businessId, id, status) =>
  db
    .updateTable("tickets")
    .set({ status })
    .where("businessId", "=", businessId)
    .where("id", "=", id)
    .execute();

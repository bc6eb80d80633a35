import { sql } from "kysely";

// Each holds only the chats that the switcher asks about, so its figures never read a table.
export const up = (db) =>
  sql`
    create index conversations_unread on conversations (business_id, assignee_id)
      where listed and status = 'open' and unread_count > 0;
    create index conversations_closing on conversations (business_id, last_inbound_at, id)
      where listed and status = 'open' and waiting_since is not null and channel = 'whatsapp';
  `.execute(db);

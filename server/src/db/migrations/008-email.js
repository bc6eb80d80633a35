import { sql } from "kysely";

// How far each mailbox has been read, and which server is reading it.
export const up = (db) =>
  sql`
    create table mailboxes (
      business_id uuid primary key references businesses on delete cascade,
      uid_validity text not null,
      last_uid bigint not null,
      connected_at timestamptz(3) not null,
      checked_at timestamptz(3) not null,
      reader_id uuid,
      lease_until timestamptz(3) not null default 'epoch'
    );
  `.execute(db);

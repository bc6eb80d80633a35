import { sql } from "kysely";

export const up = (db) =>
  sql`
    alter table members
      add column notifications jsonb not null default '{}',
      add column summary_due_at timestamptz(3);
    create index on members (summary_due_at) where summary_due_at is not null;

    create table devices (
      session_id uuid primary key references sessions on delete cascade,
      endpoint text not null unique,
      keys jsonb not null,
      registered_at timestamptz(3) not null
    );

    -- No foreign keys: checking them would queue behind the locks that ingest holds.
    create table notification_decisions (
      member_id uuid not null,
      tag text not null,
      conversation_id uuid,
      notice jsonb not null,
      reason text not null,
      notify boolean not null,
      push_outcome text,
      decided_at timestamptz(3) not null,
      primary key (member_id, tag)
    ) with (fillfactor = 70);

    create table window_warnings (
      conversation_id uuid primary key references conversations on delete cascade,
      last_inbound_at timestamptz(3) not null
    );
  `.execute(db);

import { sql } from "kysely";

export const up = (db) =>
  sql`
    alter table members
      add column notifications jsonb not null default '{}',
      add column summary_due_at timestamptz(3);
    create index on members (summary_due_at) where summary_due_at is not null;

    create table devices (
      session_id uuid primary key references sessions on delete cascade,
      token text not null unique,
      web_push_keys jsonb,
      registered_at timestamptz(3) not null
    );

    -- No foreign keys: checking them would queue behind the locks that ingest holds.
    create table notification_decisions (
      member_id uuid not null,
      subject text not null,
      conversation_id uuid,
      kind text not null,
      reason text not null,
      notify boolean not null,
      push_outcome text,
      decided_at timestamptz(3) not null,
      primary key (member_id, subject)
    ) with (fillfactor = 70);

    create table window_warnings (
      conversation_id uuid primary key references conversations on delete cascade,
      last_inbound_at timestamptz(3) not null
    );
  `.execute(db);

import { sql } from "kysely";

export const up = (db) =>
  sql`
    -- While email equals it, the address is only what a website's visitor typed.
    alter table contacts add column typed_email text;

    create table tickets (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      contact_id uuid not null references contacts on delete cascade,
      conversation_id uuid references conversations on delete set null,
      source text not null check (source in ('web_form', 'support')),
      subject text not null,
      body text not null,
      status text not null default 'open' check (status in ('open', 'resolved')),
      client_id uuid,
      created_at timestamptz(3) not null,
      unique (business_id, client_id)
    );
    create index on tickets (business_id, status, created_at, id);
    create index on tickets (business_id, created_at, id);
    create index on tickets (contact_id);
    create index on tickets (conversation_id);

    create table visitor_tabs (
      id text primary key,
      business_id uuid not null,
      conversation_id uuid not null references conversations on delete cascade,
      seen_at timestamptz(3) not null,
      expires_at timestamptz(3) not null
    );
    create index on visitor_tabs (conversation_id);
    create index on visitor_tabs (expires_at);
  `.execute(db);

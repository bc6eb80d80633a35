import { sql } from "kysely";

export const up = (db) =>
  sql`
    create table campaigns (
      id uuid primary key,
      business_id uuid not null references businesses on delete cascade,
      client_id uuid,
      fingerprint text not null,
      template_id uuid not null,
      template_name text not null,
      audience_type text not null check (audience_type in ('all', 'tag', 'picked')),
      audience_tag text,
      contact_ids uuid[] not null,
      variables jsonb not null,
      name_fallback text not null,
      recipient_count integer not null,
      excluded_count integer not null,
      unit_price integer not null,
      currency text not null,
      scheduled_at timestamptz(3),
      status text not null
        check (status in ('scheduled', 'sending', 'done', 'failed', 'cancelled')),
      problem text,
      -- The schedule, the pace, the back-off and a sender's lease in one. Null when nothing is left.
      next_round_at timestamptz(3),
      setbacks integer not null default 0,
      created_at timestamptz(3) not null,
      unique (business_id, client_id)
    );
    create index on campaigns (business_id, created_at, id);
    create index on campaigns (business_id) where next_round_at is not null;

    -- No foreign keys: checking them would make a large Confirm hold the embedded database several
    -- times as long. A row holds only ids, and one whose contact was erased is skipped.
    create table campaign_recipients (
      campaign_id uuid not null,
      contact_id uuid not null,
      state text not null default 'waiting'
        check (state in ('waiting', 'sending', 'tried', 'skipped')),
      attempts integer not null default 0,
      message_id uuid,
      primary key (campaign_id, contact_id)
    );
    create index on campaign_recipients (campaign_id, state, attempts)
      where state in ('sending', 'waiting');

    -- Spread over several rows, so that concurrent statuses do not queue for one.
    create table campaign_counts (
      campaign_id uuid not null references campaigns on delete cascade,
      shard smallint not null,
      sent integer not null,
      read integer not null,
      failed integer not null,
      unconfirmed integer not null,
      primary key (campaign_id, shard)
    );
  `.execute(db);

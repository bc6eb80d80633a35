import { sql } from "kysely";

// Times have millisecond precision, so that a JavaScript date holds a paging cursor exactly.
export const up = (db) =>
  sql`
    create extension if not exists pg_trgm;
    create extension if not exists btree_gin;

    create table businesses (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      channel_number text,
      timezone text not null,
      price_per_template_msg integer not null,
      currency text not null,
      wait_target_minutes integer not null default 10,
      created_at timestamptz(3) not null default now()
    );

    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      name text not null,
      password_hash text,
      created_at timestamptz(3) not null default now()
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      refresh_hash text not null unique,
      previous_hash text unique,
      expires_at timestamptz(3) not null
    );
    create index on sessions (user_id);

    create table password_links (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz(3) not null
    );

    create table attempt_counts (
      key text primary key,
      count integer not null,
      resets_at timestamptz(3) not null
    );

    create table members (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      user_id uuid not null references users on delete cascade,
      display_name text not null,
      role text not null check (role in ('admin', 'agent')),
      notify_enabled boolean not null default true,
      away boolean not null default false,
      removed_at timestamptz(3),
      unique (user_id, business_id)
    );
    create index on members (business_id);

    create table channel_connections (
      business_id uuid not null references businesses on delete cascade,
      channel text not null,
      external_id text,
      settings jsonb not null default '{}',
      sealed_secrets text,
      problem text,
      primary key (business_id, channel),
      unique (channel, external_id)
    );

    create table contacts (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      name text not null,
      named_by_team boolean not null default false,
      phone text,
      email text,
      tags text[] not null default '{}',
      notes text not null default '',
      opted_out boolean not null default false,
      search_text text not null,
      created_at timestamptz(3) not null default now(),
      unique (business_id, phone)
    );
    create index on contacts (business_id, email) where email is not null;
    create index on contacts using gin (business_id, search_text gin_trgm_ops);
    create index on contacts using gin (business_id, tags);

    create table contact_identities (
      business_id uuid not null,
      key text not null,
      contact_id uuid not null references contacts on delete cascade,
      created_at timestamptz(3) not null default now(),
      primary key (business_id, key)
    );
    create index on contact_identities (contact_id);

    create table conversations (
      id uuid primary key,
      business_id uuid not null references businesses on delete cascade,
      contact_id uuid not null references contacts on delete cascade,
      channel text not null check (channel in ('whatsapp', 'web', 'email')),
      thread_key text not null,
      subject text,
      listed boolean not null default false,
      status text not null default 'open' check (status in ('open', 'snoozed', 'closed')),
      assignee_id uuid references members,
      snooze_until timestamptz(3),
      last_inbound_at timestamptz(3),
      waiting_since timestamptz(3),
      current_page_url text,
      details jsonb not null default '{}',
      last_message_at timestamptz(3) not null,
      last_message jsonb,
      unread_count integer not null default 0,
      last_seq integer not null default 0,
      version integer not null default 0,
      unique (contact_id, channel, thread_key)
    );
    create index conversations_open on conversations (business_id, last_message_at, id)
      where listed and status = 'open' and assignee_id is not null;
    create index conversations_mine on conversations (assignee_id, last_message_at, id)
      include (business_id) where listed and status = 'open';
    create index conversations_unassigned on conversations (business_id, last_message_at, id)
      where listed and status = 'open' and assignee_id is null;
    create index conversations_waiting on conversations (business_id, waiting_since, id)
      where listed and status = 'open' and waiting_since is not null;
    create index conversations_snoozed on conversations (business_id, snooze_until, id)
      where listed and status = 'snoozed';
    create index conversations_closed on conversations (business_id, last_message_at, id)
      where listed and status = 'closed';
    create index conversations_due on conversations (snooze_until) where status = 'snoozed';

    create table messages (
      id uuid primary key,
      business_id uuid not null,
      conversation_id uuid not null references conversations on delete cascade,
      seq integer not null,
      direction text not null check (direction in ('in', 'out', 'note', 'event')),
      kind text not null default 'text',
      passive boolean not null default false,
      body text not null,
      attachments jsonb not null default '[]',
      buttons jsonb not null default '[]',
      details jsonb not null default '{}',
      template_id uuid,
      campaign_id uuid,
      status text not null check (status in ('queued', 'sent', 'delivered', 'read', 'failed')),
      error text,
      error_code text,
      author_id uuid,
      author_name text,
      client_id uuid,
      external_id text,
      delivery jsonb not null default '{}',
      send_after timestamptz(3),
      words tsvector,
      revision integer not null default 0,
      created_at timestamptz(3) not null,
      unique (conversation_id, seq)
    );
    create index messages_thread on messages (conversation_id, created_at, seq);
    create index messages_recent on messages (business_id, created_at, id);
    create unique index messages_client_id on messages (business_id, client_id)
      where client_id is not null;
    create unique index messages_external_id on messages (business_id, external_id)
      where external_id is not null;
    create index messages_queued on messages (conversation_id, seq) where status = 'queued';
    create index messages_words on messages using gin (words) with (gin_pending_list_limit = 256);

    create table held_statuses (
      id bigint generated always as identity primary key,
      business_id uuid not null references businesses on delete cascade,
      external_id text not null,
      report jsonb not null,
      created_at timestamptz(3) not null
    );

    create table files (
      id uuid primary key,
      business_id uuid not null references businesses on delete cascade,
      conversation_id uuid references conversations on delete set null,
      name text not null,
      mime text not null,
      size integer not null,
      created_at timestamptz(3) not null
    );
    create index on files (conversation_id);

    create table quick_replies (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      shortcut text not null,
      body text not null,
      unique (business_id, shortcut)
    );

    create table templates (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      name text not null,
      category text not null check (category in ('marketing', 'utility', 'authentication')),
      language text not null,
      header text,
      body text not null,
      footer text,
      buttons jsonb not null default '[]',
      status text not null default 'draft',
      rejected_reason text,
      external_id text,
      created_at timestamptz(3) not null default now(),
      unique (business_id, name, language)
    );

    -- A day is spread over several rows, so that concurrent commits do not queue for one.
    create table daily_stats (
      business_id uuid not null references businesses on delete cascade,
      day date not null,
      shard smallint not null,
      sent integer not null,
      read integer not null,
      received integer not null,
      primary key (business_id, day, shard)
    );

    create table socket_io_attachments (
      id bigserial unique,
      created_at timestamptz default now(),
      payload bytea
    );
  `.execute(db);

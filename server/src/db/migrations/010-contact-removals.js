import { sql } from "kysely";

export const up = (db) =>
  sql`
    create table contact_removals (
      id uuid primary key default gen_random_uuid(),
      business_id uuid not null references businesses on delete cascade,
      removed_at timestamptz not null,
      removal jsonb not null
    );
    create index on contact_removals (business_id, removed_at, id);
  `.execute(db);

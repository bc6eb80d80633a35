import { sql } from "kysely";

export const up = (db) =>
  sql`
    alter table templates
      add examples jsonb not null default '{}',
      add options jsonb not null default '{}',
      add limitation text,
      add reviewed_at timestamptz(3),
      add changed_at timestamptz(3) not null default now(),
      add revision integer not null default 0;

    -- The customer's last word to WhatsApp on marketing, so that a repeated webhook undoes nothing.
    alter table contacts add marketing_stopped boolean, add marketing_chosen_at timestamptz(3);
  `.execute(db);

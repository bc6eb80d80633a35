import { sql } from "kysely";

export const up = (db) =>
  sql`
    create table installation (
      only_row boolean primary key default true check (only_row),
      key_check text not null
    );
  `.execute(db);

import { sql } from "kysely";

// Counts read only an index while their rows are vacuumed, and the newest rows change the most.
export const up = (db) =>
  sql`alter table conversations set (autovacuum_vacuum_scale_factor = 0.01)`.execute(db);

import { sql } from "kysely";

export const ping = (db) => sql`select 1`.execute(db);

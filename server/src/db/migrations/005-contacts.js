import { sql } from "kysely";

// The search text starts with the folded name. Its first characters order the list and fit a cursor.
export const up = (db) =>
  sql`create index contacts_by_name on contacts (business_id, left(search_text, 30), id)`.execute(
    db,
  );

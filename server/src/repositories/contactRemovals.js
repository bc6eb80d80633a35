import { sql } from "kysely";
import { decodeCursor, toPage } from "./paging.js";

export const insertRemoval = (tx, row) => tx.insertInto("contactRemovals").values(row).execute();

/** Oldest first. */
export const listRemovals = async (db, businessId, { since, cursor, limit }) => {
  const position = decodeCursor(cursor);
  const rows = await db
    .selectFrom("contactRemovals")
    .select(["id", "removedAt", "removal"])
    .where("businessId", "=", businessId)
    .$if(Boolean(since), (query) => query.where("removedAt", ">", since))
    .$if(Boolean(position), (query) => query.where(sql`(removed_at, id) > (${sql.join(position)})`))
    .orderBy("removedAt")
    .orderBy("id")
    .limit(limit + 1)
    .execute();
  const items = rows.map(({ removal, ...row }) => ({ ...row, ...removal }));
  return toPage(items, limit, ({ removedAt, id }) => [removedAt, id]);
};

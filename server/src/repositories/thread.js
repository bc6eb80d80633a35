import { sql } from "kysely";
import * as z from "zod";
import { instant } from "#core/schemas/common";
import { PUBLIC_MESSAGE_FIELDS } from "./messages.js";
import { decodeCursor, encodeCursor } from "./paging.js";

const threadCursor = z.tuple([z.enum(["older", "newer"]), instant, z.int32()]);

const cursorFrom = (way, { createdAt, seq }) => encodeCursor([way, createdAt, seq]);

const fetchFrom = (db, conversationId, [way, createdAt, seq], limit) => {
  const [beyond, direction] = way === "older" ? ["<", "desc"] : [">", "asc"];
  return db
    .selectFrom("messages")
    .select(PUBLIC_MESSAGE_FIELDS)
    .where("conversationId", "=", conversationId)
    .$if(Boolean(createdAt), (query) =>
      query.where(sql`(created_at, seq) ${sql.raw(beyond)} (${createdAt}, ${seq})`),
    )
    .orderBy("createdAt", direction)
    .orderBy("seq", direction)
    .limit(sql.lit(limit + 1))
    .execute();
};

const toThreadPage = (items, { hasOlder, hasNewer }) => ({
  items,
  nextCursor: hasOlder && items.length > 0 ? cursorFrom("older", items.at(-1)) : null,
  previousCursor: hasNewer && items.length > 0 ? cursorFrom("newer", items[0]) : null,
});

/** Newest first. `nextCursor` leads to older messages and `previousCursor` to newer ones. */
export const listThread = async (db, conversationId, { cursor, limit }) => {
  const position = decodeCursor(cursor, threadCursor) ?? ["older"];
  const rows = await fetchFrom(db, conversationId, position, limit);
  const more = rows.length > limit;
  const items = rows.slice(0, limit);
  return position[0] === "older"
    ? toThreadPage(items, { hasOlder: more, hasNewer: Boolean(cursor) })
    : toThreadPage(items.reverse(), { hasOlder: true, hasNewer: more });
};

export const listThreadAround = async (db, { conversationId, createdAt, seq }, limit) => {
  const newerLimit = Math.floor(limit / 2);
  const olderLimit = limit - newerLimit;
  const newer = await fetchFrom(db, conversationId, ["newer", createdAt, seq], newerLimit);
  const older = await fetchFrom(db, conversationId, ["older", createdAt, seq + 1], olderLimit);
  return toThreadPage([...newer.slice(0, newerLimit).reverse(), ...older.slice(0, olderLimit)], {
    hasOlder: older.length > olderLimit,
    hasNewer: newer.length > newerLimit,
  });
};

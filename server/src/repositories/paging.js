import * as z from "zod";
import { badInput } from "#core/refusal";
import { id, instant } from "#core/schemas/common";

export const encodeCursor = (position) =>
  Buffer.from(JSON.stringify(position)).toString("base64url");

const timeAndId = z.tuple([instant, id]);

export const decodeCursor = (cursor, schema = timeAndId) => {
  if (!cursor) return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url")));
  } catch {
    throw badInput("That cursor is not one of ours. Start again from the first page.");
  }
};

/** `rows` were fetched with a limit one higher, which shows whether another page follows. */
export const toPage = (rows, limit, positionOf) => ({
  items: rows.slice(0, limit),
  nextCursor: rows.length > limit ? encodeCursor(positionOf(rows[limit - 1])) : null,
});

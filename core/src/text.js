import { badInput } from "./refusal.js";

const DEEPEST_NESTING = 32;

/** PostgreSQL stores neither a NUL nor half of a surrogate pair. */
export const storable = (text) => text.replaceAll("\0", "\uFFFD").toWellFormed();

export const storableDeep = (value, depth = 0) => {
  if (typeof value === "string") return storable(value);
  if (value === null || typeof value !== "object" || ArrayBuffer.isView(value)) return value;
  if (depth > DEEPEST_NESTING) throw badInput(`Nest at most ${DEEPEST_NESTING} levels deep.`);
  if (Array.isArray(value)) return value.map((item) => storableDeep(item, depth + 1));
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [storable(key), storableDeep(item, depth + 1)]),
  );
};

/** At most `length` characters, never ending inside an emoji's surrogate pair. */
export const shorten = (text, length) =>
  text.length <= length ? text : `${text.slice(0, length - 1).replace(/[\uD800-\uDBFF]$/, "")}…`;

import fc from "fast-check";
import { draw } from "./seed.js";

const nested = (depth) => (depth === 0 ? "deep" : [nested(depth - 1)]);

const asCursor = (position) => Buffer.from(JSON.stringify(position)).toString("base64url");

// Random, so that it does not compress to fit an index.
const incompressible = (length) =>
  String.fromCharCode(...draw(fc.integer({ min: 0x4e00, max: 0x9fff }), length));

const NOBODYS_ID = "00000000-0000-0000-0000-000000000000";

/** What a careless or broken caller might put into any field. */
export const ODD_VALUES = [
  ...[undefined, null, true, 0, -1, 1.5, 2 ** 31, 1e308],
  ...["", " ", "a\0b", "\ud800", "%_\\'\"&|!:*(", "a\r\nb", "__proto__", "constructor"],
  ...[incompressible(190), incompressible(500), incompressible(1500)],
  ...["0000-01-01T00:00:00Z", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00"],
  ...[NOBODYS_ID, asCursor(["0000-01-01T00:00:00Z", NOBODYS_ID]), asCursor(["\0", NOBODYS_ID])],
  ...[[], [null], {}, { toString: 1, valueOf: 1 }, [{ toString: 1 }], nested(40)],
  ...draw(fc.string({ unit: "binary", minLength: 1 }), 2),
  ...draw(fc.jsonValue({ maxDepth: 2 }), 2),
];

/** The path of `value` itself, and of everything in it. */
export const pathsIn = (value, path = []) => [
  path,
  ...Object.entries(typeof value === "object" ? (value ?? {}) : {}).flatMap(([key, part]) =>
    pathsIn(part, [...path, key]),
  ),
];

/** A copy of `value` with `part` at `path`. */
export const withPart = (value, [key, ...rest], part) => {
  if (key === undefined) return part;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: withPart(value[key], rest, part) });
};

/** As it would stand in an address or a form. */
export const asText = (value) =>
  (typeof value === "string" ? value : (JSON.stringify(value) ?? "")).toWellFormed();

export const describeOdd = (value) => JSON.stringify(value)?.slice(0, 40);

/** The error lines that the world has logged since the last call. */
export const takeErrors = ({ logLines }) =>
  logLines.splice(0).filter((line) => JSON.parse(line).level >= 50);

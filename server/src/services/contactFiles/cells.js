// A spreadsheet that expects semicolons or tabs starts a cell after each one, and after each line
// break, whatever our quotes say. Quote marks count in, so that the guard can be undone exactly.
const CELL_START = "(?<=^|[;\\t\\r\\n])";
const FORMULA = `(?=['" ]*[=+\\-@＝＋－＠])`;
const UNGUARDED = new RegExp(CELL_START + FORMULA, "g");
const GUARD = new RegExp(`${CELL_START}'${FORMULA}`, "g");

/** Text that no spreadsheet runs as a formula. */
export const guardFormulas = (text) => text.replace(UNGUARDED, "'");

export const unguardFormulas = (text) => text.replace(GUARD, "");

const TAG = /\s*"((?:[^"]|"")*)"|((?:(?!:::)[^,;|\n])+)|:::/g;

export const joinTags = (tags) =>
  tags.map((tag) => (/[,;|":*]/.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag)).join(", ");

/** Google Contacts separates with ":::", and marks its own groups with a star. */
export const splitTags = (text) =>
  [...text.matchAll(TAG)]
    .map(
      ([, quoted, bare = ""]) => quoted?.replaceAll('""', '"') ?? bare.trim().replace(/^\* .*/, ""),
    )
    .filter(Boolean);

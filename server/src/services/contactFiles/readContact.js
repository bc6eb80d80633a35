import { regexes } from "zod";
import { contactIn } from "#core/schemas/contacts";
import { shorten } from "#core/text";
import { splitTags, unguardFormulas } from "./cells.js";

const NOTHING = /^(#?n\/?a|null|none|nan|[-–—?]+)$/i;
const YES = /^(yes|y|true|t|1(\.0+)?|x|✓|ja|wahr|oui|vrai|s[ií]m?)$/i;
const NO = /^(no|n|false|f|0(\.0+)?|nein|nee|falsch|non|faux|n[aã]o)$/i;
const SCIENTIFIC = /^\d[.,]?\d*e\+?\d+$/i;

/** Why a row cannot be imported. Not an Error, whose stack would slow a file of bad rows. */
class Unreadable {
  constructor(field, value, problem) {
    this.reason = `${field} "${shorten(value.replace(/\s+/g, " "), 40)}": ${problem}`;
  }
}

// Fixed-width exports pad with NULs, and `="0123"` is how a spreadsheet is made to keep a zero.
const cleanCell = (cell = "") => {
  const text = cell.replaceAll("\0", "").replace(/\r\n?/g, "\n").trim();
  return unguardFormulas(text.replace(/^="(.*)"$/, "$1"));
};

const readFlag = (field, [text]) => {
  if (text === undefined) return undefined;
  if (YES.test(text) || NO.test(text)) return YES.test(text);
  throw new Unreadable(field, text, "Write yes or no.");
};

// A spreadsheet that took the number for an amount may have given it decimals.
const withoutDecimals = (phone) => phone.replace(/^(\+?\d+)[.,]0{1,2}$/, "$1");

const bareAddress = (email) => email.replace(/^mailto:/i, "").replace(/^[^<]*<(.*)>$/, "$1");

/** Beside a column of first or last names, "Name" may hold the whole name or only the other part. */
const nameFrom = (textOf) => {
  const [name, first, middle, last] = ["name", "firstName", "middleName", "lastName"].map(textOf);
  if (name && ((first && last) || name.includes(first || last))) return name;
  return [first, middle, name, last].filter(Boolean).join(" ") || textOf("company");
};

/** `read(cells)` gives `{ contact }`, checked by the rules of the contact form, or `{ reason }`. */
export const contactReader = ({ columns, width }, country) => {
  const { shape } = contactIn(country);

  const check = (field, value) => {
    const { data, error } = shape[field].safeParse(value);
    if (!error) return data;
    const problem = SCIENTIFIC.test(value)
      ? "The spreadsheet has cut its digits. Format the column as text and enter it again."
      : error.issues[0].message;
    throw new Unreadable(field, String(value), problem);
  };

  /** A contact holds one of each, so the first that is usable counts. */
  const firstUsable = (field, cells, tidy) => {
    const values = cells.flatMap((cell) => cell.split(":::")).map((text) => tidy(text.trim()));
    if (values.length <= 1) return check(field, values[0] ?? null);
    return check(field, values.find((value) => shape[field].safeParse(value).data) ?? values[0]);
  };

  const toContact = (cells) => {
    const texts = (field) =>
      (columns[field] ?? []).map((at) => cleanCell(cells[at])).filter(Boolean);
    const values = (...fields) => fields.flatMap(texts).filter((text) => !NOTHING.test(text));
    const name = nameFrom((field) => texts(field)[0] ?? "");
    return {
      exportId: texts("id")
        .find((text) => regexes.guid.test(text))
        ?.toLowerCase(),
      name: name && check("name", name.replace(/\s+/g, " ")),
      phone: firstUsable("phone", values("mobile", "phone"), withoutDecimals),
      email: firstUsable("email", values("email"), bareAddress),
      tags: check("tags", texts("tags").flatMap(splitTags)),
      notes: check("notes", texts("notes").join("\n")),
      optedOut:
        readFlag("opted out", values("optedOut")) === true ||
        readFlag("opted in", values("optedIn")) === false,
      emailUnverified: readFlag("email unverified", values("emailUnverified")) === true,
    };
  };

  return (cells) => {
    if (cells.slice(width).some((cell) => cell.trim()))
      return { reason: "It has more cells than the header. Is a separator missing its quotes?" };
    try {
      const contact = toContact(cells);
      const isReachable = contact.phone || contact.email || (contact.exportId && contact.name);
      return isReachable ? { contact } : { reason: "It has no phone number or email address." };
    } catch (problem) {
      if (problem instanceof Unreadable) return problem;
      throw problem;
    }
  };
};

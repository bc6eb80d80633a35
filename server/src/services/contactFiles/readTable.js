import { createReadStream } from "node:fs";
import fs from "node:fs/promises";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { CsvError, parse } from "csv-parse";
import { parse as parseNow } from "csv-parse/sync";
import { badInput, tooLarge } from "#core/refusal";
import { readHeader } from "./headings.js";

const MOST_MEGABYTES = 100;
const DELIMITERS = [",", ";", "\t", "|"];
const ROWS_ABOVE_HEADER = 20;

// The parser gives a cell its opening quote back if it finds no proper closing one.
const RUNS_ON = /^".*[\r\n]/;
const NEVER_CLOSED = "a quote is never closed";
const BYTE_ORDER_MARKS = { efbbbf: "utf-8", fffe: "utf-16le", feff: "utf-16be" };

const unreadableRow = (row, problem) => badInput(`Row ${row}: ${problem}. Nothing was imported.`);

const dialect = (delimiter) => ({
  delimiter,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
});

/** The encoding that the file itself states, if it does. Nothing is guessed from its text. */
const statedEncoding = async (path) => {
  const opening = (await buffer(createReadStream(path, { end: 2 }))).toString("hex");
  return Object.entries(BYTE_ORDER_MARKS).find(([mark]) => opening.startsWith(mark))?.[1];
};

const textOf = (path, encoding) =>
  ReadableStream.from(createReadStream(path)).pipeThrough(
    new TextDecoderStream(encoding, { fatal: true }),
  );

/** The row, under any delimiter, that names the most fields. */
const findHeader = (opening) => {
  const options = { to: ROWS_ABOVE_HEADER + 1, skip_records_with_error: true };
  const [best] = DELIMITERS.flatMap((delimiter) =>
    parseNow(opening, { ...dialect(delimiter), ...options }).map((cells, index) => ({
      ...readHeader(cells),
      delimiter,
      row: index + 1,
    })),
  ).sort((a, b) => b.score - a.score);
  if (best?.score) return best;
  throw badInput(
    "No header row was found. Put one above the contacts, with a column called Phone or Email.",
  );
};

/** Stray quotes are let through, but one that opens a cell would take the next rows into it. */
const refuseRunawayQuote = (raw, row, delimiter) => {
  try {
    parseNow(raw, { ...dialect(delimiter), relax_quotes: false });
  } catch {
    throw unreadableRow(row, NEVER_CLOSED);
  }
};

const readRows = async (path, encoding) => {
  let opening = "";
  for await (opening of textOf(path, encoding)) break;
  const header = findHeader(opening);
  const rows = [];
  const parser = parse({ ...dialect(header.delimiter), raw: true });
  await pipeline(textOf(path, encoding), parser, async (records) => {
    let row = 0;
    for await (const { record: cells, raw } of records) {
      row++;
      if (cells.some((cell) => RUNS_ON.test(cell))) refuseRunawayQuote(raw, row, header.delimiter);
      if (row > header.row && cells.some((cell) => cell.trim())) rows.push({ row, cells });
    }
  });
  return { header, rows };
};

const explain = (error, encoding) => {
  if (error.code === "ERR_ENCODING_INVALID_ENCODED_DATA") {
    return badInput(
      `The file is not ${encoding} text. Save it as "CSV UTF-8", or name its encoding: ` +
        "Excel's plain CSV in Western Europe and the Americas needs --encoding windows-1252.",
    );
  }
  if (!(error instanceof CsvError)) return error;
  const problem = error.code === "CSV_QUOTE_NOT_CLOSED" ? NEVER_CLOSED : error.message;
  return unreadableRow(error.records + 1, problem);
};

/**
 * A CSV file's `header` and its `rows` below that, numbered as a spreadsheet shows them. It is
 * read to its end first, so that a broken file changes nothing.
 */
export const readTable = async (path, givenEncoding) => {
  const file = await fs.stat(path).catch(() => null);
  if (!file?.isFile()) throw badInput(`There is no file at ${path}.`);
  if (file.size > MOST_MEGABYTES * 2 ** 20)
    throw tooLarge(`The file is over ${MOST_MEGABYTES} MB. Split it, and import each part.`);
  const encoding = (await statedEncoding(path)) ?? givenEncoding;
  return readRows(path, encoding).catch((error) => {
    throw explain(error, encoding);
  });
};

import { createReadStream } from "node:fs";
import fs from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import { CsvError, parse } from "csv-parse";
import { parse as parseNow } from "csv-parse/sync";
import { badInput, tooLarge } from "#core/refusal";
import { readHeader } from "./headings.js";

const MOST_MEGABYTES = 100;
const DELIMITERS = [",", ";", "\t", "|"];
const ROWS_ABOVE_HEADER = 20;

const dialect = (delimiter) => ({
  delimiter,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
});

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

const readRows = async (path, encoding) => {
  let opening = "";
  for await (opening of textOf(path, encoding)) break;
  const header = findHeader(opening);
  const rows = [];
  await pipeline(textOf(path, encoding), parse(dialect(header.delimiter)), async (records) => {
    let row = 0;
    for await (const cells of records)
      if (++row > header.row && cells.some((cell) => cell.trim())) rows.push({ row, cells });
  });
  return { header, rows };
};

const explain = (error, encoding) => {
  if (error.code === "ERR_ENCODING_INVALID_ENCODED_DATA") {
    return badInput(
      `The file is not ${encoding} text. Save it as "CSV UTF-8", or name its encoding, ` +
        "such as --encoding windows-1252 or --encoding utf-16le.",
    );
  }
  if (!(error instanceof CsvError)) return error;
  const problem = error.code === "CSV_QUOTE_NOT_CLOSED" ? "a quote is never closed" : error.message;
  return badInput(`Row ${error.records + 1}: ${problem}. Nothing was imported.`);
};

/**
 * A CSV file's `header` and its `rows` below that, numbered as a spreadsheet shows them. It is
 * read to its end first, so that a broken file changes nothing.
 */
export const readTable = async (path, encoding) => {
  const file = await fs.stat(path).catch(() => null);
  if (!file?.isFile()) throw badInput(`There is no file at ${path}.`);
  if (file.size > MOST_MEGABYTES * 2 ** 20)
    throw tooLarge(`The file is over ${MOST_MEGABYTES} MB. Split it, and import each part.`);
  return readRows(path, encoding).catch((error) => {
    throw explain(error, encoding);
  });
};

import fs from "node:fs/promises";
import path from "node:path";
import { Option } from "commander";
import { isSupportedCountry } from "libphonenumber-js";
import * as z from "zod";
import { erasePerson } from "../../services/contactFiles/erase.js";
import { exportContacts } from "../../services/contactFiles/export.js";
import { importContacts } from "../../services/contactFiles/import.js";
import { businessOption, checkedBy } from "../options.js";
import { perform } from "../perform.js";

const country = z
  .string()
  .toUpperCase()
  .refine(isSupportedCountry, "Use a two-letter code, such as GB.");

const countryOption = () =>
  new Option(
    "--country <code>",
    "where national numbers are dialled from (default: the country of the business's number)",
  ).argParser(checkedBy(country));

// A file's control characters must not steer the terminal.
const printable = (text) => text.replace(/\p{Cc}/gu, " ");

const describeImport = ({ added, updated, unchanged, skipped, ignoredColumns }) =>
  [
    ...skipped.map(({ row, reason }) => `Skipped row ${row}: ${reason}`),
    ...(ignoredColumns.length > 0 ? [`Columns not imported: ${ignoredColumns.join(", ")}`] : []),
    `${added} added, ${updated} updated, ${unchanged} unchanged, ${skipped.length} skipped.`,
  ]
    .map(printable)
    .join("\n");

const describeExport = ({ exported, file, csv }) =>
  file ? `Wrote ${exported} contacts to ${file}` : csv.slice(0, -"\n".length);

const describeErasure = ({ contacts, conversations, files }) =>
  `Erased. Contacts: ${contacts}, conversations: ${conversations}, files: ${files}.`;

export const operations = {
  importContacts,
  erasePerson,
  writeContacts: async (app, { businessId, file }) => {
    const { exported, csv } = await exportContacts(app, businessId);
    if (!file) return { exported, csv };
    await fs.writeFile(file, csv, { mode: 0o600 });
    return { exported, file };
  },
};

export const register = (program) => {
  const contacts = program.command("contacts").description("import, export and erase contacts");

  contacts
    .command("import")
    .description("add the contacts of a CSV file; running it again adds nothing")
    .argument("<file>", "a CSV file with a Phone or an Email column")
    .addOption(businessOption())
    .addOption(countryOption())
    .option("--encoding <name>", "the file's text encoding, such as windows-1252", "utf-8")
    .action((file, { business: businessId, ...options }, command) => {
      const input = { ...options, businessId, path: path.resolve(file) };
      return perform(command, operations.importContacts, input, describeImport);
    });

  contacts
    .command("export")
    .description("write every contact as CSV")
    .argument("[file]", "where to write it (default: standard output)")
    .addOption(businessOption())
    .action((file, { business: businessId }, command) => {
      const input = { businessId, file: file && path.resolve(file) };
      return perform(command, operations.writeContacts, input, describeExport);
    });

  contacts
    .command("erase")
    .description("remove a person for good, with their messages, files and tickets")
    .argument("<person>", "a contact's id, phone number or email address")
    .addOption(businessOption())
    .addOption(countryOption())
    .action((person, { business: businessId, country }, command) =>
      perform(command, operations.erasePerson, { businessId, person, country }, describeErasure),
    );
};

import path from "node:path";
import * as z from "zod";
import { connectMailbox, importEmails } from "../../services/email/setup.js";
import { businessOption, checkedBy, readSecret } from "../options.js";
import { perform } from "../perform.js";

const address = checkedBy(z.string().toLowerCase().pipe(z.email("Give an email address.")));

const serverUrl = (scheme) =>
  checkedBy(
    z
      .url({
        protocol: new RegExp(`^${scheme}s?$`),
        hostname: /./,
        error: `Give it as ${scheme}s://host or ${scheme}://host:port.`,
      })
      .refine((url) => !url.includes("@"), "Give the user with --user, and no password here."),
  );

const OUTCOMES = {
  stored: "imported",
  repeated: "already in the inbox",
  unreadable: "not readable as an email; the inbox says so",
};

const describeImport = ({ items }) =>
  items.map(({ file, outcome }) => `${file}: ${OUTCOMES[outcome]}`).join("\n");

const describeMailbox = ({ address }) => `Connected ${address}. New mail arrives in the inbox.`;

export const operations = { connectMailbox, importEmails };

export const register = (program) => {
  const email = program.command("email").description("connect a mailbox, or import emails");

  email
    .command("connect")
    .description("connect a mailbox, with its password from EMAIL_PASSWORD or a prompt")
    .addOption(businessOption())
    .requiredOption("--address <address>", "the address that customers write to", address)
    .requiredOption("--imap <url>", "such as imaps://imap.example.com", serverUrl("imap"))
    .requiredOption("--smtp <url>", "such as smtps://smtp.example.com", serverUrl("smtp"))
    .option("--user <name>", "the name to sign in with, if it is not the address")
    .action(async ({ business: businessId, user, ...settings }, command) => {
      const password = await readSecret("EMAIL_PASSWORD", "Mailbox password:");
      const input = { ...settings, businessId, user: user ?? settings.address, password };
      await perform(command, connectMailbox, input, describeMailbox);
    });

  email
    .command("import")
    .description("take in .eml files as if they had just arrived")
    .addOption(businessOption())
    .argument("<files...>")
    .action(async (names, { business: businessId }, command) => {
      const files = names.map((name) => path.resolve(name));
      const { items } = await perform(command, importEmails, { businessId, files }, describeImport);
      if (items.some(({ outcome }) => outcome === "unreadable")) process.exitCode = 1;
    });
};

import { Option } from "commander";
import * as z from "zod";
import { words } from "#core/schemas/common";
import { isTimeZone } from "#core/zones";
import { addBusiness, changeBusiness, listBusinesses } from "../../services/team.js";
import { businessOption, checkedBy, given } from "../options.js";
import { perform } from "../perform.js";

const wholeNumber = (error, min = 0) =>
  z
    .string()
    .regex(/^\d{1,9}$/, error)
    .transform(Number)
    .pipe(z.number().min(min, error));

const timezone = z.string().refine(isTimeZone, "Use a time zone name such as Europe/London.");

const currency = z
  .string()
  .toUpperCase()
  .refine((code) => Intl.supportedValuesOf("currency").includes(code), "Use a code such as EUR.");

const FIELDS = [
  ["--name <name>", "what the team calls it", words(100, "Give a name."), true],
  ["--timezone <zone>", "such as Europe/London", timezone, true],
  ["--currency <code>", "such as EUR", currency, true],
  [
    "--price <amount>",
    "of one template message",
    wholeNumber("Use minor units: 5 for 0.05."),
    true,
  ],
  ["--wait-target <minutes>", "when a wait turns amber (10)", wholeNumber("Use whole minutes.", 1)],
];

const withFields = (command, { adding }) => {
  for (const [flags, description, schema, required = false] of FIELDS) {
    const option = new Option(flags, description).argParser(checkedBy(schema));
    command.addOption(option.makeOptionMandatory(adding && required));
  }
  return command;
};

const fieldsOf = ({ name, timezone, currency, price, waitTarget }) =>
  given({ name, timezone, currency, pricePerTemplateMsg: price, waitTargetMinutes: waitTarget });

const describe = ({ id, name, timezone, currency }) => `${id}  ${name}  ${timezone}  ${currency}`;

export const operations = {
  addBusiness,
  listBusinesses,
  setBusiness: (app, { id, changes }) => changeBusiness(app, id, changes),
};

export const register = (program) => {
  const business = program.command("business").description("add, change and list businesses");

  withFields(business.command("add").description("add a business"), { adding: true }).action(
    (options, command) => perform(command, addBusiness, fieldsOf(options), describe),
  );

  withFields(business.command("set").description("change a business"), { adding: false })
    .addOption(businessOption())
    .action((options, command) => {
      const changes = fieldsOf(options);
      if (Object.keys(changes).length === 0) throw new Error("Give at least one thing to change.");
      return perform(command, operations.setBusiness, { id: options.business, changes }, describe);
    });

  business
    .command("list")
    .description("list the businesses")
    .action((_, command) =>
      perform(
        command,
        listBusinesses,
        {},
        (all) => all.map(describe).join("\n") || "No businesses yet.",
      ),
    );
};

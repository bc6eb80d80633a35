import { InvalidArgumentError, Option } from "commander";
import { id } from "#core/schemas/common";

/** A commander value parser from a zod schema. */
export const checkedBy = (schema) => (text) => {
  const { data, error } = schema.safeParse(text);
  if (error) throw new InvalidArgumentError(error.issues[0].message);
  return data;
};

export const businessOption = () =>
  new Option("--business <id>", "the business's id, from `business list`")
    .argParser(checkedBy(id))
    .makeOptionMandatory();

/** The options that were given, under new names. */
export const given = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));

const askForSecret = async (message) => {
  const { default: ask } = await import("@inquirer/password");
  return ask({ message }, { output: process.stderr });
};

/** From a setting or a prompt, as an argument would show in the process list. */
export const readSecret = async (setting, message) => {
  const ask = () => (process.stdin.isTTY ? askForSecret(message) : "");
  const secret = (process.env[setting] || (await ask())).trim();
  if (!secret) throw new Error(`Set ${setting}, or run this in a terminal to be asked for it.`);
  return secret;
};

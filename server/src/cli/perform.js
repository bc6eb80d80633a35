import { openApp } from "../app.js";
import { readConfig } from "../platform/config.js";
import { performOnServer } from "./control.js";

const showProgress = (text) => console.error(text);

const performHere = async (config, operation, input) => {
  const app = await openApp(config);
  try {
    return { result: await operation(app, input, showProgress) };
  } finally {
    await app.close();
  }
};

export const print = (command, result, describe) =>
  console.log(command.optsWithGlobals().json ? JSON.stringify(result) : describe(result));

/**
 * Runs `operation(app, input, progress)` and prints its result, as JSON or through `describe`.
 * It may run inside the server, so its input and result are JSON and its paths absolute, and it
 * is a named member of its command file's `operations`.
 */
export const perform = async (command, operation, input, describe) => {
  const config = readConfig(process.env);
  const { result } =
    (!config.databaseUrl && (await performOnServer(config, operation.name, input, showProgress))) ||
    (await performHere(config, operation, input));
  print(command, result, describe);
  return result;
};

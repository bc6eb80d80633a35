import { createRequire } from "node:module";
import { Command } from "commander";
import { importFolder } from "../platform/modules.js";

const { version, description } = createRequire(import.meta.url)("../../../package.json");

/** Each file in `commands/` exports `register(program)`, and the `operations` that it runs. */
export const loadCommands = () => importFolder(new URL("./commands/", import.meta.url));

export const runCommandLine = async (argv) => {
  const program = new Command("team-inbox")
    .description(description)
    .version(version)
    .option("--json", "print one JSON value")
    .configureHelp({ showGlobalOptions: true });
  for (const { register } of await loadCommands()) register(program);
  try {
    await program.parseAsync(argv);
  } catch (error) {
    // A refused connection to a host with several addresses has a code but no message.
    console.error(error.message || error.code);
    process.exit(1);
  }
};

import { installAndBuild } from "./run.js";

await installAndBuild();
const { runCommandLine } = await import("../server/src/cli/program.js");
await runCommandLine([...process.argv.slice(0, 2), "demo", ...process.argv.slice(2)]);

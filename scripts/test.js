// `quick` is `npm test`; `slow` is `npm run test:slow`.
import os from "node:os";
import { filesIn, fromRoot, installAndBuild, run } from "./run.js";

await installAndBuild();
const { pgCtl, startPostgres } = await import("../server/test/support/postgres.js");
const { skipWithout } = await import("../server/test/support/programs.js");

const concurrency = Math.min(4, os.availableParallelism());

const nodeTests = (folders, { ending = ".test.js", env, parallel = concurrency } = {}) => {
  const files = filesIn(...folders).filter((file) => file.endsWith(ending));
  const options = ["--test", "--test-reporter=spec", `--test-concurrency=${parallel}`];
  return run(process.execPath, [...options, "--test-timeout=1200000", ...files], { env });
};

const noPostgres = skipWithout(pgCtl, "PostgreSQL");
const postgres = noPostgres ? null : await startPostgres({ durable: false });
const onPostgres = { TEST_DATABASE_URL: postgres?.url ?? "" };
const embedded = { TEST_DATABASE_URL: "" };

const STAGES = {
  quick: {
    lint: () => run("npm", ["run", "--silent", "lint"]),
    "rules, and the server on the embedded database": () =>
      nodeTests(["core/test", "server/test"], { env: embedded }),
    "the server on PostgreSQL": () =>
      noPostgres
        ? console.log(`Skipped: ${noPostgres}.`)
        : nodeTests(["server/test"], { env: onPostgres }),
    "the app under the ios and android presets": () =>
      run("jest", ["--maxWorkers=2"], { cwd: fromRoot("mobile"), env: onPostgres }),
    "the app and the widget in Chromium": () => nodeTests(["e2e"], { env: onPostgres }),
  },
  slow: {
    "faults, several instances and backups": () =>
      nodeTests(["server/test"], { ending: ".slow.js", env: onPostgres, parallel: 2 }),
    // One at a time: exports in one checkout share generated style files.
    "phone bundles and packaging": () => nodeTests(["e2e"], { ending: ".slow.js", parallel: 1 }),
  },
};

const failed = [];
for (const [name, stage] of Object.entries(STAGES[process.argv[2]])) {
  console.log(`\n=== ${name}`);
  const startedAt = Date.now();
  try {
    await stage();
  } catch (error) {
    failed.push(`${name}: ${error.message}`);
  }
  console.log(`=== ${name}: ${Math.round((Date.now() - startedAt) / 1000)} s`);
}
postgres?.close();
if (failed.length > 0) {
  console.error(`\nFailed:\n${failed.join("\n")}`);
  process.exitCode = 1;
}

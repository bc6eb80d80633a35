import { importFolder } from "../../platform/modules.js";
import { perform } from "../perform.js";

const MARKS = { ok: "ok  ", warning: "warn", failed: "FAIL" };

const failing = (name) => (error) => [{ name, status: "failed", detail: error.message }];

/**
 * Each file in `checks/` exports its `name`, and `check(app)`, which gives findings:
 * `{ name, status: "ok" | "warning" | "failed", detail }`. A check that throws has failed.
 */
const runChecks = async (app) => {
  const modules = await importFolder(new URL("../checks/", import.meta.url));
  const findings = await Promise.all(
    modules.map(({ name, check }) => check(app).catch(failing(name))),
  );
  const checks = findings.flat();
  return { ok: checks.every(({ status }) => status !== "failed"), checks };
};

const describe = ({ checks }) =>
  checks.map(({ name, status, detail }) => `${MARKS[status]}  ${name}: ${detail}`).join("\n");

export const operations = { runChecks };

export const register = (program) =>
  program
    .command("doctor")
    .description("check the installation and its connections")
    .action(async (_, command) => {
      const { ok } = await perform(command, runChecks, {}, describe);
      if (!ok) process.exitCode = 1;
    });

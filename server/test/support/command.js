import { spawn } from "node:child_process";
import { once } from "node:events";
import readline from "node:readline";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

const BIN = fileURLToPath(new URL("../../bin/team-inbox.js", import.meta.url));

// Only the given settings reach the command, and nothing of it can reach Meta.
const launch = (args, settings, { bin = BIN, ...options } = {}) =>
  spawn(process.execPath, [bin, ...args], {
    ...options,
    env: { PATH: process.env.PATH, WHATSAPP_API_URL: "http://127.0.0.1:1", ...settings },
  });

/** Runs `team-inbox` to its end. */
export const runCommand = async (args, settings, stdin = "") => {
  const child = launch(args, settings);
  child.stdin.on("error", () => {}).end(stdin);
  const [stdout, stderr, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "exit"),
  ]);
  return { code, stdout, stderr };
};

/** The JSON that a command prints; throws if it fails. */
export const commandJson = async (args, settings, stdin) => {
  const { code, stdout, stderr } = await runCommand([...args, "--json"], settings, stdin);
  if (code !== 0) throw new Error(`team-inbox ${args.join(" ")}: ${stderr}`);
  return JSON.parse(stdout);
};

/** Starts `serve` or `demo` as a process of its own, and gives what it printed once ready. */
export const startProcess = async (command, settings, options) => {
  const child = launch([command, "--json"], { PORT: "0", ...settings }, options);
  let errors = "";
  child.stderr.on("data", (chunk) => (errors += chunk));
  const exited = once(child, "close").then(([code]) => code);
  const [line] = await Promise.race([
    once(readline.createInterface({ input: child.stdout }), "line"),
    exited.then(() => []),
  ]);
  if (!line) throw new Error(`team-inbox ${command} ended: ${errors}`);
  const stop = (signal = "SIGTERM") => {
    child.kill(signal);
    return exited;
  };
  return { ...JSON.parse(line), pid: child.pid, errors: () => errors, exited, stop };
};

import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";

export const findProgram = (names, extraFolders = []) =>
  [...extraFolders, ...process.env.PATH.split(path.delimiter), "/usr/sbin"]
    .flatMap((folder) => [names].flat().map((name) => path.resolve(folder, name)))
    .find((candidate) => fs.existsSync(candidate));

/** A test's `skip` option: why it cannot run here. In CI a missing program is a failure. */
export const skipWithout = (found, name) => {
  if (found) return false;
  if (process.env.CI) throw new Error(`${name} is not installed.`);
  return `${name} is not installed`;
};

export const freePort = async () => {
  const server = net.createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
};

export const scratchFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), "team-inbox-"));

export const removeFolder = (folder) =>
  fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 });

import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import pg from "pg";
import { findProgram, freePort, removeFolder, scratchFolder } from "./programs.js";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

const debianFolders = fs.existsSync(DEBIAN_VERSIONS)
  ? fs.readdirSync(DEBIAN_VERSIONS).map((version) => path.join(DEBIAN_VERSIONS, version, "bin"))
  : [];

export const pgCtl = findProgram("pg_ctl", debianFolders);

/** A private PostgreSQL on loopback. `durable: false` skips fsync, for tests that cut no power. */
export const startPostgres = async ({ durable = true, settings = [] } = {}) => {
  const folder = scratchFolder();
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : null;
  if (owner) fs.chownSync(folder, owner.uid, owner.gid);
  const control = (...args) =>
    execFileSync(pgCtl, ["-D", folder, ...args], { cwd: folder, ...owner });
  const port = await freePort();
  const options = [`port=${port}`, "listen_addresses=127.0.0.1", "unix_socket_directories="]
    .concat("max_connections=300", durable ? [] : "fsync=off", settings)
    .map((setting) => `-c ${setting}`);
  const start = () => control("start", "-w", "-l", "server.log", "-o", options.join(" "));
  const halt = (mode = "immediate") => control("stop", "-w", "-m", mode);

  control("init", "-o", "-U postgres -A trust -E UTF8 --locale=C --no-sync");
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt,
    close: () => {
      halt();
      removeFolder(folder);
    },
  };
};

const administer = async (serverUrl, statement) => {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

export const createDatabase = async (serverUrl) => {
  const name = `inbox_${randomUUID().replaceAll("-", "")}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    url: new URL(name, serverUrl).href,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
};

// Only one process can open the embedded database, so a running server performs the operations
// of other commands. It listens on loopback, for whoever can read the token in its data folder.
import { once } from "node:events";
import fs from "node:fs/promises";
import http from "node:http";
import net from "node:net";
import path from "node:path";
import readline from "node:readline";
import { json } from "node:stream/consumers";
import { DatabaseInUse } from "../db/embedded/lock.js";
import { writeDurably } from "../platform/durableFile.js";
import { randomToken, sameSecret } from "../platform/secrets.js";

const SERVER_STOPPED = "The server stopped before the command finished.";

const addressFile = ({ dataDir }) => path.join(dataDir, "control.json");

export const serveOperations = async (app, operations) => {
  const token = randomToken();
  const server = http.createServer(async (request, response) => {
    if (!sameSecret(request.headers.authorization ?? "", token))
      return response.writeHead(401).end();
    const write = (line) => response.write(`${JSON.stringify(line)}\n`);
    response.writeHead(202);
    try {
      const { name, input } = await json(request);
      write({ result: await operations[name](app, input, (progress) => write({ progress })) });
    } catch (error) {
      write({ error: error.message });
    }
    response.end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const address = JSON.stringify({ port: server.address().port, token, pid: process.pid });
  await writeDurably(addressFile(app.config), [address]);
  return async () => {
    await fs.rm(addressFile(app.config), { force: true });
    await once(server.close(), "close");
  };
};

const readAddress = async (config) => {
  const address = JSON.parse(await fs.readFile(addressFile(config), "utf8"));
  // Throws if the server was killed, so that nothing is sent to whoever has its port now.
  process.kill(address.pid, 0);
  return address;
};

const unlessNoServer = (error) => {
  if (!["ENOENT", "ESRCH", "EPERM", "ECONNREFUSED"].includes(error.code)) throw error;
};

/** A suspended server lets its lock go stale, but the system still takes calls for it. */
export const refuseIfServed = async (config) => {
  if (config.databaseUrl) return;
  const knock = async () => {
    const link = net.connect((await readAddress(config)).port, "127.0.0.1");
    await once(link, "connect");
    return link.destroy();
  };
  if (await knock().catch(unlessNoServer)) throw new DatabaseInUse(config.dataDir);
};

const askServer = async (config, body) => {
  const { port, token } = await readAddress(config);
  const request = http.request({
    host: "127.0.0.1",
    port,
    method: "POST",
    agent: false,
    headers: { authorization: token },
  });
  const [response] = await once(request.end(JSON.stringify(body)), "response");
  return response;
};

const followOperation = async (config, name, input, onProgress) => {
  const response = await askServer(config, { name, input }).catch(unlessNoServer);
  if (response?.statusCode !== 202) return null;
  for await (const text of readline.createInterface({ input: response })) {
    const line = JSON.parse(text);
    if ("error" in line) throw new Error(line.error);
    if (!("progress" in line)) return line;
    onProgress(line.progress);
  }
  throw new Error(SERVER_STOPPED);
};

/** `{ result }` from the running server, or null if none runs on this data folder. */
export const performOnServer = (config, name, input, onProgress) =>
  followOperation(config, name, input, onProgress).catch((error) => {
    throw error.code === "ECONNRESET" ? new Error(SERVER_STOPPED) : error;
  });

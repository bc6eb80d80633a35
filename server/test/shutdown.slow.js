import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { describe, it } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import { openSocket } from "./support/client.js";
import { startTraffic } from "./support/traffic.js";
import { DATABASES, startTrial } from "./support/trial.js";

const SLOW_SEND_MS = 300;

// A request whose body never comes, and a socket that will never answer the server's goodbye.
const STALLS = [
  ["POST /webhooks/whatsapp HTTP/1.1", "content-length: 99", "expect: 100-continue"],
  [
    "GET /socket.io/?EIO=4&transport=websocket HTTP/1.1",
    ...["connection: upgrade", "upgrade: websocket", "sec-websocket-version: 13"],
    `sec-websocket-key: ${Buffer.alloc(16).toString("base64")}`,
  ],
];

const stall = async (t, url, lines) => {
  const { hostname, port } = new URL(url);
  const link = net.connect(port, hostname).on("error", () => {});
  t.after(() => link.destroy());
  link.write([...lines, "host: inbox", "", ""].join("\r\n"));
  await once(link, "data");
};

describe("SIGTERM under load", { concurrency: true }, () => {
  for (const [database, postgresUrl, options] of DATABASES) {
    it(`finishes the work in hand and exits with 0 on ${database}`, options, async (t) => {
      const trial = await startTrial(t, postgresUrl);
      const traffic = await startTraffic(trial);
      trial.gateway.intercept = () => delay(SLOW_SEND_MS);
      traffic.flow();

      let { server } = trial;
      for (const stalls of [[], STALLS]) {
        const socket = await openSocket(server.url, await trial.token(), trial.business.id);
        for (const lines of stalls) await stall(t, server.url, lines);
        await traffic.more(40);
        const [code, [reason]] = await Promise.all([server.stop(), once(socket, "disconnect")]);
        assert.equal(code, 0);
        // The reason after which a client reconnects by itself.
        assert.equal(reason, "transport close");
        assert.equal(server.errors(), "");
        server = await trial.serve();
      }
      trial.gateway.intercept = () => {};
      await traffic.audit(t, { refusals: [0, 503] });
    });
  }
});

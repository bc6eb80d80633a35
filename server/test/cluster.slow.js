import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { it } from "node:test";
import { createBus, TOPICS } from "../src/platform/bus.js";
import { createLog } from "../src/platform/log.js";
import { joinCluster } from "../src/realtime/cluster.js";
import { withoutPostgres as skip } from "./support/installation.js";
import { createDatabase } from "./support/postgres.js";
import { until } from "./support/until.js";

const log = createLog("silent");

/** A way to the database that breaks the first link to say LISTEN, and counts those that do. */
const startRelay = async (databaseUrl) => {
  const url = new URL(databaseUrl);
  const { hostname, port } = url;
  const relay = { listens: 0 };
  const server = net.createServer((near) => {
    const far = net.connect(port, hostname);
    near.on(
      "data",
      (bytes) => bytes.includes('LISTEN "') && ++relay.listens === 1 && near.destroy(),
    );
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from
        .on("error", () => {})
        .on("close", () => to.destroy())
        .pipe(to);
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${server.address().port}`;
  return Object.assign(relay, { url: url.href, close: () => server.close() });
};

it("speaks and hears once after its link broke while subscribing", { skip }, async (t) => {
  const database = await createDatabase(process.env.TEST_DATABASE_URL);
  const relay = await startRelay(database.url);
  const join = async (databaseUrl) => {
    const [bus, heard] = [createBus(log), []];
    bus.subscribe(TOPICS.presence, (word, { remote }) => remote && heard.push(word));
    return { bus, heard, leave: await joinCluster({ databaseUrl }, bus, log) };
  };
  const peers = [await join(relay.url), await join(database.url)];
  t.after(async () => {
    await Promise.all(peers.map(({ leave }) => leave()));
    relay.close();
    await database.drop();
  });

  // The adapter answers that break with two attempts.
  await until(() => relay.listens === 3);
  let count = 0;
  await until(() => {
    for (const { bus } of peers) bus.publish(TOPICS.presence, count++);
    return peers.every(({ heard }) => heard.length >= 10);
  });
  for (const { heard } of peers) assert.deepEqual(heard, [...new Set(heard)]);
});

import assert from "node:assert/strict";
import { it } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import fc from "fast-check";
import { SECOND } from "#core/time";
import { draw } from "./support/seed.js";
import { startTraffic } from "./support/traffic.js";
import { startTrial } from "./support/trial.js";
import { until } from "./support/until.js";

const THROTTLED = 130429;
// Longer than a send's lease, and shorter than its time limit.
const VERY_SLOW_MS = 17 * SECOND;

/** Each upsets the platform while the traffic flows, and then mends it. */
const FAULTS = {
  slow: async ({ gateway }, traffic) => {
    const waits = [VERY_SLOW_MS, ...draw(fc.integer({ min: 0, max: 800 }), 30)];
    gateway.intercept = ({ kind }) => kind === "reply" && delay(waits.shift() ?? 0);
    traffic.flow();
    await until(() => waits.length === 0);
  },
  throttling: async ({ line }, traffic) => {
    line.refusals = Array(12).fill(THROTTLED);
    traffic.flow();
    await until(() => line.refusals.length === 0);
  },
  "answering 503": async ({ gateway }, traffic) => {
    let left = 20;
    gateway.intercept = ({ response }) => left-- > 0 && response.writeHead(503).end("Unavailable");
    traffic.flow();
    await until(() => left <= 0);
  },
  "refusing connections": async ({ gateway }, traffic) => {
    await gateway.goDown();
    traffic.flow();
    await traffic.more(150);
    await until(() => gateway.comeBack());
  },
};

// Two servers on PostgreSQL, so that one could take over what the other is still waiting for.
it("sends replies in order and once", async (t) => {
  const { TEST_DATABASE_URL } = process.env;
  const trial = await startTrial(t, TEST_DATABASE_URL);
  const servers = [trial.server, ...(TEST_DATABASE_URL ? [await trial.serve()] : [])];
  const traffic = await startTraffic(trial);
  for (const [fault, upset] of Object.entries(FAULTS)) {
    await t.test(`after the platform was ${fault}`, async (subtest) => {
      await upset(trial, traffic);
      await traffic.more(20);
      await traffic.audit(subtest);
    });
  }
  for (const server of servers) assert.doesNotMatch(server.errors(), /"level":[56]0/);
});

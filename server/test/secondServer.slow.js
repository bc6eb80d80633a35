import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { it } from "node:test";
import { STALE_MS } from "../src/db/embedded/lock.js";
import { startTraffic } from "./support/traffic.js";
import { startTrial } from "./support/trial.js";
import { until } from "./support/until.js";

const IN_USE = /Another Team Inbox process is using/;

it("refuses a second server on the embedded folder, and runs commands in the first", async (t) => {
  const trial = await startTrial(t);
  const { site, business, server } = trial;
  const inData = (name) => path.join(site.settings.DATA_DIR, name);
  const traffic = await startTraffic(trial, { chatCount: 2 });
  traffic.flow();
  await site.addMember(business, "ben", "agent");
  await assert.rejects(site.addMember(business, "ben", "agent"), /already a member/);
  assert.equal((await trial.api().get("/members")).items.length, 2);

  process.kill(server.pid, "SIGSTOP");
  await until(() => Date.now() - fs.statSync(inData("database.lock")).mtimeMs > STALE_MS);
  await assert.rejects(site.serve(), IN_USE);
  await assert.rejects(site.run("restore none.tar"), IN_USE);
  process.kill(server.pid, "SIGCONT");
  await traffic.more(10);

  // Before a server has written its address, the lock alone keeps others out.
  fs.rmSync(inData("control.json"));
  await assert.rejects(site.serve(), IN_USE);
  await traffic.audit(t, { refusals: [0], mostFlagged: 2 });
});

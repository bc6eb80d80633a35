import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { describe, it } from "node:test";
import { upload } from "./support/installation.js";
import { openSmallDisk } from "./support/smallDisk.js";
import { startTraffic } from "./support/traffic.js";
import { startTrial } from "./support/trial.js";
import { newCustomer } from "./support/world.js";

const MEGABYTE = 1024 * 1024;
const LOG_FILE_BYTES = 16 * MEGABYTE;
const CHATS = 2;

const onSmallDisk = (postgresUrl, test) => async (t) => {
  const disk = openSmallDisk();
  try {
    if (!disk.kind) return t.skip("neither mount nor prlimit is available");
    t.diagnostic(`on ${disk.kind}`);
    await test(t, disk, await startTrial(t, postgresUrl, { settings: { DATA_DIR: disk.dataDir } }));
  } finally {
    // After the trial's own clean-up, which stops the servers.
    t.after(disk.close);
  }
};

const refusesUpload = async (t, disk, { api, server, files }) => {
  const [ana, bytes] = [{ api: api() }, randomBytes(15 * MEGABYTE)];
  disk.leave(server, 14 * MEGABYTE);
  const { status, body } = await upload(ana, bytes);
  assert.deepEqual([status, body.error.code], [503, "disk_full"]);
  assert.equal(files().length, 0);

  disk.makeRoom(server);
  const { id } = (await upload(ana, bytes)).body;
  assert.ok(bytes.equals(await ana.api.get(`/files/${id}`)));
  assert.equal(files().length, 1);
};

const outlastsFullDisk = async (t, disk, trial) => {
  const { server, line } = trial;
  const traffic = await startTraffic(trial, { chatCount: CHATS });
  traffic.flow();
  // A size limit spares small files, so only a real disk stops the tables before the log.
  if (disk.isMounted) {
    disk.leave(server, 0);
    await traffic.more(20, 503);
    assert.match(server.errors(), /disk is full/);
    disk.makeRoom(server);
    await traffic.more(20);
  }

  // Room for the tables to grow, but not for the log's next file.
  disk.leave(server, LOG_FILE_BYTES - MEGABYTE);
  const flood = () => line.entryFrom(newCustomer("Zoe"), randomBytes(MEGABYTE).toString("hex"));
  while (await line.post(flood()).catch(() => null));
  assert.equal(await server.exited, 1);
  assert.match(server.errors(), /"level":60.*disk is full/);
  if (disk.isMounted) await assert.rejects(trial.serve(), /disk is full/);

  disk.makeRoom();
  await trial.serve();
  await traffic.audit(t, { refusals: [0, 503], mostFlagged: CHATS });
};

describe("a full disk", { concurrency: true }, () => {
  it(
    "refuses an upload, and keeps none of it",
    onSmallDisk(process.env.TEST_DATABASE_URL, refusesUpload),
  );
  it(
    "makes the embedded database answer 503, then stop and say why, and loses nothing",
    onSmallDisk(undefined, outlastsFullDisk),
  );
});

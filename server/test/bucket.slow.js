import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { it } from "node:test";
import { LIMITS } from "#core/limits";
import { newInstallation, upload } from "./support/installation.js";
import { startBucket, weed } from "./support/seaweed.js";

const skip = !weed && "SeaweedFS is not installed";

it("keeps files in S3-compatible storage, and backs them up from it", { skip }, async (t) => {
  const bucket = await startBucket();
  t.after(bucket.close);
  const site = await newInstallation(process.env.TEST_DATABASE_URL, bucket.settings);
  t.after(site.remove);
  const { admin } = await site.addTeam();
  const ana = await (await site.serve()).signIn(admin);

  const contents = [randomBytes(LIMITS.uploadBytes), randomBytes(10)];
  const ids = [];
  for (const bytes of contents) ids.push((await upload(ana, bytes)).body.id);
  assert.equal((await upload(ana, Buffer.alloc(LIMITS.uploadBytes + 1))).status, 413);
  assert.equal(await bucket.count(), 2);
  assert.ok(!fs.existsSync(path.join(site.settings.DATA_DIR, "files")));

  const backup = path.join(site.settings.DATA_DIR, "backup.tgz");
  await site.run(`backup ${backup}`);
  const onDisk = await newInstallation(process.env.TEST_DATABASE_URL);
  t.after(onDisk.remove);
  await onDisk.run(`restore ${backup}`);
  for (const person of [ana, await (await onDisk.serve()).signIn(admin)]) {
    for (const [index, id] of ids.entries()) {
      assert.ok(contents[index].equals(await person.api.get(`/files/${id}`)));
    }
  }
});

it("refuses to start with only some of the S3 settings", async (t) => {
  const site = await newInstallation(null, { S3_BUCKET: "inbox" });
  t.after(site.remove);
  await assert.rejects(site.serve(), /S3_ENDPOINT: must be set/);
});

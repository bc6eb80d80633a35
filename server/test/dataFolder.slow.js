import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { it } from "node:test";
import { runCommand } from "./support/command.js";
import { newInstallation } from "./support/installation.js";

const notRoot = process.getuid?.() !== 0 && "it needs root";

const newSite = async (t, postgresUrl) => {
  const site = await newInstallation(postgresUrl);
  t.after(site.remove);
  return { ...site, inData: (name) => path.join(site.settings.DATA_DIR, name) };
};

it("closes the embedded database to other users, new or not", async (t) => {
  const site = await newSite(t);
  const modeAfterOpening = async () => {
    await site.run("business list");
    return fs.statSync(site.inData("database")).mode & 0o777;
  };
  assert.equal(await modeAfterOpening(), 0o700);
  fs.chmodSync(site.inData("database"), 0o755);
  assert.equal(await modeAfterOpening(), 0o700);
  fs.chmodSync(site.inData("database"), 0o770);
  assert.equal(await modeAfterOpening(), 0o770);
});

it("refuses to set an installation up on an empty key file", async (t) => {
  const site = await newSite(t, process.env.TEST_DATABASE_URL);
  fs.writeFileSync(site.inData("secret.key"), "");
  await assert.rejects(site.run("business list"), /under 32 characters/);
  fs.rmSync(site.inData("secret.key"));
  assert.deepEqual(await site.run("business list"), []);
});

it("keeps root from writing among another user's data", { skip: notRoot }, async (t) => {
  for (const postgresUrl of new Set(["", process.env.TEST_DATABASE_URL])) {
    const site = await newSite(t, postgresUrl);
    fs.chownSync(site.inData(""), 65534, 65534);
    await assert.rejects(site.run("business list"), /Run as that user/);
    assert.deepEqual(fs.readdirSync(site.inData("")), []);
    fs.chownSync(site.inData(""), 0, 0);
    await site.run("business list");

    fs.chownSync(site.inData("secret.key"), 65534, 65534);
    for (const args of [["doctor"], ["restore", "inbox.tgz"]]) {
      const { code, stdout, stderr } = await runCommand(args, site.settings);
      assert.equal(code, 1);
      assert.match(stdout + stderr, /Run as that user/);
    }
    await assert.rejects(site.serve(), /Run as that user/);
    assert.ok(!fs.existsSync(site.inData("files")));
  }
});

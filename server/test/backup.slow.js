import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { text } from "node:stream/consumers";
import { after, before, it } from "node:test";
import { readArchive, writeArchive } from "../src/services/backups/archive.js";
import { newInstallation, upload, withoutPostgres } from "./support/installation.js";
import { postText } from "./support/webhookSender.js";

const receipt = randomBytes(3_000_000);
const TEXTS = ["Ça va? 自転車 🚲", "quotes \" ' and \\ and\nlines", "null"];

let source, admin, backupFile, fileId;

const inSource = (name) => path.join(source.settings.DATA_DIR, name);

const emptyInstallation = async (t, postgresUrl) => {
  const installation = await newInstallation(postgresUrl);
  t.after(installation.remove);
  return installation;
};

const rowsIn = async (file) => {
  const rows = [];
  for await (const entry of readArchive(file)) {
    const [[folder, table], content] = [entry.header.name.split("/"), await text(entry)];
    if (folder === "rows") rows.push(...JSON.parse(content).map((row) => [table, row]));
  }
  return rows.map((row) => JSON.stringify(row)).sort();
};

before(async () => {
  source = await newInstallation();
  ({ admin } = await source.addTeam());
  const server = await source.serve();
  for (let index = 0; index < 1200; index += 50) {
    const batch = Array.from({ length: 50 }, (_, offset) => index + offset);
    const message = (n) => ({ from: `4474003000${10 + (n % 7)}`, id: `w${n}`, text: TEXTS[n % 3] });
    await Promise.all(batch.map((n) => postText(server.url, message(n))));
  }
  const ana = await server.signIn(admin);
  const [chat] = await ana.view("waiting");
  fileId = (await upload(ana, receipt)).body.id;
  await ana.send(chat, "Receipt", { direction: "note", attachments: [{ id: fileId }] });
  backupFile = inSource("backup.tgz");
  await source.run(`backup ${backupFile}`);
  await server.stop();
});
after(() => source.remove());

const assertRoundTrip = async (target) => {
  await target.run(`restore ${backupFile}`);
  const again = path.join(target.settings.DATA_DIR, "again.tgz");
  await target.run(`backup ${again}`);
  const rows = await rowsIn(backupFile);
  assert.equal(rows.filter((row) => row.startsWith('["messages"')).length, 1201);
  assert.deepEqual(await rowsIn(again), rows);

  // The password, the file, the search index and the sealed app secret all still work.
  const server = await target.serve();
  const ana = await server.signIn(admin);
  assert.deepEqual(await ana.api.get(`/files/${fileId}`), receipt);
  assert.equal((await ana.api.get("/conversations?q=自転車")).items.length, 7);
  assert.equal(await postText(server.url, { from: "447400300099", id: "new", text: "Hi" }), 200);
  assert.equal((await ana.view("waiting")).length, 8);
};

it("restores a running server's backup row for row", async (t) =>
  assertRoundTrip(await emptyInstallation(t)));

it("moves an embedded installation to PostgreSQL", { skip: withoutPostgres }, async (t) => {
  const target = await emptyInstallation(t, process.env.TEST_DATABASE_URL);
  await assertRoundTrip(target);
  await assert.rejects(target.run(`restore ${backupFile} --replace`), /Stop every server/);
});

it("overwrites data only when asked, and never with a damaged or newer backup", async (t) => {
  const target = await emptyInstallation(t, process.env.TEST_DATABASE_URL);
  const { business } = await target.addTeam();
  const businessIds = async () => (await target.run("business list")).map(({ id }) => id);
  const whole = fs.readFileSync(backupFile);
  fs.writeFileSync(inSource("cut"), whole.subarray(0, -4));
  fs.writeFileSync(inSource("other"), "hello");
  await writeArchive(inSource("newer"), (add) => add("manifest.json", '{"format":2}'));

  await assert.rejects(target.run(`restore ${backupFile}`), /--replace/);
  const reasons = { cut: /nothing was changed/, other: /not a Team/, newer: /newer/, no: /exist/ };
  for (const [name, reason] of Object.entries(reasons)) {
    await assert.rejects(target.run(`restore ${inSource(name)} --replace`), reason);
  }
  assert.deepEqual(await businessIds(), [business.id]);

  await target.run(`restore ${backupFile} --replace`);
  assert.deepEqual(await businessIds(), [admin.businessId]);
});

it("keeps an earlier backup when run on an empty installation, and names a bad place", async (t) => {
  const empty = await emptyInstallation(t, process.env.TEST_DATABASE_URL);
  const whole = fs.readFileSync(backupFile);
  await assert.rejects(empty.run(`backup ${backupFile}`), /is empty/);
  assert.ok(fs.readFileSync(backupFile).equals(whole));
  await assert.rejects(empty.run(`backup ${inSource("dated.tgz")}`), /is empty/);
  await assert.rejects(empty.run(`backup ${inSource("no/backup.tgz")}`), /does not exist/);
  await assert.rejects(empty.run(`backup ${inSource("files")}`), /not a file/);
});

it("brings a backup from an older schema up to date", async (t) => {
  const business = { id: admin.businessId, name: "Old", timezone: "UTC", currency: "EUR" };
  const more = { price_per_template_msg: 5, wait_target_minutes: 10, created_at: "2027-01-01" };
  const manifest = { format: 1, migrations: ["001-inbox"], secretKey: "k".repeat(43) };
  await writeArchive(inSource("older"), async (add) => {
    await add("manifest.json", JSON.stringify(manifest));
    await add("rows/businesses/0.json", JSON.stringify([{ ...business, ...more }]));
  });
  const target = await emptyInstallation(t, process.env.TEST_DATABASE_URL);
  await target.run(`restore ${inSource("older")}`);
  const member = await target.addMember(business, "cy", "admin");
  const cy = await (await target.serve()).signIn(member);
  assert.equal((await cy.account.get("/memberships")).items[0].businessName, "Old");
});

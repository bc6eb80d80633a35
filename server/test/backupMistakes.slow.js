// Wrong settings, damaged files and bad timing must cost neither the installation nor its backup.
import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { after, before, it } from "node:test";
import pg from "pg";
import { commandJson, runCommand } from "./support/command.js";
import { newInstallation, upload, withoutPostgres } from "./support/installation.js";
import { createDatabase } from "./support/postgres.js";
import { removeFolder, scratchFolder } from "./support/programs.js";
import { until } from "./support/until.js";

const POSTGRES = process.env.TEST_DATABASE_URL;
const onPostgres = { skip: withoutPostgres };
const contents = [randomBytes(400_000), randomBytes(400_000)];
const shelf = scratchFolder();
const good = path.join(shelf, "good.tgz");

let fileIds;

before(async () => {
  const source = await newInstallation();
  const { admin } = await source.addTeam();
  const ana = await (await source.serve()).signIn(admin);
  fileIds = await Promise.all(contents.map(async (bytes) => (await upload(ana, bytes)).body.id));
  await source.run(`backup ${good}`);
  await source.remove();
});
after(() => removeFolder(shelf));

const newSite = async (t, postgresUrl) => {
  const site = await newInstallation(postgresUrl);
  t.after(site.remove);
  const inData = (...names) => path.join(site.settings.DATA_DIR, ...names);
  const stored = fileIds.map((id) => inData("files", id.slice(0, 2), id));
  const filesAreWhole = () => stored.every((file, n) => fs.readFileSync(file).equals(contents[n]));
  return { ...site, inData, stored, filesAreWhole };
};

const restoredSite = async (t, postgresUrl) => {
  const site = await newSite(t, postgresUrl);
  await site.run(`restore ${good}`);
  return site;
};

const connectTo = async ({ settings }) => {
  const client = new pg.Client(settings.DATABASE_URL).on("error", () => {});
  await client.connect();
  return client;
};

it("keeps the stored files whole when one bit of the backup is wrong", async (t) => {
  const site = await restoredSite(t, POSTGRES);
  const bytes = fs.readFileSync(good);
  bytes[200_000] ^= 1;
  fs.writeFileSync(site.inData("flipped"), bytes);
  const restoring = site.run(`restore ${site.inData("flipped")} --replace`);
  await assert.rejects(restoring, /nothing was changed/);
  assert.ok(site.filesAreWhole());
});

it("fails a backup that lacks files, and restoring it deletes none", async (t) => {
  const site = await restoredSite(t, POSTGRES);
  const [nightly, partial] = [site.inData("nightly"), site.inData("partial")];
  fs.copyFileSync(good, nightly);
  fs.renameSync(site.inData("files"), site.inData("elsewhere"));
  await assert.rejects(site.run(`backup ${nightly}`), /No stored file was found/);
  assert.ok(fs.readFileSync(nightly).equals(fs.readFileSync(good)));
  const { code, stdout } = await runCommand(["backup", partial, "--json"], site.settings);
  assert.equal(code, 1);
  assert.deepEqual(JSON.parse(stdout).missingFiles.sort(), fileIds.toSorted());

  fs.renameSync(site.inData("elsewhere"), site.inData("files"));
  await site.run(`restore ${partial} --replace`);
  assert.ok(site.filesAreWhole());

  fs.truncateSync(site.stored[1], 1000);
  await assert.rejects(site.run(`backup ${nightly}`), RegExp(`${fileIds[1]} has 1000 bytes`));
  fs.rmSync(site.inData("files"), { recursive: true });
  assert.equal((await site.run(`backup ${nightly} --allow-missing`)).missingFiles.length, 2);
});

it("replaces only a backup, and clears the old drafts of that backup alone", async (t) => {
  const site = await restoredSite(t, POSTGRES);
  const key = fs.readFileSync(site.inData("secret.key"), "utf8");
  await assert.rejects(site.run(`backup ${site.inData("secret.key")}`), /not a Team Inbox backup/);
  assert.equal(fs.readFileSync(site.inData("secret.key"), "utf8"), key);

  const drafts = ["nightly", "other", "nightly"].map((name) =>
    site.inData(`${name}.${randomUUID()}.part`),
  );
  for (const draft of drafts) fs.writeFileSync(draft, "");
  for (const old of drafts.slice(0, 2)) fs.utimesSync(old, 0, 0);
  fs.copyFileSync(good, site.inData("nightly"));
  assert.equal((await site.run(`backup ${site.inData("nightly")}`)).files, 2);
  assert.deepEqual(drafts.map(fs.existsSync), [false, true, true]);
});

it("says how to restore over a damaged embedded database", async (t) => {
  const site = await restoredSite(t);
  fs.writeFileSync(site.inData("database/global/pg_control"), Buffer.alloc(8192));
  await assert.rejects(site.run(`restore ${good} --replace`), /move that folder aside/);
  fs.renameSync(site.inData("database"), site.inData("damaged"));
  await site.run(`restore ${good}`);
  assert.equal((await site.run("business list"))[0].name, "Harbor");
});

it("keeps PostgreSQL's backup from the database that a move left behind", onPostgres, async (t) => {
  const site = await restoredSite(t);
  const database = await createDatabase(POSTGRES);
  t.after(database.drop);
  const moved = { ...site.settings, DATABASE_URL: database.url };
  await commandJson(["restore", good], moved);
  await commandJson(["backup", site.inData("nightly")], moved);
  await assert.rejects(site.run(`backup ${site.inData("nightly")}`), /Set DATABASE_URL/);
});

it("replaces another database's key only when asked, and keeps it", onPostgres, async (t) => {
  const site = await newSite(t);
  const { business } = await site.addTeam();
  const database = await createDatabase(POSTGRES);
  t.after(database.drop);
  const trial = { ...site.settings, DATABASE_URL: database.url };
  await assert.rejects(commandJson(["restore", good], trial), /key of another database/);

  await commandJson(["restore", good, "--replace"], trial);
  const kept = fs.readdirSync(site.inData()).find((name) => /^secret\.key\.\d+$/.test(name));
  fs.renameSync(site.inData(kept), site.inData("secret.key"));
  assert.equal((await site.run("business list"))[0].id, business.id);
});

it("restores unasked into an installation that was started but never used", async (t) => {
  const site = await newSite(t, POSTGRES);
  assert.deepEqual(await site.run("business list"), []);
  await site.run(`restore ${good}`);
  assert.equal((await site.run("business list"))[0].name, "Harbor");
});

it("drops the jobs of the data that it replaces", onPostgres, async (t) => {
  const site = await restoredSite(t, POSTGRES);
  const client = await connectTo(site);
  await client.query(`insert into pgboss.job (name, data) values ('whatsapp-deleted-media', '{}')`);
  await site.run(`restore ${good} --replace`);
  const { rowCount } = await client.query("select from pgboss.job");
  await client.end();
  assert.equal(rowCount, 0);
});

it("changes neither data nor key if a server starts during a restore", onPostgres, async (t) => {
  const site = await newSite(t, POSTGRES);
  const { business } = await site.addTeam();
  // The restore's own first write waits behind this one.
  const blocker = await connectTo(site);
  await blocker.query("begin; create schema team_inbox_restoring");
  const refusal = assert.rejects(site.run(`restore ${good} --replace`), /Stop every server/);
  const waiting = "select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))";
  await until(async () => (await blocker.query(waiting)).rowCount > 0);
  await site.serve();
  await blocker.end();
  await refusal;
  assert.equal((await site.run("business list"))[0].id, business.id);
});

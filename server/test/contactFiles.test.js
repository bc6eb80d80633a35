import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";
import { after, before, describe, it } from "node:test";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import {
  guardFormulas,
  joinTags,
  splitTags,
  unguardFormulas,
} from "../src/services/contactFiles/cells.js";
import { exportContacts } from "../src/services/contactFiles/export.js";
import { importContacts } from "../src/services/contactFiles/import.js";
import { commandJson, runCommand, startProcess } from "./support/command.js";
import { removeFolder, scratchFolder } from "./support/programs.js";
import { newVisitor } from "./support/visitor.js";
import { startWorld } from "./support/world.js";

const folder = scratchFolder();
after(() => removeFolder(folder));

const saved = async (content) => {
  const file = path.join(folder, `${randomUUID()}.csv`);
  await fs.writeFile(file, content);
  return file;
};

const FORMULA_CELL = /(^|[;\t\r\n])[" ]*[=+\-@]/;

describe("contact files", () => {
  let world;
  before(async () => (world = await startWorld()));
  after(() => world.close());

  const newTeam = async () => {
    const team = await world.addTeam();
    const businessId = team.business.id;
    const load = async (content, more) =>
      importContacts(
        world.app,
        { businessId, path: await saved(content), country: "GB", ...more },
        () => {},
      );
    const contacts = async () =>
      (await team.ana.api.get("/contacts?limit=100")).items.map(
        ({ name, phone, email, tags, notes, optedOut }) => [
          name,
          phone,
          email,
          tags,
          notes,
          optedOut,
        ],
      );
    return { ...team, load, contacts };
  };

  it("reads one person the same from each way of saving them", async () => {
    const plain = 'name,phone,email,tags\nZoë Smith,+447400123456,zoe@example.com,"vip, trade"\n';
    const files = [
      [plain],
      [
        "\uFEFFCustomers 2026;;;\r\n;;;\r\nFull Name;Mobile No.;E-Mail;Labels\r\n\r\nZoë Smith;07400 123456;ZOE@example.com;VIP,Trade\r\n",
      ],
      [
        'sep=|\rName|Tel|Email|Tags\r Zoë  Smith | ="447400123456" |Zoë <zoe@example.com>|vip;trade',
      ],
      [
        "First Name,Last Name,Labels,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value\nZoë,Smith,vip ::: trade ::: * myContacts,zoe@example.com,Mobile,123 ::: 07400 123456",
      ],
      [
        "Vorname,Name,Home Phone,Mobile Phone,E-mail Address,Categories\nZoë,Smith,020 7946 0000,7400123456.0,zoe@example.com,vip;trade",
      ],
      [Buffer.from(plain, "latin1"), { encoding: "windows-1252" }],
      [Buffer.from(`\uFEFF${plain.replaceAll(",", "\t").replace("vip\t", "vip,")}`, "utf16le")],
      [Buffer.from(`\uFEFF${plain}`, "utf16le").swap16()],
      [`\uFEFF${plain}`, { encoding: "windows-1252" }],
    ];
    for (const file of files) {
      const { load, contacts } = await newTeam();
      await load(...file);
      const zoe = ["Zoë Smith", "+447400123456", "zoe@example.com", ["vip", "trade"], "", false];
      assert.deepEqual(await contacts(), [zoe], String(file[0]));
    }
  });

  it("reads the letters that Windows-1252 adds to Latin-1, and a note that starts with a quote", async () => {
    const { load, contacts } = await newTeam();
    const file = 'Name,Phone,Notes\n\x8Aara O\x92Brien,07400 123451,"""Owes""\n\x805"';
    await load(Buffer.from(file, "latin1"), { encoding: "windows-1252" });
    assert.deepEqual(await contacts(), [
      ["Šara O’Brien", "+447400123451", null, [], '"Owes"\n€5', false],
    ]);
  });

  it("reports each skipped row as a spreadsheet numbers it, and adds nothing twice", async () => {
    const { load } = await newTeam();
    const file = [
      "Name,Phone,Email,Notes,Opted out,City",
      'Ann,07400 123451,ann@example.com,"two\nlines"',
      "",
      "Bob,12345",
      "Cy,4.474E+11",
      "Di,,not-an-address",
      "Ed,N/A",
      "Ann B,+44 7400 123451",
      "Flo,07400 123452,ann@example.com",
      "Gus,07400 123453,,,maybe",
      "Hal, Jr,07400 123454,,,,Leeds",
    ].join("\n");
    const first = await load(file);
    const reasons = [
      /full phone/,
      /cut its digits/,
      /valid email/,
      /no phone/,
      /row 2/,
      /belongs to Ann/,
      /yes or no/,
      /more cells/,
    ];
    assert.deepEqual(
      first.skipped.map(({ row }) => row),
      [4, 5, 6, 7, 8, 9, 10, 11],
    );
    reasons.forEach((reason, index) => assert.match(first.skipped[index].reason, reason));
    assert.deepEqual([first.added, first.ignoredColumns], [1, ["City"]]);
    assert.deepEqual(await load(file), { ...first, added: 0, unchanged: 1 });
  });

  it("knows a person again in a later batch, and exports every page", async () => {
    const { business, load } = await newTeam();
    const rows = Array.from({ length: 2100 }, (_, index) => `07400 ${100000 + index}`);
    const { added, skipped } = await load(["Phone", ...rows, rows[0]].join("\n"));
    assert.equal(added, 2100);
    assert.deepEqual(skipped, [{ row: 2102, reason: "It is the same person as row 2." }]);
    const { csv } = await exportContacts(world.app, business.id);
    assert.equal(new Set(parse(csv, { bom: true, from: 2 }).map(([, phone]) => phone)).size, 2100);
  });

  it("refuses a file that it cannot read whole, and stores none of it", async () => {
    const { load, contacts } = await newTeam();
    await assert.rejects(load('Name,Phone\nAnn,07400 123451\n"Bob,07400 123452'), /Row 3: a quote/);
    const runaway =
      'Name,Phone,Notes\nAnn,07400 123451,"big\nBob,07400 123452\nCy,07400 123453,"a"';
    await assert.rejects(load(runaway), /Row 2: a quote/);
    await assert.rejects(load("Ann,07400 123451"), /No header row/);
    await assert.rejects(load(""), /No header row/);
    await assert.rejects(load(Buffer.from("Name,Phone\nZoë,07400 123451", "latin1")), /--encoding/);
    assert.deepEqual(await contacts(), []);
  });

  it("fills gaps and sets an opt-out, but never clears one or replaces a teammate's data", async () => {
    const { ana, load, contacts, receive } = await newTeam();
    const ann = {
      name: "Ann",
      phone: "+447400123451",
      email: "ann@example.com",
      tags: ["vip"],
      notes: "Ours",
      optedOut: true,
    };
    await ana.api.post("/contacts", ann);
    const sender = { channel: "whatsapp", keys: ["wa:554187654321"], phones: ["+554187654321"] };
    await receive({ ...sender, name: "b ⚽" }, "Oi");
    const { added, updated } = await load(
      "Name,Phone,Email,Tags,Notes,Unsubscribed\nAnnie,07400 123451,other@example.com,new,Theirs,no\nBruno,+55 41 98765-4321,b@example.com,,Theirs,yes",
    );
    assert.deepEqual([added, updated], [0, 2]);
    assert.deepEqual(await contacts(), [
      Object.values({ ...ann, tags: ["vip", "new"] }),
      ["Bruno", "+554187654321", "b@example.com", [], "Theirs", true],
    ]);
  });

  it("exports no formula, and imports its export back unchanged, here or elsewhere", async () => {
    const [source, target] = [await newTeam(), await newTeam()];
    await source.ana.api.post("/contacts", {
      name: '=HYPERLINK("x")',
      phone: "+447400123451",
      email: "a@example.com",
      tags: ["@home", 'a, "b"'],
      notes: "'+1;=2\n- three",
      optedOut: true,
    });
    await source.ana.api.post("/contacts", { name: "N/A" });
    const visitor = await newVisitor(world, source.business);
    await visitor.submitForm({ name: "Typed", email: "a@example.com", message: "Hi" });
    const { csv } = await exportContacts(world.app, source.business.id);
    for (const cell of parse(csv, { bom: true }).flat()) assert.doesNotMatch(cell, FORMULA_CELL);

    const untouched = { added: 0, updated: 0, unchanged: 3, skipped: [], ignoredColumns: [] };
    assert.deepEqual(await source.load(csv), untouched);
    await target.load(csv);
    assert.deepEqual(await target.contacts(), await source.contacts());
    assert.deepEqual(await target.load(csv), untouched);
  });

  it("guards and restores any text and any tags", () => {
    const text = fc.string({ unit: fc.constantFrom(..."=+-@'\" ;,|:*\t\r\na") });
    const tags = fc.array(text.map((tag) => tag.replace(/\s+/g, " ").trim()).filter(Boolean));
    fc.assert(
      fc.property(text, tags, (cell, list) => {
        assert.doesNotMatch(guardFormulas(cell), FORMULA_CELL);
        assert.equal(unguardFormulas(guardFormulas(cell)), cell);
        assert.deepEqual(splitTags(joinTags(list)), list);
      }),
      { seed: 7, numRuns: 2000 },
    );
  });
});

it("imports, exports and erases from the command line, with and without a server", async (t) => {
  const settings = { DATA_DIR: path.join(folder, "data") };
  const add = [
    "business",
    "add",
    "--name",
    "A",
    "--timezone",
    "UTC",
    "--currency",
    "EUR",
    "--price",
    "5",
  ];
  const { id } = await commandJson(add, settings);
  const run = (...args) => runCommand(["contacts", ...args, "--business", id], settings);
  const file = await saved("Name,Phone\nAnn,07400 123451\nBob,1\nCy,07400 123452");
  assert.match(
    (await run("import", "--country", "gb", file)).stdout,
    /^Skipped row 3: .*\n2 added/,
  );

  const server = await startProcess("serve", settings);
  t.after(() => server.stop());
  assert.match((await run("erase", "+44 7400 123452")).stdout, /Contacts: 1/);
  assert.equal((await run("erase", "+44 7400 123452")).code, 1);
  await run("export", file);
  assert.match(await fs.readFile(file, "utf8"), /^\uFEFFname,.*\r\nAnn,'\+447400123451,.*\r\n$/);
});

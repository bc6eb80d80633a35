import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { Readable } from "node:stream";
import { after, before, it } from "node:test";
import { receiveEmail } from "../src/services/email/receive.js";
import { importEmails } from "../src/services/email/setup.js";
import { createPasswordLink } from "../src/services/passwords.js";
import { addMailTeam } from "./support/emails.js";
import { composeEmail } from "./support/mailServers.js";
import { startWorld } from "./support/world.js";

const SAMPLES = path.resolve(import.meta.dirname, "../../../shared/samples/email");
const from = "Zoë Sørensen <Zoe@Example.com>";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const newTeam = () => addMailTeam(world, { url: "smtp://127.0.0.1:1" });

const onlyMessage = async ({ ana }) => {
  const chats = [...(await ana.view("waiting")), ...(await ana.view("closed"))];
  assert.equal(chats.length, 1);
  const messages = await ana.thread(chats[0]);
  assert.equal(messages.length, 1);
  const [[chat], [message]] = [chats, messages];
  const { text } = await ana.api.get(`/conversations/${chat.id}/messages/${message.id}/full-text`);
  return { chat, message, fullText: text };
};

it("starts a waiting chat with the subject and the attachment, once however often it comes", async () => {
  const team = await newTeam();
  const attachments = [{ filename: "reçu.pdf", content: Buffer.alloc(300_000, 7) }];
  const email = await composeEmail({ from, subject: "Vélo", text: "Bonjour", attachments });
  assert.deepEqual([await team.mail(email), await team.mail(email)], ["stored", "repeated"]);

  const { chat, message } = await onlyMessage(team);
  assert.deepEqual(
    [chat.subject, chat.contact.name, chat.contact.email, message.body],
    ["Vélo", "Zoë Sørensen", "zoe@example.com", "Bonjour"],
  );
  const [{ id, name }] = message.attachments;
  assert.equal(name, "reçu.pdf");
  assert.deepEqual(await team.ana.api.get(`/files/${id}`), attachments[0].content);
});

it("folds quoted history, and keeps the full text", async () => {
  const team = await newTeam();
  const text = "Yes please.\n\nOn Tue, 5 Jan 2027 at 10:00, Ana <a@b.example> wrote:\n> Shall we?";
  await team.mail({ from, subject: "Re: Bike", text });
  const { message, fullText } = await onlyMessage(team);
  assert.deepEqual([message.body, message.details.hasFullText], ["Yes please.", true]);
  assert.equal(fullText, text);
});

it("loses no word of a forward, a very long email or text that stalls the folding", async () => {
  const lines = Array.from({ length: 1500 }, (_, line) => `line ${line}`).join("\n");
  const emails = [
    { subject: "Fwd: Order", text: "See below\n\nFrom: a@b.example\nDate: today\n\n> The order" },
    { subject: "Log", text: `> quoted\n${lines}` },
    { subject: "Slow", text: "Am , ".repeat(3000).trim() },
  ];
  for (const email of emails) {
    const team = await newTeam();
    await team.mail({ from, ...email });
    assert.equal((await onlyMessage(team)).message.body, email.text, email.subject);
  }
});

it("shows a sender's HTML as its text", async () => {
  const team = await newTeam();
  const html = '<h1>Hi</h1><script>run()</script><img src="https://t.example/p"><p>1 &lt; 2</p>';
  await team.mail({ from, html });
  assert.equal((await onlyMessage(team)).message.body, "Hi\n\n1 < 2");
});

it("keeps a table's cells apart", async () => {
  const team = await newTeam();
  await team.mail({ from, html: "<table><tr><th>Bell</th><td>2</td><td>15</td></tr></table>" });
  assert.equal((await onlyMessage(team)).message.body, "Bell 2 15");
});

it("attaches a text that is too long to hold, whole", async () => {
  const team = await newTeam();
  const text = "a line of a log\n".repeat(20_000).trim();
  await team.mail({ from, text });
  const { message, fullText } = await onlyMessage(team);
  const [{ id, name }] = message.attachments;
  assert.deepEqual([name, String(await team.ana.api.get(`/files/${id}`))], ["email.txt", text]);
  assert.match(fullText, /attached as email.txt/);
});

it("attaches HTML that is too complex to show, and keeps its sender", async () => {
  const team = await newTeam();
  await team.mail({ from, html: "<div>".repeat(20_000) });
  const { chat, message } = await onlyMessage(team);
  assert.deepEqual(
    [chat.contact.email, message.attachments[0].name],
    ["zoe@example.com", "email.html"],
  );
});

it("imports a file that an editor or a mail program has put something in front of", async () => {
  for (const leadIn of ["\uFEFF", "\r\n", "From - Mon Jan 04 10:00:00 2027\n"]) {
    const team = await world.addTeam();
    const file = path.join(world.app.config.dataDir, "saved.eml");
    fs.writeFileSync(file, `${leadIn}From: ${from}\nSubject: Bike\n\nHello`);
    await importEmails(world.app, { businessId: team.business.id, files: [file] });
    const { chat, message } = await onlyMessage(team);
    assert.deepEqual([chat.contact.email, message.body], ["zoe@example.com", "Hello"]);
  }
});

it("hides a password link that was sent to the shared mailbox", async () => {
  const team = await newTeam();
  const link = await createPasswordLink(world.app, team.ana.userId);
  await team.mail({ from, text: `Open ${link}` });
  const token = new URL(link).searchParams.get("token");
  assert.ok(!JSON.stringify(await onlyMessage(team)).includes(token));
});

it("records what it cannot read where the team sees it", async () => {
  const parts = Array.from({ length: 2000 }, () => "--b\r\n\r\nx\r\n").join("");
  const unreadable = [
    "\u0000\u0001 not an email",
    "",
    `From: a@b.example\r\nContent-Type: multipart/mixed; boundary=b\r\n\r\n${parts}--b--`,
    `From: a@b.example\r\nSubject: ${"x".repeat(3_000_000)}\r\n\r\nHi`,
  ];
  for (const bytes of unreadable) {
    const team = await newTeam();
    assert.equal(await team.mail(Buffer.from(bytes)), "unreadable");
    assert.match((await onlyMessage(team)).message.body, /could not be read/);
  }
});

it("stores nothing of an email whose download broke off, so that it is fetched again", async () => {
  const team = await newTeam();
  const attachments = [{ filename: "a.bin", content: Buffer.alloc(2_000_000) }];
  const email = await composeEmail({ from, text: "Hi", attachments });
  const half = async function* () {
    for (let at = 0; at < 1_500_000; at += 50_000) yield email.subarray(at, at + 50_000);
    throw new Error("link lost");
  };
  await assert.rejects(receiveEmail(world.app, team.business.id, Readable.from(half())), /link/);
  assert.equal(await team.mail(email), "stored");
  assert.equal((await onlyMessage(team)).message.attachments[0].size, 2_000_000);
});

it("keeps a robot's stray answer out of the open views", async () => {
  const team = await newTeam();
  await team.mail({ from, text: "Away", headers: { "Auto-Submitted": "auto-replied" } });
  const { chat, message } = await onlyMessage(team);
  assert.deepEqual([chat.status, chat.waitingSince, message.kind], ["closed", null, "autoReply"]);
});

const skip = !fs.existsSync(SAMPLES) && "the public sample emails are absent";
it("reads every public sample as expected, twice over", { skip }, async () => {
  const expected = JSON.parse(fs.readFileSync(path.join(SAMPLES, "expected.json")));
  for (const [name, { bodyIncludes, ...wanted }] of Object.entries(expected)) {
    const team = await world.addTeam();
    const files = Array(2).fill(path.join(SAMPLES, name));
    await importEmails(world.app, { businessId: team.business.id, files });
    const { chat, message } = await onlyMessage(team);
    const automatic = message.details.bounce ? "bounce" : "auto-reply";
    const found = {
      from: chat.contact.email,
      subject: chat.subject,
      attachments: message.attachments.length,
      kind: message.passive ? automatic : "message",
    };
    assert.deepEqual(found, wanted, name);
    assert.ok(message.body.includes(bodyIncludes), `${name}: ${message.body}`);
  }
});

import assert from "node:assert/strict";
import { after, before, it } from "node:test";
import { MINUTE } from "#core/time";
import { findConnection } from "../src/services/connections.js";
import { addMailTeam } from "./support/emails.js";
import { MAIL_PASSWORD, startSmtp } from "./support/mailServers.js";
import { until } from "./support/until.js";
import { startWorld } from "./support/world.js";

const from = "Zoe <zoe@example.com>";

let world, smtp;
before(async () => ([world, smtp] = await Promise.all([startWorld(), startSmtp()])));
after(() => Promise.all([world.close(), smtp.close()]));

const askedTeam = async (fields) => {
  const team = await addMailTeam(world, smtp);
  await team.mail({ from, subject: "RE: re: Bike", messageId: "<q@x>", text: "Hi", ...fields });
  const [chat] = await team.ana.view("waiting");
  return { ...team, chat };
};

const bounceOf = ({ raw }, action) =>
  Buffer.from(
    [
      "From: MAILER-DAEMON@mx.example",
      `Subject: Report ${action}`,
      "Auto-Submitted: auto-replied",
      "Content-Type: multipart/report; report-type=delivery-status; boundary=b",
      "\r\n--b\r\n\r\nNo such user.",
      `--b\r\nContent-Type: message/delivery-status\r\n\r\nAction: ${action}`,
      `--b\r\nContent-Type: message/rfc822\r\n\r\n${raw}`,
      "--b--",
    ].join("\r\n"),
  );

it("replies in the thread, to Reply-To, with links and files", async () => {
  const team = await askedTeam({ replyTo: "home@example.com" });
  const form = new FormData();
  form.append("file", new Blob(["a,b"], { type: "text/csv" }), "quote.csv");
  const { id } = await team.ana.api.post("/files", form);
  const buttons = [{ label: "Pay", url: "https://harbor.example/pay" }];
  await team.reply(team.chat, "Ready.", { buttons, attachments: [{ id }] });

  const email = smtp.sent.at(-1);
  assert.deepEqual(
    [email.recipients, email.subject, email.inReplyTo, email.text.trim()],
    [["home@example.com"], "Re: Bike", "<q@x>", "Ready.\n\nPay: https://harbor.example/pay"],
  );
  assert.equal(String(email.attachments[0].content), "a,b");

  await team.reply(team.chat, "Also…");
  assert.deepEqual(smtp.sent.at(-1).references, ["<q@x>", email.messageId]);
});

it("joins a thread by References, but never a stranger and never by subject", async () => {
  const team = await askedTeam();
  await team.reply(team.chat, "Ready.");
  const { messageId, raw } = smtp.sent.at(-1);
  const answer = { subject: "Re: Bike", inReplyTo: "<unknown@x>", references: [messageId] };
  await team.mail({ from, ...answer, text: "Thanks" });
  await team.mail({ from: "eve@example.com", ...answer, text: "Forwarded to me" });
  await team.mail({ from, subject: "Re: Bike", text: "Another matter" });
  assert.equal(await team.mail(Buffer.from(raw)), "repeated");

  const bodies = (await team.ana.thread(team.chat)).map(({ body }) => body);
  assert.deepEqual(bodies, ["Thanks", "Ready.", "Hi"]);
  assert.equal((await team.ana.view("waiting")).length, 3);
});

it("keeps apart the people for whom one form mailer writes", async () => {
  const through = (name) => ({
    from: `${name} <forms@shop.example>`,
    replyTo: `${name}@example.com`,
  });
  const team = await askedTeam(through("Lena"));
  const omar = await team.ana.api.post("/contacts", {
    name: "Omar Aziz",
    email: "omar@example.com",
  });
  await team.mail({ ...through("Omar"), inReplyTo: "<q@x>", text: "Me too" });
  await team.mail({ ...through("Lena"), inReplyTo: "<q@x>", text: "In blue" });
  await team.mail({ from: "lena@example.com", inReplyTo: "<q@x>", text: "Or red" });

  const contacts = (await team.ana.view("waiting")).map(({ contact }) => contact);
  assert.deepEqual(
    contacts.map(({ name, email }) => `${name} ${email}`),
    ["Lena lena@example.com", "Omar omar@example.com"],
  );
  assert.notEqual(contacts[1].id, omar.id);
  const bodies = (await team.ana.thread(team.chat)).map(({ body }) => body);
  assert.deepEqual(bodies, ["Or red", "In blue", "Hi"]);
});

it("keeps the thread of someone who goes on without their Reply-To", async () => {
  const team = await askedTeam({ replyTo: "home@example.com" });
  await team.mail({ from, inReplyTo: "<q@x>", text: "From my phone" });
  assert.equal((await team.ana.thread(team.chat))[0].body, "From my phone");
});

it("writes to a contact's corrected address", async () => {
  const team = await askedTeam({ replyTo: "zeo@example.org" });
  await team.ana.api.patch(`/contacts/${team.chat.contactId}`, { email: "zoe@example.org" });
  await team.reply(team.chat, "Ready.");
  assert.deepEqual(smtp.sent.at(-1).recipients, ["zoe@example.org"]);
});

it("stays closed for an out-of-office and a delay, and fails the reply on a bounce", async () => {
  const team = await askedTeam();
  const { ana, chat } = team;
  const reply = await team.reply(chat, "Ready.");
  const email = smtp.sent.at(-1);
  await ana.act(chat, "close");
  const headers = { "Auto-Submitted": "auto-replied" };
  await team.mail({ from, inReplyTo: email.messageId, headers, text: "I am away" });
  await team.mail(bounceOf(email, "delayed"));
  assert.deepEqual([(await ana.view("closed")).length, smtp.sent.at(-1)], [1, email]);

  await team.mail(bounceOf(email, "failed"));
  const failed = (await ana.thread(chat)).find(({ id }) => id === reply.id);
  assert.deepEqual([failed.status, failed.errorCode], ["failed", "bounced"]);
  assert.equal((await ana.view("waiting"))[0].waitingSince, chat.waitingSince);

  await ana.api.post(`/conversations/${chat.id}/messages/${reply.id}/retry`);
  await until(() => smtp.sent.at(-1).messageId !== email.messageId);
});

it("keeps a subject with line breaks and markup inside its header", async () => {
  const subject = `=?utf-8?B?${btoa("<b>Hi</b>\r\nBcc: eve@example.com")}?=`;
  const team = await askedTeam({ subject: undefined, headers: { Subject: subject } });
  await team.reply(team.chat, "Ready.");
  const { subject: sent, recipients, bcc } = smtp.sent.at(-1);
  assert.deepEqual(
    [sent, recipients, bcc],
    ["Re: <b>Hi</b> Bcc: eve@example.com", ["zoe@example.com"], undefined],
  );
});

it("sends no note", async () => {
  const team = await askedTeam();
  await team.ana.act(team.chat, "hand-over", { assigneeId: team.ben.id, note: "Secret remark" });
  await team.reply(team.chat, "Ready.");
  assert.ok(smtp.sent.every(({ raw }) => !raw.includes("Secret remark")));
});

it("retries a passing refusal, gives up on a final one, and never repeats an unsure send", async () => {
  const team = await askedTeam();
  const sentBefore = smtp.sent.length;
  smtp.trouble.push(451);
  assert.equal((await team.reply(team.chat, "One")).status, "sent");
  smtp.trouble.push(550, "hangUp");
  assert.equal((await team.reply(team.chat, "Two")).errorCode, "refused");
  assert.equal((await team.reply(team.chat, "Three")).errorCode, "outcome_unknown");
  world.clock.advance(5 * MINUTE);
  await team.reply(team.chat, "Four");
  const texts = smtp.sent.slice(sentBefore).map(({ text }) => text.trim());
  assert.deepEqual(texts, ["One", "Three", "Four"]);
});

it("marks the channel when the password is refused, until a reply goes out", async (t) => {
  const team = await askedTeam();
  smtp.password = "changed";
  t.after(() => (smtp.password = MAIL_PASSWORD));
  assert.match((await team.reply(team.chat, "Ready.")).error, /refused the mailbox's password/);
  const problem = async () => (await findConnection(world.app, team.business.id, "email")).problem;
  await until(problem);
  smtp.password = MAIL_PASSWORD;
  await team.reply(team.chat, "Again.");
  assert.equal(await problem(), null);
});

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, it } from "node:test";
import { EVENTS } from "#core/events";
import { addMailTeam } from "./support/emails.js";
import { startSmtp } from "./support/mailServers.js";
import { newVisitor, SITE } from "./support/visitor.js";
import { newCustomer, startWorld } from "./support/world.js";

const ENQUIRY = { name: "Lena", email: "Lena@Example.com", subject: "Sizes", message: "In blue?" };

describe("enquiries and tickets", () => {
  let world;
  before(async () => (world = await startWorld()));
  after(() => world.close());

  const openSite = async () => {
    const team = await world.addTeam();
    const tickets = async (query = "") => (await team.ben.api.get(`/tickets?${query}`)).items;
    return { ...team, tickets, visitor: await newVisitor(world, team.business) };
  };

  it("turns a form post into one ticket and a waiting email chat of its own", async (t) => {
    const { ben, visitor, tickets, receive } = await openSite();
    const owner = { channel: "email", keys: ["email:lena@example.com"], email: "lena@example.com" };
    const earlier = await receive(owner, "An old mail");
    const socket = await ben.connect();
    t.after(() => socket.close());
    const answers = await Promise.all([visitor.submitForm(ENQUIRY), visitor.submitForm(ENQUIRY)]);
    for (const answer of answers) assert.match(await answer.text(), /Thank you/);
    await socket.heard(EVENTS.resourceChanged, ({ resource }) => resource === "tickets");

    const [ticket, ...others] = await tickets("status=open");
    assert.deepEqual(others, []);
    assert.deepEqual(
      [ticket.source, ticket.subject, ticket.body, ticket.contact.name, ticket.replyAddress],
      ["web_form", "Sizes", "In blue?", "Lena", "lena@example.com"],
    );
    const chat = (await ben.view("waiting")).find(({ id }) => id === ticket.conversationId);
    assert.deepEqual(
      [chat.channel, chat.subject, chat.details.replyAddress],
      ["email", "Sizes", "lena@example.com"],
    );
    assert.notEqual(chat.contactId, earlier.contactId);
  });

  it("says why it refuses a form that is set up for files", async () => {
    const { business } = await openSite();
    const post = { method: "POST", body: new FormData() };
    const answer = await fetch(`${world.url}/enquiries/${business.id}`, post);
    assert.deepEqual([answer.status, /enctype/.test(await answer.text())], [400, true]);
  });

  it("answers by email and threads the answer, none of which the widget sees", async (t) => {
    const smtp = await startSmtp();
    t.after(smtp.close);
    const { ana, business, reply, mail } = await addMailTeam(world, smtp);
    const visitor = await newVisitor(world, business);
    const tab = await visitor.openTab(t);
    await visitor.post("enquiries", { ...ENQUIRY, subject: "<b>Sizes</b>\r\nBcc: e@example.com" });
    const [chat] = await ana.view("waiting");
    await reply(chat, "Yes");
    const [{ recipients, subject, messageId, inReplyTo }] = smtp.sent;
    assert.deepEqual(
      [recipients, subject, inReplyTo],
      [["lena@example.com"], "Re: <b>Sizes</b> Bcc: e@example.com", undefined],
    );

    await mail({ from: "lena@example.com", inReplyTo: messageId, text: "Thanks" });
    assert.deepEqual(
      (await ana.thread(chat)).map(({ body }) => body),
      ["Thanks", "Yes", "In blue?"],
    );
    assert.deepEqual([(await tab.history()).messages, tab.frames], [[], []]);
  });

  it("redirects only to an allowed site, and keeps the enquiry either way", async () => {
    const { visitor, tickets } = await openSite();
    const cases = [
      ["/thanks", `${SITE}/thanks`],
      [`${SITE}/done?a=1`, `${SITE}/done?a=1`],
      ["//other.example/", null],
      [`${SITE}@other.example/`, null],
      [`blob:${SITE}/1`, null],
    ];
    for (const [redirect, location] of cases) {
      const answer = await visitor.submitForm({ ...ENQUIRY, message: redirect, redirect });
      assert.deepEqual(
        [answer.status, answer.headers.get("location")],
        [location ? 303 : 200, location],
      );
    }
    assert.equal((await tickets()).length, cases.length);
  });

  it("refuses other sites, bad fields and a flood, each with a page that says why", async () => {
    const { visitor, tickets } = await openSite();
    const refusal = async (fields, headers) => {
      const answer = await visitor.submitForm({ ...ENQUIRY, ...fields }, headers);
      return `${answer.status} ${await answer.text()}`;
    };
    assert.match(await refusal({}, { origin: "https://other.example" }), /^403.*may not/s);
    assert.match(await refusal({ email: "lena" }), /^400.*valid email/s);
    assert.match(await refusal({ message: " " }), /^400.*Write a message/s);
    assert.match(await refusal({ message: "x".repeat(4097) }), /^400.*at most 4096/s);
    assert.deepEqual(await tickets(), []);
    for (let sent = 4; sent < 10; sent++) await visitor.submitForm(ENQUIRY);
    assert.match(await refusal({}), /^429.*Too many/s);
  });

  it("keeps markup as text, and line breaks out of what becomes a mail header", async () => {
    const { visitor, tickets } = await openSite();
    const typed = "<img src=x>\r\nBcc: a@example.com\0";
    await visitor.submitForm({ ...ENQUIRY, name: typed, subject: typed, message: typed });
    const [{ contact, subject, body }] = await tickets();
    const line = "<img src=x> Bcc: a@example.com\uFFFD";
    assert.deepEqual([contact.name, subject, body], [line, line, line.replace("> ", ">\n")]);
    for (const email of [
      "a@example.com\r\nBcc: b@example.com",
      "a@example.com,b@example.com",
      "<b>@example.com",
    ])
      assert.equal((await visitor.submitForm({ ...ENQUIRY, email })).status, 400, email);
  });

  it("opens a ticket from a chat once, resolves and reopens it, within its business", async () => {
    const { ben, receive, tickets } = await openSite();
    const { ana: stranger } = await world.addTeam();
    const chat = await receive(newCustomer("Omar"), "It broke");
    const body = { conversationId: chat.id, clientId: randomUUID(), subject: "Broken bell" };
    const { id } = await ben.api.post("/tickets", body);
    assert.equal((await ben.api.post("/tickets", body)).id, id);
    assert.equal((await ben.thread(chat))[0].body, "Ben Okafor opened a ticket: Broken bell");
    assert.equal((await ben.api.call("POST", "/tickets", { ...body, subject: " " })).status, 400);

    const calls = [
      ["POST", "/tickets", body],
      ["GET", `/tickets/${id}`],
      ["POST", `/tickets/${id}/resolve`, {}],
    ];
    for (const call of calls) assert.equal((await stranger.api.call(...call)).status, 404);
    const sizes = async () => [
      (await tickets("status=open")).length,
      (await tickets("status=resolved")).length,
    ];
    assert.deepEqual(await sizes(), [1, 0]);
    await ben.api.post(`/tickets/${id}/resolve`, {});
    assert.deepEqual(await sizes(), [0, 1]);
    await ben.api.post(`/tickets/${id}/reopen`, {});
    assert.deepEqual(await sizes(), [1, 0]);
  });

  it("pages enquiries and support tickets together", async () => {
    const { ben, visitor, receive, tickets } = await openSite();
    const chat = await receive(newCustomer("Omar"), "It broke");
    for (const subject of ["A", "B", "C"]) {
      await visitor.post("enquiries", { ...ENQUIRY, subject });
      await ben.api.post("/tickets", { conversationId: chat.id, subject });
    }
    const first = await ben.api.get("/tickets?limit=4");
    const rest = await tickets(`cursor=${first.nextCursor}`);
    assert.deepEqual([...first.items, ...rest], await tickets());
    assert.deepEqual([first.items.length, rest.length], [4, 2]);
  });
});

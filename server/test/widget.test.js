import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, it } from "node:test";
import { FILE_TOO_LARGE, LIMITS } from "#core/limits";
import { DAY, MINUTE, SECOND } from "#core/time";
import { startServer } from "../src/server.js";
import { markDeparted, renewLeases } from "../src/services/visitors/presence.js";
import { until } from "./support/until.js";
import { formOf, newVisitor } from "./support/visitor.js";
import { startWorld } from "./support/world.js";

describe("the website chat", () => {
  let world;
  before(async () => (world = await startWorld()));
  after(() => world.close());

  const startChat = async () => {
    const team = await world.addTeam();
    const visitor = await newVisitor(world, team.business);
    await visitor.say("Hello");
    const [chat] = await team.ana.view("unassigned");
    return { ...team, visitor, chat };
  };
  const rowsOf = (table, { id }) =>
    world.app.db.selectFrom(table).selectAll().where("businessId", "=", id).execute();

  it("stores nothing before a message and a resend once, and refuses strangers", async (t) => {
    const { ana, business } = await world.addTeam();
    const visitor = await newVisitor(world, business);
    const tab = await visitor.openTab(t);
    await tab.emitWithAck("page", { url: "https://shop.example/a", title: "A" });
    const message = { clientId: "first-message", body: "Hello" };
    const elsewhere = { origin: "https://other.example" };
    assert.equal((await visitor.post("messages", message, elsewhere)).status, 403);
    const altered = { ...message, token: `${visitor.token}x` };
    assert.equal((await visitor.post("messages", altered)).status, 401);
    assert.equal((await visitor.post("details", { email: "a@example.com" })).status, 409);
    for (const table of ["contacts", "conversations", "visitorTabs"])
      assert.deepEqual(await rowsOf(table, business), []);

    await visitor.post("messages", message);
    await visitor.post("messages", message);
    const [chat] = await ana.view("unassigned");
    assert.equal((await ana.thread(chat)).length, 1);
  });

  it("pages through a long history, each message once and no note", async (t) => {
    const { ana, visitor, chat } = await startChat();
    const replies = Array.from({ length: 210 }, (_, index) => `Reply ${index}`);
    for (const [index, body] of replies.entries()) {
      await ana.send(chat, body);
      if (index % 50 === 0) await ana.send(chat, "A note", { direction: "note" });
    }
    const tab = await visitor.openTab(t);
    const all = [];
    for (let page = { more: true }; page.more; all.unshift(...page.messages))
      page = await tab.history(all[0]?.seq);
    assert.deepEqual(
      all.map(({ body }) => body),
      ["Hello", ...replies],
    );
  });

  it("carries files both ways as inert downloads, and links no other file", async (t) => {
    const { ana, business, visitor, chat } = await startChat();
    const page = new File(["<script>alert(1)</script>"], "a.html", { type: "text/html" });
    await visitor.upload(page, "sent-twice");
    await visitor.upload(page, "sent-twice");
    assert.equal((await rowsOf("files", business)).length, 1);
    const [{ attachments }] = await ana.thread(chat);
    assert.equal(String(await ana.api.get(`/files/${attachments[0].id}`)), await page.text());

    const store = (name) =>
      ana.api.post("/files", formOf(new File([name], name, { type: "image/png" })));
    const [photo, secret] = [await store("photo.png"), await store("secret.png")];
    await ana.send(chat, "", { attachments: [photo] });
    await ana.send(chat, "", { attachments: [secret], direction: "note" });
    const { messages } = await (await visitor.openTab(t)).history();
    const links = messages.flatMap(({ files }) => files.map(({ url }) => world.url + url));
    const [own, ours] = await Promise.all(links.map((link) => fetch(link)));
    assert.equal(links.length, 2);
    assert.equal(own.headers.get("content-type"), "application/octet-stream");
    assert.match(own.headers.get("content-disposition"), /^attachment/);
    assert.deepEqual([await own.text(), await ours.text()], [await page.text(), "photo.png"]);

    assert.equal((await fetch(links[1].replace(photo.id, secret.id))).status, 404);
    world.clock.advance(9 * DAY);
    assert.equal((await fetch(links[1])).status, 404);
  });

  it("takes a file of 16 MB, refuses a larger one, and limits uploads", async () => {
    const { ana, business, visitor, chat } = await startChat();
    const fileOf = (size) => new File([Buffer.alloc(size)], "scan.pdf");
    assert.equal((await visitor.upload(fileOf(LIMITS.uploadBytes))).status, 200);
    const refused = await visitor.upload(fileOf(LIMITS.uploadBytes + 1));
    assert.deepEqual([refused.status, refused.body.error.message], [413, FILE_TOO_LARGE]);
    assert.equal((await rowsOf("files", business)).length, 1);
    assert.equal((await ana.thread(chat)).length, 2);

    for (let sent = 2; sent < 20; sent++)
      assert.equal((await visitor.upload(fileOf(1))).status, 200);
    assert.equal((await visitor.upload(fileOf(1))).status, 429);
  });

  it("keeps a typed address apart from its real owner, before and after they write", async (t) => {
    const { ana, visitor, chat, receive } = await startChat();
    const mailFrom = (email) =>
      receive({ channel: "email", keys: [`email:${email}`], email }, "Private");
    const known = await mailFrom("known@example.com");
    for (const email of ["Known@example.com", "later@example.com"]) {
      await visitor.post("details", { name: "<b>Eve</b>\r\nBcc: x", email });
      const { contact } = await ana.chat(chat);
      assert.deepEqual([contact.name, contact.email], ["<b>Eve</b> Bcc: x", email.toLowerCase()]);
    }
    const later = await mailFrom("later@example.com");
    assert.equal(new Set([chat, known, later].map(({ contactId }) => contactId)).size, 3);
    const { messages } = await (await visitor.openTab(t)).history();
    assert.deepEqual(
      messages.map(({ body }) => body),
      ["Hello"],
    );
  });

  it("does not let a visitor redirect an email exchange or replace a teammate's entry", async () => {
    const { ana, visitor, chat } = await startChat();
    await visitor.post("enquiries", { email: "first@example.com", message: "A question" });
    await world.app.db
      .updateTable("contacts")
      .set({ name: "Set by Ana", namedByTeam: true })
      .where("id", "=", chat.contactId)
      .execute();
    await visitor.post("details", { name: "Other", email: "second@example.com" });
    const { contact } = await ana.chat(chat);
    assert.deepEqual([contact.name, contact.email], ["Set by Ana", "first@example.com"]);
    assert.match((await ana.thread(chat))[0].body, /second@example\.com/);
  });

  it("marks a visitor gone after their last tab on any server, and back on return", async (t) => {
    const { ana, business, visitor, chat } = await startChat();
    const secondApp = { ...world.app, config: { ...world.app.config, port: 0 }, workers: [] };
    const second = await startServer(secondApp);
    const tabs = [await visitor.openTab(t), await visitor.openTab(t, second.url)];
    const leaseOf = async ({ id }) =>
      (await rowsOf("visitorTabs", business)).find((tab) => tab.id === id);
    const leftAtAfter = async (ms) => {
      world.clock.advance(ms);
      await markDeparted(world.app);
      return (await ana.chat(chat)).details.visitorLeftAt;
    };
    const [first] = await Promise.all(tabs.map((tab) => until(() => leaseOf(tab))));
    tabs[0].close();
    await until(async () => (await leaseOf(first))?.expiresAt !== first.expiresAt);
    await renewLeases(secondApp);
    assert.equal(await leftAtAfter(10 * SECOND), undefined);

    // A server that stops or dies says nothing about its visitors.
    const { seenAt } = await leaseOf(tabs[1]);
    await second.stop();
    assert.equal(await leftAtAfter(MINUTE), seenAt);

    await visitor.openTab(t);
    await until(async () => !(await ana.chat(chat)).details.visitorLeftAt);
  });

  it("limits the connections from one address, and not from another", async (t) => {
    const { business } = await world.addTeam();
    const [busy, calm] = [await newVisitor(world, business), await newVisitor(world, business)];
    world.clock.advance(MINUTE);
    for (let batch = 0; batch < 8; batch++) {
      const tabs = await Promise.all(Array.from({ length: 30 }, () => busy.openTab(t)));
      tabs.forEach((tab) => tab.close());
    }
    await assert.rejects(busy.openTab(t), /too_fast/);
    assert.ok((await calm.openTab(t)).connected);
  });

  it("keeps a hand-over's note out of every answer and frame", async (t) => {
    const { ana, ben, visitor, chat } = await startChat();
    const tab = await visitor.openTab(t);
    const note = `Refund ${randomUUID()}`;
    await ana.act(chat, "hand-over", { assigneeId: ben.id, note });
    await ben.send(chat, "Ben here");
    await until(() => tab.frames.length > 0);
    const answers = [await visitor.post("session"), await visitor.say("Hi"), await tab.history()];
    const everything = JSON.stringify([answers, tab.frames]);
    assert.match(everything, /Ben here/);
    assert.doesNotMatch(everything, new RegExp(`${note}|handed`));
  });
});

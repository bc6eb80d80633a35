import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { HOUR, toIso } from "#core/time";
import { campaignOf } from "./support/campaigns.js";
import { approvedTemplate } from "./support/templates.js";
import { until } from "./support/until.js";
import { whatsappChat } from "./support/whatsappChat.js";
import { newCustomer, startWorld } from "./support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

describe("one customer", () => {
  it("answers our template from the other spelling of their number", async () => {
    for (const [dialled, writtenFrom] of [
      ["+5541987654321", "+554187654321"],
      ["+525512345678", "+5215512345678"],
      ["+541123456789", "+5491123456789"],
    ]) {
      const team = await world.addTeam();
      const { ana, whatsapp } = team;
      const contact = await ana.api.post("/contacts", { name: "Rui", phone: dialled });
      const chat = await ana.api.post(`/contacts/${contact.id}/conversations`, {
        channel: "whatsapp",
      });
      await ana.send(chat, "", {
        templateId: (await approvedTemplate(team)).id,
        variables: ["Rui"],
      });
      await until(() => whatsapp.sentTo({ phone: dialled })[0]);
      await whatsapp.write({ name: "R", phone: writtenFrom }, "Oi");
      const waiting = await ana.view("waiting");
      assert.deepEqual(
        waiting.map(({ id, contact }) => [id, contact.name]),
        [[chat.id, "Rui"]],
      );
    }
  });

  it("keeps their chat under a new number, and the old number finds a stranger", async () => {
    const team = await whatsappChat(world, { ...newCustomer("Inês"), userId: "GB.old" });
    const { ana, whatsapp, customer, chat } = team;
    const moved = newCustomer("Inês");
    await team.sends("system", { type: "user_changed_number", wa_id: moved.phone.slice(1) });
    await whatsapp.write(moved, "New phone");
    assert.equal((await ana.chat(chat)).contact.phone, moved.phone);
    await whatsapp.write({ name: "Stranger", phone: customer.phone }, "Who is this?");
    assert.equal((await ana.view("unassigned")).length, 2);
    await team.replyBecomes("Hello", "read");
    assert.deepEqual([whatsapp.sentTo(moved), whatsapp.sentTo(customer)], [["Hello"], []]);
  });

  it("keeps their chat under a new user id, and gains a number later", async () => {
    const team = await whatsappChat(world, { name: "Kit", userId: "GB.1" });
    await team.sends("system", { previous_user_id: "GB.1", user_id: "GB.2" });
    await team.replyBecomes("Hello", "read");
    assert.deepEqual(team.whatsapp.sentTo({ userId: "GB.2" }), ["Hello"]);
    const { phone } = newCustomer("Kit");
    await team.whatsapp.write({ name: "Kit", userId: "GB.2", phone }, "My number");
    assert.equal((await team.ana.chat(team.chat)).contact.phone, phone);
  });

  it("stops and resumes marketing, whatever the order of the webhooks", async () => {
    const { ana, whatsapp, customer, chat } = await whatsappChat(world);
    const afterChoosing = async (value, timestamp) => {
      const choice = {
        wa_id: customer.phone.slice(1),
        category: "marketing_messages",
        value,
        timestamp,
      };
      await whatsapp.post(whatsapp.entry({ user_preferences: [choice] }, "user_preferences"));
      return (await ana.chat(chat)).contact.optedOut;
    };
    assert.equal(await afterChoosing("stop", 2000), true);
    assert.equal(await afterChoosing("resume", 1000), true);
    assert.equal(await afterChoosing("resume", 3000), false);
    await whatsapp.write(customer, "STOP");
    assert.equal(await afterChoosing("resume", 3000), true);
  });
});

describe("two contacts who turn out to be one", () => {
  const movingTo = ({ phone, userId }) => ({
    type: "system",
    system: { type: "user_changed_number", wa_id: phone.slice(1), user_id: userId },
  });
  const contactsOf = async ({ ana }) => (await ana.api.get("/contacts")).items;
  const said = async ({ thread }) =>
    (await thread()).filter(({ kind }) => kind !== "event").map(({ body }) => body);

  it("become one when the new number wrote before its notice came", async () => {
    const team = await whatsappChat(world, { ...newCustomer("Inês"), userId: "GB.old" });
    const { ana, whatsapp, customer, chat } = team;
    await team.replyBecomes("Hello", "read");
    await ana.act(chat, "close");
    const moved = { ...newCustomer("Inês"), userId: "GB.new" };
    const media = { mime: "image/png", bytes: Buffer.from("png"), failingDownloads: Infinity };
    const image = { id: whatsapp.keepMedia(media), mime_type: "image/png", caption: "New phone" };
    await whatsapp.write(moved, { type: "image", image });
    const [twin] = await ana.view("waiting");
    await ana.api.post("/tickets", { conversationId: twin.id, subject: "Bell", body: "" });
    await ana.api.patch(`/contacts/${twin.contactId}`, { tags: ["vip"], optedOut: true });

    const notice = whatsapp.entryFrom(customer, movingTo(moved));
    await whatsapp.post(notice);
    await whatsapp.post(notice);
    assert.deepEqual(
      (await contactsOf(team)).map(({ id, phone, tags, optedOut }) => [id, phone, tags, optedOut]),
      [[chat.contactId, moved.phone, ["vip"], true]],
    );
    assert.deepEqual(
      (await ana.view("waiting")).map((one) => [one.id, one.waitingSince, one.lastMessage.body]),
      [[chat.id, twin.waitingSince, "New phone"]],
    );
    assert.deepEqual(await said(team), ["New phone", "Hello", "Olá 🚲"]);
    const [ticket] = (await ana.api.get("/tickets")).items;
    assert.deepEqual([ticket.contactId, ticket.conversationId], [chat.contactId, chat.id]);

    const stale = { lastSeenMessageId: chat.lastMessage.id };
    assert.equal(
      (await ana.api.call("POST", `/conversations/${chat.id}/close`, stale)).status,
      409,
    );
    media.failingDownloads = 0;
    await until(async () => (await team.thread()).some(({ attachments: [file] }) => file?.id));
    await team.replyBecomes("Welcome back", "read");
    assert.deepEqual(whatsapp.sentTo(moved), ["Welcome back"]);
  });

  it("become one when someone who hid their number shows a known one", async () => {
    const team = await whatsappChat(world, { name: "Kit", userId: "GB.1" });
    const { ana, whatsapp, chat } = team;
    const known = newCustomer("K");
    await whatsapp.write(known, "By number");
    const { contactId } = (await ana.view("waiting")).find(({ id }) => id !== chat.id);
    await ana.api.patch(`/contacts/${contactId}`, { name: "Kit Lee", notes: "Trade" });
    await whatsapp.write({ ...known, userId: "GB.1" }, "It is me");

    assert.deepEqual(
      (await contactsOf(team)).map(({ name, phone, notes }) => [name, phone, notes]),
      [["Kit Lee", known.phone, "Trade"]],
    );
    assert.deepEqual(await said(team), ["It is me", "By number", "Olá 🚲"]);
    const { unreadCount, lastMessage } = await ana.chat(chat);
    assert.deepEqual([unreadCount, lastMessage.body], [3, "It is me"]);
    await team.replyBecomes("Hello", "read", { lastSeenMessageId: lastMessage.id });
    assert.deepEqual(await ana.view("waiting"), []);
  });

  it("lose none of the messages that arrive while they are merged", async () => {
    const team = await whatsappChat(world);
    const { whatsapp, customer } = team;
    const moved = newCustomer("Inês");
    await whatsapp.write(moved, "First");
    const keepWriting = async () => {
      for (let count = 0; count < 10; count++) await whatsapp.write(moved, "More");
    };
    await Promise.all([keepWriting(), whatsapp.write(customer, movingTo(moved)), keepWriting()]);
    assert.deepEqual([(await said(team)).length, (await contactsOf(team)).length], [22, 1]);
  });

  it("get a scheduled campaign once", async () => {
    const team = await whatsappChat(world);
    const { ana, whatsapp, customer } = team;
    const moved = newCustomer("Inês");
    await ana.api.post("/contacts", { name: "Imported", phone: moved.phone });
    const scheduledAt = toIso(world.clock.now() + HOUR);
    await ana.api.post("/campaigns", campaignOf(await approvedTemplate(team), { scheduledAt }));
    await whatsapp.write(customer, movingTo(moved));
    await world.restart(() => world.clock.advance(HOUR));
    await until(async () => (await ana.api.get("/campaigns")).items[0].status === "done");
    assert.deepEqual([whatsapp.sentTo(moved).length, whatsapp.sentTo(customer)], [1, []]);
  });

  it("are never made by a webhook that holds a notice and messages from both numbers", async () => {
    const team = await whatsappChat(world);
    const { whatsapp, customer } = team;
    const moved = newCustomer("Inês");
    await whatsapp.post(
      whatsapp.entryFrom(customer, "Old"),
      whatsapp.entryFrom(customer, movingTo(moved)),
      whatsapp.entryFrom(moved, "New"),
    );
    assert.deepEqual(await said(team), ["New", "Old", "Olá 🚲"]);
    assert.equal((await contactsOf(team)).length, 1);
  });

  it("do not include the number's earlier owner", async () => {
    const team = await whatsappChat(world);
    const earlier = { ...newCustomer("Earlier owner"), userId: "GB.earlier" };
    await team.whatsapp.write(earlier, "Mine");
    const moved = { ...earlier, name: "Inês", userId: "GB.new" };
    await team.whatsapp.write(team.customer, movingTo(moved));
    await team.whatsapp.write(moved, "New phone");
    assert.deepEqual(await said(team), ["New phone", "Olá 🚲"]);
    assert.equal((await contactsOf(team)).length, 2);
  });
});

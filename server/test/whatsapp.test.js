import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { findConnection } from "../src/services/connections.js";
import { verifyTokenOf } from "../src/services/whatsappSetup.js";
import { until } from "./support/until.js";
import { newCustomer, startWorld } from "./support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const oneChat = async (customer = newCustomer("Inês")) => {
  const team = await world.addTeam();
  await team.whatsapp.write(customer, "Olá 🚲");
  const [chat] = await team.ana.view("unassigned");
  const replyBecomes = async (text, status) => {
    const { id } = await team.ana.send(chat, text);
    return until(async () =>
      (await team.ana.thread(chat)).find((stored) => stored.id === id && stored.status === status),
    );
  };
  return { ...team, customer, chat, replyBecomes };
};

const previews = async (person) =>
  (await person.view("unassigned")).map(({ lastMessage }) => lastMessage.body);

describe("the WhatsApp webhook", () => {
  it("answers the handshake only for the verify token", async () => {
    const shake = (token) =>
      fetch(
        `${world.url}/webhooks/whatsapp?hub.mode=subscribe&hub.challenge=42&hub.verify_token=${token}`,
      );
    assert.equal(await (await shake(verifyTokenOf(world.app))).text(), "42");
    assert.equal((await shake("wrong")).status, 403);
  });

  it("takes an entry only under its own business's signature", async () => {
    const [ours, theirs] = [await world.addTeam(), await world.addTeam()];
    const foreign = theirs.whatsapp.entryFrom(newCustomer("Eve"), "Theirs");
    assert.equal(await ours.whatsapp.post(foreign), 401);
    const own = ours.whatsapp.entryFrom(newCustomer("Lena"), "Ours");
    assert.equal(await ours.whatsapp.post(foreign, own), 200);
    ours.whatsapp.appSecret = "wrong";
    assert.equal(await ours.whatsapp.post(ours.whatsapp.entryFrom(newCustomer("Eve"), "No")), 401);
    assert.deepEqual([await previews(ours.ana), await previews(theirs.ana)], [["Ours"], []]);
  });

  it("stores a message once, whatever odd entries come with it", async () => {
    const { ana, whatsapp } = await world.addTeam();
    const batch = [
      null,
      { changes: 7 },
      whatsapp.entry({
        metadata: { phone_number_id: "1" },
        messages: [{ id: "a", from: "123456" }],
      }),
      whatsapp.entry({
        messages: [null, { id: "b" }],
        statuses: [{ id: "c\0", status: "failed", biz_opaque_callback_data: "not ours" }],
      }),
      whatsapp.entryFrom(newCustomer("N\0"), {
        timestamp: "soon",
        type: "text",
        text: { body: "Hi\0\ud800" },
      }),
    ];
    assert.deepEqual([await whatsapp.post(...batch), await whatsapp.post(...batch)], [200, 200]);
    const chats = await ana.view("unassigned");
    assert.deepEqual(
      chats.map(({ unreadCount }) => unreadCount),
      [1],
    );
    assert.match(chats[0].lastMessage.body, /^Hi/);
  });

  it("takes a large batch, up to 3 MB", async () => {
    const { whatsapp } = await world.addTeam();
    assert.equal(await whatsapp.post({ padding: "x".repeat(3_000_000) }), 200);
    const tooLarge = {
      method: "POST",
      url: "/webhooks/whatsapp",
      payload: { a: "x".repeat(3_200_000) },
    };
    assert.equal((await world.http().inject(tooLarge)).statusCode, 413);
  });

  it("shows unknown types, and lets a reaction start no wait", async () => {
    const { ana, whatsapp, customer, chat, replyBecomes } = await oneChat();
    await replyBecomes("Hello", "read");
    await whatsapp.write(customer, { type: "reaction", reaction: { emoji: "👍" } });
    assert.equal((await ana.chat(chat)).waitingSince, null);
    await whatsapp.write(customer, { type: "hologram" });
    const { waitingSince, lastMessage } = await ana.chat(chat);
    assert.ok(waitingSince);
    assert.match(lastMessage.body, /cannot show/);
  });

  it("knows both spellings of a number", async () => {
    for (const [first, second] of [
      ["+5511987654321", "+551187654321"],
      ["+525512345678", "+5215512345678"],
      ["+5491123456789", "+541123456789"],
    ]) {
      const { ana, whatsapp } = await oneChat({ name: "Rui", phone: first });
      await whatsapp.write({ name: "Rui", phone: second }, "Again");
      assert.deepEqual(await previews(ana), ["Again"]);
    }
  });
});

describe("WhatsApp replies", () => {
  it("reach a customer known by number or only by user id, and are read", async () => {
    for (const customer of [newCustomer("Inês"), { name: "Kit", userId: "GB.123abc" }]) {
      const { whatsapp, chat, replyBecomes } = await oneChat(customer);
      assert.deepEqual([chat.contact.name, chat.lastMessage.body], [customer.name, "Olá 🚲"]);
      await replyBecomes("Hello", "read");
      assert.deepEqual(whatsapp.sentTo(customer), ["Hello"]);
    }
  });

  it("go out once after throttling", async () => {
    const { whatsapp, customer, replyBecomes } = await oneChat();
    whatsapp.refusals.push(130429);
    await replyBecomes("Hello", "read");
    assert.deepEqual(whatsapp.sentTo(customer), ["Hello"]);
  });

  it("fail with the reason that a status brings", async () => {
    const { whatsapp, replyBecomes } = await oneChat();
    whatsapp.statuses = ["failed"];
    assert.match((await replyBecomes("Hello", "failed")).error, /cannot be reached/);
  });

  it("mark the channel broken on a dead token, until a send works", async () => {
    const { business, whatsapp, replyBecomes } = await oneChat();
    const problem = async () => (await findConnection(world.app, business.id, "whatsapp")).problem;
    whatsapp.refusals.push(190);
    await replyBecomes("Hello", "failed");
    assert.match(await until(problem), /access token/);
    await replyBecomes("Hello again", "read");
    await until(async () => (await problem()) === null);
  });
});

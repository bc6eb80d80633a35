import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { after, before, describe, it } from "node:test";
import { HOUR } from "#core/time";
import { failureFrom } from "../src/channels/whatsapp/failures.js";
import { approvedTemplate } from "./support/templates.js";
import { until } from "./support/until.js";
import { whatsappChat } from "./support/whatsappChat.js";
import { newCustomer, startWorld } from "./support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const MEGABYTE = 1024 * 1024;
const BUTTON = { label: "Pay", url: "https://shop.example/pay" };

const upload = ({ ana }, name, type, bytes = randomBytes(50)) => {
  const form = new FormData();
  form.append("file", new Blob([bytes], { type }), name);
  return ana.api.post("/files", form);
};

describe("WhatsApp replies", () => {
  it("reach a customer known by number or only by user id, and are read", async () => {
    for (const customer of [newCustomer("Inês"), { name: "Kit", userId: "GB.123abc" }]) {
      const { whatsapp, chat, replyBecomes } = await whatsappChat(world, customer);
      assert.deepEqual([chat.contact.name, chat.lastMessage.body], [customer.name, "Olá 🚲"]);
      await replyBecomes("Hello", "read");
      assert.deepEqual(whatsapp.sentTo(customer), ["Hello"]);
    }
  });

  it("carry a photo, a 16 MB document or a link button", async () => {
    const team = await whatsappChat(world);
    const arrives = async (text, more) => {
      await team.replyBecomes(text, "read", more);
      return team.handset().at(-1);
    };
    const attachments = [await upload(team, "bike.jpg", "image/jpeg")];
    const photo = await arrives("This one?", { attachments });
    assert.deepEqual([photo.text, photo.file.type], ["This one?", "image"]);

    const bytes = randomBytes(16 * MEGABYTE);
    const invoice = await upload(team, "Fatura nº 7.pdf", "application/pdf", bytes);
    const { file } = await arrives("", { attachments: [invoice] });
    assert.deepEqual([file.name, file.bytes.equals(bytes)], ["Fatura nº 7.pdf", true]);

    assert.deepEqual((await arrives("Ready", { buttons: [BUTTON] })).links, [BUTTON.url]);
    const both = await arrives("Yours", { attachments, buttons: [BUTTON] });
    assert.deepEqual([both.text, both.file.type, both.links], ["Yours", "image", [BUTTON.url]]);
  });

  it("are refused before they are queued if WhatsApp cannot carry them", async () => {
    const team = await whatsappChat(world);
    const photo = await upload(team, "a.png", "image/png");
    const huge = await upload(team, "b.png", "image/png", Buffer.alloc(5 * MEGABYTE + 1));
    for (const [reply, status, words] of [
      [{ attachments: [await upload(team, "a.zip", "application/zip")] }, 400, /kind of file/],
      [{ attachments: [huge] }, 413, /5 MB/],
      [{ attachments: [photo, huge] }, 400, /one file/],
      [{ attachments: [await upload(team, "a.mp3", "audio/mpeg")], body: "Listen" }, 400, /audio/],
      [{ attachments: [photo], buttons: [BUTTON] }, 400, /text to go with/],
      [{ buttons: [BUTTON], body: "x".repeat(1025) }, 400, /1024/],
    ]) {
      const path = `/conversations/${team.chat.id}/messages`;
      const answer = await team.ana.api.call("POST", path, { clientId: randomUUID(), ...reply });
      assert.equal(answer.status, status);
      assert.match(answer.body.error.message, words);
    }
    assert.equal((await team.thread()).length, 1);
  });

  it("tell the customer what was read, and no more", async () => {
    const { ana, chat, whatsapp, customer, handset } = await whatsappChat(world);
    await whatsapp.write(customer, "Unseen");
    await ana.act(chat, "read", { lastSeenMessageId: chat.lastMessage.id });
    await until(() => handset()[0].read);
    assert.ok(!handset()[1].read);
    await ana.act(chat, "read");
    await until(() => handset()[1].read);
  });
});

describe("a send that the platform turns down", () => {
  it("goes out once after throttling", async () => {
    const { whatsapp, customer, replyBecomes } = await whatsappChat(world);
    whatsapp.refusals.push(131056);
    await replyBecomes("Hello", "read");
    assert.deepEqual(whatsapp.sentTo(customer), ["Hello"]);
  });

  it("is tried again only for the codes where that helps", () => {
    const passing = [1, 2, 4, 80007, 130429, 131000, 131016, 131056, 131057, 133004];
    const lasting = [0, 100, 190, 230, 368, 131026, 131047, 131049, 131050, 131053, 132001, 132015];
    const retried = [...passing, ...lasting].filter((code) => failureFrom({ code }).retryable);
    assert.deepEqual(retried, passing);
  });

  it("fails in plain words, in the answer or in a later status", async () => {
    const { whatsapp, replyBecomes } = await whatsappChat(world);
    for (const [how, code, words] of [
      ["failures", 131026, /cannot be reached/],
      ["refusals", 131047, /window closed/],
      ["failures", 131047, /window closed/],
      ["refusals", 135000, /WhatsApp refused this\. Refused on request/],
    ]) {
      whatsapp[how].push(code);
      assert.match((await replyBecomes("Hello", "failed")).error, words);
    }
  });

  it("keeps an unpaid account marked until a message really goes out", async () => {
    const { whatsapp, problem, replyBecomes } = await whatsappChat(world);
    whatsapp.failures.push(131042);
    await replyBecomes("Hello", "failed");
    assert.match(await until(problem), /payment/);
    whatsapp.statuses = [];
    await replyBecomes("Only accepted", "sent");
    assert.match(await problem(), /payment/);
    whatsapp.statuses = ["sent"];
    await replyBecomes("Hello again", "sent");
    await until(async () => (await problem()) === null);
  });

  it("opts the contact out if they have stopped marketing", async () => {
    const team = await whatsappChat(world);
    const { id: templateId } = await approvedTemplate(team);
    team.whatsapp.failures.push(131050);
    await team.replyBecomes("", "failed", { templateId, variables: ["Inês"] });
    assert.equal((await team.ana.chat(team.chat)).contact.optedOut, true);
  });

  it("waits for the file storage, and says so if its file is gone", async (t) => {
    const { ana, replyBecomes, handset } = await whatsappChat(world);
    const attachments = [await upload({ ana }, "bill.pdf", "application/pdf")];
    t.mock.method(world.app.files, "read", () => Promise.reject(new Error("away")), { times: 1 });
    await replyBecomes("Here", "read", { attachments });
    assert.equal(handset().length, 2);
    await world.app.files.remove(attachments[0].id);
    assert.equal((await replyBecomes("Again", "failed", { attachments })).errorCode, "no_file");
  });

  it("on a dead token waits again from its old time, tells admins once, and can be retried", async () => {
    const { ana, chat, whatsapp, customer, problem, replyBecomes } = await whatsappChat(world);
    const alarms = [];
    world.app.listeners.push({
      afterCommit: (_, { notices }) =>
        alarms.push(...notices.filter((n) => n.kind === "channelDown")),
    });
    world.clock.advance(HOUR);
    const { token } = whatsapp;
    whatsapp.token = "replaced";
    const failed = await replyBecomes("Hello", "failed");
    await replyBecomes("Hello?", "failed");
    assert.match(failed.error, /access token/);
    assert.equal(await until(problem), failed.error);
    assert.equal((await ana.view("waiting"))[0].waitingSince, chat.waitingSince);

    whatsapp.token = token;
    await ana.api.post(`/conversations/${chat.id}/messages/${failed.id}/retry`);
    await until(async () => (await problem()) === null);
    assert.deepEqual([whatsapp.sentTo(customer), alarms.length], [["Hello"], 1]);
  });
});

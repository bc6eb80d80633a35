import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { after, before, describe, it } from "node:test";
import { PLAYED_MESSAGES } from "../../simulator/src/whatsapp/playedMessages.js";
import { copyMedia } from "../src/services/whatsappMedia.js";
import { approvedTemplate } from "./support/templates.js";
import { until } from "./support/until.js";
import { whatsappChat } from "./support/whatsappChat.js";
import { newCustomer, startWorld } from "./support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const secondsNow = () => Math.floor(world.clock.now() / 1000);

describe("what a customer sends", () => {
  it("shows a text, a location and an unknown type from one webhook as three messages", async () => {
    const { whatsapp, customer, thread } = await whatsappChat(world);
    const location = { latitude: 38.7, longitude: -9.1, name: "Café", address: "Rua 1" };
    const entries = ["Here", { type: "location", location }, { type: "hologram" }].map((content) =>
      whatsapp.entryFrom(customer, content),
    );
    await whatsapp.post(...entries);
    await whatsapp.post(...entries);
    const [unknown, place, text, ...earlier] = await thread();
    assert.deepEqual([text.body, place.details, earlier.length], ["Here", { location }, 1]);
    assert.equal(unknown.kind, "unsupported");
    assert.match(unknown.body, /cannot show/);
  });

  it("makes each of the simulator's kinds readable", async () => {
    const { whatsapp: line, customer, handset, newest } = await whatsappChat(world);
    const expected = {
      Photo: ["image", /^Look$/],
      Video: ["video", /^Look$/],
      "Voice note": ["voice", /^$/],
      Audio: ["audio", /^$/],
      Document: ["document", /^Look$/],
      Sticker: ["sticker", /^$/],
      "Contact card": ["contacts", /Look\n\+44/],
      "Tap on a template's button": ["text", /^Look$/],
      "Choice from a list": ["text", /^Look$/],
      "Catalog order": ["text", /2 × BELL at 9 GBP/],
      "Unsupported, such as a poll": ["unsupported", /cannot show/],
    };
    const file = { mime: "application/octet-stream", bytes: randomBytes(9) };
    for (const [played, [kind, body]] of Object.entries(expected)) {
      await line.write(
        customer,
        PLAYED_MESSAGES[played]({ line, chat: handset(), text: "Look", file }),
      );
      const message = await newest();
      assert.equal(message.kind, kind, played);
      assert.match(message.body, body, played);
    }
  });

  it("quotes the message that it answers, but none from another chat", async () => {
    const { whatsapp, sends, handset, newest, replyBecomes } = await whatsappChat(world);
    const reply = await replyBecomes("Red or blue?", "read");
    await sends("text", { body: "Red" }, { context: { id: handset().at(-1).id } });
    assert.deepEqual((await newest()).details.quote, { messageId: reply.id, body: "Red or blue?" });
    const id = await whatsapp.write(newCustomer("Eve"), "Private");
    await sends("text", { body: "This" }, { context: { id } });
    assert.deepEqual((await newest()).details.quote, {
      messageId: null,
      body: "An earlier message",
    });
  });
});

describe("reactions, edits and deletions", () => {
  it("put a reaction on its message, start no wait, and survive a repeated webhook", async () => {
    const { ana, chat, whatsapp, customer, sends, handset, newest, replyBecomes } =
      await whatsappChat(world);
    const reply = await replyBecomes("Hello", "read");
    const target = { message_id: handset().at(-1).id };
    const thumb = whatsapp.entryFrom(customer, {
      type: "reaction",
      reaction: { ...target, emoji: "👍" },
    });
    await whatsapp.post(thumb);
    const { id, details } = await newest();
    assert.deepEqual(
      [id, details, (await ana.chat(chat)).waitingSince],
      [reply.id, { reaction: "👍" }, null],
    );
    await sends("reaction", target);
    await whatsapp.post(thumb);
    assert.deepEqual((await newest()).details, {});
  });

  it("keep the newest edit, and nothing after a deletion", async () => {
    const { ana, chat, sends, firstId, thread, newest } = await whatsappChat(world);
    const original = { original_message_id: firstId };
    const edit = (body, timestamp) =>
      sends("edit", { ...original, message: { type: "text", text: { body } } }, { timestamp });
    await edit("Second", secondsNow());
    await edit("First", secondsNow() - 60);
    const { body, details } = await newest();
    assert.deepEqual([body, details], ["Second", { edited: true }]);

    await sends("revoke", original);
    await edit("Third", secondsNow());
    assert.deepEqual(
      (await thread()).map((message) => message.details),
      [{ deleted: true }],
    );
    assert.equal((await ana.chat(chat)).lastMessage.body, "This message was deleted");
  });

  it("wait for a message that they overtook", async () => {
    const { sends, newest } = await whatsappChat(world);
    await sends("revoke", { original_message_id: "wamid.late" });
    await sends("text", { body: "Oops" }, { id: "wamid.late" });
    await until(async () => (await newest()).details.deleted);
  });
});

describe("a customer's file", () => {
  const voiceNote = async (team, media) => {
    const id = media ? team.whatsapp.keepMedia({ mime: "audio/ogg", ...media }) : "404";
    await team.sends("audio", { id, mime_type: "audio/ogg; codecs=opus", voice: true });
    return team.newest();
  };
  const settled = ({ newest }) =>
    until(async () => (await newest()).attachments.find(({ pending }) => !pending));

  it("does not hold its message back, and is copied once the download works", async () => {
    const team = await whatsappChat(world);
    const bytes = randomBytes(300_000);
    const { attachments } = await voiceNote(team, { bytes, failingDownloads: Infinity });
    assert.deepEqual(attachments, [{ name: "voice-note.ogg", mime: "audio/ogg", pending: true }]);
    assert.equal((await team.ana.chat(team.chat)).lastMessage.kind, "voice");

    const [media] = team.whatsapp.media.values();
    await until(() => media.downloads > 0);
    media.failingDownloads = 0;
    const { id, size } = await settled(team);
    assert.deepEqual([size, await team.ben.api.get(`/files/${id}`)], [bytes.length, bytes]);
  });

  it("says so when it is gone, is on another host, or fails to the last try", async () => {
    const team = await whatsappChat(world);
    await voiceNote(team);
    assert.match((await settled(team)).error, /no longer has/);
    await voiceNote(team, { bytes: randomBytes(9), url: `${world.url}/health` });
    assert.match((await settled(team)).error, /not on WhatsApp's servers/);

    const { id } = await voiceNote(team, { bytes: randomBytes(9), failingDownloads: Infinity });
    await copyMedia(
      world.app,
      { conversationId: team.chat.id, messageId: id },
      { isLastTry: true },
    );
    assert.match((await settled(team)).error, /could not be fetched/);
  });
});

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

describe("news from the business's side", () => {
  it("shows an echo from its handset as a reply", async () => {
    const { ana, whatsapp, customer, chat, thread } = await whatsappChat(world);
    const echo = {
      id: "wamid.echo",
      to: customer.phone.slice(1),
      type: "text",
      text: { body: "Hi" },
    };
    const entry = whatsapp.entry({ message_echoes: [echo] }, "smb_message_echoes");
    await whatsapp.post(entry, entry);
    assert.deepEqual(
      (await thread()).map(({ direction }) => direction),
      ["out", "in"],
    );
    assert.equal((await ana.chat(chat)).waitingSince, null);
  });

  it("marks the channel while the account is restricted", async () => {
    const { whatsapp, problem } = await whatsappChat(world);
    await whatsapp.announce("account_update", { event: "PARTNER_ADDED" });
    assert.equal(await problem(), null);
    await whatsapp.announce("account_update", { event: "ACCOUNT_RESTRICTION" });
    assert.match(await problem(), /restricted/);
    const lifted = { event: "DISABLED_UPDATE", ban_info: { waba_ban_state: "REINSTATE" } };
    await whatsapp.announce("account_update", lifted);
    assert.equal(await problem(), null);
  });
});

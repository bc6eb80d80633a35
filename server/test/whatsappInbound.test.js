import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { after, before, describe, it } from "node:test";
import { LIMITS } from "#core/limits";
import { PLAYED_MESSAGES } from "../../simulator/src/whatsapp/playedMessages.js";
import { isMissingFile } from "../src/platform/fileStore.js";
import { copyMedia } from "../src/services/whatsappMedia.js";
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
      { businessId: team.business.id, messageId: id },
      { isLastTry: true },
    );
    assert.match((await settled(team)).error, /could not be fetched/);
  });

  it("is kept up to 100 MB, and no byte of a larger one is", async () => {
    const team = await whatsappChat(world);
    const bytes = Buffer.alloc(LIMITS.inboundFileBytes + 1);
    const storedBytes = () =>
      fs
        .readdirSync(path.join(world.app.config.dataDir, "files"), {
          recursive: true,
          withFileTypes: true,
        })
        .reduce(
          (sum, { parentPath, name }) => sum + fs.statSync(path.join(parentPath, name)).size,
          0,
        );
    await voiceNote(team, { bytes: bytes.subarray(1) });
    assert.equal((await settled(team)).size, LIMITS.inboundFileBytes);
    const before = storedBytes();
    await voiceNote(team, { bytes });
    assert.match((await settled(team)).error, /over 100 MB/);
    assert.ok(storedBytes() - before < 1_000_000);
  });

  it("is gone, also from storage, once they delete its message", async () => {
    const team = await whatsappChat(world);
    await voiceNote(team, { bytes: randomBytes(9) });
    const { id } = await settled(team);
    await team.sends("revoke", { original_message_id: team.handset().at(-1).id });
    assert.equal((await team.ana.api.call("GET", `/files/${id}`)).status, 404);
    await until(() => world.app.files.read(id).then((file) => void file.destroy(), isMissingFile));
  });

  it("marks the channel if the token is dead, and arrives once it works", async () => {
    const team = await whatsappChat(world);
    const { token } = team.whatsapp;
    team.whatsapp.token = "replaced";
    await voiceNote(team, { bytes: randomBytes(9) });
    assert.match(await until(team.problem), /access token/);
    team.whatsapp.token = token;
    assert.equal((await settled(team)).size, 9);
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

import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { isPlatformAddress } from "../src/channels/whatsapp/client.js";
import { operations } from "../src/cli/commands/doctor.js";
import { verifyTokenOf } from "../src/services/whatsappSetup.js";
import { newCustomer, startWorld } from "./support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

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
});

describe("the access token", () => {
  it("goes only to the platform's own hosts", () => {
    const trusts = (address) => isPlatformAddress(address, "https://graph.facebook.com/v26.0");
    assert.ok(trusts("https://lookaside.fbsbx.com/whatsapp_business/attachments/?mid=1"));
    const others = [
      "http://lookaside.fbsbx.com/a",
      "https://notfbsbx.com/a",
      "https://fbsbx.com.example.invalid/a",
      "https://fbsbx.com@example.invalid/a",
      undefined,
    ];
    assert.deepEqual(others.filter(trusts), []);
  });
});

describe("team-inbox doctor", () => {
  it("tells a working number from a lost subscription and a dead token", async () => {
    const { whatsapp } = await world.addTeam();
    const finding = async () => {
      const { ok, checks } = await operations.runChecks(world.app);
      return { ok, ...checks.find(({ name }) => name.includes(whatsapp.number)) };
    };
    assert.equal((await finding()).status, "ok");
    whatsapp.subscribed = false;
    assert.match((await finding()).detail, /No app is subscribed/);
    whatsapp.token = "replaced";
    const { ok, status, detail } = await finding();
    assert.deepEqual([ok, status], [false, "failed"]);
    assert.match(detail, /access token/);
  });
});

import assert from "node:assert/strict";
import { createPublicKey, randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { sql } from "kysely";
import { jwtVerify } from "jose";
import { DAY } from "#core/time";
import { removeMember } from "../src/services/team.js";
import { signedIn } from "./support/client.js";
import { ingest } from "./support/ingest.js";
import { decisionOn, decisionsOf, prefer, withPushService } from "./support/notifications.js";
import { until } from "./support/until.js";
import { newCustomer } from "./support/world.js";

const verifyingKey = (publicKey) => {
  const point = Buffer.from(publicKey, "base64url");
  const [x, y] = [1, 33].map((at) => point.subarray(at, at + 32).toString("base64url"));
  return createPublicKey({ format: "jwk", key: { kty: "EC", crv: "P-256", x, y } });
};

describe("Web Push", () => {
  const stage = withPushService();
  const signInAgain = (person) =>
    signedIn(stage.world.url, person, person.password, stage.world.clock);

  it("sends an encrypted, signed push that names the business and the chat", async () => {
    const { business, ana, receive } = await stage.world.addTeam();
    const phone = await stage.push.deviceOf(ana);
    const chat = await receive(newCustomer("Lena Fischer"), "Is the blue frame in?");
    const { at: _, ...payload } = await phone.rang();
    assert.deepEqual(payload, {
      tag: chat.id,
      kind: "message",
      userId: ana.userId,
      businessId: business.id,
      conversationId: chat.id,
      businessName: "Harbor Bikes",
      title: "Lena Fischer · Harbor Bikes",
      body: "Is the blue frame in?",
      badge: 1,
    });

    const [{ headers }] = phone.requests;
    const [, token, key] = headers.authorization.match(/^vapid t=(.+), k=(.+)$/);
    assert.equal(key, (await ana.account.get("/push")).publicKey);
    const audience = new URL(phone.subscription.endpoint).origin;
    await jwtVerify(token, verifyingKey(key), { audience });
    assert.equal(headers.urgency, "high");
    assert.match(headers.topic, /^[\w-]{32}$/);
    assert.ok(headers.ttl > 0 && headers.ttl <= DAY / 1000);
    await stage.drained();
    assert.equal((await decisionOn(ana, chat)).pushOutcome, "accepted");
  });

  it("fits any text into the 4,096 bytes that a service must take", async () => {
    const { ana, receive } = await stage.world.addTeam({ name: "\u0001".repeat(200) });
    const phone = await stage.push.deviceOf(ana);
    await receive(newCustomer("\u0002".repeat(200)), "\u0003".repeat(4096));
    await phone.rang();
    assert.ok(phone.requests[0].size <= 4096);
  });

  it("keeps the customer and their words out of a hidden push, the queue and the log", async () => {
    const { ana, receive } = await stage.world.addTeam();
    await prefer(ana, { showText: false });
    const phone = await stage.push.deviceOf(ana);
    await receive(newCustomer("Zebedee"), "xylophone");
    const payload = await phone.rang();
    assert.deepEqual([payload.title, payload.body], ["Harbor Bikes", "New message"]);
    await decisionsOf(ana);
    const { rows } = await sql`
      select data from pgboss.job union all select to_jsonb(d) from notification_decisions d
    `.execute(stage.world.app.db);
    assert.doesNotMatch(JSON.stringify([payload, rows, stage.world.logLines]), /Zebedee|xylophone/);
  });

  it("rings once for a device registered twice and a message that wakes a snoozed chat", async () => {
    const { ana, receive } = await stage.world.addTeam();
    const lena = newCustomer("Lena Fischer");
    const chat = await receive(lena, "Hello");
    await ana.act(chat, "snooze", { snoozeUntil: new Date(stage.world.clock.now() + DAY) });
    const phone = await stage.push.deviceOf(ana);
    const { endpoint, keys } = phone.subscription;
    await ana.account.put("/push/device", phone.subscription);
    const padded = { p256dh: `${keys.p256dh}=`, auth: `${keys.auth}==` };
    await (await signInAgain(ana)).account.put("/push/device", { endpoint, keys: padded });
    await receive(lena, "Any news?");
    await stage.drained();
    assert.deepEqual(
      phone.requests.map(({ payload }) => payload.body),
      ["Any news?"],
    );
  });

  it("ends with the sign-in and passes to the phone's next owner; other devices ring on", async () => {
    const { ana, receive } = await stage.world.addTeam();
    const luna = await stage.world.addTeam({ name: "Luna Dental" });
    const [onPhone, onTablet] = [await signInAgain(ana), await signInAgain(ana)];
    const laptop = await stage.push.deviceOf(ana);
    const tablet = await stage.push.deviceOf(onTablet);
    const phone = await stage.push.deviceOf(onPhone);
    await onTablet.account.post("/auth/sign-out", { refreshToken: onTablet.refreshToken() });
    // The phone signed out while offline, so the server learns of it from its next owner.
    await luna.ben.account.put("/push/device", phone.subscription);

    await receive(newCustomer("Lena Fischer"), "For Harbor");
    await luna.receive(newCustomer("Inês Carvalho"), "For Luna");
    await stage.drained();
    assert.deepEqual(
      [laptop, tablet, phone].map(({ received }) => received.map(({ body }) => body)),
      [["For Harbor"], [], ["For Luna"]],
    );
  });

  it("sends after a restart what was committed before it, unless it no longer matters", async () => {
    const { business, ana, ben, receive } = await stage.world.addTeam();
    const [anas, bens] = [await stage.push.deviceOf(ana), await stage.push.deviceOf(ben)];
    await stage.world.restart(async () => {
      await receive(newCustomer("Too old"), "A day ago");
      stage.world.clock.advance(DAY + 1);
      await receive(newCustomer("Lena Fischer"), "While you were down");
      await removeMember(stage.world.app, { businessId: business.id, email: ben.email });
    });
    await stage.drained();
    assert.deepEqual(
      anas.received.map(({ body }) => body),
      ["While you were down"],
    );
    assert.deepEqual(bens.requests, []);
    assert.deepEqual(
      (await decisionsOf(ana)).map(({ pushOutcome }) => pushOutcome),
      ["accepted", "expired"],
    );
  });

  it("retries only the device that failed, and not before Retry-After", async () => {
    const { ana, receive } = await stage.world.addTeam();
    const laptop = await stage.push.deviceOf(ana);
    const phone = await stage.push.deviceOf(await signInAgain(ana));
    phone.answers.push([429, { "retry-after": "3" }], [503]);
    await receive(newCustomer("Lena Fischer"), "Hello");
    await stage.drained();
    assert.deepEqual([laptop.requests.length, phone.requests.length], [1, 3]);
    assert.ok(phone.requests[1].at - phone.requests[0].at >= 2900);
    assert.equal(phone.received.length, 1);
  });

  for (const [status, outcome, requests] of [
    [410, "gone", 1],
    [404, "gone", 1],
    [403, "refused", 2],
    [307, "refused", 2],
  ]) {
    it(`takes ${status} as ${outcome}, without a retry`, async () => {
      const { ana, receive } = await stage.world.addTeam();
      const phone = await stage.push.deviceOf(ana);
      phone.answers.push([status, { location: phone.subscription.endpoint }]);
      const chat = await receive(newCustomer("Lena Fischer"), "Hello");
      await stage.drained();
      assert.equal((await decisionOn(ana, chat)).pushOutcome, outcome);
      await receive(newCustomer("Omar Haddad"), "Hello");
      await stage.drained();
      assert.equal(phone.requests.length, requests);
    });
  }

  it("rings once for a flood of chats", async () => {
    const { business, ana } = await stage.world.addTeam();
    const phone = await stage.push.deviceOf(ana);
    const arrivals = Array.from({ length: 80 }, () => ({
      channel: "whatsapp",
      sender: newCustomer("Customer"),
      message: { externalId: randomUUID(), body: "Yes please" },
    }));
    await ingest(stage.world.app, business.id, arrivals);
    await stage.drained();
    assert.deepEqual(
      phone.received.map(({ body, badge }) => [body, badge]),
      [["Many chats need you", 80]],
    );
    assert.equal((await decisionsOf(ana)).length, 50);
  });

  it("sends a test whatever the settings, and limits how often", async () => {
    const { ana } = await stage.world.addTeam();
    await prefer(ana, { pausedUntil: new Date(stage.world.clock.now() + DAY) });
    const phone = await stage.push.deviceOf(ana);
    assert.deepEqual(await ana.api.post("/notifications/test"), { pushDevices: 1, accepted: 1 });
    assert.equal(phone.received[0].body, "This is a test notification");
    await until(async () => (await ana.api.call("POST", "/notifications/test")).status === 429);
    assert.equal(phone.received.length, 10);
  });

  it("keeps a person's ten newest devices, and forgets one that is turned off", async () => {
    const { ana } = await stage.world.addTeam();
    const oldest = await stage.push.deviceOf(ana);
    let newest;
    for (let count = 0; count < 10; count++) {
      await stage.push.deviceOf((newest = await signInAgain(ana)));
    }
    assert.equal((await ana.api.post("/notifications/test")).accepted, 10);
    assert.deepEqual(oldest.requests, []);
    await newest.account.delete("/push/device");
    assert.equal((await ana.api.post("/notifications/test")).accepted, 9);
  });

  it("refuses a subscription that is not one", async () => {
    const { ana } = await stage.world.addTeam();
    const { endpoint, keys } = stage.push.newDevice().subscription;
    for (const body of [
      { endpoint: endpoint.replace("https", "http"), keys },
      { endpoint, keys: { ...keys, auth: "short" } },
      { endpoint, keys: { ...keys, p256dh: "B".repeat(87) } },
      { endpoint },
    ]) {
      assert.equal((await ana.account.call("PUT", "/push/device", body)).status, 400);
    }
  });

  it("never connects to a private address, by number or by name", async (test) => {
    stage.guardAgain();
    test.after(() => stage.push.allow(stage.world.app));
    const before = stage.push.connections;
    const { ana, ben, receive } = await stage.world.addTeam();
    await stage.push.deviceOf(ana, "127.0.0.1");
    await stage.push.deviceOf(ben, "localhost");
    const chat = await receive(newCustomer("Lena Fischer"), "Hello");
    await stage.drained();
    assert.equal(stage.push.connections, before);
    for (const person of [ana, ben]) {
      assert.equal((await decisionOn(person, chat)).pushOutcome, "blocked");
      assert.equal((await person.api.post("/notifications/test")).pushDevices, 0);
    }
  });

  it("offers and sends nothing with WEB_PUSH=off", async (test) => {
    const { ana, receive } = await stage.world.addTeam();
    const phone = await stage.push.deviceOf(ana);
    stage.world.app.config.webPush = false;
    test.after(() => (stage.world.app.config.webPush = true));
    assert.deepEqual(await ana.account.get("/push"), { publicKey: null });
    assert.equal((await ana.account.call("PUT", "/push/device", phone.subscription)).status, 409);
    await receive(newCustomer("Lena Fischer"), "Hello");
    await ana.api.post("/notifications/test");
    await stage.drained();
    assert.deepEqual(phone.requests, []);
  });
});

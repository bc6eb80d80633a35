import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { COMMANDS, EVENTS } from "#core/events";
import { DEFAULT_SETTINGS } from "#core/notifications/settings";
import { DAY, HOUR, MINUTE, toIso } from "#core/time";
import { notifyWhatIsDue } from "../src/services/notifications/due.js";
import { removeMember } from "../src/services/team.js";
import * as notifications from "./support/notifications.js";
import { until } from "./support/until.js";
import { newCustomer } from "./support/world.js";

const { decisionOn, decisionsOf, mute, notificationsOn, prefer, quietNights } = notifications;
const EXPIRED_TOKEN = 190;

describe("notifications", () => {
  const stage = notifications.withPushService();
  const reasonsOn = (chat, ...people) =>
    Promise.all(people.map(async (person) => (await decisionOn(person, chat))?.reason));

  /** Gives a function that lists what the person's app has been told since the last call. */
  const listen = async (test, person) => {
    const socket = await person.connect();
    test.after(() => socket.close());
    return async () => {
      // Events keep their order, so everything earlier has arrived once this one has.
      await person.api.post("/notifications/test");
      await socket.heard(EVENTS.notification, ({ kind }) => kind === "test");
      const heard = notificationsOn(socket).filter(({ kind }) => kind !== "test");
      socket.events.length = 0;
      return heard.map(({ title, body }) => `${title}: ${body}`);
    };
  };

  // Several at once, as on several instances, and after any that the server had begun by itself.
  const sweep = async () => {
    await Promise.all([1, 2, 3].map(() => notifyWhatIsDue(stage.world.app)));
    await stage.drained();
  };

  it("keeps settings for each business, merges changes, and refuses bad ones", async () => {
    const { ana, ben } = await stage.world.addTeam();
    const luna = await stage.world.addTeam({ name: "Luna Dental" });
    await stage.world.join(luna.business, "Ana", "agent", ana.email);
    await Promise.all([prefer(ana, { scope: "all" }), prefer(ana, { channels: ["web", "web"] })]);
    const { quietHours } = quietNights("UTC");
    for (const bad of [
      { scope: "everything" },
      { showtext: false },
      { quietHours: { ...quietHours, to: "22:00" } },
      { quietHours: { ...quietHours, timezone: "Mars/Olympus" } },
      { quietHours: { ...quietHours, days: Array(7).fill("allDay") } },
    ]) {
      const { status } = await ana.account.call("PATCH", `/memberships/${ana.id}`, {
        notifications: bad,
      });
      assert.equal(status, 400, JSON.stringify(bad));
    }
    assert.deepEqual(
      (await ana.account.get("/memberships")).items.map((each) => each.notifications),
      [{ ...DEFAULT_SETTINGS, scope: "all", channels: ["web"] }, DEFAULT_SETTINGS],
    );
    assert.equal((await mute(ben)).nobodyElseNotified, false);
    assert.equal((await mute(ana)).nobodyElseNotified, true);
  });

  it("tells those who follow unassigned chats of a week-old one, and not Mine", async (test) => {
    const { ana, ben, receive } = await stage.world.addTeam();
    const lena = newCustomer("Lena Fischer", "web");
    await receive(lena, "Hello");
    stage.world.clock.advance(7 * DAY);
    await prefer(ben, { scope: "mine" });
    const [anas, bens] = [await listen(test, ana), await listen(test, ben)];
    const chat = await receive(lena, "Anyone there?");
    assert.deepEqual(await anas(), ["Lena Fischer · Harbor Bikes: Anyone there?"]);
    assert.deepEqual(await bens(), []);
    assert.deepEqual(await reasonsOn(chat, ana, ben), ["unassigned", "unassignedNotFollowed"]);
    assert.equal((await decisionsOf(ana)).length, 1);
  });

  it("tells the team when the customer returns to a chat whose owner is away", async () => {
    const { ana, ben, receive } = await stage.world.addTeam();
    const lena = newCustomer("Lena Fischer");
    const chat = await receive(lena, "Hello");
    await ben.act(chat, "take-over");
    await ben.act(chat, "close");
    await ben.account.patch(`/memberships/${ben.id}`, { away: true });
    stage.world.clock.advance(3 * DAY);
    const phone = await stage.push.deviceOf(ana);
    await receive(lena, "Me again");
    assert.equal((await phone.rang()).body, "Me again");
    assert.deepEqual(await reasonsOn(chat, ana), ["unassigned"]);
  });

  it("tells the old and the new assignee, and never the one who acted", async (test) => {
    const { business, ana, ben, receive } = await stage.world.addTeam();
    const cleo = await stage.world.join(business, "Cleo Park");
    const chat = await receive(newCustomer("Lena"), "Hello");
    await ben.act(chat, "take-over");
    const ears = await Promise.all([ana, ben, cleo].map((person) => listen(test, person)));
    const heard = async () => Promise.all(ears.map(async (ear) => (await ear()).join()));
    const said = (words) => `Lena · Harbor Bikes: ${words}`;

    await ana.act(chat, "assign", { assigneeId: cleo.id });
    assert.deepEqual(await heard(), [
      "",
      said("Ana Martins reassigned this chat"),
      said("Ana Martins assigned this chat to you"),
    ]);
    await cleo.act(chat, "hand-over", { assigneeId: ben.id, note: "Needs refund" });
    assert.deepEqual(await heard(), ["", said("Cleo Park assigned this chat to you"), ""]);
    await ana.act(chat, "take-over");
    assert.deepEqual(await heard(), ["", said("Ana Martins took over this chat"), ""]);
  });

  it("tells the assignee when a snooze ends", async () => {
    const { ana, ben, receive } = await stage.world.addTeam();
    const chat = await receive(newCustomer("Lena Fischer"), "Hello");
    await ben.act(chat, "snooze", { snoozeUntil: toIso(stage.world.clock.now() + HOUR) });
    const [anas, bens] = [await stage.push.deviceOf(ana), await stage.push.deviceOf(ben)];
    stage.world.clock.advance(HOUR);
    assert.equal((await bens.rang()).body, "A snooze has ended");
    await stage.drained();
    assert.deepEqual(anas.received, []);
  });

  it("spares someone who is looking at the chat, and someone who was removed", async (test) => {
    const { business, ana, ben, receive } = await stage.world.addTeam();
    const lena = newCustomer("Lena Fischer");
    const chat = await receive(lena, "Hello");
    const [anas, bens] = [await ana.connect(), await ben.connect()];
    test.after(() => [anas, bens].forEach((socket) => socket.close()));
    await anas.emitWithAck(COMMANDS.setPresence, { conversationId: chat.id, typing: false });
    await removeMember(stage.world.app, { businessId: business.id, email: ben.email });
    await receive(lena, "Still there?");
    assert.deepEqual(await reasonsOn(chat, ana), ["viewing"]);
    await bens.emitWithAck(COMMANDS.joinBusiness, business.id);
    assert.deepEqual(notificationsOn(bens), []);
  });

  it("tells the author of each refused reply, and admins once of the refused token", async (test) => {
    const { ana, ben, whatsapp, receive } = await stage.world.addTeam();
    const chat = await receive(newCustomer("Lena"), "Hello");
    const [anas, bens] = [await listen(test, ana), await listen(test, ben)];
    whatsapp.refusals.push(EXPIRED_TOKEN, EXPIRED_TOKEN);
    for (const count of [1, 2]) {
      await ben.send(chat, "On our way");
      const failures = async () => (await ben.thread(chat)).filter((m) => m.status === "failed");
      await until(async () => (await failures()).length === count);
    }
    await until(async () => (await decisionsOf(ana)).some(({ kind }) => kind === "channelDown"));
    assert.match((await anas()).join("\n"), /^Harbor Bikes: WhatsApp has stopped working: .+$/);
    assert.match(
      (await bens()).join("\n"),
      /^(Lena · Harbor Bikes: Your reply was not sent.+\n?){2}$/,
    );
  });

  it("warns once, an hour before a window closes on a customer who is waiting", async () => {
    const { clock } = stage.world;
    const { ana, ben, receive } = await stage.world.addTeam();
    const lena = newCustomer("Lena");
    const chat = await receive(lena, "Hello");
    await ana.send(await receive(newCustomer("Answered"), "Hello"), "Hi");
    await receive(newCustomer("No window", "web"), "Hello");
    await prefer(ben, { windowWarning: false });
    const phone = await stage.push.deviceOf(ana);
    const warnings = () => phone.received.filter(({ kind }) => kind === "windowClosing");

    clock.advance(22 * HOUR + 50 * MINUTE);
    await sweep();
    assert.deepEqual(warnings(), []);
    for (const step of [11 * MINUTE, 30 * MINUTE]) {
      clock.advance(step);
      await sweep();
      assert.deepEqual(
        warnings().map(({ conversationId }) => conversationId),
        [chat.id],
      );
    }
    await until(async () => (await reasonsOn(chat, ben))[0] === "warningOff");

    await receive(lena, "Hello?");
    clock.advance(23 * HOUR + MINUTE);
    await sweep();
    assert.equal(warnings().length, 2);
  });

  it("rings only the business that is not quiet, and sums the other up at 07:00", async () => {
    const { clock } = stage.world;
    const midnight = (Math.floor(clock.now() / DAY) + 2) * DAY;
    clock.set(midnight - 30 * MINUTE);
    const harbor = await stage.world.addTeam();
    const luna = await stage.world.addTeam({ name: "Luna Dental" });
    const { ana } = harbor;
    await stage.world.join(luna.business, "Ana", "agent", ana.email);
    await prefer(ana, quietNights("UTC"));
    const phone = await stage.push.deviceOf(ana);
    const rung = () => phone.received.map(({ businessName, body }) => `${businessName}: ${body}`);

    const chat = await harbor.receive(newCustomer("Lena", "web"), "At night");
    await harbor.ben.act(await harbor.receive(newCustomer("Omar", "web"), "Ben's"), "take-over");
    await luna.receive(newCustomer("Inês", "web"), "At night");
    await sweep();
    assert.deepEqual(rung(), ["Luna Dental: At night"]);
    assert.deepEqual(await reasonsOn(chat, ana), ["quietHours"]);
    assert.equal((await ana.account.get("/memberships")).items[0].unreadCount, 1);

    clock.set(midnight + 7 * HOUR);
    await sweep();
    await phone.rang(({ kind }) => kind === "summary");
    await sweep();
    assert.deepEqual(rung().slice(1), ["Harbor Bikes: 1 chat is still waiting"]);

    await harbor.ben.send(chat, "Good morning");
    clock.advance(DAY);
    await sweep();
    await until(async () => (await decisionsOf(ana))[0].reason === "nothingWaiting");
    assert.equal(rung().length, 2);
  });

  it("sums up after a pause that runs out, and not after one that is lifted", async () => {
    const { ana, ben, receive } = await stage.world.addTeam();
    const pausedUntil = toIso(stage.world.clock.now() + HOUR);
    const [anas, bens] = [await stage.push.deviceOf(ana), await stage.push.deviceOf(ben)];
    for (const person of [ana, ben]) await prefer(person, { pausedUntil });
    for (const name of ["Lena", "Omar"]) await receive(newCustomer(name), "Hello");
    await prefer(ben, { pausedUntil: null });
    stage.world.clock.advance(HOUR);
    await sweep();
    assert.equal((await anas.rang()).body, "2 chats are still waiting");
    assert.deepEqual([anas.received.length, bens.received.length], [1, 0]);
  });

  it("gives a phone that was away what still stands, and nothing of other businesses", async () => {
    const { ana, ben, receive } = await stage.world.addTeam();
    const since = toIso(stage.world.clock.now() - 1);
    const customers = ["Lena", "Omar", "Inês"].map((name) => newCustomer(name));
    const chats = [];
    for (let n = 0; n < 30; n++) chats[n % 3] = await receive(customers[n % 3], `Message ${n}`);
    const missed = async (person) =>
      (await person.account.get(`/notifications/missed?since=${since}`)).items.map((n) => n.body);
    assert.deepEqual((await missed(ana)).sort(), ["Message 27", "Message 28", "Message 29"]);
    await ben.act(chats[0], "close");
    await ben.send(chats[1], "Done");
    assert.deepEqual(await missed(ana), ["Message 29"]);

    const stranger = (await stage.world.addTeam()).ana;
    const ask = { ids: chats.map(({ id }) => id) };
    assert.equal((await ana.account.post("/notifications/chats", ask)).items.length, 3);
    assert.deepEqual((await stranger.account.post("/notifications/chats", ask)).items, []);
    assert.deepEqual([await missed(stranger), await decisionsOf(stranger)], [[], []]);
  });
});

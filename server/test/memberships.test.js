import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import fc from "fast-check";
import { EVENTS } from "#core/events";
import { replyWindow } from "#core/replyWindow";
import { DAY, HOUR, MINUTE, toIso } from "#core/time";
import { mostUrgentChatId } from "#core/urgency";
import { TOPICS } from "../src/platform/bus.js";
import { markChannel } from "../src/services/connections.js";
import { changeMember, removeMember } from "../src/services/team.js";
import { ingest } from "./support/ingest.js";
import { until } from "./support/until.js";
import { newCustomer, startWorld } from "./support/world.js";

const needsAttentionOf = ({ listed, status, unreadCount, assigneeId }, memberId) =>
  listed && status === "open" && unreadCount > 0 && (assigneeId ?? memberId) === memberId;

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const membershipsOf = async ({ account }) => (await account.get("/memberships")).items;

const ago = (ms) => ({ sentAt: toIso(world.clock.now() - ms) });

const summariesHeard = ({ events }) =>
  events.filter(({ event }) => event === EVENTS.membershipSummary).map(({ payload }) => payload);

const nextSummary = (socket, expected) =>
  until(() => {
    const latest = summariesHeard(socket).at(-1);
    assert.deepEqual(latest, { ...latest, ...expected });
    return latest;
  });

/** Ben works for A, and as `benInB` for B. His socket is in A. */
const twoBusinesses = async (test) => {
  const [a, b] = [await world.addTeam(), await world.addTeam({ name: "Luna Dental" })];
  const benInB = await world.join(b.business, "Ben Okafor", "agent", a.ben.email);
  const socket = await a.ben.connect();
  test.after(() => socket.close());
  return { a, b, benInB, socket };
};

describe("a membership's figures", () => {
  it("equal a recount of the chats after any mix of messages and actions", async () => {
    const action = fc.constantFrom("read", "take-over", "close", "reply", "snooze", null);
    const chat = fc.record({
      channel: fc.constantFrom("whatsapp", "web"),
      hoursAgo: fc.constantFrom(0, 2, 23.5, 30),
      actor: fc.constantFrom("ana", "ben"),
      action,
      writesAgain: fc.boolean(),
    });
    const recount = async (chats) => {
      const team = await world.addTeam();
      for (const { channel, hoursAgo, actor, action, writesAgain } of chats) {
        const customer = newCustomer("Lena Fischer", channel);
        const { id } = await team.receive(customer, "Hello", ago(hoursAgo * HOUR));
        const snoozeUntil = toIso(world.clock.now() + DAY);
        if (action === "reply" && hoursAgo < 24) await team[actor].send({ id }, "Hi");
        else if (action && action !== "reply") {
          await team[actor].act({ id }, action, action === "snooze" ? { snoozeUntil } : {});
        }
        if (writesAgain) await team.receive(customer, "Anyone?");
      }
      const { ben } = team;
      const waiting = await ben.view("waiting");
      const open = [...(await ben.view("mine")), ...(await ben.view("unassigned"))];
      const closings = waiting
        .map((each) => replyWindow(each, world.clock.now()))
        .flatMap((window) => (window?.open ? toIso(window.closesAt) : []));
      const [membership] = await membershipsOf(ben);
      assert.deepEqual(membership, {
        ...membership,
        unreadCount: open.filter((each) => needsAttentionOf(each, ben.id)).length,
        waitingCount: waiting.length,
        oldestWaitingId: waiting[0]?.id ?? null,
        oldestWaitingSince: waiting[0]?.waitingSince ?? null,
        nextWindowClosesAt: closings.sort()[0] ?? null,
      });
    };
    const chats = fc.array(chat, { maxLength: 10 });
    await fc.assert(fc.asyncProperty(chats, recount), { seed: 4, numRuns: 8 });
  });

  it("put a closing window before the longest wait, and forget it once it has closed", async () => {
    const { ana, receive } = await world.addTeam();
    const longest = await receive(newCustomer("Visitor", "web"), "Hello?", ago(2 * DAY));
    const closing = await receive(newCustomer("Lena"), "Hello?", ago(DAY - 30 * MINUTE));
    const urgent = async () => mostUrgentChatId((await membershipsOf(ana))[0], world.clock.now());
    assert.equal(await urgent(), closing.id);
    world.clock.advance(HOUR);
    assert.equal(await urgent(), longest.id);
  });

  it("name the connected channels, and tell of a broken one until it works", async (test) => {
    const { a, socket } = await twoBusinesses(test);
    await markChannel(world.app, a.business.id, "whatsapp", "The token was refused.");
    await socket.heard(EVENTS.membershipsChanged);
    const [broken] = await membershipsOf(a.ben);
    assert.deepEqual(broken.channels, ["whatsapp"]);
    assert.deepEqual(broken.channelProblems, [
      { channel: "whatsapp", problem: "The token was refused." },
    ]);
    await markChannel(world.app, a.business.id, "whatsapp", null);
    assert.deepEqual((await membershipsOf(a.ben))[0].channelProblems, []);
  });
});

describe("live summaries", () => {
  it("count 2 and then 1 for B while I stay in A, also when B is muted", async (test) => {
    const { b, benInB, socket } = await twoBusinesses(test);
    await benInB.account.patch(`/memberships/${benInB.id}`, { notifyEnabled: false });
    const chat = await b.receive(newCustomer("Inês"), "Can I move Thursday?");
    await b.receive(newCustomer("Rui"), "Are you open?");
    await nextSummary(socket, { id: benInB.id, unreadCount: 2, waitingCount: 2 });
    await b.ana.act(chat, "take-over");
    await nextSummary(socket, { id: benInB.id, unreadCount: 1, waitingCount: 2 });
  });

  it("gather a flood into a few, and cap its counts like a view's", async (test) => {
    const { b, socket } = await twoBusinesses(test);
    const arrival = (externalId) => {
      const { channel, ...sender } = newCustomer("Visitor", "web");
      return { channel, sender, message: { externalId, body: "Hello" } };
    };
    const flood = Array.from({ length: 1010 }, (_, index) => arrival(`flood ${index}`));
    await ingest(world.app, b.business.id, flood);
    await nextSummary(socket, { unreadCount: 1000, waitingCount: 1000 });

    await b.receive(newCustomer("Rui"), "Are you open?");
    const { nextWindowId } = await until(() => summariesHeard(socket).find((s) => s.nextWindowId));
    const heardBefore = summariesHeard(socket).length;
    for (let count = 0; count < 500; count++) {
      world.app.bus.publish(TOPICS.inboxChanged, [b.business.id]);
    }
    await b.ana.act({ id: nextWindowId }, "close");
    await nextSummary(socket, { nextWindowId: null });
    assert.ok(summariesHeard(socket).length - heardBefore <= 3);
  });
});

describe("a change of team", () => {
  it("reaches the person at once, in whichever business they are", async (test) => {
    const { b, benInB, socket } = await twoBusinesses(test);
    const businessId = b.business.id;
    await changeMember(world.app, { businessId, email: benInB.email }, { role: "admin" });
    await socket.heard(EVENTS.membershipsChanged, (change) => change.businessId === businessId);
    assert.deepEqual(
      (await membershipsOf(benInB)).map(({ role }) => role),
      ["agent", "admin"],
    );
  });

  it("unassigns a removed member's chats, ends A's events, keeps the name and leaves B", async (test) => {
    const { a, b, benInB, socket } = await twoBusinesses(test);
    const chats = [];
    for (const name of ["Lena", "Omar", "Yuki", "Sam"]) {
      chats.push(await a.receive(newCustomer(name, "web"), "Hello"));
      await a.ben.send(chats.at(-1), "How can I help?");
    }
    await a.ben.act(chats[3], "snooze", { snoozeUntil: toIso(world.clock.now() + DAY) });

    await removeMember(world.app, { businessId: a.business.id, email: a.ben.email });
    await socket.heard(EVENTS.membershipsChanged);
    const heardBefore = socket.events.length;
    const secret = await a.receive(newCustomer("Nadia"), "After he left");
    await b.receive(newCustomer("Inês"), "Can I move Thursday?");
    await nextSummary(socket, { id: benInB.id, unreadCount: 1 });

    assert.ok(!JSON.stringify(socket.events.slice(heardBefore)).includes(secret.id));
    for (const chat of chats) assert.equal((await a.ana.chat(chat)).assigneeId, null);
    const reply = (await a.ana.thread(chats[0])).find(({ direction }) => direction === "out");
    assert.equal(reply.authorName, "Ben Okafor");
    assert.equal((await a.ben.api.call("GET", "/conversations")).status, 404);
    assert.equal((await benInB.view("unassigned")).length, 1);
    assert.equal((await membershipsOf(benInB)).length, 1);
  });

  it("cannot remove or demote the last admin", async () => {
    const { business, ana } = await world.addTeam();
    const who = { businessId: business.id, email: ana.email };
    await assert.rejects(removeMember(world.app, who), { code: "last_admin" });
    await assert.rejects(changeMember(world.app, who, { role: "agent" }), { code: "last_admin" });
  });
});

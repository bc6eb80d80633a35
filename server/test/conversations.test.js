import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, it } from "node:test";
import { DAY, HOUR, MINUTE, toIso } from "#core/time";
import { removeMember } from "../src/services/team.js";
import { until } from "./support/until.js";
import { newCustomer, startWorld } from "./support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

/** A team with one web chat in which the customer has asked something. */
const oneChat = async (channel = "web") => {
  const team = await world.addTeam();
  const customer = newCustomer("Lena Fischer", channel);
  const write = (body, more) => team.receive(customer, body, more);
  return { ...team, write, chat: await write("Is the blue frame in stock?") };
};

const attempt = (person, chat, action, body) =>
  person.api.call("POST", `/conversations/${chat.id}/${action}`, body);
const outcome = ({ status, body }) => [status, body.error?.code];
const later = (ms) => toIso(world.clock.now() + ms);
const counts = async (person) => Object.values(await person.api.get("/conversations/counts"));

describe("waiting and unread", () => {
  it("starts the wait at the first message and ends it with a reply, which claims the chat", async () => {
    const { ana, chat, write } = await oneChat();
    const second = await write("Hello?");
    assert.equal(second.waitingSince, chat.lastMessage.createdAt);
    assert.equal(second.unreadCount, 2);
    assert.deepEqual(await counts(ana), [0, 1, 1, 0, 0]);

    await ana.send(chat, "Checking", { direction: "note" });
    assert.deepEqual(await counts(ana), [0, 1, 1, 0, 0]);
    await ana.send(chat, "It is");
    assert.deepEqual(await counts(ana), [1, 0, 0, 0, 0]);
    assert.equal((await ana.chat(chat)).unreadCount, 0);
  });

  it("keeps a question that the reply's author had not seen waiting and unread", async () => {
    const { ana, chat, write } = await oneChat();
    const newer = await write("And in red?");
    await ana.send(chat, "Blue is in", { lastSeenMessageId: chat.lastMessage.id });
    const { waitingSince, unreadCount } = await ana.chat(chat);
    assert.deepEqual([waitingSince, unreadCount], [newer.lastMessage.createdAt, 1]);
  });

  it("never lengthens a wait by a reply that is sent late", async () => {
    const { ana, ben, chat, write } = await oneChat();
    await write("And in red?");
    await ben.send(chat, "Both are in");
    const { waitingSince } = await write("Can you hold one?");
    const late = { lastSeenMessageId: chat.lastMessage.id, sendAnyway: true };
    await ana.send(chat, "Blue is in", late);
    assert.equal((await ana.chat(chat)).waitingSince, waitingSince);
  });

  it("leaves a teammate's chat unread when a lead looks at it", async () => {
    const { ana, ben, chat } = await oneChat();
    await ben.act(chat, "take-over");
    assert.equal((await ana.act(chat, "read")).unreadCount, 1);
    assert.equal((await ben.act(chat, "read")).unreadCount, 0);
    assert.equal((await ben.act(chat, "unread")).unreadCount, 1);
  });

  it("sends an away assignee's closed chat to Unassigned, waiting from the new message", async () => {
    const { ben, chat, write } = await oneChat();
    await ben.act(chat, "take-over");
    await ben.act(chat, "close");
    await ben.account.patch(`/memberships/${ben.id}`, { away: true });
    world.clock.advance(3 * DAY);
    const back = await write("Still there?");
    assert.deepEqual(
      [back.status, back.assigneeId, back.waitingSince],
      ["open", null, back.lastMessage.createdAt],
    );
  });

  it("neither reopens nor starts a wait for a reaction or automatic reply", async () => {
    const { ana, chat, write } = await oneChat();
    await ana.send(chat, "Yes");
    await ana.act(chat, "close");
    const { status, waitingSince, unreadCount } = await write("Out of office", { passive: true });
    assert.deepEqual([status, waitingSince, unreadCount], ["closed", null, 0]);
  });
});

describe("ownership", () => {
  it("lets an agent pass on only their own or an unassigned chat, and an admin any", async () => {
    const { ana, ben, chat } = await oneChat();
    await ben.act(chat, "assign", { assigneeId: ana.id });
    assert.deepEqual(outcome(await attempt(ben, chat, "assign", { assigneeId: null })), [
      403,
      "forbidden",
    ]);
    await ben.act(chat, "take-over");
    assert.equal((await ana.act(chat, "assign", { assigneeId: null })).assigneeId, null);
  });

  it("needs a note of 1 to 500 characters to hand over, and stores it", async () => {
    const { ana, ben, chat } = await oneChat();
    for (const note of ["", "   ", "x".repeat(501)]) {
      assert.equal(
        (await attempt(ana, chat, "hand-over", { assigneeId: ben.id, note })).status,
        400,
      );
    }
    await ana.act(chat, "hand-over", { assigneeId: ben.id, note: "Needs refund" });
    assert.equal((await ben.view("mine"))[0].id, chat.id);
    const [note, event] = await ben.thread(chat);
    assert.deepEqual(
      [note.direction, note.body, event.direction],
      ["note", "Needs refund", "event"],
    );
  });

  it("refuses another business's member as assignee", async () => {
    const { ana, chat } = await oneChat();
    const other = await world.addTeam();
    assert.equal((await attempt(ana, chat, "assign", { assigneeId: other.ben.id })).status, 404);
  });

  it("unassigns a removed member's chats, stops their events and keeps their name", async () => {
    const { business, ana, ben, chat, write, receive } = await oneChat();
    const snoozed = await receive(newCustomer("Omar", "web"), "Later please");
    await ben.send(chat, "Hello from Ben");
    await ben.act(snoozed, "snooze", { snoozeUntil: later(DAY) });
    const [bens, anas] = [await ben.connect(), await ana.connect()];
    await removeMember(world.app, { businessId: business.id, email: ben.email });
    await bens.heard("memberships:changed");
    await write("A secret");
    await anas.heard("message:new", ({ message }) => message.body === "A secret");

    assert.equal((await bens.emitWithAck("business:join", business.id)).error.code, "not_found");
    assert.doesNotMatch(JSON.stringify(bens.events), /A secret/);
    assert.deepEqual(
      [(await ana.chat(chat)).assigneeId, (await ana.chat(snoozed)).assigneeId],
      [null, null],
    );
    assert.equal(
      (await ana.thread(chat)).find(({ direction }) => direction === "out").authorName,
      "Ben Okafor",
    );
    await assert.rejects(
      removeMember(world.app, { businessId: business.id, email: ana.email }),
      /last admin/,
    );
  });
});

describe("two people at once", () => {
  it("lets one of two take-overs win, and tells the other who did", async () => {
    const { ana, ben, chat } = await oneChat();
    const both = await Promise.all(
      [ana, ben].map((who) => attempt(who, chat, "take-over", { expectedAssigneeId: null })),
    );
    assert.deepEqual(both.map(({ status }) => status).sort(), [200, 409]);
    const [winner, loser] = both[0].status === 200 ? [ana, ben] : [ben, ana];
    assert.match(
      both.find(({ status }) => status === 409).body.error.message,
      new RegExp(winner.displayName),
    );
    assert.equal(
      (await loser.act(chat, "take-over", { expectedAssigneeId: winner.id })).assigneeId,
      loser.id,
    );
  });

  it("sends one of two replies and holds the other until Send anyway", async () => {
    const { ana, ben, chat } = await oneChat();
    const drafts = [ana, ben].map((who) => [
      who,
      { clientId: randomUUID(), body: "Yes", lastSeenMessageId: chat.lastMessage.id },
    ]);
    const both = await Promise.all(
      drafts.map(([who, draft]) => attempt(who, chat, "messages", draft)),
    );
    assert.deepEqual(both.map(outcome).sort(), [
      [200, undefined],
      [409, "reply_held"],
    ]);
    const [loser, draft] = drafts[both.findIndex(({ status }) => status === 409)];
    await loser.act(chat, "messages", { ...draft, sendAnyway: true });
    assert.notEqual((await ana.chat(chat)).assigneeId, loser.id);
  });

  it("refuses Close and Snooze over an unseen message, even one sent long ago", async () => {
    const { ana, chat, write } = await oneChat();
    const late = await write("Sent in a tunnel", { sentAt: later(-HOUR) });
    const seen = { lastSeenMessageId: chat.lastMessage.id, snoozeUntil: later(HOUR) };
    for (const action of ["close", "snooze"]) {
      assert.deepEqual(outcome(await attempt(ana, chat, action, seen)), [409, "unseen_message"]);
    }
    assert.equal(
      (await ana.act(chat, "close", { lastSeenMessageId: late.lastMessage.id })).status,
      "closed",
    );
  });

  it("undoes an action only for its author, soon, and while nothing else has happened", async () => {
    const { ana, ben, chat, write } = await oneChat();
    const snoozed = await ana.act(chat, "snooze", { snoozeUntil: later(HOUR) });
    assert.equal((await attempt(ben, chat, "undo", snoozed)).status, 409);
    const { status, assigneeId, snoozeUntil } = await ana.act(chat, "undo", snoozed);
    assert.deepEqual([status, assigneeId, snoozeUntil], ["open", null, null]);

    const taken = await ana.act(chat, "take-over");
    await write("More");
    assert.deepEqual(outcome(await attempt(ana, chat, "undo", taken)), [409, "chat_changed"]);
    const closed = await ana.act(chat, "close");
    world.clock.advance(MINUTE);
    assert.deepEqual(outcome(await attempt(ana, chat, "undo", closed)), [409, "too_late"]);
  });

  it("applies a bulk action to each chat that allows it, and names the rest", async () => {
    const { ana, chat, write, receive } = await oneChat();
    const quiet = await receive(newCustomer("Omar", "web"), "Thanks");
    await write("One more thing");
    const items = [chat, quiet].map(({ id, lastMessage }) => ({
      id,
      lastSeenMessageId: lastMessage.id,
    }));
    const result = await ana.api.post("/conversations/bulk", {
      action: "close",
      items: [...items, { id: randomUUID() }],
    });
    assert.deepEqual(
      result.items.map(({ conversation, error }) => error?.code ?? conversation.status),
      ["unseen_message", "closed", "not_found"],
    );
  });

  it("stores a send once however often its client id comes, even after the window has closed", async () => {
    const { ana, chat } = await oneChat("whatsapp");
    const draft = { clientId: randomUUID(), body: "Yes" };
    const copies = await Promise.all([1, 2, 3].map(() => ana.act(chat, "messages", draft)));
    world.clock.advance(DAY + MINUTE);
    copies.push(await ana.act(chat, "messages", draft));
    assert.equal(new Set(copies.map(({ id }) => id)).size, 1);
    assert.deepEqual(
      outcome(await attempt(ana, chat, "messages", { ...draft, clientId: randomUUID() })),
      [409, "window_closed"],
    );
    assert.equal((await ana.send(chat, "For the team", { direction: "note" })).direction, "note");
  });
});

describe("time", () => {
  it("wakes a snooze once, unread, when its time passed while the server was down", async () => {
    const { ana, chat } = await oneChat();
    await ana.act(chat, "read");
    assert.equal((await attempt(ana, chat, "snooze", { snoozeUntil: later(-1000) })).status, 400);
    await ana.act(chat, "snooze", { snoozeUntil: later(HOUR) });
    await world.restart(() => world.clock.advance(2 * HOUR));
    const [woken] = await until(
      async () => (await ana.view("mine")).length > 0 && ana.view("mine"),
    );
    assert.deepEqual([woken.unreadCount, woken.snoozeUntil], [1, null]);
    assert.equal(
      (await ana.thread(chat)).filter(({ details }) => details.type === "woke").length,
      1,
    );
  });

  it("does nothing at the old snooze time of a chat that woke early and was closed", async () => {
    const { ana, chat, write, receive } = await oneChat();
    const witness = await receive(newCustomer("Omar", "web"), "Friday then");
    for (const each of [chat, witness])
      await ana.act(each, "snooze", { snoozeUntil: later(4 * DAY) });
    assert.equal((await write("Sooner please")).status, "open");
    await ana.act(chat, "close");
    world.clock.advance(5 * DAY);
    await until(async () => (await ana.chat(witness)).status === "open");
    assert.equal((await ana.chat(chat)).status, "closed");
  });

  it("places a late message by its sent time, and never moves the window back", async () => {
    const { ana, chat, write } = await oneChat("whatsapp");
    await write("A few seconds slow", { sentAt: later(-20_000) });
    const { lastInboundAt } = await write("An hour late", { sentAt: later(-HOUR) });
    assert.equal(lastInboundAt, chat.lastInboundAt);
    assert.deepEqual(
      (await ana.thread(chat)).map(({ body }) => body),
      ["A few seconds slow", "Is the blue frame in stock?", "An hour late"],
    );
  });
});

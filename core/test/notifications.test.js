import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { condense, MOST_CHATS_AT_ONCE } from "#core/notifications/bursts";
import { decide } from "#core/notifications/decide";
import { withDefaults } from "#core/notifications/settings";
import { badgeCount, isDealtWith } from "#core/notifications/standing";

const now = Date.parse("2027-03-10T23:30:00Z");
const NIGHTS = { ...withDefaults().quietHours, enabled: true };
const LATER = "2027-03-11T01:00:00.000Z";

const me = ({ role = "agent", notifyEnabled = true, ...settings } = {}) => ({
  id: "me",
  role,
  notifyEnabled,
  notifications: withDefaults(settings),
});

const chatOf = (assigneeId, more) => ({
  assigneeId,
  channel: "whatsapp",
  status: "open",
  unreadCount: 1,
  waitingSince: "2027-03-10T23:00:00.000Z",
  ...more,
});

const message = { kind: "message" };
const closing = { kind: "windowClosing" };
const woke = { kind: "snoozeEnded" };
const passed = (actorId, previousAssigneeId, assigneeId) => ({
  kind: "assignment",
  ...{ actorId, previousAssigneeId, assigneeId },
});
const failed = (authorId) => ({ kind: "sendFailed", authorId });
const summary = (memberId, count) => ({ kind: "summary", memberId, count });

// The notice, the chat's assignee, my settings, and then the decision.
const TABLE = [
  [message, "me", {}, true, "yourChat"],
  [message, "me", { scope: "mine" }, true, "yourChat"],
  [message, null, {}, true, "unassigned"],
  [message, null, { scope: "all" }, true, "unassigned"],
  [message, null, { scope: "mine" }, false, "unassignedNotFollowed"],
  [message, "ben", {}, false, "teammatesChat"],
  [message, "ben", { scope: "mine" }, false, "teammatesChat"],
  [message, "ben", { scope: "all" }, true, "allChats"],
  [message, "me", { channels: ["web", "email"] }, false, "channelOff"],
  [message, "me", { notifyEnabled: false }, false, "muted"],
  [message, "me", { pausedUntil: LATER }, false, "paused"],
  [message, "me", { pausedUntil: "2027-03-10T23:30:00.000Z" }, true, "yourChat"],
  [message, "me", { quietHours: NIGHTS }, false, "quietHours"],
  [message, "me", { quietHours: { ...NIGHTS, timezone: "America/New_York" } }, true, "yourChat"],
  [message, "me", { quietHours: { ...NIGHTS, enabled: false } }, true, "yourChat"],
  [passed("ben", "ben", "me"), "me", { channels: [] }, true, "assignedToYou"],
  [passed("ben", "me", "ben"), "ben", {}, true, "takenFromYou"],
  [passed("ben", "me", null), null, {}, true, "takenFromYou"],
  [passed("me", "ben", "me"), "me", {}, false, "ownAction"],
  [passed("me", "me", "ben"), "ben", {}, false, "ownAction"],
  [passed("ben", null, "ben"), "ben", { scope: "all" }, false, "notInvolved"],
  [passed("ben", "ben", "me"), "me", { notifyEnabled: false }, false, "muted"],
  [woke, "me", {}, true, "yourChat"],
  [woke, "ben", { scope: "all" }, false, "notInvolved"],
  [woke, null, {}, true, "unassigned"],
  [closing, "me", {}, true, "yourChat"],
  [closing, null, {}, true, "unassigned"],
  [closing, "ben", {}, false, "teammatesChat"],
  [closing, "me", { windowWarning: false }, false, "warningOff"],
  [failed("me"), "ben", {}, true, "yourReply"],
  [failed("ben"), "me", {}, false, "notInvolved"],
  [{ kind: "channelDown" }, null, { role: "admin" }, true, "admin"],
  [{ kind: "channelDown" }, null, {}, false, "notInvolved"],
  [summary("me", 2), null, {}, true, "stillWaiting"],
  [summary("me", 0), null, {}, false, "nothingWaiting"],
  [summary("ben", 2), null, {}, false, "notInvolved"],
  [summary("me", 2), null, { notifyEnabled: false }, false, "muted"],
];

describe("who is notified", () => {
  for (const [notice, assigneeId, settings, notify, reason] of TABLE) {
    it(`${reason}: ${notice.kind}, assignee ${assigneeId}, [${Object.keys(settings)}]`, () => {
      const facts = { notice, conversation: chatOf(assigneeId), member: me(settings), now };
      assert.deepEqual(decide(facts), { notify, reason });
      const whileLooking = notify ? { notify: false, reason: "viewing" } : { notify, reason };
      assert.deepEqual(decide({ ...facts, viewing: true }), whileLooking);
    });
  }

  it("never notifies through a mute, a pause or quiet hours", () => {
    const silences = [{ notifyEnabled: false }, { pausedUntil: LATER }, { quietHours: NIGHTS }];
    for (const [notice, assigneeId, settings] of TABLE) {
      for (const silence of silences) {
        const member = me({ ...settings, ...silence });
        assert.equal(
          decide({ notice, conversation: chatOf(assigneeId), member, now }).notify,
          false,
        );
      }
    }
  });
});

describe("a notification that is on show", () => {
  for (const [kind, chat, dealtWith] of [
    ["message", chatOf(null), false],
    ["message", chatOf("me", { unreadCount: 0 }), true],
    ["message", chatOf("ben"), true],
    ["message", chatOf("me", { status: "snoozed" }), true],
    ["message", undefined, true],
    ["snoozeEnded", chatOf("me"), false],
    ["snoozeEnded", chatOf("me", { unreadCount: 0 }), true],
    ["windowClosing", chatOf("me", { unreadCount: 0 }), false],
    ["windowClosing", chatOf("me", { waitingSince: null }), true],
    ["assignment", chatOf("ben", { unreadCount: 0 }), false],
    ["sendFailed", chatOf("me", { status: "closed" }), true],
  ]) {
    it(`${dealtWith ? "goes" : "stays"}: ${kind}, ${JSON.stringify(chat)}`, () =>
      assert.equal(isDealtWith(kind, chat, me()), dealtWith));
  }

  it("leaves muted businesses out of the icon's badge", () => {
    const memberships = [true, false, true].map((notifyEnabled, at) => ({
      notifyEnabled,
      unreadCount: 10 ** at,
    }));
    assert.equal(badgeCount(memberships), 101);
  });
});

it("condenses alerts to the latest for each member and chat, and loses no chat", () => {
  const alert = fc.record({
    member: fc.constantFrom({ id: "ana" }, { id: "ben" }),
    notice: fc.record({
      kind: fc.constantFrom("message", "snoozeEnded", "sendFailed", "assignment"),
      conversationId: fc.nat(25).map(String),
      at: fc.nat(1000),
    }),
  });
  const nameOf = ({ member, notice }) => `${member.id} ${notice.conversationId}`;
  const holds = (alerts) => {
    const condensed = condense(alerts);
    const kept = condensed.flatMap((each) => each.covers ?? each);
    assert.deepEqual(kept.map(nameOf).sort(), [...new Set(alerts.map(nameOf))].sort());
    for (const each of kept) {
      assert.ok(!alerts.some((a) => nameOf(a) === nameOf(each) && a.notice.at > each.notice.at));
    }
    const anas = condensed.filter(({ member }) => member.id === "ana");
    assert.ok(anas.length <= MOST_CHATS_AT_ONCE);
  };
  fc.assert(fc.property(fc.array(alert, { maxLength: 80, size: "max" }), holds), { seed: 4 });
});

it("rings once for forty chats, and lets reading settle only what was about unread ones", () => {
  const kindsFor = (kind) => {
    const alertAt = (_, at) => ({
      member: { id: "ana" },
      notice: { kind, conversationId: `c${at}`, at },
    });
    return condense(Array.from({ length: 40 }, alertAt)).map(({ notice }) => notice.kind);
  };
  assert.deepEqual(["snoozeEnded", "assignment"].map(kindsFor), [["unreadBurst"], ["burst"]]);
});

import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import { mergedChat, mergedContact } from "../src/merging.js";

const time = fc.constantFrom("2027-01-01T00:00:00.000Z", "2027-01-02T00:00:00.000Z");

const chat = fc
  .record({
    listed: fc.constant(true),
    status: fc.constantFrom("open", "snoozed", "closed"),
    snoozeUntil: time,
    assigneeId: fc.constantFrom(null, "ana", "ben"),
    waitingSince: fc.option(time),
    unreadCount: fc.nat(3),
    lastInboundAt: fc.option(time),
  })
  .map((one) => ({ ...one, snoozeUntil: one.status === "snoozed" ? one.snoozeUntil : null }));

it("never hides a waiting customer by merging their chats", () =>
  fc.assert(
    fc.property(chat, chat, (kept, other) => {
      const merged = mergedChat(kept, other);
      assert.equal(merged.status === "snoozed", merged.snoozeUntil !== null);
      for (const one of [kept, other].filter(({ status }) => status === "open")) {
        assert.equal(merged.status, "open");
        assert.ok(merged.unreadCount >= one.unreadCount);
        assert.ok(!one.waitingSince || merged.waitingSince <= one.waitingSince);
      }
    }),
    { seed: 1 },
  ));

it("does not reopen a closed chat for one in which nobody has written", () => {
  const closed = { listed: true, status: "closed", snoozeUntil: null, unreadCount: 0 };
  assert.equal(mergedChat({ ...closed, listed: false, status: "open" }, closed).status, "closed");
});

it("loses nothing that a teammate entered about either contact", () => {
  const contact = (name, email, notes) => ({ name, email, notes, namedByTeam: true, tags: [name] });
  const { name, email, tags, notes } = mergedContact(
    contact("ann", "a@example.com", "One"),
    contact("annie", "b@example.com", "Two"),
  );
  assert.deepEqual(
    [name, email, tags, notes],
    ["ann", "a@example.com", ["ann", "annie"], "One\n\nTwo\n\nAlso known as annie, b@example.com"],
  );
});

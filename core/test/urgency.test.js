import assert from "node:assert/strict";
import { it } from "node:test";
import fc from "fast-check";
import { HOUR, MINUTE, toIso } from "../src/time.js";
import { byUrgency, closingIn, mostUrgentChatId } from "../src/urgency.js";

const NOW = Date.parse("2027-01-06T12:00:00Z");

const membership = (waitedMs, closesInMs = null) => ({
  oldestWaitingId: waitedMs === null ? null : "longest",
  oldestWaitingSince: waitedMs === null ? null : toIso(NOW - waitedMs),
  nextWindowId: closesInMs === null ? null : "closing",
  nextWindowClosesAt: closesInMs === null ? null : toIso(NOW + closesInMs),
});

it("prefers a window only in its last hour, and until it closes", () => {
  const chosen = [HOUR + 1, HOUR, 1, 0, null].map((left) =>
    mostUrgentChatId(membership(MINUTE, left), NOW),
  );
  assert.deepEqual(chosen, ["longest", "closing", "closing", "longest", "longest"]);
  assert.equal(mostUrgentChatId(membership(null), NOW), null);
});

it("orders closing windows soonest first, then waits longest first, then the idle", () => {
  const span = fc.integer({ min: -HOUR, max: 3 * HOUR });
  const any = fc.oneof(
    fc.constant([null]),
    fc.tuple(fc.nat(48 * HOUR), fc.option(span, { freq: 2 })),
  );
  const inOrder = (spans) => {
    const sorted = byUrgency(
      spans.map((each) => membership(...each)),
      NOW,
    );
    sorted.slice(1).forEach((later, index) => {
      const earlier = sorted[index];
      const [first, second] = [earlier, later].map((each) => closingIn(each, NOW) ?? Infinity);
      assert.ok(first <= second);
      if (first < second || !later.oldestWaitingSince) return;
      assert.ok(
        earlier.oldestWaitingSince && earlier.oldestWaitingSince <= later.oldestWaitingSince,
      );
    });
  };
  fc.assert(fc.property(fc.array(any), inOrder), { seed: 4 });
});

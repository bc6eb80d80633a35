import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { compareInThread } from "#core/messages";
import { edgeShowing, isBrief, lastSeenAmong, nextEdge, splitAt } from "#core/reading";
import { toIso } from "#core/time";

const SEEDED = { seed: 7 };

const threads = fc
  .array(fc.record({ second: fc.nat(20), length: fc.nat(300) }), { minLength: 1, maxLength: 40 })
  .map((drafts) =>
    drafts
      .map(({ second, length }, index) => ({
        id: `m${index + 1}`,
        seq: index + 1,
        createdAt: toIso(second * 1000),
        body: "x".repeat(length),
        attachments: [],
      }))
      .sort((a, b) => compareInThread(b, a)),
  );

describe("reading a thread", () => {
  it("has seen the last message to arrive, wherever its time placed it", () => {
    fc.assert(
      fc.property(threads, (thread) => lastSeenAmong(thread, "me") === `m${thread.length}`),
      SEEDED,
    );
  });

  it("does not take the reader's own send as proof of having seen what came before it", () => {
    const question = { id: "question", seq: 1, authorId: null };
    const mine = { id: "mine", seq: 3, authorId: "me", clientId: "a" };
    assert.equal(lastSeenAmong([mine, question], "me"), "question");
    assert.equal(lastSeenAmong([mine, question], "a teammate"), "mine");
    assert.equal(lastSeenAmong([mine], "me"), "mine");
    assert.equal(lastSeenAmong([], "me"), null);
  });

  it("opens with a message in view, and steps from there to the end, losing nothing", () => {
    fc.assert(
      fc.property(threads, fc.nat(), (thread, pick) => {
        const index = pick % thread.length;
        let { shown, ahead } = splitAt(thread, edgeShowing(thread, index));
        assert.ok(shown.includes(thread[index]));
        assert.ok(isBrief(shown.slice(0, shown.indexOf(thread[index]))));
        while (ahead.length > 0) {
          const left = ahead.length;
          ({ shown, ahead } = splitAt(thread, nextEdge(ahead)));
          assert.ok(ahead.length < left);
          assert.deepEqual([...ahead, ...shown], thread);
        }
      }),
      SEEDED,
    );
  });
});

import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { matchQuickReplies, shortcutBeingTyped, withQuickReply } from "#core/quickReplies";

describe("typing a quick reply", () => {
  it("starts at a slash that begins the draft's last word", () => {
    assert.deepEqual(shortcutBeingTyped("/"), { start: 0, typed: "" });
    assert.deepEqual(shortcutBeingTyped("Hi!\n/Ho"), { start: 4, typed: "ho" });
    for (const draft of ["", "ho", "https://a.example/ho", "and/or", "/ho ", "see /a/b", "1 / 2"])
      assert.equal(shortcutBeingTyped(draft), null, draft);
  });

  it("offers shortcuts by their start, then their middle, then replies by their text", () => {
    const replies = [
      { shortcut: "late", body: "Sorry for the hours of waiting." },
      { shortcut: "shop-hours", body: "" },
      { shortcut: "hours", body: "Our hours are 9 to 6." },
    ];
    const found = (typed) => matchQuickReplies(replies, typed).map(({ shortcut }) => shortcut);
    assert.deepEqual(found("ho"), ["hours", "shop-hours"]);
    assert.deepEqual(found("hou"), ["hours", "shop-hours", "late"]);
    assert.deepEqual(found("x"), []);
  });

  it("keeps the words before it", () => {
    assert.equal(withQuickReply("Hi! /ho", "From $1"), "Hi! From $1");
    assert.equal(withQuickReply("Hi!", "Open"), "Hi! Open");
    assert.equal(withQuickReply("", "Open"), "Open");
  });
});

import assert from "node:assert/strict";
import { it } from "node:test";
import { fold, matchRanges, searchTokens } from "#core/searchText";

const highlighted = (text, query) => matchRanges(text, query).map((range) => text.slice(...range));

it("folds case, accents and letters that do not decompose", () => {
  assert.equal(fold("Łódź STRAßE Ærø İzmir"), "lodz strasse aero izmir");
});

it("splits unspaced scripts into overlapping pairs", () => {
  assert.deepEqual(searchTokens("Order 自転車, order!"), ["order", "自転", "転車", "車"]);
});

it("highlights the original characters, however folding changes their length", () => {
  assert.deepEqual(highlighted("🚲 Große Cafe\u0301s", "grosse café"), ["Große", "Cafe\u0301"]);
  assert.deepEqual(highlighted("この自転車です", "自転車"), ["自転車"]);
  assert.deepEqual(highlighted("a (b)", "(*"), []);
});

import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { countryOf, storedPhone } from "#core/phones";

test("a number has one stored form however it is typed", () => {
  const typings = [
    ["+44 7400 123456"],
    ["0044 (0)7400-123-456"],
    ["(+44) 7400.123.456"],
    ["\u202A+44 7400 123456\u202C"],
    ["'+447400123456"],
    ["＋４４７４００１２３４５６"],
    ["447400123456"],
    ["07400 123456", "GB"],
    ["7400123456", "GB"],
    ["447400123456", "US"],
    ["00447400123456", "US"],
    ["011 44 7400 123456", "US"],
  ];
  for (const typing of typings) assert.equal(storedPhone(...typing), "+447400123456", typing[0]);
  assert.equal(storedPhone("+52 1 55 1234 5678"), "+525512345678");
});

test("what cannot be dialled is refused", () => {
  const typings = ["", "+", "12345", "+44 74", "07400 123456", "4.474E+11", "+44 7400 123456 x2"];
  for (const typed of [...typings, "call +44 7400 123456", "+999 1234 5678"]) {
    assert.equal(storedPhone(typed), null, typed);
  }
});

test("a stored number reads back as itself, with any spacing and from any country", () => {
  const number = fc.tuple(
    fc.constantFrom("+4474", "+1415", "+49151", "+55419", "+9198"),
    fc.stringMatching(/^[2-9]\d{6,7}$/),
  );
  const gap = fc.constantFrom("", " ", "-", ".", "\u00A0");
  const country = fc.constantFrom(undefined, "GB", "US", "BR");
  fc.assert(
    fc.property(number, gap, country, (parts, between, from) => {
      const stored = storedPhone(parts.join(""));
      assert.equal(storedPhone(parts.join(between), from), stored);
      if (stored) assert.equal(storedPhone(stored, from), stored);
    }),
    { seed: 7 },
  );
});

test("a business's number tells its country", () => {
  assert.equal(countryOf("+442079460000"), "GB");
  assert.equal(countryOf(null), undefined);
});

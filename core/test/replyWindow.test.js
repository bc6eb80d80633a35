import assert from "node:assert/strict";
import { it } from "node:test";
import { allowsFreeText, replyWindow } from "#core/replyWindow";
import { DAY, HOUR, toIso } from "#core/time";

const wroteAt = Date.UTC(2027, 0, 6);
const chat = { channel: "whatsapp", lastInboundAt: toIso(wroteAt) };

it("allows free text on WhatsApp until 24 hours after the customer wrote", () => {
  assert.equal(allowsFreeText(chat, wroteAt + DAY - 1), true);
  assert.equal(allowsFreeText(chat, wroteAt + DAY), false);
  assert.equal(allowsFreeText({ ...chat, lastInboundAt: null }, wroteAt), false);
});

it("warns only during the last hour", () => {
  const warns = (hours) => replyWindow(chat, wroteAt + hours * HOUR).closingSoon;
  assert.deepEqual([22, 23, 24].map(warns), [false, true, false]);
});

it("has no window on other channels", () => {
  assert.equal(allowsFreeText({ ...chat, channel: "email" }, wroteAt + 30 * DAY), true);
});

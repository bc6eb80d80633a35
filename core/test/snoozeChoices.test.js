import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { allowsFreeText } from "#core/replyWindow";
import { outlastsWindow, snoozeChoices } from "#core/snoozeChoices";
import { DAY, toIso } from "#core/time";

const nows = fc.integer({ min: Date.parse("2027-01-01"), max: Date.parse("2032-01-01") });
const zones = fc.constantFrom("Europe/London", "Asia/Kathmandu", "America/Santiago");
const chats = fc.array(
  fc.record({ channel: fc.constantFrom("whatsapp", "web"), age: fc.nat(2 * DAY) }),
  { minLength: 1, maxLength: 4 },
);

describe("snooze choices", () => {
  it("lie in the future, and are marked exactly when they cost a chat its window", () => {
    fc.assert(
      fc.property(nows, zones, chats, (now, zone, drafts) => {
        const all = drafts.map(({ channel, age }) => ({
          channel,
          lastInboundAt: toIso(now - age),
        }));
        for (const { name, until } of snoozeChoices(all, now, zone)) {
          const loses = all.some(
            (chat) => allowsFreeText(chat, now) && !allowsFreeText(chat, until),
          );
          assert.ok(until > now);
          assert.equal(outlastsWindow(all, until, now), loses);
          if (name === "beforeWindow") assert.equal(loses, false);
        }
      }),
      { seed: 11 },
    );
  });
});

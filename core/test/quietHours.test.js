import assert from "node:assert/strict";
import { describe, it } from "node:test";
import fc from "fast-check";
import { QUIET_DAY_MODES, withDefaults } from "#core/notifications/settings";
import { nextSilenceEnd, silenceAt } from "#core/notifications/silence";
import { DAY, MINUTE, toIso } from "#core/time";

const quiet = (changes, pausedUntil = null) => ({
  pausedUntil,
  quietHours: {
    ...withDefaults().quietHours,
    enabled: true,
    timezone: "Europe/London",
    ...changes,
  },
});

const WEEKENDS = { days: [...Array(5).fill("hours"), "allDay", "allDay"] };
const FRIDAYS = { days: ["none", "none", "none", "none", "hours", "none", "none"] };
const utc = (text) => Date.parse(`2027-${text}Z`);

// 22:00 to 07:00 in London unless changed. Its clocks go forward on 28 March, back on 31 October.
const TABLE = [
  ["a minute before the start", {}, "01-06T21:59", null],
  ["at the start", {}, "01-06T22:00", "01-07T07:00"],
  ["after midnight", {}, "01-07T00:30", "01-07T07:00"],
  ["at the end", {}, "01-07T07:00", null],
  ["within one day", { from: "12:00", to: "13:30" }, "01-06T13:29", "01-06T13:30"],
  ["until midnight", { to: "00:00" }, "01-06T23:59", "01-07T00:00"],
  ["in the person's zone", { timezone: "Asia/Kolkata" }, "01-06T16:30", "01-07T01:30"],
  ["on the short night", {}, "03-27T23:30", "03-28T06:00"],
  ["after the short night", {}, "03-28T06:30", null],
  ["on the long night", {}, "10-30T21:00", "10-31T07:00"],
  ["in the hour that comes twice", {}, "10-31T01:30", "10-31T07:00"],
  ["from Friday night through a weekend", WEEKENDS, "01-08T22:30", "01-11T07:00"],
  ["through a weekend with a clock change", WEEKENDS, "03-27T12:00", "03-29T06:00"],
  ["on the morning after a chosen day", FRIDAYS, "01-09T03:00", "01-09T07:00"],
  ["on the morning of a chosen day", FRIDAYS, "01-08T03:00", null],
  ["on no day", { days: Array(7).fill("none") }, "01-08T23:00", null],
];

describe("quiet hours", () => {
  for (const [name, changes, time, until] of TABLE) {
    it(`${until ? "hold" : "do not hold"} ${name}`, () =>
      assert.deepEqual(
        silenceAt(quiet(changes), utc(time)),
        until && { reason: "quietHours", until: utc(until) },
      ));
  }

  it("take over from a pause that ends inside them", () => {
    const settings = quiet({}, toIso(utc("01-06T23:00")));
    assert.deepEqual(silenceAt(settings, utc("01-06T19:00")), {
      reason: "paused",
      until: utc("01-07T07:00"),
    });
    assert.equal(nextSilenceEnd(settings, utc("01-06T19:00")), utc("01-07T07:00"));
  });

  it("next end a week on, when only one day is chosen", () =>
    assert.equal(nextSilenceEnd(quiet(FRIDAYS), utc("01-09T07:00")), utc("01-16T07:00")));

  it("agree with the wall clock at any time of the year", () => {
    const wallClock = (time, timeZone) => {
      const text = new Date(time).toLocaleString("sv", { timeZone });
      return { weekday: (new Date(text.slice(0, 10)).getUTCDay() + 6) % 7, at: text.slice(11, 16) };
    };
    const isQuiet = ({ from, to, days, timezone }, time) => {
      const { weekday, at } = wallClock(time, timezone);
      const chosen = (day) => days[(day + 7) % 7] !== "none";
      if (days[weekday] === "allDay") return true;
      if (from < to) return chosen(weekday) && from <= at && at < to;
      return (chosen(weekday) && at >= from) || (chosen(weekday - 1) && at < to);
    };
    // Clear of the small hours, where a clock change makes a time of day ambiguous.
    const timeOfDay = fc.constantFrom("00:00", "04:15", "07:00", "12:30", "19:00", "23:59");
    const hours = fc
      .record({
        from: timeOfDay,
        to: timeOfDay,
        timezone: fc.constantFrom("Europe/London", "America/New_York", "Australia/Lord_Howe"),
        days: fc.array(fc.constantFrom(...QUIET_DAY_MODES), { minLength: 7, maxLength: 7 }),
      })
      .filter(({ from, to, days }) => from !== to && days.some((mode) => mode !== "allDay"));
    const moment = fc.nat((365 * DAY) / MINUTE).map((n) => utc("01-01T00:00") + n * MINUTE);
    const agrees = (changes, times) => {
      const settings = quiet(changes);
      for (const time of times) {
        const silence = silenceAt(settings, time);
        assert.equal(Boolean(silence), isQuiet(changes, time));
        if (silence)
          assert.ok(isQuiet(changes, silence.until - 1) && !isQuiet(changes, silence.until));
      }
    };
    fc.assert(fc.property(hours, fc.array(moment), agrees), { seed: 4, numRuns: 150 });
  });
});

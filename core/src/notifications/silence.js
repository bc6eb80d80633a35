import { addDaysTo, dayIn, instantIn } from "../zones.js";

// From yesterday, whose night may still run, to the end of next week's same weekday.
const DAY_OFFSETS = Array.from({ length: 10 }, (_, index) => index - 1);

const mondayFirst = (day) => (new Date(day).getUTCDay() + 6) % 7;

const spansOn = (day, { from, to, days, timezone }) => {
  const mode = days[mondayFirst(day)];
  if (mode === "none") return [];
  const at = (date, time) => Date.parse(instantIn(date, time, timezone));
  const tomorrow = addDaysTo(day, 1);
  const hours = { start: at(day, from), end: at(to < from ? tomorrow : day, to) };
  if (mode === "hours") return [hours];
  return [{ start: at(day, "00:00"), end: at(tomorrow, "00:00") }, hours];
};

const findQuietSpan = (quietHours, now) => {
  const today = dayIn(now, quietHours.timezone);
  let found = null;
  for (const offset of DAY_OFFSETS) {
    for (const { start, end } of spansOn(addDaysTo(today, offset), quietHours)) {
      if (end <= now || end <= start) continue;
      if (found && start > found.end) return found;
      found = { start: found?.start ?? start, end: Math.max(found?.end ?? end, end) };
    }
  }
  return found;
};

// Zone arithmetic is slow, and the answer holds until the span ends.
const known = new WeakMap();

/** The unbroken quiet `{ start, end }` that holds `now`, or else the next one, or null. */
const quietSpan = (quietHours, now) => {
  if (!quietHours.enabled) return null;
  const last = known.get(quietHours);
  if (last && last.since <= now && now < (last.span?.end ?? Infinity)) return last.span;
  const span = findQuietSpan(quietHours, now);
  known.set(quietHours, { since: now, span });
  return span;
};

const quietUntil = (quietHours, time) => {
  const span = quietSpan(quietHours, time);
  return span && span.start <= time ? span.end : null;
};

/** `{ reason, until }` during a pause or quiet hours. A pause runs on into quiet hours. */
export const silenceAt = ({ pausedUntil, quietHours }, now) => {
  const pauseEnd = pausedUntil ? Date.parse(pausedUntil) : 0;
  if (pauseEnd > now) {
    return { reason: "paused", until: quietUntil(quietHours, pauseEnd) ?? pauseEnd };
  }
  const until = quietUntil(quietHours, now);
  return until && { reason: "quietHours", until };
};

/** When the present silence ends, or else the next one. Null if there is none to come. */
export const nextSilenceEnd = (settings, now) =>
  silenceAt(settings, now)?.until ?? quietSpan(settings.quietHours, now)?.end ?? null;

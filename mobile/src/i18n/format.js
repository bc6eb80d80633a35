import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { toZonedTime } from "date-fns-tz/toZonedTime";
import { DAY, HOUR, MINUTE } from "#core/time";
import { t } from "./index";

/** "<1 m", "12 m", "3 h" or "2 d", rounded down. */
export const formatSpan = (ms) => {
  if (ms >= 2 * DAY) return t("common.span.days", { amount: Math.floor(ms / DAY) });
  if (ms >= HOUR) return t("common.span.hours", { amount: Math.floor(ms / HOUR) });
  if (ms >= MINUTE) return t("common.span.minutes", { amount: Math.floor(ms / MINUTE) });
  return t("common.span.seconds");
};

// date-fns-tz's own `formatInTimeZone` brings all of date-fns into the bundle.
export const formatInZone = (time, timeZone, pattern) =>
  format(toZonedTime(time, timeZone), pattern);

export const formatClock = (time) => format(time, "HH:mm");

/** "Today", "Yesterday", "Monday" or "4 Jan 2027", in the phone's zone. */
export const formatDay = (time, now) => {
  const daysAgo = differenceInCalendarDays(now, time);
  if (daysAgo === 0) return t("common.today");
  if (daysAgo === 1) return t("common.yesterday");
  return format(time, daysAgo > 0 && daysAgo < 7 ? "EEEE" : "d MMM yyyy");
};

/** The time if it was today, and otherwise the day. */
export const formatRecent = (time, now) =>
  differenceInCalendarDays(now, time) === 0 ? formatClock(time) : formatDay(time, now);

/** "14:30", "tomorrow 09:00" or "Fri 8 Jan 09:00", in the phone's zone. */
export const formatWake = (time, now) => {
  const day = ["today", "tomorrow"][differenceInCalendarDays(time, now)] ?? "other";
  return t(`common.when.${day}`, { day: format(time, "EEE d MMM"), time: formatClock(time) });
};

export const formatCount = (count) => (count > 999 ? "999+" : String(count));

export const firstName = (name) => name.trim().split(/\s+/)[0];

/** "New York" for America/New_York. */
export const placeOf = (timeZone) => timeZone.split("/").at(-1).replaceAll("_", " ");

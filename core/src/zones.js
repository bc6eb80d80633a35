import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { DAY, toIso } from "./time.js";

export const isTimeZone = (timeZone) => {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
};

// Making a formatter costs far more than using one, and every message needs its day.
const dayFormats = new Map();

/** The calendar day, as YYYY-MM-DD, on which `time` falls in the zone. */
export const dayIn = (time, timeZone) => {
  if (!dayFormats.has(timeZone)) {
    const fields = { timeZone, year: "numeric", month: "2-digit", day: "2-digit" };
    dayFormats.set(timeZone, new Intl.DateTimeFormat("en-US", fields));
  }
  const [month, day, year] = dayFormats.get(timeZone).format(new Date(time)).match(/\d+/g);
  return `${year}-${month}-${day}`;
};

export const addDaysTo = (day, count) => toIso(Date.parse(day) + count * DAY).slice(0, 10);

/** The instant at which the zone's clocks show `clockTime` (HH:mm) on `day`. */
export const instantIn = (day, clockTime, timeZone) =>
  fromZonedTime(`${day}T${clockTime}:00`, timeZone).toISOString();

export const tomorrowMorning = (now, timeZone) =>
  instantIn(addDaysTo(dayIn(now, timeZone), 1), "09:00", timeZone);

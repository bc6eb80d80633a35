import { replyWindow, WINDOW_WARNING_MS } from "./replyWindow.js";
import { HOUR, MINUTE } from "./time.js";
import { tomorrowMorning } from "./zones.js";

// A chat that woke sooner than this would hardly have left the list.
const SHORTEST_SNOOZE_MS = 5 * MINUTE;

/** When the first of the chats' open reply windows closes; null if none is open. */
const firstWindowClose = (conversations, now) => {
  const closings = conversations
    .map((conversation) => replyWindow(conversation, now))
    .filter((window) => window?.open)
    .map(({ closesAt }) => closesAt);
  return closings.length > 0 ? Math.min(...closings) : null;
};

/** Whether a chat that wakes at `until` has by then lost a reply window that is open now. */
export const outlastsWindow = (conversations, until, now) =>
  until >= (firstWindowClose(conversations, now) ?? Infinity);

/** The ready-made times for these chats, each `{ name, until }` in epoch milliseconds. */
export const snoozeChoices = (conversations, now, timeZone) => {
  const lastChance = (firstWindowClose(conversations, now) ?? now) - WINDOW_WARNING_MS;
  return [
    { name: "oneHour", until: now + HOUR },
    { name: "fourHours", until: now + 4 * HOUR },
    { name: "tomorrow", until: Date.parse(tomorrowMorning(now, timeZone)) },
    ...(lastChance - now >= SHORTEST_SNOOZE_MS
      ? [{ name: "beforeWindow", until: lastChance }]
      : []),
  ];
};

import * as z from "zod";
import { LIMITS } from "../limits.js";
import { NOTIFYING_CHANNELS, QUIET_DAY_MODES, SCOPES } from "../notifications/settings.js";
import { isTimeZone } from "../zones.js";
import { id, instant } from "./common.js";

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Give a time such as 07:30.");

export const quietHours = z
  .strictObject({
    enabled: z.boolean(),
    from: clockTime,
    to: clockTime,
    timezone: z.string().max(64).refine(isTimeZone, "Not a time zone, such as Europe/Lisbon."),
    days: z
      .array(z.enum(QUIET_DAY_MODES))
      .length(7, "Give seven days, Monday first.")
      .refine(
        (days) => days.some((mode) => mode !== "allDay"),
        "To be quiet all week, turn notifications off instead.",
      ),
  })
  .refine(({ from, to }) => from !== to, {
    path: ["to"],
    error: "Quiet hours must end at a different time than they start.",
  });

/** Any of a membership's `notifications`. What is left out stays as it is. */
export const notificationChanges = z
  .strictObject({
    pausedUntil: instant.nullable(),
    scope: z.enum(SCOPES),
    channels: z
      .array(z.enum(NOTIFYING_CHANNELS))
      .transform((chosen) => NOTIFYING_CHANNELS.filter((channel) => chosen.includes(channel))),
    showText: z.boolean(),
    windowWarning: z.boolean(),
    quietHours,
  })
  .partial();

const base64url = (length) =>
  z.string().regex(new RegExp(`^[\\w-]{${length}}={0,2}$`), "Not a key of a push subscription.");

/** A browser's `PushSubscription`, as JSON. */
export const deviceBody = z.object({
  endpoint: z
    .url({ protocol: /^https$/, normalize: true, error: "A push address starts with https://." })
    .max(2000),
  keys: z.object({ p256dh: base64url(87), auth: base64url(22) }),
});

export const notifiedChatsBody = z.object({ ids: z.array(id).max(LIMITS.pageSize) });

export const missedQuery = z.object({ since: instant });

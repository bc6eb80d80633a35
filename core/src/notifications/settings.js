export const SCOPES = ["mine", "mineAndUnassigned", "all"];

export const NOTIFYING_CHANNELS = ["whatsapp", "web", "email"];

/** What a weekday can be: never quiet, quiet from `from` to `to`, or quiet all day as well. */
export const QUIET_DAY_MODES = ["none", "hours", "allDay"];

export const DEFAULT_SETTINGS = {
  pausedUntil: null,
  scope: "mineAndUnassigned",
  channels: NOTIFYING_CHANNELS,
  showText: true,
  windowWarning: true,
  quietHours: {
    enabled: false,
    from: "22:00",
    to: "07:00",
    timezone: "UTC",
    /** Monday first. Hours that pass midnight belong to the day on which they start. */
    days: Array(7).fill("hours"),
  },
};

/** Only what a person changed is stored. */
export const withDefaults = (changed) => ({ ...DEFAULT_SETTINGS, ...changed });

/** Whether the member hears of a new customer, leaving aside pauses and quiet hours. */
export const followsUnassigned = ({ notifyEnabled, notifications: { scope, channels } }) =>
  notifyEnabled && scope !== "mine" && channels.length > 0;

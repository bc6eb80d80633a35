import { format } from "date-fns/format";
import { silenceAt } from "#core/notifications/silence";
import { DAY } from "#core/time";
import { t } from "../i18n";
import { formatClock } from "../i18n/format";
import { useClock } from "./useClock";

const formatUntil = (time, now) => {
  if (time - now < DAY) return formatClock(time);
  return `${format(time, time - now < 6 * DAY ? "EEE" : "d MMM")} ${formatClock(time)}`;
};

const describe = ({ notifyEnabled, notifications }, now) => {
  if (!notifyEnabled) return t("notifications.state.off");
  const silence = silenceAt(notifications, now);
  if (silence) {
    return t(`notifications.state.${silence.reason}`, { time: formatUntil(silence.until, now) });
  }
  const { channels, scope } = notifications;
  return t(`notifications.state.${channels.length > 0 ? scope : "noChannels"}`);
};

/** `words` such as "Quiet until 07:00", and whether the business is `silent` at this moment. */
export const useNotificationState = (membership) => ({
  words: useClock((now) => describe(membership, now)),
  silent: useClock(
    (now) => !membership.notifyEnabled || Boolean(silenceAt(membership.notifications, now)),
  ),
});

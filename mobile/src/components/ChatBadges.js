import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Clock from "lucide-react-native/icons/clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import { replyWindow } from "#core/replyWindow";
import { MINUTE } from "#core/time";
import { useClock } from "../hooks/useClock";
import { t } from "../i18n";
import { formatSpan, formatWake } from "../i18n/format";
import { Badge } from "./Badge";

/** Amber at the business's wait target, and red at three times it. */
export const waitTone = (waitedMs, targetMinutes) => {
  if (waitedMs >= 3 * targetMinutes * MINUTE) return "danger";
  return waitedMs >= targetMinutes * MINUTE ? "warning" : "muted";
};

/** The time since `since`, in whole minutes' worth of milliseconds; null without one. */
export const useWaited = (since) =>
  useClock((now) => (since ? Math.floor((now - Date.parse(since)) / MINUTE) * MINUTE : null));

export const WaitBadge = ({ conversation: { status, waitingSince }, targetMinutes }) => {
  const waited = useWaited(status === "closed" ? null : waitingSince);
  if (waited === null) return null;
  return (
    <Badge
      icon={Hourglass}
      tone={waitTone(waited, targetMinutes)}
      label={t("chat.waiting", { span: formatSpan(waited) })}
    />
  );
};

export const WakeBadge = ({ time }) => {
  const when = useClock((now) => formatWake(time, now));
  return <Badge icon={AlarmClock} label={t("chat.wakes", { when })} />;
};

export const WindowBadge = ({ conversation }) => {
  const span = useClock((now) => {
    const window = replyWindow(conversation, now);
    return window && window.open && formatSpan(window.msLeft);
  });
  const closingSoon = useClock((now) => replyWindow(conversation, now)?.closingSoon);
  if (span === null) return null;
  if (!span) return <Badge icon={Lock} label={t("chat.windowClosed")} />;
  return (
    <Badge
      icon={Clock}
      tone={closingSoon ? "warning" : "good"}
      label={t("chat.windowOpen", { span })}
    />
  );
};

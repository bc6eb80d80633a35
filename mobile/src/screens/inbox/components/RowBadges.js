import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Check from "lucide-react-native/icons/check";
import Eye from "lucide-react-native/icons/eye";
import Mail from "lucide-react-native/icons/mail";
import { View } from "react-native";
import { Badge } from "../../../components/Badge";
import { WaitBadge, WindowBadge } from "../../../components/ChatBadges";
import { useBusiness } from "../../../hooks/useBusiness";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { formatWake } from "../wording";

const WakeBadge = ({ time }) => {
  const when = useClock((now) => formatWake(time, now));
  return <Badge icon={AlarmClock} label={t("inbox.wakes", { when })} />;
};

/** `amongAll` is for a list that mixes statuses. */
export const RowBadges = ({ conversation, amongAll }) => {
  const { status, snoozeUntil, currentPageUrl, subject, waitingSince } = conversation;
  const { waitTargetMinutes } = useBusiness();
  return (
    <View className="flex-1 flex-row flex-wrap gap-1.5">
      {amongAll && status === "closed" && <Badge icon={Check} label={t("inbox.views.closed")} />}
      {snoozeUntil && <WakeBadge time={snoozeUntil} />}
      <WaitBadge conversation={conversation} targetMinutes={waitTargetMinutes} />
      <WindowBadge conversation={conversation} />
      {currentPageUrl && status !== "closed" && (
        <Badge icon={Eye} tone="accentText" label={new URL(currentPageUrl).pathname} />
      )}
      {Boolean(subject) && !waitingSince && <Badge icon={Mail} label={subject} />}
    </View>
  );
};

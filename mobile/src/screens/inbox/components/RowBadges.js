import Check from "lucide-react-native/icons/check";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Mail from "lucide-react-native/icons/mail";
import { View } from "react-native";
import { Badge } from "../../../components/Badge";
import { WaitBadge, WakeBadge, WindowBadge } from "../../../components/ChatBadges";
import { useBusiness } from "../../../hooks/useBusiness";
import { t } from "../../../i18n";

/** The page's path, or for a home page the site. */
const pageName = ({ pathname, host }) => (pathname === "/" ? host : pathname);

const PageBadge = ({ url, left }) => (
  <Badge
    icon={left ? EyeOff : Eye}
    tone={left ? "muted" : "accentText"}
    label={pageName(new URL(url))}
  />
);

/** `amongAll` is for a list that mixes statuses. */
export const RowBadges = ({ conversation, amongAll }) => {
  const { status, snoozeUntil, currentPageUrl, subject, waitingSince, details } = conversation;
  const { waitTargetMinutes } = useBusiness();
  return (
    <View className="flex-1 flex-row flex-wrap gap-1.5">
      {amongAll && status === "closed" && <Badge icon={Check} label={t("inbox.views.closed")} />}
      {snoozeUntil && <WakeBadge time={snoozeUntil} />}
      <WaitBadge conversation={conversation} targetMinutes={waitTargetMinutes} />
      <WindowBadge conversation={conversation} />
      {currentPageUrl && status !== "closed" && (
        <PageBadge url={currentPageUrl} left={details?.visitorLeftAt} />
      )}
      {Boolean(subject) && !waitingSince && <Badge icon={Mail} label={subject} />}
    </View>
  );
};

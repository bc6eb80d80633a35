import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import Clock from "lucide-react-native/icons/clock";
import { View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { firstName, formatClock } from "../../../i18n/format";

const TICKS = {
  queued: { as: Clock, tone: "muted", size: 12 },
  sent: { as: Check, tone: "muted" },
  delivered: { as: CheckCheck, tone: "muted" },
  read: { as: CheckCheck, tone: "accentText", strokeWidth: 3 },
};

/** Who wrote a message and when, and how far a reply has got. */
export const Receipt = ({ message: { direction, status, authorName, createdAt, details } }) => {
  const isOut = direction === "out";
  const facts = [
    isOut && authorName && firstName(authorName),
    formatClock(createdAt),
    details?.edited && t("conversation.edited"),
  ];
  return (
    <View className="flex-row items-center gap-1 px-1">
      <Text variant="caption" tone="muted">
        {status === "queued" ? t("conversation.status.queued") : facts.filter(Boolean).join(" · ")}
      </Text>
      {isOut && TICKS[status] && (
        <View accessible role="img" aria-label={t(`conversation.status.${status}`)}>
          <Icon size={15} {...TICKS[status]} />
        </View>
      )}
    </View>
  );
};

import Check from "lucide-react-native/icons/check";
import { Pressable, View } from "react-native";
import { Avatar } from "../../../components/Avatar";
import { Badge, CountBadge } from "../../../components/Badge";
import { useWaited, waitTone } from "../../../components/ChatBadges";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { formatSpan } from "../../../i18n/format";

export const BusinessCard = ({ membership, active, onPress }) => {
  const { businessName, role, unreadCount, waitingCount, oldestWaitingSince, waitTargetMinutes } =
    membership;
  const waited = useWaited(oldestWaitingSince);
  return (
    <Pressable
      role="button"
      aria-current={active}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card border bg-surface p-3.5 active:opacity-70 ${active ? "border-accent" : "border-border"}`}
    >
      <Avatar name={businessName} size={44} square />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="bold" className="shrink">
            {businessName}
          </Text>
          <Badge label={t(`common.roles.${role}`)} />
        </View>
        <Text variant="small" tone={waitTone(waited, waitTargetMinutes)}>
          {waited === null
            ? t("switcher.nothingWaiting")
            : t("switcher.waiting", { count: waitingCount, span: formatSpan(waited) })}
        </Text>
      </View>
      <CountBadge count={unreadCount} />
      {active && <Icon as={Check} tone="accentText" />}
    </Pressable>
  );
};

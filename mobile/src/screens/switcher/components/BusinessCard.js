import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { Avatar } from "../../../components/Avatar";
import { Badge } from "../../../components/Badge";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { haptics } from "../../../device/haptics";
import { openPlace, switchBusiness } from "../../../hooks/places";
import { t } from "../../../i18n";
import { Fact } from "./Fact";
import { NotificationLine } from "./NotificationLine";
import { UnreadBadge } from "./UnreadBadge";
import { WaitingLine } from "./WaitingLine";

const Summary = ({ membership, active, urgent, onPress }) => {
  const { businessName, role, away, unreadCount, waitingCount } = membership;
  return (
    <Pressable
      role="button"
      aria-current={active}
      onPress={onPress}
      className="flex-row items-center gap-3 px-3.5 py-3 active:opacity-60"
    >
      <Avatar name={businessName} size={44} square />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="message" weight="bold" numberOfLines={3} className="shrink">
            {businessName}
          </Text>
          <Badge label={t(`common.roles.${role}`)} />
          {away && <Badge label={t("switcher.away")} />}
        </View>
        {urgent && (
          <Text variant="small" weight="medium" tone="accentText">
            {t("switcher.mostUrgent")}
          </Text>
        )}
        {waitingCount === 0 && (
          <Text variant="small" tone="muted">
            {t("switcher.nothingWaiting")}
          </Text>
        )}
      </View>
      <UnreadBadge count={unreadCount} />
      {active && <Icon as={Check} tone="accentText" />}
    </Pressable>
  );
};

export const BusinessCard = memo(function BusinessCard({ onLeave, ...state }) {
  const navigation = useNavigation();
  const { membership, active } = state;
  const { businessId, businessName, waitingCount, channelProblems } = membership;

  const open = (conversationId) => {
    haptics.tick();
    onLeave();
    if (conversationId) openPlace({ businessId, conversationId });
    else if (!active) switchBusiness(businessId);
  };
  const openNotifications = () => {
    onLeave();
    navigation.navigate("NotificationSettings", { businessId });
  };

  return (
    <View
      role="group"
      aria-label={businessName}
      className={`rounded-card border bg-surface ${active ? "border-accent" : "border-border"}`}
    >
      <Summary {...state} onPress={() => open()} />
      {channelProblems.map(({ channel, problem }) => (
        <View key={channel} className="border-t border-border px-3.5 py-2.5">
          <Fact icon={TriangleAlert} tone="danger">
            {`${t("switcher.broken", { channel: t(`common.channels.${channel}`) })}. ${problem}`}
          </Fact>
        </View>
      ))}
      {waitingCount > 0 && <WaitingLine membership={membership} onOpen={open} />}
      <NotificationLine membership={membership} onOpen={openNotifications} />
    </View>
  );
});

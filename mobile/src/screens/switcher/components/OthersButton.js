import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Pressable, View } from "react-native";
import { closingIn } from "#core/urgency";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { UnreadBadge } from "./UnreadBadge";

/** The other businesses' unread total, with a mark for a closing window or a broken channel. */
export const OthersButton = ({ others, onPress }) => {
  const unread = others.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
  const inTrouble = useClock((now) =>
    others.some((each) => each.channelProblems.length > 0 || closingIn(each, now) !== null),
  );
  return (
    <Pressable
      role="button"
      accessibilityHint={t("switcher.open")}
      onPress={onPress}
      className="min-h-[44px] justify-center active:opacity-70"
    >
      <View className="min-h-[34px] flex-row items-center gap-1.5 rounded-chip border border-border bg-surface px-2.5">
        <Text variant="small" weight="semibold" tone="soft" maxFontSizeMultiplier={1.2}>
          {t("switcher.others")}
        </Text>
        <UnreadBadge count={unread} />
        {inTrouble && (
          <View role="img" aria-label={t("switcher.needsAttention")}>
            <Icon as={TriangleAlert} size={15} tone="warning" />
          </View>
        )}
      </View>
    </Pressable>
  );
};

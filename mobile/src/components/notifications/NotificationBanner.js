import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import { Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { EVENTS } from "#core/events";
import { showsAsBanner } from "../../api/notifications/arrivals";
import { haptics } from "../../device/haptics";
import { openPlace } from "../../hooks/places";
import { useAccount } from "../../hooks/useAccount";
import { t } from "../../i18n";
import { Avatar } from "../Avatar";
import { IconButton } from "../Button";
import { Text } from "../Text";

const SHOWN_MS = 6000;
// Below the header, whose switcher and Back button must stay in reach.
const BELOW_HEADER = 64;

const useLatestBanner = () => {
  const account = useAccount();
  const [latest, setLatest] = useState(null);
  useEffect(
    () =>
      account.live.on(EVENTS.notification, (notification) => {
        if (!showsAsBanner(account, notification)) return;
        haptics.done();
        setLatest(notification);
      }),
    [account],
  );
  useEffect(() => {
    const timer = latest && setTimeout(setLatest, SHOWN_MS, null);
    return () => clearTimeout(timer);
  }, [latest]);
  return [latest, () => setLatest(null)];
};

/** What just happened in another of the person's businesses. A tap goes there. */
export const NotificationBanner = () => {
  const [notification, dismiss] = useLatestBanner();
  const { top } = useSafeAreaInsets();
  if (!notification) return null;
  const { businessId, conversationId, businessName, title, body } = notification;
  const open = () => {
    dismiss();
    openPlace({ businessId, conversationId });
  };
  return (
    <View
      className="absolute w-full max-w-[480px] self-center px-3"
      style={{ top: top + BELOW_HEADER }}
    >
      <View
        aria-live="polite"
        className="flex-row items-center rounded-card border border-accentText bg-bar shadow-lg"
      >
        <Pressable
          role="button"
          onPress={open}
          className="flex-1 flex-row items-center gap-3 py-2.5 pl-3 active:opacity-70"
        >
          <View role="img" aria-label={t("notifications.banner")}>
            <Avatar name={businessName} size={38} square />
          </View>
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
              {title}
            </Text>
            <Text variant="small" tone="soft" numberOfLines={1}>
              {body}
            </Text>
          </View>
        </Pressable>
        <IconButton
          label={t("notifications.hideBanner")}
          icon={X}
          size={18}
          tone="muted"
          onPress={dismiss}
        />
      </View>
    </View>
  );
};

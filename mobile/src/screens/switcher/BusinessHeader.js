import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Pressable, View } from "react-native";
import { Avatar } from "../../components/Avatar";
import { useWaited } from "../../components/ChatBadges";
import { Icon } from "../../components/Icon";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { openPlace } from "../../hooks/places";
import { useBusiness } from "../../hooks/useBusiness";
import { useMemberships } from "../../hooks/useMemberships";
import { t } from "../../i18n";
import { formatSpan } from "../../i18n/format";
import { BusinessCard } from "./components/BusinessCard";

/** The Inbox's title, which opens the switcher. `end` holds the Inbox's own controls. */
export const BusinessHeader = ({ end }) => {
  const { businessId, businessName } = useBusiness();
  const { data: memberships, refetch } = useMemberships();
  const [switching, setSwitching] = useState(false);
  const waited = useWaited(
    memberships.find((each) => each.businessId === businessId)?.oldestWaitingSince,
  );

  const openSwitcher = () => {
    refetch();
    setSwitching(true);
  };
  const switchTo = (membership) => {
    setSwitching(false);
    openPlace({ businessId: membership.businessId });
  };

  return (
    <>
      <View className="flex-row items-center pr-2">
        <Pressable
          role="button"
          accessibilityHint={t("switcher.open")}
          onPress={openSwitcher}
          className="flex-1 flex-row items-center gap-3 py-3 pl-4 pr-2 active:opacity-70"
        >
          <Avatar name={businessName} size={40} square />
          <View className="flex-1">
            <View className="flex-row items-center gap-1.5">
              <Text variant="title" numberOfLines={1} className="shrink">
                {businessName}
              </Text>
              <Icon as={ChevronDown} tone="muted" />
            </View>
            <Text variant="caption" tone="muted">
              {waited === null
                ? t("switcher.nothingWaiting")
                : t("switcher.longestWait", { span: formatSpan(waited) })}
            </Text>
          </View>
        </Pressable>
        {end}
      </View>
      <Sheet open={switching} title={t("switcher.title")} onClose={() => setSwitching(false)}>
        {memberships.map((membership) => (
          <BusinessCard
            key={membership.id}
            membership={membership}
            active={membership.businessId === businessId}
            onPress={() => switchTo(membership)}
          />
        ))}
      </Sheet>
    </>
  );
};

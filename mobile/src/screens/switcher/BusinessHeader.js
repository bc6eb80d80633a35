import ChevronDown from "lucide-react-native/icons/chevron-down";
import { memo, useCallback, useState } from "react";
import { Pressable, View } from "react-native";
import { Avatar } from "../../components/Avatar";
import { useWaited } from "../../components/ChatBadges";
import { Icon } from "../../components/Icon";
import { Sheet } from "../../components/Sheet";
import { Text } from "../../components/Text";
import { useBusiness } from "../../hooks/useBusiness";
import { useMemberships } from "../../hooks/useMemberships";
import { useRoomy } from "../../hooks/useWide";
import { t } from "../../i18n";
import { formatSpan } from "../../i18n/format";
import { BusinessList } from "./components/BusinessList";
import { OthersButton } from "./components/OthersButton";
import { useNextWindows } from "./hooks/useNextWindows";

const Status = ({ membership }) => {
  const waited = useWaited(membership?.oldestWaitingSince);
  const broken = membership?.channelProblems[0]?.channel;
  const wait =
    waited === null
      ? t("switcher.nothingWaiting")
      : t("switcher.longestWait", { span: formatSpan(waited) });
  return (
    <Text variant="caption" tone={broken ? "danger" : "muted"} numberOfLines={1}>
      {membership?.away && `${t("switcher.away")} · `}
      {broken ? t("switcher.broken", { channel: t(`common.channels.${broken}`) }) : wait}
    </Text>
  );
};

const Heading = memo(function Heading({ memberships, onPress }) {
  const { businessId, businessName } = useBusiness();
  const roomy = useRoomy();
  const others = memberships.filter((each) => each.businessId !== businessId);
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={t("switcher.open")}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-2.5 py-3 pl-4 pr-1 active:opacity-70"
      >
        {roomy && <Avatar name={businessName} size={40} square />}
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Text variant="title" numberOfLines={1} className="shrink">
              {businessName}
            </Text>
            <Icon as={ChevronDown} tone="muted" />
          </View>
          <Status membership={memberships.find((each) => each.businessId === businessId)} />
        </View>
      </Pressable>
      {others.length > 0 && <OthersButton others={others} onPress={onPress} />}
    </>
  );
});

/** The Inbox's title, which opens the switcher. `end` holds the Inbox's own controls. */
export const BusinessHeader = ({ end }) => {
  const { data: memberships = [], refetch } = useMemberships();
  useNextWindows(memberships, refetch);
  const [switching, setSwitching] = useState(false);
  const open = useCallback(() => setSwitching(true), []);
  const close = useCallback(() => setSwitching(false), []);
  return (
    <View className={`flex-row items-center ${end ? "pr-1" : "pr-4"}`}>
      <Heading memberships={memberships} onPress={open} />
      {end}
      <Sheet open={switching} title={t("switcher.title")} onClose={close}>
        <BusinessList memberships={memberships} onLeave={close} />
      </Sheet>
    </View>
  );
};

import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, View } from "react-native";
import { Icon } from "../../../components/Icon";
import { NotificationToggle } from "../../../components/NotificationToggle";
import { useNotificationState } from "../../../hooks/useNotificationState";
import { t } from "../../../i18n";
import { Fact } from "./Fact";

export const NotificationLine = ({ membership, onOpen }) => {
  const { words, silent } = useNotificationState(membership);
  return (
    <View className="flex-row items-center border-t border-border pr-3.5">
      <Pressable
        role="button"
        accessibilityHint={t("switcher.openNotifications")}
        onPress={onOpen}
        className="min-h-[48px] flex-1 flex-row items-center gap-1 px-3.5 py-2 active:opacity-60"
      >
        <Fact icon={silent ? BellOff : Bell} tone="muted">
          {words}
        </Fact>
        <Icon as={ChevronRight} size={15} tone="muted" />
      </Pressable>
      <NotificationToggle membership={membership} />
    </View>
  );
};

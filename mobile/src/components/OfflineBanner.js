import WifiOff from "lucide-react-native/icons/wifi-off";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { useOnline } from "../hooks/useOnline";
import { t } from "../i18n";
import { selectUnsentCount } from "../store/outbox";
import { Icon } from "./Icon";
import { Text } from "./Text";

export const OfflineBanner = () => {
  const count = useSelector(selectUnsentCount);
  if (useOnline()) return null;
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-note px-4 py-1.5">
      <Icon as={WifiOff} size={15} tone="warning" />
      <Text variant="small" weight="semibold" tone="warning" className="shrink">
        {count > 0 ? t("common.offlineQueued", { count }) : t("common.offline")}
      </Text>
    </View>
  );
};

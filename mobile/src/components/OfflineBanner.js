import RefreshCw from "lucide-react-native/icons/refresh-cw";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useCallback, useSyncExternalStore } from "react";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { LIVE } from "../api/live";
import { useAccount } from "../hooks/useAccount";
import { useOnline } from "../hooks/useOnline";
import { t } from "../i18n";
import { selectQueuedCount } from "../store/outbox";
import { Icon } from "./Icon";
import { Text } from "./Text";

const useServerLost = () => {
  const { live } = useAccount();
  const subscribe = useCallback((listener) => live.on(LIVE.lostChanged, listener), [live]);
  return useSyncExternalStore(subscribe, live.isLost);
};

/** Says so whenever what is on screen may be out of date: with no network, or no server. */
export const OfflineBanner = () => {
  const count = useSelector(selectQueuedCount);
  const [online, serverLost] = [useOnline(), useServerLost()];
  if (online && !serverLost) return null;
  const [icon, words] = online ? [RefreshCw, "offline.connecting"] : [WifiOff, "common.offline"];
  return (
    <View role="status" className="flex-row items-center justify-center gap-2 bg-note px-4 py-1.5">
      <Icon as={icon} size={15} tone="warning" />
      <Text variant="small" weight="semibold" tone="warning" className="shrink">
        {count > 0 ? t(`${words}Queued`, { count }) : t(words)}
      </Text>
    </View>
  );
};

import Bell from "lucide-react-native/icons/bell";
import X from "lucide-react-native/icons/x";
import { Platform, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { t } from "../../i18n";
import { deviceChoiceMade, selectDeviceChoices } from "../../store/notifications";
import { Button, IconButton } from "../Button";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { usePermission } from "./usePermission";

// Android says "denied" before it has asked. A browser may have allowed an earlier sign-in.
const WORTH_ASKING = { android: ["denied"], ios: ["unasked"], web: ["unasked", "granted"] };

const Offer = () => {
  const dispatch = useDispatch();
  const { permission, turnOn } = usePermission();
  if (!WORTH_ASKING[Platform.OS].includes(permission)) return null;
  return (
    <View className="mx-4 mb-2 flex-row items-center rounded-field border border-border bg-surface pl-3.5">
      <Icon as={Bell} size={18} tone="accentText" />
      <Text variant="small" tone="soft" className="flex-1 py-2 pl-2.5">
        {t("notifications.offer")}
      </Text>
      <Button kind="link" label={t("notifications.device.turnOn")} onPress={turnOn} />
      <IconButton
        label={t("notifications.notNow")}
        icon={X}
        size={18}
        tone="muted"
        onPress={() => dispatch(deviceChoiceMade({ offered: true }))}
      />
    </View>
  );
};

/** The system asks only once, so it does after the person has said yes here, beside their chats. */
export const NotificationOffer = () =>
  useSelector(selectDeviceChoices).offered ? null : <Offer />;

import BellOff from "lucide-react-native/icons/bell-off";
import { Linking, Platform, View } from "react-native";
import { t } from "../../i18n";
import { Button } from "../Button";
import { Row } from "../Card";
import { Icon } from "../Icon";

/** Says that the system shows nothing, and how to change that. Takes `usePermission()`. */
export const PermissionRow = ({ permission, turnOn, busy }) => {
  // A page cannot link to its browser's settings.
  const state = permission === "denied" && Platform.OS === "web" ? "blocked" : permission;
  const action = {
    unasked: { label: t("notifications.device.turnOn"), onPress: turnOn, busy },
    denied: {
      role: "link",
      label: t("notifications.device.openSettings"),
      onPress: () => Linking.openSettings(),
    },
  }[state];
  return (
    <>
      <Row
        start={<Icon as={BellOff} tone="warning" />}
        title={t("notifications.device.off")}
        hint={t(`notifications.device.why.${state}`)}
      />
      {action && (
        <View className="-mt-2 flex-row pl-10">
          <Button kind="link" {...action} />
        </View>
      )}
    </>
  );
};

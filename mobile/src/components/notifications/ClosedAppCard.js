import { Platform } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { openUrl } from "../../device/openUrl";
import { openBatterySettings } from "../../device/push/android";
import { useAccount } from "../../hooks/useAccount";
import { t } from "../../i18n";
import { deviceChoiceMade, selectDeviceChoices } from "../../store/notifications";
import { Card, Row } from "../Card";
import { ToggleRow } from "../Toggle";

const StayConnected = () => {
  const dispatch = useDispatch();
  const { stayConnected } = useSelector(selectDeviceChoices);
  return (
    <Card>
      <ToggleRow
        title={t("notifications.device.stayConnected")}
        hint={t("notifications.device.stayConnectedHint")}
        value={stayConnected}
        onChange={(value) => dispatch(deviceChoiceMade({ stayConnected: value }))}
      />
      {stayConnected && (
        <Row
          title={t("notifications.device.battery")}
          hint={t("notifications.device.batteryHint")}
          onPress={() => openBatterySettings()}
        />
      )}
    </Card>
  );
};

const OnlyWhileRunning = () => {
  const { serverUrl } = useAccount();
  return (
    <Card>
      <Row title={t("notifications.device.ios")} hint={t("notifications.device.iosHint")} />
      <Row
        role="link"
        tone="accentText"
        title={t("notifications.device.openWebApp")}
        onPress={() => openUrl(serverUrl)}
      />
    </Card>
  );
};

/** What this platform can do while the app is closed. */
export const ClosedAppCard = Platform.OS === "android" ? StayConnected : OnlyWhileRunning;

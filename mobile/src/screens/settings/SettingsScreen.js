import Constants from "expo-constants";
import { Avatar } from "../../components/Avatar";
import { Card, Row } from "../../components/Card";
import { DeviceNotifications } from "../../components/notifications/DeviceNotifications";
import { Screen, ScrollBody } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useAccount } from "../../hooks/useAccount";
import { t } from "../../i18n";
import { BusinessSection } from "./components/BusinessSection";
import { NotificationsSection } from "./components/NotificationsSection";
import { SignOutButton } from "./components/SignOutButton";
import { ThemeSection } from "./components/ThemeSection";

export const SettingsScreen = () => {
  const { user, serverUrl } = useAccount();
  return (
    <Screen title={t("common.tabs.Settings")}>
      <ScrollBody>
        <Card>
          <Row start={<Avatar name={user.name} size={44} />} title={user.name} hint={user.email} />
        </Card>
        <ThemeSection />
        <BusinessSection />
        <NotificationsSection />
        <DeviceNotifications />
        <SignOutButton />
        <Text variant="caption" tone="muted" className="text-center">
          {t("settings.about", {
            version: Constants.expoConfig.version,
            host: serverUrl.split("://")[1],
          })}
        </Text>
      </ScrollBody>
    </Screen>
  );
};

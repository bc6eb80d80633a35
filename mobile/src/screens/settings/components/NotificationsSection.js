import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { Avatar } from "../../../components/Avatar";
import { Card, Row, Section } from "../../../components/Card";
import { NotificationToggle } from "../../../components/NotificationToggle";
import { useMemberships } from "../../../hooks/useMemberships";
import { useNotificationState } from "../../../hooks/useNotificationState";
import { t } from "../../../i18n";

const BusinessRow = ({ membership }) => {
  const navigation = useNavigation();
  const { businessId, businessName } = membership;
  return (
    <View className="flex-row items-center pr-4">
      <View className="flex-1">
        <Row
          start={<Avatar name={businessName} size={36} square />}
          title={businessName}
          titleLines={2}
          hint={useNotificationState(membership).words}
          accessibilityHint={t("switcher.openNotifications")}
          onPress={() => navigation.navigate("NotificationSettings", { businessId })}
        />
      </View>
      <NotificationToggle membership={membership} />
    </View>
  );
};

export const NotificationsSection = () => (
  <Section title={t("settings.notifications")}>
    <Card>
      {useMemberships().data?.map((membership) => (
        <BusinessRow key={membership.id} membership={membership} />
      ))}
    </Card>
  </Section>
);

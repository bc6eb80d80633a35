import Lock from "lucide-react-native/icons/lock";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { useBusiness } from "../../hooks/useBusiness";
import { t } from "../../i18n";

export const AdminsOnlyScreen = ({ navigation }) => (
  <Screen title={t("manage.title")}>
    <EmptyState
      icon={Lock}
      title={t("manage.refused.title")}
      hint={t("manage.refused.hint", { business: useBusiness().businessName })}
      action={{ label: t("manage.refused.action"), onPress: () => navigation.navigate("Inbox") }}
    />
  </Screen>
);

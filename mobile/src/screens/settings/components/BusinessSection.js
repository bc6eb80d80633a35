import { useNavigation } from "@react-navigation/native";
import { Card, Row, Section } from "../../../components/Card";
import { useBusiness } from "../../../hooks/useBusiness";
import { t } from "../../../i18n";

export const BusinessSection = () => {
  const navigation = useNavigation();
  const { businessName } = useBusiness();
  return (
    <Section title={businessName}>
      <Card>
        <Row
          title={t("settings.quickReplies.title")}
          hint={t("settings.quickReplies.hint")}
          onPress={() => navigation.navigate("QuickReplies")}
        />
      </Card>
    </Section>
  );
};

import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { Card, Row, Section } from "../../../components/Card";
import { usePermission } from "../../../components/notifications/usePermission";
import { showError, showToast } from "../../../components/toast";
import { useBusiness } from "../../../hooks/useBusiness";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { formatRecent } from "../../../i18n/format";
import { useDecisions, verdictOf } from "../hooks/useDecisions";

const describeTest = ({ pushDevices: count, accepted }, permission) => {
  if (permission !== "granted") return t("notifications.test.notHere");
  if (count === 0) return t("notifications.test.openApps");
  return t(`notifications.test.${accepted < count ? "partly" : "handed"}`, { count, accepted });
};

export const CheckSection = () => {
  const navigation = useNavigation();
  const { api, businessId } = useBusiness();
  const { permission } = usePermission();
  const test = useMutation({
    mutationFn: () => api.post("/notifications/test"),
    onSuccess: (result) => showToast(describeTest(result, permission)),
    onError: (error) => showError(error),
  });
  const latest = useDecisions().data?.[0];
  const hint = useClock((now) =>
    latest
      ? `${formatRecent(latest.decidedAt, now)} · ${verdictOf(latest)}`
      : t("notifications.decisions.hint"),
  );
  return (
    <Section title={t("notifications.check")}>
      <Card>
        <Row
          tone="accentText"
          title={t("notifications.test.send")}
          end={null}
          disabled={test.isPending}
          onPress={() => test.mutate()}
        />
        <Row
          title={t("notifications.decisions.title")}
          hint={hint}
          onPress={() => navigation.navigate("NotificationDecisions", { businessId })}
        />
      </Card>
    </Section>
  );
};

import { Button } from "../../components/Button";
import { LeaveGuard } from "../../components/LeaveGuard";
import { QueryState } from "../../components/QueryState";
import { Screen, ScrollBody } from "../../components/Screen";
import { Text } from "../../components/Text";
import { useSendableTemplates } from "../../hooks/useTemplates";
import { t } from "../../i18n";
import { AudienceSection } from "./components/AudienceSection";
import { CostSection } from "./components/CostSection";
import { MessageSection } from "./components/MessageSection";
import { ScheduleSection } from "./components/ScheduleSection";
import { useCampaignForm } from "./hooks/useCampaignForm";

const Composer = ({ templates }) => {
  const form = useCampaignForm(templates);
  return (
    <ScrollBody>
      <AudienceSection {...form} />
      <MessageSection templates={templates} form={form} />
      <ScheduleSection {...form} />
      <CostSection {...form} />
      <Button
        label={t("campaigns.confirm")}
        disabled={Boolean(form.obstacle)}
        busy={form.busy}
        onPress={form.confirm}
      />
      {form.obstacle && (
        <Text variant="small" tone="muted" className="text-center">
          {t(`campaigns.obstacles.${form.obstacle}`)}
        </Text>
      )}
      <LeaveGuard unsaved={form.unsaved} />
    </ScrollBody>
  );
};

export const CampaignComposerScreen = () => (
  <Screen back title={t("campaigns.add")}>
    <QueryState query={useSendableTemplates()}>
      {(templates) => <Composer templates={templates} />}
    </QueryState>
  </Screen>
);

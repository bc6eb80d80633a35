import { View } from "react-native";
import { isCancellable } from "#core/campaigns";
import { Badge } from "../../../components/Badge";
import { Button } from "../../../components/Button";
import { Text } from "../../../components/Text";
import { useBusiness } from "../../../hooks/useBusiness";
import { useOnline } from "../../../hooks/useOnline";
import { t } from "../../../i18n";
import { formatBusinessTime, formatMoney } from "../format";

const TONES = {
  scheduled: "warning",
  sending: "accentText",
  done: "good",
  failed: "danger",
  cancelled: "muted",
};

const say = (key, values) => t(`campaigns.${key}`, values);

const Count = ({ name, value }) => (
  <View
    accessible
    role="group"
    aria-label={say("preview.line", { name: say(`counts.${name}`), value })}
    className="grow"
  >
    <Text variant="message" weight="bold" tone={name === "failed" && value > 0 ? "danger" : "text"}>
      {value.toLocaleString()}
    </Text>
    <Text variant="caption" tone="muted">
      {say(`counts.${name}`)}
    </Text>
  </View>
);

const remarksOn = ({ status, problem, unconfirmed }) =>
  [
    problem && (status === "failed" ? problem : say("paused", { problem })),
    unconfirmed > 0 && say("unconfirmed", { count: unconfirmed }),
  ].filter(Boolean);

export const CampaignCard = ({ campaign, onCancel }) => {
  const { templateName, status, audienceType, audienceTag, scheduledAt, createdAt } = campaign;
  const when = formatBusinessTime(scheduledAt ?? createdAt, useBusiness().timezone);
  const online = useOnline();
  return (
    <View className="mx-4 mb-2.5 gap-2 rounded-card border border-border bg-surface px-4 py-3">
      <View className="gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text weight="semibold" numberOfLines={2} className="flex-1">
            {templateName}
          </Text>
          <Badge tone={TONES[status]} label={say(`statuses.${status}`)} />
        </View>
        <Text variant="small" tone="muted">
          {`${say(`to.${audienceType}`, { audienceTag })} · ${when}`}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        {["recipientCount", "sent", "read", "failed"].map((name) => (
          <Count key={name} name={name} value={campaign[name]} />
        ))}
      </View>
      {remarksOn(campaign).map((remark) => (
        <Text key={remark} variant="small" tone={status === "failed" ? "danger" : "warning"}>
          {remark}
        </Text>
      ))}
      <View className="flex-row flex-wrap items-center justify-between">
        <Text variant="small" tone="soft">
          {say("cost", { amount: formatMoney(campaign.estimatedCost, campaign.currency) })}
        </Text>
        {isCancellable(campaign) && (
          <Button
            kind="link"
            label={say("cancel.action")}
            className="-mx-2"
            disabled={!online}
            onPress={onCancel}
          />
        )}
      </View>
    </View>
  );
};

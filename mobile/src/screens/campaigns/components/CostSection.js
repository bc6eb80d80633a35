import { Card, Row, Section } from "../../../components/Card";
import { QueryState } from "../../../components/QueryState";
import { ListSkeleton } from "../../../components/Skeleton";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { formatMoney } from "../format";

const say = (key, values) => t(`campaigns.preview.${key}`, values);

const Line = ({ name, value, hint, tone }) => (
  <Row
    accessible
    role="group"
    aria-label={say("line", { name: say(name), value })}
    title={say(name)}
    hint={hint}
    end={
      <Text variant="message" weight="bold" tone={tone}>
        {value}
      </Text>
    }
  />
);

const Figures = ({ recipientCount, excludedCount, unitPrice, estimatedCost, currency }) => (
  <Card>
    <Line name="recipients" value={recipientCount.toLocaleString()} />
    <Line name="excluded" value={excludedCount.toLocaleString()} hint={say("excludedHint")} />
    <Line name="unitPrice" value={formatMoney(unitPrice, currency)} />
    <Line name="total" value={formatMoney(estimatedCost, currency)} tone="accentText" />
  </Card>
);

export const CostSection = ({ preview }) => (
  <Section title={say("title")}>
    {preview && (
      <QueryState query={preview} skeleton={<ListSkeleton rows={3} />}>
        {(figures) => <Figures {...figures} />}
      </QueryState>
    )}
    <Text variant="caption" tone="muted" className="px-1">
      {say(preview ? "estimate" : "choose")}
    </Text>
  </Section>
);

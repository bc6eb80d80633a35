import { Section } from "../../../components/Card";
import { ChipChoice } from "../../../components/Chip";
import { DateTimeField } from "../../../components/DateTimeField";
import { FieldError } from "../../../components/FormField";
import { Text } from "../../../components/Text";
import { useBusiness } from "../../../hooks/useBusiness";
import { t } from "../../../i18n";
import { placeOf } from "../../../i18n/format";
import { phoneTimeIfOther } from "../format";

const say = (key, values) => t(`campaigns.schedule.${key}`, values);

const ZoneHint = ({ scheduledAt }) => {
  const { timezone } = useBusiness();
  const time = phoneTimeIfOther(scheduledAt, timezone);
  return (
    <Text variant="caption" tone="muted" className="px-1">
      {say(time ? "onPhone" : "zone", { place: placeOf(timezone), time })}
    </Text>
  );
};

export const ScheduleSection = ({ values: { later, wallClock }, set, scheduledAt, past }) => (
  <Section title={say("title")}>
    <ChipChoice
      label={say("title")}
      options={[
        { value: false, label: say("now") },
        { value: true, label: say("later") },
      ]}
      value={later}
      onChange={(value) => set("later", value)}
    />
    {later && (
      <>
        <DateTimeField
          label={say("at")}
          value={wallClock}
          onChange={(at) => set("wallClock", at)}
        />
        <FieldError message={past && say("past")} />
        <ZoneHint scheduledAt={scheduledAt} />
      </>
    )}
  </Section>
);

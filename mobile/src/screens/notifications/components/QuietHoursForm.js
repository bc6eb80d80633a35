import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { View } from "react-native";
import { QUIET_DAY_MODES } from "#core/notifications/settings";
import { quietHours } from "#core/schemas/notifications";
import { Button } from "../../../components/Button";
import { ChipChoice } from "../../../components/Chip";
import { DateTimeField } from "../../../components/DateTimeField";
import { FieldError } from "../../../components/FormField";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { formatClock } from "../../../i18n/format";
import { dayName } from "../quietWords";

// The picker wants a date. No clocks change on this one, so it has every time of day.
const ANY_DAY = "2025-01-15";

const MODES = QUIET_DAY_MODES.map((value) => ({
  value,
  label: t(`notifications.quiet.modes.${value}`),
}));

const Problem = ({ error }) => <FieldError message={error?.message ?? error?.root.message} />;

const TimeField = ({ control, name }) => {
  const { field, fieldState } = useController({ control, name });
  const label = t(`notifications.quiet.${name}`);
  return (
    <View className="flex-1 gap-1">
      <Text variant="small" weight="semibold" tone="soft">
        {label}
      </Text>
      <DateTimeField
        mode="time"
        label={label}
        value={new Date(`${ANY_DAY}T${field.value}:00`)}
        onChange={(date) => field.onChange(formatClock(date))}
      />
      <Problem error={fieldState.error} />
    </View>
  );
};

const DaysField = ({ control }) => {
  const { field, fieldState } = useController({ control, name: "days" });
  const choose = (day, mode) =>
    field.onChange(field.value.map((each, index) => (index === day ? mode : each)));
  return (
    <View>
      {field.value.map((mode, day) => (
        <View key={day} className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="medium">{dayName(day)}</Text>
          <ChipChoice
            label={dayName(day)}
            options={MODES}
            value={mode}
            onChange={(chosen) => choose(day, chosen)}
          />
        </View>
      ))}
      <Problem error={fieldState.error} />
    </View>
  );
};

export const QuietHoursForm = ({ initial, onSave }) => {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(quietHours),
    defaultValues: initial,
  });
  return (
    <>
      <View className="flex-row gap-3">
        <TimeField control={control} name="from" />
        <TimeField control={control} name="to" />
      </View>
      <DaysField control={control} />
      <Text variant="small" tone="muted">
        {t("notifications.quiet.explain")}
      </Text>
      <Button label={t("common.save")} onPress={handleSubmit((values) => onSave(values))} />
    </>
  );
};

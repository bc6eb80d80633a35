import { useState } from "react";
import { toIso } from "#core/time";
import { useClock } from "../hooks/useClock";
import { t } from "../i18n";
import { Button } from "./Button";
import { DateTimeField } from "./DateTimeField";
import { FieldError } from "./FormField";
import { Text } from "./Text";

/** `words` is the key that holds its `until`, `past` and `confirm`. `onPick` gets an ISO time. */
export const FutureTimeForm = ({ words, firstTime, describe, onPick, disabled }) => {
  const [time, setTime] = useState(() => new Date(firstTime));
  const past = useClock((now) => time.getTime() <= now);
  return (
    <>
      <DateTimeField label={t(`${words}.until`)} value={time} onChange={setTime} />
      <FieldError message={past && t(`${words}.past`)} />
      {describe && !past && (
        <Text variant="small" tone="muted" className="px-1">
          {describe(time.getTime())}
        </Text>
      )}
      <Button
        label={t(`${words}.confirm`)}
        disabled={disabled || past}
        onPress={() => onPick(toIso(time))}
      />
    </>
  );
};

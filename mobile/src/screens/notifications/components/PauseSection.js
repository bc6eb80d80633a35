import { useState } from "react";
import { HOUR, toIso } from "#core/time";
import { tomorrowMorning } from "#core/zones";
import { serverNow } from "../../../api/serverClock";
import { Button } from "../../../components/Button";
import { Section } from "../../../components/Card";
import { Chip, ChipRow } from "../../../components/Chip";
import { DateTimeField } from "../../../components/DateTimeField";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { phoneZone } from "../quietWords";

const PAUSES = {
  oneHour: (now) => toIso(now + HOUR),
  fourHours: (now) => toIso(now + 4 * HOUR),
  tomorrow: (now) => tomorrowMorning(now, phoneZone()),
};

const PickTime = ({ onPick }) => {
  const [until, setUntil] = useState(() => new Date(serverNow() + 2 * HOUR));
  const past = useClock((now) => until <= now);
  return (
    <>
      <DateTimeField label={t("notifications.pause.until")} value={until} onChange={setUntil} />
      {past && (
        <Text role="alert" variant="small" tone="danger">
          {t("notifications.pause.past")}
        </Text>
      )}
      <Button
        label={t("notifications.pause.confirm")}
        disabled={past}
        onPress={() => onPick(toIso(until))}
      />
    </>
  );
};

export const PauseSection = ({ settings: { pausedUntil }, change }) => {
  const paused = useClock((now) => Date.parse(pausedUntil) > now);
  const [picking, setPicking] = useState(false);
  const pause = (until) => {
    setPicking(false);
    change({ pausedUntil: until });
  };
  return (
    <Section title={t("notifications.pause.title")}>
      <ChipRow>
        {Object.entries(PAUSES).map(([name, endFrom]) => (
          <Chip
            key={name}
            label={t(`notifications.pause.${name}`)}
            onPress={() => pause(endFrom(serverNow()))}
          />
        ))}
        <Chip label={t("notifications.pause.custom")} onPress={() => setPicking(true)} />
        {paused && (
          <Chip selected label={t("notifications.pause.resume")} onPress={() => pause(null)} />
        )}
      </ChipRow>
      <Sheet
        open={picking}
        title={t("notifications.pause.until")}
        onClose={() => setPicking(false)}
      >
        <PickTime onPick={pause} />
      </Sheet>
    </Section>
  );
};

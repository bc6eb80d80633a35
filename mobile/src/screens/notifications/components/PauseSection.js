import { useState } from "react";
import { HOUR, toIso } from "#core/time";
import { tomorrowMorning } from "#core/zones";
import { serverNow } from "../../../api/serverClock";
import { Section } from "../../../components/Card";
import { Chip, ChipRow } from "../../../components/Chip";
import { FutureTimeForm } from "../../../components/FutureTimeForm";
import { Sheet } from "../../../components/Sheet";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { phoneZone } from "../quietWords";

const PAUSES = {
  oneHour: (now) => toIso(now + HOUR),
  fourHours: (now) => toIso(now + 4 * HOUR),
  tomorrow: (now) => tomorrowMorning(now, phoneZone()),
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
        <FutureTimeForm
          words="notifications.pause"
          firstTime={serverNow() + 2 * HOUR}
          onPick={pause}
        />
      </Sheet>
    </Section>
  );
};

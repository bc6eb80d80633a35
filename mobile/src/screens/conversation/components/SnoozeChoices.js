import { useState } from "react";
import { DAY, HOUR, toIso } from "#core/time";
import { tomorrowMorning } from "#core/zones";
import { serverNow } from "../../../api/serverClock";
import { Button } from "../../../components/Button";
import { Card, Row } from "../../../components/Card";
import { DateTimeField } from "../../../components/DateTimeField";
import { useBusiness } from "../../../hooks/useBusiness";
import { t } from "../../../i18n";

const PRESET_HOURS = [1, 4];

const say = (key, values) => t(`conversation.snooze.${key}`, values);

export const SnoozeChoices = ({ act, disabled }) => {
  const { timezone } = useBusiness();
  const [custom, setCustom] = useState(null);
  const until = (timeFrom) => ({
    disabled,
    onPress: () => act({ path: "snooze", snoozeUntil: timeFrom(serverNow()) }),
  });
  return (
    <>
      <Card>
        {PRESET_HOURS.map((count) => (
          <Row
            key={count}
            title={say("hours", { count })}
            end={null}
            {...until((now) => toIso(now + count * HOUR))}
          />
        ))}
        <Row
          title={say("tomorrow")}
          hint={say("zone", { timezone })}
          end={null}
          {...until((now) => tomorrowMorning(now, timezone))}
        />
        {!custom && (
          <Row title={say("custom")} onPress={() => setCustom(new Date(serverNow() + DAY))} />
        )}
      </Card>
      {custom && (
        <>
          <DateTimeField label={say("until")} value={custom} onChange={setCustom} />
          <Button label={say("confirm")} {...until(() => custom.toISOString())} />
        </>
      )}
    </>
  );
};

import { format } from "date-fns/format";
import Lock from "lucide-react-native/icons/lock";
import { useState } from "react";
import { outlastsWindow, snoozeChoices } from "#core/snoozeChoices";
import { DAY, HOUR, MINUTE, toIso } from "#core/time";
import { serverNow } from "../api/serverClock";
import { useBusiness } from "../hooks/useBusiness";
import { useClock } from "../hooks/useClock";
import { t } from "../i18n";
import { formatInZone, placeOf } from "../i18n/format";
import { Card, Row } from "./Card";
import { FutureTimeForm } from "./FutureTimeForm";
import { Icon } from "./Icon";

const DAY_AND_TIME = "EEE HH:mm";

const say = (key, values) => t(`chat.snooze.${key}`, values);

/** The business's time, and beside it the phone's where that differs. */
const inBothZones = (time, timeZone) => {
  const there = formatInZone(time, timeZone, DAY_AND_TIME);
  const here = format(time, DAY_AND_TIME);
  return there === here ? here : say("bothZones", { there, place: placeOf(timeZone), here });
};

/** Times to snooze `conversations` until. `onPick` gets an ISO time. */
export const SnoozeChoices = ({ conversations, onPick, disabled }) => {
  const { timezone } = useBusiness();
  const [custom, setCustom] = useState(false);
  const now = useClock((time) => Math.floor(time / MINUTE) * MINUTE);
  const isLate = (until) => outlastsWindow(conversations, until, now);
  const describe = (until) =>
    inBothZones(until, timezone) + (isLate(until) ? `\n${say("afterWindow")}` : "");
  // The rows show whole minutes, but an hour counts from the tap.
  const exactly = ({ name, until }) =>
    snoozeChoices(conversations, serverNow(), timezone).find((choice) => choice.name === name)
      ?.until ?? until;
  return (
    <>
      <Card>
        {snoozeChoices(conversations, now, timezone).map((choice) => (
          <Row
            key={choice.name}
            title={say(choice.name)}
            hint={describe(choice.until)}
            end={isLate(choice.until) && <Icon as={Lock} size={16} tone="warning" />}
            disabled={disabled}
            onPress={() => onPick(toIso(exactly(choice)))}
          />
        ))}
        {!custom && <Row title={say("custom")} onPress={() => setCustom(true)} />}
      </Card>
      {custom && (
        <FutureTimeForm
          words="chat.snooze"
          firstTime={Math.ceil((now + DAY) / HOUR) * HOUR}
          describe={describe}
          onPick={onPick}
          disabled={disabled}
        />
      )}
    </>
  );
};

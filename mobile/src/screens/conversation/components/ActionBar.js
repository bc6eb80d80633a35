import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Check from "lucide-react-native/icons/check";
import Forward from "lucide-react-native/icons/forward";
import Hand from "lucide-react-native/icons/hand";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { mayAssign } from "#core/transitions";
import { AssignChoices } from "../../../components/AssignChoices";
import { Chip, ChipRow } from "../../../components/Chip";
import { Sheet } from "../../../components/Sheet";
import { SnoozeChoices } from "../../../components/SnoozeChoices";
import { useBusiness } from "../../../hooks/useBusiness";
import { useOnline } from "../../../hooks/useOnline";
import { t } from "../../../i18n";
import { HandOverForm } from "../forms/lazy";
import { useChatAction } from "../hooks/useChatAction";

const Assign = ({ conversation, act, disabled }) => (
  <AssignChoices
    conversations={[conversation]}
    disabled={disabled}
    onPick={(assigneeId) => act({ path: "assign", assigneeId })}
  />
);

const Snooze = ({ conversation, act, disabled }) => (
  <SnoozeChoices
    conversations={[conversation]}
    disabled={disabled}
    onPick={(snoozeUntil) => act({ path: "snooze", snoozeUntil })}
  />
);

const SHEETS = { assign: Assign, handOver: HandOverForm, snooze: Snooze };

export const ActionBar = ({ conversation, reading }) => {
  const { memberId, role } = useBusiness();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const { act, isPending } = useChatAction(conversation, reading, closeSheet);
  // Before the thread has loaded, nothing has been seen to act on.
  const disabled =
    !useOnline() || isPending || (!reading.lastSeenMessageId && Boolean(conversation.lastMessage));
  const SheetBody = SHEETS[sheet];
  const chip = (name, path) => ({
    label: t(`conversation.actions.${name}`),
    disabled,
    onPress: () => (path ? act({ path }) : setSheet(name)),
  });

  return (
    <ChipRow className="border-b border-divider px-4 pb-1.5">
      {conversation.assigneeId === memberId ? (
        <Chip icon={Forward} {...chip("handOver")} />
      ) : (
        <Chip icon={Hand} selected {...chip("takeOver", "take-over")} />
      )}
      {conversation.status === "open" ? (
        <Chip icon={AlarmClock} {...chip("snooze")} />
      ) : (
        <Chip icon={RotateCcw} {...chip("reopen", "reopen")} />
      )}
      {conversation.status !== "closed" && <Chip icon={Check} {...chip("close", "close")} />}
      {mayAssign(conversation, { id: memberId, role }) && (
        <Chip icon={UserPlus} iconOnly {...chip("assign")} />
      )}
      {SheetBody && (
        <Sheet open title={t(`conversation.${sheet}.title`)} onClose={closeSheet}>
          <SheetBody conversation={conversation} act={act} disabled={disabled} />
        </Sheet>
      )}
    </ChipRow>
  );
};

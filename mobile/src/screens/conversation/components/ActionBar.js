import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Check from "lucide-react-native/icons/check";
import Forward from "lucide-react-native/icons/forward";
import Hand from "lucide-react-native/icons/hand";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { mayAssign } from "#core/transitions";
import { AssignChoices } from "../../../components/AssignChoices";
import { Button } from "../../../components/Button";
import { Chip, ChipRow } from "../../../components/Chip";
import { Sheet } from "../../../components/Sheet";
import { SnoozeChoices } from "../../../components/SnoozeChoices";
import { useBusiness } from "../../../hooks/useBusiness";
import { useOnline } from "../../../hooks/useOnline";
import { useRoomy } from "../../../hooks/useWide";
import { t } from "../../../i18n";
import { HandOverForm } from "../forms/lazy";
import { useChatAction } from "../hooks/useChatAction";

const Assign = ({ conversation, act, disabled, setSheet }) => (
  <>
    <AssignChoices
      conversations={[conversation]}
      disabled={disabled}
      onPick={(assigneeId) => act("assign", { assigneeId })}
    />
    <Button
      kind="link"
      label={t("conversation.handOver.withNote")}
      disabled={disabled}
      onPress={() => setSheet("handOver")}
    />
  </>
);

const Snooze = ({ conversation, act, disabled }) => (
  <SnoozeChoices
    conversations={[conversation]}
    disabled={disabled}
    onPick={(snoozeUntil) => act("snooze", { snoozeUntil })}
  />
);

const SHEETS = { assign: Assign, handOver: HandOverForm, snooze: Snooze };

export const ActionBar = ({ conversation, reading }) => {
  const { memberId, role } = useBusiness();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const { act, isPending } = useChatAction(conversation, reading);
  const actFromSheet = (action, fields) => {
    closeSheet();
    return act(action, fields);
  };
  // Before the thread has loaded, nothing has been seen to act on.
  const disabled =
    !useOnline() || isPending || (!reading.lastSeenMessageId && Boolean(conversation.lastMessage));
  const SheetBody = SHEETS[sheet];
  const roomy = useRoomy();
  const chip = (name, icon) => ({
    icon: roomy && icon,
    label: t(`conversation.actions.${name}`),
    disabled,
    onPress: () => (SHEETS[name] ? setSheet(name) : act(name)),
  });

  return (
    <ChipRow className={`border-b border-divider pb-1.5 ${roomy ? "px-4" : "px-3"}`}>
      {conversation.assigneeId === memberId ? (
        <Chip {...chip("handOver", Forward)} />
      ) : (
        <Chip selected {...chip("takeOver", Hand)} />
      )}
      {conversation.status === "open" ? (
        <Chip {...chip("snooze", AlarmClock)} />
      ) : (
        <Chip {...chip("reopen", RotateCcw)} />
      )}
      {conversation.status !== "closed" && <Chip {...chip("close", Check)} />}
      {mayAssign(conversation, { id: memberId, role }) && (
        <Chip {...chip("assign")} icon={UserPlus} iconOnly />
      )}
      {SheetBody && (
        <Sheet open title={t(`conversation.${sheet}.title`)} onClose={closeSheet}>
          <SheetBody
            conversation={conversation}
            act={actFromSheet}
            disabled={disabled}
            setSheet={setSheet}
          />
        </Sheet>
      )}
    </ChipRow>
  );
};

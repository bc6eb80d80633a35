import { AssignChoices } from "../../../components/AssignChoices";
import { Sheet } from "../../../components/Sheet";
import { SnoozeChoices } from "../../../components/SnoozeChoices";
import { useOnline } from "../../../hooks/useOnline";
import { t } from "../../../i18n";

const PICKERS = {
  snooze: { Choices: SnoozeChoices, field: "snoozeUntil" },
  assign: { Choices: AssignChoices, field: "assigneeId" },
};

/** Asks until when to snooze `chats`, or whom to give them to. */
export const ChoiceSheet = ({ action, chats, onAct, onClose }) => {
  const { Choices, field } = PICKERS[action];
  const title = t(`inbox.pick.${action}`, { count: chats.length, name: chats[0].contact.name });
  return (
    <Sheet open title={title} onClose={onClose}>
      <Choices
        conversations={chats}
        disabled={!useOnline()}
        onPick={(value) => onAct(action, chats, { [field]: value })}
      />
    </Sheet>
  );
};

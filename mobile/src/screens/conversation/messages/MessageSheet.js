import Copy from "lucide-react-native/icons/copy";
import { Button } from "../../../components/Button";
import { Sheet } from "../../../components/Sheet";
import { Text } from "../../../components/Text";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { formatClock, formatDay } from "../../../i18n/format";
import { useChat } from "../ChatContext";
import { copyText } from "../copyText";
import { MessageText } from "./MessageText";

/** One message, to copy whole or to select from. */
export const MessageSheet = ({ message: { direction, authorName, body, createdAt }, onClose }) => {
  const { contactName } = useChat();
  const day = useClock((now) => formatDay(createdAt, now));
  const author = direction === "in" ? contactName : authorName;
  return (
    <Sheet open title={author ?? t("conversation.composer.message")} onClose={onClose}>
      <Text variant="small" tone="muted">{`${day}, ${formatClock(createdAt)}`}</Text>
      <MessageText text={body} selectable />
      <Button
        kind="secondary"
        icon={Copy}
        label={t("conversation.copy")}
        onPress={() => {
          onClose();
          copyText(body);
        }}
      />
    </Sheet>
  );
};

import Lock from "lucide-react-native/icons/lock";
import { Pressable, View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { haptics } from "../../../device/haptics";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { leftToRight } from "../../../i18n/direction";
import { firstName, formatWake } from "../../../i18n/format";
import { Attachments } from "../attachments";
import { useChat } from "../ChatContext";
import { Bubble } from "./Bubble";
import { MessageText } from "./MessageText";
import { FailedReply, QueuedSend, RefusedSend } from "./NotSent";
import { Receipt } from "./Receipt";

const QuietLine = (props) => (
  <Text variant="caption" tone="muted" className="px-4 py-1 text-center" {...props} />
);

const Event = ({ message }) => {
  const body = leftToRight(message.body);
  const until = message.details.snoozeUntil;
  const when = useClock((now) => until && formatWake(until, now));
  return <QuietLine>{until ? t("conversation.eventUntil", { body, when }) : body}</QuietLine>;
};

const Note = ({ message }) => (
  <View className="gap-0.5 rounded-field bg-note px-3.5 py-2.5">
    <View className="flex-row items-center gap-1.5">
      <Icon as={Lock} size={12} tone="warning" />
      <Text variant="caption" weight="bold" tone="warning" className="shrink">
        {t("conversation.noteFrom", { name: firstName(message.authorName ?? "") })}
      </Text>
    </View>
    <Attachments message={message} />
    {Boolean(message.body) && <MessageText text={message.body} variant="body" />}
  </View>
);

const Outcome = ({ message }) => {
  if (message.refusal) return <RefusedSend send={message} />;
  if (!message.id) return <QueuedSend send={message} />;
  return message.status === "failed" ? (
    <FailedReply message={message} />
  ) : (
    <Receipt message={message} />
  );
};

export const Message = ({ message }) => {
  const { inspect } = useChat();
  const { direction, kind, body, details } = message;
  if (direction === "event") return <Event message={message} />;
  const onLongPress = () => {
    if (!body || details?.deleted) return;
    haptics.tick();
    inspect(message);
  };
  if (kind === "autoReply") {
    return (
      <QuietLine numberOfLines={2} onPress={onLongPress}>
        {t(details.bounce ? "conversation.bounce" : "conversation.autoReply", {
          body: body.slice(0, 300).replace(/\s+/g, " "),
        })}
      </QuietLine>
    );
  }
  const isNote = direction === "note";
  return (
    <View className={`gap-1 ${direction === "in" ? "items-start" : "items-end"}`}>
      {/* Not a control itself, so that a screen reader reaches the links and files inside it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={onLongPress}
        className={`web:cursor-auto web:outline-none ${isNote ? "self-stretch" : "max-w-[78%]"}`}
      >
        {isNote ? <Note message={message} /> : <Bubble message={message} />}
      </Pressable>
      <Outcome message={message} />
    </View>
  );
};

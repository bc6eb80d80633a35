import ExternalLink from "lucide-react-native/icons/external-link";
import Lock from "lucide-react-native/icons/lock";
import Paperclip from "lucide-react-native/icons/paperclip";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { t } from "../../../i18n";
import { firstName } from "../../../i18n/format";
import { openLink } from "../openLink";
import { FailedReply, RefusedSend } from "./NotSent";
import { Receipt } from "./Receipt";

const Note = ({ message: { authorName, body } }) => (
  <View className="gap-0.5 self-stretch rounded-field bg-note px-3.5 py-2.5">
    <View className="flex-row items-center gap-1.5">
      <Icon as={Lock} size={12} tone="warning" />
      <Text variant="caption" weight="bold" tone="warning" className="shrink">
        {t("conversation.noteFrom", { name: firstName(authorName ?? "") })}
      </Text>
    </View>
    <Text selectable>{body}</Text>
  </View>
);

const Bubble = ({ message: { direction, body, templateId, attachments = [], buttons = [] } }) => {
  const [look, tone] =
    direction === "in"
      ? ["rounded-bl-[4px] bg-incoming", "text"]
      : ["rounded-br-[4px] bg-accent", "onAccent"];
  return (
    <View className={`max-w-[78%] gap-1 rounded-[20px] px-4 py-2.5 ${look}`}>
      {Boolean(templateId) && (
        <Text variant="caption" weight="bold" tone={tone}>
          {t("conversation.template")}
        </Text>
      )}
      {attachments.map(({ name }, index) => (
        <View key={index} className="flex-row items-center gap-1.5">
          <Icon as={Paperclip} size={15} tone={tone} />
          <Text tone={tone} weight="semibold" className="shrink">
            {name || t("conversation.attachment")}
          </Text>
        </View>
      ))}
      {Boolean(body) && (
        <Text selectable variant="message" tone={tone}>
          {body}
        </Text>
      )}
      {buttons.map(({ label, url }, index) => (
        <Pressable
          key={index}
          role="link"
          onPress={() => openLink(url)}
          className="min-h-[44px] flex-row items-center justify-center gap-2 border-t border-onAccent/20 active:opacity-60"
        >
          <Icon as={ExternalLink} size={15} tone={tone} />
          <Text tone={tone} weight="bold" className="shrink">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
};

const Outcome = ({ conversationId, message }) => {
  if (message.refusal) return <RefusedSend send={message} />;
  if (message.status === "failed")
    return <FailedReply conversationId={conversationId} message={message} />;
  return <Receipt message={message} />;
};

export const Message = memo(function Message({ conversationId, message }) {
  const { direction, body } = message;
  if (direction === "event") {
    return (
      <Text variant="caption" tone="muted" className="py-1 text-center">
        {body}
      </Text>
    );
  }
  return (
    <View className={`gap-1 ${direction === "in" ? "items-start" : "items-end"}`}>
      {direction === "note" ? <Note message={message} /> : <Bubble message={message} />}
      <Outcome conversationId={conversationId} message={message} />
    </View>
  );
});

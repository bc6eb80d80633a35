import Copy from "lucide-react-native/icons/copy";
import LayoutTemplate from "lucide-react-native/icons/layout-template";
import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import { View } from "react-native";
import { Button, IconButton } from "../../../components/Button";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { firstName, formatSpan } from "../../../i18n/format";
import { copyText } from "../copyText";
import { mailLink, openLink } from "../openLink";

const say = (key, values) => t(`conversation.composer.${key}`, values);

const Obstacle = ({ icon, reason, draft, children }) => (
  <View className="gap-2.5">
    <View className="flex-row items-center gap-2.5 px-1">
      <Icon as={icon} size={16} tone="muted" />
      <Text role="status" variant="small" tone="muted" className="flex-1">
        {reason}
      </Text>
    </View>
    {Boolean(draft) && (
      <View className="flex-row items-center rounded-field border border-border bg-surface pl-3.5">
        <View className="flex-1 py-2">
          <Text variant="caption" weight="semibold" tone="muted">
            {say("draftKept")}
          </Text>
          <Text tone="soft" numberOfLines={2}>
            {draft}
          </Text>
        </View>
        <IconButton
          label={say("copyDraft")}
          icon={Copy}
          size={18}
          tone="muted"
          onPress={() => copyText(draft)}
        />
      </View>
    )}
    <View className="flex-row items-center gap-2">{children}</View>
  </View>
);

/** In place of the message box while WhatsApp takes only templates. */
export const WindowClosed = ({ conversation, draft, onTemplate, noteButton }) => {
  const { contact, lastInboundAt } = conversation;
  const span = useClock((now) => lastInboundAt && formatSpan(now - Date.parse(lastInboundAt)));
  const reason = say(span ? "windowClosed" : "neverWrote", { name: firstName(contact.name), span });
  return (
    <Obstacle icon={Lock} reason={reason} draft={draft}>
      <Button
        label={say("chooseTemplate")}
        icon={LayoutTemplate}
        className="flex-1"
        onPress={onTemplate}
      />
      {noteButton}
    </Obstacle>
  );
};

/** In place of the message box in an email chat of a business that has no mailbox to send from. */
export const NoMailbox = ({ conversation: { details }, draft, noteButton }) => (
  <Obstacle icon={Mail} reason={say("noMailbox", { address: details.replyAddress })} draft={draft}>
    <Button
      kind="secondary"
      label={say("openMail")}
      className="flex-1"
      onPress={() => openLink(mailLink(details.replyAddress))}
    />
    <IconButton
      label={say("copyAddress")}
      icon={Copy}
      size={20}
      tone="muted"
      onPress={() => copyText(details.replyAddress)}
    />
    {noteButton}
  </Obstacle>
);

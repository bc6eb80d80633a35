import { memo } from "react";
import { Pressable, View } from "react-native";
import { Avatar } from "../../../components/Avatar";
import { Badge } from "../../../components/Badge";
import { WakeBadge, WindowBadge } from "../../../components/ChatBadges";
import { BackButton } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useBusiness } from "../../../hooks/useBusiness";
import { useOpenContact } from "../../../hooks/useOpenContact";
import { useMembers } from "../../../hooks/useResource";
import { useRoomy } from "../../../hooks/useWide";
import { t } from "../../../i18n";
import { firstName } from "../../../i18n/format";
import { ChatMenu } from "./ChatMenu";

const useAssigneeWords = ({ assigneeId, channel }) => {
  const { memberId } = useBusiness();
  const assignee = useMembers().data?.find(({ id }) => id === assigneeId);
  if (!assigneeId) return t("conversation.unassigned");
  // "Hand over" already says whose it is, and the window's badge needs the room.
  if (assigneeId === memberId) return channel !== "whatsapp" && t("conversation.withMe");
  return assignee && t("conversation.withTeammate", { name: firstName(assignee.displayName) });
};

/** The business, and whose chat it is. A long business name gives way first. */
const Place = ({ conversation }) => {
  const { businessName } = useBusiness();
  const assignee = useAssigneeWords(conversation);
  const look = { variant: "caption", tone: "muted", numberOfLines: 1 };
  return (
    <View className="max-w-full flex-row gap-1">
      <Text {...look} className="shrink">
        {businessName}
      </Text>
      {assignee && <Text {...look} className="max-w-[130px] shrink-0">{`· ${assignee}`}</Text>}
    </View>
  );
};

const Identity = ({ conversation, onPress }) => {
  const { contact, channel, status, snoozeUntil } = conversation;
  const roomy = useRoomy();
  return (
    <Pressable
      role="link"
      accessibilityHint={t("conversation.menu.contact")}
      onPress={onPress}
      className="flex-1 flex-row items-center gap-3 active:opacity-70"
    >
      {roomy && <Avatar name={contact.name} channel={channel} size={42} />}
      <View className="flex-1 py-1.5">
        <Text role="heading" variant="message" weight="bold" numberOfLines={1}>
          {contact.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-0.5">
          <Place conversation={conversation} />
          <WindowBadge conversation={conversation} />
          {status === "closed" && <Badge label={t("conversation.closed")} />}
          {status === "snoozed" && <WakeBadge time={snoozeUntil} />}
        </View>
      </View>
    </Pressable>
  );
};

export const ChatHeader = memo(function ChatHeader({ conversation, back }) {
  const open = useOpenContact();
  const openContact = () => open(conversation.contactId);
  return (
    <View className={`min-h-[60px] flex-row items-center gap-1 pr-1 ${back ? "pl-1" : "pl-4"}`}>
      {back && <BackButton />}
      {conversation && (
        <>
          <Identity conversation={conversation} onPress={openContact} />
          <ChatMenu conversation={conversation} back={back} onContact={openContact} />
        </>
      )}
    </View>
  );
});

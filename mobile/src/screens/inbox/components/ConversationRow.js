import { format } from "date-fns/format";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Eye from "lucide-react-native/icons/eye";
import User from "lucide-react-native/icons/user";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { Avatar } from "../../../components/Avatar";
import { Badge, CountBadge } from "../../../components/Badge";
import { WaitBadge, WindowBadge } from "../../../components/ChatBadges";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useBusiness } from "../../../hooks/useBusiness";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { firstName, formatClock, formatRecent } from "../../../i18n/format";

const prefixOf = ({ status, authorId, authorName }, memberId) => {
  if (status === "failed") return t("inbox.notSent");
  return authorId === memberId ? t("inbox.you") : authorName && firstName(authorName);
};

const Preview = ({ conversation: { lastMessage, match, unreadCount }, memberId }) => {
  const prefix = !match && lastMessage && prefixOf(lastMessage, memberId);
  return (
    <Text
      variant="small"
      tone={unreadCount > 0 ? "soft" : "muted"}
      numberOfLines={1}
      className="flex-1"
    >
      {prefix ? (
        <Text
          variant="small"
          tone={lastMessage.status === "failed" ? "danger" : "muted"}
        >{`${prefix}: `}</Text>
      ) : null}
      {match?.snippet ?? lastMessage?.body}
    </Text>
  );
};

const Assignee = ({ name }) => (
  <View
    role="img"
    aria-label={name ? t("inbox.assignedTo", { name }) : t("inbox.views.unassigned")}
  >
    {name ? (
      <Avatar name={name} size={24} />
    ) : (
      <View className="h-6 w-6 items-center justify-center rounded-full border border-dashed border-muted">
        <Icon as={User} size={12} tone="muted" />
      </View>
    )}
  </View>
);

export const ConversationRow = memo(function ConversationRow({
  conversation,
  assigneeName,
  onOpen,
}) {
  const { id, contact, channel, unreadCount, lastMessageAt, currentPageUrl, snoozeUntil } =
    conversation;
  const { memberId, waitTargetMinutes } = useBusiness();
  const time = useClock((now) => formatRecent(lastMessageAt, now));
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(id)}
      className="flex-row items-center gap-3 border-b border-divider px-4 py-3 active:bg-surface"
    >
      <Avatar name={contact.name} channel={channel} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text
            weight={unreadCount > 0 ? "bold" : "semibold"}
            tone={unreadCount > 0 ? "text" : "soft"}
            numberOfLines={1}
            className="flex-1"
          >
            {contact.name}
          </Text>
          <Text
            variant="caption"
            tone={unreadCount > 0 ? "accentText" : "muted"}
            aria-label={`${t(`common.channels.${channel}`)}, ${time}`}
          >
            {time}
          </Text>
        </View>
        <View className="min-h-[20px] flex-row items-center gap-2">
          <Preview conversation={conversation} memberId={memberId} />
          <CountBadge count={unreadCount} />
        </View>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 flex-row flex-wrap gap-1.5">
            {snoozeUntil && (
              <Badge
                icon={AlarmClock}
                label={t("inbox.wakes", {
                  day: format(snoozeUntil, "d MMM"),
                  time: formatClock(snoozeUntil),
                })}
              />
            )}
            <WaitBadge conversation={conversation} targetMinutes={waitTargetMinutes} />
            <WindowBadge conversation={conversation} />
            {currentPageUrl && (
              <Badge icon={Eye} tone="accentText" label={new URL(currentPageUrl).pathname} />
            )}
          </View>
          <Assignee name={assigneeName} />
        </View>
      </View>
    </Pressable>
  );
});

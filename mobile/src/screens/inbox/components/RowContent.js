import Check from "lucide-react-native/icons/check";
import User from "lucide-react-native/icons/user";
import { memo } from "react";
import { View } from "react-native";
import { Avatar } from "../../../components/Avatar";
import { CountBadge } from "../../../components/Badge";
import { Icon } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { formatRecent } from "../../../i18n/format";
import { usePreviewLine } from "../hooks/usePreviewLine";
import { Highlighted } from "./Highlighted";
import { RowBadges } from "./RowBadges";

const Preview = ({ conversation, query }) => {
  const { match, unreadCount } = conversation;
  const line = usePreviewLine(conversation);
  const { label, labelTone, text, tone } = match?.snippet ? { text: match.snippet } : line;
  return (
    <Text
      variant="small"
      tone={tone ?? (unreadCount > 0 ? "soft" : "muted")}
      numberOfLines={match ? 2 : 1}
      className="flex-1"
    >
      {Boolean(label) && <Text variant="small" tone={labelTone}>{`${label}: `}</Text>}
      <Highlighted text={text} query={match && query} />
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

const Time = ({ conversation: { channel, lastMessageAt, match, unreadCount } }) => {
  const time = useClock((now) => formatRecent(match?.createdAt ?? lastMessageAt, now));
  return (
    <Text
      variant="caption"
      tone={unreadCount > 0 ? "accentText" : "muted"}
      aria-label={`${t(`common.channels.${channel}`)}, ${time}`}
    >
      {time}
    </Text>
  );
};

const Tick = ({ checked }) => (
  <View
    className={`h-12 w-12 items-center justify-center rounded-full ${checked ? "bg-accent" : "border-2 border-muted"}`}
  >
    {checked && <Icon as={Check} size={24} tone="onAccent" strokeWidth={3} />}
  </View>
);

/** What a row shows. `checked` is undefined unless chats are being selected. */
export const RowContent = memo(function RowContent({ conversation, assigneeName, query, checked }) {
  const { contact, channel, unreadCount } = conversation;
  const unread = unreadCount > 0;
  return (
    // A browser never reports the end of a touch whose element has gone, as a badge may.
    <View className="pointer-events-none flex-row items-center gap-3 px-4 py-3">
      {checked === undefined ? (
        <Avatar name={contact.name} channel={channel} />
      ) : (
        <Tick checked={checked} />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text
            weight={unread ? "bold" : "semibold"}
            tone={unread ? "text" : "soft"}
            numberOfLines={1}
            className="flex-1"
          >
            <Highlighted text={contact.name} query={query} />
          </Text>
          <Time conversation={conversation} />
        </View>
        <View className="min-h-[20px] flex-row items-center gap-2">
          <Preview conversation={conversation} query={query} />
          {unread && (
            <View role="img" aria-label={t("inbox.unread", { count: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <RowBadges conversation={conversation} amongAll={Boolean(query)} />
          <Assignee name={assigneeName} />
        </View>
      </View>
    </View>
  );
});

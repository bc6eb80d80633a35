import { Pressable, View } from "react-native";
import { Avatar } from "../../../components/Avatar";
import { Text } from "../../../components/Text";
import { useClock } from "../../../hooks/useClock";
import { formatRecent } from "../../../i18n/format";
import { SourceBadge } from "./SourceBadge";

export const TicketRow = ({ ticket, onOpen }) => {
  const { id, contact, channel, source, subject, body, createdAt } = ticket;
  const time = useClock((now) => formatRecent(createdAt, now));
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(id)}
      className="flex-row items-center gap-3 border-b border-divider px-4 py-3 active:bg-surface"
    >
      <Avatar name={contact.name} channel={channel} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Text weight="semibold" numberOfLines={1} className="flex-1">
            {subject}
          </Text>
          <Text variant="caption" tone="muted">
            {time}
          </Text>
        </View>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {body ? `${contact.name} · ${body}` : contact.name}
        </Text>
        <View className="flex-row">
          <SourceBadge source={source} />
        </View>
      </View>
    </Pressable>
  );
};

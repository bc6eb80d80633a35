import { isSameDay } from "date-fns/isSameDay";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { FlatList, View } from "react-native";
import { EmptyState } from "../../../components/EmptyState";
import { QueryState } from "../../../components/QueryState";
import { ListSkeleton } from "../../../components/Skeleton";
import { Text } from "../../../components/Text";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { formatDay } from "../../../i18n/format";
import { Message } from "./Message";

const DaySeparator = ({ time }) => (
  <Text variant="caption" tone="muted" className="py-2 text-center">
    {useClock((now) => formatDay(time, now))}
  </Text>
);

export const Thread = ({ conversationId, thread: { query, messages } }) => {
  const renderItem = ({ item, index }) => {
    const older = messages[index + 1];
    return (
      <View className="px-4 py-1">
        {!(older && isSameDay(older.createdAt, item.createdAt)) && (
          <DaySeparator time={item.createdAt} />
        )}
        <Message conversationId={conversationId} message={item} />
      </View>
    );
  };
  return (
    <View className="flex-1 overflow-hidden">
      {messages.length === 0 ? (
        <QueryState query={query}>
          {() => <EmptyState icon={MessageCircle} title={t("conversation.empty")} />}
        </QueryState>
      ) : (
        <FlatList
          inverted
          data={messages}
          keyExtractor={({ clientId, id }) => clientId ?? id}
          renderItem={renderItem}
          initialNumToRender={20}
          tabIndex={0}
          contentContainerStyle={{ paddingVertical: 8 }}
          keyboardShouldPersistTaps="handled"
          onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
          ListFooterComponent={query.isFetchingNextPage ? <ListSkeleton rows={1} /> : null}
        />
      )}
    </View>
  );
};

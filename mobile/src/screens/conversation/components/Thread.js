import { isSameDay } from "date-fns/isSameDay";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { memo, useEffect, useRef } from "react";
import { FlatList, Platform, useWindowDimensions, View } from "react-native";
import { Button } from "../../../components/Button";
import { Chip } from "../../../components/Chip";
import { EmptyState } from "../../../components/EmptyState";
import { QueryState } from "../../../components/QueryState";
import { ListSkeleton } from "../../../components/Skeleton";
import { Text } from "../../../components/Text";
import { ListCell } from "../../../device/ListCell";
import { useHeldScroll } from "../../../device/useHeldScroll";
import { useClock } from "../../../hooks/useClock";
import { t } from "../../../i18n";
import { formatDay } from "../../../i18n/format";
import { Message } from "../messages/Message";

// Within this of the newest message, the reader is still following the chat.
const END_ZONE = 60;

// A one-line message with its time. Rows beyond a screenful of those wait for the next frame.
const SHORTEST_ROW = 72;

// The composer could not follow iOS's "interactive" keyboard, which reports only where it ends.
// In a browser, "on-drag" would also close the keyboard whenever the list moves by itself.
const KEYBOARD_DISMISS = Platform.select({ native: "on-drag" });

const keyOf = ({ clientId, id }) => clientId ?? id;

const DaySeparator = ({ time }) => (
  <Text variant="caption" tone="muted" className="py-2.5 text-center">
    {useClock((now) => formatDay(time, now))}
  </Text>
);

const Row = memo(function Row({ message, startsDay, marked }) {
  return (
    <View>
      {startsDay && <DaySeparator time={message.createdAt} />}
      {marked ? (
        <View
          role="group"
          aria-label={t("conversation.markedMessage")}
          className="border-l-4 border-accentText bg-accent/10 py-2 pl-3 pr-4"
        >
          <Message message={message} />
        </View>
      ) : (
        <View className="px-4 py-1">
          <Message message={message} />
        </View>
      )}
    </View>
  );
});

/** Scrolling loads them. The button is for when that failed, or met another request. */
const Older = ({ query }) => {
  if (query.isFetchingNextPage) return <ListSkeleton rows={1} />;
  if (!query.hasNextPage) return null;
  return (
    <Button kind="link" label={t("conversation.loadOlder")} onPress={() => query.fetchNextPage()} />
  );
};

/** Inverted, so that offset 0 is the newest message and older pages never move it. */
const MessageList = ({ thread: { query, markedId }, reading: { messages, paused, setAtEnd } }) => {
  const list = useRef(null);
  const laidOut = useRef(false);
  const { height: screenHeight } = useWindowDimensions();
  const heldScroll = useHeldScroll(list, paused);

  useEffect(() => {
    if (!paused) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [paused]);

  const renderItem = ({ item, index }) => {
    const older = messages[index + 1];
    return (
      <Row
        message={item}
        startsDay={!(older && isSameDay(older.createdAt, item.createdAt))}
        marked={Boolean(markedId) && item.id === markedId}
      />
    );
  };

  return (
    <FlatList
      ref={list}
      inverted
      role="log"
      aria-label={t("conversation.messages")}
      aria-live="off"
      tabIndex={0}
      data={messages}
      keyExtractor={keyOf}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      // These stay drawn. While paused, newer rows join at the start and push those in view along.
      initialNumToRender={(paused ? 2 : 1) * Math.ceil(screenHeight / SHORTEST_ROW)}
      windowSize={11}
      contentContainerStyle={{ paddingVertical: 8 }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => setAtEnd(nativeEvent.contentOffset.y <= END_ZONE)}
      onContentSizeChange={(_, height) => {
        // No scroll event says so for a list that has just appeared, or is too short to scroll.
        if (!laidOut.current || height < screenHeight / 2) setAtEnd(true);
        laidOut.current = true;
      }}
      onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
      ListFooterComponent={<Older query={query} />}
      {...heldScroll}
    />
  );
};

const LatestPill = ({ reading: { newCount: count, showLatest } }) => (
  <View aria-live="polite" className={`absolute bottom-1 ${count > 0 ? "self-center" : "right-3"}`}>
    <Chip
      icon={ArrowDown}
      iconOnly={count === 0}
      selected={count > 0}
      label={t(count > 0 ? "conversation.newMessages" : "conversation.toLatest", { count })}
      onPress={showLatest}
    />
  </View>
);

export const Thread = ({ thread, reading }) => (
  <View className="flex-1 overflow-hidden">
    {reading.messages.length === 0 ? (
      <QueryState query={thread.query}>
        {() => <EmptyState icon={MessageCircle} title={t("conversation.empty")} />}
      </QueryState>
    ) : (
      <MessageList key={reading.jumps} thread={thread} reading={reading} />
    )}
    {reading.paused && <LatestPill reading={reading} />}
  </View>
);

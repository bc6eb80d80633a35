import { useMemo, useState } from "react";
import { View } from "react-native";
import { QueryList } from "../../../components/QueryList";
import { useNameOf } from "../hooks/useNameOf";
import { useStillRows } from "../hooks/useStillRows";
import { ConversationRow } from "./ConversationRow";
import { InboxEmpty } from "./InboxEmpty";

export const ConversationList = ({ inbox, selection, currentId, onOpen: open, onAct: act }) => {
  const { rows, swipedId, onSwipe: swipe, onRest: rest, touch } = useStillRows(inbox.list.data);
  const [scrollEnabled, scrollable] = useState(true);
  const nameOf = useNameOf();
  const { toggle } = selection;
  const on = useMemo(
    () => ({
      open: (chat) => {
        swipe(null);
        open(chat);
      },
      act: (...action) => {
        // The row may leave the list before it can give scrolling back.
        scrollable(true);
        act(...action);
      },
      ...{ toggle, swipe, rest, scrollable },
    }),
    [open, act, toggle, swipe, rest],
  );

  return (
    <View className="flex-1" {...touch}>
      <QueryList
        query={{ ...inbox.list, data: rows, refetch: inbox.refresh }}
        renderRow={(chat) => (
          <ConversationRow
            conversation={chat}
            assigneeName={chat.assigneeId && nameOf(chat.assigneeId)}
            query={inbox.q}
            checked={selection.active ? selection.has(chat.id) : undefined}
            current={chat.id === currentId}
            aside={chat.id === swipedId}
            on={on}
          />
        )}
        empty={<InboxEmpty inbox={inbox} />}
        scrollEnabled={scrollEnabled}
        onScrollBeginDrag={() => swipe(null)}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        windowSize={5}
      />
    </View>
  );
};

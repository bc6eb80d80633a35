import { useQueryClient } from "@tanstack/react-query";
import { memo, useCallback } from "react";
import { View } from "react-native";
import { primeConversation } from "../../api/inbox/cache";
import { Kept } from "../../components/Kept";
import { NotificationOffer } from "../../components/notifications/NotificationOffer";
import { SearchField } from "../../components/SearchField";
import { Text } from "../../components/Text";
import { t } from "../../i18n";
import { ChoiceSheet } from "./components/ChoiceSheet";
import { ConversationList } from "./components/ConversationList";
import { ActiveFilters, FilterButton } from "./components/Filters";
import { AwayBanner, InboxMenu } from "./components/InboxMenu";
import { SelectionBar } from "./components/SelectionBar";
import { ViewTabs } from "./components/ViewTabs";
import { useInbox } from "./hooks/useInbox";
import { useListActions } from "./hooks/useListActions";
import { useSelection } from "./hooks/useSelection";

const Finder = ({ inbox: { view, counts, filters, typed, q, ...inbox } }) => (
  <>
    <View className="px-4 pb-2.5">
      <SearchField
        label={t("inbox.search")}
        value={typed}
        onChange={inbox.type}
        end={<FilterButton filters={filters} onChange={inbox.chooseFilters} />}
      />
    </View>
    {q ? (
      <Text variant="caption" tone="muted" className="px-5 pb-1">
        {t("inbox.searchScope")}
      </Text>
    ) : (
      <ViewTabs
        current={view}
        counts={counts}
        assignee={filters.assignee}
        onChoose={inbox.chooseView}
      />
    )}
  </>
);

/**
 * `onOpen({ businessId, conversationId, messageId })` shows a chat. Beside an open chat, `currentId`
 * is its id, and `onPutAway(ids)` asks for any of those chats to be hidden.
 */
export const InboxScreen = memo(function InboxScreen({
  header: Header,
  currentId,
  onOpen,
  onPutAway,
}) {
  const queryClient = useQueryClient();
  const inbox = useInbox();
  const selection = useSelection(inbox.list.data);
  const stopSelecting = selection.stop;
  const { act, asking, stopAsking } = useListActions(
    useCallback(
      (action, chats) => {
        stopSelecting();
        // A chat that stayed in sight would be read again at once.
        if (action === "markUnread") onPutAway(chats.map(({ id }) => id));
      },
      [stopSelecting, onPutAway],
    ),
  );
  const open = useCallback(
    (chat) => {
      primeConversation(queryClient, chat);
      const { businessId, id: conversationId, match } = chat;
      onOpen({ businessId, conversationId, messageId: match?.messageId });
    },
    [queryClient, onOpen],
  );

  return (
    <>
      <Header end={<InboxMenu onSelect={selection.start} onRefresh={inbox.refresh} />} />
      <AwayBanner />
      <NotificationOffer />
      {selection.active ? (
        <SelectionBar selection={selection} onAct={act} />
      ) : (
        <Finder inbox={inbox} />
      )}
      <ActiveFilters filters={inbox.filters} onChange={inbox.chooseFilters} />
      <Kept name={inbox.q ? "search" : inbox.view}>
        <ConversationList
          key={JSON.stringify([inbox.q, inbox.filters])}
          inbox={inbox}
          selection={selection}
          currentId={currentId}
          onOpen={open}
          onAct={act}
        />
      </Kept>
      {asking && <ChoiceSheet {...asking} onAct={act} onClose={stopAsking} />}
    </>
  );
});

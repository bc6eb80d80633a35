import { useNavigation } from "@react-navigation/native";
import Inbox from "lucide-react-native/icons/inbox";
import { useCallback } from "react";
import { View } from "react-native";
import { EmptyState } from "../../components/EmptyState";
import { QueryList } from "../../components/QueryList";
import { SearchField } from "../../components/SearchField";
import { useBusiness } from "../../hooks/useBusiness";
import { useMembers } from "../../hooks/useResource";
import { t } from "../../i18n";
import { ConversationRow } from "./components/ConversationRow";
import { ViewTabs } from "./components/ViewTabs";
import { useInbox } from "./hooks/useInbox";

export const InboxScreen = () => {
  const navigation = useNavigation();
  const { businessId } = useBusiness();
  const { view, chooseView, counts, list, typed, setTyped, searching } = useInbox();
  const members = useMembers().data;
  const showing = searching ? "search" : view;
  const open = useCallback(
    (conversationId) => navigation.navigate("Conversation", { businessId, conversationId }),
    [navigation, businessId],
  );

  return (
    <>
      <View className="px-4 pb-2.5">
        <SearchField label={t("inbox.search")} value={typed} onChange={setTyped} />
      </View>
      {!searching && <ViewTabs current={view} counts={counts} onChoose={chooseView} />}
      <QueryList
        key={`${businessId} ${showing}`}
        query={list}
        renderRow={(row) => (
          <ConversationRow
            conversation={row}
            assigneeName={members?.find(({ id }) => id === row.assigneeId)?.displayName}
            onOpen={open}
          />
        )}
        empty={
          <EmptyState
            icon={Inbox}
            title={t(`inbox.empty.${showing}.title`)}
            hint={t(`inbox.empty.${showing}.hint`)}
          />
        }
      />
    </>
  );
};

import { useCallback, useState } from "react";
import { View } from "react-native";
import { Screen } from "../components/Screen";
import { useBusiness } from "../hooks/useBusiness";
import { useWide } from "../hooks/useWide";
import { ConversationPane } from "../screens/conversation/ConversationPane";
import { NoChatOpen } from "../screens/inbox/components/NoChatOpen";
import { InboxScreen } from "../screens/inbox/InboxScreen";
import { BusinessHeader } from "../screens/switcher/BusinessHeader";

const Panes = ({ businessId, navigation }) => {
  const wide = useWide();
  const [beside, setBeside] = useState(null);
  const open = useCallback(
    (chat) =>
      wide ? setBeside(chat) : navigation.navigate("Conversation", { businessId, ...chat }),
    [wide, navigation, businessId],
  );
  const putAway = useCallback(
    (ids) => setBeside((chat) => (ids.includes(chat?.conversationId) ? null : chat)),
    [],
  );

  return (
    <Screen full={wide}>
      <View className="flex-1 flex-row">
        <View className={wide ? "w-[400px] border-r border-border" : "flex-1"}>
          <InboxScreen
            header={BusinessHeader}
            currentId={wide ? beside?.conversationId : undefined}
            onOpen={open}
            onPutAway={putAway}
          />
        </View>
        {wide && (
          <View className="flex-1">
            {beside ? <ConversationPane {...beside} enterSends /> : <NoChatOpen />}
          </View>
        )}
      </View>
    </Screen>
  );
};

/** The list, and on a wide screen the open chat beside it. Nothing carries over between businesses. */
export const InboxRoute = ({ navigation }) => {
  const { businessId } = useBusiness();
  return <Panes key={businessId} businessId={businessId} navigation={navigation} />;
};

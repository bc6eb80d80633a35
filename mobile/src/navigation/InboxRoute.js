import { useCallback, useState } from "react";
import { View } from "react-native";
import { Kept } from "../components/Kept";
import { Screen } from "../components/Screen";
import { useBusiness } from "../hooks/useBusiness";
import { useWide } from "../hooks/useWide";
import { ConversationPane } from "../screens/conversation/ConversationPane";
import { NoChatOpen } from "../screens/inbox/components/NoChatOpen";
import { InboxScreen } from "../screens/inbox/InboxScreen";
import { BusinessHeader } from "../screens/switcher/BusinessHeader";
import { PinnedBusiness } from "./BusinessScope";

/** Each business's own list, and on a wide screen the open chat beside it. */
export const InboxRoute = ({ navigation }) => {
  const { businessId } = useBusiness();
  const wide = useWide();
  const [beside, setBeside] = useState(null);
  if (beside && beside.businessId !== businessId) setBeside(null);
  const open = useCallback(
    (chat) => (wide ? setBeside(chat) : navigation.navigate("Conversation", chat)),
    [wide, navigation],
  );
  const putAway = useCallback(
    (ids) => setBeside((chat) => (ids.includes(chat?.conversationId) ? null : chat)),
    [],
  );

  return (
    <Screen full={wide}>
      <View className="flex-1 flex-row">
        <View className={wide ? "w-[400px] border-r border-border" : "flex-1"}>
          <Kept name={businessId}>
            <PinnedBusiness businessId={businessId}>
              <InboxScreen
                header={BusinessHeader}
                currentId={wide ? beside?.conversationId : undefined}
                onOpen={open}
                onPutAway={putAway}
              />
            </PinnedBusiness>
          </Kept>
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

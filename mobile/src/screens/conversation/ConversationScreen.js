import { Screen } from "../../components/Screen";
import { useWide } from "../../hooks/useWide";
import { ConversationPane } from "./ConversationPane";

export const ConversationScreen = ({ route: { params } }) => (
  <Screen>
    <ConversationPane
      conversationId={params.conversationId}
      messageId={params.messageId}
      enterSends={useWide()}
      back
    />
  </Screen>
);

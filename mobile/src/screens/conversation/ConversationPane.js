import { useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { conversationQuery } from "../../api/inbox/cache";
import { QueryState } from "../../components/QueryState";
import { useBusiness } from "../../hooks/useBusiness";
import { ChatContext } from "./ChatContext";
import { ActionBar } from "./components/ActionBar";
import { Banners } from "./components/Banners";
import { ChatHeader } from "./components/ChatHeader";
import { PresenceLine } from "./components/PresenceLine";
import { Thread } from "./components/Thread";
import { Composer } from "./composer/Composer";
import { useMarkRead } from "./hooks/useMarkRead";
import { useReading } from "./hooks/useReading";
import { useThread } from "./hooks/useThread";
import { MessageSheet } from "./messages/MessageSheet";

// Below this height, at the usual text size, writing needs the room of the actions and banners.
const CRAMPED_HEIGHT = 340;

const Chat = ({ conversation, thread, enterSends, fullScreen }) => {
  const { id: conversationId, contact } = conversation;
  const reading = useReading(conversation, thread);
  const [direction, setDirection] = useState("out");
  const [inspected, inspect] = useState(null);
  const [writing, setWriting] = useState(false);
  const [short, setShort] = useState(false);
  const { fontScale } = useWindowDimensions();
  const chat = useMemo(
    () => ({ conversationId, contactName: contact.name, setDirection, inspect }),
    [conversationId, contact.name],
  );
  useMarkRead(conversation, reading.lastSeenMessageId);

  return (
    <ChatContext.Provider value={chat}>
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) =>
          setShort(nativeEvent.layout.height < CRAMPED_HEIGHT * fontScale)
        }
      >
        {!(writing && short) && (
          <>
            <ActionBar conversation={conversation} reading={reading} />
            <Banners conversation={conversation} />
          </>
        )}
        <Thread thread={thread} reading={reading} />
        <PresenceLine conversationId={conversationId} />
        <Composer
          conversation={conversation}
          reading={reading}
          direction={direction}
          enterSends={enterSends}
          aboveHomeBar={fullScreen}
          onWriting={setWriting}
        />
      </View>
      {inspected && <MessageSheet message={inspected} onClose={() => inspect(null)} />}
    </ChatContext.Provider>
  );
};

const Pane = ({ conversationId, messageId, enterSends, back }) => {
  const query = useQuery(conversationQuery(useBusiness(), conversationId));
  const thread = useThread(conversationId, messageId);
  return (
    <>
      <ChatHeader conversation={query.data} back={back} />
      <QueryState query={query}>
        {(conversation) => (
          <Chat
            conversation={conversation}
            thread={thread}
            enterSends={enterSends}
            fullScreen={back}
          />
        )}
      </QueryState>
    </>
  );
};

/** One chat, filling its parent, at `messageId` if one is named. With `back` it is a whole screen. */
export const ConversationPane = (props) => (
  <Pane key={`${props.conversationId} ${props.messageId}`} {...props} />
);

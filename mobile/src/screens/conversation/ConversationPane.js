import { useQuery } from "@tanstack/react-query";
import { conversationQuery } from "../../api/inbox/cache";
import { QueryState } from "../../components/QueryState";
import { useBusiness } from "../../hooks/useBusiness";
import { ActionBar } from "./components/ActionBar";
import { ChatHeader } from "./components/ChatHeader";
import { Composer } from "./components/Composer";
import { PageBanner } from "./components/PageBanner";
import { Thread } from "./components/Thread";
import { useMarkRead } from "./hooks/useMarkRead";
import { useThread } from "./hooks/useThread";

const Conversation = ({ conversationId, back }) => {
  const query = useQuery(conversationQuery(useBusiness(), conversationId));
  const thread = useThread(conversationId);
  const { lastSeenMessageId } = thread;
  useMarkRead(query.data, lastSeenMessageId);
  return (
    <>
      <ChatHeader conversation={query.data} back={back} />
      <QueryState query={query}>
        {(conversation) => (
          <>
            <ActionBar conversation={conversation} lastSeenMessageId={lastSeenMessageId} />
            <PageBanner conversation={conversation} />
            <Thread conversationId={conversationId} thread={thread} />
            <Composer conversation={conversation} lastSeenMessageId={lastSeenMessageId} />
          </>
        )}
      </QueryState>
    </>
  );
};

/** One chat, filling its parent. */
export const ConversationPane = (props) => <Conversation key={props.conversationId} {...props} />;

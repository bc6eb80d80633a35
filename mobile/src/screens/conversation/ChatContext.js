import { createContext, useContext } from "react";

export const ChatContext = createContext(null);

/**
 * What a message needs of its chat: `{ conversationId, contactName, setDirection, inspect }`.
 * It holds nothing that changes with each message, so that rows are not drawn again.
 */
export const useChat = () => useContext(ChatContext);

import { useIsFocused } from "@react-navigation/native";
import { focusManager, useQueryClient } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { putConversation } from "../../../api/inbox/cache";
import { useBusiness } from "../../../hooks/useBusiness";
import { useOnline } from "../../../hooks/useOnline";

/** Clears the unread count of my own or an unassigned chat while it is being looked at. */
export const useMarkRead = (conversation, lastSeenMessageId) => {
  const { api, memberId } = useBusiness();
  const queryClient = useQueryClient();
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [onTop, online] = [useIsFocused(), useOnline()];
  const { id, unreadCount, assigneeId } = conversation ?? {};
  const due =
    inForeground && onTop && online && unreadCount > 0 && (assigneeId ?? memberId) === memberId;

  useEffect(() => {
    if (!due || !lastSeenMessageId) return;
    api.post(`/conversations/${id}/read`, { lastSeenMessageId }).then(
      (read) => putConversation(queryClient, read),
      // The chat stays unread, which loses nothing.
      () => {},
    );
  }, [due, id, lastSeenMessageId, api, queryClient]);
};

import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import { putConversation } from "../../../api/inbox/cache";
import { useBusiness } from "../../../hooks/useBusiness";
import { useOnline } from "../../../hooks/useOnline";
import { useInView } from "./useInView";

/** Clears the unread count of my own or an unassigned chat while it is being looked at. */
export const useMarkRead = ({ id, unreadCount, assigneeId, lastSeq }, lastSeenMessageId) => {
  const { api, memberId } = useBusiness();
  const queryClient = useQueryClient();
  const readAtSeq = useRef(null);
  const [inView, online] = [useInView(), useOnline()];
  const mayRead = inView && online && (assigneeId ?? memberId) === memberId;

  useEffect(() => {
    if (unreadCount === 0) readAtSeq.current = lastSeq;
    // Unread again with nothing new in it: someone marked it so on purpose.
    if (!mayRead || !lastSeenMessageId || readAtSeq.current === lastSeq) return;
    api.post(`/conversations/${id}/read`, { lastSeenMessageId }).then(
      (read) => putConversation(queryClient, read),
      // The chat stays unread, which loses nothing.
      () => {},
    );
  }, [mayRead, id, unreadCount, lastSeq, lastSeenMessageId, api, queryClient]);
};

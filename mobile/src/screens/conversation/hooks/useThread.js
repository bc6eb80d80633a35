import { useInfiniteQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";
import { shallowEqual, useSelector } from "react-redux";
import { forgetOlderPages, messagesIn, threadQuery } from "../../../api/thread/cache";
import { useBusiness } from "../../../hooks/useBusiness";
import { selectSends } from "../../../store/outbox";

/**
 * A chat's `stored` messages and those still `unsent` in the outbox, each newest first. With a
 * `messageId` they are those around it, until `leaveExcerpt`.
 */
export const useThread = (conversationId, messageId) => {
  const business = useBusiness();
  const queryClient = useQueryClient();
  const [around, setAround] = useState(messageId);
  const query = useInfiniteQuery(threadQuery(business, conversationId, around));
  const { data } = query;
  // Offline, or with a link to a message that is gone, the latest ones are better than none.
  if (around && !data && (query.isError || query.isPaused)) setAround(undefined);

  const { businessId } = business;
  useEffect(
    () => () => forgetOlderPages(queryClient, businessId, conversationId),
    [queryClient, businessId, conversationId],
  );

  const stored = useMemo(() => (data ? messagesIn(data) : []), [data]);
  const sends = useSelector(
    (state) => selectSends(state).filter((send) => send.conversationId === conversationId),
    shallowEqual,
  );
  const unsent = useMemo(() => {
    const storedIds = new Set(stored.map(({ clientId }) => clientId));
    return sends
      .filter(({ clientId }) => !storedIds.has(clientId))
      .map((send) => ({ ...send, status: "queued" }))
      .reverse();
  }, [stored, sends]);

  return { query, stored, unsent, markedId: messageId, leaveExcerpt: () => setAround(undefined) };
};

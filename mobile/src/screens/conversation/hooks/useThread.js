import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useSelector } from "react-redux";
import { compareInThread } from "#core/messages";
import { threadQuery } from "../../../api/thread/cache";
import { useBusiness } from "../../../hooks/useBusiness";
import { selectSends } from "../../../store/outbox";

const newestFirst = ({ pages }) => {
  // A message that an event put on the first page can come again on an older one.
  const byId = new Map(pages.flatMap(({ items }) => items.map((item) => [item.id, item])));
  return [...byId.values()].sort((a, b) => compareInThread(b, a));
};

/** A chat's messages, newest first, led by those that are still in the outbox. */
export const useThread = (conversationId) => {
  const query = useInfiniteQuery({
    ...threadQuery(useBusiness(), conversationId),
    select: newestFirst,
  });
  const sends = useSelector(selectSends);
  const { data } = query;
  const derived = useMemo(() => {
    const stored = data ?? [];
    const storedIds = new Set(stored.map(({ clientId }) => clientId));
    const unsent = sends
      .filter((send) => send.conversationId === conversationId && !storedIds.has(send.clientId))
      .map((send) => ({ ...send, status: "queued" }))
      .reverse();
    // A late message is placed by its time, so the last one stored need not be at the bottom.
    const lastSeen = stored.reduce((last, next) => (next.seq > last.seq ? next : last), stored[0]);
    return { messages: [...unsent, ...stored], lastSeenMessageId: lastSeen?.id ?? null };
  }, [data, sends, conversationId]);
  return { query, ...derived };
};

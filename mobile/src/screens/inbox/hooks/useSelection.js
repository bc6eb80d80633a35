import { useCallback, useState } from "react";
import { LIMITS } from "#core/limits";

const MOST = LIMITS.bulkConversations;

/**
 * The chosen rows, each kept as it was when chosen: a chat in which the customer has written since
 * must not be closed with the rest.
 */
export const useSelection = (rows = []) => {
  const [picked, setPicked] = useState(null);
  const active = picked !== null;
  const stop = useCallback(() => setPicked(null), []);

  const toggle = useCallback(
    (chat) =>
      setPicked((earlier) => {
        const next = new Map(earlier);
        if (!next.delete(chat.id) && next.size < MOST) next.set(chat.id, chat);
        return next;
      }),
    [],
  );

  return {
    active,
    full: picked?.size === MOST,
    chats: active ? rows.flatMap(({ id }) => picked.get(id) ?? []) : [],
    has: (id) => Boolean(picked?.has(id)),
    start: () => setPicked(new Map()),
    pickAll: () => setPicked(new Map(rows.slice(0, MOST).map((chat) => [chat.id, chat]))),
    toggle,
    stop,
  };
};

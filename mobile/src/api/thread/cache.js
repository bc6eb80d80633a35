import { compareInThread } from "#core/messages";
import { businessKey } from "../keys";

const PAGE_SIZE = 50;

const latestKey = (businessId, conversationId) => businessKey(businessId, "thread", conversationId);

const excerptKey = (businessId, ...rest) => businessKey(businessId, "threadExcerpt", ...rest);

/** A chat's latest messages or, with `around`, an excerpt about that message. Pages lead both ways. */
export const threadQuery = ({ api, businessId }, conversationId, around) => ({
  ...(around
    ? { queryKey: excerptKey(businessId, conversationId, around), gcTime: 0 }
    : { queryKey: latestKey(businessId, conversationId) }),
  queryFn: ({ pageParam: cursor }) =>
    api.get(`/conversations/${conversationId}/messages`, { around, cursor, limit: PAGE_SIZE }),
  initialPageParam: undefined,
  getNextPageParam: ({ nextCursor }) => nextCursor,
  getPreviousPageParam: ({ previousCursor }) => previousCursor,
  // It compares by position, so each new message would copy all the others and redraw their rows.
  structuralSharing: false,
});

/** Every loaded message once, newest first. */
export const messagesIn = ({ pages }) => {
  const byId = new Map();
  // A message that an event put on the first page can come again on an older one.
  for (const message of pages.flatMap(({ items }) => items)) {
    if (!(byId.get(message.id)?.revision > message.revision)) byId.set(message.id, message);
  }
  return [...byId.values()].sort((a, b) => compareInThread(b, a));
};

const precedes = (message, { pages }) => {
  const { items, nextCursor } = pages.at(-1);
  return Boolean(nextCursor) && items.every((item) => compareInThread(message, item) < 0);
};

const withMessage = (thread, message) => {
  const isSame = ({ id }) => id === message.id;
  const home = thread.pages.find(({ items }) => items.some(isSame));
  if (home?.items.find(isSame).revision >= message.revision) return thread;
  const [first] = thread.pages;
  // Unloaded messages lie between an excerpt and a new one, or between a page and an old one's tick.
  const isBeyond = first.previousCursor || (message.revision > 0 && precedes(message, thread));
  if (!home && isBeyond) return thread;
  const target = home ?? first;
  const items = [message, ...target.items.filter((item) => !isSame(item))];
  return {
    ...thread,
    pages: thread.pages.map((page) => (page === target ? { ...page, items } : page)),
  };
};

const patch = (queryClient, query, change) => {
  const { data, isInvalidated } = query.state;
  const changed = data && change(data);
  if (changed === data) return;
  queryClient.setQueryData(query.queryKey, changed);
  // Writing marks a query fresh, but a patch does not fill a gap in the events.
  if (isInvalidated) query.invalidate();
};

/** Puts a message in its thread, wherever that is cached and holds no later revision of it. */
export const putMessage = (queryClient, { businessId, conversationId, message }) => {
  const cached = [latestKey, excerptKey].flatMap((keyOf) =>
    queryClient.getQueryCache().findAll({ queryKey: keyOf(businessId, conversationId) }),
  );
  for (const query of cached) {
    const put = () => patch(queryClient, query, (thread) => withMessage(thread, message));
    put();
    // A response that is on its way may have been read before this message was written.
    if (query.state.fetchStatus === "fetching") query.promise?.then(put, () => {});
  }
};

/** Catching up fetches every cached page again, so a chat that nobody is reading keeps only one. */
export const forgetOlderPages = (queryClient, businessId, conversationId) => {
  const query = queryClient
    .getQueryCache()
    .find({ queryKey: latestKey(businessId, conversationId) });
  if (!query || query.getObserversCount() > 0) return;
  patch(queryClient, query, (thread) =>
    thread.pages.length > 1
      ? { pages: thread.pages.slice(0, 1), pageParams: thread.pageParams.slice(0, 1) }
      : thread,
  );
};

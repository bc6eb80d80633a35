import { businessKey } from "../keys";

const PAGE_SIZE = 50;

const threadKey = (businessId, conversationId) => businessKey(businessId, "thread", conversationId);

export const threadQuery = ({ api, businessId }, conversationId) => ({
  queryKey: threadKey(businessId, conversationId),
  queryFn: ({ pageParam: cursor }) =>
    api.get(`/conversations/${conversationId}/messages`, { cursor, limit: PAGE_SIZE }),
  initialPageParam: undefined,
  getNextPageParam: ({ nextCursor }) => nextCursor,
});

const withMessage = (thread, message) => {
  const isSame = ({ id }) => id === message.id;
  const home = thread.pages.find(({ items }) => items.some(isSame));
  if (home?.items.find(isSame).revision >= message.revision) return thread;
  const target = home ?? thread.pages[0];
  const items = [message, ...target.items.filter((item) => !isSame(item))];
  return {
    ...thread,
    pages: thread.pages.map((page) => (page === target ? { ...page, items } : page)),
  };
};

/** Puts a message in its thread, if that is cached and holds no later revision of it. */
export const putMessage = (queryClient, { businessId, conversationId, message }) => {
  const query = queryClient
    .getQueryCache()
    .find({ queryKey: threadKey(businessId, conversationId) });
  if (!query) return;
  const put = () => {
    const { data, isInvalidated } = query.state;
    if (!data) return;
    queryClient.setQueryData(query.queryKey, withMessage(data, message));
    // Writing marks a query fresh, but one message does not fill a gap in the events.
    if (isInvalidated) query.invalidate();
  };
  put();
  // A response that is on its way may have been read before this message was written.
  if (query.state.fetchStatus === "fetching") query.promise?.then(put, () => {});
};

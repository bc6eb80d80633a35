import { compareInView, isInView } from "#core/views";
import { businessKey } from "../keys";

const MOST_REMEMBERED = 1000;

const newestByClient = new WeakMap();

/** The latest version heard of each chat since the last gap in events. */
export const newestHeard = (queryClient) =>
  newestByClient.get(queryClient) ?? newestByClient.set(queryClient, new Map()).get(queryClient);

export const conversationQuery = ({ api, key }, id) => ({
  queryKey: key("conversation", id),
  queryFn: () => api.get(`/conversations/${id}`),
});

export const viewQuery = ({ api, key, memberId }, view) => ({
  queryKey: key("views", view, { memberId }),
  queryFn: ({ pageParam: cursor }) => api.get("/conversations", { view, cursor }),
  initialPageParam: undefined,
  getNextPageParam: ({ nextCursor }) => nextCursor,
});

export const countsQuery = ({ api, key }) => ({
  queryKey: key("counts"),
  queryFn: () => api.get("/conversations/counts"),
});

const placeInPages = (data, conversation, view, scope) => {
  const { id, version } = conversation;
  const shown = data.pages.flatMap(({ items }) => items).find((row) => row.id === id);
  const belongs = isInView(conversation, view, scope);
  if (shown ? shown.version >= version : !belongs) return data;

  const compare = compareInView(view);
  // A chat that sorts after everything loaded arrives with a later page.
  const home = data.pages.findIndex(
    ({ items, nextCursor }) =>
      !nextCursor || (items.length > 0 && compare(conversation, items.at(-1)) <= 0),
  );
  const pages = data.pages.map((page, index) => {
    const items = page.items.filter((row) => row.id !== id);
    if (belongs && index === home) items.push(conversation);
    return { ...page, items: items.sort(compare) };
  });
  return { ...data, pages };
};

const patchQuery = (queryClient, { queryKey, state }, conversation) => {
  const [, businessId, resource, subject, scope] = queryKey;
  if (!state.data || businessId !== conversation.businessId) return;
  let { data } = state;
  if (resource === "views") data = placeInPages(data, conversation, subject, scope);
  else if (
    resource === "conversation" &&
    subject === conversation.id &&
    data.version < conversation.version
  ) {
    data = conversation;
  }
  if (data === state.data) return;
  queryClient.setQueryData(queryKey, data);
  // Writing marks a query fresh, but one that missed events still needs its refetch.
  if (state.isInvalidated)
    queryClient.invalidateQueries({ queryKey, exact: true, refetchType: "none" });
};

/** A response can be older than events that arrived while it travelled. */
export const reapplyHeard = (queryClient, query) =>
  newestHeard(queryClient).forEach((conversation) => patchQuery(queryClient, query, conversation));

/** Moves a chat to its place in every cached view, unless a newer version is known. */
export const putConversation = (queryClient, conversation) => {
  const heard = newestHeard(queryClient);
  if (heard.get(conversation.id)?.version >= conversation.version) return;
  heard.delete(conversation.id);
  heard.set(conversation.id, conversation);
  if (heard.size > MOST_REMEMBERED) heard.delete(heard.keys().next().value);
  for (const query of queryClient
    .getQueryCache()
    .findAll({ queryKey: businessKey(conversation.businessId) })) {
    patchQuery(queryClient, query, conversation);
  }
};

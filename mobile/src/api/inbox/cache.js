import { businessKey } from "../keys";
import { patchChat, patchHits, patchView, shiftCounts } from "./patches";

const MOST_REMEMBERED = 1000;

const heardByClient = new WeakMap();
let guessCount = 0;

/** The latest of each chat since the last gap in events. A gap starts a new Map. */
export const newestHeard = (queryClient) =>
  heardByClient.get(queryClient) ?? heardByClient.set(queryClient, new Map()).get(queryClient);

export const forgetHeard = (queryClient) => heardByClient.delete(queryClient);

export const conversationQuery = ({ api, key }, id) => ({
  queryKey: key("conversation", id),
  queryFn: () => api.get(`/conversations/${id}`),
});

const PATCHES = { views: patchView, search: patchHits, conversation: patchChat };

const rewrite = (queryClient, { queryKey, state }, data) => {
  if (data === state.data) return;
  queryClient.setQueryData(queryKey, data);
  // Writing marks a query fresh, but one that missed events still needs its refetch.
  if (state.isInvalidated)
    queryClient.invalidateQueries({ queryKey, exact: true, refetchType: "none" });
};

const patchQuery = (queryClient, query, news) => {
  const [, , resource, ...subject] = query.queryKey;
  const { data } = query.state;
  if (data && PATCHES[resource])
    rewrite(queryClient, query, PATCHES[resource](data, news, ...subject));
};

const byId = (chats) => new Map(chats.map((chat) => [chat.id, chat]));

const queriesUnder = (queryClient, ...key) =>
  queryClient.getQueryCache().findAll({ queryKey: businessKey(...key) });

/** `chats` are of one business. */
const show = (queryClient, chats) => {
  if (chats.length === 0) return;
  const news = byId(chats);
  for (const query of queriesUnder(queryClient, chats[0].businessId))
    patchQuery(queryClient, query, news);
};

const remember = (heard, chat) => {
  heard.delete(chat.id);
  heard.set(chat.id, chat);
  if (heard.size > MOST_REMEMBERED) heard.delete(heard.keys().next().value);
};

/** A response can be older than events that arrived while it travelled. */
export const reapplyHeard = (queryClient, query) => {
  const [, businessId] = query.queryKey;
  const chats = [...newestHeard(queryClient).values()].filter(
    (chat) => chat.businessId === businessId,
  );
  patchQuery(queryClient, query, byId(chats));
};

const putConversations = (queryClient, chats) => {
  const heard = newestHeard(queryClient);
  const news = chats.filter(({ id, version }) => !(heard.get(id)?.version >= version));
  news.forEach((chat) => remember(heard, chat));
  show(queryClient, news);
};

/** Moves a chat to its place in every cached view, unless a newer version is known. */
export const putConversation = (queryClient, conversation) =>
  putConversations(queryClient, [conversation]);

/** Lets a chat open at once from its row. The server is still asked. */
export const primeConversation = (queryClient, { match: _, ...chat }) => {
  const queryKey = businessKey(chat.businessId, "conversation", chat.id);
  if (queryClient.getQueryData(queryKey)) return;
  queryClient.setQueryData(queryKey, chat);
  queryClient.invalidateQueries({ queryKey, refetchType: "none" });
};

const moveCounts = (queryClient, businessId, moves) => {
  for (const query of queriesUnder(queryClient, businessId, "counts")) {
    const { data } = query.state;
    if (data) rewrite(queryClient, query, shiftCounts(data, moves, query.queryKey.at(-1)));
  }
};

/**
 * Shows `change(chat)` for each of `chats` before the server has agreed. Call what it returns with
 * the chats that the server answered with; a guess that they do not replace is taken back.
 */
export const guessAt = (queryClient, chats, change) => {
  const [{ businessId }] = chats;
  const heard = newestHeard(queryClient);
  const guess = ++guessCount;
  const moves = chats.flatMap(({ match: _, ...seen }) => {
    const known = heard.get(seen.id);
    const from = known?.version >= seen.version ? known : seen;
    // One guess at a time, so that there is always a true chat to go back to.
    return from.guess ? [] : [[from, { ...change(from), guess }, known]];
  });
  const guesses = moves.map(([, to]) => to);
  guesses.forEach((chat) => remember(heard, chat));
  show(queryClient, guesses);
  moveCounts(queryClient, businessId, moves);

  return (answers) => {
    // After a gap, an answer may be older than a change that was never heard.
    const unbroken = heard === newestHeard(queryClient);
    if (unbroken) putConversations(queryClient, answers);
    const wrong = moves.filter(([{ id }]) => heard.get(id)?.guess === guess);
    for (const [{ id }, , known] of wrong) {
      if (known) heard.set(id, known);
      else heard.delete(id);
    }
    const undone = wrong.map(([from, to]) => [to, from]);
    show(
      queryClient,
      undone.map(([, from]) => from),
    );
    moveCounts(queryClient, businessId, undone);

    const doubtful =
      unbroken && wrong.length === 0 ? ["counts"] : ["counts", ...Object.keys(PATCHES)];
    for (const resource of doubtful)
      queryClient.invalidateQueries({ queryKey: businessKey(businessId, resource) });
  };
};

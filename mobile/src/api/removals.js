// Contacts that the server no longer has: erased, or merged into another.
import { EVENTS } from "#core/events";
import { LIMITS } from "#core/limits";
import { chatMerged, chatsErased, removalsSeen, selectRemovalsSeen } from "../store/removals";
import { newestHeard } from "./inbox/cache";
import { businessKey } from "./keys";
import { LIVE } from "./live";

const mentions = (text, ids) =>
  (text.match(/[0-9a-f]{8}-[0-9a-f-]{27}/g) ?? []).some((id) => ids.has(id));

const dropCached = (queryClient, businessId, ids) => {
  for (const id of ids) newestHeard(queryClient).delete(id);
  const queryKey = businessKey(businessId);
  const predicate = ({ queryHash, state }) => mentions(queryHash + JSON.stringify(state.data), ids);
  queryClient.resetQueries({ queryKey, predicate });
  queryClient.invalidateQueries({ queryKey });
};

const dropCopies = async ({ received }, fileIds) => {
  for (const { key } of await received.list())
    if (mentions(key, fileIds)) await received.remove(key);
};

/** Applying one twice changes nothing. */
const apply = async ({ store, queryClient, files }, businessId, removals) => {
  for (const { ids, from, into } of removals) {
    if (ids) store.dispatch(chatsErased({ businessId, ids }));
    else if (from.conversationId)
      store.dispatch(
        chatMerged({ businessId, fromId: from.conversationId, intoId: into.conversationId }),
      );
  }
  const gone = removals.flatMap(({ ids, from }) => ids ?? Object.values(from));
  dropCached(queryClient, businessId, new Set(gone));
  const fileIds = removals.flatMap(({ fileIds }) => fileIds ?? []);
  if (fileIds.length > 0) await dropCopies(files, new Set(fileIds));
};

const applyMissed = async (account, businessId) => {
  const { store, apiFor } = account;
  const query = { since: selectRemovalsSeen(store.getState(), businessId), limit: LIMITS.pageSize };
  const missed = [];
  do {
    const { items, nextCursor } = await apiFor(businessId).get("/contacts/removals", query);
    missed.push(...items);
    query.cursor = nextCursor;
  } while (query.cursor);
  if (missed.length === 0) return;
  await apply(account, businessId, missed);
  store.dispatch(removalsSeen({ businessId, until: missed.at(-1).removedAt }));
};

// What fails is tried again at the next join.
const leaveForLater = () => {};

export const followRemovals = (account) => [
  ...[EVENTS.contactsErased, EVENTS.contactsMerged].map((event) =>
    account.live.on(event, (removal) =>
      apply(account, removal.businessId, [removal]).catch(leaveForLater),
    ),
  ),
  account.live.on(LIVE.joined, ({ businessId }) =>
    applyMissed(account, businessId).catch(leaveForLater),
  ),
  // A failed refetch keeps its data, which must not outlive the thing itself.
  account.queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === "error" && action.error.code === "not_found" && query.state.data)
      query.setState({ data: undefined });
  }),
];

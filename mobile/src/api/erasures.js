import { EVENTS } from "#core/events";
import { draftChanged, selectDraft } from "../store/drafts";
import { selectSends, sendRemoved } from "../store/outbox";
import { newestHeard } from "./inbox/cache";
import { businessKey } from "./keys";

const dropCached = ({ queryClient }, businessId, ids) => {
  for (const id of ids) newestHeard(queryClient).delete(id);
  const queryKey = businessKey(businessId);
  const mentionsThem = ({ queryHash, state }) => {
    const held = queryHash + JSON.stringify(state.data);
    return ids.some((id) => held.includes(id));
  };
  queryClient.resetQueries({ queryKey, predicate: mentionsThem });
  queryClient.invalidateQueries({ queryKey });
};

/** Drops what the phone holds of an erased person: `ids` are their contacts and chats. */
const forget = (account, { businessId, ids }) => {
  const { store } = account;
  for (const id of ids) store.dispatch(draftChanged({ businessId, conversationId: id, text: "" }));
  for (const { conversationId, clientId } of selectSends(store.getState()))
    if (ids.includes(conversationId)) store.dispatch(sendRemoved(clientId));
  dropCached(account, businessId, ids);
};

/** A contact who became part of another is gone too, but a draft follows them. */
const followMerge = (account, { businessId, from, into }) => {
  const { store } = account;
  const draftIn = ({ conversationId }) => selectDraft(store.getState(), businessId, conversationId);
  const write = ({ conversationId }, text) =>
    store.dispatch(draftChanged({ businessId, conversationId, text }));
  if (draftIn(from)) {
    write(into, [draftIn(into), draftIn(from)].filter(Boolean).join("\n"));
    write(from, "");
  }
  dropCached(account, businessId, Object.values(from).filter(Boolean));
};

export const forgetErased = (account) => [
  account.live.on(EVENTS.contactsErased, (erasure) => forget(account, erasure)),
  account.live.on(EVENTS.contactsMerged, (merge) => followMerge(account, merge)),
  // A phone that missed the event learns of it from the next refetch, which would keep the data.
  account.queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === "error" && action.error.code === "not_found" && query.state.data)
      query.setState({ data: undefined });
  }),
];

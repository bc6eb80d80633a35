import { EVENTS } from "#core/events";
import { draftChanged } from "../store/drafts";
import { selectSends, sendRemoved } from "../store/outbox";
import { newestHeard } from "./inbox/cache";
import { businessKey } from "./keys";

/** Drops what the phone holds of an erased person: `ids` are their contacts and chats. */
const forget = ({ queryClient, store }, { businessId, ids }) => {
  for (const id of ids) {
    newestHeard(queryClient).delete(id);
    store.dispatch(draftChanged({ businessId, conversationId: id, text: "" }));
  }
  for (const { conversationId, clientId } of selectSends(store.getState()))
    if (ids.includes(conversationId)) store.dispatch(sendRemoved(clientId));

  const queryKey = businessKey(businessId);
  const mentionsThem = ({ queryHash, state }) => {
    const held = queryHash + JSON.stringify(state.data);
    return ids.some((id) => held.includes(id));
  };
  queryClient.resetQueries({ queryKey, predicate: mentionsThem });
  queryClient.invalidateQueries({ queryKey });
};

export const forgetErased = (account) => [
  account.live.on(EVENTS.contactsErased, (erasure) => forget(account, erasure)),
  // A phone that missed the event learns of it from the next refetch, which would keep the data.
  account.queryClient.getQueryCache().subscribe(({ action, query }) => {
    if (action?.type === "error" && action.error.code === "not_found" && query.state.data)
      query.setState({ data: undefined });
  }),
];

import { EVENTS } from "#core/events";
import { businessKey, MEMBERSHIPS_KEY } from "../keys";
import { LIVE } from "../live";
import { newestHeard, putConversation, reapplyHeard } from "./cache";

const RECOUNT_DELAY_MS = 150;

/** Lists are patched from events. Counts are capped by the server, so they are asked for again. */
export const syncInbox = ({ live, queryClient }) => {
  const pending = new Map();

  const recount = (businessId) => {
    const keys = [businessKey(businessId, "counts"), MEMBERSHIPS_KEY];
    pending.delete(businessId);
    // An answer that is on its way may predate the change, so ask again after it.
    if (keys.some((queryKey) => queryClient.isFetching({ queryKey })))
      return recountSoon(businessId);
    for (const queryKey of keys) queryClient.invalidateQueries({ queryKey });
  };

  const recountSoon = (businessId) => {
    if (!pending.has(businessId))
      pending.set(businessId, setTimeout(recount, RECOUNT_DELAY_MS, businessId));
  };

  return [
    live.on(EVENTS.conversationUpdated, ({ businessId, conversation }) => {
      putConversation(queryClient, conversation);
      recountSoon(businessId);
    }),
    live.on(LIVE.joined, () => newestHeard(queryClient).clear()),
    queryClient.getQueryCache().subscribe(({ action, query }) => {
      if (action?.type === "success" && !action.manual) reapplyHeard(queryClient, query);
    }),
    () => pending.forEach((timer) => clearTimeout(timer)),
  ];
};

import { EVENTS } from "#core/events";
import { businessKey } from "../keys";
import { LIVE } from "../live";
import { forgetHeard, putConversation, reapplyHeard } from "./cache";

const RECOUNT_DELAY_MS = 150;

/** Lists are patched from events. Counts are capped by the server, so they are asked for again. */
export const syncInbox = ({ live, queryClient }) => {
  const pending = new Map();

  const recount = (businessId) => {
    const queryKey = businessKey(businessId, "counts");
    pending.delete(businessId);
    // An answer that is on its way may predate the change, so ask again after it.
    if (queryClient.isFetching({ queryKey })) recountSoon(businessId);
    else queryClient.invalidateQueries({ queryKey });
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
    live.on(LIVE.joined, () => forgetHeard(queryClient)),
    queryClient.getQueryCache().subscribe(({ action, query }) => {
      if (action?.type === "success" && !action.manual) reapplyHeard(queryClient, query);
    }),
    () => pending.forEach((timer) => clearTimeout(timer)),
  ];
};

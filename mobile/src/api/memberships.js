import { EVENTS } from "#core/events";
import { businessesListed, businessLost, selectBusinessIds } from "../store/workspace";
import { businessKey, MEMBERSHIPS_KEY } from "./keys";

const withSummary = (memberships, summary) =>
  memberships?.map((each) => (each.id === summary.id ? { ...each, ...summary } : each));

export const membershipsQuery = ({ api, live }) => ({
  queryKey: MEMBERSHIPS_KEY,
  queryFn: async () => {
    // A slow answer must not undo the summaries that overtook it.
    const heard = [];
    const stop = live.on(EVENTS.membershipSummary, (summary) => heard.push(summary));
    const { items } = await api.get("/memberships").finally(stop);
    return heard.reduce(withSummary, items);
  },
});

/** Compared with the stored list, so a business that was lost while the app was closed goes too. */
const wipeLostBusinesses = ({ store, queryClient }, memberships) => {
  const businessIds = memberships.map(({ businessId }) => businessId);
  for (const businessId of selectBusinessIds(store.getState())) {
    if (businessIds.includes(businessId)) continue;
    store.dispatch(businessLost(businessId));
    queryClient.removeQueries({ queryKey: businessKey(businessId) });
  }
  store.dispatch(businessesListed(businessIds));
};

export const syncMemberships = (account) => {
  const { live, queryClient } = account;
  return [
    live.on(EVENTS.membershipsChanged, async () => {
      await queryClient.cancelQueries({ queryKey: MEMBERSHIPS_KEY });
      await queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_KEY });
    }),
    live.on(EVENTS.membershipSummary, (summary) =>
      queryClient.setQueryData(MEMBERSHIPS_KEY, (all) => withSummary(all, summary)),
    ),
    queryClient.getQueryCache().subscribe(({ action, query }) => {
      const fetched = action?.type === "success" && !action.manual;
      if (fetched && query.queryKey[0] === MEMBERSHIPS_KEY[0]) {
        wipeLostBusinesses(account, query.state.data);
      }
    }),
  ];
};

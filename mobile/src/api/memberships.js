import { EVENTS } from "#core/events";
import { MEMBERSHIPS_KEY } from "./keys";

export const membershipsQuery = ({ api }) => ({
  queryKey: MEMBERSHIPS_KEY,
  queryFn: async () => (await api.get("/memberships")).items,
});

export const syncMemberships = ({ live, queryClient }) =>
  live.on(EVENTS.membershipsChanged, () =>
    queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_KEY }),
  );

import { useCallback, useEffect, useMemo, useRef } from "react";
import { businessKey } from "../api/keys";
import { Screen } from "../components/Screen";
import { ListSkeleton } from "../components/Skeleton";
import { showToast } from "../components/toast";
import { openPlace } from "../hooks/places";
import { useAccount } from "../hooks/useAccount";
import { BusinessContext, PinnedBusinessContext } from "../hooks/useBusiness";
import { useMemberships } from "../hooks/useMemberships";
import { useOnline } from "../hooks/useOnline";
import { t } from "../i18n";

// Without the counts, which would re-render every screen at each message.
const steadyPart = ({
  id,
  businessId,
  businessName,
  displayName,
  role,
  timezone,
  currency,
  waitTargetMinutes,
  channels,
  channelProblems,
}) => ({
  memberId: id,
  ...{ businessId, businessName, displayName, role, timezone, currency, waitTargetMinutes },
  ...{ channels, channelProblems },
});

/** Leaves for the first of the person's businesses, once sure that this one is not theirs. */
const useWayOut = (businessId, query) => {
  const { data, refetch } = query;
  const fallbackId = data?.fallbackId;
  const online = useOnline();
  const sure = Boolean(fallbackId) && (!online || (query.isFetchedAfterMount && !query.isFetching));
  const lastShown = useRef(null);

  useEffect(() => {
    if (data?.memberId) lastShown.current = data;
    // A business joined since the last start is not in the cached list yet.
    else if (data?.fallbackId && !lastShown.current) refetch();
  }, [data, refetch]);

  useEffect(() => {
    if (!sure) return;
    if (lastShown.current?.businessId === businessId) {
      showToast(t("switcher.lost", { business: lastShown.current.businessName }));
    }
    openPlace({ businessId: fallbackId });
  }, [sure, businessId, fallbackId]);
};

/** `business` is what `useBusiness` gives, or null if it is not the person's. */
const useBusinessById = (businessId) => {
  const account = useAccount();
  const select = useCallback(
    (all) => {
      const membership = all.find((candidate) => candidate.businessId === businessId);
      return membership ? steadyPart(membership) : { fallbackId: all[0]?.businessId };
    },
    [businessId],
  );
  const query = useMemberships(select);
  const business = useMemo(
    () => ({
      ...query.data,
      api: account.apiFor(businessId),
      key: (...rest) => businessKey(businessId, ...rest),
    }),
    [query.data, account, businessId],
  );
  return { query, business: business.memberId ? business : null };
};

/** Gives screens the business that their route names, or leaves if it is not the person's. */
export const BusinessScope = ({ businessId, children }) => {
  const { query, business } = useBusinessById(businessId);
  useWayOut(businessId, query);
  return business ? (
    <BusinessContext.Provider value={business}>{children}</BusinessContext.Provider>
  ) : (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
};

/** Holds `children` to one business whatever the route says later, and drops them with it. */
export const PinnedBusiness = ({ businessId, children }) => {
  const { business } = useBusinessById(businessId);
  return (
    business && (
      <PinnedBusinessContext.Provider value={business}>{children}</PinnedBusinessContext.Provider>
    )
  );
};

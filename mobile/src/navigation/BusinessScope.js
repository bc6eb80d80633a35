import { useCallback, useEffect, useMemo } from "react";
import { businessKey } from "../api/keys";
import { openPlace } from "../hooks/places";
import { useAccount } from "../hooks/useAccount";
import { BusinessContext } from "../hooks/useBusiness";
import { useMemberships } from "../hooks/useMemberships";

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
}) => ({
  memberId: id,
  ...{ businessId, businessName, displayName, role, timezone, currency, waitTargetMinutes },
});

/** Gives screens the business that their route names, or leaves if it is not the person's. */
export const BusinessScope = ({ businessId, children }) => {
  const account = useAccount();
  const select = useCallback(
    (all) => {
      const membership = all.find((candidate) => candidate.businessId === businessId);
      return membership ? steadyPart(membership) : { fallbackId: all[0]?.businessId };
    },
    [businessId],
  );
  const query = useMemberships(select);
  const { fallbackId } = query.data;
  // A business joined since the last start is not in the cached list yet.
  const mustLeave = Boolean(fallbackId) && !query.isFetching;

  useEffect(() => {
    if (mustLeave) openPlace({ businessId: fallbackId });
  }, [mustLeave, fallbackId]);

  const business = useMemo(
    () => ({
      ...query.data,
      api: account.apiFor(businessId),
      key: (...rest) => businessKey(businessId, ...rest),
    }),
    [query.data, account, businessId],
  );
  return business.memberId ? (
    <BusinessContext.Provider value={business}>{children}</BusinessContext.Provider>
  ) : null;
};

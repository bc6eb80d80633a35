import { useMembershipChange } from "../../../components/useMembershipChange";
import { useBusiness } from "../../../hooks/useBusiness";
import { useMembership } from "../../../hooks/useMemberships";
import { useOnline } from "../../../hooks/useOnline";

export const useAway = () => {
  const membership = useMembership(useBusiness().businessId) ?? {};
  const { mutate } = useMembershipChange(membership);
  return {
    away: Boolean(membership.away),
    setAway: (away) => mutate({ away }),
    disabled: !useOnline(),
  };
};

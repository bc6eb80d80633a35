import { useMemo, useSyncExternalStore } from "react";
import { presenceOf } from "../api/thread/presence";
import { useAccount } from "./useAccount";
import { useBusiness } from "./useBusiness";

// Someone with two devices is still one person.
const oncePerMember = (viewers) => [
  ...new Map(viewers.map(({ memberId, name }) => [memberId, { memberId, name }])).values(),
];

/** The teammates who have a chat open, and those of them who are typing a reply: `{ memberId, name }`. */
export const usePresence = (conversationId) => {
  const { memberId } = useBusiness();
  const { subscribe, viewersOf } = presenceOf(useAccount().live);
  const viewers = useSyncExternalStore(subscribe, () => viewersOf(conversationId));
  return useMemo(() => {
    const others = (viewers ?? []).filter((viewer) => viewer.memberId !== memberId);
    return {
      viewing: oncePerMember(others),
      typing: oncePerMember(others.filter(({ typing }) => typing)),
    };
  }, [viewers, memberId]);
};

import { useEffect } from "react";
import { EVENTS } from "#core/events";
import { useAccount } from "../../../hooks/useAccount";
import { useResource } from "../../../hooks/useResource";
import { t } from "../../../i18n";

const OPTIONS = { select: ({ items }) => items, staleTime: 0, refetchInterval: 10_000 };

/** Newest first. A decision not to notify makes no event, so these are also asked for now and then. */
export const useDecisions = () => {
  const { live } = useAccount();
  const query = useResource("notificationDecisions", "/notifications/decisions", {}, OPTIONS);
  const { refetch } = query;
  useEffect(
    () => live.on(EVENTS.notification, () => refetch({ cancelRefetch: false })),
    [live, refetch],
  );
  return query;
};

/** "Not notified: quiet hours". */
export const verdictOf = ({ notify, reason }) =>
  t(`notifications.decisions.${notify ? "notified" : "notNotified"}`, {
    reason: t(`notifications.reasons.${reason}`),
  });

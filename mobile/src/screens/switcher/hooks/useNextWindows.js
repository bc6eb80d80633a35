import { useEffect } from "react";
import { SECOND } from "#core/time";
import { useClock } from "../../../hooks/useClock";

// Repeated, because the phone's idea of the server's time can be a moment ahead.
const ASK_EVERY_MS = 2 * SECOND;

/** A window's closing changes no chat, so no event says which one closes next. This asks. */
export const useNextWindows = (memberships, refetch) => {
  const oneHasClosed = useClock((now) =>
    memberships.some(({ nextWindowClosesAt }) => Date.parse(nextWindowClosesAt) <= now),
  );
  useEffect(() => {
    if (!oneHasClosed) return;
    const timer = setInterval(refetch, ASK_EVERY_MS, { cancelRefetch: false });
    return () => clearInterval(timer);
  }, [oneHasClosed, refetch]);
};

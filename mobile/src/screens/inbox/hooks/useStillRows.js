import { useCallback, useEffect, useState } from "react";
import { SECOND } from "#core/time";

// Neither a row left open nor a touch that never ends may keep the list from showing news.
const LONGEST_OPEN_MS = 10 * SECOND;
const LONGEST_TOUCH_MS = 60 * SECOND;

/**
 * `rows`, held as they were while a finger is on the list or a row is swiped aside, so that what is
 * tapped is what was aimed at. `touch` goes on a View around the list.
 */
export const useStillRows = (rows) => {
  const [touching, setTouching] = useState(false);
  const [swipedId, setSwipedId] = useState(null);
  const [held, setHeld] = useState(null);
  const holding = touching || swipedId !== null;
  if (holding && !held && rows) setHeld(rows);
  if (!holding && held) setHeld(null);

  useEffect(() => {
    if (!touching && !swipedId) return undefined;
    const timer = touching
      ? setTimeout(setTouching, LONGEST_TOUCH_MS, false)
      : setTimeout(setSwipedId, LONGEST_OPEN_MS, null);
    return () => clearTimeout(timer);
  }, [touching, swipedId]);

  const lift = () => setTouching(false);
  return {
    rows: held ?? rows,
    swipedId,
    onSwipe: setSwipedId,
    onRest: useCallback((id) => setSwipedId((open) => (open === id ? null : open)), []),
    touch: { onTouchStart: () => setTouching(true), onTouchEnd: lift, onTouchCancel: lift },
  };
};

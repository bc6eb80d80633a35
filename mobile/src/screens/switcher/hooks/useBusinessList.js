import { useDeferredValue, useState } from "react";
import { fold } from "#core/searchText";
import { byUrgency } from "#core/urgency";
import { serverNow } from "../../../api/serverClock";
import { useClock } from "../../../hooks/useClock";

const MOST_WITHOUT_SEARCH = 5;

/** A few businesses stay in name order. Many get a search, and the most urgent come first. */
export const useBusinessList = (memberships) => {
  const many = memberships.length > MOST_WITHOUT_SEARCH;
  const [typed, setTyped] = useState("");
  // Fixed on opening, so that no card moves under a finger. A new business goes last.
  const [order] = useState(() =>
    (many ? byUrgency(memberships, serverNow()) : memberships).map(({ id }) => id),
  );
  const placeOf = ({ id }) => (order.includes(id) ? order.indexOf(id) : order.length);
  const found = memberships
    .filter(({ businessName }) => !many || fold(businessName).includes(fold(typed.trim())))
    .sort((a, b) => placeOf(a) - placeOf(b));
  // The sheet opens with one screenful; the rest follows.
  const limit = useDeferredValue(Infinity, MOST_WITHOUT_SEARCH);

  const urgentId = useClock((now) => {
    const [first, second] = byUrgency(memberships, now);
    return second && first.oldestWaitingSince ? first.id : null;
  });
  return { many, typed, setTyped, shown: found.slice(0, limit), urgentId };
};

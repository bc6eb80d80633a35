// Which business, and which of its chats, needs someone first.
import { WINDOW_WARNING_MS } from "./replyWindow.js";

/** How long a waiting customer's reply window has left, if it is about to close; otherwise null. */
export const closingIn = ({ nextWindowClosesAt }, now) => {
  const msLeft = Date.parse(nextWindowClosesAt) - now;
  return msLeft > 0 && msLeft <= WINDOW_WARNING_MS ? msLeft : null;
};

/** A closing window comes first, then the longest wait. Null when nobody is waiting. */
export const mostUrgentChatId = (membership, now) =>
  closingIn(membership, now) === null ? membership.oldestWaitingId : membership.nextWindowId;

const LAST = Number.MAX_SAFE_INTEGER;

/** The memberships in that same order. Those with nobody waiting keep theirs, at the end. */
export const byUrgency = (memberships, now) => {
  const closing = (membership) => closingIn(membership, now) ?? LAST;
  const since = ({ oldestWaitingSince }) => Date.parse(oldestWaitingSince) || LAST;
  return [...memberships].sort((a, b) => closing(a) - closing(b) || since(a) - since(b));
};

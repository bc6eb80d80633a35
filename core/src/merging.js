// What remains when two contacts, or two chats, turn out to be one person's.
import { earliest, latest } from "./time.js";

const LIVELIEST_FIRST = ["open", "snoozed", "closed"];

/** The changes to `kept`. A name or address that has no field left goes into the notes. */
export const mergedContact = (kept, other) => {
  const isBetterNamed = !kept.namedByTeam && (other.namedByTeam || kept.name === kept.phone);
  const { name, namedByTeam } = isBetterNamed ? other : kept;
  const { email, typedEmail } = kept.email ? kept : other;
  const leftOver = [other.namedByTeam && other.name, other.email].filter(
    (text) => text && text !== name && text !== email,
  );
  const alias = leftOver.length > 0 && `Also known as ${leftOver.join(", ")}`;
  return {
    name,
    namedByTeam,
    email,
    typedEmail,
    tags: [...new Set([...kept.tags, ...other.tags])],
    notes: [...new Set([kept.notes, other.notes, alias])].filter(Boolean).join("\n\n"),
    optedOut: kept.optedOut || other.optedOut,
  };
};

/** The changes to `kept`. It needs attention if either chat did. */
export const mergedChat = (kept, other) => {
  const rank = ({ listed, status }) => (listed ? LIVELIEST_FIRST.indexOf(status) : Infinity);
  const [first, second] = rank(other) < rank(kept) ? [other, kept] : [kept, other];
  const isOver = second.status === "closed";
  return {
    listed: first.listed,
    status: first.status,
    snoozeUntil: first.snoozeUntil && earliest(first.snoozeUntil, second.snoozeUntil),
    assigneeId: first.assigneeId ?? (isOver ? null : second.assigneeId),
    waitingSince: earliest(first.waitingSince, isOver ? null : second.waitingSince),
    unreadCount: first.unreadCount + (isOver ? 0 : second.unreadCount),
    lastInboundAt: latest(kept.lastInboundAt, other.lastInboundAt),
  };
};

// How a conversation changes. Each rule takes one and returns the next, or throws a Refusal.
// The server applies them to a locked row, and the app to its cache for optimistic updates.
import { badInput, conflict, forbidden } from "./refusal.js";
import { earliest, latest } from "./time.js";

/** Customer messages that arrived after the last one that a person saw: how many, and since when. */
export const NOTHING_UNSEEN = { count: 0, since: null };

const opened = (conversation, { assigneeAway = false } = {}) => ({
  ...conversation,
  status: "open",
  snoozeUntil: null,
  assigneeId: assigneeAway ? null : conversation.assigneeId,
});

const refuseIfUnseen = (unseen) => {
  if (unseen.count === 0) return;
  throw conflict("unseen_message", "The customer has just written again. Read that first.");
};

export const receive = (conversation, { placedAt, sentAt, assigneeAway }) => ({
  ...opened(conversation, { assigneeAway }),
  lastInboundAt: latest(conversation.lastInboundAt, sentAt),
  waitingSince:
    conversation.status === "closed" ? placedAt : (conversation.waitingSince ?? placedAt),
  unreadCount: conversation.unreadCount + 1,
});

/** `actorId` is null for a reply sent from the business's own handset. */
export const reply = (conversation, { actorId, unseen = NOTHING_UNSEEN }) => ({
  ...conversation,
  assigneeId: conversation.assigneeId ?? actorId,
  // An unseen message that someone has answered since must not make the wait longer.
  waitingSince:
    conversation.waitingSince && unseen.since && latest(conversation.waitingSince, unseen.since),
  unreadCount: Math.min(conversation.unreadCount, unseen.count),
});

export const loseReply = (conversation, { answeredWaitSince, assigneeAway }) => ({
  ...(conversation.status === "open" ? conversation : opened(conversation, { assigneeAway })),
  waitingSince: earliest(conversation.waitingSince, answeredWaitSince),
});

export const read = (conversation, { actorId, unseen = NOTHING_UNSEEN }) =>
  (conversation.assigneeId ?? actorId) === actorId
    ? { ...conversation, unreadCount: Math.min(conversation.unreadCount, unseen.count) }
    : conversation;

export const markUnread = (conversation) => ({
  ...conversation,
  unreadCount: Math.max(conversation.unreadCount, 1),
});

export const takeOver = (conversation, { actorId }) => ({ ...conversation, assigneeId: actorId });

export const mayAssign = (conversation, actor) =>
  actor.role === "admin" || (conversation.assigneeId ?? actor.id) === actor.id;

export const assign = (conversation, { actor, assigneeId }) => {
  if (!mayAssign(conversation, actor)) {
    throw forbidden("Only an admin can pass on a teammate's chat. Take it over first.");
  }
  return { ...conversation, assigneeId };
};

/** It opens the chat, so that it is in the new owner's Mine. */
export const handOver = (conversation, facts) => {
  if (facts.assigneeId === facts.actor.id) throw badInput("Pick a teammate, or use Take over.");
  return opened(assign(conversation, facts));
};

export const snooze = (conversation, { actorId, snoozeUntil, now, unseen = NOTHING_UNSEEN }) => {
  if (!(Date.parse(snoozeUntil) > now)) throw badInput("Pick a time in the future.");
  if (conversation.status === "closed") {
    throw conflict("chat_closed", "This chat is closed. Reopen it to snooze it.");
  }
  refuseIfUnseen(unseen);
  const assigneeId = conversation.assigneeId ?? actorId;
  return { ...conversation, status: "snoozed", snoozeUntil, assigneeId };
};

export const close = (conversation, { unseen = NOTHING_UNSEEN } = {}) => {
  refuseIfUnseen(unseen);
  return { ...conversation, status: "closed", snoozeUntil: null };
};

export const reopen = (conversation, options) =>
  conversation.status === "open" ? conversation : opened(conversation, options);

export const wake = (conversation, options) => markUnread(opened(conversation, options));

/** The fields that the header's actions change, and so what Undo puts back. */
export const standingOf = ({ status, assigneeId, snoozeUntil }) => ({
  status,
  assigneeId,
  snoozeUntil,
});

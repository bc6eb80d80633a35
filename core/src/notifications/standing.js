import { byScope } from "./decide.js";

const isRead = (conversation, member) =>
  conversation.status !== "open" ||
  conversation.unreadCount === 0 ||
  !byScope(conversation, member).notify;

const SETTLED_WHEN = {
  message: isRead,
  snoozeEnded: ({ status, unreadCount }) => status !== "open" || unreadCount === 0,
  windowClosing: (conversation, member) =>
    conversation.waitingSince === null || !byScope(conversation, member).notify,
};

/**
 * Whether a notification of this `kind` about a chat has nothing left to tell `member`. One about
 * an assignment or a failed reply stands until the chat is closed, or the member looks at it.
 */
export const isDealtWith = (kind, conversation, member) =>
  !conversation ||
  conversation.status === "closed" ||
  (SETTLED_WHEN[kind]?.(conversation, member) ?? false);

/** The number on the app's icon. */
export const badgeCount = (memberships) =>
  memberships.reduce((sum, each) => sum + (each.notifyEnabled ? each.unreadCount : 0), 0);

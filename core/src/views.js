export const VIEWS = ["mine", "unassigned", "waiting", "snoozed", "closed"];

export const CHANNELS = ["whatsapp", "web", "email"];

export const VIEW_ORDER = {
  mine: { field: "lastMessageAt", direction: "desc" },
  unassigned: { field: "lastMessageAt", direction: "desc" },
  waiting: { field: "waitingSince", direction: "asc" },
  snoozed: { field: "snoozeUntil", direction: "asc" },
  closed: { field: "lastMessageAt", direction: "desc" },
};

/** Whose chats Mine shows: a member id, or null for everyone's. */
export const ownerShown = ({ memberId, assignee = "me" }) => {
  if (assignee === "everyone") return null;
  return assignee === "me" ? memberId : assignee;
};

const MEMBERSHIP = {
  mine: ({ status, assigneeId }, owner) =>
    status === "open" && assigneeId !== null && (owner === null || assigneeId === owner),
  unassigned: ({ status, assigneeId }) => status === "open" && assigneeId === null,
  waiting: ({ status, waitingSince }) => status === "open" && waitingSince !== null,
  snoozed: ({ status }) => status === "snoozed",
  closed: ({ status }) => status === "closed",
};

const passesFilters = (conversation, { channel, tag, unread }) =>
  (!channel || conversation.channel === channel) &&
  (!tag || conversation.contact.tags.includes(tag)) &&
  (!unread || conversation.unreadCount > 0);

/** `scope` is `{ memberId }` plus the filters `assignee`, `channel`, `tag` and `unread`. */
export const isInView = (conversation, view, scope) =>
  conversation.listed &&
  MEMBERSHIP[view](conversation, ownerShown(scope)) &&
  passesFilters(conversation, scope);

const compareText = (a, b) => (a < b ? -1 : Number(a > b));

export const compareInView = (view) => {
  const { field, direction } = VIEW_ORDER[view];
  const sign = direction === "asc" ? 1 : -1;
  return (a, b) => sign * (compareText(a[field], b[field]) || compareText(a.id, b.id));
};

/** What the server tells the app. */
export const EVENTS = {
  messageNew: "message:new",
  messageStatus: "message:status",
  messageUpdated: "message:updated",
  conversationUpdated: "conversation:updated",
  pageChanged: "page:changed",
  presenceChanged: "presence:changed",
  resourceChanged: "resource:changed",
  contactsErased: "contacts:erased",
  contactsMerged: "contacts:merged",
  membershipsChanged: "memberships:changed",
  membershipSummary: "membership:summary",
  notification: "notification",
  resync: "resync",
};

/** What the app tells the server. */
export const COMMANDS = {
  joinBusiness: "business:join",
  setPresence: "presence:set",
};

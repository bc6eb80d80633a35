/** The line that a thread shows for each type of event. */
export const EVENT_WORDS = {
  takenOver: ({ actor }) => `${actor} took over`,
  assigned: ({ actor, target }) => `${actor} assigned this chat to ${target}`,
  unassigned: ({ actor }) => `${actor} unassigned this chat`,
  handedOver: ({ actor, target }) => `${actor} handed this chat to ${target}`,
  snoozed: ({ actor }) => `${actor} snoozed this chat`,
  closed: ({ actor }) => `${actor} closed this chat`,
  reopened: ({ actor }) => `${actor} reopened this chat`,
  undone: ({ actor }) => `${actor} undid that`,
  woke: () => "The snooze ended",
  replyLost: () => "Reopened because a reply was not delivered",
  assigneeAway: () => "Unassigned because its owner is away",
  ticketOpened: ({ actor, subject }) => `${actor} opened a ticket: ${subject}`,
  addressLeft: ({ email }) => `The visitor left the address ${email}, which is not verified`,
  contactMerged: ({ name }) => `Joined with the contact ${name}, who is the same person`,
  memberLeft: ({ target }) => `Unassigned because ${target} left the team`,
};

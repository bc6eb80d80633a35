import { silenceAt } from "./silence.js";

const yes = (reason) => ({ notify: true, reason });
const no = (reason) => ({ notify: false, reason });

/** The notice is none of this member's business, so there is nothing to explain either. */
export const NOT_INVOLVED = no("notInvolved");

/** Whether a chat is among those whose new messages the member chose to hear of. */
export const byScope = ({ assigneeId, channel }, { id, notifications: { scope, channels } }) => {
  if (assigneeId === null && scope === "mine") return no("unassignedNotFollowed");
  if (assigneeId !== null && assigneeId !== id && scope !== "all") return no("teammatesChat");
  if (!channels.includes(channel)) return no("channelOff");
  if (assigneeId === id) return yes("yourChat");
  return yes(assigneeId === null ? "unassigned" : "allChats");
};

const onlyIf = (involved, decision) => (involved ? decision : NOT_INVOLVED);

/** Whom each kind of notice is for, before their mute, pause and quiet hours. */
const INTEREST = {
  message: ({ conversation, member }) => byScope(conversation, member),

  assignment: ({ notice, member }) =>
    notice.assigneeId === member.id
      ? yes("assignedToYou")
      : onlyIf(notice.previousAssigneeId === member.id, yes("takenFromYou")),

  // A chat whose assignee is away wakes unassigned, and somebody has to hear of it.
  snoozeEnded: ({ conversation, member }) =>
    conversation.assigneeId === null
      ? byScope(conversation, member)
      : onlyIf(conversation.assigneeId === member.id, yes("yourChat")),

  windowClosing: ({ conversation, member }) => {
    const decision = byScope(conversation, member);
    return decision.notify && !member.notifications.windowWarning ? no("warningOff") : decision;
  },

  sendFailed: ({ notice, member }) => onlyIf(notice.authorId === member.id, yes("yourReply")),

  channelDown: ({ member }) => onlyIf(member.role === "admin", yes("admin")),

  summary: ({ notice, member }) =>
    onlyIf(
      notice.memberId === member.id,
      notice.count > 0 ? yes("stillWaiting") : no("nothingWaiting"),
    ),
};

/**
 * Whether `member` is notified of `notice`, as `{ notify, reason }`. `conversation` is the notice's
 * chat, if it has one, and `viewing` says that the member is looking at it.
 */
export const decide = ({ notice, conversation, member, viewing = false, now }) => {
  const interest = INTEREST[notice.kind]({ notice, conversation, member });
  if (interest === NOT_INVOLVED) return interest;
  if (notice.actorId === member.id) return no("ownAction");
  if (!member.notifyEnabled) return no("muted");
  if (!interest.notify) return interest;
  const silence = silenceAt(member.notifications, now);
  if (silence) return no(silence.reason);
  return viewing ? no("viewing") : interest;
};

import { conflict, notFound } from "#core/refusal";
import { NOTHING_UNSEEN } from "#core/transitions";
import { holdMember } from "../../repositories/members.js";
import { findMessage, summariseSince } from "../../repositories/messages.js";

/** The position in the chat's order of arrival up to which the caller has seen it. */
export const seenPosition = async (tx, { conversation }, lastSeenMessageId) => {
  if (lastSeenMessageId === undefined) return conversation.lastSeq;
  if (lastSeenMessageId === null) return 0;
  if (lastSeenMessageId === conversation.lastMessage?.id) return conversation.lastMessage.seq;
  const message = await findMessage(tx, conversation.id, lastSeenMessageId);
  if (!message) throw notFound("message");
  return message.seq;
};

/** What a member has missed after position `seq`: `{ unseen, teammateReply }`. */
export const missedAfter = async (tx, { conversation }, seq, memberId) => {
  if (seq >= (conversation.lastMessage?.seq ?? 0)) return { unseen: NOTHING_UNSEEN };
  const { teammateReply, ...unseen } = await summariseSince(tx, conversation.id, seq, memberId);
  return { unseen, teammateReply };
};

/** Refuses an action whose author saw another assignee, and says who has the chat now. */
export const refuseIfReassigned = async (tx, { conversation }, expectedAssigneeId, actor) => {
  const { businessId, assigneeId } = conversation;
  // The author's own earlier call, such as a reply that claimed the chat, is no surprise to them.
  if ([assigneeId, undefined].includes(expectedAssigneeId) || assigneeId === actor.id) return;
  const assigneeName = assigneeId && (await holdMember(tx, businessId, assigneeId))?.displayName;
  throw conflict(
    "assignee_changed",
    assigneeName
      ? `${assigneeName} has just taken this chat.`
      : "This chat has just been unassigned.",
    { assigneeId, assigneeName, conversation },
  );
};

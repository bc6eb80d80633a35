// What a teammate can do to a conversation. Each returns the conversation as it then stands.
import { isDeepStrictEqual } from "node:util";
import { LIMITS } from "#core/limits";
import { conflict, notFound, Refusal } from "#core/refusal";
import * as rules from "#core/transitions";
import { holdMember } from "../../repositories/members.js";
import { findMessageAt } from "../../repositories/messages.js";
import { missedAfter, refuseIfReassigned, seenPosition } from "./seen.js";
import { changeChats } from "./work.js";

const requireTeammate = async (tx, { businessId }, id) => {
  const member = await holdMember(tx, businessId, id);
  if (!member) throw notFound("teammate");
  return member;
};

const noticeOwner = (chat, { id: actorId, displayName: actorName }) => {
  const [previousAssigneeId, assigneeId] = [chat.before.assigneeId, chat.conversation.assigneeId];
  chat.notice("assignment", { actorId, actorName, previousAssigneeId, assigneeId });
};

const noticeNewOwner = (chat, actor) => {
  if (chat.before.assigneeId !== chat.conversation.assigneeId) noticeOwner(chat, actor);
};

/** Applies a rule, and logs it with what Undo needs, unless it changed nothing. */
const record = (chat, rule, facts, [type, details]) => {
  const before = rules.standingOf(chat.conversation);
  chat.apply(rule, facts);
  if (isDeepStrictEqual(before, rules.standingOf(chat.conversation))) return;
  chat.log(type, { actor: facts.actor, before, ...details });
  noticeNewOwner(chat, facts.actor);
};

const ACTIONS = {
  takeOver: (tx, chat, facts) => record(chat, rules.takeOver, facts, ["takenOver"]),

  assign: async (tx, chat, facts) => {
    const target = facts.assigneeId && (await requireTeammate(tx, facts.actor, facts.assigneeId));
    record(chat, rules.assign, facts, [target ? "assigned" : "unassigned", { target }]);
  },

  handOver: async (tx, chat, facts) => {
    const target = await requireTeammate(tx, facts.actor, facts.assigneeId);
    chat.apply(rules.handOver, facts);
    chat.log("handedOver", { actor: facts.actor, target });
    // Also when the chat was theirs already, since the note is news to them.
    noticeOwner(chat, facts.actor);
    chat.append({ direction: "note", body: facts.note, author: facts.actor });
  },

  snooze: (tx, chat, facts) =>
    record(chat, rules.snooze, facts, ["snoozed", { snoozeUntil: facts.snoozeUntil }]),

  close: (tx, chat, facts) => record(chat, rules.close, facts, ["closed"]),

  reopen: (tx, chat, facts) => record(chat, rules.reopen, facts, ["reopened"]),

  read: (tx, chat, facts) => chat.apply(rules.read, facts),

  markUnread: (tx, chat) => chat.apply(rules.markUnread),
};

const perform = async (
  tx,
  chat,
  actor,
  action,
  { expectedAssigneeId, lastSeenMessageId, ...input },
) => {
  if (!["read", "markUnread"].includes(action)) {
    await refuseIfReassigned(tx, chat, expectedAssigneeId, actor);
  }
  const seq = await seenPosition(tx, chat, lastSeenMessageId);
  const { unseen } = await missedAfter(tx, chat, seq, actor.id);
  await ACTIONS[action](tx, chat, { ...input, actor, actorId: actor.id, unseen });
};

export const act = (app, actor, conversationId, action, input = {}) =>
  changeChats(app, async (work) => {
    const chat = await work.lock(actor.businessId, conversationId);
    await perform(work.tx, chat, actor, action, input);
    return chat;
  });

/** One action on several chats. Each gives `{ id, conversation }`, or `{ id, error }` if refused. */
export const actOnMany = async (app, actor, { action, items, ...input }) => {
  const outcomes = await changeChats(app, async (work) => {
    await work.lockAll(
      actor.businessId,
      items.map(({ id }) => id),
    );
    const results = [];
    for (const { id, ...seen } of items) {
      try {
        const chat = work.chats.get(id);
        if (!chat) throw notFound("conversation");
        await perform(work.tx, chat, actor, action, { ...input, ...seen });
        results.push({ id, chat });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { code, message, details } = error;
        results.push({ id, error: { code, message, details } });
      }
    }
    return results;
  });
  return outcomes.map(({ chat, ...rest }) => ({ ...rest, conversation: chat?.conversation }));
};

/** `lastSeq` comes from the conversation that the action returned. */
export const undo = (app, actor, conversationId, lastSeq) =>
  changeChats(app, async (work) => {
    const chat = await work.lock(actor.businessId, conversationId);
    const event = await findMessageAt(work.tx, conversationId, lastSeq);
    const { before } = event?.details ?? {};
    if (!before || event.authorId !== actor.id || chat.conversation.lastSeq !== lastSeq) {
      throw conflict("chat_changed", "This chat has changed since, so that cannot be undone.");
    }
    if (work.now - Date.parse(event.createdAt) > LIMITS.undoMs) {
      throw conflict("too_late", "It is too late to undo that.");
    }
    const owner =
      before.assigneeId && (await holdMember(work.tx, actor.businessId, before.assigneeId));
    chat.set({ ...before, assigneeId: owner?.id ?? null });
    chat.log("undone", { actor });
    noticeNewOwner(chat, actor);
    return chat;
  });

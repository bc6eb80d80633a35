// Actions on chats. Each gives one `{ id, conversation }` or `{ id, error }` a chat.
import { Refusal } from "#core/refusal";
import * as rules from "#core/transitions";
import { serverNow } from "../serverClock";
import { guessAt } from "./cache";

const { takeOver, assign, handOver, snooze, close, reopen, read, markUnread } = rules;
const RULES = { takeOver, assign, handOver, snooze, close, reopen, read, markUnread };

/** Where a rule refuses, the chat stays as it is until the server has said why. */
const leniently = (rule, facts) => (chat) => {
  try {
    return rule(chat, facts);
  } catch (error) {
    if (error instanceof Refusal) return chat;
    throw error;
  }
};

const optimistically = async (queryClient, chats, change, call) => {
  const settle = guessAt(queryClient, chats, change);
  const outcomes = await call().catch((error) => chats.map(({ id }) => ({ id, error })));
  settle(outcomes.flatMap(({ conversation }) => conversation ?? []));
  return outcomes;
};

const whatWasSeen = (
  { id, assigneeId, lastMessage },
  lastSeenMessageId = lastMessage?.id ?? null,
) => ({
  id,
  expectedAssigneeId: assigneeId,
  lastSeenMessageId,
});

const withRefusal = ({ error, ...outcome }) =>
  error
    ? { ...outcome, error: new Refusal(409, error.code, error.message, error.details) }
    : outcome;

/**
 * `chats` are as the person saw them, so that an action on an outdated one is refused. A row shows
 * its last message; a thread says how far it was read, as `lastSeenMessageId` among its fields.
 */
export const actOnChats = (queryClient, { api, memberId, role }, action, chats, given = {}) => {
  const { lastSeenMessageId, ...fields } = given;
  const facts = { ...fields, actorId: memberId, actor: { id: memberId, role }, now: serverNow() };
  return optimistically(queryClient, chats, leniently(RULES[action], facts), async () => {
    const body = {
      action,
      items: chats.map((chat) => whatWasSeen(chat, lastSeenMessageId)),
      ...fields,
    };
    return (await api.post("/conversations/bulk", body)).items.map(withRefusal);
  });
};

/** `changes` are `{ before, after }` of each chat that an action changed. */
export const undoChanges = (queryClient, { api }, changes) => {
  const standings = new Map(changes.map(({ before }) => [before.id, rules.standingOf(before)]));
  const chats = changes.map(({ after }) => after);
  const undo = ({ id, lastSeq }) =>
    api.post(`/conversations/${id}/undo`, { lastSeq }).then(
      (conversation) => ({ id, conversation }),
      (error) => ({ id, error }),
    );
  return optimistically(
    queryClient,
    chats,
    (chat) => ({ ...chat, ...standings.get(chat.id) }),
    () => Promise.all(chats.map(undo)),
  );
};

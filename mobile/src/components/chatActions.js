// An action on chats as a person meets it, from the list or the thread: its toast, haptics and Undo.
import { actOnChats, undoChanges } from "../api/inbox/actions";
import { describeError } from "../api/errors";
import { serverNow } from "../api/serverClock";
import { haptics } from "../device/haptics";
import { t } from "../i18n";
import { formatWake } from "../i18n/format";
import { showToast } from "./toast";

const FINAL = ["read", "markUnread", "handOver"];

const sortOut = (chats, outcomes) => {
  const all = outcomes.map(({ conversation, error }, index) => ({
    before: chats[index],
    after: conversation,
    error,
  }));
  return { done: all.filter(({ after }) => after), refused: all.filter(({ error }) => error) };
};

const about = (results) => ({ count: results.length, name: results[0].before.contact.name });

const sayDone = (action, done, { assigneeId, snoozeUntil } = {}) =>
  t(`inbox.done.${assigneeId === null ? "unassign" : action}`, {
    ...about(done),
    when: snoozeUntil && formatWake(snoozeUntil, serverNow()),
  });

const sayRefused = (refused) =>
  t("inbox.refused", { ...about(refused), reason: describeError(refused[0].error) });

const undo = async (queryClient, business, changes) => {
  const chats = changes.map(({ before }) => before);
  const { refused } = sortOut(chats, await undoChanges(queryClient, business, changes));
  if (refused.length === 0) return;
  haptics.refused();
  showToast(sayRefused(refused));
};

const announce = (queryClient, business, action, { done, refused }, fields) => {
  // Only an action that the thread logged can be undone.
  const logged = done.filter(({ before, after }) => after.lastSeq > before.lastSeq);
  const offer =
    logged.length > 0 && !FINAL.includes(action)
      ? { label: t("common.undo"), onPress: () => undo(queryClient, business, logged) }
      : undefined;
  if (refused.length === 0) {
    haptics.done();
    return showToast(sayDone(action, done, fields), offer);
  }

  haptics.refused();
  if (done.length > 0) {
    const words = { done: sayDone(action, done, fields), refused: sayRefused(refused) };
    return showToast(t("inbox.partly", words), offer);
  }
  const taken = refused.flatMap(({ error }) => error.details?.conversation ?? []);
  const insist = {
    label: t("inbox.takeOverAnyway"),
    onPress: () => performAction(queryClient, business, action, taken),
  };
  showToast(sayRefused(refused), action === "takeOver" && taken.length > 0 ? insist : undefined);
};

/** Shows the action at once, then offers Undo or says why it was refused. Gives the refusals. */
export const performAction = async (queryClient, business, action, chats, fields) => {
  const results = sortOut(chats, await actOnChats(queryClient, business, action, chats, fields));
  announce(queryClient, business, action, results, fields);
  return results.refused.map(({ error }) => error);
};

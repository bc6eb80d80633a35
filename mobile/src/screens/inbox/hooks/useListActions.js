import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { describeError } from "../../../api/errors";
import { actOnChats, undoChanges } from "../../../api/inbox/actions";
import { serverNow } from "../../../api/serverClock";
import { showToast } from "../../../components/toast";
import { haptics } from "../../../device/haptics";
import { useBusiness } from "../../../hooks/useBusiness";
import { t } from "../../../i18n";
import { formatWake } from "../../../i18n/format";
import { ROW_ACTIONS } from "../rowActions";

const NEEDS_A_CHOICE = ["snooze", "assign"];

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

const perform = async (queryClient, business, action, chats, fields) => {
  const outcomes = await actOnChats(queryClient, business, action, chats, fields);
  const { done, refused } = sortOut(chats, outcomes);
  // Only an action that the thread logged can be undone.
  const logged = done.filter(({ before, after }) => after.lastSeq > before.lastSeq);
  const offer =
    logged.length > 0 && !["read", "markUnread"].includes(action)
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
    onPress: () => perform(queryClient, business, action, taken),
  };
  showToast(sayRefused(refused), action === "takeOver" && taken.length > 0 ? insist : undefined);
};

/**
 * `act(name, chats, fields?)` shows an action at once, then offers Undo or says why it was refused.
 * Without its fields, Snooze or Assign becomes `asking`. `onActed(name, chats)` hears each start.
 */
export const useListActions = (onActed) => {
  const business = useBusiness();
  const queryClient = useQueryClient();
  const [asking, setAsking] = useState(null);
  const act = useCallback(
    (action, chosen, fields) => {
      if (!onlineManager.isOnline()) return showToast(t("common.needsConnection"));
      const chats = chosen.filter((chat) => ROW_ACTIONS[action].suits(chat, business));
      if (NEEDS_A_CHOICE.includes(action) && !fields) return setAsking({ action, chats });
      setAsking(null);
      onActed(action, chats);
      perform(queryClient, business, action, chats, fields);
    },
    [queryClient, business, onActed],
  );
  return { act, asking, stopAsking: () => setAsking(null) };
};

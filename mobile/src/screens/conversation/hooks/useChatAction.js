import { useMutation, useQueryClient } from "@tanstack/react-query";
import { putConversation } from "../../../api/inbox/cache";
import { showError, showToast } from "../../../components/toast";
import { haptics } from "../../../device/haptics";
import { useBusiness } from "../../../hooks/useBusiness";
import { t } from "../../../i18n";

const DONE_WORDS = { "take-over": "takenOver", snooze: "snoozed", close: "closed" };

/** `act({ path, …fields })`. It says what the person saw, so that a stale action is refused. */
export const useChatAction = ({ id, assigneeId }, reading, onOver) => {
  const { api } = useBusiness();
  const queryClient = useQueryClient();
  const post = async (path, body) => {
    const conversation = await api.post(`/conversations/${id}/${path}`, body);
    putConversation(queryClient, conversation);
    return conversation;
  };

  const offerUndo = (path, changed) =>
    showToast(t(`conversation.done.${DONE_WORDS[path]}`), {
      label: t("common.undo"),
      onPress: () => post("undo", { lastSeq: changed.lastSeq }).catch((error) => showError(error)),
    });

  const explain = (error, action) => {
    const { code, details } = error;
    if (details?.conversation) putConversation(queryClient, details.conversation);
    if (code === "unseen_message") reading.showLatest();
    if (code === "unseen_message" || code === "assignee_changed") onOver();
    const insist = code === "assignee_changed" &&
      action.path === "take-over" && {
        label: t("conversation.takeOverAnyway"),
        onPress: () => mutate({ ...action, expectedAssigneeId: details.assigneeId }),
      };
    showError(error, insist || undefined);
  };

  const { mutate, isPending } = useMutation({
    mutationFn: ({ path, onDone: _, ...body }) => post(path, body),
    onSuccess: (changed, { path, onDone }) => {
      haptics.done();
      onOver();
      onDone?.();
      if (DONE_WORDS[path]) offerUndo(path, changed);
    },
    onError: explain,
  });

  const seen = { expectedAssigneeId: assigneeId, lastSeenMessageId: reading.lastSeenMessageId };
  return { isPending, act: (action) => mutate({ ...seen, ...action }) };
};

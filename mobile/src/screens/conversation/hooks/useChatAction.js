import { useMutation, useQueryClient } from "@tanstack/react-query";
import { putConversation } from "../../../api/inbox/cache";
import { showError } from "../../../components/toast";
import { useBusiness } from "../../../hooks/useBusiness";

/** `mutate({ path, …fields })`. It says what the person saw, so that a stale action is refused. */
export const useChatAction = ({ id, assigneeId }, lastSeenMessageId, onDone) => {
  const { api } = useBusiness();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ path, ...fields }) =>
      api.post(`/conversations/${id}/${path}`, {
        expectedAssigneeId: assigneeId,
        lastSeenMessageId,
        ...fields,
      }),
    onSuccess: (conversation) => {
      putConversation(queryClient, conversation);
      onDone();
    },
    onError: (error) => showError(error),
  });
};

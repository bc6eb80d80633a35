import { useMutation, useQueryClient } from "@tanstack/react-query";
import { performAction } from "../../../components/chatActions";
import { useBusiness } from "../../../hooks/useBusiness";

/**
 * `act(name, fields?)` gives whether it worked. It says how far the thread has been read, so that
 * an action over an unseen message is refused, and that message is then shown.
 */
export const useChatAction = (conversation, { lastSeenMessageId, showLatest }) => {
  const [business, queryClient] = [useBusiness(), useQueryClient()];
  const { mutateAsync, isPending } = useMutation({
    mutationFn: async ({ action, fields }) => {
      const seen = { ...fields, lastSeenMessageId };
      const [refusal] = await performAction(queryClient, business, action, [conversation], seen);
      if (refusal?.code === "unseen_message") showLatest();
      return !refusal;
    },
  });
  return { isPending, act: (action, fields) => mutateAsync({ action, fields }) };
};

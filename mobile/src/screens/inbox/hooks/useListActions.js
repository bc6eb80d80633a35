import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { performAction } from "../../../components/chatActions";
import { showToast } from "../../../components/toast";
import { useBusiness } from "../../../hooks/useBusiness";
import { t } from "../../../i18n";
import { ROW_ACTIONS } from "../rowActions";

const NEEDS_A_CHOICE = ["snooze", "assign"];

/**
 * `act(name, chats, fields?)` acts on those of the chats that the action suits.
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
      performAction(queryClient, business, action, chats, fields);
    },
    [queryClient, business, onActed],
  );
  return { act, asking, stopAsking: () => setAsking(null) };
};

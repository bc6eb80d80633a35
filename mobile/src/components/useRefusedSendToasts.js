import { useEffect } from "react";
import { businessKey } from "../api/keys";
import { SEND_REFUSED } from "../api/outbox/run";
import { haptics } from "../device/haptics";
import { openPlace } from "../hooks/places";
import { useAccount } from "../hooks/useAccount";
import { t } from "../i18n";
import { showToast } from "./toast";

/** A queued send may be refused long after its author has left the chat, or its business. */
export const useRefusedSendToasts = () => {
  const { live, queryClient } = useAccount();
  useEffect(
    () =>
      live.on(SEND_REFUSED, ({ businessId, conversationId }) => {
        const queryKey = businessKey(businessId, "conversation", conversationId);
        const chat = queryClient.getQueryCache().find({ queryKey });
        // An open chat says so on the message itself.
        if (chat?.isActive()) return;
        haptics.refused();
        const name = chat?.state.data?.contact.name;
        showToast(t(name ? "offline.notSentTo" : "offline.notSent", { name }), {
          label: t("offline.showChat"),
          onPress: () => openPlace({ businessId, conversationId }),
        });
      }),
    [live, queryClient],
  );
};

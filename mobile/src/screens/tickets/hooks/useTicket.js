import { showError, showToast } from "../../../components/toast";
import { useResource, useResourceChange } from "../../../hooks/useResource";
import { t } from "../../../i18n";

/** The ticket's query, and a mutation that takes "resolve" or "reopen". */
export const useTicket = (ticketId) => {
  const path = `/tickets/${encodeURIComponent(ticketId)}`;
  return {
    query: useResource("tickets", path),
    change: useResourceChange("tickets", (api, action) => api.post(`${path}/${action}`), {
      onSuccess: (_, action) => showToast(t(`tickets.changed.${action}`)),
      onError: (error) => showError(error),
    }),
  };
};

import { useQueryClient } from "@tanstack/react-query";
import { showError } from "../../../components/toast";
import { useBusiness } from "../../../hooks/useBusiness";
import { useFreshOnFocus } from "../../../hooks/useFreshOnFocus";
import { usePagedResource, useResource, useResourceChange } from "../../../hooks/useResource";

const CHATS_SHOWN = { limit: 5 };

export const useContact = (id) =>
  useResource("contacts", `/contacts/${id}`, undefined, useFreshOnFocus());

export const useContactChats = (id) =>
  usePagedResource("contacts", `/contacts/${id}/conversations`, CHATS_SHOWN, useFreshOnFocus());

/** A Toggle's props. It moves at once, and goes back if the server refuses. */
export const useOptOut = (contact) => {
  const path = `/contacts/${contact.id}`;
  const { key } = useBusiness();
  const queryClient = useQueryClient();
  const change = useResourceChange("contacts", (api, optedOut) => api.patch(path, { optedOut }), {
    onSuccess: (saved) => queryClient.setQueriesData({ queryKey: key("contacts", path) }, saved),
    onError: (error) => showError(error),
  });
  return {
    value: change.isPending ? change.variables : contact.optedOut,
    disabled: change.isPending,
    onChange: (optedOut) => change.mutate(optedOut),
  };
};

import { useMutation } from "@tanstack/react-query";
import { MEMBERSHIPS_KEY } from "../api/keys";
import { useAccount } from "../hooks/useAccount";
import { t } from "../i18n";
import { showError, showToast } from "./toast";

const MUTATION_KEY = ["membershipChange"];

const withChanges = (membership, changes) => ({
  ...membership,
  ...changes,
  notifications: { ...membership.notifications, ...changes.notifications },
});

const valuesBefore = (source, changes) =>
  Object.fromEntries(Object.keys(changes).map((name) => [name, source[name]]));

/**
 * A mutation that takes `{ notifyEnabled?, notifications?, away? }`. The change shows at once, and is
 * taken back if the server refuses it.
 */
export const useMembershipChange = (membership) => {
  const { api, queryClient } = useAccount();
  const show = (changes) =>
    queryClient.setQueryData(MEMBERSHIPS_KEY, (memberships) =>
      memberships?.map((each) => (each.id === membership.id ? withChanges(each, changes) : each)),
    );
  return useMutation({
    mutationKey: MUTATION_KEY,
    // Quick taps reach the server in the order in which they were made.
    scope: { id: membership.id },
    mutationFn: (changes) => api.patch(`/memberships/${membership.id}`, changes),
    onMutate: (changes) => {
      queryClient.cancelQueries({ queryKey: MEMBERSHIPS_KEY });
      show(changes);
      return valuesBefore(membership, changes);
    },
    onSuccess: ({ nobodyElseNotified, businessName: business }) => {
      if (nobodyElseNotified) showToast(t("notifications.nobodyElse", { business }));
    },
    onError: (error, _changes, before) => {
      show(before);
      showError(error);
    },
    onSettled: () => {
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 1) return;
      queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_KEY });
    },
  });
};

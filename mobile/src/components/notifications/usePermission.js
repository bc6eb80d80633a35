import { useMutation, useQuery } from "@tanstack/react-query";
import { turnOnForClosedApp } from "../../api/notifications/closedApp";
import { pushGateway } from "../../device/push/gateway";
import { useAccount } from "../../hooks/useAccount";
import { deviceChoiceMade } from "../../store/notifications";
import { showError } from "../toast";

const PERMISSION_KEY = ["device", "notificationPermission"];

/** Read afresh at each return to the app, as the person may have been to the system's settings. */
export const DEVICE_QUERY = { staleTime: 0, networkMode: "always" };

/** The system's `permission`, and `turnOn()`, which asks for it and must be called from a tap. */
export const usePermission = () => {
  const account = useAccount();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: pushGateway.permission,
    ...DEVICE_QUERY,
  });
  const { mutate, isPending } = useMutation({
    mutationFn: async (asking) => {
      const answer = await asking;
      account.queryClient.setQueryData(PERMISSION_KEY, answer);
      account.store.dispatch(deviceChoiceMade({ offered: true }));
      if (answer === "granted") await turnOnForClosedApp(account);
    },
    onError: (error) => showError(error),
  });
  return { permission, busy: isPending, turnOn: () => mutate(pushGateway.askPermission()) };
};

import { useMutation, useQuery } from "@tanstack/react-query";
import { useSelector } from "react-redux";
import { turnOffWebPush, turnOnForClosedApp } from "../../api/notifications/closedApp.web";
import { useAccount } from "../../hooks/useAccount";
import { t } from "../../i18n";
import { selectDeviceChoices } from "../../store/notifications";
import { Card } from "../Card";
import { showError } from "../toast";
import { ToggleRow } from "../Toggle";

/** The switch for Web Push. */
export const ClosedAppCard = () => {
  const account = useAccount();
  const { webPush } = useSelector(selectDeviceChoices);
  const { data } = useQuery({ queryKey: ["push"], queryFn: () => account.api.get("/push") });
  const change = useMutation({
    mutationFn: (on) => (on ? turnOnForClosedApp(account) : turnOffWebPush(account)),
    onError: (error) => showError(error),
  });
  const serverOff = data?.publicKey === null;
  return (
    <Card>
      <ToggleRow
        title={t("notifications.device.webPush")}
        hint={t(`notifications.device.${serverOff ? "webPushOff" : "webPushHint"}`)}
        value={change.isPending ? change.variables : webPush && !serverOff}
        disabled={serverOff || change.isPending}
        onChange={change.mutate}
      />
    </Card>
  );
};

import { t } from "../../i18n";
import { Card, Section } from "../Card";
import { ClosedAppCard } from "./ClosedAppCard";
import { PermissionRow } from "./PermissionRow";
import { usePermission } from "./usePermission";

/** Settings' section on what this device can show, whichever business it is for. */
export const DeviceNotifications = () => {
  const system = usePermission();
  if (!system.permission) return null;
  return (
    <Section title={t("notifications.device.title")}>
      {system.permission === "granted" ? (
        <ClosedAppCard />
      ) : (
        <Card>
          <PermissionRow {...system} />
        </Card>
      )}
    </Section>
  );
};

import { t } from "../i18n";
import { Toggle } from "./Toggle";
import { useMembershipChange } from "./useMembershipChange";

export const NotificationToggle = ({ membership }) => {
  const { mutate } = useMembershipChange(membership);
  return (
    <Toggle
      label={t("notifications.toggle", { business: membership.businessName })}
      value={membership.notifyEnabled}
      onChange={(notifyEnabled) => mutate({ notifyEnabled })}
    />
  );
};

import { Card, Section } from "../../components/Card";
import { PermissionRow } from "../../components/notifications/PermissionRow";
import { usePermission } from "../../components/notifications/usePermission";
import { useMembershipChange } from "../../components/useMembershipChange";
import { Screen, ScrollBody } from "../../components/Screen";
import { ToggleRow } from "../../components/Toggle";
import { useBusiness } from "../../hooks/useBusiness";
import { useMembership } from "../../hooks/useMemberships";
import { useNotificationState } from "../../hooks/useNotificationState";
import { t } from "../../i18n";
import { CheckSection } from "./components/CheckSection";
import { PauseSection } from "./components/PauseSection";
import { QuietHoursSection } from "./components/QuietHoursSection";
import { ScopeSection } from "./components/ScopeSection";
import { SystemChannelCard } from "./components/SystemChannelCard";

const AlsoSection = ({ settings: { windowWarning, showText }, change }) => (
  <Section title={t("notifications.also")}>
    <Card>
      <ToggleRow
        title={t("notifications.windowWarning")}
        hint={t("notifications.windowWarningHint")}
        value={windowWarning}
        onChange={(value) => change({ windowWarning: value })}
      />
      <ToggleRow
        title={t("notifications.showText")}
        hint={t(`notifications.showTextHint.${showText ? "on" : "off"}`)}
        value={showText}
        onChange={(value) => change({ showText: value })}
      />
    </Card>
  </Section>
);

const Settings = ({ membership }) => {
  const { mutate } = useMembershipChange(membership);
  const { words } = useNotificationState(membership);
  const system = usePermission();
  const { notifyEnabled } = membership;
  const section = {
    settings: membership.notifications,
    change: (notifications) => mutate({ notifications }),
  };
  return (
    <ScrollBody>
      {Boolean(system.permission) && system.permission !== "granted" && (
        <Card>
          <PermissionRow {...system} />
        </Card>
      )}
      <Card>
        <ToggleRow
          title={t("notifications.enabled")}
          hint={notifyEnabled ? t("notifications.rightNow", { words }) : t("notifications.muted")}
          value={notifyEnabled}
          onChange={(value) => mutate({ notifyEnabled: value })}
        />
      </Card>
      {notifyEnabled && (
        <>
          <PauseSection {...section} />
          <ScopeSection {...section} />
          <AlsoSection {...section} />
          <QuietHoursSection {...section} />
          <SystemChannelCard />
        </>
      )}
      <CheckSection />
    </ScrollBody>
  );
};

export const NotificationSettingsScreen = () => {
  const membership = useMembership(useBusiness().businessId);
  return (
    <Screen back title={t("notifications.title")}>
      {membership && <Settings membership={membership} />}
    </Screen>
  );
};

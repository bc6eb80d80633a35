import { useState } from "react";
import { useSelector } from "react-redux";
import { signOut } from "../../api/currentAccount";
import { Button } from "../../components/Button";
import { Card, Row, Section } from "../../components/Card";
import { ChipChoice } from "../../components/Chip";
import { ConfirmSheet } from "../../components/ConfirmSheet";
import { Screen, ScrollBody } from "../../components/Screen";
import { useAccount } from "../../hooks/useAccount";
import { t } from "../../i18n";
import { deviceStore, useDeviceSelector } from "../../store/deviceStore";
import { selectUnsentCount } from "../../store/outbox";
import { selectTheme, themeChosen } from "../../store/preferences";

const THEMES = ["system", "light", "dark"].map((value) => ({
  value,
  label: t(`settings.themes.${value}`),
}));

export const SettingsScreen = ({ navigation }) => {
  const account = useAccount();
  const theme = useDeviceSelector(selectTheme);
  const count = useSelector(selectUnsentCount);
  const [confirming, setConfirming] = useState(false);
  const leave = () => {
    // The next sign-in opens the address that the page was left at.
    navigation.navigate("Inbox");
    signOut(account);
  };
  return (
    <Screen title={t("common.tabs.Settings")}>
      <ScrollBody>
        <Section title={t("settings.theme")}>
          <ChipChoice
            label={t("settings.theme")}
            options={THEMES}
            value={theme}
            onChange={(next) => deviceStore.dispatch(themeChosen(next))}
          />
        </Section>
        <Section title={t("settings.account")}>
          <Card>
            <Row title={account.user.name} hint={account.user.email} />
          </Card>
        </Section>
        <Button kind="danger" label={t("auth.signOut")} onPress={() => setConfirming(true)} />
      </ScrollBody>
      <ConfirmSheet
        open={confirming}
        title={t("settings.signOutTitle")}
        message={count > 0 ? t("settings.unsent", { count }) : t("settings.signOutHint")}
        confirmLabel={t("auth.signOut")}
        onConfirm={leave}
        onClose={() => setConfirming(false)}
      />
    </Screen>
  );
};

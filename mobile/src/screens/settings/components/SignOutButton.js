import { useNavigation } from "@react-navigation/native";
import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { useSelector } from "react-redux";
import { signOut } from "../../../api/currentAccount";
import { Button } from "../../../components/Button";
import { ConfirmSheet } from "../../../components/ConfirmSheet";
import { showError } from "../../../components/toast";
import { useAccount } from "../../../hooks/useAccount";
import { t } from "../../../i18n";
import { selectUnsentCount } from "../../../store/outbox";

export const SignOutButton = () => {
  const account = useAccount();
  const navigation = useNavigation();
  const count = useSelector(selectUnsentCount);
  const [confirming, setConfirming] = useState(false);
  const leave = () => {
    // The next sign-in opens the address that the page was left at.
    navigation.navigate("Inbox");
    signOut(account).catch(showError);
  };
  return (
    <>
      <Button
        kind="danger"
        icon={LogOut}
        label={t("auth.signOut")}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        open={confirming}
        title={t("settings.signOutTitle")}
        message={count > 0 ? t("settings.unsent", { count }) : t("settings.signOutHint")}
        confirmLabel={t("auth.signOut")}
        onConfirm={leave}
        onClose={() => setConfirming(false)}
      />
    </>
  );
};

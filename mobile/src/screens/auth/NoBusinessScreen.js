import Building from "lucide-react-native/icons/store";
import { signOut } from "../../api/currentAccount";
import { Button } from "../../components/Button";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { useAccount } from "../../hooks/useAccount";
import { useMemberships } from "../../hooks/useMemberships";
import { t } from "../../i18n";
import { AuthPage } from "./components/AuthPage";

/** Shown until the account is known to have a business. */
export const NoBusinessScreen = () => {
  const account = useAccount();
  const memberships = useMemberships();
  const leave = <Button kind="link" label={t("auth.signOut")} onPress={() => signOut(account)} />;
  if (!memberships.data) {
    return (
      <Screen>
        <QueryState query={memberships} />
        {(memberships.isError || memberships.isPaused) && leave}
      </Screen>
    );
  }
  return (
    <AuthPage
      icon={Building}
      title={t("auth.noBusiness")}
      subtitle={t("auth.noBusinessHint", { email: account.user.email })}
    >
      <Button
        label={t("auth.checkAgain")}
        busy={memberships.isFetching}
        onPress={() => memberships.refetch()}
      />
      {leave}
    </AuthPage>
  );
};

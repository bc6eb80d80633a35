import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Provider } from "react-redux";
import { currentAccount } from "../api/currentAccount";
import { useRefusedSendToasts } from "../components/useRefusedSendToasts";
import { AccountContext } from "../hooks/useAccount";
import { useMemberships } from "../hooks/useMemberships";
import { ForgotPasswordScreen } from "../screens/auth/ForgotPasswordScreen";
import { NoBusinessScreen } from "../screens/auth/NoBusinessScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { selectUser } from "../store/account";
import { useDeviceSelector } from "../store/deviceStore";
import { BusinessStack } from "./BusinessStack";
import { Container } from "./Container";
import { keepLinks } from "./linking";
import { stackOf } from "./stacks";

const SignInStack = stackOf({ SignIn: SignInScreen, ForgotPassword: ForgotPasswordScreen });

const NoBusinessStack = stackOf({ NoBusiness: NoBusinessScreen });

const hasAny = (memberships) => memberships.length > 0;

const Workplace = () => {
  useRefusedSendToasts();
  return useMemberships(hasAny).data ? (
    <BusinessStack />
  ) : (
    <Container>
      <NoBusinessStack />
    </Container>
  );
};

const SignedIn = () => {
  const [account, setAccount] = useState(null);
  useEffect(() => void currentAccount().then(setAccount), []);
  if (!account) return null;
  return (
    <AccountContext.Provider value={account}>
      <Provider store={account.store}>
        <QueryClientProvider client={account.queryClient}>
          <Workplace />
        </QueryClientProvider>
      </Provider>
    </AccountContext.Provider>
  );
};

/** Sign-in opens no links, so the address that was asked for opens once the person is in. */
const SignedOut = ({ afterSignOut }) => {
  useEffect(() => keepLinks({ afterSignOut }), [afterSignOut]);
  return (
    <Container>
      <SignInStack />
    </Container>
  );
};

export const RootNavigator = () => {
  const user = useDeviceSelector(selectUser);
  const [wasSignedIn, setWasSignedIn] = useState(false);
  if (user && !wasSignedIn) setWasSignedIn(true);
  return user ? <SignedIn key={user.id} /> : <SignedOut afterSignOut={wasSignedIn} />;
};

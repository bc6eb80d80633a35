import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { MEMBERSHIPS_KEY } from "../api/keys";
import { CrashBoundary } from "../components/CrashBoundary";
import { NotificationBanner } from "../components/notifications/NotificationBanner";
import { navigationRef, openPendingPlace, openPlace } from "../hooks/places";
import { useAccount } from "../hooks/useAccount";
import { ConversationScreen } from "../screens/conversation/ConversationScreen";
import { selectActiveBusinessId } from "../store/workspace";
import { BusinessScope } from "./BusinessScope";
import { ContactDetailScreen } from "./ContactsStack";
import { Container } from "./Container";
import { lazyScreen } from "./lazyScreen";
import { takeLinking } from "./linking";
import { NO_HEADER } from "./stacks";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator();

const NotificationSettings = lazyScreen("notifications", "NotificationSettingsScreen");
const NotificationDecisions = lazyScreen("notifications", "DecisionsScreen");

const inItsBusiness = ({ route, children }) => (
  <CrashBoundary onBack={() => openPlace({ businessId: route.params.businessId })}>
    <BusinessScope businessId={route.params.businessId}>{children}</BusinessScope>
  </CrashBoundary>
);

const lastUsedBusiness = ({ store, queryClient }) =>
  selectActiveBusinessId(store.getState()) ??
  queryClient.getQueryData(MEMBERSHIPS_KEY)[0].businessId;

export const BusinessStack = () => {
  const account = useAccount();
  const [firstParams] = useState(() => ({ businessId: lastUsedBusiness(account) }));
  const [linking] = useState(takeLinking);
  return (
    <Container ref={navigationRef} linking={linking} onReady={openPendingPlace}>
      <Stack.Navigator screenOptions={NO_HEADER} screenLayout={inItsBusiness}>
        <Stack.Screen name="Tabs" component={Tabs} initialParams={firstParams} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        <Stack.Screen
          name="ContactDetail"
          component={ContactDetailScreen}
          getId={({ params }) => params.contactId}
        />
        <Stack.Screen name="NotificationSettings" component={NotificationSettings} />
        <Stack.Screen name="NotificationDecisions" component={NotificationDecisions} />
      </Stack.Navigator>
      <NotificationBanner />
    </Container>
  );
};

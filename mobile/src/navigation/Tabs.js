import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch } from "react-redux";
import { useBusiness } from "../hooks/useBusiness";
import { useWide } from "../hooks/useWide";
import { businessOpened } from "../store/workspace";
import { ContactsStack } from "./ContactsStack";
import { InboxRoute } from "./InboxRoute";
import { ManageStack } from "./ManageStack";
import { SettingsStack } from "./SettingsStack";
import { NO_HEADER } from "./stacks";
import { TabBar } from "./TabBar";
import { TicketsStack } from "./TicketsStack";

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

/** On a wide screen the tabs stand at the side, so the scene keeps clear of the home bar itself. */
const useScreenOptions = () => {
  const { bottom } = useSafeAreaInsets();
  return useWide()
    ? { ...NO_HEADER, tabBarPosition: "left", sceneStyle: { paddingBottom: bottom } }
    : NO_HEADER;
};

export const Tabs = () => {
  const { businessId } = useBusiness();
  const dispatch = useDispatch();
  useEffect(() => void dispatch(businessOpened(businessId)), [dispatch, businessId]);
  return (
    <Tab.Navigator screenOptions={useScreenOptions()} tabBar={renderTabBar}>
      <Tab.Screen name="Inbox" component={InboxRoute} />
      <Tab.Screen name="Contacts" component={ContactsStack} />
      <Tab.Screen name="Tickets" component={TicketsStack} />
      <Tab.Screen name="Manage" component={ManageStack} />
      <Tab.Screen name="Settings" component={SettingsStack} />
    </Tab.Navigator>
  );
};

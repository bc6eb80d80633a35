import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { useBusiness } from "../hooks/useBusiness";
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

export const Tabs = () => {
  const { businessId } = useBusiness();
  const dispatch = useDispatch();
  useEffect(() => void dispatch(businessOpened(businessId)), [dispatch, businessId]);
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={renderTabBar}>
      <Tab.Screen name="Inbox" component={InboxRoute} />
      <Tab.Screen name="Contacts" component={ContactsStack} />
      <Tab.Screen name="Tickets" component={TicketsStack} />
      <Tab.Screen name="Manage" component={ManageStack} />
      <Tab.Screen name="Settings" component={SettingsStack} />
    </Tab.Navigator>
  );
};

import { Screen } from "../components/Screen";
import { InboxScreen } from "../screens/inbox/InboxScreen";
import { BusinessHeader } from "../screens/switcher/BusinessHeader";

export const InboxRoute = () => (
  <Screen>
    <BusinessHeader />
    <InboxScreen />
  </Screen>
);

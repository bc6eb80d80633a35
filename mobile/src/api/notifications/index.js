import { pushGateway } from "../../device/push/gateway";
import { showArrivals } from "./arrivals";
import { reachClosedApp } from "./closedApp";
import { quietly } from "./quietly";
import { tidyTray } from "./tidy";

/** The device shows this account's notifications for exactly as long as it is signed in. */
export const receiveNotifications = (account) => {
  quietly(pushGateway.register)(account.user.id);
  return [
    ...showArrivals(account),
    ...tidyTray(account),
    ...reachClosedApp(account),
    quietly(pushGateway.unregister),
  ];
};

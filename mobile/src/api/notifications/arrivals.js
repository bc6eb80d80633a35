import { AppState } from "react-native";
import { EVENTS } from "#core/events";
import { toIso } from "#core/time";
import { pushGateway } from "../../device/push/gateway";
import { selectActiveBusinessId } from "../../store/workspace";
import { LIVE } from "../live";
import { serverNow } from "../serverClock";
import { quietly } from "./quietly";

const inForeground = () => AppState.currentState !== "background";

/** With the app in front, another business's notification is a banner in it. */
export const showsAsBanner = ({ store }, { kind, businessId }) =>
  inForeground() && kind !== "test" && businessId !== selectActiveBusinessId(store.getState());

/** Shows what the socket brings, and after a gap in the background, what it missed. */
export const showArrivals = (account) => {
  const { api, live } = account;
  let heardUntil = null;

  const arrive = async (notification) => {
    heardUntil = Math.max(heardUntil, notification.at);
    if (!showsAsBanner(account, notification)) await pushGateway.show(notification);
  };

  const catchUp = async () => {
    const [since, now] = [heardUntil, serverNow()];
    if (since && !inForeground()) {
      const { items } = await api.get("/notifications/missed", { since: toIso(since) });
      for (const notification of items) await arrive(notification);
    }
    heardUntil = Math.max(heardUntil, now);
  };

  return [
    live.on(EVENTS.notification, quietly(arrive)),
    live.on(LIVE.connected, quietly(catchUp)),
    live.on(EVENTS.resync, quietly(catchUp)),
  ];
};

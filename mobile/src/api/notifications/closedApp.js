import { AppState, Platform } from "react-native";
import * as android from "../../device/push/android";
import { selectDeviceChoices } from "../../store/notifications";
import { MEMBERSHIPS_KEY } from "../keys";
import { quietly } from "./quietly";

const keepChannels = ({ queryClient, beforeWipe }) => {
  let listed;
  const stop = queryClient.getQueryCache().subscribe(({ query }) => {
    const memberships = query.queryKey[0] === MEMBERSHIPS_KEY[0] && query.state.data;
    if (!memberships) return;
    const names = String(memberships.map((each) => each.businessId + each.businessName));
    if (names !== listed) quietly(android.keepChannelsFor)(memberships);
    listed = names;
  });
  // The system's settings would go on naming the businesses to the phone's next user.
  return [stop, beforeWipe(() => android.keepChannelsFor([]))];
};

const keepService = ({ store }) => {
  let running = false;
  const set = quietly(async (wanted) => {
    // Android lets only an app that is in front start the service.
    if (wanted === running || (wanted && AppState.currentState === "background")) return;
    running = wanted;
    await (wanted ? android.startService() : android.stopService());
  });
  const follow = () => set(selectDeviceChoices(store.getState()).stayConnected);
  follow();
  const foreground = AppState.addEventListener("change", follow);
  return [store.subscribe(follow), () => foreground.remove(), () => set(false)];
};

/** What reaches a phone whose app is closed: on Android, Stay connected. On iOS, nothing can. */
export const reachClosedApp = (account) =>
  Platform.OS === "android" ? [...keepChannels(account), ...keepService(account)] : [];

/** Permission is all that a phone gets unasked: Stay connected costs battery, so it is a choice. */
export const turnOnForClosedApp = async () => {};

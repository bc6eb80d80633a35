import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { EVENTS } from "#core/events";
import { watchNetwork } from "../device/network";
import { selectActiveBusinessId } from "../store/workspace";
import { businessKey, MEMBERSHIPS_KEY } from "./keys";
import { LIVE } from "./live";

/** Refetches what is on screen after any gap in events. The rest is refetched when next shown. */
export const catchUp = ({ live, queryClient }) => {
  const refetch = async (queryKey) => {
    // A first load that is still on its way may predate the gap, and invalidating alone keeps it.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  };
  return [
    // Until the socket is back, opening a screen is the only way to hear of changes.
    live.on(LIVE.disconnected, () => queryClient.invalidateQueries({ refetchType: "none" })),
    live.on(LIVE.connected, () => refetch(MEMBERSHIPS_KEY)),
    live.on(EVENTS.resync, () => refetch(MEMBERSHIPS_KEY)),
    live.on(LIVE.joined, ({ businessId }) => refetch(businessKey(businessId))),
    live.on(EVENTS.resourceChanged, ({ businessId, resource }) =>
      refetch(businessKey(businessId, resource)),
    ),
  ];
};

export const stayConnected = ({ serverUrl, live, store, queryClient }) => {
  let followed;
  const follow = () => {
    const businessId = selectActiveBusinessId(store.getState());
    if (businessId === followed) return;
    live.follow((followed = businessId));
    if (live.isConnected()) return;
    // Its Inbox may have stayed mounted, and then neither a mount nor a join refreshes it.
    const stale = { queryKey: businessKey(businessId), type: "active", stale: true };
    queryClient.refetchQueries(stale, { cancelRefetch: false });
  };
  follow();
  live.open();
  const foreground = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state === "active");
    if (state !== "active") return;
    live.open();
    queryClient.invalidateQueries();
  });
  const stopWatching = watchNetwork(serverUrl, (online) => {
    onlineManager.setOnline(online);
    if (online) live.open();
    else live.close();
  });
  return [store.subscribe(follow), () => foreground.remove(), stopWatching, live.close];
};

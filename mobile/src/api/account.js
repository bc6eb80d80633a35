import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";
import { EVENTS } from "#core/events";
import { DAY } from "#core/time";
import { watchNetwork } from "../device/network";
import { createAccountStore } from "../store/accountStore";
import { selectActiveBusinessId } from "../store/workspace";
import { Unreachable } from "./errors";
import { callsUnder, createRequest } from "./http";
import { syncInbox } from "./inbox/sync";
import { businessKey, MEMBERSHIPS_KEY } from "./keys";
import { createLive, LIVE } from "./live";
import { syncMemberships } from "./memberships";
import { runOutbox } from "./outbox/run";
import { createSession } from "./session";
import { syncThreads } from "./thread/sync";

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // Events keep the cache true, and `catchUp` refetches after any gap in them.
        staleTime: Infinity,
        gcTime: DAY,
        retry: (failures, error) => error instanceof Unreachable && failures < 2,
      },
      // Offline, a change fails at once instead of happening by surprise later.
      mutations: { networkMode: "always" },
    },
  });

const catchUp = ({ live, queryClient }) => {
  const refetch = async (queryKey) => {
    // A first load that is still on its way may predate the gap, and invalidating alone keeps it.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  };
  return [
    live.on(LIVE.connected, () => refetch(MEMBERSHIPS_KEY)),
    live.on(EVENTS.resync, () => refetch(MEMBERSHIPS_KEY)),
    live.on(LIVE.joined, ({ businessId }) => refetch(businessKey(businessId))),
    live.on(EVENTS.resourceChanged, ({ businessId, resource }) =>
      refetch(businessKey(businessId, resource)),
    ),
  ];
};

const stayConnected = ({ serverUrl, live, store, queryClient }) => {
  const follow = () => live.follow(selectActiveBusinessId(store.getState()));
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

// Each takes the account, and returns a function, or a list of them, that stops it.
const BACKGROUND_WORK = [
  catchUp,
  syncMemberships,
  syncInbox,
  syncThreads,
  runOutbox,
  stayConnected,
];

/** Everything that belongs to one signed-in person: their store, cache, calls and socket. */
export const openAccount = async ({ serverUrl, user, firstAccessToken, onEnded }) => {
  const key = `account:${user.id}`;
  const { store, persistor, ready } = createAccountStore(key);
  await ready;
  const session = createSession({
    request: createRequest(serverUrl),
    userId: user.id,
    firstAccessToken,
    onEnded,
  });

  const account = {
    key,
    serverUrl,
    user,
    store,
    persistor,
    session,
    queryClient: createQueryClient(),
    live: createLive(serverUrl, session),
    api: callsUnder(session.request),
    apiFor: (businessId) => callsUnder(session.request, `/businesses/${businessId}`),
    /** Stops all work. What is stored stays, for the same person's next sign-in. */
    close: async () => {
      session.close();
      stops.splice(0).forEach((stop) => stop?.());
      await persistor.flush();
      persistor.pause();
    },
    wipe: async () => {
      await account.close();
      account.queryClient.clear();
      await persistor.purge();
    },
  };
  const stops = BACKGROUND_WORK.flatMap((start) => start(account));
  return account;
};

import { QueryClient } from "@tanstack/react-query";
import { createAccountStore } from "../store/accountStore";
import { BACKGROUND_WORK } from "./backgroundWork";
import { Unreachable } from "./errors";
import { createFiles } from "./files";
import { callsUnder, createRequest } from "./http";
import { createLive } from "./live";
import { BOUNDS } from "./savedCache/choose";
import { createSession } from "./session";

const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // Events keep the cache true, and `catchUp` refetches after any gap in them.
        staleTime: Infinity,
        // What leaves this cache leaves the saved one too.
        gcTime: BOUNDS.ageMs,
        retry: (failures, error) => error instanceof Unreachable && failures < 2,
      },
      // Offline, a change fails at once instead of happening by surprise later.
      mutations: { networkMode: "always" },
    },
  });

/** Everything that belongs to one signed-in person: their store, cache, calls and socket. */
export const openAccount = async ({ serverUrl, user, firstAccessToken, onEnded }) => {
  const key = `account:${user.id}`;
  const { store, persistor, ready, followOtherTabs } = createAccountStore(key);
  await ready;
  const session = createSession({
    request: createRequest(serverUrl),
    userId: user.id,
    firstAccessToken,
    onEnded,
  });

  const lastTasks = new Set();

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
    /** Sign-out awaits `task()` while calls still work, and goes on if it fails. */
    beforeWipe: (task) => {
      lastTasks.add(task);
      return () => void lastTasks.delete(task);
    },
    wipe: async () => {
      await Promise.allSettled([...lastTasks].map(async (task) => task()));
      await account.close();
      account.queryClient.clear();
      await Promise.all([persistor.purge(), account.files.wipe()]);
    },
  };
  account.files = createFiles(account);
  const stops = [followOtherTabs, ...BACKGROUND_WORK].flatMap((start) => start(account));
  return account;
};

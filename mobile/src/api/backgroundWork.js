import { catchUp, stayConnected } from "./connection";
import { followCrashSettings } from "./crashReports";
import { keepFilesTidy } from "./files/tidy";
import { syncInbox } from "./inbox/sync";
import { syncMemberships } from "./memberships";
import { receiveNotifications } from "./notifications";
import { runOutbox } from "./outbox/run";
import { followRemovals } from "./removals";
import { keepCacheSaved, restoreCache } from "./savedCache";
import { syncThreads } from "./thread/sync";

/**
 * What runs while someone is signed in. Each takes the account, and returns a function, or a list
 * of them, that stops it. `account.beforeWipe(task)` adds something to do at sign-out.
 */
export const BACKGROUND_WORK = [
  restoreCache,
  keepCacheSaved,
  keepFilesTidy,
  catchUp,
  syncMemberships,
  syncInbox,
  syncThreads,
  followRemovals,
  runOutbox,
  followCrashSettings,
  receiveNotifications,
  stayConnected,
];

import { cacheSlice } from "./cache";
import { draftsSlice } from "./drafts";
import { inboxSlice } from "./inbox";
import { notificationsSlice } from "./notifications";
import { outboxSlice } from "./outbox";
import { createPersistedStore } from "./persistedStore";
import { removalsSlice } from "./removals";
import { traySlice } from "./tray";
import { workspaceSlice } from "./workspace";

const SLICES = [
  workspaceSlice,
  inboxSlice,
  draftsSlice,
  traySlice,
  outboxSlice,
  cacheSlice,
  notificationsSlice,
  removalsSlice,
];

/** Each account has a store of its own, so nothing of one can show under another. */
export const createAccountStore = (accountKey) => createPersistedStore(accountKey, SLICES);

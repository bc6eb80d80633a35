import { MINUTE } from "#core/time";
import { selectSends } from "../../store/outbox";
import { selectTrayFiles } from "../../store/tray";
import { MEMBERSHIPS_KEY } from "../keys";
import { FILE_EVENTS } from ".";

// A file is on its shelf a moment before a draft names it, and other tabs hear later still.
const SETTLED_MS = MINUTE;
const MOST_RECEIVED_BYTES = 200 * 1024 * 1024;

const tidyUnsent = async ({ files, store }, now) => {
  const shelved = await files.unsent.list();
  const state = store.getState();
  const queued = selectSends(state).flatMap(({ attachments = [] }) => attachments);
  const needed = new Set([...selectTrayFiles(state), ...queued].map(({ localId }) => localId));
  for (const { key } of shelved)
    if (!needed.has(key) && now - parseInt(key, 10) >= SETTLED_MS) await files.unsent.remove(key);
};

const tidyReceived = async ({ files, queryClient }) => {
  const memberships = queryClient.getQueryData(MEMBERSHIPS_KEY);
  const isLost = (key) => memberships?.every(({ businessId }) => !key.startsWith(businessId));
  const newestFirst = (await files.received.list()).sort((a, b) => b.savedAt - a.savedAt);
  let bytes = 0;
  for (const { key, size } of newestFirst)
    if (isLost(key) || (bytes += size) > MOST_RECEIVED_BYTES) await files.received.remove(key);
};

/** Deletes files that nothing needs any more, and the oldest copies beyond the bound. */
export const tidyFiles = (account, now) =>
  Promise.allSettled([tidyUnsent(account, now), tidyReceived(account)]);

export const keepFilesTidy = (account) => {
  const { store, live } = account;
  let timer, sends, tray;
  const tidySoon = () => {
    clearTimeout(timer);
    timer = setTimeout(() => tidyFiles(account, Date.now()), SETTLED_MS);
  };
  const noticeChange = () => {
    const state = store.getState();
    if (sends === selectSends(state) && tray === selectTrayFiles(state)) return;
    [sends, tray] = [selectSends(state), selectTrayFiles(state)];
    tidySoon();
  };
  noticeChange();
  return [
    store.subscribe(noticeChange),
    live.on(FILE_EVENTS.downloaded, tidySoon),
    () => clearTimeout(timer),
  ];
};

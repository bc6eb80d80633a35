import { AppState } from "react-native";
import { SECOND } from "#core/time";
import { cacheSaved, selectCache } from "../../store/cache";
import { clockOffset, onClockChange, setClockOffset } from "../serverClock";
import { chooseRecords } from "./choose";

const SAVE_EVERY_MS = SECOND;

/** Fills the query cache from the last run. All of it is refetched when it is next shown. */
export const restoreCache = ({ store, queryClient }) => {
  const saved = selectCache(store.getState());
  // A sign-in has just measured it afresh.
  if (clockOffset() === 0) setClockOffset(saved.clockOffset);
  for (const { queryKey, data, updatedAt } of Object.values(saved.queries))
    queryClient.setQueryData(queryKey, data, { updatedAt });
  queryClient.invalidateQueries({ refetchType: "none" });
};

/** Saves at most once a second, however fast events come, and when the app leaves the screen. */
export const keepCacheSaved = ({ store, persistor, queryClient }) => {
  let timer = null;
  const save = () => {
    clearTimeout(timer);
    timer = null;
    const queries = chooseRecords(queryClient.getQueryCache().getAll(), Date.now());
    store.dispatch(cacheSaved({ clockOffset: clockOffset(), queries }));
  };
  const saveSoon = () => void (timer ??= setTimeout(save, SAVE_EVERY_MS));
  const leaving = AppState.addEventListener("change", (state) => {
    if (state === "active") return;
    save();
    persistor.flush();
  });
  return [
    queryClient.getQueryCache().subscribe(({ type, action }) => {
      if (type === "removed" || action?.type === "success") saveSoon();
    }),
    onClockChange(saveSoon),
    () => leaving.remove(),
    save,
  ];
};

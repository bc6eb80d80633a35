import { useSyncExternalStore } from "react";
import { SECOND } from "#core/time";
import { onClockChange, serverNow } from "../api/serverClock";

const listeners = new Set();
let timer;

const tick = () => listeners.forEach((listener) => listener());
onClockChange(tick);

const subscribe = (listener) => {
  if (listeners.size === 0) timer = setInterval(tick, SECOND);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
};

/**
 * Something derived from the server's time, on one clock for the whole app. `derive(now)` gives
 * a string, number or boolean, and the component re-renders only when that changes.
 */
export const useClock = (derive) => useSyncExternalStore(subscribe, () => derive(serverNow()));

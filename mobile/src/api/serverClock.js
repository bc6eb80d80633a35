// Windows and waits count on the server's time, because a phone's clock can be minutes out.
const NOTICEABLE_MS = 1500;

let offsetMs = 0;
const listeners = new Set();

export const serverNow = () => Date.now() + offsetMs;

export const clockOffset = () => offsetMs;

export const setClockOffset = (ms) => {
  offsetMs = ms;
  listeners.forEach((listener) => listener());
};

/** The server read `serverTime` at some moment between `askedAt` and now, on the phone's clock. */
export const observeServerTime = (serverTime, askedAt) => {
  const [least, most] = [serverTime - Date.now(), serverTime - askedAt];
  // A slow response says little, so the offset moves only when it is provably wrong.
  if (offsetMs < least - NOTICEABLE_MS || offsetMs > most + NOTICEABLE_MS) setClockOffset(least);
};

export const onClockChange = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** Installs the service worker, which browsers offer only on HTTPS and on localhost. */
export const enableOfflineStart = () => {
  if (__DEV__) return;
  // Without it the app still works online, and the next start tries again.
  navigator.serviceWorker?.register("/sw.js").catch(() => {});
};

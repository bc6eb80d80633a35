/**
 * Installs the service worker, which browsers offer only on HTTPS and on localhost. Calls
 * `onNewBuild(reload)` once a newer build than the running one is ready.
 */
export const enableOfflineStart = (onNewBuild) => {
  const { serviceWorker } = navigator;
  if (__DEV__ || !serviceWorker) return;
  let { controller } = serviceWorker;
  serviceWorker.addEventListener("controllerchange", () => {
    if (controller) onNewBuild(() => location.reload());
    ({ controller } = serviceWorker);
  });
  // Offline these fail, and the next try comes with the next return to the app.
  const check = () =>
    serviceWorker
      .register("/sw.js")
      .then((registration) => registration.active && registration.update())
      .catch(() => {});
  check();
  document.addEventListener("visibilitychange", () => document.hidden || check());
};

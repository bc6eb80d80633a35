let current = { dsn: null, sentry: null };
let unreported = null;

/** A crash at start-up comes before the server's answer, so the latest one waits for it. */
export const reportCrash = (error) => {
  if (current.sentry) current.sentry.captureException(error);
  else unreported = error;
};

/** Starts reporting to `dsn`, or with null stops. Sentry is loaded only once there is one. */
export const reportCrashesTo = async (dsn) => {
  if (dsn === current.dsn) return;
  const sentry = dsn && (await import("./sentry"));
  current.sentry?.close();
  current = { dsn, sentry };
  sentry?.start(dsn);
  if (unreported) sentry?.captureException(unreported);
  unreported = null;
};

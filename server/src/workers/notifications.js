import { HOUR, SECOND } from "#core/time";
import { repeat } from "../platform/repeat.js";
import { decisionLogOf, trimDecisions } from "../services/notifications/decisionLog.js";
import { forgetClosedWindows, notifyWhatIsDue } from "../services/notifications/due.js";
import { PUSH_QUEUE, sendPushes } from "../services/notifications/pushQueue.js";

// These retries are for a batch that failed or died with its server. A push service's refusals
// get jobs of their own, which honour Retry-After.
export const queues = {
  [PUSH_QUEUE]: {
    expireInSeconds: 90,
    retryLimit: 8,
    retryBackoff: true,
    deleteAfterSeconds: 600,
  },
};

// Two workers, so that a push service that hangs holds up only the batch that it is in.
const WORK = {
  localConcurrency: 2,
  pollingIntervalSeconds: 1,
  batchSize: 500,
  burstWhenBatchFull: true,
};

const tidy = async (app) => {
  await trimDecisions(app);
  await forgetClosedWindows(app);
};

export const start = async (app) => {
  const { flush } = decisionLogOf(app);
  const stops = [
    await app.jobs.work(PUSH_QUEUE, WORK, (jobs) =>
      sendPushes(
        app,
        jobs.map(({ data }) => data),
      ),
    ),
    repeat(app.log, "sending due notifications", 10 * SECOND, () => notifyWhatIsDue(app)),
    repeat(app.log, "recording notification decisions", 2 * SECOND, flush),
    repeat(app.log, "removing old notification rows", HOUR, () => tidy(app)),
  ];
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
    await flush();
  };
};

import { PULL_TEMPLATES, pullTemplates } from "../services/templates/sync.js";
import { COPY_MEDIA, copyMedia, REMOVE_MEDIA } from "../services/whatsappMedia.js";
import { SEND_READ_RECEIPT, sendReadReceipt } from "../services/whatsappReceipts.js";

const retried = (retryLimit) => ({
  retryLimit,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 3600,
});

export const queues = {
  // About a day of tries. The heartbeat frees a download that a crash cut off.
  [COPY_MEDIA]: { ...retried(36), heartbeatSeconds: 20 },
  [REMOVE_MEDIA]: retried(36),
  [SEND_READ_RECEIPT]: retried(5),
  // Under the "short" policy, a burst of webhooks leaves one waiting job for each business.
  [PULL_TEMPLATES]: { ...retried(12), policy: "short" },
};

const SIDE_BY_SIDE = {
  batchSize: 8,
  burstWhenBatchFull: true,
  perJobResults: true,
  includeMetadata: true,
};

export const start = async (app) => {
  /** Each job of a batch succeeds or is retried by itself. */
  const work = (queue, perform, options) =>
    app.jobs.work(queue, { ...SIDE_BY_SIDE, ...options }, (jobs) =>
      Promise.all(
        jobs.map(({ id, data, retryCount, retryLimit }) =>
          perform(app, data, { isLastTry: retryCount >= retryLimit }).then(
            () => ({ id, status: "completed" }),
            (err) => {
              app.log.warn({ err, queue }, "a WhatsApp job failed");
              return { id, status: "failed" };
            },
          ),
        ),
      ),
    );
  const stops = [
    // Two, so that one slow download does not hold up every later photo.
    await work(COPY_MEDIA, copyMedia, { localConcurrency: 2 }),
    await work(REMOVE_MEDIA, async (_, { id }) => app.files.remove(id)),
    await work(SEND_READ_RECEIPT, sendReadReceipt),
    await work(PULL_TEMPLATES, (_, { businessId }) => pullTemplates(app, businessId)),
  ];
  return () => Promise.all(stops.map((stop) => stop()));
};

import { mailResetLink, RESET_QUEUE } from "../services/passwordResets.js";

const HOUR_IN_SECONDS = 3600;

export const queues = {
  [RESET_QUEUE]: {
    retryLimit: 9,
    retryDelay: 1,
    retryBackoff: true,
    // A job holds whatever address was typed, and is of no use to anyone after an hour.
    retentionSeconds: HOUR_IN_SECONDS,
    deleteAfterSeconds: HOUR_IN_SECONDS,
  },
};

export const start = async (app) => {
  if (!app.config.smtpUrl) return;
  await app.jobs.work(RESET_QUEUE, {}, ([{ data }]) =>
    mailResetLink(app, data.email).catch((err) => {
      app.log.warn({ err }, "a password reset email was not accepted");
      throw err;
    }),
  );
};

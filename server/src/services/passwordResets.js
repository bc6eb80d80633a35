import { conflict, notFound } from "#core/refusal";
import { HOUR, SECOND } from "#core/time";
import { findUserByEmail } from "../repositories/users.js";
import { spendAttempt } from "./attempts.js";
import { createPasswordLink } from "./passwords.js";

export const RESET_QUEUE = "password-reset";

const EMAILED_LINK_MS = HOUR;
// A period is as long as a link lives, so whoever is refused has a working link in their mail.
const REQUESTS_FOR_ACCOUNT = { max: 3, periodMs: EMAILED_LINK_MS };
const REQUESTS_FOR_ADDRESS = { max: 30, periodMs: HOUR };
const SMTP_TIMEOUT_MS = 30 * SECOND;

/** The account is not looked up here, so neither the answer nor its timing tells who has one. */
export const requestReset = async (app, email, ip) => {
  if (!app.config.smtpUrl) {
    throw conflict(
      "no_mail",
      "This server does not send email. Ask whoever runs your Team Inbox for a password link.",
    );
  }
  await spendAttempt(app, `reset from ${ip}`, REQUESTS_FOR_ADDRESS);
  await spendAttempt(app, `reset for ${email}`, REQUESTS_FOR_ACCOUNT);
  await app.jobs.enqueue(app.db, RESET_QUEUE, [{ email }]);
  app.jobs.wake(RESET_QUEUE);
};

const resetText = (name, link) => `Hello ${name},

Open this link to choose a new password for Team Inbox. It works once, for an hour.

${link}

If you did not ask for this, ignore it. Your password stays as it is.
`;

export const mailResetLink = async (app, email) => {
  const user = await findUserByEmail(app.db, email);
  if (!user) return;
  const { smtpUrl, mailFrom, publicUrl } = app.config;
  const link = await createPasswordLink(app, user.id, EMAILED_LINK_MS);
  const { createTransport } = await import("nodemailer");
  await createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  }).sendMail({
    from: { name: "Team Inbox", address: mailFrom ?? `no-reply@${new URL(publicUrl).hostname}` },
    to: { name: user.name, address: user.email },
    subject: "Reset your Team Inbox password",
    text: resetText(user.name, link),
    headers: { "Auto-Submitted": "auto-generated" },
  });
};

/** For the operator to pass on, where the server sends no mail. */
export const createResetLink = async (app, { email }) => {
  const user = await findUserByEmail(app.db, email);
  if (!user) throw notFound("account");
  return { id: user.id, email, passwordLink: await createPasswordLink(app, user.id) };
};

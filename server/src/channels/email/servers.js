// The mail libraries load on first use, so that commands start sooner.
import { MINUTE, SECOND } from "#core/time";

const USUAL_PORTS = { "imap:": 143, "imaps:": 993, "smtp:": 587, "smtps:": 465 };
const LOOPBACK = /^(localhost|127\.\d+\.\d+\.\d+|::1)$/;

/** A password crosses a network only under TLS: from the start, or after STARTTLS. */
const serverAt = (address) => {
  const { protocol, hostname, port } = new URL(address);
  const host = hostname.replace(/^\[|\]$/g, "");
  const secure = protocol.endsWith("s:");
  return {
    host,
    port: Number(port) || USUAL_PORTS[protocol],
    secure,
    mustUpgrade: !secure && !LOOPBACK.test(host),
  };
};

export const imapClient = async ({ settings, secrets }) => {
  const { ImapFlow } = await import("imapflow");
  const { mustUpgrade, ...server } = serverAt(settings.imap);
  const client = new ImapFlow({
    ...server,
    doSTARTTLS: mustUpgrade,
    auth: { user: settings.user, pass: secrets.password },
    logger: false,
    autoIdleDelay: 200,
    // Servers may drop a client that idles for half an hour.
    maxIdleTime: 5 * MINUTE,
    connectionTimeout: 20 * SECOND,
  });
  // An error also closes the client and fails the command in hand, where it is dealt with.
  return client.on("error", () => {});
};

export const smtpTransport = async ({ settings, secrets }) => {
  const { createTransport } = await import("nodemailer");
  const { mustUpgrade, ...server } = serverAt(settings.smtp);
  return createTransport({
    ...server,
    requireTLS: mustUpgrade,
    ignoreTLS: !mustUpgrade,
    auth: { user: settings.user, pass: secrets.password },
    connectionTimeout: 20 * SECOND,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
};

export const isPasswordRefusal = (error) =>
  (error.authenticationFailed && error.serverResponseCode !== "UNAVAILABLE") ||
  (error.code === "EAUTH" && !(error.responseCode < 500));

import { randomUUID } from "node:crypto";
import { SECOND } from "#core/time";
import { repeat } from "../platform/repeat.js";
import { leaseMailboxes, releaseMailboxes } from "../repositories/mailboxes.js";
import { listConnections } from "../services/connections.js";
import { readMailbox } from "../services/email/reader.js";

const LEASE_MS = 15 * SECOND;

const fingerprint = ({ businessId, settings, secrets }) =>
  JSON.stringify([businessId, settings, secrets]);

/** Reads the mailboxes whose leases this server holds, so that each has one reader. */
export const start = (app) => {
  const readerId = randomUUID();
  const readers = new Map();

  const readOnly = async (connections) => {
    const wanted = new Map(connections.map((connection) => [fingerprint(connection), connection]));
    for (const [key, stop] of readers) {
      if (!wanted.has(key) && readers.delete(key)) await stop();
    }
    for (const [key, connection] of wanted) {
      if (!readers.has(key)) readers.set(key, readMailbox(app, connection));
    }
  };

  const stopLeasing = repeat(app.log, "leasing mailboxes", 2 * SECOND, async () => {
    const held = new Set(await leaseMailboxes(app.db, readerId, LEASE_MS));
    const connections = held.size > 0 ? await listConnections(app, "email") : [];
    await readOnly(connections.filter(({ businessId }) => held.has(businessId)));
  });

  return async () => {
    await stopLeasing();
    if (readers.size === 0) return;
    await readOnly([]);
    await releaseMailboxes(app.db, readerId).catch((err) =>
      app.log.warn({ err }, "releasing mailboxes failed"),
    );
  };
};

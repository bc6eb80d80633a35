import { EventEmitter, once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";
import { DAY, MINUTE, SECOND, toIso } from "#core/time";
import { imapClient, isPasswordRefusal } from "../../channels/email/servers.js";
import { advanceMailbox, findMailbox } from "../../repositories/mailboxes.js";
import { markChannel } from "../connections.js";
import { receiveEmail } from "./receive.js";

// A server's word of new mail can get lost.
const POLL_MS = MINUTE;
const FAILURES_BEFORE_TELLING = 6;
const PASSWORD_REFUSED = "The mail server refused the mailbox's password.";
const UNREADABLE = "The mailbox cannot be read. Mail waits there until it can.";
const BY_UID = { uid: true };

const backOffMs = (failures) => Math.min(SECOND * 2 ** (failures - 1), 5 * MINUTE);

/** A rebuilt mailbox numbers its mail anew, so dates say what may be unread. Repeats are dropped. */
const listUnread = async (client, { uidValidity, lastUid, connectedAt, checkedAt }) => {
  const rebuilt = uidValidity !== String(client.mailbox.uidValidity);
  const wanted = rebuilt
    ? { since: new Date(Date.parse(checkedAt) - 2 * DAY) }
    : { uid: `${lastUid + 1}:*` };
  const found =
    client.mailbox.exists > 0 ? await client.fetchAll(wanted, { internalDate: true }, BY_UID) : [];
  // Mail is dated in whole seconds, and `n:*` gives the newest email even when it is below n.
  const isUnread = ({ uid, internalDate }) =>
    rebuilt ? internalDate > Date.parse(connectedAt) - SECOND : uid > lastUid;
  return { rebuilt, unread: found.filter(isUnread).sort((a, b) => a.uid - b.uid) };
};

const catchUp = async (app, { businessId, settings }, client) => {
  const checkedAt = toIso(Date.now());
  const { uidValidity, uidNext } = client.mailbox;
  const { rebuilt, unread } = await listUnread(client, await findMailbox(app.db, businessId));
  for (const { uid, internalDate } of unread) {
    const { content } = await client.download(uid, undefined, { ...BY_UID, chunkSize: 2 ** 20 });
    const receivedAt = toIso(internalDate);
    const origin = `number ${uid} in ${settings.address}, received ${receivedAt}`;
    if (content) await receiveEmail(app, businessId, content, origin, receivedAt);
    // With no content it was deleted meanwhile, unless the link has gone.
    else if (!client.usable) throw new Error("the mailbox's link closed");
    if (!rebuilt) await advanceMailbox(app.db, businessId, { lastUid: uid });
  }
  const renumbered = rebuilt && { uidValidity: String(uidValidity), lastUid: uidNext - 1 };
  await advanceMailbox(app.db, businessId, { checkedAt, ...renumbered });
};

/** Reads for as long as one connection lasts. */
const readConnected = async (app, connection, signal, onCaughtUp) => {
  const client = await imapClient(connection);
  if (signal.aborted) return;
  const wakes = new EventEmitter();
  const wake = () => wakes.emit("wake");
  const close = () => client.close();
  const poll = setInterval(wake, POLL_MS);
  client.on("exists", wake).on("close", wake);
  signal.addEventListener("abort", close);
  try {
    await client.connect();
    await client.mailboxOpen("INBOX", { readOnly: true });
    while (client.usable) {
      const woken = once(wakes, "wake");
      await catchUp(app, connection, client);
      await onCaughtUp();
      await woken;
    }
  } finally {
    clearInterval(poll);
    signal.removeEventListener("abort", close);
    close();
  }
};

/** Takes in a mailbox's mail, reconnecting by itself. Returns a function that stops it. */
export const readMailbox = (app, connection) => {
  const stopping = new AbortController();
  const { signal } = stopping;
  const { businessId } = connection;
  const mark = (problem) => markChannel(app, businessId, "email", problem);
  let failures = 0;
  let mayBeMarked = Boolean(connection.problem);

  const onCaughtUp = async () => {
    if (mayBeMarked) await mark(null);
    [failures, mayBeMarked] = [0, false];
  };

  const onFailure = async (err) => {
    if (signal.aborted) return;
    app.log.warn({ err, businessId }, "reading a mailbox failed");
    const refused = isPasswordRefusal(err);
    if (++failures < FAILURES_BEFORE_TELLING && !refused) return;
    mayBeMarked = true;
    await mark(refused ? PASSWORD_REFUSED : UNREADABLE).catch((err) =>
      app.log.warn({ err }, "marking a mailbox failed"),
    );
  };

  const running = (async () => {
    while (!signal.aborted) {
      await readConnected(app, connection, signal, onCaughtUp).catch(onFailure);
      await delay(backOffMs(failures), null, { signal }).catch(() => {});
    }
  })();

  return () => {
    stopping.abort();
    return running;
  };
};

import { createReadStream } from "node:fs";
import fs from "node:fs/promises";
import { badInput } from "#core/refusal";
import { imapClient, isPasswordRefusal, smtpTransport } from "../../channels/email/servers.js";
import { startMailbox } from "../../repositories/mailboxes.js";
import { findConnection, saveConnection } from "../connections.js";
import { requireBusiness } from "../team.js";
import { receiveEmail } from "./receive.js";

const LEAD_IN = /^(\xEF\xBB\xBF)?[\r\n]*/;

const refusedBy = (server) => (error) => {
  throw badInput(
    isPasswordRefusal(error)
      ? `${server} refused the user name or password.`
      : `${server} cannot be used: ${error.responseText ?? (error.message || error.code)}`,
  );
};

const inboxPosition = async (connection) => {
  const client = await imapClient(connection);
  try {
    await client.connect();
    const { uidValidity, uidNext } = await client.mailboxOpen("INBOX", { readOnly: true });
    return { uidValidity: String(uidValidity), lastUid: uidNext - 1 };
  } finally {
    client.close();
  }
};

/** Signs in to both servers, and gives the position after the newest email. */
export const checkMailbox = async (connection) => {
  const { imap, smtp } = connection.settings;
  const position = await inboxPosition(connection).catch(refusedBy(imap));
  await (await smtpTransport(connection)).verify().catch(refusedBy(smtp));
  return position;
};

/** A new mailbox is read from now on. The same one again, as for a new password, misses nothing. */
export const connectMailbox = async (app, { businessId, password, ...settings }) => {
  await requireBusiness(app.db, businessId);
  const connection = { settings, secrets: { password } };
  const position = await checkMailbox(connection);
  const earlier = await findConnection(app, businessId, "email");
  const externalId = settings.address;
  await saveConnection(app, { ...connection, businessId, channel: "email", externalId });
  await startMailbox(app.db, businessId, position, { resume: earlier?.externalId === externalId });
  return { id: businessId, address: settings.address };
};

/** A text editor may have put a byte-order mark or empty lines before the headers. */
const savedEmail = async function* (file) {
  let isFirst = true;
  for await (const chunk of createReadStream(file)) {
    yield isFirst ? chunk.subarray(chunk.toString("latin1").match(LEAD_IN)[0].length) : chunk;
    isFirst = false;
  }
};

export const importEmails = async (app, { businessId, files }) => {
  await requireBusiness(app.db, businessId);
  for (const file of files) {
    const found = await fs.stat(file).catch(() => null);
    if (!found?.isFile()) throw badInput(`${file} is not a file. Nothing was imported.`);
  }
  const items = [];
  for (const file of files) {
    const outcome = await receiveEmail(app, businessId, savedEmail(file), `the file ${file}`);
    items.push({ file, outcome });
  }
  return { items };
};

import { setImmediate } from "node:timers/promises";
import { countryOf } from "#core/phones";
import { toIso } from "#core/time";
import { lockBusiness } from "../../repositories/businesses.js";
import * as stored from "../../repositories/contactFiles.js";
import { lockConversationsOfContacts } from "../../repositories/conversations.js";
import { findContactsByKeys } from "../../repositories/identities.js";
import { changeChats } from "../chats/work.js";
import { spellingsOf } from "../contacts/whatsappIdentity.js";
import { announceResource } from "../resources.js";
import { requireBusiness } from "../team.js";
import { idsOf, mergeRows } from "./merge.js";
import { contactReader } from "./readContact.js";
import { readTable } from "./readTable.js";

// Each batch is a commit of its own, so a running server's messages wait only for one.
const BATCH = 1000;
const ROWS_BETWEEN_PAUSES = 20;
const PROGRESS_EVERY = 10_000;
const NO_SPELLINGS = { phones: [], keys: [] };

const readBatch = async (read, rows, start) => {
  const batch = [];
  for (const { row, cells } of rows.slice(start, start + BATCH)) {
    const { contact, reason } = read(cells);
    const spellings = contact?.phone ? spellingsOf(contact.phone) : NO_SPELLINGS;
    batch.push({ row, contact, reason, spellings });
    if (batch.length % ROWS_BETWEEN_PAUSES === 0) await setImmediate();
  }
  return batch;
};

const lockHeld = async (tx, businessId, rows) => {
  const keyed = await findContactsByKeys(
    tx,
    businessId,
    rows.flatMap(({ spellings }) => spellings.keys),
  );
  const contacts = await stored.lockContactsKnownBy(tx, businessId, {
    ids: [
      ...keyed.map(({ id }) => id),
      ...rows.flatMap(({ contact }) => idsOf(businessId, contact)),
    ],
    phones: rows.flatMap(({ spellings }) => spellings.phones),
    emails: rows.flatMap(({ contact }) => contact.email ?? []),
  });
  const byId = new Map(contacts.map((contact) => [contact.id, { ...contact, keys: [] }]));
  for (const { id, key } of keyed) byId.get(id)?.keys.push(key);
  return [...byId.values()];
};

const storeBatch = (app, businessId, rows) =>
  changeChats(app, async (work) => {
    const { tx, now } = work;
    await lockBusiness(tx, businessId);
    const held = await lockHeld(tx, businessId, rows);
    const { outcomes, added, changed } = mergeRows(
      { businessId, createdAt: toIso(now) },
      held,
      rows,
    );
    await stored.saveContacts(tx, { added, changed });
    if (changed.length === 0) return outcomes;
    const chats = await lockConversationsOfContacts(
      tx,
      businessId,
      changed.map(({ id }) => id),
    );
    work.adopt(chats).forEach((chat) => chat.touch());
    return outcomes;
  });

const summarise = (outcomes) => {
  const summary = { added: 0, updated: 0, unchanged: 0, skipped: [] };
  const firstRows = new Map();
  for (const { row, reason, contactId, effect } of outcomes.sort((a, b) => a.row - b.row)) {
    const firstRow = firstRows.get(contactId);
    if (reason) summary.skipped.push({ row, reason });
    else if (firstRow && effect === "unchanged")
      summary.skipped.push({ row, reason: `It is the same person as row ${firstRow}.` });
    else summary[effect]++;
    if (!firstRow) firstRows.set(contactId, row);
  }
  return summary;
};

/** Stopping halfway loses nothing: the next run finds what this one stored, and adds the rest. */
export const importContacts = async (
  app,
  { businessId, path, country, encoding = "utf-8" },
  progress,
) => {
  const { channelNumber } = await requireBusiness(app.db, businessId);
  const { header, rows } = await readTable(path, encoding);
  const read = contactReader(header, country ?? countryOf(channelNumber));
  const outcomes = [];
  let batch = await readBatch(read, rows, 0);
  for (let done = 0; done < rows.length; done += BATCH) {
    if (done > 0 && done % PROGRESS_EVERY === 0) progress(`${done} of ${rows.length} rows`);
    // Checking numbers takes about as long as storing them, so the two go side by side.
    const [merged, next] = await Promise.all([
      storeBatch(
        app,
        businessId,
        batch.filter(({ contact }) => contact),
      ),
      readBatch(read, rows, done + BATCH),
    ]);
    outcomes.push(...batch.filter(({ reason }) => reason), ...merged);
    batch = next;
  }
  announceResource(app, businessId, "contacts");
  return { ...summarise(outcomes), ignoredColumns: header.ignored };
};

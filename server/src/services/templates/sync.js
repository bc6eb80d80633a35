import { isDeepStrictEqual } from "node:util";
import { storableDeep } from "#core/text";
import { MINUTE } from "#core/time";
import { DELETED, readListedTemplates } from "../../channels/whatsapp/templateReviews.js";
import { inTransaction } from "../../db/database.js";
import * as stored from "../../repositories/templates.js";
import { announceTemplates } from "./library.js";
import { askPlatform } from "./platformCall.js";

export const PULL_TEMPLATES = "whatsapp-templates";
// Until then the platform's list may not show a submission yet.
const SUBMISSION_MS = 2 * MINUTE;

const nameOf = ({ name, language }) => `${name} ${language}`;

const changesFor = (ours, theirs, now) => {
  const justSubmitted =
    ours.status === "pending" && now - Date.parse(ours.changedAt) < SUBMISSION_MS;
  if (justSubmitted && (!theirs || !ours.externalId)) return {};
  if (ours.status === "draft") {
    // A draft's words are kept for as long as they can still be submitted under its name.
    const isSubmittable = !theirs || theirs.status === "rejected";
    return isSubmittable ? { externalId: theirs?.externalId ?? null } : theirs;
  }
  // With no id, a crash cut its submission off.
  if (!theirs) return ours.externalId ? DELETED : { status: "draft" };
  // A webhook explains more than the list does.
  const explained = theirs.status === ours.status && ours.rejectedReason;
  return { ...theirs, rejectedReason: explained || theirs.rejectedReason };
};

/** Brings the business's templates in line with its WhatsApp account. */
export const pullTemplates = async (app, businessId) => {
  // Read first: a row that changes while the pages come in is newer than they are, and is left.
  const known = await stored.listTemplates(app.db, businessId);
  const rows = await askPlatform(app, businessId, (api) => api.listTemplates());
  const listed = new Map(readListedTemplates(storableDeep(rows)).map((row) => [nameOf(row), row]));
  for (const ours of known) {
    const changes = changesFor(ours, listed.get(nameOf(ours)), app.clock.now());
    listed.delete(nameOf(ours));
    if (!isDeepStrictEqual(ours, { ...ours, ...changes })) {
      await stored.updateTemplate(app.db, ours, changes);
    }
  }
  for (const theirs of listed.values())
    await stored.insertTemplate(app.db, { ...theirs, businessId });
  announceTemplates(app, businessId);
};

/** False if only the platform's list can say what the template now is. */
const applyEvent = async (tx, businessId, { changes, at, ...identity }) => {
  const template = await stored.lockReviewedTemplate(tx, businessId, identity);
  if (!template || !changes || template.status === "draft") return false;
  // Webhooks come in any order.
  if (changes.status && at < template.reviewedAt) return true;
  const { externalId } = identity;
  const reviewedAt = changes.status && at;
  await stored.updateTemplate(tx, template, { ...changes, externalId, reviewedAt });
  return true;
};

/** Stores template webhooks, each `{ externalId, name, language, at, changes }`. */
export const applyTemplateEvents = async (app, businessId, events) => {
  if (events.length === 0) return;
  await inTransaction(app.db, async (tx) => {
    const applied = [];
    for (const event of storableDeep(events)) applied.push(await applyEvent(tx, businessId, event));
    if (!applied.includes(false)) return;
    await app.jobs.enqueue(tx, PULL_TEMPLATES, [{ businessId }], { singletonKey: businessId });
  });
  app.jobs.wake(PULL_TEMPLATES);
  announceTemplates(app, businessId);
};

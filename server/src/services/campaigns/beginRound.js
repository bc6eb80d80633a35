import { isCancellable, isReachable, nameFor, WITHDRAWN, withName } from "#core/campaigns";
import { OUTCOME_UNKNOWN } from "#core/messages";
import { Refusal } from "#core/refusal";
import { SECOND, toIso } from "#core/time";
import * as recipients from "../../repositories/campaignRecipients.js";
import { findCampaign, lockCampaign, updateCampaign } from "../../repositories/campaigns.js";
import { findMessagesByIds } from "../../repositories/messages.js";
import { applyReport } from "../chats/statuses.js";
import { contentFromTemplate } from "../templates/compose.js";
import { requireTemplateOf } from "./campaigns.js";

export const ROUND_SIZE = 20;
// A send that outlives its lease is flagged by the next round, and its own answer then mends that.
const LEASE_MS = 15 * SECOND;

const CUT_OFF = {
  status: "failed",
  error: "We could not confirm that this was sent, so it was not sent again.",
  errorCode: OUTCOME_UNKNOWN,
};

const NOT_SENT = {
  status: "failed",
  error: "Not sent: the campaign ended, or this contact left it.",
  errorCode: WITHDRAWN,
};

/** `{ template }` while the campaign goes on, and otherwise the `ending` that it has or gets. */
const standingOf = async (tx, campaign) => {
  if (!isCancellable(campaign)) return { ending: { status: campaign.status } };
  try {
    return { template: await requireTemplateOf(tx, campaign) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { ending: { status: "failed", problem: error.message } };
  }
};

const finish = async (tx, { id, businessId }, ending) => {
  const { sent, failed } = await findCampaign(tx, businessId, id);
  await updateCampaign(tx, id, {
    ...(ending ?? { status: sent === 0 && failed > 0 ? "failed" : "done", problem: null }),
    recipientCount: await recipients.countTried(tx, id),
    nextRoundAt: null,
  });
};

/** Adds to each recipient its locked `chat` and its `message`, where it has or needs them. */
const withChats = async (work, businessId, batch) => {
  const inChat = batch.filter(
    ({ contact, messageId }) => contact && (messageId || isReachable(contact)),
  );
  const chats = await work.lockThreads(
    businessId,
    inChat.map(({ contactId }) => ({ contactId, channel: "whatsapp", threadKey: "" })),
  );
  const ids = inChat.flatMap(({ messageId }) => messageId ?? []);
  const messages = ids.length > 0 ? await findMessagesByIds(work.tx, businessId, { ids }) : [];
  return batch.map((recipient) => ({
    ...recipient,
    chat: chats[inChat.indexOf(recipient)],
    message: messages.find(({ id }) => id === recipient.messageId),
  }));
};

const appendMessage = (campaign, template, { chat, contact }) => {
  const name = nameFor(contact, campaign.nameFallback);
  return chat.append({
    ...contentFromTemplate(template, withName(template, campaign.variables, name)),
    direction: "out",
    passive: true,
    status: "queued",
    campaignId: campaign.id,
  });
};

/** The recipient's next state. Without a `template` the campaign has ended, and nothing is sent. */
const advance = async (tx, campaign, template, recipient) => {
  const { state, attempts, contact, chat, message } = recipient;
  const giveUp = (report) => message?.status === "queued" && applyReport(tx, chat, message, report);
  // The platform has no idempotency key, so a send cut off by a crash is flagged, not repeated.
  if (state === "sending" || (message && message.status !== "queued")) {
    await giveUp(CUT_OFF);
    return { ...recipient, state: "tried" };
  }
  if (!template || !contact || !isReachable(contact)) {
    await giveUp(NOT_SENT);
    return { ...recipient, state: "skipped" };
  }
  const queued = message ?? appendMessage(campaign, template, recipient);
  const attempt = { message: queued, messageId: queued.id, attempts: attempts + 1 };
  return { ...recipient, ...attempt, state: "sending" };
};

/**
 * Leases a due campaign and marks its next recipients as being sent to, before any send begins.
 * Gives `{ sends, lease }`, or null if the campaign is not due or has nobody left.
 */
export const beginRound = async (work, { businessId, id }) => {
  const { tx, now } = work;
  const campaign = await lockCampaign(tx, businessId, id);
  if (!campaign?.nextRoundAt || campaign.nextRoundAt > toIso(now)) return null;
  const { template, ending } = await standingOf(tx, campaign);
  const batch = await recipients.listUnfinished(tx, id, { limit: ROUND_SIZE, begun: !template });
  if (batch.length === 0) {
    await finish(tx, campaign, ending);
    return null;
  }

  const advanced = [];
  for (const recipient of await withChats(work, businessId, batch)) {
    advanced.push(await advance(tx, campaign, template, recipient));
  }
  await recipients.saveRecipients(tx, id, advanced);
  const inState = (wanted) => advanced.filter(({ state }) => state === wanted);
  const skipped = inState("skipped").length;
  const lease = toIso(now + LEASE_MS);
  await updateCampaign(tx, id, {
    ...(ending ?? {
      status: "sending",
      recipientCount: campaign.recipientCount - skipped,
      excludedCount: campaign.excludedCount + skipped,
    }),
    nextRoundAt: lease,
  });
  return { sends: inState("sending"), lease };
};

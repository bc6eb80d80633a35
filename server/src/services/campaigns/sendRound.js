import { MINUTE, SECOND, toIso } from "#core/time";
import { channelNamed } from "../../channels/index.js";
import { isRefusedForAll } from "../../channels/whatsapp/failures.js";
import { outlastOutage } from "../../db/errors.js";
import { saveRecipients } from "../../repositories/campaignRecipients.js";
import { lockCampaign, updateCampaign } from "../../repositories/campaigns.js";
import { lockMessages } from "../chats/lockMessages.js";
import { asSendFailure } from "../chats/sendFailures.js";
import { applyReport } from "../chats/statuses.js";
import { changeChats } from "../chats/work.js";
import { markChannel } from "../connections.js";
import { beginRound, ROUND_SIZE } from "./beginRound.js";
import { noteProgress } from "./news.js";

// A number carries 80 messages a second, in and out together. The rest is for customers and replies.
const SENDS_A_SECOND = 50;
export const ROUND_MS = (ROUND_SIZE / SENDS_A_SECOND) * SECOND;
const LONGEST_PAUSE_MS = 2 * MINUTE;
// With this back-off, about an hour and a half in which nothing got through.
const MOST_SETBACKS = 50;

/** The recipient with an `externalId` or a `failure`. */
const attempt = async (app, recipient) => {
  const { message, chat } = recipient;
  try {
    const { conversation } = chat;
    return {
      ...recipient,
      ...(await channelNamed("whatsapp").send(app, { message, conversation })),
    };
  } catch (err) {
    return { ...recipient, failure: asSendFailure(app, err) };
  }
};

const recordOutcomes = async (work, { businessId, id }, outcomes) => {
  const ids = outcomes.map(({ messageId }) => messageId);
  const messages = await lockMessages(work, businessId, { ids });
  const settled = [];
  for (const outcome of outcomes) {
    const { messageId, externalId, failure } = outcome;
    const message = messages.get(messageId);
    // A status that arrived in the meantime knows better than a failure.
    const queued = message?.status === "queued";
    const again = queued && failure?.retryable;
    settled.push({ ...outcome, state: again ? "waiting" : "tried" });
    if (!message || again || (failure && !queued)) continue;
    const report = failure
      ? { status: "failed", error: failure.message, errorCode: failure.code }
      : { status: "sent", externalId };
    await applyReport(work.tx, work.chats.get(message.conversationId), message, report);
  }
  await saveRecipients(work.tx, id, settled);
};

/** How the platform's answers change a running campaign, and how long it pauses for them. */
const courseAfter = (campaign, outcomes) => {
  const failures = outcomes.flatMap(({ failure }) => failure ?? []);
  const fatal = failures.find(isRefusedForAll);
  if (fatal) return { status: "failed", problem: fatal.message };
  const setback = failures.find(({ retryable }) => retryable);
  if (!setback) return { setbacks: 0, problem: null };
  const setbacks = failures.length < outcomes.length ? 1 : campaign.setbacks + 1;
  if (setbacks >= MOST_SETBACKS) return { status: "failed", problem: setback.message };
  const pauseMs = Math.min(SECOND * 2 ** (setbacks - 1), LONGEST_PAUSE_MS);
  return { setbacks, problem: setback.message, pauseMs };
};

/**
 * Sends a due campaign to its next few recipients, with no database connection held meanwhile.
 * Gives the milliseconds until its next round, or null if there is none for this caller.
 */
export const sendRound = async (app, due) => {
  const round = await changeChats(app, (work) => beginRound(work, due));
  noteProgress(app, due.businessId);
  if (!round) return null;
  const startedAt = app.clock.now();
  const outcomes = await Promise.all(round.sends.map((recipient) => attempt(app, recipient)));

  const endRound = async (work) => {
    const campaign = await lockCampaign(work.tx, due.businessId, due.id);
    await recordOutcomes(work, due, outcomes);
    // Another instance has taken over, and sets the pace.
    if (campaign.nextRoundAt !== round.lease) return null;
    const { pauseMs = 0, ...changes } =
      campaign.status === "sending" ? courseAfter(campaign, outcomes) : {};
    const at = Math.max(startedAt + ROUND_MS, work.now + pauseMs);
    await updateCampaign(work.tx, due.id, { ...changes, nextRoundAt: toIso(at) });
    return at;
  };
  const nextAt = await outlastOutage(() => changeChats(app, endRound));

  const { failure } = outcomes.find((outcome) => outcome.failure?.brokenChannel) ?? {};
  if (failure) await markChannel(app, due.businessId, failure.brokenChannel, failure.message);
  return nextAt && Math.max(0, nextAt - app.clock.now());
};

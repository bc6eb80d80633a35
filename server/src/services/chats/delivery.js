import { allowsFreeText } from "#core/replyWindow";
import { MINUTE, SECOND, toIso } from "#core/time";
import { DeliveryError } from "../../channels/DeliveryError.js";
import { channelNamed } from "../../channels/index.js";
import { outlastOutage } from "../../db/errors.js";
import { findConversation } from "../../repositories/conversations.js";
import { findMessage } from "../../repositories/messages.js";
import { extendLease, leaseNextReply } from "../../repositories/sendQueue.js";
import { markChannel } from "../connections.js";
import { asSendFailure, unknownOutcome } from "./sendFailures.js";
import { applyReport } from "./statuses.js";
import { changeChats } from "./work.js";

const LEASE_MS = 15 * SECOND;
// With this back-off, about an hour and a half of trying.
const MOST_ATTEMPTS = 50;
const backOffMs = ({ backOffFactor = 2 }, attempts) =>
  Math.min(SECOND * backOffFactor ** (attempts - 1), 2 * MINUTE);

const handToChannel = async (app, message) => {
  const conversation = await findConversation(app.db, message.businessId, message.conversationId);
  if (!message.templateId && !allowsFreeText(conversation, app.clock.now())) {
    throw new DeliveryError("The reply window closed.", { code: "window_closed" });
  }
  return channelNamed(conversation.channel).send(app, { message, conversation });
};

/** `{ externalId }` or `{ failure }`. */
const attempt = async (app, message) => {
  // The platform has no idempotency key, so a send cut off by a crash is flagged, not repeated.
  if (message.abandoned) return { failure: unknownOutcome() };
  return handToChannel(app, message).catch((err) => ({ failure: asSendFailure(app, err) }));
};

/** Keeps the message's lease alive while `work` runs, or another server would take it as cut off. */
const holdingLease = (app, { id }, work) => {
  const renew = () =>
    extendLease(app.db, id, toIso(app.clock.now() + LEASE_MS)).catch((err) =>
      app.log.warn({ err }, "could not extend a send's lease"),
    );
  const heartbeat = setInterval(renew, LEASE_MS / 3);
  return work().finally(() => clearInterval(heartbeat));
};

const recordOutcome = (app, leased, { externalId, failure }) =>
  changeChats(app, async (work) => {
    const { id, businessId, conversationId } = leased;
    const chat = await work.lock(businessId, conversationId);
    const message = await findMessage(work.tx, conversationId, id);
    if (!failure) return applyReport(work.tx, chat, message, { status: "sent", externalId });
    // A status that arrived in the meantime knows better.
    if (message.status !== "queued") return;
    // Recorded already, by a commit whose answer an outage swallowed.
    if (message.delivery.attempts !== leased.delivery.attempts) return;
    const { inFlight: _, attempts: earlier = 0, ...delivery } = message.delivery;
    const attempts = earlier + 1;
    if (failure.retryable && attempts < MOST_ATTEMPTS) {
      const sendAfter = toIso(work.now + backOffMs(failure, attempts));
      return chat.amend(message, { sendAfter, delivery: { ...delivery, attempts } });
    }
    const report = { status: "failed", error: failure.message, errorCode: failure.code };
    await applyReport(work.tx, chat, message, report);
  });

/** Sends the conversation's oldest queued reply. False if there was none that is due. */
export const deliverNextReply = async (app, conversationId) => {
  const now = app.clock.now();
  const lease = { now: toIso(now), until: toIso(now + LEASE_MS) };
  const message = await leaseNextReply(app.db, conversationId, lease);
  if (!message) return false;
  const outcome = await holdingLease(app, message, async () => {
    const learnt = await attempt(app, message);
    await outlastOutage(() => recordOutcome(app, message, learnt));
    return learnt;
  });
  const { brokenChannel, message: problem } = outcome.failure ?? {};
  if (brokenChannel) await markChannel(app, message.businessId, brokenChannel, problem);
  return true;
};

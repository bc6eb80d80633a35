import { acceptsStatus, gotThrough, isReply } from "#core/messages";
import { earliest, MINUTE, toIso } from "#core/time";
import { loseReply, reply } from "#core/transitions";
import { listLaterReplies } from "../../repositories/messages.js";
import {
  deleteHeldStatuses,
  holdStatuses,
  listMatchedStatuses,
} from "../../repositories/sendQueue.js";
import { amendMessages } from "./amendments.js";
import { lockMessages } from "./lockMessages.js";
import { missedAfter } from "./seen.js";
import { sharingCommits } from "./sharingCommits.js";

const HELD_STATUS_MS = 10 * MINUTE;

/** The wait that a lost reply had ended comes back, or passes to a later reply that may end it. */
const takeBackAnswer = async (tx, chat, message) => {
  const { answeredWaitSince } = message.delivery;
  const later = (await listLaterReplies(tx, message.conversationId, message.seq))
    .map((stored) => chat.current(stored))
    .find(({ status }) => status !== "failed");
  if (later) {
    const passedOn = earliest(answeredWaitSince, later.delivery.answeredWaitSince);
    return chat.amend(later, { delivery: { ...later.delivery, answeredWaitSince: passedOn } });
  }
  const wasOpen = chat.conversation.status === "open";
  chat.apply(loseReply, { answeredWaitSince });
  if (!wasOpen) chat.log("replyLost");
};

const restoreAnswer = async (tx, chat, { seq, authorId, delivery }) => {
  const { unseen } = await missedAfter(tx, chat, delivery.seenSeq ?? seq, authorId);
  chat.apply(reply, { actorId: null, unseen });
};

/**
 * Moves a locked chat's outgoing message to a report's `status`, if the rules allow.
 * A report is `{ status, externalId, error, errorCode }`.
 */
export const applyReport = async (tx, chat, stored, report) => {
  const message = chat.current(stored);
  const { status, externalId, error = null, errorCode = null } = report;
  const { inFlight: _, ...delivery } = message.delivery;
  if (message.direction !== "out" || delivery.retiredIds?.includes(externalId)) return;
  if (externalId && !message.externalId) chat.amend(message, { externalId });
  if (!acceptsStatus(message, status)) return;

  const updated = chat.amend(message, { status, error, errorCode, delivery, sendAfter: null });
  if (!isReply(message)) return;
  if (message.status === "failed") return gotThrough(updated) && restoreAnswer(tx, chat, updated);
  if (status !== "failed") return;
  await takeBackAnswer(tx, chat, updated);
  chat.notice("sendFailed", { messageId: message.id, authorId: message.authorId, error });
};

const applyReports = async (work, businessId, reports) => {
  const byId = await lockMessages(work, businessId, {
    ids: reports.map(({ messageId }) => messageId).filter(Boolean),
    externalIds: reports.map(({ externalId }) => externalId).filter(Boolean),
  });
  const unmatched = [];
  for (const report of reports) {
    const message = byId.get(report.messageId) ?? byId.get(report.externalId);
    if (!message) {
      if (report.externalId) unmatched.push(report);
      continue;
    }
    if (report.externalId) byId.set(report.externalId, message);
    await applyReport(work.tx, work.chats.get(message.conversationId), message, report);
  }
  if (unmatched.length > 0) await holdStatuses(work.tx, businessId, unmatched, toIso(work.now));
};

/**
 * Stores a business's delivery reports, each naming our `messageId` or the platform's
 * `externalId`. One that overtook its send call is held until the message is known.
 */
export const reportStatuses = sharingCommits(applyReports);

/** Applies the statuses and amendments that had overtaken their message. */
export const replayHeldStatuses = async (app) => {
  const matched = await listMatchedStatuses(app.db);
  await Promise.all(
    matched.map(({ businessId, report }) =>
      (report.status ? reportStatuses : amendMessages)(app, businessId, [report]),
    ),
  );
  await deleteHeldStatuses(app.db, {
    ids: matched.map(({ id }) => id),
    olderThan: toIso(app.clock.now() - HELD_STATUS_MS),
  });
};

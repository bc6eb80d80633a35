import { shorten } from "./text.js";
import { MINUTE, toIso } from "./time.js";

const PREVIEW_LENGTH = 160;
const PROGRESS = ["queued", "sent", "delivered", "read"];

/** The error code of a send that may or may not have reached the platform. */
export const OUTCOME_UNKNOWN = "outcome_unknown";

// Reactions, automatic replies and campaign messages are `passive`: shown, but changing nothing.
export const isFromCustomer = (message) => message.direction === "in" && !message.passive;

export const isReply = (message) => message.direction === "out" && !message.passive;

export const gotThrough = (message) => PROGRESS.indexOf(message.status) > 0;

/** Platform timestamps are whole seconds, so only a message over a minute late is placed by them. */
export const placeInThread = (sentAt, now) =>
  now - Date.parse(sentAt) > MINUTE ? sentAt : toIso(now);

/** Oldest first. */
export const compareInThread = (a, b) =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) || a.seq - b.seq;

/** Ticks never go backward, and only proof of arrival overturns a definite failure. */
export const acceptsStatus = ({ status, errorCode }, next) => {
  if (next === "failed") {
    return status === "queued" || status === "sent" || errorCode === OUTCOME_UNKNOWN;
  }
  if (status === "failed") return next !== "sent" || errorCode === OUTCOME_UNKNOWN;
  return PROGRESS.indexOf(next) > PROGRESS.indexOf(status);
};

/** A conversation's `lastMessage`. */
export const previewOf = (message) => ({
  id: message.id,
  seq: message.seq,
  direction: message.direction,
  kind: message.kind,
  body: shorten(message.body, PREVIEW_LENGTH),
  attachments: message.attachments.slice(0, 1),
  buttons: message.buttons,
  status: message.status,
  authorId: message.authorId,
  authorName: message.authorName,
  createdAt: message.createdAt,
});

/** What one message adds to the reports of the day on which it was sent or received. */
export const tallyOf = (message) => ({
  sent: Number(message.direction === "out" && gotThrough(message)),
  read: Number(message.direction === "out" && message.status === "read"),
  received: Number(message.direction === "in"),
});

export const asksToOptOut = (body) => /^(stop|unsubscribe)$/i.test(body.replace(/\s/g, ""));

// What someone reading a thread has seen, and how newer messages join it. Lists are newest first.
import { compareInThread } from "./messages.js";

const BRIEF = { messages: 3, characters: 240 };
const REVEALED_AT_ONCE = 8;

const bySeq = (a, b) => a.seq - b.seq;

/**
 * The id of the last message to arrive. The reader's own sends are passed over: their answers
 * come by another road than events, and can overtake a message that the reader has yet to get.
 */
export const lastSeenAmong = (messages, memberId) => {
  const inArrival = [...messages].sort(bySeq);
  const isOwnSend = ({ clientId, authorId }) => Boolean(clientId) && authorId === memberId;
  return (inArrival.findLast((message) => !isOwnSend(message)) ?? inArrival[0])?.id ?? null;
};

/** `{ shown, ahead }`: the messages up to `edge`, and the newer ones. No edge shows them all. */
export const splitAt = (messages, edge) => {
  const index = edge ? messages.findIndex((message) => compareInThread(message, edge) <= 0) : 0;
  return index <= 0
    ? { shown: messages, ahead: [] }
    : { shown: messages.slice(index), ahead: messages.slice(0, index) };
};

/** Whether messages are so little that they can appear without pushing the last one off screen. */
export const isBrief = (messages) =>
  messages.length <= BRIEF.messages &&
  messages.every(({ attachments }) => attachments.length === 0) &&
  messages.reduce((sum, { body }) => sum + body.length, 0) <= BRIEF.characters;

/** The edge at which the message at `index` is on screen, with a little of what followed it. */
export const edgeShowing = (messages, index) => {
  let edge = index;
  while (edge > 0 && isBrief(messages.slice(edge - 1, index))) edge -= 1;
  return messages[edge];
};

/** The edge after one more step into `ahead`. */
export const nextEdge = (ahead) => ahead[Math.max(0, ahead.length - REVEALED_AT_ONCE)];

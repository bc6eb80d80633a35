import { sameSecret } from "../../platform/secrets.js";

/** The bus topic for `[{ room, message }]`: messages that a visitor may see. */
export const VISITOR_MESSAGES = "visitorMessages";

export const visitorRoom = ({ businessId, visitorId }) => `visitor:${businessId}:${visitorId}`;

export const visitorKey = (visitorId) => `web:${visitorId}`;

/** Digits from the id, so that the team can tell nameless visitors apart. */
export const visitorName = (visitorId) =>
  `Visitor ${1000 + (parseInt(visitorId.slice(0, 8), 16) % 9000)}`;

export const signVisitor = (secrets, { businessId, visitorId }) =>
  `${visitorId}.${secrets.sign("visitor tokens", `${businessId} ${visitorId}`)}`;

/** `{ businessId, visitorId }`, if the token was issued for this business. */
export const readVisitor = (secrets, businessId, token = "") => {
  const visitor = { businessId, visitorId: token.split(".")[0] };
  return sameSecret(token, signVisitor(secrets, visitor)) ? visitor : undefined;
};

/** Notes and events stay with the team. */
export const VISIBLE_DIRECTIONS = ["in", "out"];

/** The only fields of a message that reach a website. */
export const forVisitor = (message) => ({
  id: message.id,
  seq: message.seq,
  direction: message.direction,
  body: message.body,
  buttons: message.buttons,
  fileCount: message.attachments.length,
  authorName: message.authorName,
  createdAt: message.createdAt,
  clientId: message.direction === "in" ? message.externalId?.split(":").at(-1) : undefined,
});

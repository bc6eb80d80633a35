import { DAY } from "#core/time";
import { sameSecret } from "../../platform/secrets.js";

const FILE_LINK_MS = 7 * DAY;

/** The bus topic for `[{ room, message }]`: messages that a visitor may see. */
export const VISITOR_MESSAGES = "visitorMessages";

/** The bus topic for `[room]`: visitors whose history was erased. */
export const VISITORS_ERASED = "visitorsErased";

export const visitorRoom = ({ businessId, visitorId }) => `visitor:${businessId}:${visitorId}`;

export const visitorKey = (visitorId) => `web:${visitorId}`;

/** Digits from the id, so that the team can tell nameless visitors apart. */
const visitorName = (visitorId) => `Visitor ${1000 + (parseInt(visitorId.slice(0, 8), 16) % 9000)}`;

export const visitorSender = (visitorId) => ({
  keys: [visitorKey(visitorId)],
  fallbackName: visitorName(visitorId),
});

export const signVisitor = (secrets, { businessId, visitorId }) =>
  `${visitorId}.${secrets.sign("visitor tokens", `${businessId} ${visitorId}`)}`;

/** `{ businessId, visitorId }`, if the token was issued for this business. */
export const readVisitor = (secrets, businessId, token = "") => {
  const visitor = { businessId, visitorId: token.split(".")[0] };
  return sameSecret(token, signVisitor(secrets, visitor)) ? visitor : undefined;
};

/** Notes and events stay with the team. */
export const VISIBLE_DIRECTIONS = ["in", "out"];

const fileKey = (secrets, id, until) => secrets.sign("visitor files", `${id} ${until}`);

export const opensFile = ({ secrets, clock }, id, { until, key }) =>
  sameSecret(key, fileKey(secrets, id, until)) && Number(until) > clock.now();

// An image tag cannot send a token, so each link is signed for its one file. Only the messages
// that a visitor may see get links, which is what keeps every other file from them.
const fileLink = ({ secrets, clock }, businessId, id) => {
  // The same link all day, so that catching up does not load the photos again.
  const until = Math.ceil(clock.now() / DAY) * DAY + FILE_LINK_MS;
  return `/api/v1/widget/${businessId}/files/${id}?until=${until}&key=${fileKey(secrets, id, until)}`;
};

/** The only fields of a message that reach a website. */
export const forVisitor = (app, message) => ({
  id: message.id,
  seq: message.seq,
  direction: message.direction,
  body: message.body,
  buttons: message.buttons,
  files: message.attachments.map(({ id, name, mime, size }) => ({
    name,
    mime,
    size,
    url: fileLink(app, message.businessId, id),
  })),
  authorName: message.authorName,
  createdAt: message.createdAt,
  clientId: message.direction === "in" ? message.externalId?.split(":").at(-1) : undefined,
});

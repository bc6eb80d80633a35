import { randomUUID } from "node:crypto";
import { EVENTS } from "#core/events";
import { unauthorized } from "#core/refusal";
import { MINUTE } from "#core/time";
import * as web from "../channels/web/visitors.js";
import { ROOMS } from "../platform/bus.js";
import * as stored from "../repositories/visitorChats.js";
import { spendAttempt } from "./attempts.js";
import { ingest } from "./chats/ingest.js";
import { reportStatuses } from "./chats/statuses.js";
import { changeChats } from "./chats/work.js";
import { requireBusiness } from "./team.js";
import { requireAllowedOrigin } from "./widgetSites.js";

const MESSAGE_LIMIT = { max: 30, periodMs: MINUTE };
const PAGE_LIMIT = { max: 60, periodMs: MINUTE };
const STATUSES_BEFORE = { delivered: ["sent"], read: ["sent", "delivered"] };

const chatIdOf = (app, visitor) =>
  stored.findVisitorChatId(app.db, visitor, web.visitorKey(visitor.visitorId));

/** Keeps a valid token and replaces any other. Nothing is stored. */
export const openSession = async (app, { businessId, origin, token }) => {
  await requireAllowedOrigin(app, businessId, origin);
  const visitor = web.readVisitor(app.secrets, businessId, token) ?? {
    businessId,
    visitorId: randomUUID(),
  };
  const { name } = await requireBusiness(app.db, businessId);
  return { token: web.signVisitor(app.secrets, visitor), businessName: name };
};

export const requireVisitor = async (app, { businessId, origin, token }) => {
  const visitor = web.readVisitor(app.secrets, businessId, token);
  if (!visitor) throw unauthorized("unauthorized", "Reload the page to chat.");
  await requireAllowedOrigin(app, businessId, origin);
  return visitor;
};

export const historyOf = async (app, visitor) => {
  const chatId = await chatIdOf(app, visitor);
  if (!chatId) return [];
  const messages = await stored.listNewestMessages(app.db, chatId, web.VISIBLE_DIRECTIONS);
  return messages.reverse().map(web.forVisitor);
};

const movePage = (app, businessId, conversationId, { url, title }) =>
  changeChats(app, async (work) => {
    const chat = await work.lock(businessId, conversationId);
    const details = { ...chat.conversation.details, pageTitle: title };
    chat.set({ currentPageUrl: url, details });
    if (!chat.changed) return;
    work.onCommit(() =>
      app.bus.emit(ROOMS.business(businessId), EVENTS.pageChanged, {
        businessId,
        conversationId,
        version: chat.conversation.version,
        currentPageUrl: url,
        pageTitle: title,
      }),
    );
  });

/** The pages of someone who has never written are not kept. */
export const reportPage = async (app, visitor, page) => {
  const chatId = await chatIdOf(app, visitor);
  if (!chatId) return;
  await spendAttempt(app, `visitor pages ${visitor.visitorId}`, PAGE_LIMIT);
  await movePage(app, visitor.businessId, chatId, page);
};

export const receiveFromVisitor = async (app, visitor, { clientId, body, page }) => {
  const { businessId, visitorId } = visitor;
  await spendAttempt(app, `visitor messages ${visitorId}`, MESSAGE_LIMIT);
  const key = web.visitorKey(visitorId);
  await ingest(app, businessId, [
    {
      channel: "web",
      sender: { keys: [key], fallbackName: web.visitorName(visitorId) },
      threadKey: visitorId,
      message: { externalId: `${key}:${clientId}`, body },
    },
  ]);
  if (page) await movePage(app, businessId, await chatIdOf(app, visitor), page);
};

/** Advances the ticks of every reply up to position `seq`. */
export const acknowledgeReplies = async (app, visitor, { seq, status }) => {
  const chatId = await chatIdOf(app, visitor);
  if (!chatId) return;
  const replies = await stored.listRepliesUpTo(app.db, chatId, seq, STATUSES_BEFORE[status]);
  const reports = replies.map(({ id }) => ({ messageId: id, status }));
  await reportStatuses(app, visitor.businessId, reports);
};

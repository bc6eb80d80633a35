import { EVENTS } from "#core/events";
import { notFound } from "#core/refusal";
import { MINUTE } from "#core/time";
import * as web from "../../channels/web/visitors.js";
import { ROOMS } from "../../platform/bus.js";
import * as stored from "../../repositories/visitorChats.js";
import { spendAttempt } from "../attempts.js";
import { storeArrivals } from "../chats/ingest.js";
import { reportStatuses } from "../chats/statuses.js";
import { changeChats } from "../chats/work.js";
import { discardFiles, requireFile } from "../files.js";
import { markSeen } from "./presence.js";
import { chatOf } from "./sessions.js";

const HISTORY_PAGE = 50;
const MESSAGE_LIMIT = { max: 30, periodMs: MINUTE };
const UPLOAD_LIMIT = { max: 20, periodMs: 10 * MINUTE };
const PAGE_LIMIT = { max: 60, periodMs: MINUTE };
const STATUSES_BEFORE = { delivered: ["sent"], read: ["sent", "delivered"] };

/** The newest messages before position `before`, oldest first, and whether there are `more`. */
export const historyOf = async (app, visitor, { before }) => {
  const chat = await chatOf(app, visitor);
  if (!chat) return { messages: [], more: false };
  const rows = await stored.listMessagesBefore(app.db, chat.id, {
    directions: web.VISIBLE_DIRECTIONS,
    before,
    limit: HISTORY_PAGE + 1,
  });
  const messages = rows.slice(0, HISTORY_PAGE).map((message) => web.forVisitor(app, message));
  return { messages: messages.reverse(), more: rows.length > HISTORY_PAGE };
};

const movePage = (app, work, chat, { url, title }) => {
  const { id: conversationId, businessId, currentPageUrl, details } = chat.conversation;
  if (url === currentPageUrl && title === details.pageTitle) return;
  chat.set({ currentPageUrl: url, details: { ...details, pageTitle: title } });
  work.onCommit(() =>
    app.bus.emit(ROOMS.business(businessId), EVENTS.pageChanged, {
      businessId,
      conversationId,
      version: chat.conversation.version,
      currentPageUrl: url,
      pageTitle: title,
    }),
  );
};

/** The pages of someone who has never written are not kept. */
export const reportPage = async (app, visitor, page) => {
  const chat = await chatOf(app, visitor);
  if (!chat) return;
  await spendAttempt(app, `visitor pages ${visitor.visitorId}`, PAGE_LIMIT);
  await changeChats(app, async (work) =>
    movePage(app, work, await work.lock(visitor.businessId, chat.id), page),
  );
};

/** Gives false for a `clientId` that is already stored. */
const storeMessage = (app, { businessId, visitorId }, { clientId, page, ...content }) =>
  changeChats(app, async (work) => {
    const [arrived] = await storeArrivals(work, businessId, [
      {
        channel: "web",
        sender: web.visitorSender(visitorId),
        threadKey: visitorId,
        message: { ...content, externalId: `${web.visitorKey(visitorId)}:${clientId}` },
      },
    ]);
    if (!arrived) return false;
    if (page) movePage(app, work, arrived.chat, page);
    await markSeen(work, arrived.chat);
    return true;
  });

export const receiveText = async (app, visitor, { clientId, body, page }) => {
  await spendAttempt(app, `visitor messages ${visitor.visitorId}`, MESSAGE_LIMIT);
  await storeMessage(app, visitor, { clientId, body, page });
};

/** `upload()` stores the file. It is called only within the limit, before any byte is read. */
export const receiveUpload = async (app, visitor, clientId, upload) => {
  await spendAttempt(app, `visitor uploads ${visitor.visitorId}`, UPLOAD_LIMIT);
  const attachment = await upload();
  if (await storeMessage(app, visitor, { clientId, attachments: [attachment] })) return;
  await discardFiles(app, [attachment]);
};

export const requireLinkedFile = async (app, { businessId, id }, link) => {
  if (!web.opensFile(app, id, link)) throw notFound("file");
  return requireFile(app, businessId, id);
};

/** Advances the ticks of every reply up to position `seq`. */
export const acknowledgeReplies = async (app, visitor, { seq, status }) => {
  const chat = await chatOf(app, visitor);
  if (!chat) return;
  const replies = await stored.listRepliesUpTo(app.db, chat.id, seq, STATUSES_BEFORE[status]);
  const reports = replies.map(({ id }) => ({ messageId: id, status }));
  await reportStatuses(app, visitor.businessId, reports);
};

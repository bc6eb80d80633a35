import * as z from "zod";
import { notFound } from "#core/refusal";
import { id, instant } from "#core/schemas/common";
import { matchRanges } from "#core/searchText";
import { shorten } from "#core/text";
import { inSlowLane } from "../../db/slowLane.js";
import * as contacts from "../../repositories/contacts.js";
import { findConversation } from "../../repositories/conversations.js";
import { findMessage } from "../../repositories/messages.js";
import { decodeCursor, toPage } from "../../repositories/paging.js";
import { searchByContact, searchByMessage } from "../../repositories/search.js";
import { listThread, listThreadAround } from "../../repositories/thread.js";
import { countViews, listView } from "../../repositories/views.js";

const SNIPPET_LEAD = 24;
const SNIPPET_LENGTH = 140;
const SNIPPET_SOURCE_LENGTH = 20_000;

const searchCursor = z.tuple([z.enum(["contact", "message"]), instant, id]);

const scopeOf = (member, filters) => ({
  ...filters,
  businessId: member.businessId,
  memberId: member.id,
});

const snippetOf = (body, query) => {
  const text = body.slice(0, SNIPPET_SOURCE_LENGTH).replace(/\s+/g, " ");
  const [[firstHit] = [0]] = matchRanges(text, query);
  if (firstHit <= SNIPPET_LEAD) return shorten(text, SNIPPET_LENGTH);
  const lead = text.slice(firstHit - SNIPPET_LEAD, firstHit).replace(/^\S*\s|^[\uDC00-\uDFFF]/, "");
  return shorten(`…${lead}${text.slice(firstHit)}`, SNIPPET_LENGTH);
};

/** Chats whose contact matches come first, then those with a matching message. */
const search = async (app, scope, query, { cursor, limit }) => {
  const [phase = "contact", ...rest] = decodeCursor(cursor, searchCursor) ?? [];
  const from = (wanted) => (cursor && phase === wanted ? rest : null);
  const byContact =
    phase === "contact"
      ? await searchByContact(app.db, scope, query, { position: from("contact"), limit: limit + 1 })
      : [];
  const byMessage =
    byContact.length > limit
      ? []
      : await searchByMessage(app.db, scope, query, {
          position: from("message"),
          limit: limit + 1,
        });
  const hits = byMessage.map(({ matchId, matchBody, matchAt, ...conversation }) => ({
    ...conversation,
    match: { messageId: matchId, createdAt: matchAt, snippet: snippetOf(matchBody, query) },
  }));
  return toPage([...byContact, ...hits], limit, ({ match, lastMessageAt, id }) =>
    match ? ["message", match.createdAt, match.messageId] : ["contact", lastMessageAt, id],
  );
};

export const listConversations = (app, member, { view, q, cursor, limit, ...filters }) =>
  q
    ? inSlowLane(app, () => search(app, scopeOf(member, filters), q, { cursor, limit }))
    : listView(app.db, view, scopeOf(member, filters), { cursor, limit });

export const countConversations = (app, member, filters) =>
  countViews(app.db, scopeOf(member, filters));

export const listTags = (app, businessId) => contacts.listTags(app.db, businessId);

export const requireConversation = async (app, businessId, conversationId) => {
  const conversation = await findConversation(app.db, businessId, conversationId);
  if (!conversation) throw notFound("conversation");
  return conversation;
};

export const listMessages = async (app, businessId, conversationId, { around, cursor, limit }) => {
  await requireConversation(app, businessId, conversationId);
  if (!around || cursor) return listThread(app.db, conversationId, { cursor, limit });
  const message = await findMessage(app.db, conversationId, around);
  if (!message) throw notFound("message");
  return listThreadAround(app.db, message, limit);
};

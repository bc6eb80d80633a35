import { itemParams as params } from "#core/schemas/common";
import * as schemas from "#core/schemas/conversations";
import { act, actOnMany, undo } from "../../services/chats/actions.js";
import * as lists from "../../services/chats/lists.js";
import { wholeList } from "../lists.js";

const ACTION_ROUTES = [
  ["assign", "assign", "Assign a chat, or unassign it with null", schemas.assignBody],
  ["take-over", "takeOver", "Take over a chat"],
  ["hand-over", "handOver", "Hand a chat over with a note", schemas.handOverBody],
  ["snooze", "snooze", "Snooze a chat", schemas.snoozeBody],
  ["close", "close", "Close a chat"],
  ["reopen", "reopen", "Reopen a chat"],
  ["read", "read", "Mark a chat read, up to the last message seen"],
  ["unread", "markUnread", "Mark a chat unread"],
];

export default (http, app) => {
  http.get(
    "/conversations",
    { schema: { summary: "List a view, or search with q", querystring: schemas.listQuery } },
    ({ member, query }) => lists.listConversations(app, member, query),
  );

  http.get(
    "/conversations/counts",
    { schema: { summary: "Count the five views", querystring: schemas.filtersQuery } },
    ({ member, query }) => lists.countConversations(app, member, query),
  );

  http.get(
    "/conversations/:id",
    { schema: { summary: "One chat", params } },
    ({ member, params }) => lists.requireConversation(app, member.businessId, params.id),
  );

  for (const [path, action, summary, body = schemas.seenBody] of ACTION_ROUTES) {
    http.post(`/conversations/:id/${path}`, { schema: { summary, params, body } }, (request) =>
      act(app, request.member, request.params.id, action, request.body),
    );
  }

  http.post(
    "/conversations/:id/undo",
    { schema: { summary: "Undo my last action on a chat", params, body: schemas.undoBody } },
    ({ member, params, body }) => undo(app, member, params.id, body.lastSeq),
  );

  http.post(
    "/conversations/bulk",
    {
      schema: {
        summary: "Act on several chats, each with its own outcome",
        body: schemas.bulkBody,
      },
    },
    async ({ member, body }) => wholeList(await actOnMany(app, member, body)),
  );
};

import { idParams, itemParams as params } from "#core/schemas/common";
import { sendBody, threadQuery } from "#core/schemas/conversations";
import { listMessages } from "../../services/chats/lists.js";
import { retry, send } from "../../services/chats/send.js";

export default (http, app) => {
  http.get(
    "/conversations/:id/messages",
    { schema: { summary: "A chat's messages, newest first", params, querystring: threadQuery } },
    ({ member, params, query }) => listMessages(app, member.businessId, params.id, query),
  );

  http.post(
    "/conversations/:id/messages",
    { schema: { summary: "Send a reply, a template or a note", params, body: sendBody } },
    ({ member, params, body }) => send(app, member, params.id, body),
  );

  http.post(
    "/conversations/:id/messages/:messageId/retry",
    {
      schema: {
        summary: "Send a failed reply again",
        params: idParams("businessId", "id", "messageId"),
      },
    },
    ({ member, params }) => retry(app, member, params.id, params.messageId),
  );
};

import { itemParams as params } from "#core/schemas/common";
import { quickReplyBody as body } from "#core/schemas/quickReplies";
import * as quickReplies from "../../services/quickReplies.js";
import { wholeList } from "../lists.js";

export default (http, app) => {
  http.get(
    "/quick-replies",
    { schema: { summary: "The team's quick replies" } },
    async ({ member }) => wholeList(await quickReplies.listQuickReplies(app, member.businessId)),
  );

  http.post(
    "/quick-replies",
    { schema: { summary: "Add a quick reply", body } },
    ({ member, body }) => quickReplies.addQuickReply(app, member.businessId, body),
  );

  http.put(
    "/quick-replies/:id",
    { schema: { summary: "Change a quick reply", params, body } },
    ({ member, params, body }) =>
      quickReplies.changeQuickReply(app, member.businessId, params.id, body),
  );

  http.delete(
    "/quick-replies/:id",
    { schema: { summary: "Delete a quick reply", params } },
    ({ member, params }) => quickReplies.removeQuickReply(app, member.businessId, params.id),
  );
};

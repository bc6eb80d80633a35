import { idParams } from "#core/schemas/common";
import { fullTextOf } from "../../services/email/receive.js";

export default (http, app) => {
  http.get(
    "/conversations/:id/messages/:messageId/full-text",
    {
      schema: {
        summary: "An email with the history that it quotes",
        params: idParams("businessId", "id", "messageId"),
      },
    },
    ({ member, params }) => fullTextOf(app, member.businessId, params.id, params.messageId),
  );
};

import { idParams } from "#core/schemas/common";
import { MINUTE } from "#core/time";
import { sessionRequest, visitorMessage } from "../../channels/web/schemas.js";
import { openSession, receiveFromVisitor, requireVisitor } from "../../services/visitors.js";

const options = (summary, body, mostPerAddress) => ({
  schema: { summary, params: idParams("businessId"), body },
  config: { rateLimit: { max: mostPerAddress, timeWindow: MINUTE } },
});

const callerOf = ({ params, headers, body }) => ({
  businessId: params.businessId,
  origin: headers.origin,
  token: body.token,
});

export default (http, app) => {
  http.post(
    "/widget/:businessId/session",
    options("Start or resume a website visitor's session", sessionRequest, 240),
    (request) => openSession(app, callerOf(request)),
  );

  http.post(
    "/widget/:businessId/messages",
    options("Write to the business as a website visitor", visitorMessage, 120),
    async (request) => {
      await receiveFromVisitor(app, await requireVisitor(app, callerOf(request)), request.body);
      return {};
    },
  );
};

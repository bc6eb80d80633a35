import { idParams, itemParams } from "#core/schemas/common";
import { MINUTE } from "#core/time";
import * as schemas from "../../channels/web/schemas.js";
import { receiveText, receiveUpload, requireLinkedFile } from "../../services/visitors/chat.js";
import { leaveDetails } from "../../services/visitors/details.js";
import { receiveEnquiry } from "../../services/visitors/enquiries.js";
import { openSession, requireVisitor } from "../../services/visitors/sessions.js";
import { receiveFile } from "../receiveFile.js";
import { sendFile } from "../sendFile.js";

const options = (summary, schema, mostPerAddress) => ({
  schema: { summary, params: idParams("businessId"), ...schema },
  config: { rateLimit: { max: mostPerAddress, timeWindow: MINUTE } },
});

const callerOf = ({ params, headers, body }) => ({
  businessId: params.businessId,
  origin: headers.origin,
  // An upload's body is its file.
  token: body?.token ?? headers["x-visitor-token"],
});

export default (http, app) => {
  const asVisitor = (handle) => async (request) => {
    await handle(await requireVisitor(app, callerOf(request)), request);
    return {};
  };

  http.post(
    "/widget/:businessId/session",
    options("Start or resume a website visitor's session", { body: schemas.sessionRequest }, 240),
    (request) => openSession(app, callerOf(request)),
  );

  http.post(
    "/widget/:businessId/messages",
    options("Write to the business as a website visitor", { body: schemas.visitorMessage }, 120),
    asVisitor((visitor, { body }) => receiveText(app, visitor, body)),
  );

  http.post(
    "/widget/:businessId/files",
    options(
      "Send a file as a website visitor",
      { querystring: schemas.uploadQuery, consumes: ["multipart/form-data"] },
      30,
    ),
    asVisitor((visitor, request) =>
      receiveUpload(app, visitor, request.query.clientId, () =>
        receiveFile(app, request, { businessId: visitor.businessId }),
      ),
    ),
  );

  http.get(
    "/widget/:businessId/files/:id",
    options(
      "Download a file through the link in a visitor's message",
      { params: itemParams, querystring: schemas.downloadQuery },
      600,
    ),
    async ({ params, query }, reply) =>
      sendFile(app, reply, await requireLinkedFile(app, params, query)),
  );

  http.post(
    "/widget/:businessId/details",
    options("Leave a name and an email address", { body: schemas.visitorDetails }, 30),
    asVisitor((visitor, { body }) => leaveDetails(app, visitor, body)),
  );

  http.post(
    "/widget/:businessId/enquiries",
    options("Send an enquiry from the widget", { body: schemas.visitorEnquiry }, 10),
    asVisitor((visitor, { body }) => receiveEnquiry(app, visitor, body)),
  );
};

import multipart from "@fastify/multipart";
import { GraphError, validated } from "./graphError.js";
import { acceptUpload, messageSend, readReceipt } from "./sendRules.js";

const LARGEST_UPLOAD_BYTES = 101 * 1024 * 1024;

const requireMedia = (line, id) => {
  if (!line.media.has(id)) throw new GraphError(100, "No such object for this token.");
  return line.media.get(id);
};

/** The part of the Cloud API that the server calls. */
export const graphApi = (lines) => async (http) => {
  await http.register(multipart, { limits: { fileSize: LARGEST_UPLOAD_BYTES } });
  const addressOf = (request, path) => `http://${request.host}${http.prefix}/${path}`;

  http.setErrorHandler((error, _, reply) => {
    if (!(error instanceof GraphError)) throw error;
    return reply.code(error.status).send(error.body);
  });
  http.decorateRequest("line", null);
  http.addHook("onRequest", async (request) => {
    const { params, headers } = request;
    const line = lines.find(({ token }) => headers.authorization === `Bearer ${token}`);
    if (!line) throw new GraphError(190, "The access token is not valid.");
    if (["accountId", "phoneNumberId"].some((id) => params[id] && params[id] !== line[id])) {
      throw new GraphError(100, "No such object for this token.");
    }
    request.line = line;
  });

  http.get("/:id", async (request) => {
    const { line, params } = request;
    const { id } = params;
    if (id === line.phoneNumberId) {
      return { id, display_phone_number: line.number, verified_name: line.name };
    }
    const { mime, bytes, url = addressOf(request, `${id}/bytes`) } = requireMedia(line, id);
    return { id, url, mime_type: mime, file_size: bytes.length };
  });

  http.get("/:id/bytes", async ({ line, params }, reply) => {
    const media = requireMedia(line, params.id);
    media.downloads = (media.downloads ?? 0) + 1;
    if (media.downloads <= media.failingDownloads) return reply.code(404).send();
    return reply.type(media.mime).send(media.bytes);
  });

  http.post("/:phoneNumberId/media", async (request) => {
    const upload = await request.file();
    const bytes = await upload.toBuffer();
    if (upload.fields.messaging_product?.value !== "whatsapp") {
      throw new GraphError(100, "The parameter messaging_product is required.");
    }
    const mime = upload.mimetype;
    return { id: request.line.keepMedia({ mime, bytes, type: acceptUpload(mime, bytes.length) }) };
  });

  http.post("/:phoneNumberId/messages", async ({ line, body }) =>
    body?.status
      ? line.markRead(validated(readReceipt, body).message_id)
      : line.accept(validated(messageSend, body)),
  );

  http.post("/:accountId/subscribed_apps", async ({ line }) => {
    line.subscribed = true;
    return { success: true };
  });
  http.get("/:accountId/subscribed_apps", async ({ line }) => ({
    data: line.subscribed ? [{ whatsapp_business_api_data: { name: "Team Inbox" } }] : [],
  }));

  http.get("/:accountId/message_templates", async (request) => {
    const { line, query } = request;
    return line.templates.list(query, addressOf(request, `${line.accountId}/message_templates`));
  });
  http.post("/:accountId/message_templates", async ({ line, body }) => line.templates.create(body));
  http.post("/:id", async ({ line, params, body }) => line.templates.edit(params.id, body));
};

import { LIMITS } from "#core/limits";
import { sameSecret } from "../../platform/secrets.js";
import { verifyTokenOf, WEBHOOK_PATH } from "../../services/whatsappSetup.js";
import { receiveWebhook } from "../../services/whatsappWebhook.js";

const refuse = (reply, status, code, message) =>
  reply.code(status).send({ error: { code, message } });

export default (http, app) => {
  // The signature covers the bytes as they were sent.
  http.removeAllContentTypeParsers();
  http.addContentTypeParser("*", { parseAs: "buffer" }, async (_, bytes) => bytes);

  http.get(WEBHOOK_PATH, { schema: { summary: "WhatsApp's handshake" } }, ({ query }, reply) => {
    const isRight = sameSecret(String(query["hub.verify_token"]), verifyTokenOf(app));
    if (!isRight || query["hub.mode"] !== "subscribe") {
      return refuse(reply, 403, "wrong_verify_token", "The verify token does not match.");
    }
    return reply.type("text/plain").send(String(query["hub.challenge"] ?? ""));
  });

  http.post(
    WEBHOOK_PATH,
    {
      helmet: false,
      bodyLimit: LIMITS.webhookBytes,
      schema: { summary: "WhatsApp's messages and statuses" },
    },
    async ({ body = "", headers }, reply) => {
      if (await receiveWebhook(app, body, headers["x-hub-signature-256"] ?? "")) return {};
      return refuse(reply, 401, "bad_signature", "The signature does not match.");
    },
  );
};

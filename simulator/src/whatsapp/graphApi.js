import * as z from "zod";

const textSend = z
  .strictObject({
    messaging_product: z.literal("whatsapp"),
    recipient_type: z.literal("individual").optional(),
    // Without the plus, Meta may add the business's own country code.
    to: z
      .string()
      .regex(/^\+\d{5,20}$/)
      .optional(),
    recipient: z
      .string()
      .regex(/^[A-Z]{2}\.[A-Za-z\d]{1,128}$/)
      .optional(),
    type: z.literal("text"),
    text: z.strictObject({
      body: z.string().min(1).max(4096),
      preview_url: z.boolean().optional(),
    }),
    biz_opaque_callback_data: z.string().max(512).optional(),
  })
  .refine(({ to, recipient }) => to || recipient, "The parameter to is required.");

const refuse = (reply, code, details) =>
  reply.code(code === 190 ? 401 : 400).send({
    error: {
      message: `(#${code}) ${details}`,
      type: "OAuthException",
      code,
      error_data: { details },
    },
  });

/** The part of the Cloud API that the server calls. */
export const graphApi = (lines) => async (http) => {
  http.decorateRequest("line", null);
  http.addHook("onRequest", async (request, reply) => {
    const { params, headers } = request;
    request.line = lines.find(({ token }) => headers.authorization === `Bearer ${token}`);
    if (!request.line) return refuse(reply, 190, "The access token is not valid.");
    const [field, id] = Object.entries(params)[0];
    if (request.line[field] !== id) return refuse(reply, 100, "No such object for this token.");
  });

  http.get("/:phoneNumberId", async ({ line }) => ({
    id: line.phoneNumberId,
    display_phone_number: line.number,
    verified_name: line.name,
  }));

  http.post("/:accountId/subscribed_apps", async () => ({ success: true }));

  http.post("/:phoneNumberId/messages", async ({ line, body }, reply) => {
    const { data: send, error } = textSend.safeParse(body);
    if (error) return refuse(reply, 100, z.prettifyError(error));
    if (line.refusals.length > 0)
      return refuse(reply, line.refusals.shift(), "Refused on request.");
    if (!line.windowIsOpen(send.to ?? send.recipient)) {
      return refuse(reply, 131047, "The customer last wrote more than 24 hours ago.");
    }
    return line.accept(send);
  });
};

import { badInput } from "#core/refusal";
import { listIdentityKeys } from "../../repositories/identities.js";
import { findConnection, markChannel } from "../../services/connections.js";
import { DeliveryError } from "../DeliveryError.js";
import { cloudApi } from "./client.js";
import { recipientOf } from "./identity.js";

export const prepare = (tx, chat, { attachments = [], buttons = [] }) => {
  if (attachments.length > 0 || buttons.length > 0) {
    throw badInput("A WhatsApp reply carries text only. Remove its files and buttons.");
  }
};

export const send = async (app, { message, conversation: { contact } }) => {
  const connection = await findConnection(app, message.businessId, "whatsapp");
  if (!connection) {
    throw new DeliveryError("This business has no WhatsApp number connected.", {
      code: "not_connected",
    });
  }
  const recipient = recipientOf(await listIdentityKeys(app.db, contact.id), contact.phone);
  if (!recipient) throw new DeliveryError("This contact has no number.", { code: "no_number" });

  const externalId = await cloudApi(app.config.whatsappApiUrl, connection).sendMessage({
    ...recipient,
    type: "text",
    text: { body: message.body },
    // Statuses bring it back, and can arrive before this call has answered.
    biz_opaque_callback_data: message.id,
  });
  if (connection.problem) {
    // The message has gone out, so a failure here must not be taken for its failure.
    await markChannel(app, message.businessId, "whatsapp", null).catch((err) =>
      app.log.warn({ err }, "could not clear WhatsApp's problem"),
    );
  }
  return { externalId };
};

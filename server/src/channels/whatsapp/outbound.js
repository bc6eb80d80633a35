import { whyOptedOut } from "#core/templates";
import { listIdentityKeys } from "../../repositories/identities.js";
import { linkFreeKeys } from "../../repositories/whatsapp.js";
import { markChannel } from "../../services/connections.js";
import { DeliveryError } from "../DeliveryError.js";
import { openAttachment } from "../openAttachment.js";
import { cloudApiOf } from "./connection.js";
import { isAccessProblem } from "./failures.js";
import { recipientOf, unforeseenKey } from "./identity.js";
import { contentFields, refuseUncarriable } from "./outboundContent.js";

export const prepare = (tx, chat, content) => {
  if (!content.templateId) refuseUncarriable(content);
};

const upload = async (app, api, file) => {
  const source = await openAttachment(app, file);
  try {
    return await api.uploadMedia({ ...file, source });
  } finally {
    source.destroy();
  }
};

export const send = async (app, { message, conversation: { contact } }) => {
  const optedOut = whyOptedOut(message.delivery.templateCategory, contact);
  if (optedOut) throw new DeliveryError(optedOut.message, optedOut);
  const api = await cloudApiOf(app, message.businessId);
  const recipient = recipientOf(await listIdentityKeys(app.db, contact.id), contact.phone);
  if (!recipient) throw new DeliveryError("This contact has no number.", { code: "no_number" });

  const [file] = message.attachments;
  const { externalId, waId } = await api.sendMessage({
    ...recipient,
    ...contentFields(message, file && (await upload(app, api, file))),
    // Statuses bring it back, and can arrive before this call has answered.
    biz_opaque_callback_data: message.id,
  });
  const key = unforeseenKey(recipient.to, waId);
  // The message has gone out, so a failure here must not be taken for its failure.
  await Promise.all([
    key && linkFreeKeys(app.db, message.businessId, contact.id, [key]),
    isAccessProblem(api.connection.problem) &&
      markChannel(app, message.businessId, "whatsapp", null),
  ]).catch((err) => app.log.warn({ err }, "could not note what a send showed"));
  return { externalId };
};

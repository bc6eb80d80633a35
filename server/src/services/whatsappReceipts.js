import { DeliveryError } from "../channels/DeliveryError.js";
import { withCloudApi } from "../channels/whatsapp/connection.js";
import { findLastReadMessage } from "../repositories/whatsapp.js";

export const SEND_READ_RECEIPT = "whatsapp-receipts";

/** Gives the customer their blue ticks. One receipt covers all their earlier messages. */
export const sendReadReceipt = async (app, reading) => {
  const message = await findLastReadMessage(app.db, reading);
  if (!message?.externalId) return;
  try {
    await withCloudApi(app, reading.businessId, (api) => api.markRead(message.externalId));
  } catch (error) {
    // Such as for a message over 30 days old, which nobody needs to hear about.
    const isRefused = error instanceof DeliveryError && !error.retryable;
    if (!isRefused) throw error;
  }
};

import { conflict } from "#core/refusal";
import { DeliveryError } from "../../channels/DeliveryError.js";
import { cloudApiOf } from "../../channels/whatsapp/connection.js";
import { markChannel } from "../connections.js";

/** Runs `call(api)` for a person who is waiting, so that its failure reaches them in words. */
export const askPlatform = async (app, businessId, call) => {
  try {
    return await call(await cloudApiOf(app, businessId));
  } catch (error) {
    if (!(error instanceof DeliveryError)) throw error;
    if (error.brokenChannel) await markChannel(app, businessId, "whatsapp", error.message);
    throw conflict(error.retryable ? "platform_unavailable" : "platform_refused", error.message);
  }
};

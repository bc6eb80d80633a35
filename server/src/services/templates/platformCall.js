import { conflict } from "#core/refusal";
import { DeliveryError } from "../../channels/DeliveryError.js";
import { withCloudApi } from "../../channels/whatsapp/connection.js";

/** Runs `call(api)` for a person who is waiting, so that its failure reaches them in words. */
export const askPlatform = async (app, businessId, call) => {
  try {
    return await withCloudApi(app, businessId, call);
  } catch (error) {
    if (!(error instanceof DeliveryError)) throw error;
    throw conflict(error.retryable ? "platform_unavailable" : "platform_refused", error.message);
  }
};

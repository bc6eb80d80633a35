import { findConnection, markChannel } from "../../services/connections.js";
import { DeliveryError } from "../DeliveryError.js";
import { cloudApi } from "./client.js";

/** The Cloud API as the business, with its `connection`. */
export const cloudApiOf = async (app, businessId) => {
  const connection = await findConnection(app, businessId, "whatsapp");
  if (!connection) {
    throw new DeliveryError("This business has no WhatsApp number connected.", {
      code: "not_connected",
    });
  }
  return { ...cloudApi(app.config.whatsappApiUrl, connection), connection };
};

/** Runs `call(api)`, and marks the channel if its failure shows that the connection is broken. */
export const withCloudApi = async (app, businessId, call) => {
  try {
    return await call(await cloudApiOf(app, businessId));
  } catch (error) {
    if (error.brokenChannel) await markChannel(app, businessId, "whatsapp", error.message);
    throw error;
  }
};

import { findConnection } from "../../services/connections.js";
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

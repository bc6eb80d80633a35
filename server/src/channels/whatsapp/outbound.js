import { DeliveryError } from "../DeliveryError.js";

export const send = async () => {
  throw new DeliveryError("This business has no WhatsApp number connected.", {
    code: "not_connected",
  });
};

import { Refusal } from "#core/refusal";
import { DeliveryError } from "../channels/DeliveryError.js";
import { cloudApi } from "../channels/whatsapp/client.js";
import { saveConnection } from "./connections.js";
import { changeBusiness } from "./team.js";
import { pullTemplates } from "./templates/sync.js";

export const WEBHOOK_PATH = "/webhooks/whatsapp";

/** One for the installation, since the handshake does not say which business it is for. */
export const verifyTokenOf = (app) => app.secrets.sign("whatsapp handshake", WEBHOOK_PATH);

/** Why the platform did not confirm the connection, or null. */
const confirm = async (app, connection) => {
  const api = cloudApi(app.config.whatsappApiUrl, connection);
  try {
    await api.readNumber();
    await api.subscribe();
    await pullTemplates(app, connection.businessId);
    return null;
  } catch (error) {
    if (error instanceof DeliveryError || error instanceof Refusal) return error.message;
    throw error;
  }
};

/** Saves first, so that a number can be set up while the platform is out of reach. */
export const connectWhatsapp = async (app, input) => {
  const { businessId, accountId, phoneNumberId, number, token, appSecret } = input;
  const connection = {
    businessId,
    channel: "whatsapp",
    externalId: phoneNumberId,
    settings: { accountId, number },
    secrets: { token, appSecret },
  };
  await saveConnection(app, connection);
  await changeBusiness(app, businessId, { channelNumber: number });
  const problem = await confirm(app, connection);
  return {
    id: phoneNumberId,
    number,
    webhookUrl: app.config.publicUrl + WEBHOOK_PATH,
    verifyToken: verifyTokenOf(app),
    confirmed: !problem,
    problem,
  };
};

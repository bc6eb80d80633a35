import { DeliveryError } from "../../channels/DeliveryError.js";
import { cloudApi } from "../../channels/whatsapp/client.js";
import { listConnections } from "../../services/connections.js";
import { WEBHOOK_PATH } from "../../services/whatsappSetup.js";

export const name = "WhatsApp";

const digitsOf = (number) => number.replace(/\D/g, "");

const examine = async (api, { settings, problem }) => {
  const { display_phone_number: shown } = await api.readNumber();
  if ((await api.listSubscribedApps()).length === 0) {
    return ["failed", "No app is subscribed to the account's webhooks. Connect the number again."];
  }
  if (problem) return ["warning", `The token works, but the channel is marked broken. ${problem}`];
  if (shown && digitsOf(shown) !== digitsOf(settings.number)) {
    return ["warning", `Meta knows this phone number id as ${shown}.`];
  }
  return ["ok", "The token works, and the account is subscribed to webhooks."];
};

const checkNumber = async ({ config }, connection) => {
  const api = cloudApi(config.whatsappApiUrl, connection);
  const [status, detail] = await examine(api, connection).catch((error) => {
    if (!(error instanceof DeliveryError)) throw error;
    return ["failed", error.message];
  });
  return { name: `${name} ${connection.settings.number}`, status, detail };
};

const checkWebhookAddress = ({ publicUrl }) => ({
  name: `${name} webhook`,
  ...(publicUrl.startsWith("https://")
    ? { status: "ok", detail: `Meta must be able to reach ${publicUrl}${WEBHOOK_PATH}.` }
    : { status: "warning", detail: `Meta posts only to HTTPS, and PUBLIC_URL is ${publicUrl}.` }),
});

export const check = async (app) => {
  const connections = await listConnections(app, "whatsapp");
  if (connections.length === 0) return [{ name, status: "ok", detail: "No number is connected." }];
  const numbers = await Promise.all(connections.map((connection) => checkNumber(app, connection)));
  return [...numbers, checkWebhookAddress(app.config)];
};

import { SECOND } from "#core/time";
import { failureFrom, unconfirmed, unreachable } from "./failures.js";

const TIMEOUT_MS = 20 * SECOND;
// After any other failure the request may have arrived, and the platform has no idempotency key.
const NEVER_CONNECTED = [
  "ECONNREFUSED",
  "ENOTFOUND",
  "EAI_AGAIN",
  "ENETUNREACH",
  "EHOSTUNREACH",
  "UND_ERR_CONNECT_TIMEOUT",
  "bad port",
];
const TURNED_AWAY = [429, 503];

/** The Cloud API for one connection. Every call throws a DeliveryError if it fails. */
export const cloudApi = (apiUrl, { externalId: phoneNumberId, settings, secrets }) => {
  const call = async (method, path, body) => {
    const response = await fetch(`${apiUrl}/${path}`, {
      method,
      headers: {
        authorization: `Bearer ${secrets.token}`,
        ...(body && { "content-type": "application/json" }),
      },
      body: body && JSON.stringify(body),
      redirect: "error",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch(({ cause }) => {
      throw NEVER_CONNECTED.includes(cause?.code ?? cause?.message) ? unreachable() : unconfirmed();
    });
    const answer = await response.json().catch(() => null);
    if (response.ok && answer) return answer;
    if (answer?.error) throw failureFrom(answer.error);
    throw TURNED_AWAY.includes(response.status) ? unreachable() : unconfirmed();
  };

  return {
    readNumber: () => call("GET", phoneNumberId),
    subscribe: () => call("POST", `${settings.accountId}/subscribed_apps`),
    /** Gives the platform's id for the message. */
    sendMessage: async (fields) => {
      const { messages } = await call("POST", `${phoneNumberId}/messages`, {
        messaging_product: "whatsapp",
        recipient_type: "individual",
        ...fields,
      });
      if (!messages?.[0]?.id) throw unconfirmed();
      return messages[0].id;
    },
  };
};

import { MINUTE, SECOND } from "#core/time";
import { DeliveryError } from "../DeliveryError.js";
import { failureFrom, unconfirmed, unreachable } from "./failures.js";
import { streamedForm } from "./multipart.js";

const TIMEOUT_MS = 20 * SECOND;
const TRANSFER_TIMEOUT_MS = 5 * MINUTE;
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
const MEDIA_HOST = /(^|\.)(fbsbx\.com|facebook\.com|fbcdn\.net|whatsapp\.net)$/;
const TEMPLATE_FIELDS = "id,name,language,category,status,rejected_reason,components";
// An account holds 6,000 templates at most.
const TEMPLATE_PAGES = { size: 100, most: 300 };

/** Whether the access token may be shown to `address`. */
export const isPlatformAddress = (address, apiUrl) => {
  if (!URL.canParse(address)) return false;
  const { origin, protocol, host } = new URL(address);
  return origin === new URL(apiUrl).origin || (protocol === "https:" && MEDIA_HOST.test(host));
};

const json = (body) => ({
  headers: { "content-type": "application/json" },
  body: JSON.stringify(body),
});

/** The Cloud API for one connection. Every call throws a DeliveryError if it fails. */
export const cloudApi = (apiUrl, { externalId: phoneNumberId, settings, secrets }) => {
  const request = (url, { headers, timeoutMs = TIMEOUT_MS, ...options }) =>
    fetch(url, {
      ...options,
      headers: { ...headers, authorization: `Bearer ${secrets.token}` },
      signal: AbortSignal.timeout(timeoutMs),
    });

  /** `inDoubt` makes the failure for a call that may have arrived. Most are safe to repeat. */
  const call = async (method, path, { inDoubt = unreachable, ...options } = {}) => {
    const response = await request(`${apiUrl}/${path}`, {
      method,
      redirect: "error",
      ...options,
    }).catch(({ cause }) => {
      throw NEVER_CONNECTED.includes(cause?.code ?? cause?.message) ? unreachable() : inDoubt();
    });
    const answer = await response.json().catch(() => null);
    if (response.ok && answer) return answer;
    if (answer?.error) throw failureFrom(answer.error);
    throw TURNED_AWAY.includes(response.status) ? unreachable() : inDoubt();
  };

  const postMessage = (fields, options) =>
    call("POST", `${phoneNumberId}/messages`, {
      ...json({ messaging_product: "whatsapp", ...fields }),
      ...options,
    });
  const subscriptions = `${settings.accountId}/subscribed_apps`;
  const templates = `${settings.accountId}/message_templates`;

  return {
    readNumber: () => call("GET", phoneNumberId),
    subscribe: () => call("POST", subscriptions),
    listSubscribedApps: async () => (await call("GET", subscriptions)).data ?? [],

    /** Gives the platform's ids for the message and the recipient: `{ externalId, waId }`. */
    sendMessage: async (fields) => {
      const { messages, contacts } = await postMessage(
        { recipient_type: "individual", ...fields },
        { inDoubt: unconfirmed },
      );
      if (!messages?.[0]?.id) throw unconfirmed();
      return { externalId: messages[0].id, waId: contacts?.[0]?.wa_id };
    },
    markRead: (externalId) => postMessage({ status: "read", message_id: externalId }),

    /** `file` is `{ name, mime, size, source }`. Gives the platform's id for it. */
    uploadMedia: async (file) => {
      const { id } = await call("POST", `${phoneNumberId}/media`, {
        ...streamedForm({ messaging_product: "whatsapp", type: file.mime }, file),
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
      return id;
    },
    /** The file's bytes as a stream. Its address lasts minutes, so each try asks for a new one. */
    downloadMedia: async (mediaId) => {
      const { url } = await call("GET", encodeURIComponent(mediaId));
      if (!isPlatformAddress(url, apiUrl)) {
        throw new DeliveryError("The file is not on WhatsApp's servers.", { code: "foreign_host" });
      }
      const response = await request(url, { redirect: "error", timeoutMs: TRANSFER_TIMEOUT_MS });
      if (response.ok) return response.body;
      await response.body?.cancel();
      throw unreachable();
    },

    createTemplate: (definition) => call("POST", templates, json(definition)),
    editTemplate: (externalId, definition) =>
      call("POST", encodeURIComponent(externalId), json(definition)),
    listTemplates: async () => {
      const rows = [];
      const query = new URLSearchParams({ fields: TEMPLATE_FIELDS, limit: TEMPLATE_PAGES.size });
      for (let page = 0; page < TEMPLATE_PAGES.most; page++) {
        const { data, paging } = await call("GET", `${templates}?${query}`);
        if (!Array.isArray(data)) break;
        rows.push(...data);
        // The last page has cursors too.
        if (!paging?.next) return rows;
        query.set("after", paging.cursors.after);
      }
      throw unreachable();
    },
  };
};

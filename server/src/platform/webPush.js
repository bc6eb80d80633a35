import crypto from "node:crypto";
import https from "node:https";
import { RequestFilteringHttpsAgent } from "request-filtering-agent";
import { generateRequestDetails, getVapidHeaders } from "web-push";
import { HOUR, SECOND } from "#core/time";
import { hashToken } from "./secrets.js";

const CURVE = "prime256v1";
const TIMEOUT_MS = 5 * SECOND;
// A token lasts 12 hours, and Apple asks for a new one at most once an hour.
const TOKEN_REUSE_MS = 2 * HOUR;
const MOST_TOKENS = 100;

export const isSubscriberKey = (p256dh) => {
  try {
    return Boolean(crypto.ECDH.convertKey(p256dh, CURVE, "base64url"));
  } catch {
    return false;
  }
};

// The library's own sender buffers a reply of any size, and times out only on silence.
const post = ({ endpoint, headers, body }, agent) =>
  new Promise((resolve, reject) => {
    const options = { method: "POST", headers, agent, signal: AbortSignal.timeout(TIMEOUT_MS) };
    https
      .request(endpoint, options, (response) => resolve(response.resume()))
      .on("error", reject)
      .end(body);
  });

/** Retry-After holds seconds or a date. */
const waitAskedFor = (text) =>
  (/^\d+$/.test(text) ? text * SECOND : Date.parse(text) - Date.now()) || 0;

const verdictOn = ({ statusCode: status, headers }) => {
  if (status < 300) return { outcome: "accepted", status };
  if (status === 404 || status === 410) return { outcome: "gone", status };
  if (status !== 408 && status !== 429 && status < 500) return { outcome: "refused", status };
  return { outcome: "retrying", status, waitMs: waitAskedFor(headers["retry-after"]) };
};

// The agent marks its refusals in no other way.
const verdictOnError = ({ message }) =>
  /is not allowed/.test(message) ? { outcome: "blocked" } : { outcome: "retrying", waitMs: 0 };

/** Web Push (RFC 8030, 8291 and 8292), signed with a key that derives from the installation's. */
export const createWebPush = ({ config, secrets }) => {
  const privateKey = secrets.keyFor("web push");
  const pair = crypto.createECDH(CURVE);
  pair.setPrivateKey(privateKey);
  const publicKey = pair.getPublicKey("base64url");
  const tokens = new Map();

  const authorisationFor = (origin) => {
    if (!(tokens.get(origin)?.until > Date.now())) {
      if (tokens.size >= MOST_TOKENS) tokens.clear();
      const { mailFrom, publicUrl } = config;
      const contact = mailFrom ? `mailto:${mailFrom}` : `https://${new URL(publicUrl).host}`;
      const key = privateKey.toString("base64url");
      tokens.set(origin, {
        headers: getVapidHeaders(origin, contact, publicKey, key, "aes128gcm"),
        until: Date.now() + TOKEN_REUSE_MS,
      });
    }
    return tokens.get(origin).headers;
  };

  const webPush = {
    publicKey,
    /** The subscriber chooses the address, so it is checked after DNS. Redirects are not followed. */
    agent: new RequestFilteringHttpsAgent({ keepAlive: true }),
    /** Gives an `outcome`: accepted, retrying (after `waitMs` or more), gone, blocked or refused. */
    send: (device, payload, lifeMs) => {
      const request = generateRequestDetails(device, JSON.stringify(payload), {
        headers: { ...authorisationFor(new URL(device.endpoint).origin) },
        TTL: Math.ceil(lifeMs / SECOND),
        urgency: "high",
        // Replaces a push that the service still holds. Hashed, as the service can read it.
        topic: hashToken(payload.tag).slice(0, 32),
      });
      return post(request, webPush.agent).then(verdictOn, verdictOnError);
    },
  };
  return webPush;
};

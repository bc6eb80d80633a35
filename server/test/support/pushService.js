import crypto from "node:crypto";
import { once } from "node:events";
import https from "node:https";
import { buffer } from "node:stream/consumers";
import ece from "http_ece";
import { RequestFilteringHttpsAgent } from "request-filtering-agent";
import { webPushOf } from "../../src/services/notifications/devices.js";
import { until } from "./until.js";

/** A push service on loopback that decrypts what it is sent, as the browser behind it would. */
export const startPushService = async () => {
  // A pre-shared key gives real TLS without a certificate.
  const psk = crypto.randomBytes(32);
  const tls = { ciphers: "PSK+HIGH", maxVersion: "TLSv1.2" };
  const devices = new Map();
  const server = https.createServer({ ...tls, pskCallback: () => psk }, async (request, reply) => {
    const device = devices.get(request.url);
    const body = await buffer(request);
    const [status, headers] = device.answers.shift() ?? [201];
    const payload = device.decrypt(body);
    device.requests.push({ headers: request.headers, size: body.length, at: Date.now(), payload });
    if (status === 201) device.received.push(payload);
    reply.writeHead(status, headers).end();
  });
  server.on("connection", () => service.connections++);
  await once(server.listen(0, "127.0.0.1"), "listening");

  const service = {
    connections: 0,

    /** Lets the app through its guard to this service, until the returned function is called. */
    allow: (app) => {
      const guarded = webPushOf(app).agent;
      webPushOf(app).agent = new RequestFilteringHttpsAgent({
        ...tls,
        allowIPAddressList: ["127.0.0.1"],
        pskCallback: () => ({ psk, identity: "test" }),
        checkServerIdentity: () => undefined,
      });
      return () => void (webPushOf(app).agent = guarded);
    },

    /** A browser's subscription. `answers` lists the `[status, headers]` of its next pushes. */
    newDevice: (host = "127.0.0.1") => {
      const privateKey = crypto.createECDH("prime256v1");
      const authSecret = crypto.randomBytes(16);
      const path = `/${crypto.randomUUID()}`;
      const device = {
        subscription: {
          endpoint: `https://${host}:${server.address().port}${path}`,
          keys: {
            p256dh: privateKey.generateKeys("base64url"),
            auth: authSecret.toString("base64url"),
          },
        },
        answers: [],
        requests: [],
        received: [],
        decrypt: (body) =>
          JSON.parse(ece.decrypt(body, { version: "aes128gcm", privateKey, authSecret })),
        rang: (matches = () => true) => until(() => device.received.find(matches)),
      };
      devices.set(path, device);
      return device;
    },

    /** A new device, registered under the person's sign-in. */
    deviceOf: async (person, host) => {
      const device = service.newDevice(host);
      await person.account.put("/push/device", device.subscription);
      return device;
    },

    close: () => {
      server.closeAllConnections();
      return once(server.close(), "close");
    },
  };
  return service;
};

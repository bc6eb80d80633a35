import { randomUUID } from "node:crypto";
import { io } from "socket.io-client";
import { setAllowedOrigins } from "../../src/services/widgetSites.js";

export const SITE = "https://shop.example";

let addressCount = 0;

export const allowSite = (app, business) => setAllowedOrigins(app, business.id, [SITE]);

export const newVisitor = async ({ app, url }, business) => {
  await allowSite(app, business);
  return visitorAt(url, business);
};

/** A website's visitor, calling as the widget does, each from a network address of their own. */
export const visitorAt = async (url, business) => {
  const headers = { origin: SITE, "x-forwarded-for": `192.0.2.${++addressCount}` };
  const request = async (path, body, more) => {
    const response = await fetch(`${url}/api/v1/widget/${business.id}/${path}`, {
      method: "POST",
      headers: { ...headers, ...more },
      body,
    });
    return { status: response.status, body: await response.json() };
  };
  const json = (path, body, more) =>
    request(path, JSON.stringify(body), { "content-type": "application/json", ...more });
  const { token } = (await json("session", {})).body;
  const post = (path, body, more) => json(path, { token, ...body }, more);
  return {
    token,
    post,
    say: (body) => post("messages", { clientId: randomUUID(), body }),
    upload: (file, clientId = randomUUID()) =>
      request(`files?clientId=${clientId}`, formOf(file), { "x-visitor-token": token }),
    submitForm: (fields, more) =>
      fetch(`${url}/enquiries/${business.id}`, {
        method: "POST",
        headers: { ...headers, ...more },
        body: new URLSearchParams(fields),
        redirect: "manual",
      }),
    /** A tab's socket. `frames` holds every event that it heard. */
    openTab: async (t, serverUrl = url) => {
      const socket = io(`${serverUrl}/widget`, {
        auth: { businessId: business.id, token },
        extraHeaders: headers,
        transports: ["websocket"],
        reconnection: false,
        forceNew: true,
      });
      t.after(() => socket.close());
      const frames = [];
      socket.onAny((event, payload) => frames.push({ event, payload }));
      await new Promise((resolve, reject) =>
        socket.on("connect", resolve).on("connect_error", reject),
      );
      const history = (before) => socket.emitWithAck("history", { before });
      return Object.assign(socket, { frames, history });
    },
  };
};

export const formOf = (file) => {
  const form = new FormData();
  form.append("file", file);
  return form;
};

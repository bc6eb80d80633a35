import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { io } from "socket.io-client";
import { COMMANDS } from "#core/events";
import { until } from "./until.js";

/** HTTP calls under `base`. `call` gives `{ status, body }`; the rest assert 200 and give the body. */
export const apiAt = (base, token = async () => null) => {
  const call = async (method, path, body) => {
    const accessToken = await token();
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(base + path, {
      method,
      headers: {
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...(isJson && { "content-type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answersJson = response.headers.get("content-type")?.includes("json");
    const answer = answersJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: answer };
  };
  const ok = (method) => async (path, body) => {
    const response = await call(method, path, body);
    assert.equal(response.status, 200, `${method} ${path}: ${JSON.stringify(response.body)}`);
    return response.body;
  };
  return {
    call,
    get: ok("GET"),
    post: ok("POST"),
    put: ok("PUT"),
    patch: ok("PATCH"),
    delete: ok("DELETE"),
  };
};

/** A socket that records what it hears. `heard(event, matches)` waits for a payload. */
export const openSocket = async (url, token, businessId) => {
  const socket = io(url, {
    auth: { token },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
  });
  const events = [];
  socket.onAny((event, payload) => events.push({ event, payload }));
  await new Promise((resolve, reject) => socket.on("connect", resolve).on("connect_error", reject));
  if (businessId) await socket.emitWithAck(COMMANDS.joinBusiness, businessId);
  const heard = (name, matches = () => true) =>
    until(() => events.find(({ event, payload }) => event === name && matches(payload))?.payload);
  return Object.assign(socket, { events, heard });
};

/**
 * A signed-in member. `api` is rooted at their business and `account` at /api/v1. Their token is
 * refreshed whenever the test's clock has run past it.
 */
export const signedIn = async (url, member, password, clock = Date) => {
  const open = apiAt(`${url}/api/v1`);
  let tokens = await open.post("/auth/sign-in", { email: member.email, password });
  let issuedAt = clock.now();
  const token = async () => {
    if (Math.abs(clock.now() - issuedAt) > 600_000) {
      tokens = await open.post("/auth/refresh", { refreshToken: tokens.refreshToken });
      issuedAt = clock.now();
    }
    return tokens.accessToken;
  };
  const api = apiAt(`${url}/api/v1/businesses/${member.businessId}`, token);
  return {
    ...member,
    password,
    token,
    refreshToken: () => tokens.refreshToken,
    api,
    account: apiAt(`${url}/api/v1`, token),
    connect: async () => openSocket(url, await token(), member.businessId),
    view: async (view) => (await api.get(`/conversations?view=${view}&limit=100`)).items,
    chat: ({ id }) => api.get(`/conversations/${id}`),
    thread: async ({ id }) => (await api.get(`/conversations/${id}/messages?limit=100`)).items,
    act: ({ id }, action, body = {}) => api.post(`/conversations/${id}/${action}`, body),
    send: ({ id }, body, more) =>
      api.post(`/conversations/${id}/messages`, { clientId: randomUUID(), body, ...more }),
  };
};

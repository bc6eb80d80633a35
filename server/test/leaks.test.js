import assert from "node:assert/strict";
import { subscribe } from "node:diagnostics_channel";
import { after, before, describe, it } from "node:test";
import { io } from "socket.io-client";
import { COMMANDS, EVENTS } from "#core/events";
import { DAY, toIso } from "#core/time";
import { findConnection } from "../src/services/connections.js";
import { apiAt, openSocket } from "./support/client.js";
import { operationsOf, rowsOf } from "./support/probes.js";
import { approvedTemplate } from "./support/templates.js";
import { newCustomer, startWorld } from "./support/world.js";

// Every route that answers without a sign-in. One that is missing here fails the first test.
const OPEN_ON_PURPOSE = [
  "GET /*",
  "GET /b/*",
  "GET /health",
  "GET /set-password",
  "POST /set-password",
  "GET /webhooks/whatsapp",
  "POST /webhooks/whatsapp",
  "POST /enquiries/:businessId",
  "POST /api/v1/auth/sign-in",
  "POST /api/v1/auth/refresh",
  "POST /api/v1/auth/sign-out",
  "POST /api/v1/auth/reset",
  "POST /api/v1/widget/:businessId/session",
  "POST /api/v1/widget/:businessId/messages",
  "POST /api/v1/widget/:businessId/details",
  "POST /api/v1/widget/:businessId/enquiries",
  "POST /api/v1/widget/:businessId/files",
  "GET /api/v1/widget/:businessId/files/:id",
];
const WIDGET_SCRIPT = /^GET \/widget[\w.-]*\.js$/;
const FOR_ADMINS = /\/(campaigns|reports)\b|^(?!GET).*\}\/templates\b/;

// In everything that the watched business holds.
const CANARY = "canary7f3a";

// The OpenAPI document leaves out pages and files, so the router is asked too.
const routesOf = new Map();
subscribe("fastify.initialization", ({ fastify }) => {
  routesOf.set(fastify, []);
  fastify.addHook("onRoute", (route) => void routesOf.get(fastify).push(route));
});

let world, operations, watched, other, chat, stored, ids;

const callerFor = (person) => apiAt(world.url, person?.token);

const oneIdOfEachKind = (rows) => Object.values(rows).flatMap(([row]) => row?.id ?? []);

/** Gives a business one of each thing, through every route that makes one from a sample. */
const furnish = async (team, text) => {
  const businessId = team.business.id;
  const first = await team.receive(newCustomer(`Lena ${text}`, "web"), text);
  const template = await approvedTemplate(team, { body: `We have your ${text} in stock.` });
  const form = new FormData();
  form.set("file", new Blob([text], { type: "application/pdf" }), `${text}.pdf`);
  await team.ana.api.post("/files", form);
  await approvedTemplate(team, { body: text });
  for (const { method, inBusiness, namesItem, send } of operations) {
    if (method !== "POST" || !inBusiness || namesItem) continue;
    for (const id of [first.id, first.contactId, template.id]) {
      await send(callerFor(team.ana), { businessId, id, text });
    }
  }
  await team.ana.api.post("/contacts", { name: `Omar ${text}`, phone: "+447400123456" });
  await team.ana.api.post("/campaigns", {
    audienceType: "all",
    templateId: template.id,
    scheduledAt: toIso(world.clock.now() + DAY),
  });
  return first;
};

before(async () => {
  world = await startWorld();
  operations = operationsOf(world.http().swagger(), world.url);
  watched = await world.addTeam({ name: `Harbor ${CANARY}` });
  other = await world.addTeam({ name: "Luna Dental" });
  chat = await furnish(watched, CANARY);
  await furnish(other, "ordinary");
  stored = await rowsOf(world.app.db, watched.business.id);
  ids = oneIdOfEachKind(stored);
  assert.ok(ids.length >= 9, "The watched business holds too little to tell anything.");
});
after(() => world.close());

const textOf = (body) => (Buffer.isBuffer(body) ? String(body) : JSON.stringify(body));

/** Nothing of the watched business shows, apart from the ids that the caller `sent`. */
const assertNoLeak = (what, body, sent = []) => {
  const everyId = Object.values(stored).flatMap((rows) => rows.map(({ id }) => id));
  const secrets = [CANARY, watched.ana.email, ...everyId].filter((each) => !sent.includes(each));
  const text = textOf(body);
  const shown = secrets.filter((secret) => text.includes(secret));
  assert.deepEqual(shown, [], `${what} leaks: ${text}`);
};

const assertUntouched = async () =>
  assert.deepEqual(await rowsOf(world.app.db, watched.business.id), stored);

const guarded = () => operations.filter((operation) => operation.guarded);

describe("every route", () => {
  it("needs a sign-in, unless it is listed as open on purpose", () => {
    const routes = routesOf.get(world.http());
    const names = (some) =>
      some
        .flatMap(({ method, url }) => [method].flat().map((verb) => `${verb} ${url}`))
        .filter((name) => !/^(HEAD|OPTIONS) /.test(name));
    const open = names(routes.filter(({ schema }) => !schema?.security));
    const unlisted = (name) => !OPEN_ON_PURPOSE.includes(name) && !WIDGET_SCRIPT.test(name);
    assert.deepEqual(open.filter(unlisted), []);
    // The tests below walk the document, so no guarded route may hide from it.
    assert.equal(guarded().length, names(routes).length - open.length);
  });

  it("refuses an outsider, with no token, a made-up one or that of an ended sign-in", async () => {
    const gone = await world.join(other.business, "Cleo Park");
    await gone.account.post("/auth/sign-out", { refreshToken: gone.refreshToken() });
    const target = { businessId: watched.business.id, pathId: chat.id };
    for (const outsider of [null, { token: () => "made.up.token" }, gone]) {
      for (const { name, guarded, send } of operations) {
        const { status, body } = await send(callerFor(outsider), target);
        if (guarded) assert.equal(status, 401, name);
        assertNoLeak(name, body, [chat.id]);
      }
    }
    await assertUntouched();
  });

  it("hides a business from the admin of another", async () => {
    for (const { name, inBusiness, namesItem, carriesId, send } of guarded()) {
      for (const pathId of !inBusiness && (namesItem || carriesId) ? ids : [chat.id]) {
        const target = { businessId: watched.business.id, pathId };
        const { status, body } = await send(callerFor(other.ana), target);
        if (inBusiness) assert.equal(status, 404, name);
        assertNoLeak(name, body, [pathId]);
      }
    }
    await assertUntouched();
  });

  it("finds nothing by another business's ids, in its path, query or body", async () => {
    const businessId = other.business.id;
    const own = await rowsOf(world.app.db, businessId);
    // Where the path names its kind of thing, no other id would get as far as the body.
    const ownIdsFor = (path) => {
      const table = path.match(/(\w+)\/\{id\}/)?.[1];
      return oneIdOfEachKind(own[table] ? [own[table]] : own);
    };
    const attempt = async ({ name, send }, target) => {
      const { status, body } = await send(callerFor(other.ana), { businessId, ...target });
      assert.ok(status < 500, `${name} failed with ${status}`);
      assertNoLeak(name, body, ids);
      return status;
    };
    for (const operation of guarded().filter(({ inBusiness }) => inBusiness)) {
      const { name, path, namesItem, carriesId } = operation;
      for (const id of namesItem || carriesId ? ids : [chat.id]) {
        const status = await attempt(operation, { pathId: id });
        if (namesItem) assert.ok(status >= 400, `${name} took another business's id`);
        if (!namesItem || !carriesId) continue;
        await Promise.all(ownIdsFor(path).map((pathId) => attempt(operation, { pathId, id })));
      }
    }
    await assertUntouched();
    assertNoLeak("the other business's data", await rowsOf(world.app.db, businessId), ids);
  });

  it("keeps an agent from admins' work, teammates' settings and every secret", async () => {
    const businessId = watched.business.id;
    const { secrets } = await findConnection(world.app, businessId, "whatsapp");
    const hidden = [...Object.values(secrets), "$argon2", "sealedSecrets", "refreshHash"];
    for (const { name, method, role, inBusiness, namesItem, send } of guarded()) {
      if (FOR_ADMINS.test(name)) assert.equal(role, "admin", `${name} is open to agents`);
      const isOwnWork = inBusiness && method !== "GET" && !role;
      if (isOwnWork) continue;
      const teammateOrThing = inBusiness ? ids : [watched.ana.id];
      for (const pathId of namesItem ? teammateOrThing : [chat.id]) {
        const { status, body } = await send(callerFor(watched.ben), { businessId, pathId });
        if (role) assert.equal(status, 403, name);
        if (!inBusiness && namesItem) assert.ok(status >= 400, `${name} reached a teammate`);
        for (const secret of hidden) assert.ok(!textOf(body).includes(secret), name);
      }
    }
    await assertUntouched();
  });
});

describe("the socket", () => {
  it("refuses an outsider, on the team's namespace and the widget's", async () => {
    for (const token of [undefined, "made.up.token"]) {
      await assert.rejects(openSocket(world.url, token), /unauthorized/);
    }
    const auth = { businessId: watched.business.id, token: await other.ana.token() };
    const widget = io(`${world.url}/widget`, { auth, transports: ["websocket"], forceNew: true });
    const error = await new Promise((resolve) => widget.on("connect_error", resolve));
    widget.close();
    assert.equal(error.message, "unauthorized");
  });

  it("tells another business nothing, whatever it sends, and an agent only what is his", async (test) => {
    const businessId = watched.business.id;
    const [intruder, agent] = [await other.ana.connect(), await watched.ben.connect()];
    const askedAtHandshake = io(world.url, {
      auth: { token: await other.ben.token(), businessId },
      transports: ["websocket"],
      forceNew: true,
    });
    askedAtHandshake.onAny((event, payload) => intruder.events.push({ event, payload }));
    await new Promise((resolve) => askedAtHandshake.on("connect", resolve));
    test.after(() => [intruder, agent, askedAtHandshake].forEach((socket) => socket.close()));

    const about = { businessId, conversationId: chat.id, memberId: watched.ana.id, typing: true };
    for (const command of Object.values(COMMANDS)) {
      for (const payload of [businessId, chat.id, about]) {
        assertNoLeak(command, await intruder.emitWithAck(command, payload), ids);
        await agent.emitWithAck(command, payload);
      }
    }
    // Everything that a team can do, so that every event that it can cause goes out.
    await watched.receive(newCustomer(`Omar ${CANARY}`), CANARY);
    for (const { method, namesItem, send } of guarded()) {
      for (const pathId of method !== "GET" && namesItem ? ids : [chat.id]) {
        await send(callerFor(watched.ana), {
          businessId,
          pathId,
          id: watched.ben.id,
          text: CANARY,
        });
      }
    }
    await agent.heard(EVENTS.messageNew, (payload) => textOf(payload).includes(CANARY));
    await agent.heard(EVENTS.membershipSummary);
    // Events arrive in order, so whatever leaked has come before this one.
    await other.receive(newCustomer("Inês"), "Last");
    await intruder.heard(EVENTS.membershipSummary, ({ nextWindowId }) => nextWindowId);

    assertNoLeak("the socket", intruder.events, [chat.id]);
    assert.ok(intruder.events.every(({ payload }) => payload?.businessId !== businessId));
    assert.ok(!textOf(agent.events).includes(other.ana.id));
    const summaries = agent.events.filter(({ event }) => event === EVENTS.membershipSummary);
    assert.ok(summaries.every(({ payload }) => payload.id === watched.ben.id));
  });
});

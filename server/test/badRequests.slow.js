import assert from "node:assert/strict";
import { createECDH, randomUUID } from "node:crypto";
import { after, before, it } from "node:test";
import { LIMITS } from "#core/limits";
import { DAY, HOUR, MINUTE, toIso } from "#core/time";
import { campaignOf } from "./support/campaigns.js";
import { upload } from "./support/installation.js";
import { asText, describeOdd, ODD_VALUES, takeErrors } from "./support/oddValues.js";
import { rowsOf } from "./support/probes.js";
import { pastLimitsOf, placesIn, routesIn, wellFormed } from "./support/requestShapes.js";
import { approvedTemplate } from "./support/templates.js";
import { newVisitor, SITE } from "./support/visitor.js";
import { newCustomer, PASSWORD, startWorld } from "./support/world.js";

const text = { type: "string" };
const formOf = (...names) => ({
  type: "object",
  properties: Object.fromEntries(names.map((name) => [name, text])),
  required: names,
});
const page = (method, address, query, body) => ({
  method,
  address,
  schema: { ...formOf("query"), properties: { query, ...(body && { body }) } },
});

// What the OpenAPI document leaves out.
const PAGES = [
  page("POST", "/enquiries/{businessId}", formOf(), formOf("name", "email", "message", "redirect")),
  page("GET", "/set-password", formOf("token")),
  page("POST", "/set-password", formOf("token"), formOf("password")),
  page("GET", "/{file}", formOf()),
  page("GET", "/b/{screen}", formOf()),
];
const ODD_HEADERS = ["authorization", "origin", "x-forwarded-for", "content-type", "range"];
const BROKEN_BODIES = ["", "{", '{"__proto__":{}}', "[".repeat(50_000), "--x\r\n\r\n--x--"];
const BODY_TYPES = ["application/json", "text/plain", "multipart/form-data; boundary=x"];

let world, team, routes, known, callCount;

const valueFor = (name, { format }) => {
  const byFormat = {
    uuid: randomUUID(),
    "date-time": toIso(world.clock.now() + HOUR),
    // Whatever follows a link stays on this test's server.
    uri: `${world.url}/link`,
  };
  return known[name] ?? byFormat[format] ?? `word${callCount}`;
};

before(async () => {
  world = await startWorld();
  team = await world.addTeam();
  const { ana, ben, business } = team;
  const chat = await team.receive(newCustomer("Lena"), "Hello");
  const template = await approvedTemplate(team);
  const visitor = await newVisitor(world, business);
  const scheduledAt = toIso(Date.now() + 30 * DAY);
  await upload(ana, "A file");
  await ana.api.post("/campaigns", campaignOf(template, { scheduledAt }));
  await ana.api.post("/tickets", { conversationId: chat.id, subject: "A ticket" });
  await ana.api.post("/quick-replies", { shortcut: "hi", body: "Hello" });
  known = {
    ...{ businessId: business.id, id: chat.id, conversationId: chat.id, assigneeId: ben.id },
    ...{ templateId: template.id, variables: ["Lena"], token: visitor.token },
    ...{ email: ben.email, password: PASSWORD, language: "en" },
    ...{ from: "22:00", to: "07:00", timezone: "UTC" },
    endpoint: world.url.replace("http", "https"),
    p256dh: createECDH("prime256v1").generateKeys("base64url"),
    auth: "a".repeat(22),
  };
  callCount = 0;
  // Deletions last, so that the other routes still find their item.
  routes = [...routesIn(world.http().swagger()), ...PAGES].sort(
    (one, other) => (one.method === "DELETE") - (other.method === "DELETE"),
  );
});
after(() => world.close());

/** Each call comes from an address of its own, so that no rate limit answers for the route. */
const call = async ({ method, address, pathId }, { query, body }, { headers, ...more } = {}) => {
  const fill = (_, name) => (name === "businessId" ? known.businessId : pathId);
  const pairs = Object.entries(query).map(([name, value]) => [name, asText(value)]);
  const count = ++callCount;
  const { statusCode } = await world.http().inject({
    method,
    url: `${address.replace(/\{(.+?)\}/g, fill)}?${new URLSearchParams(pairs)}`,
    remoteAddress: `10.0.${(count >> 8) & 255}.${count & 255}`,
    payload: JSON.stringify(body),
    headers: {
      authorization: `Bearer ${await team.ana.token()}`,
      origin: SITE,
      ...(body !== undefined && { "content-type": "application/json" }),
      ...headers,
    },
    ...more,
  });
  return statusCode;
};

/** The route with the id of something that it knows. */
const withItem = async (route) => {
  if (!/\{(?!businessId)/.test(route.address)) return route;
  const rows = await rowsOf(world.app.db, known.businessId);
  const ids = [known.id, team.ana.id, ...Object.values(rows).flatMap(([row]) => row?.id ?? [])];
  for (const pathId of ids) {
    const status = await call({ ...route, pathId }, wellFormed(route.schema, valueFor));
    if (status !== 404) return { ...route, pathId };
  }
  return { ...route, pathId: known.id };
};

const fieldsOf = ({ schema }) =>
  placesIn(schema, valueFor).filter(({ path }) => path.length > 1 || path[0] === "body");

/** Runs `probe(route, check)` on every route. `check` notes a status that `isRight` rejects. */
const onEveryRoute = async (isRight, probe) => {
  const faults = [];
  for (const found of routes) {
    const route = await withItem(found);
    await probe(route, (status, ...what) => {
      if (!isRight(status)) faults.push([status, route.method, route.address, ...what].join(" "));
    });
  }
  assert.deepEqual([...faults, ...takeErrors(world)], []);
};

const isNoFailure = (status) => status < 500;

it("answers odd values in every field of every route without failing", async (t) => {
  const reached = new Set();
  await onEveryRoute(isNoFailure, async (route, check) => {
    for (const { path, around } of fieldsOf(route)) {
      // Past the limit on one visitor's messages.
      if (route.address.includes("/widget/")) world.clock.advance(MINUTE);
      const statuses = await Promise.all(ODD_VALUES.map((odd) => call(route, around(odd))));
      statuses.forEach((status, at) => check(status, path.join("."), describeOdd(ODD_VALUES[at])));
      if (statuses.includes(200)) reached.add(route);
    }
  });
  const withFields = routes.filter((route) => fieldsOf(route).length > 0);
  t.diagnostic(`${callCount} calls; ${reached.size} of ${withFields.length} routes accepted some`);
  // Otherwise the requests are so malformed that nothing behind the validation is tried.
  assert.ok(reached.size > withFields.length / 2);
});

it("refuses a value past each limit that a route states", () =>
  onEveryRoute(
    (status) => status === 400,
    async (route, check) => {
      for (const { path, schema, around } of fieldsOf(route)) {
        // A visitor's page is dropped in place of a refusal, which would cost them their message.
        if (path.includes("page")) continue;
        for (const value of pastLimitsOf(schema, valueFor)) {
          check(await call(route, around(value)), path.join("."));
        }
      }
    },
  ));

it("refuses a body past the size limit", () => {
  const body = "x".repeat(LIMITS.webhookBytes);
  return onEveryRoute(
    (status) => status === 413,
    async (route, check) => route.method !== "GET" && check(await call(route, { query: {}, body })),
  );
});

it("answers odd addresses, headers and bodies without failing", () =>
  onEveryRoute(isNoFailure, async (route, check) => {
    const request = wellFormed(route.schema, valueFor);
    for (const pathId of route.pathId ? ["%", "%00", "%ED%A0%80", "x".repeat(300)] : []) {
      check(await call({ ...route, pathId }, request), pathId);
    }
    for (const name of ODD_HEADERS) {
      for (const value of ["", "bytes=9-1,é;=/"]) {
        check(await call(route, request, { headers: { [name]: value } }), name, value);
      }
    }
    for (const type of route.method === "GET" ? [] : BODY_TYPES) {
      for (const payload of BROKEN_BODIES) {
        const status = await call(route, request, { payload, headers: { "content-type": type } });
        check(status, type, describeOdd(payload));
      }
    }
  }));

// The server as another program meets it: the documented names, and nothing that is optional.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, it } from "node:test";
import { DAY, HOUR, toIso } from "#core/time";
import { openSocket } from "./support/client.js";
import { approvedTemplate, pendingTemplate } from "./support/templates.js";
import { until } from "./support/until.js";
import { newCustomer, startWorld } from "./support/world.js";

const FIELDS = {
  membership: `id businessId businessName role notifyEnabled unreadCount waitingCount
    oldestWaitingSince`,
  contact: "id businessId name phone email tags notes optedOut createdAt",
  conversation: `id businessId contactId channel status assigneeId snoozeUntil lastInboundAt
    waitingSince currentPageUrl lastMessageAt unreadCount version contact lastMessage`,
  message: `id conversationId direction body templateId attachments buttons status error authorId
    createdAt`,
  template: `id businessId name category language header body footer buttons status rejectedReason
    externalId`,
  campaign: `id businessId templateId audienceType audienceTag contactIds variables recipientCount
    estimatedCost scheduledAt status sent read failed`,
};

const assertIs = (kind, thing) =>
  assert.deepEqual(
    FIELDS[kind].split(/\s+/).filter((field) => !(field in thing)),
    [],
    kind,
  );

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const oneChat = async () => {
  const team = await world.addTeam();
  const chat = await team.receive(newCustomer("Lena Fischer"), "Hello");
  const post = (path, body) => team.ana.api.call("POST", `/conversations/${chat.id}/${path}`, body);
  return { ...team, chat, post };
};

it("tells a socket with nothing but a token what happens in its only business", async (t) => {
  const { ben, whatsapp } = await world.addTeam();
  const socket = await openSocket(world.url, await ben.token());
  t.after(() => socket.close());
  // The join has no acknowledgement to wait for.
  const { conversation } = await until(async () => {
    await whatsapp.write(newCustomer("Lena Fischer"), "Hello");
    return socket.events.find(({ event }) => event === "conversation:updated")?.payload;
  });
  assertIs("conversation", conversation);
  const { id } = await ben.send(conversation, "Hi");
  const isIt = ({ message }) => message.id === id;
  assertIs("message", (await socket.heard("message:new", isIt)).message);
  await socket.heard("message:status", isIt);
});

it("answers every action with the chat, also without a body", async () => {
  const { ben, post } = await oneChat();
  for (const [path, body, expected] of [
    ["read", undefined, { unreadCount: 0 }],
    ["take-over", {}, { status: "open" }],
    ["snooze", { snoozeUntil: toIso(world.clock.now() + HOUR) }, { status: "snoozed" }],
    ["close", undefined, { status: "closed", snoozeUntil: null }],
    ["reopen", {}, { status: "open" }],
    ["assign", { assigneeId: ben.id }, { assigneeId: ben.id }],
  ]) {
    const answer = await post(path, body);
    assertIs("conversation", answer.body);
    assert.deepEqual(answer.body, { ...answer.body, ...expected }, path);
  }
});

it("opens, logs and announces a hand-over to the one who already owns the chat", async (t) => {
  const { ana, ben, chat, post } = await oneChat();
  await ben.act(chat, "take-over");
  await ben.act(chat, "close");
  const socket = await ben.connect();
  t.after(() => socket.close());
  await post("hand-over", { assigneeId: ben.id, note: "Needs refund" });
  assert.equal((await ben.view("mine")).length, 1);
  assert.deepEqual(
    (await ana.thread(chat)).slice(0, 2).map(({ body }) => body),
    ["Needs refund", "Ana Martins handed this chat to Ben Okafor"],
  );
  await socket.heard("notification", ({ kind }) => kind === "assignment");
});

it("takes a template's values as a list, by number or by part, for a send and a campaign", async () => {
  const team = await oneChat();
  const { id: templateId } = await approvedTemplate(team, { body: "Hi {{1}}, order {{2}} is in." });
  const send = (variables) =>
    team.post("messages", { clientId: randomUUID(), templateId, variables });
  for (const variables of [
    ["Sam", "42"],
    ["Sam", 42],
    { 1: "Sam", 2: "42" },
    { body: ["Sam", "42"] },
    { body: { 1: "Sam", 2: 42 } },
  ]) {
    const sent = await send(variables);
    assert.equal(sent.body.body, "Hi Sam, order 42 is in.", JSON.stringify(sent.body));
    const order = { audienceType: "all", templateId, variables };
    assertIs("campaign", await team.ana.api.post("/campaigns", order));
  }
  for (const variables of [undefined, null, "Sam", 7, ["Sam"], { 2: "4" }, { a: "b" }, [[], {}]]) {
    const sent = await send(variables);
    assert.deepEqual([sent.status, sent.body.error.code], [400, "bad_input"]);
  }
});

it("takes null for what a thing does not have, and gives every field back", async () => {
  const team = await oneChat();
  const { ana, post } = team;
  const sent = await post("messages", { clientId: randomUUID(), body: "Hi", templateId: null });
  assertIs("message", sent.body);
  const contact = { name: "Omar", phone: "+44 7400 123 456", email: null, tags: ["vip"] };
  assertIs("contact", await ana.api.post("/contacts", contact));
  assertIs("template", await pendingTemplate(team, { header: null, footer: null }));
  assertIs("membership", (await ana.account.get("/memberships")).items[0]);
  const audience = { audienceType: "tag", audienceTag: "vip", contactIds: null };
  const preview = await ana.api.post("/campaigns/preview", audience);
  const cost = { recipientCount: 1, excludedCount: 0, unitPrice: 5, estimatedCost: 5 };
  assert.deepEqual(preview, { ...preview, ...cost });
});

it("keeps a draft that only Meta would refuse, and passes on Meta's reason", async () => {
  const { ana } = await world.addTeam();
  const fields = { name: "hello", category: "utility", language: "en", body: "Hello {{1}}" };
  const { id } = await ana.api.post("/templates", fields);
  const { status, body } = await ana.api.call("POST", `/templates/${id}/submit`);
  assert.equal(status, 409);
  assert.match(body.error.message, /start or end/);
  assert.equal((await ana.api.get(`/templates/${id}`)).status, "draft");
});

it("refuses with the documented status, and never seems to save what it ignores", async () => {
  const { ana, ben, post } = await oneChat();
  world.clock.advance(DAY + HOUR);
  for (const [status, call] of [
    [400, () => ana.api.call("GET", "/conversations?view=all")],
    [400, () => ana.api.call("GET", "/conversations?limit=101")],
    [400, () => post("messages", { clientId: "1", body: "Hi" })],
    [400, () => post("snooze", { snoozeUntil: toIso(world.clock.now() - HOUR) })],
    [400, () => ana.account.call("PATCH", `/memberships/${ana.id}`, { scope: "mine" })],
    [403, () => ben.api.call("GET", "/reports?days=7")],
    [404, () => ana.api.call("GET", `/conversations/${randomUUID()}`)],
    [404, () => ana.account.call("PATCH", `/memberships/${ben.id}`, { notifyEnabled: false })],
    [409, () => post("messages", { clientId: randomUUID(), body: "Hi" })],
  ]) {
    const answer = await call();
    assert.equal(answer.status, status, String(call));
    assert.match(`${answer.body.error.code} ${answer.body.error.message}`, /^[a-z_]+ \S/);
  }
});

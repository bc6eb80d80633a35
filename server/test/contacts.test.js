import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { EVENTS } from "#core/events";
import { updateBusiness } from "../src/repositories/businesses.js";
import { listIdentityKeys } from "../src/repositories/identities.js";
import { newCustomer, startWorld } from "./support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const names = ({ items }) => items.map(({ name }) => name);

const refusal = async (member, method, path, body) => {
  const { status, body: answer } = await member.api.call(method, path, body);
  return { status, ...answer.error };
};

test("a contact is stored in one form, and bad fields are named", async () => {
  const { ben, business } = await world.addTeam();
  await updateBusiness(world.app.db, business.id, { channelNumber: "+442079460000" });
  const contact = await ben.api.post("/contacts", {
    name: " Zoë Hart ",
    phone: "07400 123 456",
    email: "Zoe@Example.com",
    tags: ["VIP", " vip", "trade"],
  });
  assert.deepEqual(await ben.api.get(`/contacts/${contact.id}`), {
    ...contact,
    name: "Zoë Hart",
    phone: "+447400123456",
    email: "zoe@example.com",
    tags: ["vip", "trade"],
    notes: "",
    optedOut: false,
  });
  for (const bad of [{ phone: "123" }, { email: "zoe" }, { name: " " }, { tags: [""] }]) {
    const { status, message } = await refusal(ben, "POST", "/contacts", { name: "Al", ...bad });
    assert.equal(status, 400);
    assert.ok(message.startsWith(Object.keys(bad)[0]), message);
  }
  const cleared = await ben.api.patch(`/contacts/${contact.id}`, { phone: "", notes: "Tall" });
  assert.deepEqual(cleared, { ...contact, phone: null, notes: "Tall" });
});

test("a duplicate points to the existing contact, in any spelling and in a race", async () => {
  const { ana, ben } = await world.addTeam();
  const first = await ben.api.post("/contacts", {
    name: "Rui",
    phone: "+55 41 98765-4321",
    email: "rui@example.com",
  });
  const other = await ben.api.post("/contacts", { name: "Other" });
  for (const same of [{ phone: "+55 41 8765-4321" }, { email: "RUI@example.com" }]) {
    const details = { contactId: first.id, name: "Rui", field: Object.keys(same)[0] };
    const added = await refusal(ben, "POST", "/contacts", { name: "Again", ...same });
    const changed = await refusal(ben, "PATCH", `/contacts/${other.id}`, same);
    assert.deepEqual([added.status, added.details, changed.details], [409, details, details]);
  }
  const twin = { name: "Twin", email: "twin@example.com" };
  const answers = await Promise.all(
    [ana, ben].map(({ api }) => api.call("POST", "/contacts", twin)),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test("the list pages by name, searches and filters, within its own business", async () => {
  const { ben } = await world.addTeam();
  const { ben: stranger } = await world.addTeam();
  const people = ["Ábel", "bea", "Carl", "Carl", "Dora"];
  for (const [index, name] of [...people.entries()].reverse()) {
    const tags = index % 2 ? ["vip"] : [];
    await ben.api.post("/contacts", { name, tags, phone: `+44740012345${index}` });
  }
  const first = await ben.api.get("/contacts?limit=3");
  const second = await ben.api.get(`/contacts?limit=3&cursor=${first.nextCursor}`);
  assert.deepEqual([...names(first), ...names(second), second.nextCursor], [...people, null]);
  assert.deepEqual(names(await ben.api.get("/contacts?q=abel")), ["Ábel"]);
  assert.deepEqual(names(await ben.api.get("/contacts?q=07400 123454")), ["Dora"]);
  assert.deepEqual(names(await ben.api.get("/contacts?q=%25")), []);
  assert.deepEqual(names(await ben.api.get("/contacts?tag=VIP")), ["bea", "Carl"]);

  const path = `/contacts/${first.items[0].id}`;
  assert.deepEqual(names(await stranger.api.get("/contacts")), []);
  for (const call of [
    ["GET", path],
    ["PATCH", path, { name: "Mine" }],
    ["GET", `${path}/conversations`],
    ["POST", `${path}/conversations`, { channel: "whatsapp" }],
  ]) {
    assert.equal((await refusal(stranger, ...call)).status, 404);
  }
});

test("a change shows live in the inbox, and the team's name for someone stays", async (t) => {
  const { ana, ben, receive } = await world.addTeam();
  const customer = newCustomer("xX_dave_Xx");
  const chat = await receive(customer, "Hello");
  await ben.send(chat, "Hi");
  const socket = await ana.connect();
  t.after(() => socket.close());
  await ben.api.patch(`/contacts/${chat.contactId}`, { name: "Dave Poole", tags: ["vip"] });
  const { conversation } = await socket.heard(
    EVENTS.conversationUpdated,
    (event) => event.conversation.contact.name === "Dave Poole",
  );
  assert.deepEqual([conversation.waitingSince, conversation.unreadCount], [null, 0]);
  assert.equal((await receive(customer, "Thanks")).contact.name, "Dave Poole");
});

test("a changed number is the one that is written to", async () => {
  const { ben, receive } = await world.addTeam();
  const customer = newCustomer("Eve");
  const { contactId } = await receive(customer, "Hello");
  await ben.api.patch(`/contacts/${contactId}`, { phone: "+44 7400 999999" });
  assert.deepEqual(await listIdentityKeys(world.app.db, contactId), []);
  assert.notEqual((await receive(customer, "Who is this?")).contactId, contactId);
});

test("Start chat reuses the WhatsApp chat, starts an email thread and reopens a web chat", async () => {
  const { ben, receive } = await world.addTeam();
  const start = (id, body) => ben.api.post(`/contacts/${id}/conversations`, body);
  const known = await receive(newCustomer("Fay"), "Hello");
  const reused = await start(known.contactId, { channel: "whatsapp" });
  assert.deepEqual([reused.id, reused.lastInboundAt], [known.id, known.lastInboundAt]);

  const { id } = await ben.api.post("/contacts", { name: "Gus", email: "gus@example.com" });
  const quote = await start(id, { channel: "email", subject: "Your\nquote" });
  assert.equal(quote.subject, "Your quote");
  assert.notEqual((await start(id, { channel: "email" })).id, quote.id);
  for (const channel of ["whatsapp", "web"]) {
    const { status } = await refusal(ben, "POST", `/contacts/${id}/conversations`, { channel });
    assert.equal(status, 409);
  }
  assert.deepEqual((await ben.api.get(`/contacts/${id}/conversations`)).items, []);
  assert.equal((await ben.view("unassigned")).length, 1);

  const visit = await receive(newCustomer("Hal", "web"), "Hello");
  await ben.act(visit, "close");
  const reopened = await start(visit.contactId, { channel: "web" });
  assert.deepEqual([reopened.id, reopened.status], [visit.id, "open"]);
  const past = await ben.api.get(`/contacts/${visit.contactId}/conversations`);
  assert.deepEqual(past.items, [await ben.chat(visit)]);
});

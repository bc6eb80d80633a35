import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { EVENTS } from "#core/events";
import { HOUR, MINUTE, toIso } from "#core/time";
import { beginRound } from "../src/services/campaigns/beginRound.js";
import { changeChats } from "../src/services/chats/work.js";
import { addContacts, campaignOf, timesSent } from "./support/campaigns.js";
import { approvedTemplate } from "./support/templates.js";
import { until } from "./support/until.js";
import { newCustomer, startWorld } from "./support/world.js";

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** A team with contacts and an approved template. */
const setUp = async (world, count, fieldsOf, templateFields) => {
  const team = await world.addTeam();
  const { api } = team.ana;
  const template = await approvedTemplate(team, templateFields);
  const contacts = await addContacts(world.app, team.business, count, fieldsOf);
  const isLike = (wanted) => (campaign) =>
    Object.entries(wanted).every(([field, value]) => campaign[field] === value) && campaign;
  return {
    ...team,
    template,
    contacts,
    confirm: (fields) => api.post("/campaigns", campaignOf(template, fields)),
    refusal: async (fields) =>
      (await api.call("POST", "/campaigns", campaignOf(template, fields))).body.error,
    once: ({ id }, wanted) => until(() => api.get(`/campaigns/${id}`).then(isLike(wanted))),
    sent: () => timesSent(team.whatsapp, contacts),
  };
};

describe("campaigns", { concurrency: true }, () => {
  let world;
  before(async () => (world = await startWorld()));
  after(() => world.close());

  it("previews each kind of audience, without those who cannot be sent to", async () => {
    const { ana, contacts } = await setUp(world, 12, (index) => ({
      tags: index < 10 ? ["vip"] : [],
      optedOut: index < 2,
      ...(index === 11 && { phone: null }),
    }));
    const [stranger] = (await setUp(world, 1)).contacts;
    const preview = (audience) => ana.api.post("/campaigns/preview", audience);
    const figures = (recipientCount, excludedCount, estimatedCost) => ({
      ...{ recipientCount, excludedCount, estimatedCost, unitPrice: 5, currency: "EUR" },
    });
    const contactIds = [contacts[0], contacts[5], contacts[5], stranger].map(({ id }) => id);
    assert.deepEqual(await preview({ audienceType: "tag", audienceTag: "VIP" }), figures(8, 2, 40));
    assert.deepEqual(await preview({ audienceType: "all" }), figures(9, 3, 45));
    assert.deepEqual(await preview({ audienceType: "picked", contactIds }), figures(1, 1, 5));
  });

  it("refuses a bad Confirm and an agent, and stores nothing", async () => {
    const { ana, ben, refusal, template } = await setUp(world, 2);
    for (const [fields, code] of [
      [{ audienceType: "tag" }, "bad_input"],
      [{ audienceType: "tag", audienceTag: "nobody" }, "no_recipients"],
      [{ variables: { body: [" "] } }, "bad_input"],
      [{ variables: { body: [`${"x".repeat(980)}{{name}}`] } }, "bad_input"],
      [{ scheduledAt: toIso(world.clock.now() - MINUTE) }, "bad_input"],
      [{ expectedCount: 1 }, "audience_grew"],
      [{ templateId: (await setUp(world, 1)).template.id }, "not_found"],
    ]) {
      assert.equal((await refusal(fields))?.code, code, JSON.stringify(fields));
    }
    for (const call of [
      ["GET", "/campaigns"],
      ["POST", "/campaigns", campaignOf(template)],
      ["POST", "/campaigns/preview", { audienceType: "all" }],
      ["GET", "/reports"],
    ]) {
      assert.equal((await ben.api.call(...call)).status, 403);
    }
    assert.deepEqual((await ana.api.get("/campaigns")).items, []);
  });

  it("sends once however often it is confirmed, by name, with live counts", async (t) => {
    const names = ["Zoë $& \n Hart", "+44 7400 500001"];
    const team = await setUp(world, 25, (index) => names[index] && { name: names[index] });
    const socket = await team.ana.connect();
    t.after(() => socket.close());
    const body = campaignOf(team.template, { nameFallback: "there" });
    const bodies = [body, body, body];
    const [first, ...others] = await Promise.all(bodies.map(team.confirm));
    others.push(await team.confirm({ ...body, clientId: undefined }));
    assert.deepEqual([...new Set(others.map(({ id }) => id))], [first.id]);
    assert.equal((await team.refusal({ ...body, nameFallback: "" })).code, "already_confirmed");

    await team.once(first, { status: "done", sent: 25, read: 25, failed: 0, estimatedCost: 125 });
    assert.deepEqual([...new Set(team.sent())], [1]);
    assert.deepEqual(team.contacts.slice(0, 2).flatMap(team.whatsapp.sentTo), [
      "Hello Zoë $& Hart, our sale starts today.",
      "Hello there, our sale starts today.",
    ]);
    const news = () => socket.events.filter(({ event }) => event === EVENTS.resourceChanged);
    await until(() => news().length > bodies.length + 1);
    assert.ok(socket.events.every(({ event }) => event !== EVENTS.messageNew));
  });

  it("never opens, reorders or answers a chat", async () => {
    const { ana, contacts, whatsapp, receive, confirm, once } = await setUp(world, 1);
    const waiting = await receive(newCustomer("Ida"), "Anyone there?");
    const closed = await ana.act(await receive(newCustomer("Jo"), "Bye"), "close");
    await once(await confirm(), { status: "done", read: 3 });
    for (const chat of [waiting, closed]) {
      const { version, lastSeq } = chat;
      assert.deepEqual({ ...(await ana.chat(chat)), version, lastSeq }, chat);
      assert.match((await ana.thread(chat))[0].body, /our sale/);
    }
    assert.equal((await ana.view("unassigned")).length, 1);
    await whatsapp.write(contacts[0], "Tell me more");
    const [answered] = await ana.view("unassigned");
    assert.equal((await ana.thread(answered)).length, 2);
  });

  it("counts refusals, and tries again those who were throttled", async () => {
    const { whatsapp, confirm, once, sent } = await setUp(world, 5);
    whatsapp.refusals.push(130429, 130429, 131026);
    whatsapp.failures.push(131049);
    await once(await confirm(), { status: "done", sent: 3, failed: 2, problem: null });
    assert.deepEqual(sent().sort(), [0, 0, 1, 1, 1]);
  });

  it("stops when the platform refuses the number, and charges only for what was tried", async () => {
    const { ana, whatsapp, confirm, once, sent } = await setUp(world, 50);
    whatsapp.refusals.push(...Array(20).fill(190));
    const ended = await once(await confirm(), { status: "failed", recipientCount: 20 });
    assert.match(ended.problem, /access token/);
    assert.equal(sum(sent()), 0);
    await until(async () => (await ana.account.get("/memberships")).items[0].channelProblems[0]);
  });
});

describe("campaigns, on a clock that only the test moves", () => {
  let world;
  let time = Date.now();
  const clock = { now: () => time, advance: (ms) => (time += ms) };
  before(async () => (world = await startWorld({ clock })));
  after(() => world.close());

  const inAnHour = () => ({ scheduledAt: toIso(time + HOUR) });
  const ticking = async (promise) => {
    const timer = setInterval(clock.advance, 50, 400);
    return promise.finally(() => clearInterval(timer));
  };

  it("is scheduled for eight, one answers Stop first: seven are sent and the cost is corrected", async () => {
    const team = await setUp(world, 8, undefined, { category: "utility" });
    const campaign = await team.confirm(inAnHour());
    assert.deepEqual([campaign.status, campaign.estimatedCost], ["scheduled", 40]);
    await team.whatsapp.write(team.contacts[0], " Stop ");
    assert.equal(sum(team.sent()), 0);
    await world.restart(() => clock.advance(HOUR));
    const corrected = { sent: 7, recipientCount: 7, excludedCount: 1, estimatedCost: 35 };
    await ticking(team.once(campaign, { status: "done", ...corrected }));
    assert.deepEqual(team.sent(), [0, 1, 1, 1, 1, 1, 1, 1]);
  });

  it("keeps its pace across campaigns, lets a reply pass, and stops when cancelled", async () => {
    const { ana, whatsapp, receive, confirm, once, sent } = await setUp(world, 100);
    const first = await confirm();
    clock.advance(1);
    const second = await confirm({ variables: ["you"] });
    await once(first, { sent: 20 });
    const customer = newCustomer("Kim");
    await ana.send(await receive(customer, "Hello"), "Hi Kim");
    await until(() => whatsapp.sentTo(customer).length === 1);
    assert.equal(sum(sent()), 20);
    clock.advance(400);
    await once(first, { sent: 40 });

    await ana.api.post(`/campaigns/${second.id}/cancel`);
    const cancelled = await ana.api.post(`/campaigns/${first.id}/cancel`);
    assert.deepEqual([cancelled.status, cancelled.estimatedCost], ["cancelled", 200]);
    const last = await confirm({
      audienceType: "picked",
      contactIds: [(await receive(customer, "Ta")).contactId],
    });
    await ticking(once(last, { status: "done" }));
    assert.equal(sum(sent()), 40);
    assert.equal((await ana.api.call("POST", `/campaigns/${last.id}/cancel`)).status, 409);
  });

  it("stops at a refusal that comes after its send was accepted", async () => {
    const { whatsapp, confirm, once, sent, contacts } = await setUp(world, 50);
    whatsapp.failures.push(...Array(20).fill(131042));
    const campaign = await confirm();
    const ended = await once(campaign, { status: "failed", recipientCount: 20, failed: 20 });
    assert.match(ended.problem, /payment method/);
    const next = await confirm({ audienceType: "picked", contactIds: [contacts[0].id] });
    await ticking(once(next, { status: "done" }));
    await once(campaign, { status: "failed", problem: ended.problem });
    assert.equal(sum(sent()), 1);
  });

  it("pauses when throttled, and withdraws what waits if it is cancelled then", async () => {
    const { ana, whatsapp, contacts, confirm, once, sent } = await setUp(world, 1);
    whatsapp.refusals.push(130429);
    const campaign = await confirm();
    await once(campaign, { problem: "WhatsApp says that this number is sending too fast." });
    await ana.api.post(`/campaigns/${campaign.id}/cancel`);
    const [chat] = (await ana.api.get(`/contacts/${contacts[0].id}/conversations`)).items;
    await ticking(until(async () => (await ana.thread(chat))[0].status === "failed"));
    await once(campaign, { status: "cancelled", failed: 0, estimatedCost: 0 });
    assert.deepEqual(sent(), [0]);
  });

  it("flags a round that a crash cut off, and sends only the rest", async () => {
    const { confirm, once, sent } = await setUp(world, 23);
    const campaign = await confirm(inAnHour());
    await world.restart(async () => {
      clock.advance(HOUR);
      await changeChats(world.app, (work) => beginRound(work, campaign));
      clock.advance(MINUTE);
    });
    await ticking(once(campaign, { status: "done", sent: 3, failed: 20, unconfirmed: 20 }));
    assert.equal(sum(sent()), 3);
  });

  it("fails with the reason if its template is paused before it starts", async () => {
    const { whatsapp, template, confirm, once, sent } = await setUp(world, 2);
    const campaign = await confirm(inAnHour());
    await whatsapp.templates.review(template.externalId, "PAUSED");
    clock.advance(HOUR);
    const { problem } = await once(campaign, { status: "failed", estimatedCost: 0 });
    assert.match(problem, /Only an approved template/);
    assert.deepEqual(sent(), [0, 0]);
  });
});

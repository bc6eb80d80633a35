import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import fc from "fast-check";
import { HOUR } from "#core/time";
import { reportStatuses } from "../src/services/chats/statuses.js";
import { campaignOf } from "./support/campaigns.js";
import { approvedTemplate } from "./support/templates.js";
import { until } from "./support/until.js";
import { newCustomer, startWorld } from "./support/world.js";

const ZONE = "Pacific/Auckland";
const NOTHING = { sent: 0, read: 0, received: 0 };

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const dayOf = (time) => new Date(time).toLocaleDateString("sv", { timeZone: ZONE });

const recount = (messages) => {
  const count = (direction, ...statuses) =>
    messages.filter((one) => one.direction === direction && statuses.includes(one.status)).length;
  return {
    sent: count("out", "sent", "delivered", "read"),
    read: count("out", "read"),
    received: count("in", "delivered"),
  };
};

test("a quiet business has zeros for each day, up to today in its own zone", async () => {
  world.clock.set("2031-04-06T13:00:00Z");
  const { ana } = await world.addTeam({ timezone: ZONE });
  const { items, totals } = await ana.api.get("/reports?days=14");
  assert.deepEqual(
    [items.length, items[0], items.at(-1).day, totals],
    [14, { day: "2031-03-25", ...NOTHING }, "2031-04-07", NOTHING],
  );
  assert.equal((await ana.api.call("GET", "/reports?days=9")).status, 400);
});

test("each day and the totals equal a recount of the messages after random traffic", async () => {
  // The traffic crosses the business's midnight, and its clock change.
  world.clock.set("2031-04-05T03:00:00Z");
  const team = await world.addTeam({ timezone: ZONE });
  const { ana, business, whatsapp } = team;
  whatsapp.statuses = [];
  const customers = ["whatsapp", "whatsapp", "web"].map((channel) => newCustomer("Lou", channel));
  const chats = [];
  for (const customer of customers) chats.push(await team.receive(customer, "Hello"));
  const everything = async () => (await Promise.all(chats.map(ana.thread))).flat();
  const settled = () => until(async () => (await everything()).every((m) => m.status !== "queued"));
  const template = await approvedTemplate(team);
  const campaign = await ana.api.post("/campaigns", campaignOf(template));
  await until(async () => (await ana.api.get(`/campaigns/${campaign.id}`)).sent === 2);

  const report = (status) => async (who, luck) => {
    const sent = (await ana.thread(chats[who])).filter(({ direction }) => direction === "out");
    const messageId = sent[luck % sent.length]?.id;
    if (messageId) await reportStatuses(world.app, business.id, [{ messageId, status }]);
  };
  const STEPS = {
    // Some ids come twice, as repeated webhooks do.
    write: (who, luck) => team.receive(customers[who], "Hi", { externalId: `${who}.${luck}` }),
    reply: (who) =>
      ana.send(chats[who], "", { templateId: template.id, variables: ["Lou"] }).then(settled),
    note: (who) => ana.send(chats[who], "A note", { direction: "note" }),
    takeOver: (who) => ana.act(chats[who], "take-over"),
    wait: () => world.clock.advance(2 * HOUR),
    delivered: report("delivered"),
    read: report("read"),
    failed: report("failed"),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(2), fc.nat(12));
  for (const [name, ...facts] of fc.sample(fc.noBias(step), { seed: 11, numRuns: 120 })) {
    await STEPS[name](...facts);
  }

  const messages = await everything();
  const { items, totals } = await ana.api.get("/reports?days=7");
  assert.deepEqual(totals, recount(messages));
  for (const { day, ...figures } of items) {
    assert.deepEqual(figures, recount(messages.filter((m) => dayOf(m.createdAt) === day)), day);
  }
  assert.ok(items.filter(({ sent, read, received }) => sent && read && received).length > 1);
});

import assert from "node:assert/strict";
import { after, before, it } from "node:test";
import { HOUR, SECOND, toIso } from "#core/time";
import { ingest } from "./support/ingest.js";
import { newCustomer, startWorld } from "./support/world.js";

let world, team;
before(async () => {
  world = await startWorld();
  team = await world.addTeam();
  const phone = "+447911123456";
  const zoe = { name: "Zoë Sørensen", channel: "whatsapp", keys: ["wa:447911123456"] };
  await team.receive({ ...zoe, phone, phones: [phone] }, "Hello");
  await team.receive(newCustomer("Marc"), "La RÉPARATION du vélo est-elle prête ?");
  await team.receive(newCustomer("Yuki"), "自転車の修理はいつ終わりますか");
  await (await world.addTeam()).receive(newCustomer("Zoe Elsewhere"), "réparation 修理");
});
after(() => world.close());

const search = (fields) => team.ana.api.get(`/conversations?${new URLSearchParams(fields)}`);

const assertFinds = async (names, queries) => {
  for (const q of queries) {
    const found = (await search({ q })).items.map(({ contact }) => contact.name);
    assert.deepEqual(found, names, q);
  }
};

it("ignores case and accents, within the member's own business", async () => {
  await assertFinds(["Zoë Sørensen"], ["zoe", "SORENSEN zoë"]);
  await assertFinds(["Marc"], ["reparation", "répa", "velo prete"]);
});

it("finds a phone number as people type it", () =>
  assertFinds(
    ["Zoë Sørensen"],
    ["+44 7911 123456", "07911 123456", "0044 7911-123-456", "+44 (0)7911 123456", "3456"],
  ));

it("finds words in scripts without spaces", () =>
  assertFinds(["Yuki"], ["修理", "自転車", "車", "終わり"]));

it("treats pattern and query syntax as plain text", () =>
  assertFinds([], ["%", "_", "\\", "'", "!x & (y:*"]));

it("finds nothing for the lone accent that a dead key types", async () => {
  await assertFinds([], ["´", "¨", "˜ ´"]);
  assert.deepEqual((await team.ana.api.get(`/contacts?q=${encodeURIComponent("´")}`)).items, []);
});

it("pages through contacts, then messages, showing each chat once", async () => {
  const named = [];
  const mentioning = [];
  for (let index = 0; index < 3; index++) {
    world.clock.advance(1000);
    named.unshift((await team.receive(newCustomer(`Tandem Club ${index}`), "A tandem?")).id);
  }
  const riders = ["Ida", "Joe", "Kim", "Lou"].map((name) => newCustomer(name));
  for (const rider of riders) await team.receive(rider, "Do you rent a tandem?");
  for (const rider of riders) {
    world.clock.advance(1000);
    mentioning.unshift((await team.receive(rider, "The red tandem, please")).id);
  }

  for (const limit of [1, 2, 3, 40]) {
    const found = [];
    let cursor = "";
    do {
      const page = await search({ q: "tandem", limit, cursor });
      found.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor && found.length < 20);
    assert.deepEqual(
      found.map(({ id }) => id),
      [...named, ...mentioning],
    );
    assert.equal(found.at(-1).match.snippet, "The red tandem, please");
  }
});

it("pages newest first through every status when a name matches very many contacts", async () => {
  const { ana, business } = await world.addTeam();
  const arrivals = Array.from({ length: 1100 }, (_, index) => {
    const { channel, ...sender } = newCustomer(index % 50 === 0 ? "Other" : `Sam ${index}`);
    const sentAt = toIso(Date.now() - HOUR - index * SECOND);
    return { channel, sender, sentAt, message: { externalId: `many.${index}`, body: "Hi" } };
  });
  await ingest(world.app, business.id, arrivals);
  const [, closed, snoozed, taken] = await ana.view("unassigned");
  await ana.act(closed, "close");
  await ana.act(snoozed, "snooze", { snoozeUntil: toIso(Date.now() + HOUR) });
  await ana.act(taken, "take-over");

  const names = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await ana.api.get(`/conversations?q=sam&limit=100${cursor}`);
    names.push(...page.items.map(({ contact }) => contact.name));
    cursor = page.nextCursor && `&cursor=${page.nextCursor}`;
  }
  const everySam = arrivals.map(({ sender }) => sender.name).filter((name) => name !== "Other");
  assert.deepEqual(names, everySam);
});

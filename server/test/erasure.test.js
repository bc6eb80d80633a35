import assert from "node:assert/strict";
import fs from "node:fs/promises";
import { after, before, it } from "node:test";
import { EVENTS } from "#core/events";
import { HOUR, SECOND, toIso } from "#core/time";
import { erasePerson } from "../src/services/contactFiles/erase.js";
import { addContacts, campaignOf, timesSent } from "./support/campaigns.js";
import { approvedTemplate } from "./support/templates.js";
import { until } from "./support/until.js";
import { newVisitor } from "./support/visitor.js";
import { newCustomer, startWorld } from "./support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const assertInNoTable = async (trace, apartFrom) => {
  for (const { name, schema } of await world.app.db.introspection.getTables()) {
    if (schema !== "public" || ["socket_io_attachments", apartFrom].includes(name)) continue;
    const rows = await world.app.db.selectFrom(name).selectAll().execute();
    assert.ok(!JSON.stringify(rows).includes(trace), name);
  }
};

it("erases a person from every table and from storage, and nobody else", async (t) => {
  const { ana, business, receive } = await world.addTeam();
  const other = await receive(newCustomer("Stays"), "Hello");
  const visitor = await newVisitor(world, business);
  await visitor.say("erase-me");
  await visitor.upload(new File(["erase-me"], "erase-me.txt"));
  const details = { name: "erase-me", email: "erase-me@example.com", message: "erase-me" };
  await visitor.post("enquiries", details);
  await visitor.submitForm({ ...details, subject: "Again" });
  const { id: fileId } = await world.app.db
    .selectFrom("files")
    .select("id")
    .where("businessId", "=", business.id)
    .executeTakeFirst();
  const [socket, tab] = [await ana.connect(), await visitor.openTab(t)];
  t.after(() => socket.close());

  const erase = (person, { id } = business) => erasePerson(world.app, { businessId: id, person });
  await assert.rejects(erase(other.contactId, (await world.addTeam()).business), /not found/);
  assert.deepEqual(await erase("Erase-Me@example.com"), {
    contacts: 2,
    conversations: 3,
    files: 1,
  });
  assert.equal((await socket.heard(EVENTS.contactsErased)).ids.length, 5);
  await until(() => tab.frames.some(({ event }) => event === "erased"));
  await assertInNoTable("erase-me");
  const stored = await fs.readdir(world.app.config.dataDir, { recursive: true });
  assert.ok(!stored.some((name) => name.includes(fileId)));

  assert.deepEqual(
    (await ana.view("waiting")).map(({ id }) => id),
    [other.id],
  );
  world.clock.advance(SECOND);
  assert.equal((await erase(other.contact.phone)).contacts, 1);

  const removals = (query) => ana.api.get(`/contacts/removals?${query}`);
  const { items, nextCursor } = await removals("limit=1");
  assert.deepEqual(items[0].fileIds, [fileId]);
  for (const query of [`cursor=${nextCursor}`, `since=${items[0].removedAt}`]) {
    assert.deepEqual(
      (await removals(query)).items.map(({ ids }) => ids),
      [[other.contactId, other.id]],
    );
  }
});

it("takes a person out of a scheduled campaign, which corrects its cost", async () => {
  const team = await world.addTeam();
  const { ana, business, whatsapp } = team;
  const contacts = await addContacts(world.app, business, 2);
  const fields = {
    audienceType: "picked",
    contactIds: contacts.map(({ id }) => id),
    scheduledAt: toIso(world.clock.now() + HOUR),
  };
  const { id } = await ana.api.post("/campaigns", campaignOf(await approvedTemplate(team), fields));
  await erasePerson(world.app, { businessId: business.id, person: contacts[0].id });
  await assertInNoTable(contacts[0].id, "contact_removals");

  world.clock.advance(HOUR + SECOND);
  await until(async () => (await ana.api.get(`/campaigns/${id}`)).status === "done");
  assert.equal((await ana.api.get(`/campaigns/${id}`)).estimatedCost, 5);
  assert.deepEqual(timesSent(whatsapp, contacts), [0, 1]);
});

import assert from "node:assert/strict";
import { after, before, it } from "node:test";
import { LIMITS } from "#core/limits";
import { findMessagesByIds } from "../src/repositories/messages.js";
import { asText, ODD_VALUES, pathsIn, takeErrors, withPart } from "./support/oddValues.js";
import { approvedTemplate } from "./support/templates.js";
import { textMessage, webhookShapes } from "./support/webhookShapes.js";
import { newCustomer, startWorld } from "./support/world.js";

let world, team, line, shapes;

before(async () => {
  world = await startWorld();
  team = await world.addTeam();
  line = team.whatsapp;
  line.statuses = [];
  const inboundId = await line.write(newCustomer("Sam"), "Hello");
  shapes = webhookShapes(line, {
    inboundId,
    mediaId: line.keepMedia({ mime: "text/plain", bytes: Buffer.from("A file") }),
    reply: await team.ana.send((await team.ana.view("unassigned"))[0], "Hello Sam"),
    template: await approvedTemplate(team),
  });
});
after(() => world.close());

const findStored = (messages) =>
  findMessagesByIds(world.app.db, team.business.id, { externalIds: messages.map(({ id }) => id) });

/** An entry for each odd value at `path`, and `good` messages in a last entry or the same lists. */
const spoil = (make, path) => {
  const entries = ODD_VALUES.map((odd) => withPart(make(), path, odd));
  const [, , , list, item, , deeper] = path;
  const sharesList = ["messages", "contacts"].includes(list) && item && !deeper;
  const hosts = [line.entry({ messages: [] }), ...(sharesList ? entries : [])];
  const good = hosts.map(({ changes }) => {
    const message = textMessage("A good one");
    changes[0].value.messages.push(message);
    return message;
  });
  return { entries: [...entries, hosts[0]], good };
};

it("accepts odd values in every webhook field, and keeps the messages beside them", async (t) => {
  const faults = [];
  const total = { fields: 0, good: 0, stored: 0 };
  for (const [name, make, from] of shapes) {
    const own = from.reduce((part, key) => part[key], make());
    for (const path of pathsIn(own, from)) {
      const { entries, good } = spoil(make, path);
      const status = await line.post(...entries);
      const { length: stored } = await findStored(good);
      if (status !== 200 || stored < good.length) {
        faults.push(`${name} ${path.join(".")}: ${status}, ${stored} of ${good.length} stored`);
      }
      total.fields++;
      total.good += good.length;
      total.stored += stored;
    }
  }
  t.diagnostic(JSON.stringify(total));
  assert.deepEqual(faults, []);
  assert.deepEqual(takeErrors(world), []);
  for (const chat of await team.ana.view("unassigned")) await team.ana.thread(chat);
});

it("stores the longest text whole, however many different words it has", async () => {
  const words = Array.from({ length: 400_000 }, (_, index) => `w${index.toString(36)}`);
  const message = textMessage(words.join(" "));
  assert.equal(await line.post(line.entry({ messages: [message] })), 200);
  const [stored] = await findStored([message]);
  assert.ok(stored.body === message.text.body);
});

it("answers a signed body of any shape without failing, and refuses one past the limit", async () => {
  for (const odd of ODD_VALUES) {
    assert.ok([200, 400].includes(await line.postBody(asText(odd))));
    assert.equal(await line.postBody(JSON.stringify({ entry: odd })), 200);
  }
  const { statusCode } = await world.http().inject({
    method: "POST",
    url: "/webhooks/whatsapp",
    payload: " ".repeat(LIMITS.webhookBytes + 1),
  });
  assert.equal(statusCode, 413);
  assert.deepEqual(takeErrors(world), []);
});

import assert from "node:assert/strict";
import { it } from "node:test";
import { startMail } from "../../simulator/src/mail.js";
import { until } from "./support/until.js";
import { startWorld } from "./support/world.js";

it("the demo's mail page shows the team's reply, and answers it in the same chat", async (t) => {
  const world = await startWorld();
  const { business, ana } = await world.addTeam();
  const mail = await startMail(world.app, [business]);
  t.after(() => Promise.all([world.close(), mail.close()]));
  const write = (text) => {
    const body = new URLSearchParams({ to: "hello@harbor-bikes.example", subject: "Bell", text });
    return fetch(mail.url, { method: "POST", body });
  };

  await write("In stock?");
  const [chat] = await ana.view("waiting");
  await ana.send(chat, "Yes <3");
  await until(async () => (await (await fetch(`${mail.url}/sent`)).text()).includes("Yes &lt;3"));
  await write("Great");
  assert.deepEqual(
    (await ana.thread(chat)).map(({ body }) => body),
    ["Great", "Yes <3", "In stock?"],
  );
});

import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, it } from "node:test";
import { HOUR, MINUTE } from "#core/time";
import { approvedTemplate, pendingTemplate } from "./support/templates.js";
import { until } from "./support/until.js";
import { whatsappChat } from "./support/whatsappChat.js";
import { newCustomer, startWorld } from "./support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const ORDER = {
  name: "order_ready",
  category: "utility",
  language: "en_GB",
  header: "Order {{1}}",
  body: "Hello {{1}}, your {{2}} is ready to collect.",
  footer: "Harbor Bikes",
  buttons: [
    { label: "Opening hours", url: "https://shop.example/hours" },
    { label: "See order", url: "https://shop.example/orders/{{1}}" },
  ],
  examples: { header: ["1042"], body: ["Sam", "bike"], links: ["1042"] },
};

const teamWithChat = async () => {
  const team = await whatsappChat(world);
  const trySend = ({ id: templateId }, variables) =>
    team.ben.api.call("POST", `/conversations/${team.chat.id}/messages`, {
      clientId: randomUUID(),
      templateId,
      variables,
    });
  const received = () => until(() => team.handset()[1]);
  return { ...team, trySend, received };
};

const reread = ({ ana }, { id }) => ana.api.get(`/templates/${id}`);

describe("sending a template", () => {
  it("fills header, body and link outside the window, and refuses a blank first", async () => {
    const team = await teamWithChat();
    const template = await approvedTemplate(team, ORDER);
    world.clock.advance(25 * HOUR);
    const variables = { header: ["77"], body: ["Inês", "$& {{1}}"], links: ["77 b"] };

    const blank = await team.trySend(template, { ...variables, links: [" "] });
    assert.deepEqual(
      [blank.status, blank.body.error.message],
      [400, "variables.links.0: Fill this in."],
    );
    const { body: message } = await team.trySend(template, variables);
    assert.equal(message.body, "Hello Inês, your $& {{1}} is ready to collect.");
    assert.deepEqual(message.details, {
      templateName: template.name,
      header: "Order 77",
      footer: "Harbor Bikes",
    });
    const { text, links } = await team.received();
    assert.equal(text, `Order 77\n${message.body}\nHarbor Bikes`);
    assert.deepEqual(links, ["https://shop.example/hours", "https://shop.example/orders/77%20b"]);
    assert.equal(team.whatsapp.sentTo(team.customer).length, 1);
    const freeText = { clientId: randomUUID(), body: "Hi" };
    const path = `/conversations/${team.chat.id}/messages`;
    assert.equal((await team.ben.api.call("POST", path, freeText)).status, 409);
  });

  it("gives an authentication code to both the body and the button", async () => {
    const team = await teamWithChat();
    const options = { expiryMinutes: 5 };
    const template = await approvedTemplate(team, { category: "authentication", options });
    assert.equal((await team.trySend(template, ["1".repeat(16)])).status, 400);
    await team.trySend(template, ["482913"]);
    const { text, links } = await team.received();
    assert.match(text, /482913.*verification code.*\n.*5 minutes/);
    assert.match(links[0], /otp482913$/);
  });

  it("refuses one that is pending, paused, another business's, or unwanted marketing", async () => {
    const team = await teamWithChat();
    const refusal = async (template) => (await team.trySend(template, ["Sam"])).body.error;
    assert.equal((await refusal(await pendingTemplate(team))).code, "template_not_approved");
    assert.equal((await refusal(await approvedTemplate(await world.addTeam()))).code, "not_found");

    const template = await approvedTemplate(team);
    const pause = { other_info: { description: "Customers blocked it." } };
    await team.whatsapp.templates.review(template.externalId, "PAUSED", pause);
    assert.match((await refusal(template)).message, /Customers blocked it/);
    await team.whatsapp.templates.review(template.externalId, "REINSTATED");
    await team.whatsapp.write(team.customer, "STOP");
    assert.equal((await refusal(template)).code, "opted_out");
    assert.equal(await refusal(await approvedTemplate(team, { category: "utility" })), null);
  });

  it("is ordinary text in a website chat", async () => {
    const team = await world.addTeam();
    const { id: templateId } = await approvedTemplate(team, { footer: "Bye" });
    const chat = await team.receive(newCustomer("Vi", "web"), "Hi");
    const { kind, body } = await team.ben.send(chat, "", { templateId, variables: ["Vi"] });
    assert.deepEqual([kind, body], ["text", "Hello Vi, our sale starts today.\n\nBye"]);
  });
});

describe("writing templates", () => {
  it("is for admins, and agents list only the approved", async () => {
    const team = await world.addTeam();
    const [approved, pending] = [await approvedTemplate(team), await pendingTemplate(team)];
    assert.deepEqual((await team.ben.api.get("/templates")).items, [approved]);
    for (const [method, path] of [
      ["POST", "/templates"],
      ["POST", "/templates/sync"],
      ["POST", `/templates/${pending.id}/submit`],
      ["PUT", `/templates/${pending.id}`],
      ["DELETE", `/templates/${pending.id}`],
    ]) {
      assert.equal((await team.ben.api.call(method, path, ORDER)).status, 403, path);
    }
  });

  it("keeps a name unique in each language, and locks what was submitted", async () => {
    const team = await world.addTeam();
    const { api } = team.ana;
    const { id } = await pendingTemplate(team, ORDER);
    assert.equal((await api.call("POST", "/templates", ORDER)).body.error.code, "name_taken");
    assert.equal((await api.call("PUT", `/templates/${id}`, ORDER)).status, 409);
    assert.equal((await api.call("DELETE", `/templates/${id}`)).status, 409);
    await api.post(`/templates/${id}/submit`);
    assert.equal(team.whatsapp.templates.all.length, 1);

    const french = await api.post("/templates", { ...ORDER, language: "fr" });
    assert.equal((await api.call("PUT", `/templates/${french.id}`, ORDER)).status, 409);
    await api.delete(`/templates/${french.id}`);
    assert.equal((await api.get("/templates")).items.length, 1);
  });

  it("shows a rejection's reason, and submits the edited template again", async () => {
    const team = await world.addTeam();
    const { id, externalId } = await pendingTemplate(team, ORDER);
    await team.whatsapp.templates.review(externalId, "REJECTED", {
      reason: "INVALID_FORMAT",
      rejection_info: { reason: "Too vague.", recommendation: "Say what is ready." },
    });
    await team.ana.api.post("/templates/sync");
    const { status, rejectedReason } = await reread(team, { id });
    assert.equal(status, "rejected");
    assert.match(rejectedReason, /INVALID_FORMAT.*Too vague\. Say what is ready\./);

    const body = "Hello {{1}}, your repaired {{2}} is ready.";
    await team.ana.api.put(`/templates/${id}`, { ...ORDER, body });
    await team.ana.api.post("/templates/sync");
    const again = await team.ana.api.post(`/templates/${id}/submit`);
    assert.deepEqual([again.status, again.rejectedReason], ["pending", null]);
    assert.equal(team.whatsapp.templates.withId(externalId).components[1].text, body);
  });

  it("stays a draft, with the platform's words, if the platform refuses it", async () => {
    const team = await world.addTeam();
    const draft = await team.ana.api.post("/templates", ORDER);
    team.whatsapp.templates.keep({ name: ORDER.name, language: ORDER.language, components: [] });
    const { status, body } = await team.ana.api.call("POST", `/templates/${draft.id}/submit`);
    assert.equal(status, 409);
    assert.match(body.error.message, /already content in this language/);
    assert.equal((await reread(team, draft)).status, "draft");
  });

  it("ignores a verdict that is older than the one it has", async () => {
    const team = await world.addTeam();
    const template = await approvedTemplate(team);
    world.clock.advance(-MINUTE);
    await team.whatsapp.templates.review(template.externalId, "PENDING");
    world.clock.advance(MINUTE);
    assert.equal((await reread(team, template)).status, "approved");
  });
});

describe("the account's own templates", () => {
  const body = (text) => ({ type: "BODY", text });

  it("are pulled in page by page, and disabled once deleted there", async () => {
    const { ana, whatsapp } = await world.addTeam();
    for (let n = 0; n < 60; n++)
      whatsapp.templates.keep({ name: `t${n}`, components: [body("Hi")] });
    assert.equal((await ana.api.post("/templates/sync")).items.length, 60);
    whatsapp.templates.all.shift();
    const { items } = await ana.api.post("/templates/sync");
    const changed = items.filter(({ status, revision }) => status !== "approved" || revision > 0);
    assert.deepEqual(
      changed.map(({ name, status }) => [name, status]),
      [["t0", "disabled"]],
    );
  });

  it("arrive with their webhook, and send with named variables", async () => {
    const team = await teamWithChat();
    const buttons = [
      { type: "QUICK_REPLY", text: "Thanks" },
      { type: "URL", text: "Track", url: "https://shop.example/t/{{1}}" },
    ];
    const components = [
      body("Hi {{first_name}}, it left {{depot}}."),
      { type: "BUTTONS", buttons },
    ];
    const { id } = team.whatsapp.templates.keep({ name: "shipped", components });
    await team.whatsapp.templates.review(id, "APPROVED");
    const template = await until(async () => (await team.ben.api.get("/templates")).items[0]);
    await team.trySend(template, { body: ["Inês", "Porto"], links: ["9"] });
    const { text, links } = await team.received();
    assert.deepEqual([text, links], ["Hi Inês, it left Porto.", ["https://shop.example/t/9"]]);
  });

  it("cannot be sent if they need a part that this inbox cannot fill", async () => {
    const team = await teamWithChat();
    const components = [{ type: "HEADER", format: "IMAGE" }, body("Look")];
    team.whatsapp.templates.keep({ name: "poster", components });
    const [template] = (await team.ana.api.post("/templates/sync")).items;
    assert.match((await team.trySend(template)).body.error.message, /image header/);
  });
});

import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { DAY, MINUTE, toIso } from "#core/time";
import { markChannel } from "../server/src/services/connections.js";
import { addBusiness, addMember, changeMember, removeMember } from "../server/src/services/team.js";
import { until } from "../server/test/support/until.js";
import { newCustomer } from "../server/test/support/world.js";
import { accessibilityProblems, skip } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const button = (within, name) => within.getByRole("button", { name: new RegExp(`^${name}`) });
const card = (page, name) => page.getByRole("group", { name, exact: true });
const title = (page, name) => page.getByRole("heading", { name, exact: true });
const tab = (page, name) => page.getByRole("tab", { name: new RegExp(`${name}$`) });

const switchTo = async (page, name) => {
  await button(page, "Others").click();
  await button(card(page, name), name).click();
  await title(page, name).waitFor();
};

/** Everything that the browser has stored for the app. */
const storedText = async (page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

describe("the switcher", { skip }, () => {
  const stage = setStage();
  const ago = (ms) => ({ sentAt: toIso(stage.world.clock.now() - ms) });

  /** Ana is the admin of A, Harbor Bikes, and an agent in B, Luna Dental. */
  const twoBusinesses = async () => {
    const a = await stage.world.addTeam();
    const b = await stage.world.addTeam({ name: "Luna Dental" });
    const anaInB = await stage.world.join(b.business, "Ana Martins", "agent", a.ana.email);
    return { a, b, anaInB, inB: { businessId: b.business.id, email: a.ana.email } };
  };

  it("counts B live while I stay in A, marks it, and opens its most urgent chat in one tap", async () => {
    const { a, b } = await twoBusinesses();
    await a.receive(newCustomer("Lena Fischer"), "Is the frame in?", ago(3 * MINUTE));
    const page = await stage.open(a.ana, { colorScheme: "dark" });
    await title(page, "Harbor Bikes").waitFor();

    await b.receive(newCustomer("Inês Carvalho"), "Can I move Thursday?", ago(40 * MINUTE));
    const taken = await b.receive(newCustomer("Rui Costa"), "Are you open?");
    await button(page, "Others 2 unread").click();
    await b.ana.act(taken, "take-over");
    const luna = card(page, "Luna Dental");
    await luna.getByLabel("1 unread").waitFor();
    await luna.getByText("Needs you first").waitFor();
    assert.deepEqual(await accessibilityProblems(page), []);

    await button(luna, "2 waiting · longest 4\\d m").click();
    await page.waitForURL(`**/b/${b.business.id}/chat/*`);
    await page.getByText("Can I move Thursday?").filter({ visible: true }).waitFor();
    await button(page, "Back").click();
    await title(page, "Luna Dental").waitFor();
    assert.deepEqual(page.problems, []);
  });

  it("puts a closing window first, shows a broken channel, and mutes without losing the count", async () => {
    const { a, b, anaInB } = await twoBusinesses();
    await b.receive(newCustomer("Visitor", "web"), "Hello?", ago(2 * DAY));
    const closing = await b.receive(newCustomer("Inês"), "Hello?", ago(DAY - 30 * MINUTE));
    const page = await stage.open(a.ana, { colorScheme: "light" });
    await button(page, "Others").click();
    const luna = card(page, "Luna Dental");
    await markChannel(stage.world.app, b.business.id, "whatsapp", "The token was refused.");
    await luna.getByText("WhatsApp is not working. The token was refused.").waitFor();

    await luna.getByRole("switch").click();
    await until(async () => !(await anaInB.account.get("/memberships")).items[1].notifyEnabled);
    await luna.getByLabel("2 unread").waitFor();
    assert.deepEqual(await accessibilityProblems(page), []);
    await luna.getByText(/Window closes in \d+ m/).click();
    await page.waitForURL(`**/chat/${closing.id}`);
  });

  it("stays in the business that I switched to when the page is reloaded", async () => {
    const { a, b } = await twoBusinesses();
    const page = await stage.open(a.ana, { path: `/b/${a.business.id}/inbox` });
    for (const { business } of [b, a]) {
      await switchTo(page, business.name);
      await page.waitForURL(`**/b/${business.id}/inbox`);
      await page.reload();
      await title(page, business.name).waitFor();
    }
  });

  it("never shows A's slow answer in B, keeps each one's view, and reopens in B", async () => {
    const { a, b } = await twoBusinesses();
    await a.receive(newCustomer("Lena Fischer"), "Is the frame in?");
    await b.receive(newCustomer("Inês Carvalho"), "Can I move Thursday?");
    const page = await stage.open(a.ana, { serviceWorkers: "block" });
    const held = [];
    const slowList = new RegExp(`${a.business.id}/conversations\\?.*view=waiting`);
    await page.route(slowList, (route) => held.push(route));
    await page.reload();
    await tab(page, "Waiting").click();
    await until(() => held.length > 0);

    await switchTo(page, "Luna Dental");
    await tab(page, "Unassigned").click();
    await button(page, "Inês Carvalho").waitFor();
    await Promise.allSettled(held.map((route) => route.continue()));
    await page.unroute(slowList);
    await b.receive(newCustomer("Rui Costa"), "Are you open?");
    await button(page, "Rui Costa").waitFor();
    assert.equal(await page.getByText("Lena Fischer").filter({ visible: true }).count(), 0);

    await page.goto(stage.world.url);
    await button(page, "Inês Carvalho").waitFor();
    await switchTo(page, "Harbor Bikes");
    await page.getByRole("tab", { name: /Waiting$/, selected: true }).waitFor();
    await button(page, "Lena Fischer").waitFor();
  });

  it("goes back to a list as it was left, up to date, and out of reach meanwhile", async () => {
    const { a, b } = await twoBusinesses();
    const chats = [];
    for (let n = 0; n < 20; n++) chats.push(await a.receive(newCustomer(`Guest ${n}.`), "Hello"));
    await b.receive(newCustomer("Inês Carvalho"), "Can I move Thursday?");
    const page = await stage.open(a.ana);
    await tab(page, "Unassigned").click();
    await button(page, "Guest 19").hover();
    await page.mouse.wheel(0, 600);
    const topOfTenth = async () => (await button(page, "Guest 10").boundingBox()).y;
    await until(async () => (await topOfTenth()) < 600);

    await tab(page, "Closed").click();
    await a.ben.act(chats[11], "close");
    await button(page, "Guest 11").waitFor();
    await tab(page, "Unassigned").click();
    await button(page, "Guest 10").waitFor();
    assert.equal(await button(page, "Guest 11").count(), 0);

    await switchTo(page, "Luna Dental");
    await page.getByRole("dialog").waitFor({ state: "detached" });
    await a.ben.act(chats[9], "close");
    for (let presses = 0; presses < 25; presses++) {
      await page.keyboard.press("Tab");
      assert.doesNotMatch(await page.evaluate(() => document.activeElement.innerText), /^Guest/m);
    }
    assert.deepEqual(await accessibilityProblems(page), []);
    await switchTo(page, "Harbor Bikes");
    await button(page, "Guest 9").waitFor({ state: "detached" });
    assert.ok((await topOfTenth()) < 600);
    assert.deepEqual(page.problems, []);
  });

  it("follows a role, wipes a lost business, and lists gained ones with a search", async () => {
    const { a, b, inB } = await twoBusinesses();
    const { app } = stage.world;
    const chat = await b.receive(newCustomer("Inês Carvalho"), "Can I move Thursday?");
    const page = await stage.open(a.ana, { path: `/b/${b.business.id}/chat/${chat.id}` });
    await page.getByRole("textbox").filter({ visible: true }).fill("Half a thought");
    await until(async () => (await storedText(page)).includes("Half a thought"));
    await button(page, "Back").click();
    await title(page, "Luna Dental").waitFor();
    assert.equal(await tab(page, "Manage").count(), 0);
    await changeMember(app, inB, { role: "admin" });
    await tab(page, "Manage").waitFor();

    await removeMember(app, inB);
    await page.getByText("You are no longer a member of Luna Dental.").waitFor();
    await title(page, "Harbor Bikes").waitFor();
    await until(async () => !/Half a thought|Carvalho|Thursday/.test(await storedText(page)));
    assert.equal(await page.getByText("Carvalho").count(), 0);

    for (const name of ["Casa Verde", "Café Zoë", "Dune Surf", "Elm Vets", "Fig Deli"]) {
      const fields = { name, timezone: "UTC", currency: "EUR", pricePerTemplateMsg: 5 };
      const { id: businessId } = await addBusiness(app, fields);
      await addMember(app, { businessId, email: a.ana.email, name: "Ana", role: "agent" });
    }
    await button(page, "Others").click();
    await page.getByLabel("Search businesses").fill("CAFE zoe");
    await until(async () => (await page.getByRole("dialog").getByRole("group").count()) === 1);
    await button(card(page, "Café Zoë"), "Café Zoë").click();
    await title(page, "Café Zoë").waitFor();
    assert.deepEqual(page.problems, []);
  });
});

import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { HOUR } from "#core/time";
import { removeMember } from "../server/src/services/team.js";
import { newCustomer } from "../server/test/support/world.js";
import { accessibilityProblems, skip } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const tab = (page, name) => page.getByRole("tab", { name, exact: true });
const row = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}`) });

describe("the inbox", { skip }, () => {
  const stage = setStage();

  it("moves rows and counts live, also after the access token has expired", async () => {
    const { ana, receive } = await stage.world.addTeam();
    const page = await stage.open(ana);
    await tab(page, "0 Waiting").click();
    stage.world.clock.advance(HOUR);
    const chat = await receive(newCustomer("Lena Fischer"), "Is the blue frame in?");
    await row(page, "Lena Fischer").getByText("Open · 23 h left").waitFor();
    await tab(page, "1 Waiting").waitFor();

    await ana.act(chat, "close");
    await row(page, "Lena Fischer").waitFor({ state: "detached" });
    await tab(page, "1 Closed").click();
    await row(page, "Lena Fischer").waitFor();
    assert.deepEqual(page.problems, []);
  });

  it("switches business, and reopens signed in to the last one used", async () => {
    const { ana } = await stage.world.addTeam();
    const luna = await stage.world.addTeam({ name: "Luna Dental" });
    await stage.world.join(luna.business, "Ana Martins", "agent", ana.email);
    await luna.receive(newCustomer("Inês Carvalho"), "Can I move Thursday?");
    const page = await stage.open(ana);
    await row(page, "Harbor Bikes").click();
    await row(page, "Luna Dental").click();
    await tab(page, "1 Unassigned").click();
    await page.waitForFunction(() => JSON.stringify({ ...localStorage }).includes("unassigned"));

    await page.goto(stage.world.url);
    await row(page, "Inês Carvalho").waitFor();
    assert.deepEqual(await accessibilityProblems(page), []);
  });

  it("says so when the account has no business", async () => {
    const { business, ben } = await stage.world.addTeam();
    await removeMember(stage.world.app, { businessId: business.id, email: ben.email });
    const page = await stage.open(ben);
    await page.getByText("No business linked to this account").waitFor();
    await page.getByRole("button", { name: "Sign out" }).click();
    assert.equal(await page.getByLabel("Email", { exact: true }).inputValue(), "");
  });
});

import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { until } from "../server/test/support/until.js";
import { newCustomer } from "../server/test/support/world.js";
import { startShop } from "../simulator/src/shop.js";
import { newPage, skip } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });

const write = async (page, text) => {
  await page.getByRole("textbox", { name: "Message", exact: true }).fill(text);
  await button(page, "Send").click();
};

const takeOverAndReply = async (page, question, answer) => {
  await button(page, new RegExp(question)).click();
  await button(page, "Take over").click();
  await page.getByText("Ana Martins took over").waitFor();
  await write(page, answer);
};

describe("a customer writes, and the team answers", { skip }, () => {
  const stage = setStage();

  const watchUnassigned = async (person) => {
    const page = await stage.open(person);
    await page.getByRole("tab", { name: "0 Unassigned" }).click();
    return page;
  };

  it("on WhatsApp, with ticks, and it is all there after a restart", async () => {
    const { ana, whatsapp } = await stage.world.addTeam();
    const lena = newCustomer("Lena Fischer");
    const page = await watchUnassigned(ana);
    await whatsapp.write(lena, "Is the blue frame in stock");
    await takeOverAndReply(page, "blue frame", "It is back today");
    await page.getByLabel("Read", { exact: true }).waitFor();
    await until(() => whatsapp.sentTo(lena).length > 0);
    assert.deepEqual(whatsapp.sentTo(lena), ["It is back today"]);

    await stage.world.restart();
    await page.reload();
    await page.getByLabel("Read", { exact: true }).waitFor();
  });

  it("from the shop's chat widget", async (test) => {
    const { ana, business } = await stage.world.addTeam();
    const shop = await startShop(stage.world.app, business.id);
    test.after(shop.close);
    const [page, visitor] = [await watchUnassigned(ana), await newPage(stage.browser)];
    await visitor.goto(shop.url);
    await button(visitor, "Open chat").click();
    await write(visitor, "Do you ship to Ireland");
    await takeOverAndReply(page, "Ireland", "In three to five days");
    await visitor.getByText("In three to five days").waitFor();
    await page.getByLabel("Read", { exact: true }).waitFor();
    assert.deepEqual([...page.problems, ...visitor.problems], []);
  });
});

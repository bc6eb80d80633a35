import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { until } from "../server/test/support/until.js";
import { startShop } from "../simulator/src/shop.js";
import { accessibilityProblems, newPage, skip } from "./support/browser.js";
import { setStage } from "./support/stage.js";

describe("the website widget", { skip }, () => {
  const stage = setStage();

  const openShop = async (t) => {
    const team = await stage.world.addTeam();
    const shop = await startShop(stage.world.app, team.business.id);
    t.after(shop.close);
    return { ...team, shop };
  };

  it("chats from the shop, follows its pages, catches up and never hears a note", async (t) => {
    const { ana, shop } = await openShop(t);
    const page = await newPage(stage.browser);
    const frames = [];
    page.on("websocket", (ws) => ws.on("framereceived", ({ payload }) => frames.push(payload)));
    await page.goto(`${shop.url}/products?coupon=private`);
    await page.getByRole("button", { name: "Open chat" }).click();
    await page.getByRole("textbox", { name: "Message" }).fill("Is <b>blue</b> in stock?");
    await page.getByRole("button", { name: "Send" }).click();

    const chat = await until(async () => (await ana.view("unassigned"))[0]);
    await until(async () => (await ana.chat(chat)).currentPageUrl === `${shop.url}/products`);
    await ana.send(chat, "Internal margin", { direction: "note" });
    await ana.send(chat, "It is");
    await page.getByText("It is", { exact: true }).waitFor();
    await until(async () =>
      (await ana.thread(chat)).some(({ body, status }) => body === "It is" && status === "read"),
    );

    await stage.world.restart();
    await ana.send(chat, "Shall I hold one?");
    await page.getByText("Shall I hold one?").waitFor();

    const team = await ana.connect();
    t.after(() => team.close());
    await page.getByRole("link", { name: "Delivery" }).click();
    await team.heard("page:changed", (to) => to.currentPageUrl === `${shop.url}/delivery`);
    await page.getByText("Shall I hold one?").waitFor();
    assert.deepEqual(await page.getByRole("log").locator("p").allTextContents(), [
      "Is <b>blue</b> in stock?",
      "It is",
      "Shall I hold one?",
    ]);
    assert.equal((await ana.chat(chat)).details.pageTitle, "Delivery · Harbor Bikes");
    assert.match(frames.join(), /It is/);
    assert.doesNotMatch(frames.join(), /Internal margin/);
    assert.deepEqual(await accessibilityProblems(page), []);
    assert.deepEqual(page.problems, []);
  });

  it("stores a resend once, and refuses other sites and altered tokens", async (t) => {
    const { ana, business, shop } = await openShop(t);
    const post = (path, body, origin = shop.url) =>
      fetch(`${stage.world.url}/api/v1/widget/${business.id}/${path}`, {
        method: "POST",
        headers: { origin, "content-type": "application/json" },
        body: JSON.stringify(body),
      });
    const { token } = await (await post("session", {})).json();
    const message = { token, clientId: "first-message", body: "Hello" };
    assert.equal((await post("messages", message, "https://other.example")).status, 403);
    assert.equal((await post("messages", { ...message, token: `${token}x` })).status, 401);
    assert.deepEqual(await ana.view("unassigned"), []);

    assert.equal((await post("messages", message)).status, 200);
    assert.equal((await post("messages", message)).status, 200);
    const [chat] = await ana.view("unassigned");
    assert.equal((await ana.thread(chat)).length, 1);
  });
});

import assert from "node:assert/strict";
import fs from "node:fs/promises";
import { describe, it } from "node:test";
import { gzipSync } from "node:zlib";
import { LIMITS } from "#core/limits";
import { SECOND } from "#core/time";
import { until } from "../server/test/support/until.js";
import { formOf } from "../server/test/support/visitor.js";
import { startShop } from "../simulator/src/shop.js";
import { accessibilityProblems, newPage, skip } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const MARKUP = `<img src=x onerror="document.title='ran'">`;
const PHOTO = await fs.readFile(new URL("../mobile/assets/icon.png", import.meta.url));

const button = (page, name) => page.getByRole("button", { name, exact: true });

const say = async (page, text) => {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await button(page, "Send").click();
};

describe("the website widget", { skip }, () => {
  const stage = setStage();

  const visitShop = async (t, path, options) => {
    const team = await stage.world.addTeam();
    const shop = await startShop(stage.world.app, team.business.id);
    t.after(shop.close);
    const page = await newPage(stage.browser, options);
    const frames = [];
    page.on("websocket", (ws) => ws.on("framereceived", ({ payload }) => frames.push(payload)));
    await page.goto(shop.url + path);
    const firstChat = () => until(async () => (await team.ana.view("unassigned"))[0]);
    return { ...team, shop, page, frames, firstChat };
  };

  it("stays within 3 KB for the loader and 30 KB in all, gzipped", async () => {
    const sizeOf = async (name) =>
      gzipSync(await (await fetch(`${stage.world.url}/${name}`)).arrayBuffer()).length;
    const [loader, chat] = [await sizeOf("widget.js"), await sizeOf("widget-chat.js")];
    assert.ok(loader <= 3000 && chat > 10_000 && loader + chat <= 30_000, `${loader} + ${chat}`);
  });

  it("shows missed replies once and in order, follows pages, and never hears a note", async (t) => {
    const { ana, ben, shop, page, frames, firstChat } = await visitShop(t, "/products?coupon=own");
    await button(page, "Open chat").click();
    await say(page, MARKUP);
    const chat = await firstChat();
    assert.equal(chat.currentPageUrl, `${shop.url}/products`);
    await ana.act(chat, "hand-over", { assigneeId: ben.id, note: "Internal margin" });

    await page.context().setOffline(true);
    await stage.world.restart();
    await page.getByText("Reconnecting…").waitFor();
    await ben.send(chat, "It is");
    await ben.send(chat, "Hold one?", { buttons: [{ label: "Reserve", url: `${shop.url}/r` }] });
    await page.context().setOffline(false);
    await page.getByRole("link", { name: "Reserve" }).waitFor();
    await until(async () => (await ben.thread(chat))[0].status === "read");

    const team = await ana.connect();
    t.after(() => team.close());
    await page.evaluate(() => history.pushState({}, "", "/returns?order=1#top"));
    await team.heard("page:changed", (to) => to.currentPageUrl === `${shop.url}/returns`);
    await page.getByRole("link", { name: "Delivery" }).click();
    await team.heard("page:changed", (to) => to.pageTitle === "Delivery · Harbor Bikes");
    await page.getByText("Hold one?").waitFor();
    const shown = await page.getByRole("log").locator("p").allTextContents();
    assert.deepEqual(shown, [MARKUP, "It is", "Hold one?"]);
    assert.match(frames.join(), /It is/);
    assert.doesNotMatch(frames.join(), /Internal margin/);
    assert.deepEqual(await accessibilityProblems(page), []);
    assert.deepEqual(page.problems, []);
  });

  it("carries photos and files both ways, and counts unread replies in every tab", async (t) => {
    const { ana, shop, page, firstChat } = await visitShop(t, "/");
    await button(page, "Open chat").click();
    await page.locator("input[type=file]").setInputFiles([
      {
        name: "big.zip",
        mimeType: "application/zip",
        buffer: Buffer.alloc(LIMITS.uploadBytes + 1),
      },
      { name: "bike.png", mimeType: "image/png", buffer: PHOTO },
    ]);
    await page.getByText("File too large (max 16 MB)").waitFor();
    await button(page, "Remove").click();
    await until(() => page.getByAltText("bike.png").evaluate((image) => image.naturalWidth));
    await button(page, "Close chat").click();

    const chat = await firstChat();
    const quote = await ana.api.post("/files", formOf(new File(["42 EUR"], "quote.txt")));
    await ana.send(chat, "", { attachments: [quote] });
    const otherTab = await page.context().newPage();
    await otherTab.goto(shop.url);
    for (const tab of [page, otherTab]) await tab.locator(".badge", { hasText: "1" }).waitFor();
    await until(async () => (await ana.thread(chat))[0].status === "delivered");

    await button(otherTab, "Open chat").click();
    await page.locator(".badge").waitFor({ state: "detached" });
    const link = otherTab.getByRole("link", { name: "quote.txt (1 KB)" });
    assert.equal(await (await fetch(await link.getAttribute("href"))).text(), "42 EUR");

    await page.context().close();
    await until(async () => {
      stage.world.clock.advance(SECOND);
      return (await ana.chat(chat)).details.visitorLeftAt;
    });
  });

  it("works by keyboard alone on a small dark screen, through both forms", async (t) => {
    const options = { colorScheme: "dark", viewport: { width: 320, height: 568 } };
    const { ana, page, firstChat } = await visitShop(t, "/", options);
    const press = async (...keys) => {
      for (const key of keys) await page.keyboard.press(key);
    };
    const fill = async (...texts) => {
      for (const text of texts) {
        await page.keyboard.type(text);
        await press("Tab");
      }
      await press("Enter");
    };
    await button(page, "Open chat").waitFor();
    await press("Shift+Tab", "Enter", "H", "i", "Enter");
    await button(page, "Leave your email").waitFor();
    await press("Shift+Tab", "Shift+Tab", "Enter");
    await fill("Lena", "lena@example.com");
    await page.getByText("We can follow up at lena@example.com").waitFor();
    assert.equal((await firstChat()).contact.name, "Lena");

    await press(...Array(5).fill("Shift+Tab"), "Enter");
    assert.deepEqual(await accessibilityProblems(page), []);
    const { x, y, width, height } = await page.getByRole("dialog").boundingBox();
    assert.ok(x >= 0 && y >= 0 && x + width <= 320 && y + height <= 568);
    await press("Tab", "Tab");
    await fill("Sizes", "In blue?");
    await page.getByText("We will answer your enquiry").waitFor();
    assert.equal((await ana.api.get("/tickets")).items[0].subject, "Sizes");
    await press("Escape");
    assert.ok(await button(page, "Open chat").evaluate((element) => element.matches(":focus")));
    assert.deepEqual(page.problems, []);
  });

  it("loads earlier messages on request", async (t) => {
    const { ana, page, firstChat } = await visitShop(t, "/");
    await button(page, "Open chat").click();
    await say(page, "The very first");
    const chat = await firstChat();
    for (let count = 0; count < 50; count++) await ana.send(chat, `Reply ${count}`);
    await page.reload();
    await button(page, "Earlier messages").click();
    await page.getByText("The very first").waitFor();
    assert.equal(await page.getByRole("log").locator("p").count(), 51);
    assert.equal(await button(page, "Earlier messages").count(), 0);
  });

  it("brings a posted form to the open Tickets tab, and shows markup as text", async (t) => {
    const { ben, business, page } = await visitShop(t, "/contact");
    const app = await stage.open(ben, { path: `/b/${business.id}/tickets` });
    await app.getByText("No open tickets").waitFor();
    for (const label of ["Name", "Subject", "Your enquiry"])
      await page.getByLabel(label).fill(`${label} ${MARKUP}`);
    await page.getByLabel("Email").fill("lena@example.com");
    await button(page, "Send enquiry").click();
    await page.getByRole("heading", { name: "Thank you" }).waitFor();

    await app.getByText(`Subject ${MARKUP}`).click();
    await app.getByText(`Your enquiry ${MARKUP}`, { exact: true }).waitFor();
    assert.deepEqual(await accessibilityProblems(app), []);
    await button(app, "Resolve").click();
    await button(app, "Reopen").waitFor();
    await button(app, "View conversation").click();
    await app.waitForURL(/\/chat\//);
    await app
      .getByText(`Name ${MARKUP}`, { exact: true })
      .filter({ visible: true })
      .first()
      .waitFor();
    assert.equal(await app.locator("img[src=x]").count(), 0);
    await app.getByText("no mailbox connected. Write to lena@example.com").waitFor();
    assert.equal(await app.getByLabel("Message", { exact: true }).count(), 0);

    await page.getByRole("link", { name: "Back to the website" }).click();
    await page.evaluate((markup) => {
      history.pushState({}, "", `/${markup}`);
      document.title = `Title ${markup}`;
    }, MARKUP);
    await button(page, "Open chat").click();
    await say(page, `Said ${MARKUP}`);
    const chat = await until(async () =>
      (await ben.view("waiting")).find(({ channel }) => channel === "web"),
    );
    await app.goto(`${stage.world.url}/b/${business.id}/chat/${chat.id}`);
    for (const text of [`Title ${MARKUP}`, `Said ${MARKUP}`, "/%3Cimg"])
      await app.getByText(text).filter({ visible: true }).first().waitFor();
    assert.equal(await app.locator("img[src=x]").count(), 0);
    assert.deepEqual(app.problems, []);
  });
});

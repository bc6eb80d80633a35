import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { until } from "../server/test/support/until.js";
import { skip } from "./support/browser.js";
import { button, messageBox, startChat, write } from "./support/chat.js";
import { repliesIn } from "./support/offline.js";
import { setStage } from "./support/stage.js";

const UNREACHABLE = 131026;

describe("a chat that cannot be answered just now", { skip }, () => {
  const stage = setStage();

  it("shows why a reply failed, and sends it once on Retry", async () => {
    const { ana, open, whatsapp, customer } = await startChat(stage, "whatsapp");
    const page = await open(ana);
    whatsapp.failures.push(UNREACHABLE);
    await write(page, "We do.");
    await page
      .getByRole("log")
      .getByText(/^Not sent: ./)
      .waitFor();
    await button(page, "Retry").click();
    await page.getByLabel("Read", { exact: true }).waitFor();
    assert.deepEqual(whatsapp.sentTo(customer), ["We do."]);
    assert.deepEqual(page.problems, []);
  });

  it("gives a cancelled send's words back, and never sends them", async () => {
    const { ana, open, chat } = await startChat(stage);
    const page = await open(ana);
    await page.getByRole("log").getByText("Do you ship").waitFor();
    await page.context().setOffline(true);
    await write(page, "We do not.");
    await button(page, "Cancel send").click();
    await until(async () => (await messageBox(page).inputValue()) === "We do not.");
    await page.context().setOffline(false);
    await write(page, "We do.");
    await until(async () => (await repliesIn(ana, chat)).length > 0);
    assert.deepEqual(await repliesIn(ana, chat), ["We do."]);
  });

  it("says that a cancelled send may have gone, if its answer never came", async () => {
    const { ana, open } = await startChat(stage);
    const page = await open(ana, { serviceWorkers: "block" });
    await page.getByRole("log").getByText("Do you ship").waitFor();
    await page.route("**/messages", (route) => route.abort());
    await Promise.all([
      page.waitForEvent("requestfailed", (request) => request.url().endsWith("/messages")),
      write(page, "We do not."),
    ]);
    await page.context().setOffline(true);
    await button(page, "Cancel send").click();
    await page.getByText(/^This may have gone out/).waitFor();
  });

  it("keeps Send off while the words are too long to go with a WhatsApp link button", async () => {
    const { ana, open } = await startChat(stage, "whatsapp");
    const page = await open(ana);
    await messageBox(page).fill("a".repeat(1025));
    await button(page, "Attach").click();
    await page.getByRole("button", { name: /^Link button / }).click();
    await page.getByLabel("Button label").fill("Rates");
    await page.getByLabel("Link", { exact: true }).fill("https://harbor.example/rates");
    await button(page, "Add button").click();
    await until(() => button(page, "Send").isDisabled());
    await messageBox(page).fill("a".repeat(1024));
    await until(() => button(page, "Send").isEnabled());
  });

  it("marks it unread, and goes back to the list", async () => {
    const { ana, open, chat } = await startChat(stage);
    const page = await open(ana);
    await until(async () => (await ana.chat(chat)).unreadCount === 0);
    await button(page, "More").click();
    await button(page, "Mark unread").click();
    await page.getByRole("tab", { name: "1 Unassigned" }).click();
    await page.getByRole("img", { name: "1 unread" }).waitFor();
    assert.equal((await ana.chat(chat)).unreadCount, 1);
  });
});

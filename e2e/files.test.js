import assert from "node:assert/strict";
import { buffer } from "node:stream/consumers";
import { describe, it } from "node:test";
import { storeFile } from "../server/src/services/files.js";
import { until } from "../server/test/support/until.js";
import { accessibilityProblems, skip } from "./support/browser.js";
import { button, messageBox, write } from "./support/chat.js";
import { attach, drawPhoto, silence } from "./support/files.js";
import { openChat, untilSaved } from "./support/offline.js";
import { setStage } from "./support/stage.js";

const PRICES = {
  name: "Größen.pdf",
  mimeType: "application/pdf",
  buffer: Buffer.from("%PDF prices"),
};

describe("attachments", { skip }, () => {
  const stage = setStage();

  it("check 9: Oversized file", async () => {
    const { page } = await openChat(stage);
    await attach(page, "File", { ...PRICES, buffer: Buffer.alloc(20 * 1024 * 1024) });
    await page.getByText("File too large (max 16 MB)", { exact: true }).waitFor();
    assert.equal(await page.getByText(PRICES.name).count(), 0);
    assert.ok(await button(page, "Send").isDisabled());
    await button(page, "Attach").click();
    await page.getByRole("dialog").waitFor();
    assert.deepEqual(await accessibilityProblems(page), []);
  });

  it("queues a photo and a file offline, and after a restart sends each to WhatsApp", async () => {
    const { page, context, ana, chat, whatsapp, customer } = await openChat(stage, "whatsapp");
    await context.setOffline(true);
    await attach(page, "Photo", await drawPhoto(page, "bike.jpeg", 2600, 1300));
    await button(page, "Remove bike.jpg").waitFor();
    await attach(page, "File", PRICES);
    await button(page, `Remove ${PRICES.name}`).waitFor();
    await write(page, "Here you go.");
    await untilSaved(page, ":outbox/", "Here you go.");
    await page.reload();
    await button(page, "View bike.jpg").waitFor();
    await page.getByText("Offline · 2 messages queued").last().waitFor();

    let release;
    const released = new Promise((resolve) => (release = resolve));
    await context.route("**/files?*", (route) => released.then(() => route.continue()));
    await context.setOffline(false);
    await page.getByRole("progressbar", { name: "Uploading bike.jpg" }).waitFor();
    release();
    await until(() => whatsapp.sentTo(customer).length === 2);

    const [document, photo] = (await ana.thread(chat)).filter(
      ({ direction }) => direction === "out",
    );
    assert.deepEqual([document.body, document.attachments[0].name], ["Here you go.", PRICES.name]);
    assert.deepEqual(await ana.api.get(`/files/${document.attachments[0].id}`), PRICES.buffer);
    assert.deepEqual([photo.body, photo.attachments[0].mime], ["", "image/jpeg"]);
    await page.getByRole("img", { name: "Queued" }).first().waitFor({ state: "detached" });
    const shown = button(page, "View bike.jpg").locator("img");
    await until(async () => (await shown.evaluate((image) => image.naturalWidth)) === 2048);
    assert.deepEqual(page.problems, []);
  });

  it("shows, plays and downloads what a customer sent, and explains what is missing", async () => {
    const { page, business, customer, receive } = await openChat(stage);
    const stored = ({ name, mimeType: mime, buffer: bytes }) =>
      storeFile(stage.world.app, { businessId: business.id, source: [bytes], name, mime });
    const drawing = { name: "logo.svg", mimeType: "image/svg+xml", buffer: Buffer.from("<svg/>") };
    const attachments = [
      await stored(await drawPhoto(page, "wheel.jpg", 400, 300)),
      await stored(silence("voice.wav")),
      await stored(drawing),
      { name: "slow.pdf", mime: "application/pdf", pending: true },
      { name: "lost.pdf", mime: "application/pdf", error: "expired" },
    ];
    await receive(customer, "", { attachments });

    await page.getByText("Still downloading").waitFor();
    await page.getByText(/could not be downloaded/).waitFor();
    assert.equal(await page.getByRole("button", { name: /(slow|lost)\.pdf/ }).count(), 0);

    await button(page, "Play voice.wav 8 KB").click();
    await until(() => page.locator("audio").evaluate((audio) => audio.currentTime > 0));

    const [download] = await Promise.all([
      page.waitForEvent("download"),
      button(page, "Download logo.svg 1 KB").click(),
    ]);
    assert.equal(download.suggestedFilename(), "logo.svg");
    assert.deepEqual(await buffer(await download.createReadStream()), drawing.buffer);
    const type = await page.evaluate(
      async (url) => (await (await fetch(url)).blob()).type,
      download.url(),
    );
    assert.equal(type, "application/octet-stream");
    assert.deepEqual(await accessibilityProblems(page), []);

    await untilSaved(page, "wheel.jpg");
    await page.context().setOffline(true);
    await page.reload();
    await button(page, "View wheel.jpg").click();
    await button(page.getByRole("dialog"), "Download wheel.jpg").waitFor();
    await button(page.getByRole("dialog"), "Close").click();
    await messageBox(page).click();
    assert.deepEqual(page.problems, []);
  });
});

import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { HOUR, toIso } from "#core/time";
import { setConnectionProblem } from "../server/src/repositories/connections.js";
import { changeChats } from "../server/src/services/chats/work.js";
import { addMailTeam } from "../server/test/support/emails.js";
import { startSmtp } from "../server/test/support/mailServers.js";
import { until } from "../server/test/support/until.js";
import { newCustomer } from "../server/test/support/world.js";
import { accessibilityProblems, skip } from "./support/browser.js";
import { button, messageBox, startChat, threadOf } from "./support/chat.js";
import { EVERY_KIND } from "./support/everyKind.js";
import { setStage } from "./support/stage.js";

const line = (page, number) => threadOf(page).getByText(`Line ${number}`, { exact: true });

/** The numbers of the lines that are wholly on screen, from the top. */
const linesInView = (page) =>
  threadOf(page).evaluate((list) => {
    const { top, bottom } = list.getBoundingClientRect();
    return [...list.querySelectorAll("[dir=auto]")]
      .filter((text) => {
        const box = text.getBoundingClientRect();
        return /^Line \d+$/.test(text.textContent) && box.top >= top && box.bottom <= bottom;
      })
      .map((text) => Number(text.textContent.slice(5)))
      .sort((a, b) => a - b);
  });

/** Whether the list has caught up with a scroll: its empty spacers stand for rows not yet drawn. */
const isFilled = (page) =>
  threadOf(page).evaluate((list) => {
    const { top, bottom } = list.getBoundingClientRect();
    return [...list.firstElementChild.children].every((child) => {
      const box = child.getBoundingClientRect();
      return child.firstChild || box.height === 0 || box.bottom <= top || box.top >= bottom;
    });
  });

/** Scrolls towards older (1) or newer (-1) messages until line `number` shows, skipping none. */
const scrollTo = async (page, number, way) => {
  const passed = new Set();
  await until(async () => {
    await threadOf(page).evaluate((list, by) => list.scrollBy(0, by), way * 300);
    await until(() => isFilled(page));
    for (const shown of await linesInView(page)) passed.add(shown);
    return passed.has(number);
  });
  return passed;
};

describe("reading a thread", { skip }, () => {
  const stage = setStage();

  it("keeps the reader's place as messages arrive, and counts them as unseen", async () => {
    const { open, ana, chat, customer, receive, receiveLines } = await startChat(stage);
    await receiveLines(70);
    const page = await open(ana);
    await until(async () => (await ana.chat(chat)).unreadCount === 0);
    await scrollTo(page, 10, 1);
    const [reading] = await linesInView(page);
    const before = await line(page, reading).boundingBox();

    await receive(customer, "One more thing");
    await receive(customer, "Is it in stock?");
    await button(page, "2 new messages").waitFor();
    assert.deepEqual(await line(page, reading).boundingBox(), before);
    assert.equal((await ana.chat(chat)).unreadCount, 2);

    await button(page, "Close").click();
    await page.getByText("The customer has just written again. Read that first.").waitFor();
    await threadOf(page).getByText("Is it in stock?").waitFor();
    await until(async () => (await ana.chat(chat)).unreadCount === 0);
    assert.equal((await ana.chat(chat)).status, "open");
    assert.deepEqual(page.problems, []);
  });

  it("opens at a message, marks it, and scrolls on to the newest without skipping", async () => {
    const { open, ana, chat, receiveLines } = await startChat(stage);
    await receiveLines(90);
    const target = (await ana.thread(chat)).find(({ body }) => body === "Line 20");
    const page = await open(ana, { query: `?messageId=${target.id}` });
    await page.getByRole("group", { name: "Found here" }).getByText("Line 20").waitFor();
    await button(page, "Go to the latest message").waitFor();
    assert.ok((await linesInView(page)).includes(20));

    const passed = await scrollTo(page, 90, -1);
    for (let number = 25; number <= 90; number++) assert.ok(passed.has(number), `line ${number}`);
    await until(async () => {
      await threadOf(page).evaluate((list) => list.scrollBy(0, -300));
      return (await ana.chat(chat)).unreadCount === 0;
    });

    await page.reload();
    await button(page, "Go to the latest message").click();
    await until(async () => (await linesInView(page)).includes(90));
    assert.deepEqual(page.problems, []);
  });

  it("draws every kind of message, copies one, and passes axe in both themes", async () => {
    const { open, ana, business, chat, customer, receive } = await startChat(stage, "whatsapp");
    await ana.send(chat, "We do.", {
      buttons: [{ label: "Rates", url: "https://harbor.example" }],
    });
    await ana.send(chat, "Wants two bikes", { direction: "note" });
    for (const [body, fields] of EVERY_KIND) await receive(customer, body, fields);
    await until(async () => (await ana.thread(chat)).every(({ status }) => status !== "queued"));
    await setConnectionProblem(stage.world.app.db, business.id, "whatsapp", "The token expired.");
    const page = await open(ana, { permissions: ["clipboard-read", "clipboard-write"] });
    const thread = threadOf(page);

    await page.getByText("WhatsApp is not working. The token expired.").waitFor();
    for (const words of [
      ...["<b>this</b>", "Dublin 2", "cannot be shown here", "Which colour?", "· edited"],
      ...["This message was deleted", "Automatic reply: I am away", "Wants two bikes"],
    ]) {
      await thread.getByText(words).waitFor();
    }
    assert.equal(await thread.getByText("Never mind").count(), 0);
    await thread.getByRole("img", { name: "Reaction: 👍" }).waitFor();

    await page.evaluate(() => (window.open = (url) => (window.opened = url)));
    for (const [name, url] of [
      ["harbor.example/bikes", "https://harbor.example/bikes?id=7"],
      ["Open the map", "https://www.google.com/maps/search/?api=1&query=53.34%2C-6.25"],
      ["Rates", "https://harbor.example/"],
    ]) {
      await thread.getByRole("link", { name }).click();
      await until(async () => (await page.evaluate(() => window.opened)) === url);
    }

    await thread.getByText("The blue one").hover();
    await page.mouse.down();
    await page.getByRole("dialog").waitFor();
    await page.mouse.up();
    await button(page, "Copy text").click();
    await page.getByText("Copied").waitFor();
    assert.equal(await page.evaluate(() => navigator.clipboard.readText()), "The blue one");
    await page.getByRole("dialog").waitFor({ state: "detached" });

    await messageBox(page).fill("Hello");
    for (const [colorScheme, mode] of [
      ["dark", "Write a note"],
      ["light", "Leave note mode"],
    ]) {
      await page.emulateMedia({ colorScheme });
      assert.deepEqual(await accessibilityProblems(page), []);
      await button(page, mode).click();
      assert.deepEqual(await accessibilityProblems(page), []);
    }
    assert.deepEqual(page.problems, []);
  });

  it("shows an email's subject and full text, and where a visitor was last seen", async (t) => {
    const { world } = stage;
    const smtp = await startSmtp();
    t.after(() => smtp.close());
    const { ana, business, mail, receive } = await addMailTeam(world, smtp);
    const pathOf = ({ id }) => `/b/${business.id}/chat/${id}`;
    await mail({
      from: "Zoe <zoe@example.com>",
      subject: "Order 77",
      text: "It fits.\n\nOn 4 May 2026, Ana <ana@harbor.example> wrote:\n> Does the helmet fit?",
    });
    const page = await stage.open(ana, { path: pathOf((await ana.view("waiting"))[0]) });
    await page.getByText("Order 77").last().waitFor();
    await button(page, "Show full email").click();
    await page.getByRole("dialog").getByText("Does the helmet fit?").waitFor();

    const visit = await receive(newCustomer("Yuki Mori", "web"), "Hello");
    await changeChats(world.app, async (work) => {
      const chat = await work.lock(business.id, visit.id);
      const visitorLeftAt = toIso(world.clock.now() - 3.5 * HOUR);
      chat.set({
        currentPageUrl: "https://harbor.example/shipping",
        details: { pageTitle: "Shipping", visitorLeftAt },
      });
    });
    await page.goto(world.url + pathOf(visit));
    await page.getByRole("link", { name: "Last seen 3 h ago on Shipping · /shipping" }).waitFor();
    await page.getByRole("link", { name: /^Yuki Mori/ }).click();
    await page.waitForURL(`**/contact/${visit.contactId}`);
  });
});

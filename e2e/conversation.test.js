import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { DAY, HOUR, MINUTE, toIso } from "#core/time";
import { until } from "../server/test/support/until.js";
import { skip } from "./support/browser.js";
import { button, messageBox, startChat, threadOf, write } from "./support/chat.js";
import { setStage } from "./support/stage.js";

const idsIn = async (person, view) => (await person.view(view)).map(({ id }) => id);

const repliesIn = async (person, chat) =>
  (await person.thread(chat)).filter(({ direction }) => direction === "out").reverse();

const holds = (input, text) => until(async () => (await input.inputValue()) === text);

describe("acting on a chat", { skip }, () => {
  const stage = setStage();

  it("check 2: Taking an unassigned chat", async () => {
    const { open, ana, chat } = await startChat(stage);
    const page = await open(ana);
    await button(page, "Take over").click();
    await page.getByText(/^Ana.* took over$/).waitFor();
    assert.deepEqual(await idsIn(ana, "unassigned"), []);
    assert.deepEqual(await idsIn(ana, "mine"), [chat.id]);
    await button(page, "Back").click();
    await page.getByRole("tab", { name: "1 Mine" }).click();
    await page.getByRole("button", { name: /^Yuki Mori/ }).waitFor();
    assert.deepEqual(page.problems, []);
  });

  it("check 3: Hand over needs a note", async () => {
    const { open, ana, ben, chat } = await startChat(stage);
    await ana.act(chat, "take-over");
    const [page, bens] = await Promise.all([open(ana), open(ben)]);
    await button(page, "Hand over").click();
    const sheet = page.getByRole("dialog");
    await sheet.getByRole("radio", { name: "Ben Okafor" }).click();
    await button(sheet, "Hand over").click();
    await sheet.getByText("Add a note for your teammate.").waitFor();
    await sheet.getByLabel("Note").fill("x".repeat(501));
    await sheet.getByText("Use at most 500 characters.").waitFor();
    assert.deepEqual(await idsIn(ben, "mine"), []);

    await sheet.getByLabel("Note").fill("Needs refund");
    await button(sheet, "Hand over").click();
    await bens.getByText("Note from Ana · team only").waitFor();
    await threadOf(bens).getByText("Needs refund").waitFor();
    assert.deepEqual(await idsIn(ben, "mine"), [chat.id]);
  });

  it("hands over an unassigned chat without taking it first", async () => {
    const { open, ana, ben, chat } = await startChat(stage);
    const page = await open(ben);
    await button(page, "Assign").click();
    await button(page, "Hand over with a note").click();
    await page.getByRole("dialog").getByLabel("Note").fill("Your old customer");
    await button(page, "Hand over").click();
    await threadOf(page).getByText("Your old customer").waitFor();
    assert.deepEqual(await idsIn(ana, "mine"), [chat.id]);
  });

  it("check 4: Snooze wakes on reply", async () => {
    const { open, ana, chat, customer, receive } = await startChat(stage);
    const page = await open(ana);
    await button(page, "Snooze").click();
    await page.getByRole("button", { name: /^Tomorrow 9:00/ }).click();
    await page.getByText(/snoozed this chat until/).waitFor();
    await page.getByRole("dialog").waitFor({ state: "detached" });
    await button(page, "Back").click();
    await messageBox(page).waitFor({ state: "detached" });

    await receive(customer, "Any news?");
    const [woken] = await ana.view("mine");
    assert.deepEqual([woken.id, woken.status, woken.unreadCount], [chat.id, "open", 1]);
    await page.getByRole("tab", { name: "1 Mine" }).waitFor();
  });

  it("check 5: Quick replies", async () => {
    const { open, ana, chat } = await startChat(stage);
    await ana.api.post("/quick-replies", { shortcut: "hours", body: "We are open 9 to 6." });
    await ana.api.post("/quick-replies", { shortcut: "refund", body: "It takes a week." });
    const page = await open(ana);
    const picker = page.getByRole("group", { name: "Quick replies" });
    await messageBox(page).fill("/");
    await picker.getByText("/refund").waitFor();
    await messageBox(page).pressSequentially("ho");
    await picker.getByText("/refund").waitFor({ state: "detached" });
    await picker.getByRole("button", { name: /^\/hours/ }).click();
    await holds(messageBox(page), "We are open 9 to 6.");
    assert.deepEqual(await repliesIn(ana, chat), []);

    // What a keyboard leaves of a small phone, at 150% text size.
    await page.setViewportSize({ width: 214, height: 230 });
    await messageBox(page).fill("/ho");
    const inView = async (locator) => {
      const { x, y, width, height } = await locator.boundingBox();
      return x >= 0 && y >= 0 && x + width <= 214 && y + height <= 230;
    };
    for (const part of [picker.getByRole("button"), messageBox(page), button(page, "Send")])
      await until(() => inView(part));
    await messageBox(page).fill("See https://harbor.example/ho");
    await picker.waitFor({ state: "detached" });
  });

  it("sends with Enter in the wide layout, with link buttons, and keeps notes apart", async () => {
    const { open, ana, chat } = await startChat(stage);
    await ana.api.post("/quick-replies", { shortcut: "a", body: "First" });
    await ana.api.post("/quick-replies", { shortcut: "b", body: "We do." });
    const page = await open(ana, { viewport: { width: 1280, height: 800 } });
    await messageBox(page).fill("Hello! /");
    await page.getByRole("group", { name: "Quick replies" }).waitFor();
    for (const key of ["ArrowDown", "Enter", "Shift+Enter", "A"]) await page.keyboard.press(key);
    await holds(messageBox(page), "Hello! We do.\nA");

    await button(page, "Write a note").click();
    await page.getByLabel("Team note").fill("Check the bulk rate");
    await page.keyboard.press("Enter");
    await page.getByText("Note from Ana · team only").waitFor();
    await button(page, "Leave note mode").click();

    await button(page, "Attach").click();
    await page.getByRole("button", { name: /^Link button / }).click();
    await page.getByLabel("Button label").fill("Rates");
    await page.getByLabel("Link", { exact: true }).fill("ftp://harbor.example");
    await button(page, "Add button").click();
    await page.getByText("Links start with http:// or https://.").waitFor();
    await page.getByLabel("Link", { exact: true }).fill("https://harbor.example/rates");
    await button(page, "Add button").click();
    await button(page, "Remove the button Rates").waitFor();
    await messageBox(page).press("Enter");
    await page.getByRole("img", { name: "Sent" }).waitFor();
    const [reply, note] = await ana.thread(chat);
    assert.deepEqual(
      [reply.body, reply.buttons, note.direction, note.body],
      [
        "Hello! We do.\nA",
        [{ label: "Rates", url: "https://harbor.example/rates" }],
        "note",
        "Check the bulk rate",
      ],
    );
    assert.deepEqual(page.problems, []);
  });

  it("assigns, closes and reopens, and undoes a close until the chat changes", async () => {
    const { open, ana, ben, chat } = await startChat(stage);
    const page = await open(ana);
    await button(page, "Assign").click();
    await page.getByRole("dialog").getByRole("button", { name: "Ben Okafor" }).click();
    await page.getByText("Ana Martins assigned this chat to Ben Okafor").waitFor();
    await button(page, "Close").click();
    await page.getByText("Closed Yuki Mori").waitFor();
    await button(page, "Undo").click();
    await page.getByText("Ana Martins undid that").waitFor();
    assert.deepEqual(await idsIn(ben, "mine"), [chat.id]);

    await button(page, "Close").click();
    await until(async () => (await ana.chat(chat)).status === "closed");
    await ben.send(chat, "Done here", { direction: "note" });
    await button(page, "Undo").click();
    await page.getByText("This chat has changed since, so that cannot be undone.").waitFor();
    await button(page, "Reopen").click();
    await page.getByText("Ana Martins reopened this chat").waitFor();
  });

  it("shows two agents to each other, and of their simultaneous replies holds one", async () => {
    const { open, ana, ben, chat } = await startChat(stage);
    const pages = await Promise.all([open(ana), open(ben)]);
    await pages[0].getByText("Ben is viewing").waitFor();
    await messageBox(pages[1]).fill("From Ben");
    await pages[0].getByText("Ben is replying…").waitFor();

    // Neither request goes until both have been made.
    const stopped = [];
    for (const page of pages)
      await page.route("**/messages", (route) => stopped.push(route), { times: 1 });
    await Promise.all([write(pages[0], "From Ana"), write(pages[1], "From Ben")]);
    await until(() => stopped.length === 2);
    await Promise.all(stopped.map((route) => route.continue()));

    const first = await until(async () => (await repliesIn(ana, chat))[0]);
    const [late, words] =
      first.authorId === ana.id ? [pages[1], "From Ben"] : [pages[0], "From Ana"];
    await late.getByText(`Held: ${first.authorName} replied`).waitFor();
    assert.equal((await repliesIn(ana, chat)).length, 1);
    await button(late, "Send anyway").click();
    await until(async () => (await repliesIn(ana, chat))[1]?.body === words);
    assert.equal((await ana.chat(chat)).assigneeId, first.authorId);

    await button(pages[1], "Back").click();
    await pages[0].getByText(/^Ben is/).waitFor({ state: "detached" });
  });

  it("tells the loser of two take-overs who won, and lets them insist", async () => {
    const { open, ana, ben, chat } = await startChat(stage);
    const page = await open(ana);
    const bensFirst = (route) => ben.act(chat, "take-over").then(() => route.continue());
    await page.route("**/conversations/bulk", bensFirst, { times: 1 });
    await button(page, "Take over").click();
    await page.getByText("Ben Okafor has just taken this chat.").waitFor();
    await button(page, "Take over anyway").click();
    await until(async () => (await ana.chat(chat)).assigneeId === ana.id);
  });

  it("holds a reply queued offline if a teammate answered meanwhile", async () => {
    const { open, ana, ben, chat } = await startChat(stage);
    const page = await open(ana);
    await page.context().setOffline(true);
    await write(page, "We do.");
    stage.world.clock.advance(10 * MINUTE);
    await ben.send(chat, "Yes, we ship there.");
    await page.context().setOffline(false);
    await threadOf(page).getByText("Yes, we ship there.").waitFor();
    await button(page, "Edit").click();
    await holds(messageBox(page), "We do.");
    assert.equal((await repliesIn(ana, chat)).length, 1);

    await write(page, "It takes three days.");
    await until(async () => (await repliesIn(ana, chat)).length === 2);
  });

  it("shows a message once that came during a socket drop and a token expiry", async () => {
    const { open, ana, customer, receive } = await startChat(stage);
    const page = await open(ana);
    await stage.world.restart(async () => {
      stage.world.clock.advance(2 * HOUR);
      await receive(customer, "Are you there?");
    });
    await threadOf(page).getByText("Are you there?").waitFor();
    await receive(customer, "Hello?");
    await threadOf(page).getByText("Hello?").waitFor();
    assert.equal(await threadOf(page).getByText("Are you there?").count(), 1);
  });

  it("locks at the window's true expiry on a slow phone, keeping the draft", async () => {
    const { clock } = stage.world;
    clock.set(Date.now() + 10 * MINUTE);
    const sentAt = toIso(clock.now() - DAY + 2 * MINUTE);
    const { open, ana, chat, customer, receive } = await startChat(stage, "whatsapp", { sentAt });
    const page = await open(ana);
    await messageBox(page).fill("Sorry for the wait");
    clock.advance(2 * MINUTE);
    await page.evaluate((ms) => {
      const { now } = Date;
      Date.now = () => now() + ms;
    }, 2 * MINUTE);
    await button(page, "Choose a template").waitFor();
    await page.getByText("Window closed").waitFor();
    assert.equal(await button(page, "Send").count(), 0);

    await button(page, "Write a note").click();
    await page.getByLabel("Team note").fill("Missed the window");
    await button(page, "Add note").click();
    await until(async () => (await ana.thread(chat))[0].direction === "note");
    await button(page, "Leave note mode").click();

    await receive(customer, "Still there?");
    await holds(messageBox(page), "Sorry for the wait");
  });

  it("snoozes to 9:00 in London from Dubai across a clock change and a restart", async () => {
    const { clock, restart } = stage.world;
    clock.set("2031-03-29T15:00:00Z");
    const sentAt = "2031-03-28T21:00:00.000Z";
    const { open, ana, chat } = await startChat(stage, "whatsapp", { sentAt });
    const page = await open(ana, { timezoneId: "Asia/Dubai" });
    await button(page, "Snooze").click();
    const choice = (name) => page.getByRole("dialog").getByRole("button", { name });
    assert.doesNotMatch(await choice("4 hours").innerText(), /After the reply window/);
    assert.match(await choice("1 h before the window closes").innerText(), /Sat 20:00 in London/);
    assert.match(
      await choice("Tomorrow 9:00").innerText(),
      /Sun 09:00 in London · Sun 12:00 on your phone\nAfter the reply window closes/,
    );
    await choice("Tomorrow 9:00").click();
    await until(async () => (await ana.chat(chat)).snoozeUntil === "2031-03-30T08:00:00.000Z");

    await restart(() => clock.set("2031-03-30T08:30:00Z"));
    await page.getByText("The snooze ended").waitFor();
    const wakings = (await ana.thread(chat)).filter(({ details }) => details.type === "woke");
    assert.equal(wakings.length, 1);
  });
});

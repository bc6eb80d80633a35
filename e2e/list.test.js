import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { DAY, HOUR, MINUTE, toIso } from "#core/time";
import { wakeDueSnoozes } from "../server/src/services/chats/snoozes.js";
import { until } from "../server/test/support/until.js";
import { newCustomer } from "../server/test/support/world.js";
import { accessibilityProblems, skip } from "./support/browser.js";
import { button, messageBox } from "./support/chat.js";
import {
  listRequests,
  longPress,
  row,
  swipe,
  tab,
  topOf,
  touch,
  watchRowRenders,
} from "./support/list.js";
import { setStage } from "./support/stage.js";

const tabs = (page, ...names) => Promise.all(names.map((name) => tab(page, name).waitFor()));
const gone = (locator) => locator.waitFor({ state: "detached" });

describe("the list", { skip }, () => {
  const stage = setStage();

  /** A team with a waiting chat from each name, the last on top. `owner` takes them all. */
  const teamWith = async (names, owner) => {
    const team = await stage.world.addTeam();
    const chats = [];
    for (const name of names) {
      const customer = newCustomer(name, "web");
      const chat = await team.receive(customer, `Hello from ${name}`);
      if (owner) await team[owner].act(chat, "take-over");
      chats.push({ ...chat, customer });
      stage.world.clock.advance(1000);
    }
    return { ...team, chats };
  };

  it("closes by a swipe, moves the counts on both of my devices, and undoes", async () => {
    const { ana, chats } = await teamWith(["Lena", "Omar", "Yuki"], "ana");
    await ana.send(chats[2], "On its way.");
    const [phone, tablet] = await Promise.all([stage.open(ana), stage.open(ana)]);
    await tabs(tablet, "3 Mine", "2 Waiting", "0 Closed");
    await row(phone, "Yuki").getByText("You: On its way.").waitFor();

    await swipe(row(phone, "Lena"), -170);
    await button(phone, "Close").tap();
    await tabs(phone, "2 Mine", "1 Waiting", "1 Closed");
    await Promise.all([
      tabs(tablet, "2 Mine", "1 Waiting", "1 Closed"),
      button(phone, "Undo").click(),
    ]);
    await tabs(tablet, "3 Mine", "2 Waiting", "0 Closed");

    await swipe(row(phone, "Omar"), -170);
    await button(phone, "Snooze").tap();
    await phone.getByRole("button", { name: /^4 hours/ }).click();
    await phone.getByText(/^Snoozed until/).waitFor();
    await tab(tablet, "1 Snoozed").click();
    await row(tablet, "Omar")
      .getByText(/^Wakes/)
      .waitFor();
    assert.deepEqual([...phone.problems, ...tablet.problems], []);
  });

  it("holds rows still under a finger, and refuses to close over unseen words", async () => {
    const { ana, receive, chats } = await teamWith(["Yuki", "Wanda", "Xavier"], "ana");
    const [yuki, wanda, xavier] = chats;
    const page = await stage.open(ana);
    const finger = await touch(row(page, "Xavier"), 0.95);
    await finger.move(-60);
    await receive(yuki.customer, "One more thing");
    await receive(newCustomer("Zoe", "web"), "Hi");
    await tab(page, "1 Unassigned").waitFor();
    assert.ok((await topOf(row(page, "Xavier"))) < (await topOf(row(page, "Yuki"))));
    await finger.move(-240);
    await finger.lift();
    await page.getByText("Closed Xavier").waitFor();
    assert.deepEqual(
      (await ana.view("closed")).map(({ id }) => id),
      [xavier.id],
    );
    assert.ok((await topOf(row(page, "Yuki"))) < (await topOf(row(page, "Wanda"))));

    const second = await touch(row(page, "Wanda"), 0.95);
    await second.move(-60);
    await receive(wanda.customer, "Wait, it broke again");
    await second.move(-240);
    await second.lift();
    await page.getByText("Wanda: The customer has just written again").waitFor();
    await row(page, "Wanda").getByText("Wait, it broke again").waitFor();
    await tabs(page, "2 Mine", "1 Closed");
  });

  it("gives a chat that two agents swipe for to one, and tells the other who", async () => {
    const { ana, ben, chats } = await teamWith(["Lena"]);
    const pages = await Promise.all([stage.open(ana), stage.open(ben)]);
    const fingers = [];
    for (const page of pages) {
      await tab(page, "1 Unassigned").click();
      fingers.push(await touch(row(page, "Lena"), 0.1));
      await fingers.at(-1).move(150);
    }
    const [anas, bens] = pages;
    await fingers[1].lift();
    await bens.getByText("Took over Lena").waitFor();
    await fingers[0].lift();
    await anas.getByText("Ben Okafor has just taken this chat.").waitFor();
    await button(anas, "Take over anyway").click();
    await tabs(anas, "1 Mine", "0 Unassigned");
    await until(async () => (await ana.chat(chats[0])).assigneeId === ana.id);

    await tab(anas, "1 Mine").click();
    await row(anas, "Lena").click();
    await messageBox(anas).pressSequentially("Yes, we");
    await tab(bens, "1 Waiting").click();
    await row(bens, "Lena").getByText("Ana is replying…").waitFor();
    await button(anas, "Back").click();
    await row(anas, "Lena").getByText("Draft: Yes, we").waitFor();
  });

  it("keeps an answered chat read and out of Waiting, and patches rows in place", async () => {
    const { ana, receive, chats } = await teamWith(["Lena", "Omar"], "ana");
    const [lena, omar] = chats;
    const page = await stage.open(ana, { viewport: { width: 1280, height: 800 } });
    const rendered = await watchRowRenders(page);
    await row(page, "Lena").click();
    await messageBox(page).fill("It is in stock.");
    await messageBox(page).press("Enter");
    await row(page, "Lena").getByText("You: It is in stock.").waitFor();
    await ana.send(lena, "Likes blue", { direction: "note" });
    await ana.api.patch(`/contacts/${lena.contactId}`, { tags: ["vip"] });
    await page.getByText("Likes blue").waitFor();
    await tabs(page, "2 Mine", "1 Waiting");
    // Events come in order, so the tag's has been heard once this note shows.
    await ana.send(lena, "Tagged", { direction: "note" });
    await page.getByText("Tagged").waitFor();
    await receive(newCustomer("Zoe", "web"), "Hi");
    await tab(page, "1 Unassigned").waitFor();

    const requests = listRequests(page);
    await rendered();
    await receive(omar.customer, "", { attachments: [{ name: "a.jpg", mime: "image/jpeg" }] });
    await row(page, "Omar").getByText("Photo").waitFor();
    await row(page, "Omar").getByLabel("2 unread").waitFor();
    assert.deepEqual(requests, []);
    assert.deepEqual(await rendered(), ["Omar"]);
    assert.equal(
      await row(page, "Lena")
        .getByLabel(/unread/)
        .count(),
      0,
    );

    await swipe(row(page, "Lena"), 150);
    await page.getByText("No chat open").waitFor();
    await until(async () => (await ana.chat(lena)).unreadCount === 1);
  });

  it("selects by long press, acts on several, and leaves one that has news", async () => {
    const { ana, ben, receive, chats } = await teamWith(["Lena", "Omar", "Yuki"], "ana");
    const page = await stage.open(ana);
    await longPress(row(page, "Lena"));
    await button(page, "Select all").click();
    await receive(chats[1].customer, "Actually, wait");
    await page.getByText("Actually, wait").waitFor();
    await button(page, "Close").click();
    await page.getByText("Closed 2 chats. Omar: The customer has just written").waitFor();
    await button(page, "Undo").click();
    await until(async () => (await ana.view("mine")).length === 3);

    await button(page, "Inbox options").click();
    await button(page, "Select chats").click();
    await row(page, "Lena").click();
    await row(page, "Yuki").click();
    await page.context().setOffline(true);
    await until(() => button(page, "Assign").isDisabled());
    await page.context().setOffline(false);
    await button(page, "Assign").click();
    await page.getByRole("dialog").getByRole("button", { name: "Ben Okafor" }).click();
    await page.getByText("Assigned 2 chats").waitFor();
    assert.equal((await ben.view("mine")).length, 2);
  });

  it("pages to the end, refreshes on a pull, and opens a search hit at its message", async () => {
    const names = Array.from({ length: 44 }, (_, index) => `Rider ${index + 10}`);
    const { ana, receive, chats } = await teamWith(names);
    const [oldest] = chats;
    await receive(oldest.customer, "Is the CAFÉ racer still for sale?");
    for (let index = 0; index < 45; index++)
      await ana.send(oldest, `Note ${index}`, { direction: "note" });
    await ana.send(oldest, "Sold, sorry.");
    await ana.act(oldest, "close");
    const page = await stage.open(ana);
    await button(page, "See Unassigned").click();

    const finger = await touch(row(page, "Rider 53"));
    const refetched = page.waitForRequest(/view=unassigned/);
    await finger.move(0, 240);
    await finger.lift();
    await refetched;
    await page.mouse.move(200, 500);
    await until(async () => {
      await page.mouse.wheel(0, 2000);
      return row(page, "Rider 11").isVisible();
    });

    await page.getByLabel("Search people and messages").fill("cafe rac");
    const hit = row(page, "Rider 10");
    await hit.getByText("Closed").waitFor();
    assert.deepEqual(await hit.getByTestId("match").allTextContents(), ["CAFÉ", "rac"]);
    await hit.click();
    await page.getByText("Note 0", { exact: true }).waitFor();
  });

  it("frees the chat of someone who is away, and lets an old snooze lapse", async () => {
    const { ana, ben, receive, chats } = await teamWith(["Lena", "Omar"], "ben");
    const [lena, omar] = chats;
    const { clock, app } = stage.world;
    await ben.act(lena, "close");
    await ben.act(omar, "snooze", { snoozeUntil: toIso(clock.now() + 2 * DAY) });
    await receive(omar.customer, "Never mind");
    const bens = await stage.open(ben);
    await swipe(row(bens, "Omar"), -300);
    await bens.getByText("Closed Omar").waitFor();
    await button(bens, "Inbox options").click();
    await bens.getByRole("switch", { name: /^Away/ }).click();
    await bens.getByText("You are away.").waitFor();
    await until(async () => (await ben.account.get("/memberships")).items[0].away);

    clock.advance(3 * DAY);
    await wakeDueSnoozes(app);
    await receive(lena.customer, "It squeaks again");
    clock.advance(12 * MINUTE);
    const anas = await stage.open(ana);
    await tabs(anas, "1 Unassigned", "0 Snoozed", "1 Closed");
    await tab(anas, "1 Waiting").click();
    await row(anas, "Lena")
      .getByText(/^1[23] m waiting/)
      .waitFor();
    assert.equal((await ana.chat(omar)).status, "closed");
  });

  for (const colorScheme of ["light", "dark"]) {
    it(`filters, remembers it, and satisfies axe in the ${colorScheme} theme`, async () => {
      const { ana, ben, receive, chats } = await teamWith(["Lena", "Omar"], "ben");
      await ana.api.patch(`/contacts/${chats[0].contactId}`, { tags: ["vip"] });
      const sentAt = toIso(stage.world.clock.now() - 23.5 * HOUR);
      await ben.act(await receive(newCustomer("Yuki"), "Still there?", { sentAt }), "take-over");
      const page = await stage.open(ana, { colorScheme });
      const accessible = async () => assert.deepEqual(await accessibilityProblems(page), []);

      await button(page, "Filters").click();
      await page.getByRole("radio", { name: "Ben Okafor" }).click();
      await tab(page, "3 Ben").waitFor();
      await accessible();
      await page.getByRole("radio", { name: "vip" }).click();
      await button(page, "Show chats").click();
      await gone(row(page, "Omar"));
      await page.waitForFunction(() =>
        Object.entries(localStorage).some(([key, kept]) => /:inbox$/.test(key) && /vip/.test(kept)),
      );
      await page.reload();
      await tabs(page, "1 Ben", "1 Waiting");
      await button(page, "Remove filter: vip").click();

      const finger = await touch(row(page, "Omar"), 0.95);
      await finger.move(-170);
      await accessible();
      await finger.lift();
      await page.getByLabel("Search people and messages").fill("hello");
      await page.getByTestId("match").first().waitFor();
      await accessible();
      await longPress(row(page, "Lena"));
      await accessible();
      assert.deepEqual(page.problems, []);
    });
  }
});

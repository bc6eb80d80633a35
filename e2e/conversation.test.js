import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { tomorrowMorning } from "#core/zones";
import { until } from "../server/test/support/until.js";
import { newCustomer } from "../server/test/support/world.js";
import { skip } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const button = (within, name) => within.getByRole("button", { name, exact: true });
const idsIn = async (person, view) => (await person.view(view)).map(({ id }) => id);

describe("the conversation screen", { skip }, () => {
  const stage = setStage();

  /** Ana has a website visitor's chat open. */
  const openChat = async ({ mine } = {}) => {
    const team = await stage.world.addTeam();
    const visitor = newCustomer("Yuki Mori", "web");
    const chat = await team.receive(visitor, "Do you ship to Ireland?");
    if (mine) await team.ana.act(chat, "take-over");
    const page = await stage.open(team.ana, { path: `/b/${team.business.id}/chat/${chat.id}` });
    await page.getByLabel("Message", { exact: true }).waitFor();
    return { ...team, visitor, chat, page };
  };

  it("check 2: taking over moves a chat from Unassigned to Mine and shows an event", async () => {
    const { page, ana, chat } = await openChat();
    await button(page, "Take over").click();
    await page.getByText(/^Ana.* took over$/).waitFor();
    assert.deepEqual(await idsIn(ana, "unassigned"), []);
    assert.deepEqual(await idsIn(ana, "mine"), [chat.id]);
    await button(page, "Back").click();
    await page.getByRole("tab", { name: "1 Mine" }).click();
    await page.getByRole("button", { name: /^Yuki Mori/ }).waitFor();
    assert.deepEqual(page.problems, []);
  });

  it("check 3: handing over needs a note, which the teammate then sees", async () => {
    const { page, ben, chat, business } = await openChat({ mine: true });
    await button(page, "Hand over").click();
    const sheet = page.getByRole("dialog");
    await sheet.getByRole("radio", { name: "Ben Okafor" }).click();
    await button(sheet, "Hand over").click();
    await sheet.getByText("Add a note for your teammate.").waitFor();
    assert.deepEqual(await idsIn(ben, "mine"), []);

    await sheet.getByLabel("Note").fill("Needs refund");
    await button(sheet, "Hand over").click();
    await button(page, "Take over").waitFor();
    assert.deepEqual(await idsIn(ben, "mine"), [chat.id]);
    const bens = await stage.open(ben, { path: `/b/${business.id}/chat/${chat.id}` });
    await bens.getByText("Note from Ana · team only").waitFor();
    await bens.getByText("Needs refund").last().waitFor();
  });

  it("check 4: a snoozed chat wakes unread in Mine when the customer writes", async () => {
    const { page, ana, chat, visitor, receive } = await openChat();
    await button(page, "Snooze").click();
    await page.getByRole("button", { name: /^Tomorrow 9:00/ }).click();
    await button(page, "Reopen").waitFor();
    const { snoozeUntil } = await ana.chat(chat);
    assert.equal(snoozeUntil, tomorrowMorning(stage.world.clock.now(), "Europe/London"));
    await page.getByRole("dialog").waitFor({ state: "detached" });
    await button(page, "Back").click();
    await page.getByLabel("Message", { exact: true }).waitFor({ state: "detached" });

    await receive(visitor, "Any news?");
    const [woken] = await ana.view("mine");
    assert.deepEqual([woken.id, woken.status, woken.unreadCount], [chat.id, "open", 1]);
    await page.getByRole("tab", { name: "1 Mine" }).waitFor();
  });

  it("assigns, closes, reopens and snoozes from the header", async () => {
    const { page, ana, ben, chat } = await openChat();
    await button(page, "Assign").click();
    await page.getByRole("dialog").getByRole("button", { name: "Ben Okafor" }).click();
    await page.getByText("Ana Martins assigned this chat to Ben Okafor").waitFor();
    await button(page, "Close").click();
    await button(page, "Reopen").click();
    await button(page, "Snooze").click();
    await page.getByRole("button", { name: /^1 hour/ }).click();
    await button(page, "Reopen").waitFor();
    const { status, assigneeId } = await ana.chat(chat);
    assert.deepEqual([status, assigneeId], ["snoozed", ben.id]);
  });

  it("check 5: typing /ho offers the quick reply /hours, which fills the message", async () => {
    const { page, ana } = await openChat();
    await ana.api.post("/quick-replies", { shortcut: "hours", body: "We are open 9 to 6." });
    await page.reload();
    const input = page.getByLabel("Message", { exact: true });
    await input.fill("/ho");
    await page.getByRole("button", { name: /^\/hours/ }).click();
    await until(async () => (await input.inputValue()) === "We are open 9 to 6.");
  });

  it("holds a reply that a teammate got in before, until it is sent anyway", async () => {
    const { page, ben, chat } = await openChat();
    await page.getByRole("button", { name: "Take over", disabled: false }).waitFor();
    await page.context().setOffline(true);
    await page.getByLabel("Message", { exact: true }).fill("We do.");
    await button(page, "Send").click();
    await ben.send(chat, "Yes, we ship there.");
    await page.context().setOffline(false);
    await button(page, "Send anyway").click();
    await until(async () => (await ben.thread(chat)).some(({ body }) => body === "We do."));
  });

  it("queues replies offline, and sends them in order on reconnecting", async () => {
    const { page, ana, chat } = await openChat();
    await until(async () => (await ana.chat(chat)).unreadCount === 0);
    await page.context().setOffline(true);
    for (const words of ["We do.", "In three days."]) {
      await page.getByLabel("Message", { exact: true }).fill(words);
      await button(page, "Send").click();
    }
    await page.getByRole("img", { name: "Queued" }).nth(1).waitFor();
    await page.context().setOffline(false);
    await page.getByRole("img", { name: "Sent" }).nth(1).waitFor();
    const replies = (await ana.thread(chat)).filter(({ direction }) => direction === "out");
    assert.deepEqual(
      replies.map(({ body }) => body),
      ["In three days.", "We do."],
    );
  });
});

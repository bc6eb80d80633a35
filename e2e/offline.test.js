import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, it } from "node:test";
import { HOUR } from "#core/time";
import { until } from "../server/test/support/until.js";
import { newCustomer } from "../server/test/support/world.js";
import { fillSignIn, skip } from "./support/browser.js";
import { button, messageBox, write } from "./support/chat.js";
import { openChat, repliesIn, savedText, untilSaved } from "./support/offline.js";
import { setStage } from "./support/stage.js";

const untilReplies = (person, chat, expected) =>
  until(async () => !assert.deepEqual(await repliesIn(person, chat), expected));

describe("offline", { skip }, () => {
  const stage = setStage();

  it("check 8: Offline queueing", async () => {
    const { page, context, whatsapp, customer } = await openChat(stage, "whatsapp");
    await context.setOffline(true);
    await page.getByText("Offline", { exact: true }).last().waitFor();
    await write(page, "We do.");
    await page.getByRole("img", { name: "Queued" }).waitFor();
    await page.getByText("Offline · 1 message queued").last().waitFor();
    await context.setOffline(false);
    await page.getByRole("img", { name: /^(Sent|Delivered|Read)$/ }).waitFor();
    await until(() => whatsapp.sentTo(customer).length === 1);
    assert.deepEqual(page.problems, []);
  });

  it("starts offline with its lists, threads, drafts and queue, then catches up", async () => {
    const { page, context, ana, chat, customer, receive } = await openChat(stage);
    await context.setOffline(true);
    await write(page, "We do.");
    await write(page, "In three days.");
    await messageBox(page).fill("Anything else");
    await untilSaved(page, "Anything else");
    await receive(customer, "And to Wales?");

    await page.reload();
    await page.getByText("Offline · 2 messages queued").last().waitFor();
    await page.getByText("Do you ship to Ireland?").last().waitFor();
    assert.equal(await messageBox(page).inputValue(), "Anything else");

    await context.setOffline(false);
    await page.getByText("And to Wales?").last().waitFor();
    await untilReplies(ana, chat, ["We do.", "In three days."]);

    await button(page, "Back").click();
    await page.getByRole("button", { name: /^Yuki Mori/ }).waitFor();
    await until(() =>
      page.evaluate(() =>
        Object.entries(localStorage).some(
          ([key, text]) => /"views"/.test(key) && /Yuki/.test(text),
        ),
      ),
    );
    await context.setOffline(true);
    await page.goto(stage.world.url);
    await page.getByRole("button", { name: /^Yuki Mori/ }).waitFor();
    assert.deepEqual(page.problems, []);
  });

  it("sends once when the response is lost and the app restarts", async () => {
    const { page, context, ana, chat, whatsapp, customer } = await openChat(stage, "whatsapp");
    await context.route("**/messages", async (route) => {
      if (route.request().method() !== "POST") return route.fallback();
      await route.fetch();
      await route.abort();
    });
    await write(page, "We do.");
    await untilReplies(ana, chat, ["We do."]);
    await untilSaved(page, ":outbox/");

    await page.goto("about:blank");
    await context.unrouteAll({ behavior: "ignoreErrors" });
    const repeated = page.waitForResponse(
      (answer) => answer.request().method() === "POST" && answer.url().endsWith("/messages"),
    );
    await page.goBack();
    assert.equal((await repeated).status(), 200);
    await until(async () => !(await savedText(page)).includes(":outbox/"));
    await until(async () => (await ana.thread(chat)).every(({ status }) => status !== "queued"));
    assert.deepEqual(await repliesIn(ana, chat), ["We do."]);
    assert.equal(whatsapp.sentTo(customer).length, 1);
  });

  it("holds the sends behind a held one, and does not count them as queued", async () => {
    const { page, context, ben, chat } = await openChat(stage);
    await context.setOffline(true);
    await write(page, "We do.");
    await write(page, "In three days.");
    await ben.send(chat, "Yes, we ship there.");
    await context.setOffline(false);
    await button(page, "Send anyway").waitFor();
    await context.setOffline(true);
    await page.getByText("Offline", { exact: true }).last().waitFor();
    assert.equal(await button(page, "Send anyway").count(), 1);

    await context.setOffline(false);
    await button(page, "Send anyway").click();
    await untilReplies(ben, chat, ["Yes, we ship there.", "We do."]);
    await button(page, "Send anyway").click();
    await untilReplies(ben, chat, ["Yes, we ship there.", "We do.", "In three days."]);
  });

  it("keeps the queued sends and drafts of two tabs, in two businesses", async () => {
    const { page, context, ana, chat } = await openChat(stage);
    const other = await stage.world.addTeam({ name: "Corner Bakery" });
    await stage.world.join(other.business, "Ana Martins", "agent", ana.email);
    const otherChat = await other.receive(newCustomer("Omar Haddad", "web"), "Any rye left?");
    const tab = await context.newPage();
    await tab.goto(`${stage.world.url}/b/${other.business.id}/chat/${otherChat.id}`);
    await tab.getByText("Any rye left?").last().waitFor();
    await messageBox(tab).waitFor();

    await context.setOffline(true);
    await Promise.all([write(page, "We do."), write(tab, "Two loaves.")]);
    await Promise.all([messageBox(page).fill("First draft"), messageBox(tab).fill("Second draft")]);
    await page.getByText("Offline · 2 messages queued").last().waitFor();
    await untilSaved(page, "First draft", "Second draft");
    await tab.close();
    await page.reload();
    await until(async () => (await messageBox(page).inputValue()) === "First draft");
    await context.setOffline(false);
    await untilReplies(ana, chat, ["We do."]);
    await untilReplies(other.ana, otherChat, ["Two loaves."]);
    await untilSaved(page, "Second draft");
  });

  // Spelled out, so that a change to the stored shape fails here until it has a migration.
  it("loads the drafts and the queue of format 1", async () => {
    const { page, ana, chat, business, path } = await openChat(stage);
    await page.goto(`${stage.world.url}/health`);
    const queued = (body, order, clientId = randomUUID()) => [
      `outbox/${clientId}`,
      {
        ...{ clientId, order, businessId: business.id, conversationId: chat.id },
        ...{ direction: "out", body, authorName: "Ana Martins", createdAt: chat.lastMessageAt },
      },
    ];
    const records = [
      queued("Three", 3),
      queued("One", 1),
      queued("Two", 2),
      [`drafts/${business.id}/${chat.id}`, "An old draft"],
    ];
    await page.evaluate(
      ([userId, all]) => {
        for (const [key, record] of all)
          localStorage.setItem(`persist:account:${userId}:${key}`, JSON.stringify(record));
      },
      [ana.userId, records],
    );
    await page.goto(stage.world.url + path);
    await untilReplies(ana, chat, ["One", "Two", "Three"]);
    assert.equal(await messageBox(page).inputValue(), "An old draft");
  });

  it("shows nothing of a person who signed out offline, in any tab, to the next", async () => {
    const { page, context, ana, ben, chat, business, path } = await openChat(stage);
    const tab = await context.newPage();
    await tab.goto(`${stage.world.url}/b/${business.id}/settings`);
    await button(tab, "Sign out").waitFor();
    await context.setOffline(true);
    await write(page, "Ana's unsent reply");
    await messageBox(page).fill("Ana's draft");
    await untilSaved(tab, "Ana's draft");

    await button(tab, "Sign out").click();
    await tab
      .getByRole("dialog")
      .getByText(/1 .*message/)
      .waitFor();
    await button(tab.getByRole("dialog"), "Sign out").click();
    for (const each of [tab, page]) await button(each, "Sign in").waitFor();
    assert.doesNotMatch(await savedText(page), /Ana's|Ireland|Yuki/);

    await context.setOffline(false);
    await fillSignIn(tab, ben);
    await button(page, "Sign in").waitFor({ state: "detached" });
    await page.goto(stage.world.url + path);
    await write(page, "Ben here.");
    await untilReplies(ana, chat, ["Ben here."]);
  });

  it("stays signed in through a cold start with an expired token and a failing refresh", async () => {
    const { page, context } = await openChat(stage, "whatsapp");
    await context.setOffline(true);
    stage.world.clock.advance(25 * HOUR);
    await page.reload();
    await page.getByText("Do you ship to Ireland?").last().waitFor();

    let timeOuts = 0;
    await context.route("**/auth/refresh", (route) =>
      route.abort("timedout").then(() => timeOuts++),
    );
    await context.setOffline(false);
    await until(() => timeOuts > 0);
    await page.getByText("Reconnecting").last().waitFor();
    await page.getByText("Do you ship to Ireland?").last().waitFor();
    await context.unrouteAll();
    await page.getByText("Reconnecting").last().waitFor({ state: "detached" });

    // The phone's clock is 25 hours behind, and only the saved offset says so.
    await until(async () => /clockOffset":"\d{8}/.test(await savedText(page)));
    await context.setOffline(true);
    await page.reload();
    await page.getByText("Window closed").last().waitFor();
  });
});

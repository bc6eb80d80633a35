import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { until } from "../server/test/support/until.js";
import { newCustomer } from "../server/test/support/world.js";
import { accessibilityProblems, fillSignIn, skip } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const DARK_PAGE = "rgb(2, 4, 6)";

const button = (within, name) => within.getByRole("button", { name, exact: true });

const pageColour = (page) =>
  page.evaluate(() => getComputedStyle(document.documentElement).backgroundColor);

describe("Settings", { skip }, () => {
  const stage = setStage();
  const openSettings = (person, options) =>
    stage.open(person, { path: `/b/${person.businessId}/settings`, ...options });

  it("check 12: Theme", async () => {
    const { ana } = await stage.world.addTeam();
    const page = await openSettings(ana, { colorScheme: "light", serviceWorkers: "block" });
    await page.getByRole("radio", { name: "System", checked: true }).waitFor();
    assert.deepEqual(await accessibilityProblems(page), []);
    await page.getByRole("radio", { name: "Dark" }).click();
    await page.waitForFunction(() => localStorage["persist:device:preferences"].includes("dark"));

    await page.reload();
    await page.getByRole("radio", { name: "Dark", checked: true }).waitFor();
    const heading = page.getByRole("heading", { name: "Settings" });
    assert.equal(await heading.evaluate((h) => getComputedStyle(h).color), "rgb(248, 250, 252)");
    assert.deepEqual(await accessibilityProblems(page), []);

    // Dark before any of the app has loaded, so there is no flash.
    await page.route("**/_expo/static/js/**", (route) => route.abort());
    await page.reload();
    assert.equal(await pageColour(page), DARK_PAGE);
  });

  it("adds, changes and deletes a quick reply, and keeps the words of a refused one", async () => {
    const { ben } = await stage.world.addTeam();
    await ben.api.post("/quick-replies", { shortcut: "thanks", body: "Thank you!" });
    const page = await openSettings(ben);
    await page.getByRole("button", { name: /^Quick replies/ }).click();
    await button(page, "Add quick reply").click();
    await page.getByLabel("Shortcut").fill("/Thanks");
    await page.getByLabel("Reply", { exact: true }).fill("Nine to five.");
    await button(page, "Save").click();
    await page.getByText("Another quick reply has that shortcut.").waitFor();
    await button(page, "Back").click();
    await button(page, "Keep editing").click();
    await page.getByLabel("Shortcut").fill("hours");
    await button(page, "Save").click();

    await button(page, "/hours Nine to five.").click();
    await page.getByLabel("Reply", { exact: true }).fill("Nine to six.");
    await button(page, "Save").click();
    await button(page, "/thanks Thank you!").click();
    await button(page, "Delete").click();
    await button(page.getByRole("dialog"), "Delete").click();
    await button(page, "/hours Nine to six.").waitFor();
    const { items } = await ben.api.get("/quick-replies");
    assert.deepEqual(
      items.map(({ shortcut, body }) => [shortcut, body]),
      [["hours", "Nine to six."]],
    );
    assert.deepEqual(page.problems, []);
  });

  it("warns of an unsent message at an offline sign-out, and leaves nothing for the next person", async () => {
    const [first, second] = [await stage.world.addTeam(), await stage.world.addTeam()];
    const chat = await first.receive(newCustomer("Lena Fischer", "web"), "Is the frame in?");
    const page = await openSettings(first.ana);
    const stored = async () =>
      JSON.stringify(await page.context().storageState({ indexedDB: true }));
    await button(page, "Sign out").waitFor();
    const { refreshToken } = await page.evaluate(
      (key) => ({ refreshToken: localStorage[key] }),
      `refresh-token.${first.ana.userId}`,
    );
    await page.getByRole("tab", { name: "Inbox" }).click();
    await page.getByRole("tab", { name: /Unassigned$/ }).click();
    await page.getByRole("button", { name: /^Lena Fischer/ }).click();
    const composer = page.getByRole("textbox").filter({ visible: true });
    await button(page, "Send").waitFor();
    await page.context().setOffline(true);
    await composer.fill("Yes, in blue");
    await button(page, "Send").click();
    await button(page, "Back").click();

    await page.getByRole("tab", { name: "Settings" }).click();
    await button(page, "Sign out").click();
    await page.getByText("1 message has not been sent, and will be lost.").waitFor();
    await button(page.getByRole("dialog"), "Sign out").click();
    await button(page, "Sign in").waitFor();
    await page.context().setOffline(false);
    await fillSignIn(page, second.ben);
    await page.waitForURL(`**/b/${second.business.id}/**`);

    await until(async () => !(await stored()).includes(refreshToken));
    assert.doesNotMatch(await stored(), /Lena Fischer|in blue|Is the frame/);
    const refreshed = await first.ana.account.call("POST", "/auth/refresh", { refreshToken });
    assert.equal(refreshed.status, 401);
    // Her other device is still signed in.
    assert.equal((await first.ana.thread(chat)).length, 1);
  });
});

import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";
import { startPushService } from "../server/test/support/pushService.js";
import { until } from "../server/test/support/until.js";
import { newCustomer } from "../server/test/support/world.js";
import { accessibilityProblems, fillSignIn, skip } from "./support/browser.js";
import { button, messageBox } from "./support/chat.js";
import { untilSaved } from "./support/offline.js";
import { openPushBrowser } from "./support/push.js";
import { setStage } from "./support/stage.js";

const startingWith = (page, name, role = "button") =>
  page.getByRole(role, { name: new RegExp(`^${name}`) });

describe("notifications", { skip }, () => {
  const stage = setStage();
  let push;
  before(async () => (push = await startPushService()));
  after(() => push.close());

  /** Ana works for Harbor Bikes, which is open, and for Luna Dental, and has turned Web Push on. */
  const withWebPush = async () => {
    const { world, browser } = stage;
    push.allow(world.app);
    const harbor = await world.addTeam();
    const luna = await world.addTeam({ name: "Luna Dental" });
    await world.join(luna.business, "Ana Martins", "agent", harbor.ana.email);
    const device = push.newDevice();
    const phone = await openPushBrowser(browser, world, harbor.ana, device);
    await button(phone.page, "Turn on").click();
    await untilSaved(phone.page, 'webPush\\":\\"true');
    return { harbor, luna, device, phone, page: phone.page };
  };

  const expectLunasChat = async (page, words) => {
    await messageBox(page).waitFor();
    await page.getByText(words).and(page.locator(":visible")).first().waitFor();
    await button(page, "Back").click();
    await startingWith(page, "Luna Dental").waitFor();
  };

  it("check 10: Notification deep link", async () => {
    const { harbor, luna, device, phone, page } = await withWebPush();
    const drafted = await harbor.receive(newCustomer("Lena Fischer"), "Hello");
    const draftPath = `/b/${harbor.business.id}/chat/${drafted.id}`;
    await page.goto(stage.world.url + draftPath);
    await messageBox(page).fill("Half a thought");
    await untilSaved(page, "Half a thought");
    await phone.untilShown();
    await phone.kill();

    await luna.whatsapp.write(newCustomer("Inês Carvalho"), "Can I move Thursday?");
    const payload = await device.rang(({ businessId }) => businessId === luna.business.id);
    await phone.deliver(payload);
    await phone.untilShown("Inês Carvalho · Luna Dental: Can I move Thursday?");
    const address = await phone.tap(payload.tag);
    assert.equal(address, `/b/${luna.business.id}/chat/${payload.conversationId}`);

    const opened = await phone.reopen(address);
    await expectLunasChat(opened, "Can I move Thursday?");
    await opened.goto(stage.world.url + draftPath);
    await until(async () => (await messageBox(opened).inputValue()) === "Half a thought");
  });

  it("keeps one notification a chat, and on opening only those not dealt with", async () => {
    const { harbor, device, phone } = await withWebPush();
    await phone.kill();
    const customers = ["Lena", "Omar", "Yuki"].map((name) => newCustomer(name));
    const chats = [];
    for (let n = 0; n < 30; n++) chats[n % 3] = await harbor.receive(customers[n % 3], `No. ${n}`);
    for (const n of [27, 28, 29]) await device.rang(({ body }) => body === `No. ${n}`);
    for (const payload of device.received) await phone.deliver(payload);
    const left = "Yuki · Harbor Bikes: No. 29";
    await phone.untilShown("Lena · Harbor Bikes: No. 27", "Omar · Harbor Bikes: No. 28", left);

    await phone.deliver({
      ...(await device.rang(({ body }) => body === "No. 29")),
      at: 0,
      body: "Overtaken",
    });
    await harbor.ben.act(chats[0], "close");
    await harbor.ben.send(chats[1], "Done");
    await phone.context.addInitScript(() => {
      navigator.setAppBadge = async (count) => void (self.badge = count);
    });
    const page = await phone.reopen();
    await phone.untilShown(left);
    await page.waitForFunction(() => self.badge === 1);
  });

  it("opens from a banner or a tap while running, and shows nothing after signing out", async () => {
    const { harbor, luna, device, phone, page } = await withWebPush();
    await luna.receive(newCustomer("Inês Carvalho"), "Can I move Thursday?");
    await startingWith(page, "Open notification. Inês Carvalho · Luna Dental").click();
    await expectLunasChat(page, "Can I move Thursday?");

    const chat = await harbor.receive(newCustomer("Lena Fischer"), "Is the frame in?");
    const payload = await device.rang(({ tag }) => tag === chat.id);
    await phone.deliver(payload);
    await phone.untilShown("Lena Fischer · Harbor Bikes: Is the frame in?");
    assert.equal(await phone.tap(chat.id), null);
    await page.waitForURL(`**/b/${harbor.business.id}/chat/${chat.id}`);
    await button(page, "Back").click();

    await page.getByRole("tab", { name: "Settings" }).click();
    await button(page, "Sign out").click();
    await phone.context.setOffline(true);
    await button(page.getByRole("dialog"), "Sign out").click();
    await page.waitForFunction(() => !localStorage.getItem("subscribed"));
    await phone.context.setOffline(false);
    await fillSignIn(page, luna.ben);
    await button(page, "Turn on").click();
    await untilSaved(page, 'webPush\\":\\"true');
    await luna.ben.api.post("/notifications/test");
    await phone.deliver(payload);
    await phone.deliver(await device.rang(({ kind }) => kind === "test"));
    await phone.untilShown("Luna Dental: This is a test notification");
    assert.deepEqual(page.problems, []);
  });

  it("changes one business's settings from another, tests them and explains a silence", async () => {
    const { harbor, luna, page } = await withWebPush();
    const saved = async () => (await harbor.ana.account.get("/memberships")).items;
    await page.getByRole("tab", { name: "Settings" }).click();
    await startingWith(page, "Luna Dental").click();
    await page.getByRole("radio", { name: "All chats" }).click();
    await page.getByRole("checkbox", { name: "Email" }).click();
    await startingWith(page, "Show message text", "switch").click();
    await startingWith(page, "Change times and days").click();
    await page.getByLabel("From", { exact: true }).fill("07:00");
    await button(page, "Save").click();
    await page.getByText("Quiet hours must end at a different time").waitFor();
    await page.getByLabel("From", { exact: true }).fill("19:00");
    await page.getByRole("radiogroup", { name: "Sun" }).getByText("All day").click();
    await button(page, "Save").click();
    await page.getByText("Mon to Sat · All day on Sun").waitFor();
    await button(page, "4 h").click();
    await page.getByText(/^Right now: Paused until/).waitFor();
    await until(async () => (await saved())[1].notifications.pausedUntil);
    const [{ notifications: harbors }, { notifications: lunas }] = await saved();
    assert.deepEqual(
      [lunas.scope, lunas.channels, lunas.showText, lunas.quietHours.from, harbors.scope],
      ["all", ["whatsapp", "web"], false, "19:00", "mineAndUnassigned"],
    );
    assert.equal(lunas.quietHours.timezone, "Europe/London");
    assert.deepEqual(await accessibilityProblems(page), []);

    await luna.receive(newCustomer("Inês Carvalho"), "Can I move Thursday?");
    await button(page, "Send a test notification").click();
    await page.getByText("Test handed to the push service for 1 device.").waitFor();
    await startingWith(page, "Recent decisions").click();
    await startingWith(page, "Inês Carvalho Not notified: notifications were paused").waitFor();
    assert.deepEqual(await accessibilityProblems(page), []);
    await button(page, "Back").click();
    await button(page, "Back").click();
    await page.waitForURL(`**/b/${harbor.business.id}/settings`);
    assert.deepEqual(page.problems, []);
  });
});

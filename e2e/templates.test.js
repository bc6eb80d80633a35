import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { HOUR, toIso } from "#core/time";
import { approvedTemplate } from "../server/test/support/templates.js";
import { until } from "../server/test/support/until.js";
import { newCustomer } from "../server/test/support/world.js";
import { accessibilityProblems, newPage, skip } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const button = (within, name) => within.getByRole("button", { name, exact: true });
const field = (within, name) => within.getByRole("textbox", { name, exact: true });

describe("templates", { skip }, () => {
  const stage = setStage();

  it("check 1: Reply window closes", async () => {
    const team = await stage.world.addTeam();
    await approvedTemplate(team, {
      name: "order_ready",
      header: "Order {{1}}",
      body: "Hello {{1}}, your bike is ready.",
      buttons: [{ label: "See order", url: "https://shop.example/orders/{{1}}" }],
    });
    const customer = newCustomer("Inês Costa");
    const sentAt = toIso(stage.world.clock.now() - 25 * HOUR);
    const chat = await team.receive(customer, "Is it ready?", { sentAt });
    const page = await stage.open(team.ben, { path: `/b/${team.business.id}/chat/${chat.id}` });
    await page
      .getByText("Window closed", { exact: true })
      .filter({ visible: true })
      .first()
      .waitFor();
    assert.equal(
      await page.getByRole("textbox", { name: "Message", exact: true, disabled: false }).count(),
      0,
    );

    await button(page, "Choose a template").click();
    const sheet = page.getByRole("dialog");
    await sheet.getByRole("button", { name: /^order_ready/ }).click();
    await field(sheet, "Header {{1}}").fill("1042");
    await field(sheet, "Message {{1}}").fill("Inês");
    await sheet.getByText("Hello Inês, your bike is ready.").waitFor();
    await button(sheet, "Send template").click();
    await sheet.getByText("Fill this in.").waitFor();
    assert.deepEqual(team.whatsapp.sentTo(customer), []);

    await field(sheet, "End of the link “See order”").fill("1042");
    await button(sheet, "Send template").click();
    const { text, links } = await until(() => team.whatsapp.chatWith(customer.phone)[0]);
    assert.equal(text, "Order 1042\nHello Inês, your bike is ready.");
    assert.deepEqual(links, ["https://shop.example/orders/1042"]);
    await page.getByRole("log").getByText("Order 1042", { exact: true }).waitFor();
    assert.deepEqual(page.problems, []);
  });

  it("check 7: Template rejection", async () => {
    const { ana, business } = await stage.world.addTeam();
    const page = await stage.open(ana, { path: `/b/${business.id}/manage/templates` });
    await button(page, "New template").click();
    await field(page, "Name").fill("spring_sale");
    await field(page, "Body").fill("Hello {{2}}, all bells are half price.");
    await page.getByText("Number the variables from {{1}}, with no gaps.").waitFor();
    await field(page, "Body").fill("Hello {{1}}, all bells are half price.");
    await field(page, "Message {{1}}").fill("Sam");
    assert.deepEqual(await accessibilityProblems(page), []);

    await page.context().setOffline(true);
    await page.getByRole("button", { name: "Submit for approval", disabled: true }).waitFor();
    await page.context().setOffline(false);
    await button(page, "Submit for approval").click();
    const row = page.getByRole("button", { name: /^spring_sale/ });
    await row.getByText("Pending").waitFor();

    const meta = await newPage(stage.browser);
    await meta.goto(`${stage.world.platform.url}/meta`);
    const review = meta.getByRole("form", { name: "spring_sale" });
    await review.getByLabel("Reason").fill("An offer is marketing.");
    await button(review, "Reject").click();
    await row.getByText("Rejected").waitFor();
    await row.getByText("An offer is marketing.").waitFor();

    await row.click();
    await page.getByRole("radio", { name: "Marketing" }).click();
    await button(page, "Submit for approval").click();
    await row.getByText("Pending").waitFor();
    assert.deepEqual(page.problems, []);
  });

  it("the simulator's pages send a photo and fail a send", async () => {
    const { ana, whatsapp } = await stage.world.addTeam({ name: "Played Shop" });
    const page = await newPage(stage.browser);
    await page.goto(`${stage.world.platform.url}/?line=${whatsapp.phoneNumberId}`);
    await page.getByLabel("Kind").selectOption("Photo");
    await button(page, "Send").click();
    const chat = await until(async () =>
      (await ana.view("unassigned")).find(({ lastMessage }) => lastMessage.attachments[0].id),
    );
    assert.equal(chat.lastMessage.attachments[0].mime, "image/png");

    await page.getByRole("link", { name: /^Play Meta/ }).click();
    await page.getByRole("combobox", { name: /^Of/ }).selectOption("Played Shop");
    await page.getByLabel("Because").selectOption("The number cannot be reached");
    await button(page, "Accept it, then report it failed").click();
    await page.getByText("A send of Played Shop will fail").waitFor();
    await ana.send(chat, "Nice");
    assert.match(await until(async () => (await ana.thread(chat))[0].error), /cannot be reached/);
  });
});

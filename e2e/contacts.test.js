import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { addMailTeam } from "../server/test/support/emails.js";
import { startSmtp } from "../server/test/support/mailServers.js";
import { until } from "../server/test/support/until.js";
import { accessibilityProblems, skip } from "./support/browser.js";
import { write } from "./support/chat.js";
import { setStage } from "./support/stage.js";

const button = (page, name) => page.getByRole("button", { name });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });

describe("contacts", { skip }, () => {
  const stage = setStage();

  it("adds a contact past a bad number and a duplicate, edits it and starts a chat", async () => {
    const { ana, ben } = await stage.world.addTeam();
    await ana.api.post("/contacts", { name: "Rui Alves", phone: "+447400123456", tags: ["trade"] });
    const page = await stage.open(ben, { path: `/b/${ben.businessId}/contacts` });
    await button(page, "Add contact").click();
    await field(page, "Name").fill("Zoë Hart");
    await field(page, "Tags").fill("VIP, ");
    for (const [typed, answer] of [
      ["+44 74", "Enter a full phone number"],
      ["0044 7400 123 456", "Open Rui Alves"],
      ["+44 (0)7400 654321", "Start chat"],
    ]) {
      await field(page, "Phone").fill(typed);
      await button(page, "Save").click();
      await page.getByText(answer).first().waitFor();
    }

    const [{ id }] = (await ana.api.get("/contacts?tag=vip")).items;
    await field(page, "Notes").fill("Rides a 54 cm frame");
    await ana.api.patch(`/contacts/${id}`, { email: "zoe@example.com" });
    await until(async () => (await field(page, "Email").inputValue()) === "zoe@example.com");
    await button(page, "Save").click();
    await page.getByText("Contact saved").waitFor();
    await page.getByRole("switch", { name: "Opted out of marketing" }).click();
    await page.getByRole("switch", { checked: true, disabled: false }).waitFor();
    const { phone, email, notes, optedOut } = await ana.api.get(`/contacts/${id}`);
    assert.deepEqual(
      [phone, email, notes, optedOut],
      ["+447400654321", "zoe@example.com", "Rides a 54 cm frame", true],
    );
    assert.deepEqual(await accessibilityProblems(page), []);

    await button(page, "Start chat").click();
    await page.getByText("Window closed").first().waitFor();
    await page.getByRole("link", { name: /^Zoë Hart/ }).click();
    await page.getByText("Window closed").first().waitFor({ state: "detached" });
    await button(page, "Back").click();
    await page.getByRole("radio", { name: "trade" }).click();
    await button(page, "Zoë Hart").waitFor({ state: "detached" });
    await button(page, "Rui Alves").waitFor();
    assert.deepEqual(page.problems, []);
  });

  it("asks for the channel and a subject when a contact can be written to in two ways", async (t) => {
    const smtp = await startSmtp();
    t.after(smtp.close);
    const { ana, business } = await addMailTeam(stage.world, smtp);
    const contact = { name: "Rui Alves", phone: "+447400123456", email: "rui@example.com" };
    const { id } = await ana.api.post("/contacts", contact);
    const page = await stage.open(ana, { path: `/b/${business.id}/contact/${id}` });
    await button(page, "Start chat").click();
    await page
      .getByRole("dialog")
      .getByRole("button", { name: /^Email/ })
      .click();
    await field(page, "Subject").fill("Your frame is in");
    await button(page, "Write the email").click();
    await write(page, "Come by any time.");
    const { subject, to } = await until(() => smtp.sent[0]);
    assert.deepEqual([subject, to.value[0].address], ["Your frame is in", "rui@example.com"]);
    assert.deepEqual(page.problems, []);
  });
});

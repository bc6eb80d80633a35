import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { addDaysTo, dayIn, instantIn } from "#core/zones";
import { changeMember } from "../server/src/services/team.js";
import { addContacts, timesSent } from "../server/test/support/campaigns.js";
import { approvedTemplate } from "../server/test/support/templates.js";
import { newCustomer } from "../server/test/support/world.js";
import { accessibilityProblems, skip } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const named = (role) => (page, name, state) =>
  page.getByRole(role, { name, exact: true, ...state });
const [button, tab, radio, figure] = ["button", "tab", "radio", "group"].map(named);

describe("the Manage tab", { skip }, () => {
  const stage = setStage();

  const openComposer = async (fieldsOf, options) => {
    const team = await stage.world.addTeam();
    const contacts = await addContacts(stage.world.app, team.business, 12, fieldsOf);
    await approvedTemplate(team, { name: "winter_sale" });
    const path = `/b/${team.business.id}/manage`;
    const page = await stage.open(team.ana, { path, ...options });
    await button(page, "New campaign").click();
    await page.getByRole("button", { name: "winter_sale" }).click();
    return { ...team, contacts, page };
  };

  it("check 6: Campaign cost preview", async () => {
    const { page, whatsapp, contacts } = await openComposer((index) => ({
      tags: [index < 10 ? "vip" : "lapsed"],
      optedOut: index < 2 || index >= 10,
    }));
    await radio(page, "A tag").click();
    await radio(page, "lapsed").click();
    await figure(page, "Recipients: 0").waitFor();
    assert.ok(await button(page, "Confirm").isDisabled());

    await radio(page, "vip").click();
    for (const line of ["Recipients: 8", "Excluded: 2", "Unit price: €0.05"]) {
      await figure(page, line).waitFor();
    }
    await figure(page, "Estimated total: €0.40").waitFor();
    await page.context().setOffline(true);
    await button(page, "Confirm", { disabled: true }).waitFor();
    await page.context().setOffline(false);

    await button(page, "Confirm").click();
    await page.getByText("Fill this in.").waitFor();
    await page.getByRole("checkbox", { name: "Contact's name" }).click();
    assert.deepEqual(await accessibilityProblems(page), []);
    await button(page, "Confirm").dblclick();
    await figure(page, "Read: 8").waitFor();
    await page.getByText("Done", { exact: true }).waitFor();
    assert.deepEqual(timesSent(whatsapp, contacts), [0, 0, 1, 1, 1, 1, 1, 1, 1, 1, 0, 0]);
    assert.deepEqual(whatsapp.sentTo(contacts[2]), ["Hello Guest 2, our sale starts today."]);
    assert.deepEqual(page.problems, []);
  });

  it("schedules for picked contacts on the business's clock, and cancels", async () => {
    const { page, ana } = await openComposer(undefined, { timezoneId: "Asia/Dubai" });
    await radio(page, "Pick contacts").click();
    await page.getByLabel("Search name, phone or email").fill("guest 9");
    await page.getByRole("checkbox", { name: "Guest 9" }).click();
    await page.getByRole("textbox", { name: "{{1}}" }).fill("friend");
    await radio(page, "At a set time").click();
    await page.getByLabel("Send at").fill("2020-01-01T08:30");
    await page.getByText("Pick a time in the future.").waitFor();
    const day = addDaysTo(dayIn(stage.world.clock.now(), "Europe/London"), 3);
    await page.getByLabel("Send at").fill(`${day}T08:30`);
    await page.getByText(/:30 on your phone/).waitFor();
    await button(page, "Confirm").click();

    await page.getByText("08:30 in London").waitFor();
    const [{ scheduledAt, recipientCount }] = (await ana.api.get("/campaigns")).items;
    assert.deepEqual([scheduledAt, recipientCount], [instantIn(day, "08:30", "Europe/London"), 1]);
    await button(page, "Cancel campaign").click();
    await button(page, "Yes, cancel it").click();
    await page.getByText("Cancelled", { exact: true }).waitFor();
  });

  it("check 11: Agent role limits", async () => {
    const { business, ben, receive } = await stage.world.addTeam();
    await receive(newCustomer("Lena"), "Hello");
    const page = await stage.open(ben, { path: `/b/${business.id}/manage/reports` });
    const isRefused = async () => {
      await page.getByText("Only admins can open this").waitFor();
      for (const name of ["Manage", "Campaigns", "Templates", "Reports"]) {
        assert.equal(await tab(page, name).count(), 0, name);
      }
    };
    await isRefused();
    await tab(page, "Contacts").waitFor();

    const setRole = (role) =>
      changeMember(stage.world.app, { businessId: business.id, email: ben.email }, { role });
    await setRole("admin");
    await tab(page, "Manage").waitFor();
    await tab(page, "Reports").click();
    await radio(page, "30 days").click();
    await page.getByRole("row").nth(30).waitFor();
    await figure(page, "Received: 1").waitFor();
    assert.deepEqual(await accessibilityProblems(page), []);

    await setRole("agent");
    await isRefused();
    assert.deepEqual(page.problems, []);
  });
});

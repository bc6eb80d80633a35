import assert from "node:assert/strict";
import { describe, it } from "node:test";
import { HOUR, toIso } from "#core/time";
import { newCustomer } from "../server/test/support/world.js";
import { skip } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const viewport = { width: 320, height: 568 };

const assertOnScreen = async (locator) => {
  const { x, width } = await locator.boundingBox();
  assert.ok(x >= 0 && x + width <= viewport.width, `from ${x} to ${x + width}`);
};

describe("a narrow phone", { skip }, () => {
  const stage = setStage();

  it("fits the five views and a long Arabic name, which does not turn a sentence round", async () => {
    const { ana, receive } = await stage.world.addTeam({
      name: "Bicycle Repair ".repeat(5).trim(),
    });
    const sentAt = toIso(stage.world.clock.now() - 25 * HOUR);
    await receive(newCustomer("فاطمة".repeat(12)), "Hello", { sentAt });
    const page = await stage.open(ana, { viewport });
    await page.getByRole("tab", { name: "1 Unassigned" }).click();
    await assertOnScreen(page.getByRole("tab", { name: "0 Closed" }));

    await page.getByRole("button", { name: /^فاطمة/ }).click();
    const sentence = page.getByText(/Only a template can be sent/);
    await assertOnScreen(sentence);
    assert.equal(await sentence.evaluate((text) => getComputedStyle(text).direction), "ltr");
    const assignee = page.getByText("· unassigned");
    assert.ok(await assignee.evaluate((text) => text.scrollWidth <= text.clientWidth));
    assert.deepEqual(page.problems, []);
  });
});

import { after, afterEach, before } from "node:test";
import { startWorld } from "../../server/test/support/world.js";
import { launchBrowser, openAs } from "./browser.js";

/** Call inside `describe`: one server and browser for the suite, and fresh profiles for each test. */
export const setStage = (worldOptions) => {
  const stage = { open: (person, options) => openAs(stage.browser, stage.world, person, options) };
  before(async () => {
    [stage.world, stage.browser] = await Promise.all([startWorld(worldOptions), launchBrowser()]);
  });
  afterEach(() => Promise.all(stage.browser.contexts().map((context) => context.close())));
  after(async () => {
    await stage.browser?.close();
    await stage.world?.close();
  });
  return stage;
};

import fs from "node:fs/promises";
import { createRequire } from "node:module";
import { chromium } from "playwright-core";
import { findProgram, skipWithout } from "../../server/test/support/programs.js";

const executablePath =
  process.env.CHROMIUM ?? findProgram(["chromium", "chromium-browser", "google-chrome"]);

/** The `skip` option of every suite that needs a browser. */
export const skip = skipWithout(executablePath, "Chromium");

export const PHONE = { width: 390, height: 844 };

export const launchBrowser = () =>
  chromium.launch({ executablePath, args: ["--disable-quic", "--disable-background-networking"] });

/** A page in a browser profile of its own. `page.problems` gathers uncaught errors and warnings. */
export const newPage = async (browser, options) => {
  const context = await browser.newContext({
    viewport: PHONE,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
    ...options,
  });
  context.setDefaultTimeout(60_000);
  const page = Object.assign(await context.newPage(), { problems: [] });
  page.on("pageerror", (error) => page.problems.push(error.stack));
  page.on("console", (entry) => {
    const isRefusedRequest = /Failed to load resource|WebSocket/.test(entry.text());
    if (["warning", "error"].includes(entry.type()) && !isRefusedRequest)
      page.problems.push(entry.text());
  });
  return page;
};

export const fillSignIn = async (page, { email, password }) => {
  await page.getByLabel("Email", { exact: true }).fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
};

/** The app, signed in as `person`, at `path` (such as `/b/<business>/chat/<conversation>`). */
export const openAs = async (browser, { url }, person, { path = "/", ...options } = {}) => {
  const page = await newPage(browser, options);
  await page.goto(url + path);
  await fillSignIn(page, person);
  await page.getByLabel("Password", { exact: true }).waitFor({ state: "detached" });
  return page;
};

/** What axe finds serious or critical on the page, as readable lines. */
export const accessibilityProblems = async (page) => {
  await page.evaluate(
    await fs.readFile(createRequire(import.meta.url).resolve("axe-core"), "utf8"),
  );
  const { violations } = await page.evaluate(() => globalThis.axe.run());
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
};

import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { describe, it } from "node:test";
import { newPage, skip } from "./support/browser.js";
import { button } from "./support/chat.js";
import { untilInstalled } from "./support/offline.js";
import { setStage } from "./support/stage.js";

describe("the installed web app", { skip }, () => {
  const stage = setStage();

  const install = async (url) => {
    const page = await newPage(stage.browser);
    await page.goto(url);
    await untilInstalled(page);
    return page;
  };

  it("has a manifest, and serves its shell only for its own addresses", async () => {
    const { url } = stage.world;
    const page = await install(url);
    const devtools = await page.context().newCDPSession(page);
    const { errors, data } = await devtools.send("Page.getAppManifest");
    const { display, icons } = JSON.parse(data);
    assert.deepEqual([errors, display], [[], "standalone"]);
    for (const { src, type } of icons)
      assert.equal((await fetch(url + src)).headers.get("content-type"), type);

    const isFromWorker = async (address) => (await page.goto(url + address)).fromServiceWorker();
    for (const address of ["/", "/?from=home", "/b/1/inbox"])
      assert.ok(await isFromWorker(address), address);
    for (const address of [
      "/api/v1/memberships",
      "/webhooks/whatsapp",
      "/widget.js",
      "/set-password",
      "/health",
    ])
      assert.ok(!(await isFromWorker(address)), address);
  });

  it("offers a new build on a return to the screen, and keeps the old one for open tabs", async (t) => {
    let rewrites = {};
    const deployment = createServer(async ({ url }, response) => {
      const answer = await fetch(stage.world.url + url);
      const rewrite = rewrites[url.split("?")[0]];
      response.setHeader("content-type", answer.headers.get("content-type"));
      response.end(
        rewrite ? rewrite(await answer.text()) : Buffer.from(await answer.arrayBuffer()),
      );
    }).listen(0, "127.0.0.1");
    t.after(() => deployment.close().closeAllConnections());
    await once(deployment, "listening");
    const page = await install(`http://127.0.0.1:${deployment.address().port}`);
    await button(page, "Sign in").waitFor();

    const bundle = await page.locator("link[rel=stylesheet]").getAttribute("href");
    rewrites = {
      [bundle]: () => "gone from the server",
      "/index.html": (html) => html.replace("<body>", '<body data-build="next">'),
      "/sw.js": (script) =>
        script.replace('"/index.html",revision:"', "$&next").replace(bundle, `${bundle}?next`),
    };
    await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await button(page, "Reload").click();
    await page.locator("body[data-build=next]").waitFor();
    const served = await page.evaluate(async (url) => (await fetch(url)).text(), bundle);
    assert.equal(served, await (await fetch(stage.world.url + bundle)).text());
  });
});

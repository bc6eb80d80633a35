import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import { text } from "node:stream/consumers";
import { after, before, describe, it } from "node:test";
import { until } from "../server/test/support/until.js";
import { newCustomer } from "../server/test/support/world.js";
import { skip } from "./support/browser.js";
import { setStage } from "./support/stage.js";

const SECRET = "my-card-ends-4111";

const button = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}`) });

// Each runs in the page, under the word by which its report is known.
const FAULTS = {
  onunhandledrejection: (secret) => {
    console.log(secret);
    Promise.reject({ body: secret });
  },
  // Its words are shaped like a line of a stack trace.
  RangeError: (secret) => {
    throw new RangeError(`${secret}\n    at ${secret} (${location.origin}/${secret}.js:1:1)`);
  },
};

describe("crash reports", { skip }, () => {
  const received = [];
  const receiver = http.createServer(async (request, response) => {
    received.push(`${request.url}\n${JSON.stringify(request.headers)}\n${await text(request)}`);
    response.writeHead(200, { "access-control-allow-origin": "*" }).end("{}");
  });
  before(() => once(receiver.listen(0, "127.0.0.1"), "listening"));
  after(() => receiver.close().closeAllConnections());
  const stage = setStage();

  /** Reads and searches for a customer's words, then makes a screen crash on them. */
  const useAndCrash = async (sentryDsn) => {
    stage.world.app.config.sentryDsn = sentryDsn;
    const { ana, receive } = await stage.world.addTeam();
    await receive(newCustomer("Lena Fischer"), SECRET);
    const page = await stage.open(ana, { serviceWorkers: "block" });
    const items = [{ id: "broken", shortcut: "card", body: { [SECRET]: true } }];
    await page.route("**/quick-replies", (route) => route.fulfill({ json: { items } }));
    await page.getByLabel("Search people and messages").fill(SECRET);
    await button(page, "Lena Fischer").waitFor();
    await page.getByRole("tab", { name: "Settings" }).click();
    await button(page, "Quick replies").click();
    await button(page, "Back to the Inbox").click();
    await page.getByRole("heading", { name: "Harbor Bikes" }).waitFor();
    return page;
  };

  it("offers a way back, and without a DSN does not even load the reporter", async () => {
    const page = await useAndCrash(undefined);
    assert.equal(await page.evaluate(() => typeof globalThis.__SENTRY__), "undefined");
    assert.deepEqual(received, []);
  });

  it("sends the error and the release, and no word of any message", async () => {
    const page = await useAndCrash(`http://key@127.0.0.1:${receiver.address().port}/1`);
    await until(() => received.length > 0);
    for (const [kind, fault] of Object.entries(FAULTS)) {
      // From the page's own origin, because the browser mutes the errors of any other script.
      await page.route(`**/${kind}.js`, (route) =>
        route.fulfill({ contentType: "text/javascript", body: `(${fault})("${SECRET}")` }),
      );
      await page.addScriptTag({ url: `/${kind}.js` });
      await until(() => received.join().includes(kind));
    }

    const reports = received.map((envelope) => JSON.parse(envelope.split("\n").at(-1)));
    assert.ok(reports.every(({ release }) => /^team-inbox@\d/.test(release)));
    assert.ok(reports.every(({ breadcrumbs }) => breadcrumbs === undefined));
    assert.ok(reports[0].exception.values[0].stacktrace.frames.length > 0);
    assert.doesNotMatch(received.join("\n"), /card-ends|Lena/);
  });
});

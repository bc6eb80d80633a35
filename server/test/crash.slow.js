import assert from "node:assert/strict";
import fs from "node:fs";
import { describe, it } from "node:test";
import { setTimeout as delay } from "node:timers/promises";
import fc from "fast-check";
import { DAY, MINUTE } from "#core/time";
import { ROUND_SIZE } from "../src/services/campaigns/beginRound.js";
import { addContacts, campaignOf, timesSent } from "./support/campaigns.js";
import { draw } from "./support/seed.js";
import { approvedTemplate } from "./support/templates.js";
import { startTraffic } from "./support/traffic.js";
import { DATABASES, startTrial } from "./support/trial.js";
import { until } from "./support/until.js";

const GUESTS = 100;
const CHATS = 6;
const DURING = ["campaign", "download", "reply", "ingest"];

const moments = draw(
  fc.record({ calls: fc.integer({ min: 1, max: 40 }), laterMs: fc.integer({ min: 0, max: 20 }) }),
  DURING.length,
);

/** Resolves in the middle of the work named by `kind`. */
const midst = ({ gateway }, traffic, kind, { calls }) => {
  if (kind === "ingest") return traffic.more(calls);
  let left = kind === "download" ? 1 : calls;
  return new Promise((resolve) => {
    gateway.intercept = ({ kind: seen, response }) => {
      if (seen !== kind || --left !== 0) return;
      if (kind === "download") response.writeHead(200).write("The start of a photo");
      resolve();
    };
  });
};

const draftsOf = ({ files }) => files().filter((file) => file.endsWith(".part"));

describe("kill -9", { concurrency: true }, () => {
  for (const [database, postgresUrl, options] of DATABASES) {
    it(`loses nothing and sends nothing twice on ${database}`, options, async (t) => {
      const trial = await startTrial(t, postgresUrl, {
        prepare: (app, business) => addContacts(app, business, GUESTS, () => ({ tags: ["guest"] })),
      });
      const { api, line, prepared: guests } = trial;
      const template = await approvedTemplate({ ana: { api: api() }, whatsapp: line });
      const traffic = await startTraffic(trial, { chatCount: CHATS });
      const audience = { audienceType: "tag", audienceTag: "guest" };
      const { id } = await api().post("/campaigns", campaignOf(template, audience));

      traffic.flow();
      let { server } = trial;
      for (const [index, kind] of DURING.entries()) {
        await midst(trial, traffic, kind, moments[index]);
        if (kind === "download") await until(() => draftsOf(trial).length > 0);
        await delay(moments[index].laterMs);
        await server.stop("SIGKILL");
        const yesterday = new Date(Date.now() - DAY);
        for (const draft of draftsOf(trial)) fs.utimesSync(draft, yesterday, yesterday);
        server = await trial.serve();
      }
      await traffic.audit(t, { refusals: [0], mostFlagged: DURING.length * CHATS });
      await until(() => draftsOf(trial).length === 0);

      const campaign = await until(async () => {
        const found = await api().get(`/campaigns/${id}`);
        return found.status === "done" && found;
      }, 4 * MINUTE);
      const times = timesSent(line, guests);
      const reached = times.filter(Boolean).length;
      t.diagnostic(`campaign: ${reached} reached, ${campaign.unconfirmed} flagged of ${GUESTS}`);
      assert.equal(Math.max(...times), 1);
      assert.equal(campaign.sent + campaign.unconfirmed, GUESTS);
      assert.ok(campaign.sent <= reached && campaign.unconfirmed <= DURING.length * ROUND_SIZE);
    });
  }
});

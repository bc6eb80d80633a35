import assert from "node:assert/strict";
import { it } from "node:test";
import { MINUTE } from "#core/time";
import { startSimulator } from "../../simulator/src/whatsapp/index.js";
import { openApp } from "../src/app.js";
import { readConfig } from "../src/platform/config.js";
import { ROUND_SIZE } from "../src/services/campaigns/beginRound.js";
import { addContacts, campaignOf, timesSent } from "./support/campaigns.js";
import { newInstallation } from "./support/installation.js";
import { approvedTemplate } from "./support/templates.js";
import { until } from "./support/until.js";

const RECIPIENTS = 3000;

// Two servers on PostgreSQL, or one on the embedded database.
it("sends a campaign to 3,000, confirmed twice and killed halfway, to nobody twice", async (t) => {
  const { TEST_DATABASE_URL } = process.env;
  const platform = await startSimulator();
  const site = await newInstallation(TEST_DATABASE_URL, { WHATSAPP_API_URL: platform.apiUrl });
  t.after(() => Promise.all([platform.close(), site.remove()]));
  const serve = () =>
    Promise.all(Array.from({ length: TEST_DATABASE_URL ? 2 : 1 }, () => site.serve()));

  const { business, admin } = await site.addTeam();
  let servers;
  const app = await openApp(readConfig(site.settings));
  const whatsapp = await platform.connect(app, business, () => servers[0].url);
  const contacts = await addContacts(app, business, RECIPIENTS);
  await app.close();
  const reached = () => timesSent(whatsapp, contacts).filter(Boolean).length;

  servers = await serve();
  const taps = await Promise.all([servers[0].signIn(admin), servers.at(-1).signIn(admin)]);
  const body = campaignOf(await approvedTemplate({ ana: taps[0], whatsapp }));
  const [{ id }, twin] = await Promise.all(taps.map(({ api }) => api.post("/campaigns", body)));
  assert.equal(twin.id, id);

  // In the middle of a round: the platform has a send, and no server will hear its answer.
  const accept = whatsapp.accept.bind(whatsapp);
  let accepted = 0;
  whatsapp.accept = (send) => {
    if (++accepted === RECIPIENTS / 2 + 5) servers.forEach((server) => server.stop("SIGKILL"));
    return accept(send);
  };
  await Promise.all(servers.map(({ exited }) => exited));
  servers = await serve();

  const { api } = await servers[0].signIn(admin);
  const campaign = await until(async () => {
    const found = await api.get(`/campaigns/${id}`);
    return found.status === "done" && found;
  }, 8 * MINUTE);
  assert.equal(Math.max(...timesSent(whatsapp, contacts)), 1);
  assert.ok(reached() >= RECIPIENTS - ROUND_SIZE, `${reached()} were reached`);
  assert.equal(campaign.sent + campaign.unconfirmed, RECIPIENTS);
  assert.ok(campaign.sent <= reached() && campaign.unconfirmed <= ROUND_SIZE);
});

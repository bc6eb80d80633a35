import { setTimeout as delay } from "node:timers/promises";
import { SECOND, toIso } from "#core/time";
import { repeat } from "../platform/repeat.js";
import { listDueCampaigns } from "../repositories/campaigns.js";
import { announceProgress } from "../services/campaigns/news.js";
import { ROUND_MS, sendRound } from "../services/campaigns/sendRound.js";

/** Sends each due campaign round by round. After a longer pause, the sweep finds it again. */
export const start = (app) => {
  const running = new Map();
  let stopped = false;

  const run = async (campaign) => {
    try {
      while (!stopped) {
        const waitMs = await sendRound(app, campaign);
        if (waitMs === null || waitMs > ROUND_MS) break;
        // A timer may fire a millisecond early, when the round is not yet due.
        await delay(waitMs + 2);
      }
    } catch (err) {
      app.log.error({ err }, "sending a campaign failed");
    }
    running.delete(campaign.id);
  };

  const stopSweep = repeat(app.log, "finding due campaigns", SECOND, async () => {
    announceProgress(app);
    for (const campaign of await listDueCampaigns(app.db, toIso(app.clock.now()))) {
      if (!stopped && !running.has(campaign.id)) running.set(campaign.id, run(campaign));
    }
  });

  return async () => {
    stopped = true;
    await stopSweep();
    await Promise.all(running.values());
  };
};

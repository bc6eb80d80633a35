import { listBusinesses } from "../../../server/src/services/team.js";
import { seedInbox } from "./inbox.js";
import { ACCOUNTS, seedTeams } from "./teams.js";

/** Seeds a new demo, and starts what stands in for the outside world. */
export const startDemo = async (app) => {
  app.config.whatsappApiUrl = "http://127.0.0.1:1";
  if ((await listBusinesses(app)).length === 0) await seedInbox(app, await seedTeams(app));
  return { serverIsUp: async () => ({ accounts: ACCOUNTS }), close: async () => {} };
};

import { listBusinesses } from "../../../server/src/services/team.js";
import { startMail } from "../mail.js";
import { startShop } from "../shop.js";
import { startSimulator } from "../whatsapp/index.js";
import { seedInbox } from "./inbox.js";
import { ACCOUNTS, seedTeams } from "./teams.js";
import { seedTemplates } from "./templates.js";

const SHOP_NAME = "Harbor Bikes";

/** Seeds a new demo, and starts what stands in for the outside world. */
export const startDemo = async (app) => {
  const simulator = await startSimulator();
  app.config.whatsappApiUrl = simulator.apiUrl;
  const isNew = (await listBusinesses(app)).length === 0;
  if (isNew) await seedInbox(app, await seedTeams(app));

  // The simulator forgets its tokens when it stops. Oldest first, so each keeps its number.
  const businesses = (await listBusinesses(app)).sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
  );
  for (const business of businesses) {
    const line = await simulator.connect(app, business, () => app.config.publicUrl);
    if (isNew) await seedTemplates(app, business, line);
  }

  const mail = await startMail(app, businesses);

  let shop;
  return {
    serverIsUp: async () => {
      const owner = businesses.find(({ name }) => name === SHOP_NAME) ?? businesses[0];
      shop = await startShop(app, owner.id);
      return {
        accounts: ACCOUNTS,
        customerUrl: simulator.url,
        mailUrl: mail.url,
        shopUrl: shop.url,
      };
    },
    close: () => Promise.all([shop?.close(), mail.close(), simulator.close()]),
  };
};

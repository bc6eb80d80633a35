import fs from "node:fs";
import path from "node:path";
import { startSimulator } from "../../../simulator/src/whatsapp/index.js";
import { openApp } from "../../src/app.js";
import { readConfig } from "../../src/platform/config.js";
import { addBusiness, addMember } from "../../src/services/team.js";
import { apiAt } from "./client.js";
import { startGateway } from "./gateway.js";
import { newInstallation, withoutPostgres } from "./installation.js";
import { PASSWORD } from "./world.js";

/** `[name, postgresUrl, test options]` */
export const DATABASES = [
  ["the embedded database", undefined, {}],
  ["PostgreSQL", process.env.TEST_DATABASE_URL, { skip: withoutPostgres }],
];

const HARBOR = { name: "Harbor", timezone: "UTC", currency: "EUR", pricePerTemplateMsg: 5 };
const ANA = { email: "ana@example.com", name: "Ana", role: "admin", password: PASSWORD };

const filesUnder = (folder) =>
  (fs.existsSync(folder) ? fs.readdirSync(folder, { recursive: true, withFileTypes: true }) : [])
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => path.join(parentPath, name));

/**
 * Server processes for one business, with the simulator behind a gateway that a test can upset.
 * `url()` and `api()` go to each running server in turn, and throw while there is none.
 * `prepare(app, business)` runs before the first server starts.
 */
export const startTrial = async (t, postgresUrl, { settings, prepare } = {}) => {
  const platform = await startSimulator();
  const gateway = await startGateway(platform.url);
  const WHATSAPP_API_URL = platform.apiUrl.replace(platform.url, gateway.url);
  const site = await newInstallation(postgresUrl, { WHATSAPP_API_URL, ...settings });
  const running = new Set();
  const ending = new AbortController();
  t.after(async () => {
    ending.abort();
    running.clear();
    await Promise.all([platform.close(), gateway.close(), site.remove()]);
  });

  let turn = 0;
  const url = () => {
    if (running.size === 0) throw new Error("No server is running.");
    return [...running][turn++ % running.size].url;
  };
  const serve = async () => {
    const server = await site.serve();
    running.add(server);
    server.exited.then(() => running.delete(server));
    return server;
  };

  const app = await openApp(readConfig(site.settings));
  const business = await addBusiness(app, HARBOR);
  const admin = await addMember(app, { ...ANA, businessId: business.id });
  const line = await platform.connect(app, business, url);
  const prepared = await prepare?.(app, business);
  await app.close();

  const server = await serve();
  const { token } = await server.signIn(admin);
  const api = () => apiAt(`${url()}/api/v1/businesses/${business.id}`, token);
  return {
    ...{ site, gateway, business, line, prepared, server, serve, url, api, token },
    ended: ending.signal,
    files: () => filesUnder(path.join(site.settings.DATA_DIR, "files")),
  };
};

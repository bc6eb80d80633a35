import { randomUUID } from "node:crypto";
import Fastify from "fastify";
import { definitionOf } from "../../../server/src/channels/whatsapp/templates.js";
import { listTemplates } from "../../../server/src/repositories/templates.js";
import { connectWhatsapp, WEBHOOK_PATH } from "../../../server/src/services/whatsappSetup.js";
import { customerPage } from "./customerPage.js";
import { graphApi } from "./graphApi.js";
import { Line } from "./line.js";
import { metaPage } from "./metaPage.js";
import { asListed } from "./templateRules.js";

const API_VERSION = "/v26.0";

/** The demo's database outlives the simulator, whose templates would otherwise seem deleted. */
const restoreTemplates = async (app, business, shelf) => {
  for (const template of await listTemplates(app.db, business.id)) {
    const { externalId: id, name, language, status } = template;
    if (!id) continue;
    const listedAs = status === "draft" ? "REJECTED" : status.toUpperCase();
    shelf.keep({ id, name, language, status: listedAs, ...asListed(definitionOf(template)) });
  }
};

/** A stand-in for Meta on loopback. It keeps everything in memory. */
export const startSimulator = async ({ clock = Date } = {}) => {
  const lines = [];
  const stopping = new AbortController();
  const http = Fastify({ forceCloseConnections: true });
  await http.register(graphApi(lines), { prefix: API_VERSION });
  await http.register(customerPage(lines));
  await http.register(metaPage(lines));
  const url = await http.listen({ host: "127.0.0.1", port: 0 });

  /** Gives the business a number and connects it. `serverUrl()` is where its webhooks go. */
  const connect = async (app, business, serverUrl) => {
    const serial = String(lines.length + 1).padStart(3, "0");
    const account = {
      accountId: `100000000000${serial}`,
      phoneNumberId: `200000000000${serial}`,
      number: `+442079460${serial}`,
      token: randomUUID(),
      appSecret: randomUUID(),
    };
    const line = new Line(
      { ...account, name: business.name, webhookUrl: () => serverUrl() + WEBHOOK_PATH },
      { clock, stopped: stopping.signal },
    );
    lines.push(line);
    await restoreTemplates(app, business, line.templates);
    await connectWhatsapp(app, { ...account, businessId: business.id });
    return line;
  };

  const close = () => {
    stopping.abort();
    return http.close();
  };
  return { url, apiUrl: url + API_VERSION, connect, close };
};

import { randomUUID } from "node:crypto";
import { Writable } from "node:stream";
import { openApp } from "../../src/app.js";
import { readConfig } from "../../src/platform/config.js";
import { createLog } from "../../src/platform/log.js";
import { findConversation } from "../../src/repositories/conversations.js";
import { findMessagesByIds } from "../../src/repositories/messages.js";
import { startServer } from "../../src/server.js";
import { addBusiness, addMember } from "../../src/services/team.js";
import { signedIn } from "./client.js";
import { ingest } from "./ingest.js";
import { createDatabase } from "./postgres.js";
import { removeFolder, scratchFolder } from "./programs.js";
import { startPlatform } from "./whatsapp.js";

export const PASSWORD = "correct horse battery";

/** Real time, plus however far the test has moved it. */
export const movableClock = () => {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    advance: (ms) => (offset += ms),
    set: (time) => (offset = new Date(time) - Date.now()),
  };
};

const recordingLog = (lines) =>
  createLog(
    "info",
    new Writable({
      write(line, _, done) {
        lines.push(String(line));
        if (JSON.parse(line).level >= 50) process.stderr.write(line);
        done();
      },
    }),
  );

let customerCount = 0;

/** Someone who can write in. On WhatsApp, `phone` is theirs. */
export const newCustomer = (name, channel = "whatsapp") => {
  const number = 447400100000 + ++customerCount;
  const identities = {
    whatsapp: { keys: [`wa:${number}`], phones: [`+${number}`], phone: `+${number}` },
    web: { keys: [`web:${randomUUID()}`] },
    email: { keys: [`email:c${number}@example.com`], email: `c${number}@example.com` },
  };
  return { name, channel, ...identities[channel] };
};

/**
 * The real server on loopback, with a clock that the test moves and the WhatsApp simulator for
 * Meta. Its database is in memory, or a new one on the PostgreSQL at TEST_DATABASE_URL.
 */
export const startWorld = async ({ settings = {}, clock = movableClock() } = {}) => {
  const { TEST_DATABASE_URL } = process.env;
  const database = TEST_DATABASE_URL ? await createDatabase(TEST_DATABASE_URL) : null;
  const platform = await startPlatform({ clock });
  const logLines = [];
  const config = readConfig({
    PORT: "0",
    DATA_DIR: scratchFolder(),
    DATABASE_URL: database?.url,
    WHATSAPP_API_URL: platform.apiUrl,
    ...settings,
  });
  const app = await openApp(config, { clock, log: recordingLog(logLines), inMemory: true });
  let server = await startServer(app);
  const { url } = server;
  config.port = Number(new URL(url).port);

  /** Adds and signs in a member. The same `email` in two businesses is one person. */
  const join = async (business, name, role = "agent", email = `${randomUUID()}@example.com`) => {
    const member = await addMember(app, {
      businessId: business.id,
      email,
      name,
      role,
      password: PASSWORD,
    });
    return signedIn(url, member, PASSWORD, clock);
  };

  /** A message taken in below the channels, as any of them would. Gives its conversation. */
  const receive = async (business, { channel, ...sender }, body, { sentAt, ...message } = {}) => {
    const { externalId = randomUUID() } = message;
    const arrival = { channel, sender, sentAt, message: { ...message, externalId, body } };
    await ingest(app, business.id, [arrival]);
    const [stored] = await findMessagesByIds(app.db, business.id, { externalIds: [externalId] });
    return findConversation(app.db, business.id, stored.conversationId);
  };

  return {
    app,
    url,
    clock,
    platform,
    logLines,
    join,
    receive,
    http: () => server.http,

    /** A business with a connected WhatsApp number, the admin `ana` and the agent `ben`. */
    addTeam: async (fields) => {
      const business = await addBusiness(app, {
        name: "Harbor Bikes",
        timezone: "Europe/London",
        currency: "EUR",
        pricePerTemplateMsg: 5,
        ...fields,
      });
      return {
        business,
        whatsapp: await platform.connect(app, business),
        ana: await join(business, "Ana Martins", "admin"),
        ben: await join(business, "Ben Okafor"),
        receive: (...args) => receive(business, ...args),
      };
    },

    /** Stops HTTP, sockets and workers, runs `whileDown`, and starts them on the same address. */
    restart: async (whileDown) => {
      await server.stop();
      await whileDown?.();
      server = await startServer(app);
    },

    close: async () => {
      await server.stop();
      await platform.close();
      await app.close();
      await database?.drop();
      removeFolder(config.dataDir);
    },
  };
};

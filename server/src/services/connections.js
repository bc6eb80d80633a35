import { conflict } from "#core/refusal";
import { isDuplicate } from "../db/errors.js";
import { TOPICS } from "../platform/bus.js";
import { perApp } from "../platform/modules.js";
import * as stored from "../repositories/connections.js";
import { changeChats } from "./chats/work.js";
import { requireBusiness } from "./team.js";

const unsealed = (app, { sealedSecrets, ...connection }) => ({
  ...connection,
  secrets: sealedSecrets ? app.secrets.unseal(sealedSecrets) : {},
});

/** `{ businessId, channel, externalId, settings, secrets, problem }`, or undefined. */
export const findConnection = async (app, businessId, channel) => {
  const connection = await stored.findConnection(app.db, businessId, channel);
  return connection && unsealed(app, connection);
};

export const listConnections = async (app, channel) =>
  (await stored.listConnections(app.db, channel)).map((connection) => unsealed(app, connection));

const remembered = perApp((app) => {
  const lists = new Map();
  for (const topic of [TOPICS.connectionChanged, TOPICS.gap]) {
    app.bus.subscribe(topic, () => lists.clear());
  }
  return lists;
});

/** `listConnections` from memory, for webhooks. Another process's change can take a moment to show. */
export const recallConnections = (app, channel) => {
  const lists = remembered(app);
  if (!lists.has(channel)) {
    const reading = listConnections(app, channel);
    reading.catch(() => lists.delete(channel));
    lists.set(channel, reading);
  }
  return lists.get(channel);
};

export const saveConnection = async (app, { secrets = {}, ...connection }) => {
  const { businessId, channel } = connection;
  await requireBusiness(app.db, businessId);
  await stored
    .upsertConnection(app.db, {
      problem: null,
      ...connection,
      sealedSecrets: app.secrets.seal(secrets),
    })
    .catch((error) => {
      if (!isDuplicate(error)) throw error;
      throw conflict("connection_taken", "Another business is already connected to that.");
    });
  app.bus.publish(TOPICS.connectionChanged, { businessId, channel });
};

/** `problem` is in words for the team, or null once the channel works. Admins hear of it once. */
export const markChannel = (app, businessId, channel, problem) =>
  changeChats(app, async (work) => {
    if (!(await stored.setConnectionProblem(work.tx, businessId, channel, problem))) return;
    if (problem) work.notices.push({ kind: "channelDown", businessId, channel, problem });
    work.onCommit(() => app.bus.publish(TOPICS.connectionChanged, { businessId, channel }));
  });

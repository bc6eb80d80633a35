import { randomUUID } from "node:crypto";
import { Readable } from "node:stream";
import { saveConnection } from "../../src/services/connections.js";
import { receiveEmail } from "../../src/services/email/receive.js";
import { composeEmail, MAIL_PASSWORD } from "./mailServers.js";
import { until } from "./until.js";

/** A team whose replies go to `smtp`, and whose `mail(fields or bytes)` takes an email in. */
export const addMailTeam = async (world, smtp) => {
  const team = await world.addTeam();
  const { id: businessId } = team.business;
  const address = `${randomUUID()}@harbor.example`;
  await saveConnection(world.app, {
    businessId,
    channel: "email",
    settings: { address, user: address, smtp: smtp.url },
    secrets: { password: MAIL_PASSWORD },
  });
  const statusOf = async (chat, { id }) =>
    (await team.ana.thread(chat)).find((message) => message.id === id);
  return {
    ...team,
    address,
    mail: async (email) => {
      const bytes = Buffer.isBuffer(email) ? email : await composeEmail({ to: address, ...email });
      return receiveEmail(world.app, businessId, Readable.from([bytes]), randomUUID());
    },
    /** Replies as Ana, and gives the message once it has left the queue. */
    reply: async (chat, body, more) => {
      const queued = await team.ana.send(chat, body, more);
      return until(async () => {
        const message = await statusOf(chat, queued);
        return message.status !== "queued" && message;
      });
    },
  };
};

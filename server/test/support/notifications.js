import { after, before } from "node:test";
import { sql } from "kysely";
import { EVENTS } from "#core/events";
import { DEFAULT_SETTINGS } from "#core/notifications/settings";
import { PUSH_QUEUE } from "../../src/services/notifications/pushQueue.js";
import { startPushService } from "./pushService.js";
import { until } from "./until.js";
import { startWorld } from "./world.js";

export const prefer = (person, notifications) =>
  person.account.patch(`/memberships/${person.id}`, { notifications });

export const mute = (person) =>
  person.account.patch(`/memberships/${person.id}`, { notifyEnabled: false });

export const quietNights = (timezone) => ({
  quietHours: { ...DEFAULT_SETTINGS.quietHours, enabled: true, timezone },
});

export const decisionsOf = async (person) =>
  (await person.api.get("/notifications/decisions")).items;

/** The person's latest decision on a chat. */
export const decisionOn = async (person, chat) =>
  (await decisionsOf(person)).find(({ conversationId }) => conversationId === chat.id);

export const notificationsOn = ({ events }) =>
  events.filter(({ event }) => event === EVENTS.notification).map(({ payload }) => payload);

/** Call inside `describe`: one server, and a push service that it may reach. */
export const withPushService = (worldOptions) => {
  const stage = {
    /** Resolves once no push is queued or being sent, so that "nothing came" can be asserted. */
    drained: () =>
      until(async () => {
        stage.world.app.jobs.wake(PUSH_QUEUE);
        const { rows } = await sql`
          select from pgboss.job where name = ${PUSH_QUEUE} and state < 'completed'`.execute(
          stage.world.app.db,
        );
        return rows.length === 0;
      }),
  };
  before(async () => {
    [stage.world, stage.push] = await Promise.all([startWorld(worldOptions), startPushService()]);
    stage.guardAgain = stage.push.allow(stage.world.app);
  });
  after(async () => {
    await stage.world?.close();
    await stage.push?.close();
  });
  return stage;
};

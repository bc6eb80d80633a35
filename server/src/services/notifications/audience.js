import { SECOND } from "#core/time";
import { TOPICS } from "../../platform/bus.js";
import { perApp } from "../../platform/modules.js";
import { listAudience } from "../../repositories/notificationSettings.js";

// The bus tells of every change. This only bounds the harm of a message that it lost.
const FRESH_MS = 30 * SECOND;

/** Who might be notified, kept in memory so that deciding adds no query to ingest. */
export const audienceOf = perApp((app) => {
  const teams = new Map();
  app.bus.subscribe(TOPICS.memberChanged, ({ businessId }) => teams.delete(businessId));
  app.bus.subscribe(TOPICS.gap, () => teams.clear());
  app.bus.subscribe(TOPICS.devicesChanged, (businessIds) =>
    businessIds.forEach((businessId) => teams.delete(businessId)),
  );

  return {
    /** `(businessId) => [{ memberId, conversationId }]`. The sockets supply it once they are up. */
    viewersIn: () => [],
    membersOf: async (db, businessId) => {
      const known = teams.get(businessId);
      if (known?.members && performance.now() < known.until) return known.members;
      // Listed before it is filled, so that a change during the query discards the answer.
      const entry = { until: performance.now() + FRESH_MS };
      teams.set(businessId, entry);
      entry.members = await listAudience(db, businessId);
      return entry.members;
    },
  };
});

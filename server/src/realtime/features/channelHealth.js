import { EVENTS } from "#core/events";
import { ROOMS, TOPICS } from "../../platform/bus.js";
import { listTeam } from "../../services/team.js";

/** Memberships list their channels and any problem, so a connection's change is theirs too. */
export const attach = (app, io) =>
  app.bus.subscribe(TOPICS.connectionChanged, async ({ businessId }) => {
    for (const { userId } of await listTeam(app, businessId)) {
      io.to(ROOMS.user(userId)).emit(EVENTS.membershipsChanged, { businessId });
    }
  });

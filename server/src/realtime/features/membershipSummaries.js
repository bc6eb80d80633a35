import { EVENTS } from "#core/events";
import { ROOMS, TOPICS } from "../../platform/bus.js";
import { summariesOf } from "../../services/memberships.js";

const GATHER_MS = 200;

/**
 * Keeps the switcher's figures live for the people connected to this instance. A commit only adds
 * to a set; one query at a time then covers every business that changed, however often it did.
 */
export const attach = (app, io) => {
  const changed = new Set();
  let timer = null;
  let stopped = false;

  const tell = async (businessIds) => {
    const userIds = [
      ...new Set(Array.from(io.sockets.sockets.values(), ({ data }) => data.userId)),
    ];
    if (userIds.length === 0) return;
    for (const { userId, ...summary } of await summariesOf(app, { userIds, businessIds })) {
      io.to(ROOMS.user(userId)).emit(EVENTS.membershipSummary, summary);
    }
  };

  const flush = async () => {
    const businessIds = [...changed];
    changed.clear();
    await tell(businessIds).catch((err) => {
      app.log.warn({ err }, "counting for the switcher failed");
      gather(businessIds);
    });
    timer = null;
    gather([]);
  };

  const gather = (businessIds) => {
    for (const businessId of businessIds) changed.add(businessId);
    if (changed.size > 0 && !stopped) timer ??= setTimeout(flush, GATHER_MS);
  };

  const unsubscribe = app.bus.subscribe(TOPICS.inboxChanged, gather);
  return () => {
    stopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
};

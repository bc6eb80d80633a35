import { SECOND, toIso } from "#core/time";
import { TOPICS } from "../platform/bus.js";
import { repeat } from "../platform/repeat.js";
import { listDueConversations } from "../repositories/sendQueue.js";
import { deliverNextReply } from "../services/chats/delivery.js";

/**
 * Sends each chat's replies in order, and chats side by side. A commit starts its own replies at
 * once; the sweep picks up back-offs and whatever a stopped server left.
 */
export const start = (app) => {
  const draining = new Map();
  const askedAgain = new Set();
  let stopped = false;

  const drain = async (conversationId) => {
    try {
      let more = true;
      while (more && !stopped) {
        more = (await deliverNextReply(app, conversationId)) || askedAgain.delete(conversationId);
      }
    } catch (err) {
      app.log.error({ err }, "sending replies failed");
    }
    draining.delete(conversationId);
  };

  const wake = (conversationId) => {
    if (draining.has(conversationId)) askedAgain.add(conversationId);
    else if (!stopped) draining.set(conversationId, drain(conversationId));
  };

  const unsubscribe = app.bus.subscribe(TOPICS.repliesQueued, (conversationIds, { remote }) => {
    if (!remote) conversationIds.forEach(wake);
  });
  const stopSweep = repeat(app.log, "finding due replies", SECOND, async () =>
    (await listDueConversations(app.db, toIso(app.clock.now()))).forEach(wake),
  );

  return async () => {
    stopped = true;
    unsubscribe();
    await stopSweep();
    await Promise.all(draining.values());
  };
};

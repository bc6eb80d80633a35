/** What one part of the server tells the others, on every instance. */
export const TOPICS = {
  /** `[{ room, event, payload }]`: socket events for the app. `room` may be a list. */
  emit: "emit",
  /** `[businessId]`: conversations of these businesses changed. */
  inboxChanged: "inboxChanged",
  /** `[conversationId]`: replies are queued in these. */
  repliesQueued: "repliesQueued",
  /** `{ businessId, userId, memberId, removed }`: a member joined, changed or left. */
  memberChanged: "memberChanged",
  /** `{ businessId, channel }`: a channel connection changed. */
  connectionChanged: "connectionChanged",
  /** `[businessId]`: a member of these turned Web Push on or off on a device. */
  devicesChanged: "devicesChanged",
  /** `[sessionId]` */
  sessionsEnded: "sessionsEnded",
  presence: "presence",
  /** Some of the above may have been lost. Whatever was learnt from them must be read anew. */
  gap: "gap",
};

export const ROOMS = {
  business: (businessId) => `business:${businessId}`,
  user: (userId) => `user:${userId}`,
  session: (sessionId) => `session:${sessionId}`,
};

/** Payloads are plain JSON. A handler also learns whether another instance published it. */
export const createBus = (log) => {
  const handlers = new Map();
  let forward = () => {};

  const deliver = (topic, payload, origin) => {
    for (const handler of handlers.get(topic) ?? []) {
      (async () => handler(payload, origin))().catch((err) =>
        log.error({ err, topic }, "bus handler failed"),
      );
    }
  };

  const publish = (topic, payload) => {
    deliver(topic, payload, { remote: false });
    forward(topic, payload);
  };

  return {
    publish,
    emit: (room, event, payload) => publish(TOPICS.emit, [{ room, event, payload }]),
    subscribe: (topic, handler) => {
      if (!handlers.has(topic)) handlers.set(topic, new Set());
      handlers.get(topic).add(handler);
      return () => handlers.get(topic).delete(handler);
    },
    receive: (topic, payload) => deliver(topic, payload, { remote: true }),
    forwardTo: (send) => (forward = send),
  };
};

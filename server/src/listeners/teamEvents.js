import { EVENTS } from "#core/events";
import { isReply } from "#core/messages";
import { ROOMS, TOPICS } from "../platform/bus.js";
import { publicMessage } from "../repositories/messages.js";

const eventFor = ({ before, after }) => {
  if (!before) return EVENTS.messageNew;
  return before.status === after.status ? EVENTS.messageUpdated : EVENTS.messageStatus;
};

const eventsOf = ({ conversation, messages, changed }) => {
  const { id: conversationId, businessId, version, listed } = conversation;
  const room = ROOMS.business(businessId);
  const about = { businessId, conversationId, version };
  const events = [...messages.values()]
    // A campaign to thousands must not flood the team's phones with chats that no view shows.
    .filter(({ after }) => listed || !after.campaignId)
    .map((change) => ({
      room,
      event: eventFor(change),
      payload: { ...about, message: publicMessage(change.after) },
    }));
  if (changed && listed) {
    events.push({ room, event: EVENTS.conversationUpdated, payload: { ...about, conversation } });
  }
  return events;
};

const hasQueuedReply = ({ messages }) =>
  [...messages.values()].some(
    ({ before, after }) =>
      isReply(after) && after.status === "queued" && before?.status !== "queued",
  );

const publishAny = (app, topic, items) => items.length > 0 && app.bus.publish(topic, items);

export const afterCommit = (app, { chats }) => {
  publishAny(app, TOPICS.emit, chats.flatMap(eventsOf));
  const changed = chats.filter((chat) => chat.changed && chat.conversation.listed);
  publishAny(app, TOPICS.inboxChanged, [
    ...new Set(changed.map(({ conversation }) => conversation.businessId)),
  ]);
  publishAny(
    app,
    TOPICS.repliesQueued,
    chats.filter(hasQueuedReply).map(({ conversation }) => conversation.id),
  );
};

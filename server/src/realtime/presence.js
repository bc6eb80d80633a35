import { COMMANDS, EVENTS } from "#core/events";
import { notFound } from "#core/refusal";
import { presenceCommand } from "#core/schemas/conversations";
import { ROOMS, TOPICS } from "../platform/bus.js";
import { perApp } from "../platform/modules.js";
import { onCommand } from "./commands.js";

// The app repeats itself every 20 s, so a crashed phone or instance is forgotten within a minute.
const LIFETIME_MS = 50_000;

/** Who is looking at, or typing in, which chat. Every instance keeps the whole picture. */
export const presenceOf = perApp((app) => {
  const businesses = new Map();
  const entriesIn = (businessId) => [...(businesses.get(businessId)?.values() ?? [])];

  const viewersIn = (businessId) => entriesIn(businessId).map(({ viewer }) => viewer);

  const publish = (socket, businessId, viewer) => {
    socket.data.presentIn = viewer && businessId;
    app.bus.publish(TOPICS.presence, { socketId: socket.id, businessId, viewer });
  };

  const broadcastTo = (io) => {
    const record = ({ socketId, businessId, viewer }) => {
      const entries = businesses.get(businessId) ?? new Map();
      const before = entries.get(socketId);
      clearTimeout(before?.expiry);
      if (viewer) {
        const expiry = setTimeout(record, LIFETIME_MS, { socketId, businessId }).unref();
        businesses.set(businessId, entries.set(socketId, { viewer, expiry }));
      } else if (entries.delete(socketId) && entries.size === 0) businesses.delete(businessId);
      if (JSON.stringify(before?.viewer) === JSON.stringify(viewer ?? undefined)) return;
      io.to(ROOMS.business(businessId)).emit(EVENTS.presenceChanged, {
        businessId,
        viewers: viewersIn(businessId),
      });
    };
    return app.bus.subscribe(TOPICS.presence, record);
  };

  return {
    viewersIn,
    broadcastTo,
    set: (socket, { conversationId, typing }) => {
      const { id: memberId, businessId, displayName: name } = socket.data.member;
      publish(socket, businessId, conversationId && { conversationId, memberId, name, typing });
    },
    clear: (socket) => socket.data.presentIn && publish(socket, socket.data.presentIn, null),
  };
});

export const trackPresence = (app, socket) => {
  onCommand(app, socket, COMMANDS.setPresence, presenceCommand, (presence) => {
    if (!socket.data.member) throw notFound("business");
    presenceOf(app).set(socket, presence);
  });
  socket.on("disconnect", () => presenceOf(app).clear(socket));
};

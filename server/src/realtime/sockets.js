import { Server } from "socket.io";
import { COMMANDS, EVENTS } from "#core/events";
import { notFound, Refusal } from "#core/refusal";
import { id } from "#core/schemas/common";
import { ROOMS, TOPICS } from "../platform/bus.js";
import { importFolder } from "../platform/modules.js";
import { findOnlyBusinessId } from "../repositories/members.js";
import { requireMember, requireSession, requireUser } from "../services/access.js";
import { onCommand } from "./commands.js";
import { presenceOf, trackPresence } from "./presence.js";

const leaveBusiness = (app, socket) => {
  const { member } = socket.data;
  if (!member) return;
  socket.leave(ROOMS.business(member.businessId));
  socket.data.member = null;
  presenceOf(app).clear(socket);
};

const joinBusiness = async (app, socket, businessId) => {
  const { sessionId } = socket.data;
  const turn = (socket.data.turn = Symbol());
  const member = await requireMember(app, { sessionId }, businessId);
  // A later join, or a removal, happened while this one was being checked.
  if (socket.data.turn !== turn || !socket.connected) throw notFound("business");
  leaveBusiness(app, socket);
  socket.data.member = member;
  socket.join(ROOMS.business(businessId));
  return { viewers: presenceOf(app).viewersIn(businessId) };
};

/** The business that the handshake names, or else the only one that the person has. */
const firstBusinessOf = async (app, { handshake, data }) =>
  id.safeParse(handshake.auth.businessId).data ?? findOnlyBusinessId(app.db, data.userId);

const welcome = (app, socket) => {
  socket.join([ROOMS.user(socket.data.userId), ROOMS.session(socket.data.sessionId)]);
  onCommand(app, socket, COMMANDS.joinBusiness, id, (businessId) =>
    joinBusiness(app, socket, businessId),
  );
  trackPresence(app, socket);
  const { firstBusinessId: businessId } = socket.data;
  // Asked for without an acknowledgement, so there is nobody to tell of a refusal.
  if (businessId) joinBusiness(app, socket, businessId).catch(() => {});
};

/** After a gap, a removal or a sign-out may have gone unheard, like any event. */
const recheck = async (app, socket) => {
  const { member, sessionId } = socket.data;
  try {
    await (member
      ? requireMember(app, { sessionId }, member.businessId)
      : requireSession(app, sessionId));
    socket.emit(EVENTS.resync);
  } catch {
    // The app connects again, and learns then what it may still do.
    socket.conn.close();
  }
};

const followBus = (app, io) => {
  const socketsOf = (userId) =>
    [...(io.sockets.adapter.rooms.get(ROOMS.user(userId)) ?? [])].map((socketId) =>
      io.sockets.sockets.get(socketId),
    );
  return [
    app.bus.subscribe(TOPICS.emit, (events) => {
      for (const { room, event, payload } of events) io.to(room).emit(event, payload);
    }),
    app.bus.subscribe(TOPICS.gap, async () => {
      for (const socket of [...io.sockets.sockets.values()]) await recheck(app, socket);
    }),
    app.bus.subscribe(TOPICS.sessionsEnded, (sessionIds) => {
      if (sessionIds.length > 0) io.in(sessionIds.map(ROOMS.session)).disconnectSockets(true);
    }),
    app.bus.subscribe(TOPICS.memberChanged, ({ businessId, userId, removed }) => {
      for (const socket of removed ? socketsOf(userId) : []) {
        socket.data.turn = null;
        if (socket.data.member?.businessId === businessId) leaveBusiness(app, socket);
      }
      io.to(ROOMS.user(userId)).emit(EVENTS.membershipsChanged, { businessId });
      io.to(ROOMS.business(businessId)).emit(EVENTS.resourceChanged, {
        businessId,
        resource: "members",
      });
    }),
  ];
};

/** One commit makes several events, and a system call for each would cost more than the commit. */
const writeInBursts = (connection) => {
  const link = connection.request.socket;
  connection.on("flush", () => {
    link.cork();
    process.nextTick(() => link.uncork());
  });
};

/** Each instance serves its own sockets, and hears from the bus what to tell them. */
export const attachRealtime = async (app, httpServer) => {
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: 64 * 1024,
    cors: { origin: "*" },
  });
  io.engine.on("connection", writeInBursts);
  io.use(async (socket, next) => {
    try {
      Object.assign(socket.data, await requireUser(app, socket.handshake.auth.token));
      socket.data.firstBusinessId = await firstBusinessOf(app, socket);
      next();
    } catch (error) {
      const code = error instanceof Refusal ? "unauthorized" : "unavailable";
      next(Object.assign(new Error(code), { data: { code } }));
    }
  });
  io.on("connection", (socket) => welcome(app, socket));

  const stops = [...followBus(app, io), presenceOf(app).broadcastTo(io)];
  for (const { attach } of await importFolder(new URL("./features/", import.meta.url))) {
    stops.push(await attach(app, io));
  }
  return {
    stop: () => {
      stops.forEach((stop) => stop?.());
      // Closing the transport, unlike a disconnect, makes clients reconnect by themselves.
      io.engine.close();
    },
  };
};

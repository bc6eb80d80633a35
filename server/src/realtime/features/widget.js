import * as z from "zod";
import { Refusal } from "#core/refusal";
import { handshake, historyRequest, page, receipt } from "../../channels/web/schemas.js";
import { VISITOR_MESSAGES, visitorRoom, VISITORS_ERASED } from "../../channels/web/visitors.js";
import { TOPICS } from "../../platform/bus.js";
import { acknowledgeReplies, historyOf, reportPage } from "../../services/visitors/chat.js";
import { forgetTabs, tabClosed, tabOpened } from "../../services/visitors/presence.js";
import { requireVisitor } from "../../services/visitors/sessions.js";
import { onCommand } from "../commands.js";
import { connectionLimit } from "../connectionLimit.js";

const MOST_CONNECTIONS_A_MINUTE = 240;

const codeOf = (error) => {
  if (error instanceof Refusal) return error.code;
  return error instanceof z.ZodError ? "unauthorized" : "unavailable";
};

const admit = (app) => {
  const countConnection = connectionLimit(app, MOST_CONNECTIONS_A_MINUTE);
  return async (socket, next) => {
    try {
      countConnection(socket.request);
      const { auth, headers } = socket.handshake;
      const caller = { ...handshake.parse(auth), origin: headers.origin };
      socket.data.visitor = await requireVisitor(app, caller);
      next();
    } catch (error) {
      next(new Error(codeOf(error)));
    }
  };
};

/** One at a time for each socket, so that its closing cannot overtake its opening. */
const trackTab = (app, { id, data }, step) => {
  data.tracking = Promise.resolve(data.tracking)
    .then(() => step(app, id, data.visitor))
    .catch((err) => app.log.warn({ err }, "tracking a visitor's tab failed"));
};

const welcome = (app, socket) => {
  const { visitor } = socket.data;
  socket.join(visitorRoom(visitor));
  onCommand(app, socket, "history", historyRequest, (from) => historyOf(app, visitor, from));
  onCommand(app, socket, "page", page, (where) => reportPage(app, visitor, where));
  onCommand(app, socket, "receipt", receipt, (seen) => acknowledgeReplies(app, visitor, seen));
  trackTab(app, socket, tabOpened);
  socket.on("disconnect", () => trackTab(app, socket, tabClosed));
};

/** Visitors have a namespace of their own, which none of the team's rooms reach. */
export const attach = (app, io) => {
  const widgets = io.of("/widget").use(admit(app));
  widgets.on("connection", (socket) => welcome(app, socket));
  const stops = [
    app.bus.subscribe(VISITOR_MESSAGES, (news) => {
      for (const { room, message } of news) {
        widgets.to(room).emit("message", message);
        // Tabs that were open before the first message had no chat to be present in.
        for (const id of widgets.adapter.rooms.get(room) ?? [])
          trackTab(app, widgets.sockets.get(id), tabOpened);
      }
    }),
    app.bus.subscribe(VISITORS_ERASED, (rooms) => {
      for (const room of rooms) widgets.to(room).emit("erased");
    }),
    // Replies may have been missed, and a widget catches up whenever it reconnects.
    app.bus.subscribe(TOPICS.gap, () => widgets.sockets.forEach((socket) => socket.conn.close())),
    () => forgetTabs(app),
  ];
  return () => stops.forEach((stop) => stop());
};

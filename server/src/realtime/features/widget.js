import * as z from "zod";
import { Refusal } from "#core/refusal";
import { handshake, page, receipt } from "../../channels/web/schemas.js";
import { VISITOR_MESSAGES, visitorRoom } from "../../channels/web/visitors.js";
import * as visitors from "../../services/visitors.js";
import { onCommand } from "../commands.js";

const admit = (app) => async (socket, next) => {
  try {
    const { auth, headers } = socket.handshake;
    const caller = { ...handshake.parse(auth), origin: headers.origin };
    socket.data.visitor = await visitors.requireVisitor(app, caller);
    next();
  } catch (error) {
    const refused = error instanceof Refusal || error instanceof z.ZodError;
    next(new Error(refused ? "unauthorized" : "unavailable"));
  }
};

const welcome = (app, socket) => {
  const { visitor } = socket.data;
  socket.join(visitorRoom(visitor));
  onCommand(app, socket, "history", z.unknown(), async () => ({
    messages: await visitors.historyOf(app, visitor),
  }));
  onCommand(app, socket, "page", page, (where) => visitors.reportPage(app, visitor, where));
  onCommand(app, socket, "receipt", receipt, (seen) =>
    visitors.acknowledgeReplies(app, visitor, seen),
  );
};

/** Visitors have a namespace of their own, which none of the team's rooms reach. */
export const attach = (app, io) => {
  const widgets = io.of("/widget").use(admit(app));
  widgets.on("connection", (socket) => welcome(app, socket));
  return app.bus.subscribe(VISITOR_MESSAGES, (news) => {
    for (const { room, message } of news) widgets.to(room).emit("message", message);
  });
};

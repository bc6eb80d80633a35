import { badInput, Refusal, tooFast } from "#core/refusal";
import { storableDeep } from "#core/text";

const MOST_COMMANDS_A_SECOND = 50;

const countCommand = ({ data }) => {
  const second = Math.floor(Date.now() / 1000);
  data.commandCount = data.commandSecond === second ? data.commandCount + 1 : 1;
  data.commandSecond = second;
  if (data.commandCount > MOST_COMMANDS_A_SECOND) throw tooFast("Too many events. Slow down.");
};

/** Handles a socket event like a route: validated, and acknowledged with its result or `{ error }`. */
export const onCommand = (app, socket, event, schema, handler) =>
  socket.on(event, async (...args) => {
    const acknowledge = typeof args.at(-1) === "function" ? args.pop() : () => {};
    try {
      countCommand(socket);
      const { data, error } = schema.safeParse(storableDeep(args[0]));
      if (error) throw badInput(error.issues[0].message);
      acknowledge((await handler(data)) ?? {});
    } catch (err) {
      if (err instanceof Refusal)
        return acknowledge({ error: { code: err.code, message: err.message } });
      app.log.error({ err, event }, "socket event failed");
      acknowledge({ error: { code: "unavailable", message: "Try again in a moment." } });
    }
  });

import pino from "pino";

// Drivers and parsers quote the value that upset them, which may be a message or a secret.
const withoutQuotes = (text) => String(text).replace(/["'`][^]*["'`]/, '"…"');

const describeError = (error) => ({
  type: error?.name,
  code: error?.code,
  constraint: error?.constraint,
  message: withoutQuotes(error?.message),
  stack: error?.stack?.split("\n").filter((line) => /^ {4}at /.test(line)),
});

export const createLog = (level, destination = pino.destination(2)) =>
  pino(
    {
      level,
      serializers: { err: describeError },
      // pino would otherwise copy the raw error text into a line that has no message.
      hooks: {
        logMethod([first, message = "error", ...rest], write) {
          write.apply(this, typeof first === "string" ? [first] : [first, message, ...rest]);
        },
      },
    },
    destination,
  );

import { SECOND } from "#core/time";
import { serveOperations } from "./control.js";
import { loadCommands } from "./program.js";

// Time for the requests and then the sends in hand, and less than systemd waits before it kills.
const LONGEST_STOP_MS = 60 * SECOND;

/** Serves until SIGINT or SIGTERM, then drains. `onStop` closes whatever else the caller runs. */
export const serveInForeground = async (app, { onStop } = {}) => {
  // Loaded here, so that the commands that serve nothing start sooner.
  const { startServer } = await import("../server.js");
  const server = await startServer(app).catch(async (error) => {
    await app.close();
    if (error.code !== "EADDRINUSE") throw error;
    throw new Error(`PORT: ${app.config.port} is in use. Stop what uses it, or set another.`);
  });
  const operations = Object.assign({}, ...(await loadCommands()).map((file) => file.operations));
  const stopOperations = app.embedded ? await serveOperations(app, operations) : null;

  const stop = async () => {
    setTimeout(() => {
      app.log.error("stopping with work unfinished; the next start takes it up");
      process.exit(1);
    }, LONGEST_STOP_MS);
    await stopOperations?.();
    await server.stop();
    await onStop?.();
    await app.close();
    process.exit(0);
  };
  let stopping;
  // Keeping the listener also keeps the lock library from ending the process early.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (stopping ??= stop()));
  return server;
};

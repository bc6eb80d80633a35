import { SECOND } from "#core/time";
import { originOf } from "./platform/config.js";
import { attachRealtime } from "./realtime/sockets.js";
import { createHttpServer } from "./routes/http.js";

const HANG_UP_EVERY_MS = 50;
const LONGEST_REQUEST_WAIT_MS = 10 * SECOND;

/** Gives a function that closes `http` once its requests are answered, or have had their time. */
const drainer = (http) => {
  // Node's own list leaves out WebSockets, and a phone out of reach never answers their goodbye.
  const links = new Set();
  http.server.on("connection", (link) => links.add(link.on("close", () => links.delete(link))));
  return async () => {
    // A connection that is busy at this moment would be kept alive for 72 s after its answer.
    const hangingUp = setInterval(() => http.server.closeIdleConnections(), HANG_UP_EVERY_MS);
    const cutting = setTimeout(
      () => links.forEach((link) => link.destroy()),
      LONGEST_REQUEST_WAIT_MS,
    );
    await http.close().finally(() => {
      clearInterval(hangingUp);
      clearTimeout(cutting);
    });
  };
};

/** Serves an opened app: HTTP, sockets and workers. `stop` lets work in hand finish first. */
export const startServer = async (app) => {
  const { config } = app;
  const http = await createHttpServer(app);
  const drain = drainer(http);
  const realtime = await attachRealtime(app, http.server);
  await http.listen({ host: config.host, port: config.port });

  const url = originOf(config.host, http.server.address().port);
  if (config.publicUrl === originOf(config.host, 0)) config.publicUrl = url;
  const stopWorkers = [];
  for (const worker of app.workers) stopWorkers.push(await worker.start(app));

  const stop = async () => {
    realtime.stop();
    await drain();
    await Promise.all(stopWorkers.map((stopWorker) => stopWorker?.()));
  };
  return { url, http, stop };
};

import { originOf } from "./platform/config.js";
import { attachRealtime } from "./realtime/sockets.js";
import { createHttpServer } from "./routes/http.js";

const HANG_UP_EVERY_MS = 50;

/** Serves an opened app: HTTP, sockets and workers. `stop` lets work in hand finish first. */
export const startServer = async (app) => {
  const { config } = app;
  const http = await createHttpServer(app);
  const realtime = await attachRealtime(app, http.server);
  await http.listen({ host: config.host, port: config.port });

  const url = originOf(config.host, http.server.address().port);
  if (config.publicUrl === originOf(config.host, 0)) config.publicUrl = url;
  const stopWorkers = [];
  for (const worker of app.workers) stopWorkers.push(await worker.start(app));

  const stop = async () => {
    realtime.stop();
    // A connection that is busy at this moment would be kept alive for 72 s after its answer.
    const hangingUp = setInterval(() => http.server.closeIdleConnections(), HANG_UP_EVERY_MS);
    await http.close().finally(() => clearInterval(hangingUp));
    await Promise.all(stopWorkers.map((stopWorker) => stopWorker?.()));
  };
  return { url, http, stop };
};

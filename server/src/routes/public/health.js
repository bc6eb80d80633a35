import { ping } from "../../repositories/health.js";

export default (http, app) => {
  http.get("/health", { schema: { summary: "200 once the server is ready" } }, async (_, reply) => {
    await ping(app.db);
    // The app checks whether it is online here, possibly from another origin.
    reply.headers({ "access-control-allow-origin": "*", "cache-control": "no-store" });
    return { status: "ok" };
  });
};

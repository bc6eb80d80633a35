import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";

const WEB_BUILD = fileURLToPath(new URL("../../../../dist/web/", import.meta.url));

export default async (http) => {
  await http.register(fastifyStatic, {
    root: WEB_BUILD,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    schemaHide: true,
  });
  http.addHook("onSend", async ({ url }, reply) => {
    // Bundles carry a hash of their contents in their name.
    const immutable = url.startsWith("/_expo/static/") && reply.statusCode === 200;
    reply.header("cache-control", immutable ? "public, max-age=31536000, immutable" : "no-cache");
  });
  // The app's own addresses, which a reload or a notification opens directly.
  http.get("/b/*", { schema: { hide: true } }, (_, reply) => reply.sendFile("index.html"));
};

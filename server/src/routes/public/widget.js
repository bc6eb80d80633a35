import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";

const WIDGET_BUILD = fileURLToPath(new URL("../../../../dist/widget/", import.meta.url));

export default async (http) => {
  await http.register(fastifyStatic, {
    root: WIDGET_BUILD,
    serve: false,
    preCompressed: true,
    maxAge: "5m",
    suppressWarning: true,
  });
  for (const file of ["widget.js", "widget-chat.js"]) {
    http.get(`/${file}`, { schema: { hide: true } }, (_, reply) =>
      reply
        // Other people's websites load these.
        .header("cross-origin-resource-policy", "cross-origin")
        .header("access-control-allow-origin", "*")
        .sendFile(file),
    );
  }
};

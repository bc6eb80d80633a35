import { once } from "node:events";
import http from "node:http";
import { buffer } from "node:stream/consumers";

const kindOf = ({ url }, body) => {
  if (url.endsWith("/bytes")) return "download";
  if (!url.endsWith("/messages")) return "other";
  const { type, status } = JSON.parse(body);
  if (status) return "other";
  return type === "template" ? "campaign" : "reply";
};

/**
 * The network in front of the simulator. `intercept({ kind, response })` is awaited before each
 * call is passed on, and may answer in its place. `kind` is reply, campaign, download or other.
 */
export const startGateway = async (platformUrl) => {
  const pass = async (request, response) => {
    const body = await buffer(request);
    response.setHeader("connection", "close");
    await gateway.intercept({ kind: kindOf(request, body), response });
    if (response.headersSent) return;
    const { method, headers } = request;
    const onward = http.request(platformUrl + request.url, { method, headers, agent: false });
    const [answer] = await once(onward.end(body), "response");
    answer.pipe(response.writeHead(answer.statusCode, answer.headers));
  };
  const server = http.createServer((request, response) =>
    pass(request, response).catch(() => response.destroy()),
  );
  const listen = (port) => once(server.listen(port, "127.0.0.1"), "listening");
  await listen(0);
  const { port } = server.address();
  const gateway = {
    url: `http://127.0.0.1:${port}`,
    intercept: () => {},
    goDown: () => once(server.close(), "close"),
    comeBack: () => listen(port),
    close: () => server.close().closeAllConnections(),
  };
  return gateway;
};

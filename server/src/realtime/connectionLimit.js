import proxyAddress from "@fastify/proxy-addr";
import rateLimit from "@fastify/rate-limit";
import { tooFast } from "#core/refusal";
import { MINUTE } from "#core/time";

/** A check that throws once a request's address has connected `most` times in this minute. */
export const connectionLimit = ({ config, clock }, most) => {
  // The same address that the HTTP routes' limits count by.
  const trusted = proxyAddress.compile(config.trustProxy.split(",").map((hop) => hop.trim()));
  const counts = new Map();
  let resetsAt = 0;
  return (request) => {
    if (clock.now() >= resetsAt) {
      counts.clear();
      resetsAt = clock.now() + MINUTE;
    }
    const address = rateLimit.normalizeIP(proxyAddress(request, trusted));
    counts.set(address, (counts.get(address) ?? 0) + 1);
    if (counts.get(address) > most) throw tooFast("Too many connections.");
  };
};

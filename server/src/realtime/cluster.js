import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import { Server } from "socket.io";

/** Carries the bus between the servers and commands that share one PostgreSQL. */
export const joinCluster = async (config, bus, log) => {
  // One connection listens and one publishes; with more, messages overtake each other.
  const pool = new pg.Pool({ connectionString: config.databaseUrl, max: 2 });
  const errorHandler = (err) => log.warn({ err }, "cluster link failed");
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", errorHandler));
  const peers = new Server({ adapter: createAdapter(pool, { errorHandler }) });
  const { adapter } = peers.of("/");
  await adapter.init();

  peers.on("bus", (batch) => batch.forEach(([topic, payload]) => bus.receive(topic, payload)));

  let outgoing = [];
  const flush = () => {
    if (outgoing.length > 0) peers.serverSideEmit("bus", outgoing);
    outgoing = [];
  };
  bus.forwardTo((topic, payload) => {
    if (outgoing.push([topic, payload]) === 1) setTimeout(flush, 5);
  });

  return async () => {
    bus.forwardTo(() => {});
    flush();
    // Queued behind whatever is still being published.
    await pool.query("select 1").catch(errorHandler);
    await adapter.close();
    await pool.end();
  };
};

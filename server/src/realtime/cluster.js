import { randomUUID } from "node:crypto";
import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";
import { Server } from "socket.io";
import { SECOND } from "#core/time";
import { TOPICS } from "../platform/bus.js";
import { repeat } from "../platform/repeat.js";

const BEAT_MS = SECOND;
const SILENCE_MS = 8 * SECOND;
const GATHER_MS = 5;
const BEATS_TO_MEET_PEERS = 3;

const IS_LISTENING = `select from pg_stat_activity
  where application_name = $1 and state = 'idle' and query like 'LISTEN %'`;

const openPool = (databaseUrl, name, onError) => {
  const url = new URL(databaseUrl);
  url.searchParams.set("application_name", name);
  // One connection listens and one publishes; with more, messages overtake each other.
  const pool = new pg.Pool({
    connectionString: url.href,
    max: 2,
    keepAlive: true,
    connectionTimeoutMillis: 10 * SECOND,
    query_timeout: 10 * SECOND,
  });
  pool.on("error", onError);
  pool.on("connect", (client) => client.on("error", onError));
  return pool;
};

/**
 * The pool as the adapter sees it. The adapter never gives back a listener that has died, and takes
 * two if one dies while it subscribes. Either would leave no connection to publish on.
 */
const withOneListener = (pool, onError) => {
  let listener;
  const drop = () => {
    listener.removeAllListeners("end").release(true);
    listener = null;
  };
  return {
    query: (text, values) => pool.query(text, values),
    connect: async () => {
      const client = await pool.connect();
      if (listener) {
        onError(new Error("The listening connection was replaced."));
        drop();
      }
      listener = client.on("end", drop);
      return listener;
    },
  };
};

/** Calls `onLost` when a peer falls silent without a goodbye: it may have died in mid-sentence. */
const watchPeers = (onLost) => {
  const timers = new Map();
  return {
    any: () => timers.size > 0,
    knows: (peerId) => timers.has(peerId),
    heardFrom: (peerId, leaving) => {
      clearTimeout(timers.get(peerId));
      if (leaving) return timers.delete(peerId);
      timers.set(peerId, setTimeout(() => timers.delete(peerId) && onLost(), SILENCE_MS).unref());
    },
  };
};

/** Carries the bus between the servers and commands that share one PostgreSQL. */
export const joinCluster = async (config, bus, log) => {
  const peerId = randomUUID();
  const name = `team-inbox ${peerId}`;
  let interrupted = false;
  const errorHandler = (err) => {
    if (!interrupted) log.warn({ err }, "cluster link failed");
    interrupted = true;
  };
  const pool = openPool(config.databaseUrl, name, errorHandler);
  const peers = new Server({
    adapter: createAdapter(withOneListener(pool, errorHandler), { errorHandler }),
  });
  const { adapter } = peers.of("/");
  await adapter.init();

  const others = watchPeers(() => bus.receive(TOPICS.gap));
  let beats = 0;
  let keptSilent = false;
  peers.on("bus", ({ peerId: sender, joining, leaving }, batch) => {
    const missedSome = keptSilent && !joining && !others.knows(sender);
    others.heardFrom(sender, leaving);
    if (missedSome) bus.publish(TOPICS.gap);
    for (const [topic, payload] of batch) bus.receive(topic, payload);
  });

  let outgoing = [];
  const flush = (leaving = false) => {
    const joining = beats < BEATS_TO_MEET_PEERS;
    peers.serverSideEmit("bus", { peerId, joining, leaving }, outgoing);
    outgoing = [];
  };
  let gathering;
  bus.forwardTo((topic, payload) => {
    // A server that is alone spares the database a notification for every commit.
    if (beats >= BEATS_TO_MEET_PEERS && !others.any()) keptSilent = true;
    else if (outgoing.push([topic, payload]) === 1) gathering = setTimeout(flush, GATHER_MS);
  });

  const stopBeating = repeat(log, "greeting other servers", BEAT_MS, async () => {
    beats++;
    if (!interrupted) return flush();
    const listening = await pool.query(IS_LISTENING, [name]).catch(errorHandler);
    if (!listening?.rowCount) return;
    [interrupted, beats] = [false, 0];
    bus.publish(TOPICS.gap);
  });

  const awaitTurn = () => pool.query("select 1").catch(errorHandler);
  return async () => {
    await stopBeating();
    bus.forwardTo(() => {});
    clearTimeout(gathering);
    flush(true);
    // Twice, as a large batch takes two queries, and these queue behind them.
    for (const _ of [1, 2]) await awaitTurn();
    await adapter.close();
    // Its goodbye too: an ending pool strands whoever is still waiting for a connection.
    await awaitTurn();
    await pool.end();
  };
};

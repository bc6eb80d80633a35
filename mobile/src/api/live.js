import { io } from "socket.io-client";
import { COMMANDS, EVENTS } from "#core/events";
import { SECOND } from "#core/time";

/** Local events, beside the server's. */
export const LIVE = {
  /** The socket is up, so the person's own room is heard. */
  connected: "live:connected",
  /** `{ businessId, viewers }`: its room is heard from now on, and anything earlier may be missed. */
  joined: "live:joined",
  disconnected: "live:disconnected",
  /** `isLost()` has changed: the server has been out of reach for more than a blip, or is back. */
  lostChanged: "live:lostChanged",
};

const RETRY_MS = 3 * SECOND;
const LOST_AFTER_MS = 5 * SECOND;

/** An emitter with the server's event names. By itself it is the local stand-in for the socket. */
export const createEmitter = () => {
  const handlers = new Map();
  return {
    on: (event, handler) => {
      handlers.set(event, new Set(handlers.get(event)).add(handler));
      return () => void handlers.get(event).delete(handler);
    },
    deliver: (event, payload) => handlers.get(event)?.forEach((handler) => handler(payload)),
  };
};

/** The account's socket, joined to one business at a time. */
export const createLive = (serverUrl, session) => {
  const { on, deliver } = createEmitter();
  let businessId = null;
  let wanted = false;
  let retry;
  let lost = false;
  let lossTimer = null;

  const setLost = (value) => {
    clearTimeout(lossTimer);
    lossTimer = null;
    lost = value;
    deliver(LIVE.lostChanged);
  };

  const awaitLink = () => {
    if (wanted && !socket.connected) lossTimer ??= setTimeout(setLost, LOST_AFTER_MS, true);
  };

  const socket = io(serverUrl, {
    // Without a sticky proxy, polling would land on another instance.
    transports: ["websocket"],
    autoConnect: false,
    forceNew: true,
    auth: (answer) =>
      session.token().then(
        (token) => answer({ token }),
        () => answer({}),
      ),
  });

  const join = () => {
    const joining = businessId;
    if (!joining || !socket.connected) return;
    socket.emit(COMMANDS.joinBusiness, joining, ({ error, viewers }) => {
      if (!error) deliver(LIVE.joined, { businessId: joining, viewers });
      else if (error.code !== "not_found") retry = setTimeout(join, RETRY_MS);
    });
  };

  const connect = () => {
    clearTimeout(retry);
    if (wanted && !socket.connected) socket.disconnect().connect();
  };

  // Socket.IO retries a lost link by itself, but not a refusal. Refreshing tells an expired token
  // from an ended sign-in.
  const recover = async () => {
    if (socket.active || !wanted) return;
    await session.refresh().catch(() => {});
    clearTimeout(retry);
    retry = setTimeout(connect, RETRY_MS);
  };

  socket.onAny(deliver);
  socket.on(EVENTS.resync, join);
  socket.on("connect", () => {
    setLost(false);
    deliver(LIVE.connected);
    join();
  });
  socket.on("connect_error", recover);
  socket.on("disconnect", (reason) => {
    awaitLink();
    deliver(LIVE.disconnected);
    if (reason === "io server disconnect") recover();
  });

  return {
    on,
    deliver,
    isLost: () => lost,
    isConnected: () => socket.connected,
    /** Dropped while the link is down: what it says would be stale by the time it arrived. */
    send: (command, payload) => socket.connected && socket.emit(command, payload),
    follow: (id) => {
      businessId = id;
      join();
    },
    open: () => {
      wanted = true;
      connect();
      awaitLink();
    },
    close: () => {
      wanted = false;
      clearTimeout(retry);
      setLost(false);
      socket.disconnect();
    },
  };
};

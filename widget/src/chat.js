import { io } from "socket.io-client";
import { widgetApi } from "./api.js";
import { currentPage, watchPage } from "./page.js";
import { storedIn } from "./storage.js";

const RETRY_MS = 5000;

// `crypto.randomUUID` is missing on plain-HTTP sites.
const newClientId = () => crypto.getRandomValues(new Uint32Array(4)).join("-");

/** The visitor's side of the conversation. `draw(state)` runs after every change. */
export const createChat = (server, businessId, draw) => {
  const post = widgetApi(server, businessId);
  const browser = storedIn("localStorage", businessId);
  const tab = storedIn("sessionStorage", businessId);
  let token = browser.read("token");
  let sending = false;
  let state = {
    messages: [],
    outbox: tab.read("outbox") ?? [],
    open: tab.read("open") ?? false,
    draft: tab.read("draft") ?? "",
    readSeq: browser.read("readSeq") ?? 0,
  };
  const socket = io(`${server}/widget`, {
    auth: (give) => give({ businessId, token }),
    transports: ["websocket"],
    autoConnect: false,
  });

  const update = (changes) => {
    state = { ...state, ...changes };
    for (const name of ["outbox", "open", "draft"])
      if (name in changes) tab.write(name, state[name]);
    draw(state);
  };

  const acknowledge = () => {
    const seq = state.messages.filter(({ direction }) => direction === "out").at(-1)?.seq;
    if (!seq || !socket.connected) return;
    const seen = state.open && !document.hidden;
    socket.emit("receipt", { seq, status: seen ? "read" : "delivered" });
    if (!seen) return;
    browser.write("readSeq", seq);
    update({ readSeq: seq });
  };

  const merge = (arrived) => {
    const byId = new Map([...state.messages, ...arrived].map((message) => [message.id, message]));
    update({
      messages: [...byId.values()].sort((a, b) => a.seq - b.seq),
      outbox: state.outbox.filter((own) => !arrived.some((m) => m.clientId === own.clientId)),
    });
    acknowledge();
  };

  /** One at a time, so that messages arrive in the order in which they were written. */
  const flush = async () => {
    const next = state.outbox.find(({ stored }) => !stored);
    if (sending || !next) return;
    sending = true;
    const { clientId, body } = next;
    const { error } = await post("messages", { token, clientId, body, page: currentPage() });
    sending = false;
    const outcome = { stored: !error, error };
    update({
      outbox: state.outbox.map((own) => (own.clientId === clientId ? { ...own, ...outcome } : own)),
    });
    setTimeout(flush, error ? RETRY_MS : 0);
  };

  const reportPage = () =>
    socket.connected && !document.hidden && socket.emit("page", currentPage());

  const catchUp = () =>
    socket.emit("history", {}, ({ messages }) =>
      messages ? merge(messages) : setTimeout(catchUp, RETRY_MS),
    );

  const start = async () => {
    const session = await post("session", { token });
    if (session.mayPass) return setTimeout(start, RETRY_MS);
    if (session.error) return console.warn(`Team Inbox: ${session.error}`);
    token = session.token;
    browser.write("token", token);
    update({ businessName: session.businessName });
    socket.connect();
    flush();
  };

  socket.on("connect", () => {
    update({ offline: false });
    catchUp();
    reportPage();
    flush();
  });
  socket.on("message", (message) => merge([message]));
  socket.on("disconnect", () => update({ offline: true }));
  socket.on("connect_error", () => {
    update({ offline: true });
    // Socket.IO retries a lost connection by itself, but not a refused one.
    if (!socket.active) setTimeout(start, RETRY_MS);
  });
  document.addEventListener("visibilitychange", () => {
    reportPage();
    acknowledge();
  });
  watchPage(reportPage);
  start();

  return {
    setOpen: (open) => {
      update({ open });
      acknowledge();
    },
    setDraft: (draft) => update({ draft }),
    sendDraft: () => {
      const body = state.draft.trim();
      if (!body) return;
      update({ draft: "", outbox: [...state.outbox, { clientId: newClientId(), body }] });
      flush();
    },
  };
};

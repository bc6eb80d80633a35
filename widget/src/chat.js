import { io } from "socket.io-client";
import { widgetApi } from "./api.js";
import { afterPageLoad, createOutbox, RETRY_MS } from "./outbox.js";
import { currentPage, watchPage } from "./page.js";
import { storedIn } from "./storage.js";

const KEPT_IN_TAB = ["outbox", "open", "draft", "form", "fields"];
const KEPT_IN_BROWSER = ["readSeq", "leftEmail"];

/** The visitor's side of the conversation. `draw(state)` runs after every change. */
export const createChat = (server, businessId, draw) => {
  const browser = storedIn("localStorage", businessId);
  const tab = storedIn("sessionStorage", businessId);
  let token;
  const post = widgetApi(server, businessId, () => token);
  const sharedByTabs = () => ({
    readSeq: browser.read("readSeq") ?? 0,
    leftEmail: browser.read("leftEmail"),
  });
  let state = {
    server,
    messages: [],
    outbox: afterPageLoad(tab.read("outbox") ?? []),
    open: tab.read("open") ?? false,
    draft: tab.read("draft") ?? "",
    form: tab.read("form"),
    fields: tab.read("fields") ?? {},
    ...sharedByTabs(),
  };
  const socket = io(`${server}/widget`, {
    auth: (give) => give({ businessId, token }),
    transports: ["websocket"],
    autoConnect: false,
  });

  const update = (changes) => {
    state = { ...state, ...changes };
    for (const name in changes) {
      if (KEPT_IN_TAB.includes(name)) tab.write(name, state[name]);
      if (KEPT_IN_BROWSER.includes(name)) browser.write(name, state[name]);
    }
    draw(state);
  };

  const reportPage = () =>
    socket.connected && !document.hidden && socket.emit("page", currentPage());

  // Text carries its page along. A file does not, and may be what starts the chat.
  const onStored = ({ file }) => file && reportPage();
  const outbox = createOutbox({ state: () => state, update, post, onStored });

  const acknowledge = () => {
    const seq = state.messages.filter(({ direction }) => direction === "out").at(-1)?.seq;
    if (!seq || !socket.connected) return;
    const seen = state.open && !state.form && !document.hidden;
    socket.emit("receipt", { seq, status: seen ? "read" : "delivered" });
    if (seen) update({ readSeq: seq });
  };

  const merge = (arrived, changes) => {
    const byId = new Map([...state.messages, ...arrived].map((message) => [message.id, message]));
    update({
      ...changes,
      messages: [...byId.values()].sort((a, b) => a.seq - b.seq),
      outbox: state.outbox.filter((own) => !arrived.some((m) => m.clientId === own.clientId)),
    });
    acknowledge();
  };

  const catchUp = () => {
    const held = new Set(state.messages.map(({ id }) => id));
    socket.emit("history", {}, ({ messages, more }) => {
      if (!messages) return setTimeout(catchUp, RETRY_MS);
      // Unless the newest page joins up with what is held, a gap or an erasure lies between them.
      if (!held.has(messages[0]?.id)) {
        update({ more, messages: state.messages.filter(({ id }) => !held.has(id)) });
      }
      if (messages.length === 0) update({ readSeq: 0, leftEmail: null });
      merge(messages);
    });
  };

  const start = async () => {
    const sent = (token = browser.read("token") ?? token);
    const session = await post("session", {});
    if (session.mayPass) return setTimeout(start, RETRY_MS);
    if (session.error) return console.warn(`Team Inbox: ${session.error}`);
    // Another tab got its token first, and both must be the same visitor.
    if ((browser.read("token") ?? sent) !== sent) return start();
    token = session.token;
    browser.write("token", token);
    update({ businessName: session.businessName });
    socket.connect();
    outbox.flush();
  };

  socket.on("connect", () => {
    update({ offline: false });
    catchUp();
    reportPage();
    outbox.flush();
  });
  socket.on("message", (message) => merge([message]));
  socket.on("erased", catchUp);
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
  addEventListener("storage", () => draw((state = { ...state, ...sharedByTabs() })));
  watchPage(reportPage);
  start();

  /** Changes what is in view, which decides whether replies count as read. */
  const show = (changes) => {
    update(changes);
    acknowledge();
  };

  return {
    outbox,
    setOpen: (open) => show({ open }),
    setForm: (form) => show({ form, formError: null, notice: null }),
    setDraft: (draft) => update({ draft }),
    setField: (name, value) => update({ fields: { ...state.fields, [name]: value } }),
    sendDraft: () => {
      const body = state.draft.trim();
      if (!body) return;
      update({ draft: "", notice: null });
      outbox.sendText(body);
    },
    showEarlier: () =>
      socket.emit("history", { before: state.messages[0].seq }, ({ messages, more }) => {
        if (!messages) return;
        merge(messages, { more });
      }),
    submitForm: async () => {
      const { form, fields, submitting } = state;
      if (submitting) return;
      update({ submitting: true, formError: null });
      const { error } = await post(form, fields);
      update({ submitting: false, formError: error });
      if (error) return;
      const { name, email } = fields;
      const done =
        form === "details"
          ? { leftEmail: true, notice: `Thank you. We can follow up at ${email}.` }
          : {
              fields: { name, email },
              notice: `Thank you. We will answer your enquiry at ${email}.`,
            };
      show({ ...done, form: null });
    },
  };
};

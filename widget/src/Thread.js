import { h } from "preact";
import { useLayoutEffect, useRef } from "preact/hooks";

const PHOTO = /^image\/(jpeg|png|gif|webp)$/;
const NEW_TAB = { target: "_blank", rel: "noopener noreferrer" };

const keyOf = (message) => message && (message.clientId ?? message.id);

const sizeOf = (bytes) =>
  bytes < 2 ** 20 ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / 2 ** 20).toFixed(1)} MB`;

const captionOf = ({ authorName, createdAt, stored, refused, error }) => {
  if (refused) return `Not sent. ${error}`;
  if (error) return `Not sent yet. ${error} Trying again…`;
  if (!createdAt) return stored ? "Sent" : "Sending…";
  const sent = new Date(createdAt);
  const dateStyle = sent.toDateString() === new Date().toDateString() ? undefined : "medium";
  const time = sent.toLocaleString([], { dateStyle, timeStyle: "short" });
  return authorName ? `${authorName} · ${time}` : time;
};

const Attachment = ({ href, name, mime, size }) =>
  PHOTO.test(mime)
    ? h(
        "a",
        { href, class: "photo", ...NEW_TAB },
        h("img", { loading: "lazy", src: href, alt: name }),
      )
    : h("a", { href, ...NEW_TAB }, `${name} (${sizeOf(size)})`);

const Bubble = ({ message, server, chat }) =>
  h(
    "div",
    { class: message.direction === "out" ? "message" : "message own" },
    message.files?.map((file) => h(Attachment, { ...file, href: server + file.url })),
    message.body && h("p", { dir: "auto" }, message.body),
    message.buttons?.map(({ label, url }) => h("a", { href: url, ...NEW_TAB }, label)),
    h("small", { class: message.error ? "problem" : "muted" }, captionOf(message)),
    message.error &&
      h("button", { class: "link", onClick: () => chat.outbox.remove(message.clientId) }, "Remove"),
  );

/** Follows new messages to the end, and holds its place when earlier ones are added above. */
const useScrollPlace = (messages) => {
  const list = useRef();
  const height = useRef(0);
  useLayoutEffect(() => {
    list.current.scrollTop += list.current.scrollHeight - height.current;
  }, [keyOf(messages[0])]);
  useLayoutEffect(() => {
    list.current.scrollTop = list.current.scrollHeight;
  }, [keyOf(messages.at(-1)), messages.at(-1)?.id]);
  useLayoutEffect(() => void (height.current = list.current.scrollHeight));
  return list;
};

export const Thread = ({ messages: stored, outbox, more, server, chat }) => {
  const messages = [...stored, ...outbox];
  return h(
    "div",
    {
      class: "thread",
      role: "log",
      "aria-label": "Conversation",
      tabIndex: 0,
      ref: useScrollPlace(messages),
    },
    more && h("button", { class: "link", onClick: chat.showEarlier }, "Earlier messages"),
    messages.length === 0 && h("p", { class: "hint" }, "Ask us anything. Our reply appears here."),
    messages.map((message) => h(Bubble, { key: keyOf(message), message, server, chat })),
  );
};

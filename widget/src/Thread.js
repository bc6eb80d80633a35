import { h } from "preact";
import { useLayoutEffect, useRef } from "preact/hooks";

const captionOf = ({ authorName, createdAt, stored, error }) => {
  if (error) return `Not sent yet. ${error} Trying again…`;
  if (!createdAt) return stored ? "Sent" : "Sending…";
  const time = new Date(createdAt).toLocaleTimeString([], { timeStyle: "short" });
  return authorName ? `${authorName} · ${time}` : time;
};

const Bubble = ({ message }) =>
  h(
    "div",
    { class: message.direction === "out" ? "message" : "message own" },
    message.body && h("p", { dir: "auto" }, message.body),
    message.fileCount > 0 && h("p", null, "We sent a file, which this chat cannot show."),
    message.buttons?.map(({ label, url }) =>
      h("a", { href: url, target: "_blank", rel: "noopener noreferrer" }, label),
    ),
    h("small", { class: message.error && "problem" }, captionOf(message)),
  );

export const Thread = ({ messages }) => {
  const list = useRef();
  useLayoutEffect(() => {
    list.current.scrollTop = list.current.scrollHeight;
  }, [messages.length]);
  return h(
    "div",
    { class: "thread", role: "log", "aria-label": "Conversation", tabIndex: 0, ref: list },
    messages.length === 0 && h("p", { class: "hint" }, "Ask us anything. Our reply appears here."),
    messages.map((message) => h(Bubble, { key: message.clientId ?? message.id, message })),
  );
};

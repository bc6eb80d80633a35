import { h } from "preact";
import { useLayoutEffect, useRef } from "preact/hooks";
import { LIMITS } from "#core/limits";
import { Thread } from "./Thread.js";

const ICONS = {
  chat: "M4 5h16v11H10l-4 4v-4H4z",
  close: "M6 6l12 12M18 6L6 18",
  send: "M12 19V5M6 11l6-6 6 6",
};

const icon = (name) =>
  h("svg", { viewBox: "0 0 24 24", "aria-hidden": true }, h("path", { d: ICONS[name] }));

const Composer = ({ draft, chat, focusRef }) => {
  const send = (event) => {
    event.preventDefault();
    chat.sendDraft();
    focusRef.current.focus();
  };
  return h(
    "form",
    { onSubmit: send },
    h("textarea", {
      ref: focusRef,
      "aria-label": "Message",
      placeholder: "Write a message",
      rows: 1,
      maxLength: LIMITS.messageText,
      value: draft,
      onInput: (event) => chat.setDraft(event.target.value),
      onKeyDown: (event) => {
        if (event.key === "Enter" && !event.shiftKey && !event.isComposing) send(event);
      },
    }),
    h("button", { "aria-label": "Send", disabled: !draft.trim() }, icon("send")),
  );
};

const Panel = ({ businessName, messages, outbox, offline, draft, chat, focusRef }) => {
  const close = () => chat.setOpen(false);
  const onKeyDown = (event) => {
    // The website's own keyboard shortcuts must not fire while someone types here.
    event.stopPropagation();
    if (event.key === "Escape") close();
  };
  return h(
    "div",
    { class: "panel", role: "dialog", "aria-label": `Chat with ${businessName}`, onKeyDown },
    h(
      "div",
      { class: "top" },
      h("h2", null, businessName),
      h("button", { "aria-label": "Close chat", onClick: close }, icon("close")),
    ),
    h(Thread, { messages: [...messages, ...outbox] }),
    offline && h("p", { class: "hint", role: "status" }, "Reconnecting…"),
    h(Composer, { draft, chat, focusRef }),
  );
};

const Launcher = ({ messages, readSeq, chat, focusRef }) => {
  const unread = messages.filter(({ direction, seq }) => direction === "out" && seq > readSeq);
  return h(
    "button",
    {
      ref: focusRef,
      class: "launcher",
      "aria-label": "Open chat",
      "aria-description": unread.length > 0 ? `${unread.length} unread` : undefined,
      onClick: () => chat.setOpen(true),
    },
    icon("chat"),
    unread.length > 0 && h("span", { class: "badge" }, unread.length),
  );
};

export const Widget = (props) => {
  const [field, launcher, wasOpen] = [useRef(), useRef(), useRef(props.open)];
  // Focus follows the visitor's opening and closing, and is never taken when a page loads.
  useLayoutEffect(() => {
    if (wasOpen.current !== props.open) (props.open ? field : launcher).current?.focus();
    wasOpen.current = props.open;
  }, [props.open]);
  if (!props.businessName) return null;
  return props.open
    ? h(Panel, { ...props, focusRef: field })
    : h(Launcher, { ...props, focusRef: launcher });
};

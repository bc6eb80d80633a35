import { Fragment, h } from "preact";
import { useLayoutEffect, useRef } from "preact/hooks";
import { Composer } from "./Composer.js";
import { Form, FORMS } from "./Form.js";
import { IconButton } from "./IconButton.js";
import { Thread } from "./Thread.js";

// The website's own keyboard shortcuts must not fire while someone types here.
const keepInside = (event) => event.stopPropagation();

const Chat = (props) => {
  const { messages, leftEmail, offline, notice, chat } = props;
  return h(
    Fragment,
    null,
    h(Thread, props),
    h("p", { class: "status", role: "status" }, offline ? "Reconnecting…" : notice),
    messages.length > 0 &&
      h(
        "button",
        { class: "link", onClick: () => chat.setForm("details") },
        leftEmail ? "Change your email" : FORMS.details.title,
      ),
    h(Composer, props),
  );
};

const Panel = (props) => {
  const { businessName, form, chat } = props;
  const close = () => chat.setOpen(false);
  const onKeyDown = (event) => {
    keepInside(event);
    if (event.key === "Escape") close();
  };
  return h(
    "div",
    {
      class: "panel",
      role: "dialog",
      "aria-label": `Chat with ${businessName}`,
      onKeyDown,
      onKeyUp: keepInside,
      onKeyPress: keepInside,
    },
    h(
      "div",
      { class: "top" },
      form &&
        h(IconButton, { icon: "back", label: "Back to chat", onClick: () => chat.setForm(null) }),
      h("h2", null, form ? FORMS[form].title : businessName),
      !form &&
        h(IconButton, {
          icon: "mail",
          label: FORMS.enquiries.title,
          onClick: () => chat.setForm("enquiries"),
        }),
      h(IconButton, { icon: "close", label: "Close chat", onClick: close }),
    ),
    h(form ? Form : Chat, props),
  );
};

const Launcher = ({ messages, readSeq, chat, focusRef }) => {
  const unread = messages.filter(({ direction, seq }) => direction === "out" && seq > readSeq);
  return h(
    IconButton,
    {
      ref: focusRef,
      icon: "chat",
      label: "Open chat",
      class: "round filled launcher",
      "aria-description": unread.length > 0 ? `${unread.length} unread` : undefined,
      onClick: () => chat.setOpen(true),
    },
    unread.length > 0 && h("span", { class: "badge" }, unread.length),
  );
};

export const Widget = (props) => {
  const view = props.open && (props.form ?? "chat");
  const [focusRef, lastView] = [useRef(), useRef(view)];
  // Focus follows where the visitor goes, and is never taken when a page loads.
  useLayoutEffect(() => {
    if (lastView.current !== view) focusRef.current?.focus();
    lastView.current = view;
  }, [view]);
  if (!props.businessName) return null;
  return h(props.open ? Panel : Launcher, { ...props, focusRef });
};

import { h } from "preact";
import { useRef } from "preact/hooks";
import { LIMITS } from "#core/limits";
import { IconButton } from "./IconButton.js";

export const Composer = ({ draft, chat, focusRef }) => {
  const picker = useRef();
  const send = (event) => {
    event.preventDefault();
    chat.sendDraft();
    focusRef.current.focus();
  };
  return h(
    "form",
    { class: "composer", onSubmit: send },
    h("input", {
      ref: picker,
      type: "file",
      multiple: true,
      hidden: true,
      onChange: ({ target }) => {
        for (const file of target.files) chat.outbox.sendFile(file);
        // So that the same file can be chosen again.
        target.value = "";
      },
    }),
    h(IconButton, {
      icon: "attach",
      label: "Attach a photo or file",
      onClick: () => picker.current.click(),
    }),
    h("textarea", {
      ref: focusRef,
      "aria-label": "Message",
      placeholder: "Write a message",
      dir: "auto",
      rows: 1,
      maxLength: LIMITS.messageText,
      value: draft,
      onInput: (event) => chat.setDraft(event.target.value),
      onKeyDown: (event) => {
        if (event.key === "Enter" && !event.shiftKey && !event.isComposing) send(event);
      },
    }),
    h(IconButton, {
      icon: "send",
      label: "Send",
      type: "submit",
      class: "round filled",
      disabled: !draft.trim(),
    }),
  );
};

import { h, render } from "preact";
import { createChat } from "./chat.js";
import { Widget } from "./Widget.js";
import styles from "./widget.css";

const { src, dataset } = document.currentScript;

// A constructed sheet needs no exception in the website's content security policy.
const sheet = new CSSStyleSheet();
sheet.replaceSync(styles);
const root = document.body
  .appendChild(document.createElement("div"))
  .attachShadow({ mode: "open" });
root.adoptedStyleSheets = [sheet];

const chat = createChat(new URL(src).origin, dataset.teamInbox, (state) =>
  render(h(Widget, { ...state, chat }), root),
);

import { h } from "preact";

const ICONS = {
  attach:
    "M19 11l-7.5 7.5a4.6 4.6 0 0 1-6.5-6.5l8-8a3 3 0 0 1 4.3 4.3l-7.8 7.7a1.4 1.4 0 0 1-2-2l7-7",
  back: "M15 5l-7 7 7 7",
  chat: "M4 5h16v11H10l-4 4v-4H4z",
  close: "M6 6l12 12M18 6L6 18",
  mail: "M3 6h18v12H3zM3 7l9 6 9-6",
  send: "M12 19V5M6 11l6-6 6 6",
};

export const IconButton = ({ icon, label, children, ...button }) =>
  h(
    "button",
    { type: "button", class: "round", "aria-label": label, title: label, ...button },
    h("svg", { viewBox: "0 0 24 24", "aria-hidden": true }, h("path", { d: ICONS[icon] })),
    children,
  );

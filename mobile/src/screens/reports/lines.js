import { format } from "date-fns/format";

/** Each line has a dash pattern of its own, so that colour is not the only way to tell them. */
export const LINES = {
  sent: { tone: "accentText" },
  read: { tone: "good", dashes: [2, 4] },
  received: { tone: "warning", dashes: [8, 4] },
};

/** Noon, so that the phone's zone cannot move the business's calendar day. */
export const formatReportDay = (day, pattern) => format(new Date(`${day}T12:00`), pattern);

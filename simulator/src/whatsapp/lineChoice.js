import { select } from "../pageParts.js";

export const lineSelect = (label, lines, chosen) =>
  select(
    label,
    "line",
    lines.map(({ phoneNumberId, name }) => [phoneNumberId, name]),
    chosen,
  );

export const lineAmong = (lines, id) =>
  lines.find(({ phoneNumberId }) => phoneNumberId === id) ?? lines[0];

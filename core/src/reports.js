import { addDaysTo } from "./zones.js";

export const REPORT_SPANS = [7, 14, 30];

export const REPORT_FIGURES = ["sent", "read", "received"];

const figuresBy = (valueOf) =>
  Object.fromEntries(REPORT_FIGURES.map((figure) => [figure, valueOf(figure)]));

/** The `count` calendar days that end with `today`, oldest first. */
export const daysUpTo = (today, count) =>
  Array.from({ length: count }, (_, index) => addDaysTo(today, index + 1 - count));

/** A line for each of `days`, with zeros where `counted` has none, and their totals. */
export const reportOf = (days, counted) => {
  const byDay = new Map(counted.map((line) => [line.day, line]));
  const items = days.map((day) => ({ day, ...figuresBy((name) => byDay.get(day)?.[name] ?? 0) }));
  return { items, totals: figuresBy((name) => items.reduce((sum, line) => sum + line[name], 0)) };
};

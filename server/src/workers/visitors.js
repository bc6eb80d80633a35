import { SECOND } from "#core/time";
import { repeat } from "../platform/repeat.js";
import { markDeparted, RENEW_EVERY_MS, renewLeases } from "../services/visitors/presence.js";

export const start = (app) => {
  const stops = [
    repeat(app.log, "renewing visitors' tabs", RENEW_EVERY_MS, () => renewLeases(app)),
    repeat(app.log, "marking visitors gone", 2 * SECOND, () => markDeparted(app)),
  ];
  return () => Promise.all(stops.map((stop) => stop()));
};

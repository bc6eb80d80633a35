import { HOUR, SECOND, toIso } from "#core/time";
import { TOPICS } from "../platform/bus.js";
import { repeat } from "../platform/repeat.js";
import { deleteOldAttempts } from "../repositories/attempts.js";
import { deleteExpiredSessions } from "../repositories/sessions.js";
import { deleteExpiredPasswordLinks } from "../repositories/users.js";
import { wakeDueSnoozes } from "../services/chats/snoozes.js";
import { replayHeldStatuses } from "../services/chats/statuses.js";
import { removeUnclaimedFiles } from "../services/files.js";

const removeExpired = async (app) => {
  const now = toIso(app.clock.now());
  await deleteOldAttempts(app.db, now);
  await deleteExpiredPasswordLinks(app.db, now);
  app.bus.publish(TOPICS.sessionsEnded, await deleteExpiredSessions(app.db, now));
  await removeUnclaimedFiles(app);
  await app.files.removeDrafts(Date.now() - HOUR);
};

export const start = (app) => {
  const stops = [
    repeat(app.log, "waking snoozes", SECOND, () => wakeDueSnoozes(app)),
    repeat(app.log, "replaying statuses", SECOND, () => replayHeldStatuses(app)),
    repeat(app.log, "removing expired rows", HOUR, () => removeExpired(app)),
  ];
  return () => Promise.all(stops.map((stop) => stop()));
};

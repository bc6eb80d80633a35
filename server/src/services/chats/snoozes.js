import { toIso } from "#core/time";
import { wake } from "#core/transitions";
import { anySnoozeDue, lockDueSnoozes } from "../../repositories/conversations.js";
import { changeChats } from "./work.js";

const BATCH = 200;

/** Works from the rows as they stand, so no stale timer can fire and a restart misses nothing. */
export const wakeDueSnoozes = async (app) => {
  while (await anySnoozeDue(app.db, toIso(app.clock.now()))) {
    await changeChats(app, async (work) => {
      for (const chat of work.adopt(await lockDueSnoozes(work.tx, toIso(work.now), BATCH))) {
        chat.apply(wake);
        chat.log("woke");
        chat.notice("snoozeEnded");
      }
    });
  }
};

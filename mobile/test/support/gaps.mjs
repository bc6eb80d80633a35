// What the server can do behind a phone's back.
import { TOPICS } from "../../../server/src/platform/bus.js";
import { changeChats } from "../../../server/src/services/chats/work.js";
import { mergeContact } from "../../../server/src/services/contacts/merge.js";

/** A customer writes, and every event about it is lost. */
export const receiveUnheard = async ({ app, receive }, _, ...args) => {
  const { listeners } = app;
  app.listeners = [];
  return receive(...args).finally(() => (app.listeners = listeners));
};

export const announceGap = ({ app }) => void app.bus.publish(TOPICS.gap);

export const merge = ({ app }, _, from, into) =>
  changeChats(app, async (work) =>
    mergeContact(app, work, await work.lock(into.businessId, into.id), from.contactId),
  );

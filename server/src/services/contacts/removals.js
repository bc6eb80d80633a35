// Erased and merged contacts, by id alone, so that a phone that missed the event can catch up.
import { EVENTS } from "#core/events";
import { toIso } from "#core/time";
import { ROOMS, TOPICS } from "../../platform/bus.js";
import * as stored from "../../repositories/contactRemovals.js";

/** `removal` is `{ ids, fileIds }` for an erasure, and `{ from, into }` for a merge. */
export const recordRemoval = async (app, work, businessId, removal) => {
  await stored.insertRemoval(work.tx, { businessId, removedAt: toIso(work.now), removal });
  work.onCommit(() => {
    const event = removal.into ? EVENTS.contactsMerged : EVENTS.contactsErased;
    app.bus.emit(ROOMS.business(businessId), event, { businessId, ...removal });
    app.bus.publish(TOPICS.inboxChanged, [businessId]);
  });
};

export const listRemovals = (app, businessId, query) =>
  stored.listRemovals(app.db, businessId, query);

import { EVENTS } from "#core/events";
import { ROOMS } from "../platform/bus.js";

/** Tells the business's open apps to refetch a kind of thing, such as "templates". */
export const announceResource = (app, businessId, resource) =>
  app.bus.emit(ROOMS.business(businessId), EVENTS.resourceChanged, { businessId, resource });

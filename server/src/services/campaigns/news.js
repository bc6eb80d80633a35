import { perApp } from "../../platform/modules.js";
import { announceResource } from "../resources.js";

const changedBusinesses = perApp(() => new Set());

/** Counts change many times a second, so the apps hear of them only at each `announceProgress`. */
export const noteProgress = (app, businessId) => changedBusinesses(app).add(businessId);

export const announceProgress = (app) => {
  for (const businessId of changedBusinesses(app)) announceResource(app, businessId, "campaigns");
  changedBusinesses(app).clear();
};

import { createContext, useContext } from "react";

export const BusinessContext = createContext(null);

/**
 * The business that the screen belongs to: `{ businessId, businessName, memberId, displayName,
 * role, timezone, currency, waitTargetMinutes, api, key }`. `api` calls under its routes, and
 * `key(resource, …)` makes its cache keys.
 */
export const useBusiness = () => useContext(BusinessContext);

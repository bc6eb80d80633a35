import { createContext, use } from "react";

export const BusinessContext = createContext(null);

// Not a nested BusinessContext: React re-runs those readers too whenever the outer value changes.
export const PinnedBusinessContext = createContext(null);

/**
 * The business that the screen belongs to: `{ businessId, businessName, memberId, displayName,
 * role, timezone, currency, waitTargetMinutes, api, key }`. `api` calls under its routes, and
 * `key(resource, …)` makes its cache keys.
 */
export const useBusiness = () => use(PinnedBusinessContext) ?? use(BusinessContext);

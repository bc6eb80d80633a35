export const MEMBERSHIPS_KEY = ["memberships"];

/**
 * Every other cache key starts with its business, then its resource, which is the name that
 * `resource:changed` uses: `businessKey(id, "templates", …)`.
 */
export const businessKey = (businessId, ...rest) => ["business", businessId, ...rest];

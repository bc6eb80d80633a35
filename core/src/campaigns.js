import { OUTCOME_UNKNOWN, tallyOf } from "./messages.js";
import { variablesFrom, valueIn } from "./templates.js";
import { shorten } from "./text.js";

export const AUDIENCE_TYPES = ["all", "tag", "picked"];

export const CAMPAIGN_LIMITS = { picked: 1000, name: 30 };

/** In a variable's value, this stands for each recipient's name. */
export const NAME_TOKEN = "{{name}}";

export const CAMPAIGN_COUNTS = ["sent", "read", "failed", "unconfirmed"];

/** The error code of a campaign's message that was waiting for another try and got none. */
export const WITHDRAWN = "withdrawn";

export const isReachable = ({ phone, optedOut }) => Boolean(phone) && !optedOut;

export const isCancellable = ({ status }) => status === "scheduled" || status === "sending";

/** In the currency's minor units. */
export const estimateCost = ({ recipientCount, unitPrice }) => recipientCount * unitPrice;

/** Someone who never gave a name is listed under their number. */
export const nameFor = ({ name }, fallback) => {
  const chosen = fallback && !/\p{L}/u.test(name) ? fallback : name;
  return shorten(chosen.replace(/\s+/g, " ").trim(), CAMPAIGN_LIMITS.name);
};

export const withName = (template, variables, name) =>
  variablesFrom(template, (slot) => valueIn(variables, slot).replaceAll(NAME_TOKEN, () => name));

/** What one message adds to its campaign's counts. `unconfirmed` is a part of `failed`. */
export const countsOf = (message) => {
  const { sent, read } = tallyOf(message);
  const failed = message.status === "failed" && message.errorCode !== WITHDRAWN;
  const unconfirmed = failed && message.errorCode === OUTCOME_UNKNOWN;
  return { sent, read, failed: Number(failed), unconfirmed: Number(unconfirmed) };
};

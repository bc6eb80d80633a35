import { OUTCOME_UNKNOWN } from "#core/messages";
import { shorten } from "#core/text";
import { DeliveryError } from "../DeliveryError.js";

const LONGEST_DETAILS = 300;
const RETRY = { retryable: true };
const BROKEN = { brokenChannel: "whatsapp" };
const RECONNECT = [
  "WhatsApp no longer accepts this business's access token. Connect the number again.",
  BROKEN,
];

const NOT_REGISTERED = "The business number is not registered with WhatsApp.";

export const ACCOUNT_RESTRICTED = "WhatsApp has restricted this account.";
export const STOPPED_MARKETING = "131050";

// Meta answers HTTP 400 even for throttling, so only the code tells what happened.
const MEANINGS = [
  [[0, 3, 10, 190, 131005], ...RECONNECT],
  [[4, 80007, 80008, 130429], "WhatsApp says that this number is sending too fast.", RETRY],
  [
    [131056],
    "Too many messages went to this person in a short time.",
    { ...RETRY, backOffFactor: 4 },
  ],
  [[1, 2, 131000, 131016, 131057, 133004], "WhatsApp is having trouble.", RETRY],
  [[131047], "The reply window closed. Send a template instead.", { code: "window_closed" }],
  [[131026], "This number cannot be reached on WhatsApp."],
  [[131049], "WhatsApp is limiting marketing to this person. Wait a day before trying again."],
  [[131050], "This person has stopped marketing messages from you."],
  [[130472], "WhatsApp held this back, as this person is part of one of its experiments."],
  [[130403], "This business has blocked this person on WhatsApp."],
  [[131048, 131064], "WhatsApp has limited this number's sending."],
  [[368, 131031], ACCOUNT_RESTRICTED, BROKEN],
  [[130497], "WhatsApp does not let this account write to that country."],
  [[131042], "The payment method of the Meta account needs fixing.", BROKEN],
  [[33, 131045, 133010], NOT_REGISTERED, BROKEN],
  [[131052], "WhatsApp could not fetch the customer's file."],
  [[131053], "WhatsApp could not send this file. Try another format."],
  [[131062], "This message needs the person's phone number, which they have not shared."],
  [[132000, 132005, 132012, 132018], "WhatsApp refused the template's values. Check them."],
  [[132001, 132007], "WhatsApp does not have this template, or has not approved it."],
  [[132015], "WhatsApp has paused this template."],
  [[132016], "WhatsApp has disabled this template."],
];

/**
 * Whether any accepted call disproves a channel's problem. A restricted or unpaid account's sends
 * are accepted too, and fail later.
 */
export const isAccessProblem = (problem) => [RECONNECT[0], NOT_REGISTERED].includes(problem);

const OF_THE_NUMBER = ["not_connected", "131048", "131064"];
const OF_THE_TEMPLATE = ["132001", "132007", "132015", "132016"];

/** Whether every other recipient of the same template would get this failure too. */
export const isRefusedForAll = ({ brokenChannel, code }) =>
  Boolean(brokenChannel) || [...OF_THE_NUMBER, ...OF_THE_TEMPLATE].includes(code);

const isPermissionCode = (code) => code >= 200 && code <= 299;

const meaningOf = ({ code, title, message, error_user_msg: advice, error_data: data }) => {
  if (isPermissionCode(code)) return RECONNECT;
  const known = MEANINGS.find(([codes]) => codes.includes(code));
  if (known) return known.slice(1);
  const details = [advice, data?.details, title, message].find((text) => typeof text === "string");
  return [`WhatsApp refused this. ${shorten(details ?? "", LONGEST_DETAILS)}`.trim()];
};

/** From the `error` of a response, or one of a failed status's `errors`. */
export const failureFrom = (error) => {
  const [words, traits] = meaningOf(error);
  const code = Number.isInteger(error.code) ? String(error.code) : "refused";
  return new DeliveryError(words, { code, ...traits });
};

export const unreachable = () =>
  new DeliveryError("WhatsApp could not be reached.", { code: "unreachable", ...RETRY });

export const unconfirmed = () =>
  new DeliveryError("WhatsApp did not confirm this. Retry only if it has not arrived.", {
    code: OUTCOME_UNKNOWN,
  });

import { OUTCOME_UNKNOWN } from "#core/messages";
import { shorten } from "#core/text";
import { DeliveryError } from "../DeliveryError.js";

const LONGEST_DETAILS = 300;
const RETRY = { retryable: true };
const RECONNECT = [
  "WhatsApp no longer accepts this business's access token. Connect the number again.",
  { brokenChannel: "whatsapp" },
];

// Meta answers HTTP 400 even for throttling, so only the code tells what happened.
const MEANINGS = [
  [[0, 3, 10, 190, 131005], ...RECONNECT],
  [[4, 80007, 130429], "WhatsApp says that this number is sending too fast.", RETRY],
  [[131056], "Too many messages went to this person in a short time.", RETRY],
  [[1, 2, 131000, 131016, 131057, 133004], "WhatsApp is having trouble.", RETRY],
  [[131047], "The reply window closed.", { code: "window_closed" }],
  [[131026], "This number cannot be reached on WhatsApp."],
  [[130403], "This business has blocked this person on WhatsApp."],
  [[131048, 131064], "WhatsApp has limited this number's sending."],
  [[368, 131031, 130497], "WhatsApp has restricted this account."],
  [[131042], "The payment method of the Meta account needs fixing."],
  [
    [33, 131045, 133010],
    "The business number is not registered with WhatsApp.",
    { brokenChannel: "whatsapp" },
  ],
];

const isPermissionCode = (code) => code >= 200 && code <= 299;

const meaningOf = ({ code, title, error_data: data }) => {
  if (isPermissionCode(code)) return RECONNECT;
  const known = MEANINGS.find(([codes]) => codes.includes(code));
  if (known) return known.slice(1);
  const details = [data?.details, title].find((text) => typeof text === "string") ?? "";
  return [`WhatsApp refused the message. ${shorten(details, LONGEST_DETAILS)}`.trim()];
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

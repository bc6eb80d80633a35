const PHONE_KEY = "wa:";
const USER_KEY = "bsuid:";

// WhatsApp reports mobiles of Brazil, Mexico and Argentina with or without an extra digit.
const RESPELLINGS = [
  [/^(55\d\d)9([6-9]\d{7})$/, (_, area, line) => `${area}${line}`],
  [/^(55\d\d)([6-9]\d{7})$/, (_, area, line) => `${area}9${line}`],
  [/^521(\d{10})$/, "52$1"],
  [/^52(\d{10})$/, "521$1"],
  [/^549(\d{10})$/, "54$1"],
  [/^54(\d{10})$/, "549$1"],
];

const spellingsOf = (digits) => {
  const rule = RESPELLINGS.find(([pattern]) => pattern.test(digits));
  return rule ? [digits, digits.replace(...rule)] : [digits];
};

/** Someone with a username may come with a business-scoped `userId` and no number. */
export const senderOf = ({ digits, userId, name, username }) => ({
  keys: [userId && USER_KEY + userId, digits && PHONE_KEY + digits].filter(Boolean),
  phones: digits ? spellingsOf(digits).map((spelling) => `+${spelling}`) : [],
  name,
  fallbackName: digits ? undefined : username || "WhatsApp user",
});

/** The send's address. The id they wrote from is surer than a number that someone typed. */
export const recipientOf = (keys, phone) => {
  const known = (prefix) => keys.find((key) => key.startsWith(prefix))?.slice(prefix.length);
  if (known(PHONE_KEY)) return { to: `+${known(PHONE_KEY)}` };
  if (known(USER_KEY)) return { recipient: known(USER_KEY) };
  return phone ? { to: phone } : undefined;
};

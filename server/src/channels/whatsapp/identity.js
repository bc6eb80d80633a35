const PHONE_KEY = "wa:";
const USER_KEY = "bsuid:";
const GIVEN_UP_KEY = "gave-up:";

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

/** Whether a contact with these `keys` is another WhatsApp user, who had the number before. */
export const isSomeoneElse = (keys, sender) => {
  const [theirs, [senders]] = [keys, sender.keys].map((all) =>
    all.filter((key) => key.startsWith(USER_KEY)),
  );
  return Boolean(senders) && theirs.length > 0 && !theirs.includes(senders);
};

/** The send's address. The id they wrote from is surer than a number that someone typed. */
export const recipientOf = (keys, phone) => {
  // A late message from a number that they gave up must not draw replies there.
  const inUse = keys.filter(
    (key) => !keys.some((mark) => mark.startsWith(GIVEN_UP_KEY) && mark.endsWith(`:${key}`)),
  );
  const known = (prefix) => inUse.find((key) => key.startsWith(prefix))?.slice(prefix.length);
  if (known(PHONE_KEY)) return { to: `+${known(PHONE_KEY)}` };
  if (known(USER_KEY)) return { recipient: known(USER_KEY) };
  return phone ? { to: phone } : undefined;
};

/**
 * How a contact's `keys` change when they become the sender `to`: `{ added, removed }`. A user id
 * changes only with the number. The old number stops finding them, as it may pass to a stranger.
 */
export const keysAfterMove = (contactId, keys, to) => {
  const old = keys.filter((key) => key.startsWith(PHONE_KEY) && !to.keys.includes(key));
  const markOf = (key) => `${GIVEN_UP_KEY}${contactId}:${key}`;
  return { added: [...to.keys, ...old.map(markOf)], removed: [...old, ...to.keys.map(markOf)] };
};

/** The key for the id that a send's answer gives, if the dialled number would not find it. */
export const unforeseenKey = (dialled, waId) =>
  dialled && /^\d+$/.test(waId) && !spellingsOf(dialled.slice(1)).includes(waId)
    ? PHONE_KEY + waId
    : undefined;

// What one item of a webhook's `messages` or `message_echoes` means for the inbox.
import * as z from "zod";
import { contentOf } from "./content.js";
import { senderOf } from "./identity.js";
import { digits, ifValid, platformId, text, timestamp, validOnes } from "./lenient.js";

const userId = ifValid(platformId);

export const contactCards = validOnes(
  z.object({
    wa_id: digits,
    user_id: userId,
    profile: ifValid(z.object({ name: text, username: userId })),
  }),
);

export const messageItems = validOnes(
  z.looseObject({
    id: platformId,
    timestamp,
    from: digits,
    from_user_id: userId,
    to: digits,
    to_user_id: userId,
    system: ifValid(
      z.object({
        body: text,
        wa_id: digits,
        new_wa_id: digits,
        user_id: userId,
        previous_user_id: userId,
      }),
    ),
  }),
);

/** The sender for a number or user id, completed from the webhook's cards. Undefined for nobody. */
export const senderAmong = (cards, number, id) => {
  const card = cards.find(
    (candidate) => (number && candidate.wa_id === number) || (id && candidate.user_id === id),
  );
  if (!number && !id) return undefined;
  return senderOf({ digits: number ?? card?.wa_id, userId: id ?? card?.user_id, ...card?.profile });
};

const original = { original_message_id: platformId };

const AMENDMENTS = new Map(
  Object.entries({
    reaction: z
      .object({ message_id: ifValid(platformId), emoji: text })
      .transform(({ message_id: externalId, emoji = null }) => ({ externalId, emoji })),
    edit: z.object({ ...original, message: z.looseObject({}) }).transform((edit) => ({
      externalId: edit.original_message_id,
      content: contentOf(edit.message),
    })),
    revoke: z.object(original).transform((revoke) => ({ externalId: revoke.original_message_id })),
  }),
);

const toArrival = (item, sender, fields) => ({
  channel: "whatsapp",
  sender,
  sentAt: item.timestamp,
  message: { externalId: item.id, ...fields },
});

const readNotice = (item, cards) => {
  const { body, wa_id: changed, new_wa_id: number = changed, ...ids } = item.system;
  const before = senderAmong(cards, item.from, ids.previous_user_id ?? item.from_user_id);
  const after = senderAmong([], number, ids.user_id);
  if (!before && !after) return {};
  const notice = {
    direction: "event",
    kind: "event",
    passive: true,
    body: body ?? "This customer's WhatsApp account changed.",
    details: { type: "whatsappNotice" },
  };
  const arrival = toArrival(item, before ?? after, notice);
  return before && after ? { moves: [{ arrival, to: after }] } : { arrivals: [arrival] };
};

/** `{ arrivals }`, `{ amendments }` or `{ moves }`. An echo was sent from the business's handset. */
export const readItem = (item, cards, { isEcho = false } = {}) => {
  if (item.type === "system" && item.system) return readNotice(item, cards);
  const sender = isEcho
    ? senderAmong(cards, item.to, item.to_user_id)
    : senderAmong(cards, item.from, item.from_user_id);
  if (!sender) return {};
  const side = isEcho ? { direction: "out", status: "sent" } : { direction: "in" };

  const change = AMENDMENTS.get(item.type)?.safeParse(item[item.type]).data;
  if (!change) return { arrivals: [toArrival(item, sender, { ...side, ...contentOf(item) })] };
  // A message shows one reaction, the customer's.
  if (!change.externalId || (isEcho && item.type === "reaction")) return {};
  const { content, ...amendment } = change;
  const edited = content && { ...side, ...content, details: { ...content.details, edited: true } };
  return {
    amendments: [
      {
        ...amendment,
        id: item.id,
        type: item.type,
        direction: side.direction,
        at: item.timestamp,
        arrival: edited && toArrival({ ...item, id: change.externalId }, sender, edited),
      },
    ],
  };
};

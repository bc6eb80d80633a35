import { toIso } from "#core/time";
import { holdStatuses } from "../../repositories/sendQueue.js";
import { storeArrivals } from "./ingest.js";
import { lockMessages } from "./lockMessages.js";
import { sharingCommits } from "./sharingCommits.js";

const REMEMBERED = 20;

const CHANGES = {
  reaction: ({ details: { reaction: _, ...details } }, { emoji }) => ({
    details: { ...details, ...(emoji && { reaction: emoji }) },
  }),
  // Only a text or a caption can be edited.
  edit: ({ details }, { arrival }) => ({
    body: arrival.message.body,
    details: { ...details, edited: true },
  }),
  revoke: () => ({
    kind: "text",
    body: "This message was deleted",
    attachments: [],
    details: { deleted: true },
  }),
};

const amend = (chat, message, amendment) => {
  const { id, type, at, direction } = amendment;
  const { amendments: applied = [] } = message.delivery;
  const isStale = applied.some(
    (other) => other.id === id || (other.type === type && other.at > at),
  );
  const isTheirs = type === "reaction" || direction === message.direction;
  if (isStale || !isTheirs || message.details.deleted) return;
  const amendments = [...applied, { id, type, at }].slice(-REMEMBERED);
  chat.amend(message, {
    ...CHANGES[type](message, amendment),
    delivery: { ...message.delivery, amendments },
  });
};

/**
 * Applies reactions, edits and deletions, which come repeated and in any order. Each is
 * `{ id, type, at, direction, externalId, emoji?, arrival? }`. If its message is not here yet, an
 * edit's `arrival` stands in for it, and the others are held for it.
 */
export const amendMessages = sharingCommits(async (work, businessId, amendments) => {
  const externalIds = amendments.map(({ externalId }) => externalId);
  const messages = await lockMessages(work, businessId, { externalIds });
  const early = [];
  for (const amendment of amendments) {
    const message = messages.get(amendment.externalId);
    const chat = work.chats.get(message?.conversationId);
    if (chat) amend(chat, chat.current(message), amendment);
    else early.push(amendment);
  }
  if (early.length === 0) return;
  await storeArrivals(
    work,
    businessId,
    early.flatMap(({ arrival }) => arrival ?? []),
  );
  // Edits too: the original may be committing at this moment, or a later edit be in this batch.
  await holdStatuses(work.tx, businessId, early, toIso(work.now));
});

import { findMessagesByIds } from "../../repositories/messages.js";

/**
 * Locks the chats of the messages that `{ ids, externalIds }` name, and gives those messages as
 * they then stand, under both of their ids.
 */
export const lockMessages = async (work, businessId, wanted) => {
  const places = await findMessagesByIds(work.tx, businessId, wanted, ["id", "conversationId"]);
  await work.lockAll(
    businessId,
    places.map(({ conversationId }) => conversationId),
  );
  const messages = await findMessagesByIds(work.tx, businessId, {
    ids: places.map(({ id }) => id),
  });
  // A merge moved one to another chat while this waited for the lock.
  if (messages.some(({ conversationId }) => !work.chats.has(conversationId))) {
    return lockMessages(work, businessId, wanted);
  }
  return new Map(
    messages.flatMap((m) => [m.id, m.externalId].filter(Boolean).map((id) => [id, m])),
  );
};

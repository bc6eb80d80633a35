import { shorten } from "#core/text";
import { findMessagesByIds } from "../../repositories/messages.js";

const LONGEST_QUOTE = 200;

const quoteOf = (quoted) => ({
  messageId: quoted?.id ?? null,
  body: shorten(
    quoted?.body || quoted?.attachments[0]?.name || "An earlier message",
    LONGEST_QUOTE,
  ),
});

/** Of what `storeArrivals` stored, each that has a `delivery.quotedId` shows what it answers. */
export const addQuotes = async (work, businessId, stored) => {
  const answers = stored.filter(({ message }) => message.delivery.quotedId);
  if (answers.length === 0) return;
  const externalIds = answers.map(({ message }) => message.delivery.quotedId);
  const earlier = await findMessagesByIds(work.tx, businessId, { externalIds });
  const known = [...earlier, ...stored.map(({ message }) => message)];
  for (const { chat, message } of answers) {
    const quoted = known.find(
      ({ externalId, conversationId }) =>
        externalId === message.delivery.quotedId && conversationId === message.conversationId,
    );
    chat.amend(message, { details: { ...message.details, quote: quoteOf(quoted) } });
  }
};

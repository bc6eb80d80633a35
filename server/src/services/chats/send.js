import { LIMITS, textLimitFor } from "#core/limits";
import { isReply } from "#core/messages";
import { badInput, conflict, notFound } from "#core/refusal";
import { allowsFreeText } from "#core/replyWindow";
import { reply } from "#core/transitions";
import { channelNamed } from "../../channels/index.js";
import { findMessage, findMessageByClientId, publicMessage } from "../../repositories/messages.js";
import { claimAttachments } from "../files.js";
import { composeFromTemplate } from "../templates/compose.js";
import { missedAfter, seenPosition } from "./seen.js";
import { changeChats } from "./work.js";

const refuseIfWindowClosed = ({ conversation }, now) => {
  if (allowsFreeText(conversation, now)) return;
  throw conflict("window_closed", "The reply window has closed. Only a template can be sent.");
};

const refuseIfAnswered = (teammateReply) => {
  if (!teammateReply) return;
  const who = teammateReply.authorName ?? "A teammate";
  throw conflict("reply_held", `${who} replied after the last message that you saw.`, {
    messageId: teammateReply.id,
    authorName: teammateReply.authorName,
  });
};

const composeFreeForm = async (tx, { conversation }, { body, buttons, attachments }) => {
  if (!body && attachments.length === 0) throw badInput("Write a message or attach a file.");
  const mostText = textLimitFor(conversation.channel);
  if (body.length > mostText)
    throw badInput(`A message here holds at most ${mostText} characters.`);
  const mostButtons = LIMITS.linkButtons[conversation.channel];
  if (buttons.length > mostButtons) {
    throw badInput(`A message here carries at most ${mostButtons} link button.`);
  }
  return { body, buttons, attachments: await claimAttachments(tx, conversation, attachments) };
};

/** Ends the wait, and returns what a later failure or retry needs to know about it. */
const answer = (chat, actor, seenSeq, unseen) => {
  const answeredWaitSince = chat.conversation.waitingSince;
  chat.apply(reply, { actorId: actor.id, unseen });
  return { seenSeq, answeredWaitSince };
};

const appendReply = async ({ tx, now }, chat, actor, input) => {
  const content = input.templateId
    ? await composeFromTemplate(tx, chat.conversation, input)
    : await composeFreeForm(tx, chat, input);
  if (!input.templateId) refuseIfWindowClosed(chat, now);
  const channel = channelNamed(chat.conversation.channel);
  const draft = (await channel.prepare?.(tx, chat, content)) ?? content;

  const seenSeq = await seenPosition(tx, chat, input.lastSeenMessageId);
  const { unseen, teammateReply } = await missedAfter(tx, chat, seenSeq, actor.id);
  if (!input.sendAnyway) refuseIfAnswered(teammateReply);
  return chat.append({
    status: "queued",
    ...draft,
    direction: "out",
    author: actor,
    clientId: input.clientId,
    delivery: { ...draft.delivery, ...answer(chat, actor, seenSeq, unseen) },
  });
};

/** Queues a reply or stores a note. Sending a `clientId` again returns the stored message. */
export const send = (app, actor, conversationId, input) =>
  changeChats(app, async (work) => {
    const { clientId, direction } = input;
    const chat = await work.lock(actor.businessId, conversationId);
    const stored = await findMessageByClientId(work.tx, actor.businessId, clientId);
    if (stored && stored.conversationId !== conversationId) {
      throw conflict("client_id_taken", "That clientId belongs to a message in another chat.");
    }
    if (stored) return publicMessage(stored);
    if (direction === "out") return publicMessage(await appendReply(work, chat, actor, input));
    const note = await composeFreeForm(work.tx, chat, input);
    return publicMessage(chat.append({ ...note, direction, author: actor, clientId }));
  });

export const retry = (app, actor, conversationId, messageId) =>
  changeChats(app, async (work) => {
    const { tx, now } = work;
    const chat = await work.lock(actor.businessId, conversationId);
    const message = await findMessage(tx, conversationId, messageId);
    if (!message) throw notFound("message");
    if (!isReply(message)) throw conflict("not_a_reply", "Only a reply can be sent again.");
    // A second tap on Retry finds it already on its way.
    if (message.status !== "failed") return publicMessage(message);
    if (!message.templateId) refuseIfWindowClosed(chat, now);

    const { seenSeq = message.seq, retiredIds = [] } = message.delivery;
    const { unseen } = await missedAfter(tx, chat, seenSeq, actor.id);
    const delivery = {
      ...message.delivery,
      ...answer(chat, actor, seenSeq, unseen),
      attempts: 0,
      // Late reports about the failed attempt must not touch the new one.
      retiredIds: [...retiredIds, message.externalId].filter(Boolean),
    };
    const cleared = { error: null, errorCode: null, externalId: null, sendAfter: null };
    return publicMessage(chat.amend(message, { ...cleared, status: "queued", delivery }));
  });

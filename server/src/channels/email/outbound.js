import { OUTCOME_UNKNOWN } from "#core/messages";
import { conflict } from "#core/refusal";
import { shorten } from "#core/text";
import * as connections from "../../repositories/connections.js";
import { listThreadEmails } from "../../repositories/mailboxes.js";
import { findConnection, markChannel } from "../../services/connections.js";
import { requireBusiness } from "../../services/team.js";
import { DeliveryError } from "../DeliveryError.js";
import { openAttachment } from "../openAttachment.js";
import { externalIdOf, ownMailId } from "./ids.js";
import { isPasswordRefusal, smtpTransport } from "./servers.js";

const MOST_REFERENCES = 20;
const NO_MAILBOX = "This business has no mailbox connected.";
const SENDING_REFUSED = "The outgoing mail server refused the mailbox's password.";

const addressOf = ({ details, contact }) => details.replyAddress ?? contact.email;

/** Fixes the subject and the thread when the reply is written, which is what its author saw. */
export const prepare = async (tx, { conversation }, content) => {
  const connection = await connections.findConnection(tx, conversation.businessId, "email");
  if (!connection) throw conflict("not_connected", NO_MAILBOX);
  if (!addressOf(conversation)) throw conflict("no_address", "This contact has no email address.");
  const earlier = await listThreadEmails(tx, conversation.id, MOST_REFERENCES);
  const references = earlier.flatMap(
    (message) =>
      (message.direction === "in"
        ? message.delivery.mailId
        : ownMailId(message, connection.settings.address)) ?? [],
  );
  const topic = conversation.subject ?? "";
  const subject = earlier.length > 0 ? `Re: ${topic.replace(/^(re: ?)+/i, "")}`.trim() : topic;
  const delivery = { ...content.delivery, subject, references: references.reverse() };
  return { ...content, delivery };
};

const textOf = ({ body, buttons }) =>
  [body, ...buttons.map(({ label, url }) => `${label}: ${url}`)].filter(Boolean).join("\n\n");

const failureOf = (error, handedOver) => {
  if (isPasswordRefusal(error)) {
    return new DeliveryError(SENDING_REFUSED, { code: "auth_refused", brokenChannel: "email" });
  }
  if (error.responseCode) {
    return new DeliveryError(`The mail server refused this: ${shorten(error.response, 200)}`, {
      code: "refused",
      retryable: error.responseCode < 500,
    });
  }
  if (error.code === "EENVELOPE" || error.code === "EMESSAGE") {
    return new DeliveryError(shorten(error.message, 200), { code: "refused" });
  }
  return handedOver
    ? new DeliveryError("The mail server did not confirm this. Retry only if it has not arrived.", {
        code: OUTCOME_UNKNOWN,
      })
    : new DeliveryError("The mail server cannot be reached.", {
        code: "unreachable",
        retryable: true,
      });
};

export const send = async (app, { message, conversation }) => {
  const connection = await findConnection(app, message.businessId, "email");
  if (!connection) throw new DeliveryError(NO_MAILBOX, { code: "not_connected" });
  const { address } = connection.settings;
  const business = await requireBusiness(app.db, message.businessId);
  const { subject, references } = message.delivery;
  const messageId = ownMailId(message, address);
  const attachments = [];

  // A broken link before the last byte means that nothing went out; after it, nobody knows.
  let handedOver = false;
  const transport = (await smtpTransport(connection)).use("stream", (mail, done) => {
    mail.message.processFunc((bytes) => bytes.on("end", () => (handedOver = true)));
    done();
  });
  try {
    for (const file of message.attachments) {
      const content = await openAttachment(app, file);
      attachments.push({ filename: file.name, contentType: file.mime, content });
    }
    await transport.sendMail({
      from: { name: business.name, address },
      to: { address: addressOf(conversation) },
      subject: subject || business.name,
      messageId,
      inReplyTo: references?.at(-1),
      references,
      text: textOf(message),
      attachments,
    });
  } catch (error) {
    for (const { content } of attachments) content.destroy();
    throw error instanceof DeliveryError ? error : failureOf(error, handedOver);
  }
  if (connection.problem === SENDING_REFUSED) {
    // The email has gone out, so a failure here must not be taken for its failure.
    await markChannel(app, message.businessId, "email", null).catch((err) =>
      app.log.warn({ err }, "marking a mailbox failed"),
    );
  }
  return { externalId: externalIdOf(messageId) };
};

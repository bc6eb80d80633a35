import { hashToken } from "../../platform/secrets.js";

const OWN_ID = /<inbox\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.\d+@[^\s<>]{1,255}>/;
const RETURNED_OWN_ID = new RegExp(`Message-ID:\\s{0,20}(${OWN_ID.source})`, "i");

/**
 * A reply's Message-ID follows from its stored id, so an answer finds it even if the server dies
 * while sending. A retry gets a new one, as mail providers drop a repeated id.
 */
export const ownMailId = ({ id, delivery }, address) =>
  `<inbox.${id}.${delivery.retiredIds?.length ?? 0}@${address.split("@").at(-1)}>`;

/** The id of our message that has this Message-ID, if it is one of ours. */
export const ownMessageId = (mailId) => mailId?.match(OWN_ID)?.[1];

/** The Message-ID of our reply among the headers that a bounce sends back. */
export const returnedMailId = (text) => text.match(RETURNED_OWN_ID)?.[1];

// Hashed, as a sender can make one longer than an index holds.
export const externalIdOf = (mailId) => `mail:${hashToken(mailId)}`;

import * as email from "./email/outbound.js";
import * as web from "./web/outbound.js";
import * as whatsapp from "./whatsapp/outbound.js";

const CHANNELS = { email, web, whatsapp };

/**
 * A channel's sending half:
 * - `prepare(tx, chat, content)`, optional, runs before a reply is stored. It throws a Refusal for
 *   what the channel cannot carry, and may return the content with more message fields.
 * - `send(app, { message, conversation })` gives `{ externalId }` or throws a DeliveryError.
 */
export const channelNamed = (name) => CHANNELS[name];

import { badInput } from "#core/refusal";
import { storableDeep } from "#core/text";
import { isAccessProblem } from "../channels/whatsapp/failures.js";
import { readUpdates } from "../channels/whatsapp/inbound.js";
import { isSignedWith } from "../channels/whatsapp/signature.js";
import { amendMessages } from "./chats/amendments.js";
import { ingestWithQuotes } from "./chats/quotes.js";
import { reportStatuses } from "./chats/statuses.js";
import { listConnections, markChannel } from "./connections.js";
import { applyTemplateEvents } from "./templates/sync.js";
import { applyPreferences, moveCustomers } from "./whatsappCustomers.js";

const parse = (bytes) => {
  try {
    return JSON.parse(bytes);
  } catch {
    throw badInput("The body is not JSON.");
  }
};

/** The channel's new problem, null if it works again, or undefined if there is no news. */
const problemAfter = (before, problems, reports) => {
  if (problems.length > 0) return storableDeep(problems.at(-1));
  const isSending = reports.some(({ status }) => status === "sent");
  return before && !isAccessProblem(before) && isSending ? null : undefined;
};

const store = async (app, { businessId, problem: before }, updates) => {
  const all = (part) => updates.flatMap((update) => update[part] ?? []);
  // Moves come first, so that a message from a new number finds its contact.
  await moveCustomers(app, businessId, all("moves"));
  await ingestWithQuotes(app, businessId, all("arrivals"));
  await amendMessages(app, businessId, all("amendments"));
  await reportStatuses(app, businessId, all("reports"));
  await applyPreferences(app, businessId, all("preferences"));
  await applyTemplateEvents(app, businessId, all("templateEvents"));
  const problem = problemAfter(before, all("problems"), all("reports"));
  if (problem !== undefined) await markChannel(app, businessId, "whatsapp", problem);
};

const concerns = ({ externalId, settings }, { phoneNumberId, accountId }) =>
  phoneNumberId ? phoneNumberId === externalId : accountId === settings.accountId;

/** Stores what the signature vouches for, and is false if that is none of the numbers named. */
export const receiveWebhook = async (app, bytes, signature) => {
  const connections = await listConnections(app, "whatsapp");
  const appSecrets = [...new Set(connections.map(({ secrets }) => secrets.appSecret))];
  const signer = appSecrets.find((secret) => isSignedWith(secret, bytes, signature));
  if (!signer) return false;

  const updates = readUpdates(parse(bytes));
  const updatesFor = (connection) => updates.filter((update) => concerns(connection, update));
  const named = connections.filter((connection) => updatesFor(connection).length > 0);
  const vouchedFor = named.filter(({ secrets }) => secrets.appSecret === signer);
  await Promise.all(vouchedFor.map((connection) => store(app, connection, updatesFor(connection))));
  return named.length === 0 || vouchedFor.length > 0;
};

import { badInput } from "#core/refusal";
import { readUpdates } from "../channels/whatsapp/inbound.js";
import { isSignedWith } from "../channels/whatsapp/signature.js";
import { ingest } from "./chats/ingest.js";
import { reportStatuses } from "./chats/statuses.js";
import { listConnections } from "./connections.js";

const parse = (bytes) => {
  try {
    return JSON.parse(bytes);
  } catch {
    throw badInput("The body is not JSON.");
  }
};

const store = async (app, { businessId }, updates) => {
  const all = (part) => updates.flatMap((update) => update[part]);
  await ingest(app, businessId, all("arrivals"));
  await reportStatuses(app, businessId, all("reports"));
};

/** Stores what the signature vouches for, and is false if that is none of the numbers named. */
export const receiveWebhook = async (app, bytes, signature) => {
  const connections = await listConnections(app, "whatsapp");
  const appSecrets = [...new Set(connections.map(({ secrets }) => secrets.appSecret))];
  const signer = appSecrets.find((secret) => isSignedWith(secret, bytes, signature));
  if (!signer) return false;

  const updates = readUpdates(parse(bytes));
  const updatesFor = ({ externalId }) =>
    updates.filter(({ phoneNumberId }) => phoneNumberId === externalId);
  const named = connections.filter((connection) => updatesFor(connection).length > 0);
  const vouchedFor = named.filter(({ secrets }) => secrets.appSecret === signer);
  await Promise.all(vouchedFor.map((connection) => store(app, connection, updatesFor(connection))));
  return named.length === 0 || vouchedFor.length > 0;
};

import { badInput } from "#core/refusal";
import { storableDeep } from "#core/text";
import { isAccessProblem } from "../channels/whatsapp/failures.js";
import { readUpdates } from "../channels/whatsapp/inbound.js";
import { isSignedWith } from "../channels/whatsapp/signature.js";
import { failCampaignOf } from "./campaigns/campaigns.js";
import { amendMessages } from "./chats/amendments.js";
import { storeArrivals } from "./chats/ingest.js";
import { addQuotes } from "./chats/quotes.js";
import { sharingCommits } from "./chats/sharingCommits.js";
import { reportStatuses } from "./chats/statuses.js";
import { listConnections, markChannel, recallConnections } from "./connections.js";
import { applyTemplateEvents } from "./templates/sync.js";
import { applyPreferences, moveCustomer, recognise } from "./whatsappCustomers.js";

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

const takeIn = sharingCommits(async (work, businessId, arrivals, app) => {
  const stored = await storeArrivals(work, businessId, arrivals);
  await addQuotes(work, businessId, stored);
  // Someone who hid their number has shown it, and did not get it because another contact has it.
  for (const {
    chat,
    arrival: { sender },
  } of stored) {
    if (sender.phones.length > 0 && !chat.conversation.contact.phone)
      await recognise(app, work, chat, sender);
  }
});

/** A message from the old number must come before its move, and one from the new number after. */
const takeInAround = async (app, businessId, arrivals, moves) => {
  const newKeys = new Set(moves.flatMap(({ to }) => to.keys));
  const isMoved = ({ sender }) => sender.keys.some((key) => newKeys.has(key));
  await takeIn(
    app,
    businessId,
    arrivals.filter((arrival) => !isMoved(arrival)),
  );
  for (const move of moves) await moveCustomer(app, businessId, move);
  await takeIn(app, businessId, arrivals.filter(isMoved));
};

const store = async (app, { businessId, problem: before }, updates) => {
  const all = (part) => updates.flatMap((update) => update[part] ?? []);
  await takeInAround(app, businessId, all("arrivals"), all("moves"));
  await amendMessages(app, businessId, all("amendments"));
  await reportStatuses(app, businessId, all("reports"));
  for (const report of all("refusalsForAll"))
    await failCampaignOf(app, businessId, storableDeep(report));
  await applyPreferences(app, businessId, all("preferences"));
  await applyTemplateEvents(app, businessId, all("templateEvents"));
  const problem = problemAfter(before, all("problems"), all("reports"));
  if (problem !== undefined) await markChannel(app, businessId, "whatsapp", problem);
};

const concerns = ({ externalId, settings }, { phoneNumberId, accountId }) =>
  phoneNumberId ? phoneNumberId === externalId : accountId === settings.accountId;

/** The updates for each connection that the signature vouches for, and whether that is all of them. */
const sortOut = (connections, bytes, signature) => {
  const appSecrets = [...new Set(connections.map(({ secrets }) => secrets.appSecret))];
  const signer = appSecrets.find((secret) => isSignedWith(secret, bytes, signature));
  if (!signer) return { accepted: false, shares: [] };

  const updates = readUpdates(parse(bytes));
  const named = connections
    .map((connection) => [connection, updates.filter((update) => concerns(connection, update))])
    .filter(([, share]) => share.length > 0);
  const shares = named.filter(([{ secrets }]) => secrets.appSecret === signer);
  return {
    shares,
    accepted: named.length === 0 || shares.length > 0,
    isWhole: new Set(shares.flatMap(([, share]) => share)).size === updates.length,
  };
};

/** Stores what the signature vouches for, and is false if that is none of the numbers named. */
export const receiveWebhook = async (app, bytes, signature) => {
  let sorted = sortOut(await recallConnections(app, "whatsapp"), bytes, signature);
  // Nothing is refused or skipped on the word of memory: the number may just have been connected.
  if (!sorted.isWhole) sorted = sortOut(await listConnections(app, "whatsapp"), bytes, signature);
  await Promise.all(sorted.shares.map(([connection, share]) => store(app, connection, share)));
  return sorted.accepted;
};

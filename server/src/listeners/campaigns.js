import { CAMPAIGN_COUNTS, countsOf } from "#core/campaigns";
import { addToCounts } from "../repositories/campaigns.js";
import { noteProgress } from "../services/campaigns/news.js";

const differenceOf = ({ before, after }) => {
  const [was, is] = [before && countsOf(before), countsOf(after)];
  const counts = CAMPAIGN_COUNTS.map((name) => [name, is[name] - (was?.[name] ?? 0)]);
  if (counts.every(([, difference]) => difference === 0)) return [];
  const { businessId, campaignId } = after;
  return { businessId, campaignId, ...Object.fromEntries(counts) };
};

/** A campaign's counts follow from how its messages change, in the same commit. */
const differencesIn = (chats) =>
  chats
    .flatMap(({ messages }) => [...messages.values()])
    .filter(({ after }) => after.campaignId)
    .flatMap(differenceOf);

export const beforeCommit = async (app, { chats }, tx) => {
  const differences = differencesIn(chats);
  if (differences.length > 0) await addToCounts(tx, differences);
};

export const afterCommit = (app, { chats }) =>
  differencesIn(chats).forEach(({ businessId }) => noteProgress(app, businessId));

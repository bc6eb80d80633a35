import { DAY } from "#core/time";
import { MEMBERSHIPS_KEY } from "../keys";

// Android's async-storage holds 6 MB in all and reads at most 2 MB at once. A character can take
// three bytes there.
export const BOUNDS = { characters: 1_500_000, recordCharacters: 300_000, ageMs: 14 * DAY };

const KEY_ROOM = 2000;
const ESSENTIAL = 0;

/** What is saved, by resource. When room runs out, higher ranks go first. */
const RANKS = {
  counts: ESSENTIAL,
  members: ESSENTIAL,
  quickReplies: ESSENTIAL,
  templates: ESSENTIAL,
  views: 1,
  conversation: 1,
  thread: 1,
  contacts: 2,
  tickets: 2,
};

const isSearch = (part) => Boolean(part?.q || part?.around);

const rankOf = (queryKey) => {
  if (queryKey[0] === MEMBERSHIPS_KEY[0]) return ESSENTIAL - 1;
  return queryKey.some(isSearch) ? undefined : RANKS[queryKey[2]];
};

const lengthOf = (value) => JSON.stringify(value).length;

/** A list's first page, cut to fit. Without a cursor, nothing is paged in after the cut. */
const firstPageOf = ({ pages: [first] }) => {
  let page = first;
  while (page.items.length > 1 && lengthOf(page) > BOUNDS.recordCharacters - KEY_ROOM) {
    page = { ...page, items: page.items.slice(0, page.items.length / 2), nextCursor: null };
  }
  return { pages: [page], pageParams: [null] };
};

// By query. A query that did not change is neither measured nor written again.
const measured = new WeakMap();

const measure = (query) => {
  const { data: source, dataUpdatedAt: updatedAt } = query.state;
  const known = measured.get(query);
  if (known?.source === source && updatedAt - known.record.updatedAt < DAY) return known;
  const data = source.pages ? firstPageOf(source) : source;
  const record = { queryKey: query.queryKey, data, updatedAt };
  const size = query.queryHash.length + lengthOf(record);
  return measured.set(query, { source, record, size }).get(query);
};

const isWorthSaving = ({ queryKey, state: { data, dataUpdatedAt } }, now) => {
  const rank = rankOf(queryKey);
  // A thread that was opened in the middle does not start with its newest messages.
  if (rank === undefined || !data || data.pageParams?.[0]) return false;
  return rank <= ESSENTIAL || now - dataUpdatedAt < BOUNDS.ageMs;
};

/** The records to save of the query cache's `queries`, by hash, within the bounds. */
export const chooseRecords = (queries, now) => {
  const wanted = queries
    .filter((query) => isWorthSaving(query, now))
    .sort(
      (a, b) =>
        rankOf(a.queryKey) - rankOf(b.queryKey) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    );
  const records = {};
  let room = BOUNDS.characters;
  for (const query of wanted) {
    const { record, size } = measure(query);
    if (size > Math.min(room, BOUNDS.recordCharacters)) continue;
    records[query.queryHash] = record;
    room -= size;
  }
  return records;
};

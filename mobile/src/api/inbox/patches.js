// How cached data takes in `news`, a Map of chats by id. Data that needs no change is returned as it is.
import { LIMITS } from "#core/limits";
import { compareInView, isInView, VIEWS } from "#core/views";

/** A `guess` is an action's expected result. It keeps the version of the chat that it came from. */
const replaces = (chat, shown) =>
  chat?.version > shown.version || (chat?.version === shown.version && chat.guess !== shown.guess);

export const patchChat = (shown, news) =>
  replaces(news.get(shown.id), shown) ? news.get(shown.id) : shown;

export const patchView = (data, news, view, scope) => {
  const rows = data.pages.flatMap(({ items }) => items).filter(({ id }) => news.has(id));
  const shown = new Set(rows.map(({ id }) => id));
  const leaving = new Set(rows.filter((row) => patchChat(row, news) !== row).map(({ id }) => id));
  const compare = compareInView(view);
  const arriving = data.pages.map(() => []);
  for (const chat of news.values()) {
    if ((shown.has(chat.id) && !leaving.has(chat.id)) || !isInView(chat, view, scope)) continue;
    // A chat that sorts after everything loaded has no page yet, and comes with a later one.
    arriving[data.pages.findIndex(({ edge }) => !edge || compare(chat, edge) <= 0)]?.push(chat);
  }
  if (leaving.size === 0 && arriving.flat().length === 0) return data;
  const pages = data.pages.map((page, index) => ({
    ...page,
    items: [...page.items.filter(({ id }) => !leaving.has(id)), ...arriving[index]].sort(compare),
  }));
  return { ...data, pages };
};

/** Hits keep their place and their matching words. */
export const patchHits = (data, news) => {
  const isOutdated = (hit) => patchChat(hit, news) !== hit;
  if (!data.pages.some(({ items }) => items.some(isOutdated))) return data;
  const renew = (hit) => (isOutdated(hit) ? { ...news.get(hit.id), match: hit.match } : hit);
  return { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(renew) })) };
};

/** `moves` are `[from, to]` pairs of chats. A count at its cap is unknown, so it stays. */
export const shiftCounts = (counts, moves, scope) => {
  const shifted = (view) =>
    moves.reduce(
      (count, [from, to]) => count + isInView(to, view, scope) - isInView(from, view, scope),
      counts[view],
    );
  return Object.fromEntries(
    VIEWS.map((view) => [
      view,
      counts[view] < LIMITS.viewCount ? Math.max(0, shifted(view)) : counts[view],
    ]),
  );
};

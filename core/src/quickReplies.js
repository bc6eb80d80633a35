// Long enough that a word found only in a reply's text is likely to be the one meant.
const SHORTEST_TEXT_SEARCH = 3;

/** The "/word" that ends a draft, as `{ start, typed }`. A slash inside a word or link is none. */
export const shortcutBeingTyped = (draft) => {
  const start = draft.lastIndexOf("/");
  const typed = draft.slice(start + 1);
  const startsWord = start === 0 || /\s/.test(draft[start - 1] ?? "");
  return startsWord && !/\s/.test(typed) ? { start, typed: typed.toLowerCase() } : null;
};

/** Shortcuts that start with `typed`, then those that hold it, then replies whose text does. */
export const matchQuickReplies = (replies, typed) => {
  const ways = [
    ({ shortcut }) => shortcut.startsWith(typed),
    ({ shortcut }) => shortcut.includes(typed),
    ({ body }) => typed.length >= SHORTEST_TEXT_SEARCH && body.toLowerCase().includes(typed),
  ];
  return [...new Set(ways.flatMap((matches) => replies.filter(matches)))];
};

/** The draft with `body` in place of the shortcut being typed, or else after what it holds. */
export const withQuickReply = (draft, body) => {
  const shortcut = shortcutBeingTyped(draft);
  if (shortcut) return draft.slice(0, shortcut.start) + body;
  return /\S$/.test(draft) ? `${draft} ${body}` : draft + body;
};

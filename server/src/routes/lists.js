/** A list that is short enough to need no second page. */
export const wholeList = (items) => ({ items, nextCursor: null });

import { replaceEqualDeep } from "@tanstack/react-query";
import { VIEW_ORDER } from "#core/views";

const BY_CURSOR = {
  initialPageParam: undefined,
  getNextPageParam: ({ nextCursor }) => nextCursor,
  // It compares by position, so one chat moving up would copy, and re-render, every row below.
  structuralSharing: false,
};

/** Where a page ended when it was fetched, which stays true when its rows move away. */
const withEdge = (page, view) => {
  const { field } = VIEW_ORDER[view];
  const last = page.items.at(-1);
  return { ...page, edge: page.nextCursor && { id: last.id, [field]: last[field] } };
};

/** A row that is fetched again and has not changed stays the same object, and is not drawn again. */
const keepingKnownRows = (page, known) => {
  const byId = new Map(known?.pages.flatMap(({ items }) => items.map((row) => [row.id, row])));
  return { ...page, items: page.items.map((row) => replaceEqualDeep(byId.get(row.id), row)) };
};

export const viewQuery = ({ api, key, memberId }, view, { assignee, ...shared } = {}) => {
  const filters = view === "mine" ? { assignee, ...shared } : shared;
  return {
    queryKey: key("views", view, { memberId, ...filters }),
    queryFn: async ({ pageParam: cursor, client, queryKey }) => {
      const page = await api.get("/conversations", { view, cursor, ...filters });
      return withEdge(keepingKnownRows(page, client.getQueryData(queryKey)), view);
    },
    ...BY_CURSOR,
  };
};

export const searchQuery = ({ api, key }, q, filters) => ({
  queryKey: key("search", q, filters),
  queryFn: ({ pageParam: cursor }) => api.get("/conversations", { q, cursor, ...filters }),
  // No event says that a chat has begun to match, so every search is asked afresh.
  gcTime: 0,
  ...BY_CURSOR,
});

export const countsQuery = ({ api, key, memberId }, filters) => ({
  queryKey: key("counts", { memberId, ...filters }),
  queryFn: () => api.get("/conversations/counts", filters),
});

/** Every row so far. A chat that moved while pages were loading can be in two of them. */
export const rowsOf = ({ pages }) => [
  ...new Map(pages.flatMap(({ items }) => items).map((row) => [row.id, row])).values(),
];

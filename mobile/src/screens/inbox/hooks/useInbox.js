import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { countsQuery, rowsOf, searchQuery, viewQuery } from "../../../api/inbox/queries";
import { useBusiness } from "../../../hooks/useBusiness";
import { useDebounced } from "../../../hooks/useDebounced";
import * as stored from "../../../store/inbox";

const SCREENFUL = 12;

/** The view, filters and search that the person chose for this business, and what they show. */
export const useInbox = () => {
  const business = useBusiness();
  const { businessId } = business;
  const dispatch = useDispatch();
  const view = useSelector((state) => stored.selectView(state, businessId));
  const filters = useSelector((state) => stored.selectFilters(state, businessId));
  const typed = useSelector((state) => stored.selectSearch(state, businessId));
  const settled = useDebounced(typed.trim());
  const q = typed.trim() && settled;

  const counts = useQuery(countsQuery(business, filters));
  const list = useInfiniteQuery({
    ...(q ? searchQuery(business, q, filters) : viewQuery(business, view, filters)),
    select: rowsOf,
  });

  // Closing a whole page of chats leaves nothing to scroll, and so nothing to ask for the next.
  const { data: rows, hasNextPage, fetchStatus, isError, fetchNextPage } = list;
  const runsShort = hasNextPage && rows.length < SCREENFUL && fetchStatus === "idle" && !isError;
  useEffect(() => void (runsShort && fetchNextPage()), [runsShort, fetchNextPage]);

  // A view that is wholly loaded is its own count, a moment before the server's arrives.
  const isWhole = !q && rows && !hasNextPage && !list.isStale;

  return {
    view,
    filters,
    typed,
    q,
    list,
    counts: counts.data && isWhole ? { ...counts.data, [view]: rows.length } : counts.data,
    refresh: () => Promise.all([list.refetch(), counts.refetch()]),
    chooseView: (next) => dispatch(stored.viewChosen({ businessId, view: next })),
    chooseFilters: (next) => dispatch(stored.filtersChosen({ businessId, filters: next })),
    type: (text) => dispatch(stored.searchTyped({ businessId, text })),
  };
};

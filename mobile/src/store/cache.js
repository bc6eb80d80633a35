import { createAction } from "@reduxjs/toolkit";
import { businessLost } from "./workspace";

/** `{ clockOffset, queries }`, where `queries` holds `{ queryKey, data, updatedAt }` by hash. */
export const cacheSaved = createAction("cache/saved");

const EMPTY = { clockOffset: 0, queries: {} };

// Written without Immer, which would walk and freeze the query client's data at every save.
const reducer = (state = EMPTY, action) => {
  if (cacheSaved.match(action)) return action.payload;
  if (!businessLost.match(action)) return state;
  const kept = Object.entries(state.queries).filter(
    ([, { queryKey }]) => queryKey[1] !== action.payload,
  );
  return { ...state, queries: Object.fromEntries(kept) };
};

/** The part of the query cache that outlives a restart. */
export const cacheSlice = {
  name: "cache",
  reducer,
  records: {
    disposable: true,
    split: ({ clockOffset, queries }) => ({ clockOffset, ...queries }),
    join: ({ clockOffset = 0, ...queries }) => ({ clockOffset, queries }),
  },
};

export const selectCache = (state) => state.cache;

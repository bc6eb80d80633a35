import { createSlice } from "@reduxjs/toolkit";
import { businessLost } from "./workspace";

const NO_FILTERS = {};

const isSet = ([, value]) => Boolean(value);

/** Where the person left each business's Inbox. */
export const inboxSlice = createSlice({
  name: "inbox",
  initialState: { viewByBusiness: {}, filtersByBusiness: {}, searchByBusiness: {} },
  reducers: {
    viewChosen: (state, { payload: { businessId, view } }) =>
      void (state.viewByBusiness[businessId] = view),
    filtersChosen: (state, { payload: { businessId, filters } }) => {
      state.filtersByBusiness[businessId] = Object.fromEntries(
        Object.entries(filters).filter(isSet),
      );
    },
    searchTyped: (state, { payload: { businessId, text } }) =>
      void (state.searchByBusiness[businessId] = text),
  },
  extraReducers: (builder) =>
    builder.addCase(businessLost, (state, { payload: businessId }) => {
      delete state.viewByBusiness[businessId];
      delete state.filtersByBusiness[businessId];
      delete state.searchByBusiness[businessId];
    }),
  selectors: {
    selectView: (state, businessId) => state.viewByBusiness[businessId] ?? "mine",
    selectFilters: (state, businessId) => state.filtersByBusiness[businessId] ?? NO_FILTERS,
    selectSearch: (state, businessId) => state.searchByBusiness[businessId] ?? "",
  },
});

export const { viewChosen, filtersChosen, searchTyped } = inboxSlice.actions;
export const { selectView, selectFilters, selectSearch } = inboxSlice.selectors;

import { createSlice } from "@reduxjs/toolkit";

export const inboxSlice = createSlice({
  name: "inbox",
  initialState: { viewByBusiness: {} },
  reducers: {
    viewChosen: (state, { payload: { businessId, view } }) =>
      void (state.viewByBusiness[businessId] = view),
  },
  selectors: { selectView: (state, businessId) => state.viewByBusiness[businessId] ?? "mine" },
});

export const { viewChosen } = inboxSlice.actions;
export const { selectView } = inboxSlice.selectors;

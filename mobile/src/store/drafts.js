import { createSlice } from "@reduxjs/toolkit";
import { businessLost } from "./workspace";

/** Unsent words, by business and then by chat. */
export const draftsSlice = createSlice({
  name: "drafts",
  initialState: {},
  reducers: {
    draftChanged: (state, { payload: { businessId, conversationId, text } }) => {
      state[businessId] ??= {};
      if (text) state[businessId][conversationId] = text;
      else delete state[businessId][conversationId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(businessLost, (state, { payload }) => void delete state[payload]),
  selectors: {
    selectDraft: (state, businessId, conversationId) => state[businessId]?.[conversationId] ?? "",
  },
});

export const { draftChanged } = draftsSlice.actions;
export const { selectDraft } = draftsSlice.selectors;

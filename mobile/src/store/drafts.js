import { createSlice } from "@reduxjs/toolkit";
import { businessLost } from "./workspace";

/** Unsent words, by business and then by chat. */
const slice = createSlice({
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

const records = {
  split: ({ _persist, ...byBusiness }) =>
    Object.fromEntries(
      Object.entries(byBusiness).flatMap(([businessId, drafts]) =>
        Object.entries(drafts).map(([chat, text]) => [`${businessId}/${chat}`, text]),
      ),
    ),
  join: (byId) => {
    const byBusiness = {};
    for (const [id, text] of Object.entries(byId)) {
      const [businessId] = id.split("/");
      (byBusiness[businessId] ??= {})[id.slice(businessId.length + 1)] = text;
    }
    return byBusiness;
  },
};

export const draftsSlice = { ...slice, records };

export const { draftChanged } = slice.actions;
export const { selectDraft } = slice.selectors;

import { createSlice } from "@reduxjs/toolkit";
import { chatIdIn, chatMerged, chatsErased } from "./removals";
import { businessLost } from "./workspace";

const keysOf = (drafts = {}, chatIds) =>
  Object.keys(drafts).filter((key) => chatIds.includes(chatIdIn(key)));

// Link buttons are a list in JSON, so two drafts of them cannot be joined like words.
const joined = (key, kept, moved) =>
  key.endsWith(":buttons") ? (kept ?? moved) : [kept, moved].filter(Boolean).join("\n");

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
    builder
      .addCase(businessLost, (state, { payload }) => void delete state[payload])
      .addCase(chatsErased, (state, { payload: { businessId, ids } }) => {
        for (const key of keysOf(state[businessId], ids)) delete state[businessId][key];
      })
      .addCase(chatMerged, (state, { payload: { businessId, fromId, intoId } }) => {
        const drafts = state[businessId];
        for (const key of keysOf(drafts, [fromId])) {
          const newKey = key.replace(fromId, intoId);
          drafts[newKey] = joined(key, drafts[newKey], drafts[key]);
          delete drafts[key];
        }
      }),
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

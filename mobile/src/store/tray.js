import { createSlice } from "@reduxjs/toolkit";
import { sendQueued } from "./outbox";
import { chatIdIn, chatMerged, chatsErased } from "./removals";
import { businessLost } from "./workspace";

const dropWhere = (state, matches) => {
  state.files = state.files.filter((file) => !matches(file));
};

/** Files that are attached to a draft: `{ localId, businessId, conversationId, name, mime, size }`. */
const slice = createSlice({
  name: "tray",
  initialState: { files: [] },
  reducers: {
    fileAttached: (state, { payload }) => void state.files.push(payload),
    fileDetached: (state, { payload }) => dropWhere(state, ({ localId }) => localId === payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sendQueued, (state, { payload: { attachments = [] } }) =>
        dropWhere(state, (file) => attachments.some(({ localId }) => localId === file.localId)),
      )
      .addCase(chatsErased, (state, { payload: { ids } }) =>
        dropWhere(state, ({ conversationId }) => ids.includes(chatIdIn(conversationId))),
      )
      .addCase(chatMerged, ({ files }, { payload: { fromId, intoId } }) => {
        for (const file of files) file.conversationId = file.conversationId.replace(fromId, intoId);
      })
      .addCase(businessLost, (state, { payload }) =>
        dropWhere(state, ({ businessId }) => businessId === payload),
      ),
  selectors: { selectTrayFiles: (state) => state.files },
});

const records = {
  split: ({ files }) => Object.fromEntries(files.map((file) => [file.localId, file])),
  // A local id starts with the time of picking.
  join: (byId) => ({
    files: Object.keys(byId)
      .sort()
      .map((localId) => byId[localId]),
  }),
};

export const traySlice = { ...slice, records };

export const { fileAttached, fileDetached } = slice.actions;
export const { selectTrayFiles } = slice.selectors;

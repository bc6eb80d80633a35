import { createAction, createSlice } from "@reduxjs/toolkit";
import { businessLost } from "./workspace";

/** Drafts and attached files are kept under a chat's id, or under that and a part: `<id>:note`. */
export const chatIdIn = (key) => key.split(":")[0];

/** `{ businessId, ids }`. Every slice that holds something of these chats drops that. */
export const chatsErased = createAction("chatsErased");

/** `{ businessId, fromId, intoId }`. Whatever was being written in the one moves to the other. */
export const chatMerged = createAction("chatMerged");

/** For each business, the time of the last erasure or merge that this device has caught up on. */
export const removalsSlice = createSlice({
  name: "removals",
  initialState: {},
  reducers: {
    removalsSeen: (state, { payload: { businessId, until } }) => void (state[businessId] = until),
  },
  extraReducers: (builder) =>
    builder.addCase(businessLost, (state, { payload }) => void delete state[payload]),
  selectors: { selectRemovalsSeen: (state, businessId) => state[businessId] },
});

export const { removalsSeen } = removalsSlice.actions;
export const { selectRemovalsSeen } = removalsSlice.selectors;

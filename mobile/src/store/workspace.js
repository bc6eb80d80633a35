import { createAction, createSlice } from "@reduxjs/toolkit";

/** The account has left this business. Every slice that holds something of it drops that. */
export const businessLost = createAction("businessLost");

export const workspaceSlice = createSlice({
  name: "workspace",
  initialState: { activeBusinessId: null },
  reducers: { businessOpened: (state, { payload }) => ({ ...state, activeBusinessId: payload }) },
  extraReducers: (builder) =>
    builder.addCase(businessLost, (state, { payload }) => {
      if (state.activeBusinessId === payload) state.activeBusinessId = null;
    }),
  selectors: { selectActiveBusinessId: (state) => state.activeBusinessId },
});

export const { businessOpened } = workspaceSlice.actions;
export const { selectActiveBusinessId } = workspaceSlice.selectors;

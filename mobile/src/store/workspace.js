import { createAction, createSlice } from "@reduxjs/toolkit";

/** The account has left this business. Every slice that holds something of it drops that. */
export const businessLost = createAction("businessLost");

export const workspaceSlice = createSlice({
  name: "workspace",
  initialState: { activeBusinessId: null, businessIds: [] },
  reducers: {
    businessOpened: (state, { payload }) => ({ ...state, activeBusinessId: payload }),
    businessesListed: (state, { payload }) => ({ ...state, businessIds: payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(businessLost, (state, { payload }) => {
      if (state.activeBusinessId === payload) state.activeBusinessId = null;
    }),
  selectors: {
    selectActiveBusinessId: (state) => state.activeBusinessId,
    selectBusinessIds: (state) => state.businessIds,
  },
});

export const { businessOpened, businessesListed } = workspaceSlice.actions;
export const { selectActiveBusinessId, selectBusinessIds } = workspaceSlice.selectors;

import { createSlice } from "@reduxjs/toolkit";
import { businessLost } from "./workspace";

const change = ({ sends }, clientId, fields) =>
  void Object.assign(sends.find((send) => send.clientId === clientId) ?? {}, fields);

/** Messages that the server has not stored yet, oldest first. One with a `refusal` awaits its author. */
export const outboxSlice = createSlice({
  name: "outbox",
  initialState: { sends: [] },
  reducers: {
    sendQueued: (state, { payload }) => void state.sends.push(payload),
    sendRefused: (state, { payload: { clientId, refusal } }) =>
      change(state, clientId, { refusal }),
    sendRetried: (state, { payload: { clientId, sendAnyway } }) =>
      change(state, clientId, { refusal: null, sendAnyway }),
    sendRemoved: (state, { payload }) => {
      state.sends = state.sends.filter(({ clientId }) => clientId !== payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(businessLost, (state, { payload }) => {
      state.sends = state.sends.filter(({ businessId }) => businessId !== payload);
    }),
  selectors: {
    selectSends: (state) => state.sends,
    selectUnsentCount: (state) => state.sends.length,
  },
});

export const { sendQueued, sendRefused, sendRetried, sendRemoved } = outboxSlice.actions;
export const { selectSends, selectUnsentCount } = outboxSlice.selectors;

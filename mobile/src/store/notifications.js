import { createSlice } from "@reduxjs/toolkit";

/** What this account chose on this device. Its settings for each business are the server's. */
export const notificationsSlice = createSlice({
  name: "notifications",
  initialState: { offered: false, webPush: false, stayConnected: false },
  reducers: { deviceChoiceMade: (state, { payload }) => ({ ...state, ...payload }) },
  selectors: { selectDeviceChoices: (state) => state },
});

export const { deviceChoiceMade } = notificationsSlice.actions;
export const { selectDeviceChoices } = notificationsSlice.selectors;

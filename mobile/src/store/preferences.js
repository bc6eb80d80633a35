import { createSlice } from "@reduxjs/toolkit";

/** Choices that belong to the device rather than to an account. */
export const preferencesSlice = createSlice({
  name: "preferences",
  initialState: { theme: "system" },
  reducers: { themeChosen: (state, { payload: theme }) => ({ ...state, theme }) },
  selectors: { selectTheme: (state) => state.theme },
});

export const { themeChosen } = preferencesSlice.actions;
export const { selectTheme } = preferencesSlice.selectors;
